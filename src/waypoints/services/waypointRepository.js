// Every function takes the user database, or the runner of one of its transactions.

/** Returns every waypoint, newest first. */
export async function selectWaypoints(database) {
  const rows = await database.getAll('SELECT * FROM waypoints ORDER BY created_at DESC, rowid');
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    icon: row.icon,
    note: row.note,
    coordinates: [row.longitude, row.latitude],
    createdAt: row.created_at,
  }));
}

export function insertWaypoint(database, { id, name, icon, note, coordinates, createdAt }) {
  return database.run(
    `INSERT INTO waypoints (id, name, icon, note, longitude, latitude, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, name, icon, note, coordinates[0], coordinates[1], createdAt],
  );
}

export function updateWaypointDetails(database, { id, name, icon, note }) {
  return database.run('UPDATE waypoints SET name = ?, icon = ?, note = ? WHERE id = ?', [
    name,
    icon,
    note,
    id,
  ]);
}

export function deleteWaypointRow(database, waypointId) {
  return database.run('DELETE FROM waypoints WHERE id = ?', [waypointId]);
}
