import {openSqliteConnection} from '../sqlite';

/** Real in-memory SQLite connections by file name; they outlive `closeAsync`, as files do. */
export const mockDatabases = new Map();

export const openDatabaseAsync = jest.fn(async fileName => {
  if (!mockDatabases.has(fileName)) {
    mockDatabases.set(fileName, await openSqliteConnection());
  }
  let executeSql = mockDatabases.get(fileName);
  return {
    execAsync: async sql => executeSql(sql),
    getAllAsync: async (sql, params) => executeSql(sql, params),
    async withTransactionAsync(task) {
      try {
        executeSql('BEGIN');
        await task();
        executeSql('COMMIT');
      } catch (error) {
        executeSql('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      executeSql = () => {
        throw new Error('Access to closed resource');
      };
    },
  };
});

export async function deleteDatabaseAsync(fileName) {
  if (!mockDatabases.delete(fileName)) {
    throw new Error(`Database '${fileName}' not found`);
  }
}
