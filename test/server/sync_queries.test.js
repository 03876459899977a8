import assert from 'node:assert/strict';
import {test} from 'node:test';
import {chunk, range} from 'es-toolkit';
import {readRecordsByIds} from '../../server/sync/records.js';
import {startRealBackend} from './support/sync_backends.js';
import {buildEntry, buildNote} from './support/sync_records.js';

async function countVisitedEntries(client) {
  const {rows} = await client.query(
    `SELECT seq_tup_read + idx_tup_fetch AS "rowCount" FROM pg_stat_xact_user_tables
     WHERE relname = 'entries'`,
  );
  return rows[0].rowCount;
}

test('during a first upload, a lookup by id visits only the requested rows', async context => {
  const backend = await startRealBackend();
  context.after(() => backend.close());
  const user = await backend.signIn();
  const note = buildNote();
  const batches = chunk(
    range(5000).map(() => buildEntry(note)),
    500,
  );
  for (const entries of batches) {
    await user.pushRecords({entries}, {notes: [note]});
  }

  await backend.server.runTransaction(async client => {
    const initialCount = await countVisitedEntries(client);
    await readRecordsByIds(
      client,
      user.userId,
      'entries',
      batches[0].map(({id}) => id),
    );
    assert.equal((await countVisitedEntries(client)) - initialCount, 500);
  });
});
