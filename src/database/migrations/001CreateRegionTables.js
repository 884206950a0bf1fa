export default `
  CREATE TABLE regions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    bbox TEXT NOT NULL,
    min_zoom INTEGER NOT NULL,
    max_zoom INTEGER NOT NULL,
    basemap_id TEXT NOT NULL,
    tileset_id TEXT NOT NULL,
    source_max_zoom INTEGER NOT NULL,
    state TEXT NOT NULL
      CHECK (state IN ('queued', 'downloading', 'complete', 'failed', 'updating')),
    failure_reason TEXT,
    progress REAL NOT NULL DEFAULT 0,
    byte_count INTEGER NOT NULL,
    layer_versions TEXT NOT NULL,
    created_at TEXT NOT NULL,
    queued_at TEXT NOT NULL,
    completed_at TEXT,
    oldest_tile_at TEXT,
    has_missing_files INTEGER NOT NULL DEFAULT 0,
    is_deleted INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE region_thumbnails (
    region_id TEXT PRIMARY KEY REFERENCES regions (id) ON DELETE CASCADE,
    shapes TEXT NOT NULL
  );
  CREATE TABLE tile_columns (
    directory TEXT PRIMARY KEY,
    byte_count INTEGER NOT NULL
  )
`;
