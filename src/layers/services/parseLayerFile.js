import { ACCESS_TYPES } from '../../access/accessTypes';
import { yieldToEventLoop } from '../../app/yieldToEventLoop';
import { InvalidFileError } from '../../fileStore/InvalidFileError';
import { getCoordinatesBbox } from '../../geo/bbox';
import { sanitizeProperties } from './sanitizeProperties';
import { validateGeometry } from './validateGeometry';

// Together these bound the work between two yields to the event loop.
const MAX_BATCH_FEATURE_COUNT = 200;
const MAX_BATCH_VERTEX_COUNT = 8000;

const ACCESS_TYPE_IDS = new Set(ACCESS_TYPES.map((accessType) => accessType.id));

function countVertices(coordinates) {
  if (typeof coordinates[0] === 'number') return 1;
  if (typeof coordinates[0][0] === 'number') return coordinates.length;
  return coordinates.reduce((vertexCount, part) => vertexCount + countVertices(part), 0);
}

function createDrawnProperties(featureId, properties) {
  const { title, accessType, category, isClosed, huntingStatus, species } = properties;
  const speciesText = species && `|${species.join('|')}|`;
  return { featureId, title, accessType, category, isClosed, huntingStatus, species: speciesText };
}

function isDrawable(layerId, geometryType, properties) {
  if (layerId !== 'publicAccess') return true;
  return geometryType === 'polygon' && ACCESS_TYPE_IDS.has(properties.accessType);
}

/** Returns the row of `feature`, or `null` for one that is valid but must not be shown. */
function createRow(feature, index, { layerId, url }) {
  if (feature?.type !== 'Feature') {
    throw new InvalidFileError(`${url}: features[${index}] is not a GeoJSON Feature.`);
  }
  if (feature.geometry === null) return null;
  const geometryType = validateGeometry(feature.geometry);
  if (!geometryType) {
    throw new InvalidFileError(`${url}: features[${index}] has no valid WGS84 geometry.`);
  }
  const properties = sanitizeProperties(feature.properties ?? {});
  if (!isDrawable(layerId, geometryType, properties)) return null;
  const featureId = String([feature.id, properties.id].find(isId) ?? `${url}#${index}`);
  const { type, coordinates } = feature.geometry;
  return {
    featureId,
    geometryType,
    bbox: getCoordinatesBbox(coordinates),
    drawnProperties: createDrawnProperties(featureId, properties),
    properties,
    geometry: { type, coordinates },
  };
}

function isId(value) {
  return typeof value === 'string' || typeof value === 'number';
}

/**
 * Validates a layer file and yields its rows as JSON arrays, one short batch at a time.
 * Throws an `InvalidFileError` at the first malformed feature.
 */
function* generateRowBatches(content, file) {
  if (content?.type !== 'FeatureCollection' || !Array.isArray(content.features)) {
    throw new InvalidFileError(`${file.url} is not a GeoJSON FeatureCollection.`);
  }
  let rows = [];
  let vertexCount = 0;
  for (let index = 0; index < content.features.length; index += 1) {
    const row = createRow(content.features[index], index, file);
    if (!row) continue;
    rows.push(row);
    vertexCount += countVertices(row.geometry.coordinates);
    if (rows.length >= MAX_BATCH_FEATURE_COUNT || vertexCount >= MAX_BATCH_VERTEX_COUNT) {
      yield JSON.stringify(rows);
      rows = [];
      vertexCount = 0;
    }
  }
  if (rows.length > 0) yield JSON.stringify(rows);
}

/** Returns every batch of `generateRowBatches`, letting touches and frames run between them. */
export async function parseLayerFile(content, file) {
  const batches = [];
  await yieldToEventLoop();
  for (const batch of generateRowBatches(content, file)) {
    batches.push(batch);
    await yieldToEventLoop();
  }
  return batches;
}
