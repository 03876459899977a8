import {RECORD_TABLES} from './local_writes';

/** Runs one `{sql, params}` per record table in a single snapshot. */
async function queryRecords(database, statements) {
  const [notes, entries, images] = await database.executeBatch(statements);
  return {notes, entries, images};
}

/** Reads the stored rows, tombstones included, that have the ids of `records`. */
export function readStoredRecords(database, records) {
  return queryRecords(
    database,
    RECORD_TABLES.map(table => ({
      sql: `SELECT * FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
      params: [JSON.stringify((records[table] ?? []).map(({id}) => id))],
    })),
  );
}

/** Reads the live rows of a note and of its descendants. */
export function readLiveNoteRecords(database, noteId) {
  return queryRecords(
    database,
    [
      'SELECT * FROM notes WHERE id = ? AND deletedAt IS NULL',
      'SELECT * FROM entries WHERE noteId = ? AND isVisible AND deletedAt IS NULL',
      `SELECT images.* FROM entries JOIN images ON images.entryId = entries.id
        WHERE noteId = ? AND isVisible AND imageCount > 0 AND images.deletedAt IS NULL`,
    ].map(sql => ({sql, params: [noteId]})),
  );
}
