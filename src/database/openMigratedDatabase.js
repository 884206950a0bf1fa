import pLimit from 'p-limit';

function createStatementRunner(connection) {
  return {
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    run: (sql, parameters = []) => connection.runAsync(sql, parameters),
  };
}

async function runTransaction(connection, executeStatements) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await executeStatements();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails and would hide the cause.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function applyMigrations(connection, name, migrations) {
  const { user_version: schemaVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Database "${name}" has schema version ${schemaVersion}; expected at most ${migrations.length}.`,
    );
  }
  for (let index = schemaVersion; index < migrations.length; index += 1) {
    await runTransaction(connection, () =>
      connection.execAsync(`${migrations[index]};\nPRAGMA user_version = ${index + 1};`),
    );
  }
}

/**
 * Opens database `name` and applies the pending `migrations` (SQL strings), each in a transaction.
 * Every call shares one connection and one queue, so a read never sees a partial transaction.
 * Inside `transact`, use only the runner passed to the callback; the queue is not re-entrant.
 */
export async function openMigratedDatabase(sqlite, name, migrations) {
  const connection = await sqlite.openDatabase(name);
  try {
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    await applyMigrations(connection, name, migrations);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  const enqueue = pLimit(1);
  const runner = createStatementRunner(connection);
  return {
    getAll: (sql, parameters) => enqueue(runner.getAll, sql, parameters),
    getFirst: (sql, parameters) => enqueue(runner.getFirst, sql, parameters),
    run: (sql, parameters) => enqueue(runner.run, sql, parameters),
    transact: (executeStatements) =>
      enqueue(runTransaction, connection, () => executeStatements(runner)),
    close: () => enqueue(() => connection.closeAsync()),
  };
}
