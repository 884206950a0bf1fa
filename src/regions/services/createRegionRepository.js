import { createStore } from 'zustand/vanilla';

const COLUMN_NAMES = {
  id: 'id',
  name: 'name',
  bbox: 'bbox',
  minZoom: 'min_zoom',
  maxZoom: 'max_zoom',
  basemapId: 'basemap_id',
  tilesetId: 'tileset_id',
  sourceMaxZoom: 'source_max_zoom',
  state: 'state',
  failureReason: 'failure_reason',
  byteCount: 'byte_count',
  layerVersions: 'layer_versions',
  createdAt: 'created_at',
  queuedAt: 'queued_at',
  completedAt: 'completed_at',
  oldestTileAt: 'oldest_tile_at',
  hasMissingFiles: 'has_missing_files',
};

function parseRow(row) {
  const entries = Object.entries(COLUMN_NAMES).map(([field, column]) => [field, row[column]]);
  return {
    ...Object.fromEntries(entries),
    bbox: JSON.parse(row.bbox),
    layerVersions: JSON.parse(row.layer_versions),
    hasMissingFiles: row.has_missing_files === 1,
  };
}

function serializeValue(value) {
  if (typeof value === 'boolean') return Number(value);
  return value !== null && typeof value === 'object' ? JSON.stringify(value) : value;
}

function serializeFields(fields) {
  return {
    columns: Object.keys(fields).map((field) => COLUMN_NAMES[field]),
    values: Object.values(fields).map(serializeValue),
  };
}

/**
 * Keeps the regions in SQLite and mirrors them, newest first, in `store`. `progressStore` maps a
 * region id to its progress from 0 to 1; it is separate so that progress re-renders no list.
 */
export async function createRegionRepository(database) {
  const rows = await database.getAll(
    'SELECT * FROM regions WHERE is_deleted = 0 ORDER BY rowid DESC',
  );
  const store = createStore(() => ({ regions: rows.map(parseRow) }));
  const progressStore = createStore(() =>
    Object.fromEntries(rows.map((row) => [row.id, row.progress])),
  );

  const listRegions = () => store.getState().regions;

  function updateInMemory(id, changes) {
    const applyChanges = (region) => (region.id === id ? { ...region, ...changes } : region);
    store.setState({ regions: listRegions().map(applyChanges) });
  }

  return {
    store,
    progressStore,
    listRegions,
    findRegion: (id) => listRegions().find((region) => region.id === id),
    getProgress: (id) => progressStore.getState()[id] ?? 0,

    async insertRegion(region) {
      const { columns, values } = serializeFields(region);
      await database.run(
        `INSERT INTO regions (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
        values,
      );
      store.setState({ regions: [region, ...listRegions()] });
    },

    async updateRegion(id, changes) {
      const { columns, values } = serializeFields(changes);
      const assignments = columns.map((column) => `${column} = ?`).join(', ');
      await database.run(`UPDATE regions SET ${assignments} WHERE id = ?`, [...values, id]);
      updateInMemory(id, changes);
    },

    /** Changes only `store`, for a state that must show although the database is not writable. */
    updateInMemory,

    async saveProgress(id, progress) {
      progressStore.setState({ [id]: progress });
      await database.run('UPDATE regions SET progress = ? WHERE id = ?', [progress, id]);
    },

    /** Hides a region. Its row stays as a tombstone until `removeRow`, once its files are freed. */
    async markDeleted(id) {
      await database.run('UPDATE regions SET is_deleted = 1 WHERE id = ?', [id]);
      store.setState({ regions: listRegions().filter((region) => region.id !== id) });
    },

    async listDeletedRegions() {
      return (await database.getAll('SELECT * FROM regions WHERE is_deleted = 1')).map(parseRow);
    },

    async removeRow(id) {
      await database.run('DELETE FROM regions WHERE id = ?', [id]);
      progressStore.setState({ [id]: undefined });
    },

    saveThumbnail: (id, shapes) =>
      database.run('INSERT OR REPLACE INTO region_thumbnails (region_id, shapes) VALUES (?, ?)', [
        id,
        JSON.stringify(shapes),
      ]),

    async readThumbnail(id) {
      const sql = 'SELECT shapes FROM region_thumbnails WHERE region_id = ?';
      const row = await database.getFirst(sql, [id]);
      return row && JSON.parse(row.shapes);
    },

    /** Records the size of tile column directories, so that a shared tile is counted once. */
    saveColumnByteCounts: (byteCountsByDirectory) =>
      database.transact(async (transaction) => {
        await transaction.run(
          'INSERT OR REPLACE INTO tile_columns SELECT key, value FROM json_each(?)',
          [JSON.stringify(byteCountsByDirectory)],
        );
        await transaction.run('DELETE FROM tile_columns WHERE byte_count = 0');
      }),

    addColumnByteCounts: (byteCountsByDirectory) =>
      database.run(
        `INSERT INTO tile_columns SELECT key, value FROM json_each(?) WHERE true
         ON CONFLICT (directory) DO UPDATE SET byte_count = byte_count + excluded.byte_count`,
        [JSON.stringify(byteCountsByDirectory)],
      ),

    async getTileByteCount() {
      return (await database.getFirst('SELECT total(byte_count) AS sum FROM tile_columns')).sum;
    },
  };
}
