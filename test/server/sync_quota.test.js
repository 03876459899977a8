import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {sumBy} from 'es-toolkit';
import {DAY_MS} from '../../common/time.js';
import {getRecordSize, RECORD_QUOTA_BYTES} from '../../server/sync/quota.js';
import {startRealBackend} from './support/sync_backends.js';
import {
  buildEntry,
  buildNote,
  deleteRecord,
  editRecord,
} from './support/sync_records.js';

let backend;
before(async () => (backend = await startRealBackend()));
after(() => backend.close());

test('a full account refuses growth until a permanent deletion frees space', async () => {
  const user = await backend.signIn();
  const {note, entry} = await user.pushNote();
  const longEntry = buildEntry(note, {text: '会'.repeat(1000)});
  const newEntry = buildEntry(note);
  const newNote = buildNote();
  await backend.pool.query(
    'UPDATE users SET record_byte_count = $2 WHERE id = $1',
    [user.userId, RECORD_QUOTA_BYTES - getRecordSize(longEntry)],
  );
  async function pushEntries(entries, parents) {
    const {results} = await user.pushRecords({entries}, parents);
    return results.entries.map(({status, error}) => error ?? status);
  }

  assert.deepEqual(
    await pushEntries([longEntry, newEntry, deleteRecord(entry, 'phone')]),
    ['stored', 'record_quota_exceeded', 'stored'],
  );
  assert.deepEqual(
    await pushEntries([buildEntry(newNote)], {notes: [newNote]}),
    ['missing_parent'],
  );

  await pushEntries([
    deleteRecord(longEntry, 'phone', {deletionReason: 'permanent'}),
  ]);
  assert.deepEqual(await pushEntries([newEntry]), ['stored']);
});

test('the quota in use equals the stored records through retries, conflicts and purges', async () => {
  const user = await backend.signIn();
  const {entry, image} = await user.pushNote();
  async function verifyByteCount(expectedRecordCount) {
    const records = Object.values(await user.pullRecords()).flat();
    const {rows} = await backend.pool.query(
      'SELECT record_byte_count FROM users WHERE id = $1',
      [user.userId],
    );
    assert.equal(records.length, expectedRecordCount);
    assert.equal(rows[0].record_byte_count, sumBy(records, getRecordSize));
  }
  const winner = editRecord(entry, 'laptop', {text: '会議 👩‍👩‍👧'});
  const loser = editRecord(entry, 'phone', {text: 'café'});

  for (const version of [winner, loser, loser]) {
    await user.pushRecords({entries: [version]});
  }
  await verifyByteCount(4);

  await user.pushRecords({
    entries: [deleteRecord(winner, 'laptop')],
    images: [deleteRecord(image, 'laptop')],
  });
  await backend.purgeTombstones(Date.now() + 31 * DAY_MS);
  await verifyByteCount(2);
});
