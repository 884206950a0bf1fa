export const LAYER_CACHE_NAME = 'layer-cache.db';

// AUTOINCREMENT prevents id reuse, so ids can key the parsed features and the viewport files.
// The long text columns come last, so that reading the others never loads overflow pages.
const createLayerTables = `
  CREATE TABLE manifest (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    fetched_at TEXT NOT NULL,
    content TEXT NOT NULL
  );
  CREATE TABLE layer_versions (
    layer_id TEXT NOT NULL,
    version INTEGER NOT NULL,
    manifest_entry TEXT NOT NULL,
    partitions TEXT NOT NULL,
    PRIMARY KEY (layer_id, version)
  );
  CREATE TABLE files (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL UNIQUE,
    byte_count INTEGER NOT NULL,
    last_used_at INTEGER NOT NULL
  );
  CREATE TABLE features (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    file_id INTEGER NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    feature_id TEXT NOT NULL,
    geometry_type TEXT NOT NULL,
    min_lon REAL NOT NULL,
    min_lat REAL NOT NULL,
    max_lon REAL NOT NULL,
    max_lat REAL NOT NULL,
    drawn_properties TEXT NOT NULL,
    properties TEXT NOT NULL,
    geometry TEXT NOT NULL
  );
  CREATE INDEX features_by_bbox
    ON features (file_id, geometry_type, min_lon, max_lon, min_lat, max_lat);
  CREATE INDEX features_by_feature_id ON features (feature_id, file_id);
  CREATE TABLE region_claims (
    owner_id TEXT NOT NULL,
    is_pending INTEGER NOT NULL,
    bbox TEXT NOT NULL,
    layer_versions TEXT NOT NULL,
    PRIMARY KEY (owner_id, is_pending)
  )`;

/** Append only: the index of a migration is its schema version, and released ones never change. */
export const LAYER_CACHE_MIGRATIONS = [createLayerTables];
