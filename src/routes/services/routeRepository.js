// Every function takes the user database, or the runner of one of its transactions.

function parseRouteRow(row) {
  return {
    id: row.id,
    name: row.name,
    closed: row.is_closed === 1,
    visible: row.is_visible === 1,
    lengthM: row.length_m,
    areaM2: row.area_m2,
    vertexCount: row.vertex_count,
    lineCount: row.line_count,
    bbox: JSON.parse(row.bbox),
    outline: row.outline,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

/** Returns every route without its `lines`, newest first. */
export async function selectRoutes(database) {
  const rows = await database.getAll('SELECT * FROM routes ORDER BY created_at DESC, rowid');
  return rows.map(parseRouteRow);
}

/** Returns the `lines` of a route, or `null` when `routeId` is not stored. */
export async function selectRouteLines(database, routeId) {
  const row = await database.getFirst('SELECT lines FROM route_geometries WHERE route_id = ?', [
    routeId,
  ]);
  return row ? JSON.parse(row.lines) : null;
}

/** Returns all routes as GeoJSON text. SQLite concatenates it, so no geometry is parsed. */
export async function selectRoutesGeoJson(database) {
  const { features } = await database.getFirst(
    `SELECT group_concat(
       '{"type":"Feature","properties":{"routeId":' || json_quote(route_id) ||
       '},"geometry":{"type":"MultiLineString","coordinates":' || lines || '}}'
     ) AS features FROM route_geometries`,
  );
  return `{"type":"FeatureCollection","features":[${features ?? ''}]}`;
}

/** Returns text that changes whenever a route is added, edited or deleted. */
export async function selectRoutesSummary(database) {
  const { summary } = await database.getFirst(
    'SELECT group_concat(id || updated_at || length_m) AS summary FROM routes',
  );
  return summary ?? '';
}

/** Inserts `route` or replaces the one with its id. It writes two rows: pass a transaction. */
export async function upsertRoute(transaction, route) {
  await transaction.run(
    `INSERT OR REPLACE INTO routes (id, name, is_closed, is_visible, length_m, area_m2,
       vertex_count, line_count, bbox, outline, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      route.id,
      route.name,
      Number(route.closed),
      Number(route.visible),
      route.lengthM,
      route.areaM2,
      route.vertexCount,
      route.lineCount,
      JSON.stringify(route.bbox),
      route.outline,
      route.createdAt,
      route.updatedAt,
    ],
  );
  await transaction.run('INSERT OR REPLACE INTO route_geometries (route_id, lines) VALUES (?, ?)', [
    route.id,
    JSON.stringify(route.lines),
  ]);
}

export function updateRouteDetails(database, { id, name, visible, updatedAt }) {
  return database.run('UPDATE routes SET name = ?, is_visible = ?, updated_at = ? WHERE id = ?', [
    name,
    Number(visible),
    updatedAt,
    id,
  ]);
}

export function deleteRouteRow(database, routeId) {
  return database.run('DELETE FROM routes WHERE id = ?', [routeId]);
}
