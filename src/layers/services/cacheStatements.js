// The write statements of the layer cache. `runner` is the database or a transaction.

const INSERT_FEATURES = `
  INSERT INTO features (file_id, feature_id, geometry_type, min_lon, min_lat, max_lon, max_lat,
    drawn_properties, properties, geometry)
  SELECT ?, value ->> 'featureId', value ->> 'geometryType',
    value ->> '$.bbox[0]', value ->> '$.bbox[1]', value ->> '$.bbox[2]', value ->> '$.bbox[3]',
    value -> 'drawnProperties', value -> 'properties', value -> 'geometry'
  FROM json_each(?)`;

export const serializeIds = (files) => JSON.stringify(files.map((file) => file.id));

export function writeManifest(runner, manifest, fetchedAt) {
  return runner.run('INSERT OR REPLACE INTO manifest VALUES (1, ?, ?)', [
    fetchedAt,
    JSON.stringify(manifest),
  ]);
}

/** Inserts a file with its row `batches`, and returns its record. */
export async function writeFile(runner, { key, byteCount = 0 }, batches) {
  const lastUsedAt = Date.now();
  await runner.run('DELETE FROM files WHERE key = ?', [key]);
  const { lastInsertRowId: id } = await runner.run(
    'INSERT INTO files (key, byte_count, last_used_at) VALUES (?, ?, ?)',
    [key, byteCount, lastUsedAt],
  );
  for (const batch of batches) await runner.run(INSERT_FEATURES, [id, batch]);
  return { id, key, byteCount, lastUsedAt };
}

export function writeVersion(runner, { layerId, version, entry, partitions }) {
  const index = partitions.map(({ url, bbox, minZoom, byteCount }) => ({
    url,
    bbox,
    minZoom,
    byteCount,
  }));
  return runner.run('INSERT OR REPLACE INTO layer_versions VALUES (?, ?, ?, ?)', [
    layerId,
    version,
    JSON.stringify(entry),
    JSON.stringify(index),
  ]);
}

export async function writeClaims(runner, ownerId, claims) {
  await runner.run('DELETE FROM region_claims WHERE owner_id = ?', [ownerId]);
  for (const { isPending, bbox, layerVersions } of claims) {
    await runner.run('INSERT INTO region_claims VALUES (?, ?, ?, ?)', [
      ownerId,
      Number(isPending),
      JSON.stringify(bbox),
      JSON.stringify(layerVersions),
    ]);
  }
}

export function writeLastUsedAt(runner, files, lastUsedAt) {
  return runner.run(
    'UPDATE files SET last_used_at = ? WHERE id IN (SELECT value FROM json_each(?))',
    [lastUsedAt, serializeIds(files)],
  );
}

export async function deleteEvicted(runner, { versions, files }) {
  for (const { layerId, version } of versions) {
    await runner.run('DELETE FROM layer_versions WHERE layer_id = ? AND version = ?', [
      layerId,
      version,
    ]);
  }
  await runner.run('DELETE FROM files WHERE id IN (SELECT value FROM json_each(?))', [
    serializeIds(files),
  ]);
}
