import {RECORD_TABLES} from './local_writes';

// A `selection` is `{afterRowId, includeSynced}`: the notes inserted after a row. Insertion order
// is used because `createdAt` depends on device clocks and is in the past for imported notes.
const NOTE_CONDITION =
  'notes.rowid > ? AND (? OR notes.serverUpdatedAt IS NULL)';

const getParams = ({afterRowId, includeSynced}) => [
  afterRowId,
  Number(includeSynced),
];

export async function readLastNoteRowId(database) {
  const [row] = await database.executeQuery(
    'SELECT coalesce(max(rowid), 0) AS lastRowId FROM notes',
  );
  return row.lastRowId;
}

/** Resolves to `{noteCount, entryCount}` of the selected notes that the notes list shows. */
export async function countSelectedNotes(database, selection) {
  const [counts] = await database.executeQuery(
    `SELECT count(*) AS noteCount, total(entryCount) AS entryCount
      FROM notes JOIN note_summaries ON noteId = notes.id WHERE ${NOTE_CONDITION}`,
    getParams(selection),
  );
  return counts;
}

export function readSelectedNotes(database, selection) {
  return database.executeQuery(
    `SELECT * FROM notes WHERE ${NOTE_CONDITION}`,
    getParams(selection),
  );
}

/** Reads up to `limit` entries of the selected notes, tombstones included, with their images. */
export async function readSelectedEntries(
  database,
  selection,
  {afterLocalId, limit},
) {
  const entries = await database.executeQuery(
    `SELECT entries.* FROM entries CROSS JOIN notes ON notes.id = entries.noteId
      WHERE ${NOTE_CONDITION} AND localId > ? ORDER BY localId LIMIT ?`,
    [...getParams(selection), afterLocalId, limit],
  );
  const images = await database.executeQuery(
    'SELECT * FROM images WHERE entryId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entries.map(({id}) => id))],
  );
  return {entries, images};
}

/** Deletes rows without leaving tombstones. `ids` is `{notes, entries, images}`, each optional. */
export function deleteRecords(database, ids) {
  return database.executeBatch(
    RECORD_TABLES.map(table => ({
      sql: `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
      params: [JSON.stringify(ids[table] ?? [])],
    })),
  );
}

export function deleteShareLinks(database) {
  return database.executeBatch([{sql: 'DELETE FROM share_links'}]);
}
