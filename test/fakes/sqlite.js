// Node's own loader, because Jest's cannot evaluate the package's `import.meta`.
const requireNatively = process
  .getBuiltinModule('node:module')
  .createRequire(__filename);

let sqliteModulePromise;

/** Opens real SQLite in memory, on `fileBytes` if given, and returns `(sql, params) => rows`. */
export async function openSqliteConnection(fileBytes) {
  sqliteModulePromise ??= requireNatively('@sqlite.org/sqlite-wasm').default();
  const sqlite = await sqliteModulePromise;
  sqlite.config.warn = () => {};
  const fileName = fileBytes ? `/${crypto.randomUUID()}` : ':memory:';
  if (fileBytes) {
    sqlite.capi.sqlite3_js_posix_create_file(
      fileName,
      new Uint8Array(fileBytes),
    );
  }
  const connection = new sqlite.oo1.DB(fileName);
  return (sql, params) =>
    connection
      .selectObjects(sql, params?.length ? params : undefined)
      .map(row => ({...row}));
}

/** Creates a database driver in memory. Writes reject while its `writeError` is set. */
export async function createMemoryDriver(fileBytes) {
  const executeSql = await openSqliteConnection(fileBytes);
  const driver = {
    writeError: null,
    executeQuery: async (sql, params) => executeSql(sql, params),
    async executeBatch(statements) {
      const isWrite = statements.some(({sql}) => !/^\s*SELECT/.test(sql));
      if (driver.writeError && isWrite) {
        throw driver.writeError;
      }
      executeSql('BEGIN');
      try {
        const results = statements.map(({sql, params}) =>
          executeSql(sql, params),
        );
        executeSql('COMMIT');
        return results;
      } catch (error) {
        executeSql('ROLLBACK');
        throw error;
      }
    },
    async close() {},
  };
  return driver;
}
