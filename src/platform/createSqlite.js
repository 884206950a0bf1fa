import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { USER_DATABASE_NAME } from '../database/userMigrations';

/**
 * The `sqlite` service. The user's database stays in expo-sqlite's default directory, which iOS
 * backs up. Every other database can be downloaded again and goes to `cacheDirectoryUri`.
 */
export function createSqlite(cacheDirectoryUri) {
  const getDirectory = (name) => (name === USER_DATABASE_NAME ? undefined : cacheDirectoryUri);
  return {
    openDatabase: (name) => openDatabaseAsync(name, {}, getDirectory(name)),
    deleteDatabase: (name) => deleteDatabaseAsync(name, getDirectory(name)),
  };
}
