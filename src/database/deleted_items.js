// An item of Recently deleted is the entries that one user action deleted, or one conflict copy.
// `{deletionReason, deletedAt, deletionBatchId}` identifies it.
import {formatNoteTitle} from '../../common/text';
import {parseEntryRow} from './entries';
import {buildTitleSubquery} from './notes';

const IS_IN_ITEM_SQL = `entries.deletionReason = ? AND entries.deletedAt = ?
  AND entries.deletionBatchId IS ?`;

const getItemParams = item => [
  item.deletionReason,
  item.deletedAt,
  item.deletionBatchId,
];

const ITEM_ENTRIES_SQL = `entries
  WHERE entries.deletionReason = item.deletionReason AND entries.deletedAt = item.deletedAt
    AND entries.deletionBatchId IS item.deletionBatchId`;

// The unary plus makes SQLite search by `entryId`.
const BATCH_IMAGES_SQL = `images
  WHERE entryId = entries.id AND +images.deletionBatchId = entries.deletionBatchId`;

// Parameters: `deletionReason` and the earliest `deletedAt`. Blank lines alone make no item.
const ITEMS_SQL = `
  SELECT deletionReason, deletedAt, deletionBatchId, count(*) AS entryCount
  FROM entries AS item WHERE deletionReason = ? AND deletedAt >= ?
  GROUP BY deletedAt, deletionBatchId
  HAVING count(*) > 0 AND EXISTS (
    SELECT 1 FROM ${ITEM_ENTRIES_SQL}
      AND (trim(entries.text) <> '' OR EXISTS (SELECT 1 FROM ${BATCH_IMAGES_SQL})))`;

// A conflict copy does not expire, because nobody chose to delete it.
const buildStatementPerReason = (sql, cutoffTime, ...params) => [
  {sql, params: ['conflict', 0, ...params]},
  {sql, params: ['user', cutoffTime, ...params]},
];

/** Counts the conflict copies and the items deleted at or after `cutoffTime`. */
export async function countDeletedItems(database, cutoffTime) {
  const [[conflicts], [deletions]] = await database.executeBatch(
    buildStatementPerReason(
      `SELECT count(*) AS itemCount FROM (${ITEMS_SQL})`,
      cutoffTime,
    ),
  );
  return conflicts.itemCount + deletions.itemCount;
}

/** Reads the number of conflict copies, and the `localId` of the one that was stored last. */
export async function readConflictSummary(database) {
  const [summary] = await database.executeQuery(
    `SELECT count(*) AS copyCount, coalesce(max(localId), 0) AS lastLocalId FROM entries
      WHERE deletionReason = 'conflict' AND deletedAt IS NOT NULL AND trim(text) <> ''`,
  );
  return summary;
}

function getItemKind({deletionReason, isNote}) {
  if (deletionReason === 'conflict') {
    return 'conflict';
  }
  return isNote ? 'note' : 'entries';
}

/**
 * Reads up to `limit` items: conflict copies, then deletions at or after `cutoffTime`, newest
 * first. `kind` is `note`, `entries` or `conflict`; `noteTitle` is null unless the note is shown.
 */
export async function readDeletedItems(database, {cutoffTime, limit}) {
  const results = await database.executeBatch(
    buildStatementPerReason(
      `SELECT page.*, ${buildTitleSubquery('page.noteId')} AS noteTitle,
        EXISTS (SELECT 1 FROM notes
          WHERE id = page.noteId AND deletionBatchId = page.deletionBatchId) AS isNote
      FROM (
        SELECT item.*, (SELECT noteId FROM ${ITEM_ENTRIES_SQL}) AS noteId,
          (SELECT text FROM ${ITEM_ENTRIES_SQL} AND trim(text) <> ''
            ORDER BY sortKey, id LIMIT 1) AS text,
          (SELECT count(*) FROM images WHERE deletedAt IS NOT NULL
            AND deletionReason = item.deletionReason
            AND deletionBatchId = item.deletionBatchId) AS imageCount
        FROM (${ITEMS_SQL} ORDER BY deletedAt DESC, deletionBatchId DESC LIMIT ?) AS item
      ) AS page ORDER BY deletedAt DESC, deletionBatchId DESC`,
      cutoffTime,
      limit,
    ),
  );
  return results
    .flat()
    .slice(0, limit)
    .map(row => ({
      ...row,
      key: getItemParams(row).join(),
      kind: getItemKind(row),
      noteTitle: row.noteTitle && formatNoteTitle(row.noteTitle),
    }));
}

/**
 * Reads the first `limit` entries of `item` as they were displayed. For a conflict copy,
 * `currentText` is the text that replaced it, or null if that entry is deleted.
 */
export async function readDeletedEntries(database, item, limit) {
  const rows = await database.executeQuery(
    `SELECT id, noteId, text, createdAt, tzOffsetMin,
      (SELECT text FROM entries AS source
        WHERE source.id = entries.conflictSourceId AND source.deletedAt IS NULL) AS currentText,
      (SELECT json_group_array(
          json_object('id', id, 'width', width, 'height', height, 'localPath', localPath)
          ORDER BY createdAt, id)
        FROM ${BATCH_IMAGES_SQL}) AS images
    FROM entries WHERE ${IS_IN_ITEM_SQL} ORDER BY sortKey, id LIMIT ?`,
    [...getItemParams(item), limit],
  );
  return rows.map(parseEntryRow);
}

/** Reads the first `limit` entry rows of `item`, with their deleted images and deleted note. */
export async function readItemRecords(database, item, limit) {
  const selectPage = columns =>
    `SELECT ${columns} FROM entries WHERE ${IS_IN_ITEM_SQL} ORDER BY sortKey, id LIMIT ?`;
  const [notes, entries, images] = await database.executeBatch(
    [
      `SELECT * FROM notes WHERE id IN (${selectPage('noteId')}) AND deletedAt IS NOT NULL`,
      selectPage(
        'id, noteId, text, createdAt, tzOffsetMin, sortKey, versionId',
      ),
      `SELECT * FROM images WHERE entryId IN (${selectPage('id')}) AND +deletedAt IS NOT NULL`,
    ].map(sql => ({sql, params: [...getItemParams(item), limit]})),
  );
  return {notes, entries, images};
}

/** Reads the tombstones of a note whose text a merge moved into another entry. */
export function readMergedEntries(database, noteId) {
  return database.executeQuery(
    `SELECT * FROM entries
      WHERE noteId = ? AND deletedAt IS NOT NULL AND deletionReason = 'merge' AND text <> ''`,
    [noteId],
  );
}
