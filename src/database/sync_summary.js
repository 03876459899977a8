import {AWAITS_UPLOAD_SQL} from './sync_images';

const MAX_LISTED_REJECTION_COUNT = 5;
const PREVIEW_LENGTH = 200;

// Counts entries with pending text or images, and pending notes that have no such entry.
const PENDING_COUNT_SQL = `
  WITH image_entries AS MATERIALIZED (
    SELECT noteId FROM entries WHERE NOT dirty AND id IN (
      SELECT entryId FROM images WHERE dirty
      UNION ALL SELECT entryId FROM images INDEXED BY images_to_upload
      WHERE ${AWAITS_UPLOAD_SQL} AND (deletedAt IS NULL OR uploadRejection IS NULL)))
  SELECT (SELECT count(*) FROM entries WHERE dirty)
    + (SELECT count(*) FROM image_entries)
    + (SELECT count(*) FROM notes WHERE dirty
      AND NOT EXISTS (SELECT 1 FROM entries WHERE noteId = notes.id AND isVisible AND +dirty)
      AND NOT EXISTS (
        SELECT 1 FROM entries WHERE noteId = notes.id AND deletedAt IS NOT NULL AND +dirty)
      AND id NOT IN (SELECT noteId FROM image_entries))`;

// Removing a photo that cannot be uploaded resolves its rejection.
const REJECTIONS_SQL = `
  SELECT entity, entityId, rejection FROM outbox WHERE rejection IS NOT NULL
  UNION ALL
  SELECT 'image', id, uploadRejection FROM images
  WHERE ${AWAITS_UPLOAD_SQL} AND uploadRejection IS NOT NULL AND deletedAt IS NULL AND NOT dirty`;

/**
 * Reads `{lastSyncAt, pendingCount, rejectedCount, rejections}`. `rejections` lists the first
 * rejected records as `{id, entity, reason, noteId, entryId, text}`.
 */
export async function readSyncSummary(database) {
  const [[counts], rejections] = await database.executeBatch([
    {
      sql: `SELECT lastSyncAt, (${PENDING_COUNT_SQL}) AS pendingCount,
        (SELECT count(*) FROM (${REJECTIONS_SQL})) AS rejectedCount FROM sync_state`,
    },
    {
      sql: `SELECT entityId AS id, entity, rejection AS reason, entries.noteId,
          entries.id AS entryId, substr(entries.text, 1, ${PREVIEW_LENGTH}) AS text
        FROM (${REJECTIONS_SQL} LIMIT ${MAX_LISTED_REJECTION_COUNT})
        LEFT JOIN images ON entity = 'image' AND images.id = entityId
        LEFT JOIN entries ON entries.id = coalesce(images.entryId, entityId) AND isVisible`,
    },
  ]);
  return {...counts, rejections};
}
