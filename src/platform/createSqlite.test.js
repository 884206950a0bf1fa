import { stubExpoModules } from '../../dev/testing/stubExpoModules';
import { USER_DATABASE_NAME } from '../database/userMigrations';

const { ExpoSQLite } = stubExpoModules({
  ExpoSQLite: {
    defaultDatabaseDirectory: '/documents/SQLite',
    ensureDatabasePathExistsAsync: async () => {},
    deleteDatabaseAsync: jest.fn(),
    NativeDatabase: class {
      async initAsync() {}
    },
  },
});
const { createSqlite } = require('./createSqlite');

jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

const sqlite = createSqlite('file:///documents/offline/databases');

test('opens the user database in the directory that is backed up', async () => {
  const { databasePath } = await sqlite.openDatabase(USER_DATABASE_NAME);

  expect(databasePath).toBe(`/documents/SQLite/${USER_DATABASE_NAME}`);
});

test('opens a cache database in the directory that is not backed up', async () => {
  const { databasePath } = await sqlite.openDatabase('cache.db');

  expect(databasePath).toBe('file:///documents/offline/databases/cache.db');
});

test('deletes a cache database from the directory where it was opened', async () => {
  await sqlite.deleteDatabase('cache.db');

  expect(ExpoSQLite.deleteDatabaseAsync).toHaveBeenCalledWith(
    'file:///documents/offline/databases/cache.db',
  );
});
