import { openMigratedDatabase } from '../../database/openMigratedDatabase';
import { LAYER_CACHE_MIGRATIONS, LAYER_CACHE_NAME } from './layerCacheMigrations';
import { createLayerVersion } from './layerVersions';

const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database|not a database|no such (table|column)|already exists|has schema version/;

/**
 * Returns whether `error` shows that the cache is unusable. Other failures, such as a full disk,
 * must not cause a rebuild, which would discard the layer data of every downloaded region.
 */
export function isCorruptionError(error) {
  return error.name === 'SyntaxError' || CORRUPTION_PATTERN.test(error.message);
}

/** Makes deleted rows shrink the file. The setting takes effect through one VACUUM. */
async function enableAutoVacuum(database) {
  const { auto_vacuum: mode } = await database.getFirst('PRAGMA auto_vacuum');
  if (mode !== 0) return;
  await database.run('PRAGMA auto_vacuum = FULL');
  await database.run('VACUUM');
}

async function readContents(database) {
  const manifestRow = await database.getFirst('SELECT * FROM manifest');
  const versionRows = await database.getAll('SELECT * FROM layer_versions');
  const claimRows = await database.getAll('SELECT * FROM region_claims');
  const files = await database.getAll(
    'SELECT id, key, byte_count AS byteCount, last_used_at AS lastUsedAt FROM files',
  );
  return {
    manifest: manifestRow ? JSON.parse(manifestRow.content) : null,
    lastManifestAt: manifestRow?.fetched_at ?? null,
    versions: versionRows.map((row) =>
      createLayerVersion(JSON.parse(row.manifest_entry), JSON.parse(row.partitions)),
    ),
    files: new Map(files.map((file) => [file.key, file])),
    claims: claimRows.map((row) => ({
      ownerId: row.owner_id,
      isPending: row.is_pending === 1,
      bbox: JSON.parse(row.bbox),
      layerVersions: JSON.parse(row.layer_versions),
    })),
  };
}

async function openExistingDatabase(sqlite) {
  const database = await openMigratedDatabase(sqlite, LAYER_CACHE_NAME, LAYER_CACHE_MIGRATIONS);
  try {
    await enableAutoVacuum(database);
    return { database, contents: await readContents(database) };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Replaces the closed layer cache with an empty one. User data is in another database. */
export async function recreateCacheDatabase(sqlite) {
  await sqlite.deleteDatabase(LAYER_CACHE_NAME);
  return openExistingDatabase(sqlite);
}

/** Returns the `database` and its `contents` (all but features), rebuilding it when corrupt. */
export async function openCacheDatabase(sqlite) {
  try {
    return await openExistingDatabase(sqlite);
  } catch (error) {
    if (!isCorruptionError(error)) throw error;
    console.warn(`Rebuilding ${LAYER_CACHE_NAME}: ${error.message}`);
    return recreateCacheDatabase(sqlite);
  }
}
