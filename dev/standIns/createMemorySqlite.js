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

// `export` refuses while a write transaction is open.
function exportUnlessLocked(database) {
  try {
    return database.export();
  } catch (error) {
    if (error.message.includes('busy or locked')) return null;
    throw error;
  }
}

function exportCommittedRows(database) {
  const bytes = exportUnlessLocked(database);
  if (bytes) return bytes;
  database.exec('ROLLBACK');
  return database.export();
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
 * `databaseFiles` maps a database name to the bytes of its file. `exportFiles()` returns such a map
 * of what a killed process would leave. `saveChanges()` updates `databaseFiles` without disturbing
 * the app: it skips a database that has an open transaction.
 */
export function createMemorySqlite(databaseFiles = new Map(), sqlJsOptions = {}) {
  const databases = new Map();
  const savedChangeCounts = new WeakMap();

  function saveDatabase(database, name) {
    const { changeCount } = queryRows(database, 'SELECT total_changes() AS changeCount', [], 1)[0];
    if (savedChangeCounts.get(database) === changeCount) return;
    const bytes = exportUnlessLocked(database);
    if (!bytes) return;
    databaseFiles.set(name, bytes);
    savedChangeCounts.set(database, changeCount);
  }

  return {
    async openDatabase(name) {
      sqlJsPromise ??= initSqlJs(sqlJsOptions);
      const { Database } = await sqlJsPromise;
      if (!databases.has(name)) databases.set(name, new Database(databaseFiles.get(name)?.slice()));
      return createConnection(databases.get(name), name);
    },
    async deleteDatabase(name) {
      databases.delete(name);
      databaseFiles.delete(name);
    },
    saveChanges: () => databases.forEach(saveDatabase),
    exportFiles: () =>
      new Map([
        ...databaseFiles,
        ...[...databases].map(([name, database]) => [name, exportCommittedRows(database)]),
      ]),
  };
}
