import { containsBbox, getCoordinatesBbox } from '../../src/geo/bbox';
import { convertFromNztm } from '../../src/geo/nztm';
import { TERRITORY_BBOXES } from '../../src/geo/territory';
import { PublishError } from '../PublishError';

const GEOMETRY_TYPES = {
  Point: { kind: 'point', depth: 0, isMultiPart: false },
  MultiPoint: { kind: 'point', depth: 1, isMultiPart: true },
  LineString: { kind: 'line', depth: 1, isMultiPart: false },
  MultiLineString: { kind: 'line', depth: 2, isMultiPart: true },
  Polygon: { kind: 'polygon', depth: 2, isMultiPart: false },
  MultiPolygon: { kind: 'polygon', depth: 3, isMultiPart: true },
};

// Both return `[lon, lat]`. A position that NZTM2000 does not cover lies outside every territory.
const POSITION_CONVERTERS = {
  WGS84: ([longitude, latitude]) => [longitude > 180 ? longitude - 360 : longitude, latitude],
  NZTM2000: ([easting, northing]) => convertFromNztm({ easting, northing }) ?? [0, 0],
};

function convertCoordinates(coordinates, depth, convertPosition) {
  const isValid =
    Array.isArray(coordinates) &&
    (depth > 0 || (Number.isFinite(coordinates[0]) && Number.isFinite(coordinates[1])));
  if (!isValid) {
    const expected = depth > 0 ? 'an array' : 'a position';
    throw new PublishError(
      `field geometry.coordinates: expected ${expected}, received ${JSON.stringify(coordinates)}`,
    );
  }
  if (depth === 0) return convertPosition(coordinates);
  return coordinates.map((item) => convertCoordinates(item, depth - 1, convertPosition));
}

function readPoint(properties, coordinateFields) {
  const texts = coordinateFields.map((field) => String(properties[field] ?? '').trim());
  if (texts.includes('')) return null;
  const invalidIndex = texts.findIndex((text) => !Number.isFinite(Number(text)));
  if (invalidIndex !== -1) {
    throw new PublishError(
      `field ${coordinateFields[invalidIndex]}: expected a number, received "${texts[invalidIndex]}"`,
    );
  }
  return { type: 'Point', coordinates: texts.map(Number) };
}

/**
 * Returns the row's geometry in WGS84 as `{ kind, parts }`, where `parts` is the `coordinates` of
 * the multi-part GeoJSON type, or `{ skipReason }`.
 */
export function readGeometry(row, { coordinateFields, crs }) {
  const geometry = coordinateFields ? readPoint(row.properties, coordinateFields) : row.geometry;
  if (!geometry || geometry.coordinates?.length === 0) return { skipReason: 'no geometry' };
  if (!Object.hasOwn(GEOMETRY_TYPES, geometry.type)) {
    return { skipReason: `unsupported geometry type ${geometry.type}` };
  }
  const { kind, depth, isMultiPart } = GEOMETRY_TYPES[geometry.type];
  const coordinates = convertCoordinates(geometry.coordinates, depth, POSITION_CONVERTERS[crs]);
  const bbox = getCoordinatesBbox(coordinates);
  if (!TERRITORY_BBOXES.some((territoryBbox) => containsBbox(territoryBbox, bbox))) {
    return { skipReason: `outside New Zealand when read as ${crs}` };
  }
  return { kind, parts: isMultiPart ? coordinates : [coordinates] };
}
