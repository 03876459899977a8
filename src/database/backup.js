import {parseEntryRow} from './entries';

// Rows cross the driver as one JSON array per query, which is several times faster than objects.
async function queryObjects(database, fields, source, params) {
  const pairs = fields.map(field => `'${field}', ${field}`);
  const [{json}] = await database.executeQuery(
    `SELECT json_group_array(json_object(${pairs})) AS json FROM ${source}`,
    params,
  );
  return JSON.parse(json);
}

const IN_LIST_SQL = 'IN (SELECT value FROM json_each(?))';

/** Reads the size of what a backup would hold. */
export async function readBackupTotals(database) {
  const [totals] = await database.executeQuery(
    `SELECT * FROM
      (SELECT count(*) AS noteCount, total(entryCount) AS entryCount FROM note_summaries),
      (SELECT count(*) AS imageCount, total(bytes) AS imageBytes FROM images
        WHERE deletedAt IS NULL)`,
  );
  return totals;
}

const ENTRY_FIELDS = [
  'id',
  'noteId',
  'text',
  'createdAt',
  'tzOffsetMin',
  'sortKey',
  'updatedAt',
];

const DISPLAYED_ENTRIES_SQL = `
  SELECT id, noteId, iif(deletedAt IS NULL, text, '') AS text, createdAt, tzOffsetMin, sortKey,
    updatedAt,
    iif(imageCount = 0, NULL, (
      SELECT json_group_array(json_object(
        'id', id, 'createdAt', createdAt, 'updatedAt', updatedAt, 'width', width,
        'height', height, 'localPath', localPath
      ) ORDER BY createdAt, id)
      FROM images WHERE entryId = entries.id AND deletedAt IS NULL
    )) AS images
  FROM entries WHERE isVisible`;

async function queryBackupEntries(database, clauses, params) {
  const entries = await queryObjects(
    database,
    [...ENTRY_FIELDS, 'images'],
    `(${DISPLAYED_ENTRIES_SQL} AND ${clauses})`,
    params,
  );
  return entries.map(parseEntryRow);
}

/** Reads up to `limit` displayed entries of all notes that follow the entry `after`. */
export function readBackupPage(database, {after, limit}) {
  return queryBackupEntries(
    database,
    '(noteId, sortKey, id) > (?, ?, ?) ORDER BY noteId, sortKey, id LIMIT ?',
    [after?.noteId ?? '', after?.sortKey ?? '', after?.id ?? '', limit],
  );
}

/** Reads those of `entryIds` that are displayed, in the form of `readBackupPage`. */
export function readBackupEntries(database, entryIds) {
  return queryBackupEntries(database, `id ${IN_LIST_SQL}`, [
    JSON.stringify(entryIds),
  ]);
}

const STATE_FIELDS = ['versionId', 'deletedAt', 'deletionReason'];

const STORED_FIELDS = {
  notes: ['id', 'createdAt', 'updatedAt', ...STATE_FIELDS],
  entries: [...ENTRY_FIELDS, 'isVisible', ...STATE_FIELDS],
  images: ['id', 'entryId', 'createdAt', 'localPath', ...STATE_FIELDS],
};

/** Reads a map from each of `ids` that has a row in `table` to that row, tombstones included. */
export async function readRowsById(database, table, ids) {
  if (ids.length === 0) {
    return new Map();
  }
  const rows = await queryObjects(
    database,
    STORED_FIELDS[table],
    `${table} WHERE id ${IN_LIST_SQL}`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(row => [row.id, row]));
}

/** Reads the live entries whose wall-clock date is one of `days`. */
export function readEntriesOfDays(database, days) {
  return queryObjects(
    database,
    STORED_FIELDS.entries,
    `entries WHERE isVisible AND deletedAt IS NULL AND day ${IN_LIST_SQL}`,
    [JSON.stringify(days)],
  );
}
