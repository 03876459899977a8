// A `selection` is `{afterRowId, includeSynced}`: the notes inserted after a row. Insertion order
// is used because `createdAt` depends on device clocks and is in the past for imported notes.
const NOTE_CONDITION =
  'notes.rowid > ? AND (? OR notes.serverUpdatedAt IS NULL)';
const NOTE_IDS_SQL = `SELECT id FROM notes WHERE ${NOTE_CONDITION}`;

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

/** Counts the selected notes that the notes list shows. */
export async function countSelectedNotes(database, selection) {
  const [row] = await database.executeQuery(
    `SELECT count(*) AS noteCount FROM note_summaries WHERE noteId IN (${NOTE_IDS_SQL})`,
    getParams(selection),
  );
  return row.noteCount;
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

/** Deletes the selected notes without tombstones. Resolves to the `localPath` of their images. */
export async function deleteSelectedNotes(database, selection) {
  const [images] = await database.executeBatch(
    [
      `DELETE FROM images
        WHERE entryId IN (SELECT id FROM entries WHERE noteId IN (${NOTE_IDS_SQL}))
        RETURNING localPath`,
      `DELETE FROM entries WHERE noteId IN (${NOTE_IDS_SQL})`,
      `DELETE FROM notes WHERE ${NOTE_CONDITION}`,
    ].map(sql => ({sql, params: getParams(selection)})),
  );
  return images.map(({localPath}) => localPath).filter(Boolean);
}
