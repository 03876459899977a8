/** Select list of a displayed entry, for queries on `entries`. Pass rows to `parseEntryRow`. */
export const ENTRY_COLUMNS = `
  entries.id, entries.noteId, entries.createdAt, entries.tzOffsetMin, entries.sortKey,
  entries.versionId, entries.deletedAt,
  iif(entries.deletedAt IS NULL, entries.text, '') AS text,
  iif(entries.imageCount = 0, NULL, (
    SELECT json_group_array(json_object(
      'id', id, 'entryId', entryId, 'createdAt', createdAt, 'width', width, 'height', height,
      'bytes', bytes, 'localPath', localPath, 'remoteState', remoteState
    ) ORDER BY createdAt, id)
    FROM images WHERE entryId = entries.id AND deletedAt IS NULL
  )) AS images`;

export function parseEntryRow(row) {
  return {...row, images: row.images === null ? [] : JSON.parse(row.images)};
}

async function queryEntries(database, clauses, params) {
  const rows = await database.executeQuery(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE isVisible AND ${clauses}`,
    params,
  );
  return rows.map(parseEntryRow);
}

const START_POSITION = {sortKey: '', id: ''};
const END_POSITION = {sortKey: '~', id: ''};

/**
 * Reads the displayed entries of a note in page order. `after` and `before` are exclusive
 * `{sortKey, id}` bounds. `limit` keeps the first rows of that range, or with `fromEnd` the last.
 */
export async function readNoteEntries(database, noteId, options = {}) {
  const {
    after = START_POSITION,
    before = END_POSITION,
    limit = -1,
    fromEnd = false,
  } = options;
  const direction = fromEnd ? 'DESC' : 'ASC';
  const entries = await queryEntries(
    database,
    `noteId = ? AND (sortKey, id) > (?, ?) AND (sortKey, id) < (?, ?)
      ORDER BY sortKey ${direction}, id ${direction} LIMIT ?`,
    [noteId, after.sortKey, after.id, before.sortKey, before.id, limit],
  );
  return fromEnd ? entries.reverse() : entries;
}

/** Reads those of `entryIds` that are displayed, in page order. */
export function readEntriesByIds(database, entryIds) {
  return queryEntries(
    database,
    'id IN (SELECT value FROM json_each(?)) ORDER BY sortKey, id',
    [JSON.stringify(entryIds)],
  );
}

/** Reads a map from each day of a note to the `createdAt` of that day's earliest entry. */
export async function readDayStartTimes(database, noteId) {
  const rows = await database.executeQuery(
    `SELECT day, min(createdAt) AS startTime FROM entries
      WHERE noteId = ? AND isVisible GROUP BY +day ORDER BY +day`,
    [noteId],
  );
  return new Map(rows.map(row => [row.day, row.startTime]));
}
