import { serializeIds } from './cacheStatements';
import { GEOMETRY_TYPES } from './validateGeometry';

export const WORLD_BBOX = [-180, -90, 180, 90];

const MATCHING_FEATURES = `
  FROM features
  WHERE file_id IN (SELECT value FROM json_each(?))
    AND geometry_type IN (SELECT value FROM json_each(?))
    AND max_lon >= ? AND max_lat >= ? AND min_lon <= ? AND min_lat <= ?`;

function listParameters({ files, geometryType, bbox }) {
  const geometryTypes = geometryType ? [geometryType] : GEOMETRY_TYPES;
  return [serializeIds(files), JSON.stringify(geometryTypes), ...bbox];
}

/** Returns, as a JSON array, the row ids that match `{ files, geometryType, bbox }`. */
export async function queryRowIdsJson(database, filter) {
  const sql = `SELECT json_group_array(id) AS ids ${MATCHING_FEATURES}`;
  return (await database.getFirst(sql, listParameters(filter))).ids;
}

/** Returns the matching rows as GeoJSON text. SQLite concatenates it, so nothing is parsed. */
export async function queryCollectionText(database, filter) {
  const sql = `
    SELECT '{"type":"FeatureCollection","features":[' || coalesce(group_concat(
      '{"type":"Feature","properties":' || drawn_properties || ',"geometry":' || geometry || '}'
    ), '') || ']}' AS text ${MATCHING_FEATURES}`;
  return (await database.getFirst(sql, listParameters(filter))).text;
}

/** Returns the distinct species of the matching rows, sorted. */
export async function querySpecies(database, filter) {
  const sql = `
    SELECT DISTINCT species.value AS name
    FROM (SELECT properties ${MATCHING_FEATURES}) AS feature,
      json_each(feature.properties, '$.species') AS species
    ORDER BY name`;
  return (await database.getAll(sql, listParameters(filter))).map((row) => row.name);
}

/** Returns the row id, file id and geometry type of every stored part of `featureId`. */
export function queryFeatureParts(database, featureId) {
  return database.getAll(
    `SELECT id, file_id AS fileId, geometry_type AS geometryType
     FROM features WHERE feature_id = ? ORDER BY id`,
    [featureId],
  );
}

export function queryRows(database, rowIds) {
  return database.getAll(
    `SELECT id, feature_id, min_lon, min_lat, max_lon, max_lat, properties, geometry
     FROM features WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rowIds)],
  );
}
