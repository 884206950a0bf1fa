import createRegionTables from './migrations/001CreateRegionTables';
import createRouteTables from './migrations/002CreateRouteTables';
import createWaypointTables from './migrations/003CreateWaypointTables';
import createNewsTables from './migrations/004CreateNewsTables';

export const USER_DATABASE_NAME = 'user-data.db';

/** Append only: the index of a migration is its schema version, and released ones never change. */
export const USER_MIGRATIONS = [
  createRegionTables,
  createRouteTables,
  createWaypointTables,
  createNewsTables,
];
