import {MINUTE_MS} from '../../common/time';
import {RECORD_TABLES} from './local_writes';

export const DISCARD_STAGED_PULL_STATEMENTS = [
  {sql: 'DELETE FROM staged_records'},
  {sql: 'UPDATE sync_state SET stagedCursor = NULL, stagedPurgeCursor = NULL'},
];

const REQUEUE_STATEMENTS = [
  ...DISCARD_STAGED_PULL_STATEMENTS,
  ...RECORD_TABLES.map(table => ({
    sql: `UPDATE ${table} SET dirty = 1, serverUpdatedAt = NULL
      WHERE NOT dirty OR serverUpdatedAt IS NOT NULL`,
  })),
  {sql: "UPDATE images SET remoteState = 'local', uploadRejection = NULL"},
  {sql: 'UPDATE outbox SET rejection = NULL WHERE rejection IS NOT NULL'},
  {sql: 'UPDATE sync_state SET cursor = 0, epoch = NULL'},
];

/** Builds a statement that fails its transaction unless `sessionId` made the latest claim. */
export function buildSessionAssertion(sessionId) {
  return {
    sql: 'UPDATE sync_state SET cursor = NULL WHERE sessionId IS NOT ?',
    params: [sessionId],
  };
}

/**
 * Makes `sessionId` the only sync session that can write, and resolves to the saved epoch.
 * Rejects if the database has synced with a user other than `userId`.
 */
export async function claimSyncState(database, {userId, sessionId}) {
  const [, [state]] = await database.executeBatch([
    {
      sql: `UPDATE sync_state SET sessionId = ?
        WHERE sessionId IS NOT ? AND (userId IS NULL OR userId = ?)`,
      params: [sessionId, sessionId, userId],
    },
    {sql: 'SELECT sessionId, epoch FROM sync_state'},
  ]);
  if (state.sessionId !== sessionId) {
    throw new Error('sync_state.userId differs from the signed-in userId');
  }
  return state.epoch;
}

export async function readSyncState(database) {
  const [state] = await database.executeQuery('SELECT * FROM sync_state');
  return state;
}

export function saveSyncOwner(database, {userId, epoch}) {
  return database.executeBatch([
    {
      sql: 'UPDATE sync_state SET userId = ?, epoch = ?',
      params: [userId, epoch],
    },
  ]);
}

/** Writes once per minute, the precision that is displayed, so most cycles need no commit for it. */
export function saveLastSyncAt(database, lastSyncAt) {
  return database.executeBatch([
    {
      sql: `UPDATE sync_state SET lastSyncAt = ? WHERE lastSyncAt / ${MINUTE_MS} IS NOT ?`,
      params: [lastSyncAt, Math.floor(lastSyncAt / MINUTE_MS)],
    },
  ]);
}

/** Queues every row with its version unchanged, and resets the cursor and the epoch. */
export function requeueAllRecords(database) {
  return database.executeBatch(REQUEUE_STATEMENTS);
}

/** Detaches the database from its account: the next user to sync it uploads every row. */
export function resetSyncState(database) {
  return database.executeBatch([
    ...REQUEUE_STATEMENTS,
    {
      sql: 'UPDATE sync_state SET userId = NULL, sessionId = NULL, lastSyncAt = NULL',
    },
  ]);
}
