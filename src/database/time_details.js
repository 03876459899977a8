import {DAY_MS} from '../../common/time';

// Offsets from UTC are under a day, so entries of one date are less than 3 days apart.
const MAX_DAY_SPAN_MS = 3 * DAY_MS;

/**
 * Reads the `createdAt` of the earliest entry with the same note and date as `entryId`
 * (`dayStartTime`) and of the entry below it (`nextTime`, null for the last entry). Resolves to
 * undefined if `entryId` is not stored.
 */
export async function readTimeDetails(database, entryId) {
  const [details] = await database.executeQuery(
    `SELECT (
        SELECT createdAt FROM entries
        WHERE noteId = target.noteId AND isVisible AND +day = target.day
          AND createdAt > target.createdAt - ${MAX_DAY_SPAN_MS}
        ORDER BY createdAt LIMIT 1
      ) AS dayStartTime, (
        SELECT createdAt FROM entries
        WHERE noteId = target.noteId AND isVisible
          AND (sortKey, id) > (target.sortKey, target.id)
        ORDER BY sortKey, id LIMIT 1
      ) AS nextTime
      FROM entries AS target WHERE id = ?`,
    [entryId],
  );
  return details;
}
