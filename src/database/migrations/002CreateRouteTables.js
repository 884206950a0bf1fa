// Geometry has its own table, so listing routes at start-up never reads a large track's pages.
export default `
  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    is_closed INTEGER NOT NULL,
    is_visible INTEGER NOT NULL,
    length_m REAL NOT NULL,
    area_m2 REAL,
    vertex_count INTEGER NOT NULL,
    line_count INTEGER NOT NULL,
    bbox TEXT NOT NULL,
    outline TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE TABLE route_geometries (
    route_id TEXT PRIMARY KEY REFERENCES routes (id) ON DELETE CASCADE,
    lines TEXT NOT NULL
  )
`;
