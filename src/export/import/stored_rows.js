import {chunk} from 'es-toolkit/array/chunk';
import {readRowsById} from '../../database/backup';

const PAGE_SIZE = 2000;

/** Reads, in short queries, a map from the ids of `records` to their rows in `table`. */
export async function readStoredRows(database, table, records, task) {
  const rows = new Map();
  for (const page of chunk(records, PAGE_SIZE)) {
    const pageRows = await readRowsById(
      database,
      table,
      page.map(({id}) => id),
    );
    pageRows.forEach((row, id) => rows.set(id, row));
    await task.advance(page.length);
  }
  return rows;
}
