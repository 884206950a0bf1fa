import initSqlJs from 'sql.js';

let sqlJsPromise;

function queryRows(database, sql, parameters, maxRowCount) {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows = [];
    while (rows.length < maxRowCount && statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

function exportCommittedRows(database) {
  try {
    return database.export();
  } catch {
    // `export` refuses while a transaction is open. A killed process loses that transaction.
    database.exec('ROLLBACK');
    return database.export();
  }
}

function createConnection(database, name) {
  let isClosed = false;
  function getOpenDatabase() {
    if (isClosed) throw new Error(`Database "${name}" is closed.`);
    return database;
  }
  return {
    async execAsync(sql) {
      getOpenDatabase().exec(sql);
    },
    async runAsync(sql, parameters = []) {
      queryRows(getOpenDatabase(), sql, parameters, 1);
      return queryRows(
        database,
        'SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes',
        [],
        1,
      )[0];
    },
    getAllAsync: async (sql, parameters = []) =>
      queryRows(getOpenDatabase(), sql, parameters, Infinity),
    getFirstAsync: async (sql, parameters = []) =>
      queryRows(getOpenDatabase(), sql, parameters, 1)[0] ?? null,
    async closeAsync() {
      isClosed = true;
    },
  };
}

/**
 * The `sqlite` service on sql.js, which is SQLite compiled to WebAssembly.
 * `databaseFiles` maps a database name to the bytes of its file; `exportFiles()` returns such a
 * map of what has been committed.
 */
export function createMemorySqlite(databaseFiles = new Map()) {
  const databases = new Map();
  return {
    async openDatabase(name) {
      sqlJsPromise ??= initSqlJs();
      const { Database } = await sqlJsPromise;
      if (!databases.has(name)) databases.set(name, new Database(databaseFiles.get(name)));
      return createConnection(databases.get(name), name);
    },
    async deleteDatabase(name) {
      databases.delete(name);
      databaseFiles.delete(name);
    },
    exportFiles: () =>
      new Map([
        ...databaseFiles,
        ...[...databases].map(([name, database]) => [name, exportCommittedRows(database)]),
      ]),
  };
}
