import {TOMBSTONE_RETENTION_DAYS} from '../../common/limits.js';
import {DAY_MS} from '../../common/time.js';
import {buildRecordSizeSql} from './quota.js';

const IS_EXPIRED_SQL = 'deleted_at IS NOT NULL AND server_updated_at <= $1';

/** The condition of a purgeable row, by table; children precede their parents. */
const PURGE_CONDITIONS = {
  images: IS_EXPIRED_SQL,
  entries: `${IS_EXPIRED_SQL} AND conflict_source_id IS NULL AND NOT EXISTS (
    SELECT FROM images WHERE user_id = entries.user_id AND entry_id = entries.id)`,
  notes: `${IS_EXPIRED_SQL} AND NOT EXISTS (
    SELECT FROM entries WHERE user_id = notes.user_id AND note_id = notes.id)`,
};

async function purgeUserTombstones(client, userId, expiryTime) {
  await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
    userId,
  ]);
  for (const [table, condition] of Object.entries(PURGE_CONDITIONS)) {
    await client.query(
      `WITH purged AS (
         DELETE FROM ${table} WHERE user_id = $2 AND ${condition}
         RETURNING server_updated_at, ${buildRecordSizeSql(table)} AS byte_count)
       UPDATE users
       SET purge_cursor = greatest(purge_cursor, (SELECT max(server_updated_at) FROM purged)),
         record_byte_count = record_byte_count - (SELECT coalesce(sum(byte_count), 0) FROM purged)
       WHERE id = $2`,
      [expiryTime, userId],
    );
  }
}

/** Deletes expired tombstones, except conflict copies and parents, in one transaction per user. */
export async function purgeTombstones(server, {signal, now = Date.now()} = {}) {
  const expiryTime = now - TOMBSTONE_RETENTION_DAYS * DAY_MS;
  const {rows} = await server.pool.query(
    Object.entries(PURGE_CONDITIONS)
      .map(
        ([table, condition]) =>
          `SELECT user_id AS "userId" FROM ${table} WHERE ${condition}`,
      )
      .join(' UNION '),
    [expiryTime],
  );
  for (const {userId} of rows) {
    if (signal?.aborted) {
      return;
    }
    await server.runTransaction(client =>
      purgeUserTombstones(client, userId, expiryTime),
    );
  }
}
