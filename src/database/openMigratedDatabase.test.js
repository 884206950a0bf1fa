import { createMemorySqlite } from '../../dev/standIns/createMemorySqlite';
import { openMigratedDatabase } from './openMigratedDatabase';

const CREATE_TABLE = 'CREATE TABLE items (name TEXT)';
const INSERT_ROW = "INSERT INTO items (name) VALUES ('Ridge')";

async function createStoredDatabase() {
  const sqlite = createMemorySqlite();
  const database = await openMigratedDatabase(sqlite, 'test.db', [CREATE_TABLE]);
  await database.run(INSERT_ROW);
  await database.close();
  return sqlite;
}

test('applies only the pending migrations and keeps rows', async () => {
  const sqlite = await createStoredDatabase();

  const migrations = [CREATE_TABLE, 'ALTER TABLE items ADD note TEXT'];
  const database = await openMigratedDatabase(sqlite, 'test.db', migrations);

  expect(await database.getAll('SELECT * FROM items')).toEqual([{ name: 'Ridge', note: null }]);
});

test('rolls back a migration that fails part-way', async () => {
  const sqlite = await createStoredDatabase();
  const failingMigrations = [CREATE_TABLE, 'DELETE FROM items; SELECT * FROM absent'];

  await expect(openMigratedDatabase(sqlite, 'test.db', failingMigrations)).rejects.toThrow();

  const database = await openMigratedDatabase(sqlite, 'test.db', [CREATE_TABLE]);
  expect(await database.getAll('SELECT * FROM items')).toHaveLength(1);
});

test('refuses a database from a later release', async () => {
  const sqlite = await createStoredDatabase();

  await expect(openMigratedDatabase(sqlite, 'test.db', [])).rejects.toThrow(
    'Database "test.db" has schema version 1; expected at most 0.',
  );
});

test('hides the rows of a failing transaction from a concurrent read', async () => {
  const database = await openMigratedDatabase(createMemorySqlite(), 'test.db', [CREATE_TABLE]);
  const transaction = database.transact(async (runner) => {
    await runner.run(INSERT_ROW);
    throw new Error('Interrupted');
  });

  const [, read] = await Promise.allSettled([transaction, database.getAll('SELECT * FROM items')]);

  expect(read.value).toEqual([]);
});
