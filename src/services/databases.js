import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';
import {createTaskQueue} from '../utils/task_queue';

const getFileName = databaseName => `${databaseName}.db`;

/**
 * Opens a driver. `executeQuery(sql, params)` resolves to rows; `executeBatch(statements)` runs
 * `{sql, params}` statements in one transaction and resolves to the rows of each.
 */
export async function openDatabase(databaseName) {
  const connection = await openDatabaseAsync(getFileName(databaseName), {
    // FTS5 finalizes its own statements; finalizing them on close would free them twice.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON',
  );
  // `withTransactionAsync` admits concurrent queries into its transaction.
  const enqueueTask = createTaskQueue();
  const executeStatement = ({sql, params = []}) =>
    connection.getAllAsync(sql, params);

  return {
    executeQuery: (sql, params) =>
      enqueueTask(() => executeStatement({sql, params})),
    executeBatch: statements =>
      enqueueTask(async () => {
        const results = [];
        await connection.withTransactionAsync(async () => {
          for (const statement of statements) {
            results.push(await executeStatement(statement));
          }
        });
        return results;
      }),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}

export async function deleteDatabase(databaseName) {
  // `deleteDatabaseAsync` rejects a missing file and leaves the write-ahead log of a killed
  // process, which holds note text. Opening creates the file, and closing removes the log.
  const database = await openDatabase(databaseName);
  await database.close();
  await deleteDatabaseAsync(getFileName(databaseName));
}
