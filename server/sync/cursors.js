import {HttpError} from '../http/HttpError.js';

/** The notification topic for changes to a user's records. Its payload is the latest cursor. */
export const getChangeTopic = userId => `changes:${userId}`;

async function queryCursors(client, userId, lockingClause = '') {
  const {rows} = await client.query(
    `SELECT epoch, last_server_updated_at AS "latestCursor", purge_cursor AS "purgeCursor",
       record_byte_count AS "recordByteCount", image_byte_count AS "imageByteCount"
     FROM users WHERE id = $1 ${lockingClause}`,
    [userId],
  );
  if (rows.length === 0) {
    throw new HttpError(401, 'unauthorized', 'The account has been deleted');
  }
  return rows[0];
}

/** Reads the user's `{epoch, latestCursor, purgeCursor, recordByteCount, imageByteCount}`. */
export const readCursors = (client, userId) => queryCursors(client, userId);

/**
 * Like `readCursors`, and locks the user's row. Every transaction that changes records starts
 * with it, so `server_updated_at` values become visible in ascending order.
 */
export const lockCursors = (client, userId) =>
  queryCursors(client, userId, 'FOR NO KEY UPDATE');

/**
 * Saves `cursor` as the user's latest, and announces it to their streams on commit.
 * `addedByteCount` is the change of the user's `recordByteCount`.
 */
export async function publishCursor(
  {notifications},
  client,
  userId,
  cursor,
  addedByteCount = 0,
) {
  await client.query(
    `UPDATE users SET last_server_updated_at = $2, record_byte_count = record_byte_count + $3
     WHERE id = $1`,
    [userId, cursor, addedByteCount],
  );
  await notifications.publish(client, getChangeTopic(userId), cursor);
}
