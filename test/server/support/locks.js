import assert from 'node:assert/strict';
import {waitUntil} from './assertions.js';
import {buildEntry, buildNote} from './sync_records.js';
import {sendHttpRequest} from './test_server.js';

/** Pushes a note to the server at `url`, and resolves once a lock blocks it mid-transaction. */
export async function startBlockedPush(pool, url, {token}) {
  const client = await pool.connect();
  await client.query('BEGIN; LOCK TABLE entries IN EXCLUSIVE MODE');
  const note = buildNote();
  const responsePromise = sendHttpRequest('POST', `${url}/sync/push`, {
    token,
    json: {records: {notes: [note], entries: [buildEntry(note)]}},
  });
  await waitUntil(async () => {
    const {rowCount} = await pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    assert.equal(rowCount, 1);
  });
  return {
    responsePromise,
    async releaseLock() {
      await client.query('ROLLBACK');
      client.release();
    },
  };
}
