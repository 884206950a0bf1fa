import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** The `sqlite` service. */
export const sqlite = {
  openDatabase: (name) => openDatabaseAsync(name),
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
