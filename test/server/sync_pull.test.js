import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {MAX_ENTRY_LENGTH} from '../../common/limits.js';
import {MAX_BATCH_TEXT_LENGTH} from '../../common/sync_schemas.js';
import {DAY_MS} from '../../common/time.js';
import {describeContract} from './support/sync_backends.js';
import {
  buildEntry,
  buildNote,
  createJpeg,
  deleteRecord,
} from './support/sync_records.js';

const listIds = recordsByTable =>
  Object.values(recordsByTable).flatMap(records => records.map(({id}) => id));

describeContract('GET /sync/pull', backend => {
  test('pages through all tables in the order of serverUpdatedAt', async () => {
    const user = await backend.signIn();
    const first = await user.pushNote();
    const second = await user.pushNote();

    const firstPage = await user.pullPage({since: 0, limit: 4, count: true});
    const lastPage = await user.pullPage({
      since: firstPage.nextCursor,
      limit: 2,
    });
    const emptyPage = await user.pullPage({since: lastPage.nextCursor});

    assert.deepEqual(
      listIds(firstPage.records),
      [first.note, second.note, first.entry, first.image].map(({id}) => id),
    );
    assert.deepEqual(listIds(lastPage.records), [
      second.entry.id,
      second.image.id,
    ]);
    assert.deepEqual([firstPage.hasMore, lastPage.hasMore], [true, false]);
    assert.equal(firstPage.totalCount, 6);
    assert.deepEqual(emptyPage, {
      epoch: user.epoch,
      records: {notes: [], entries: [], images: []},
      nextCursor: second.cursor,
      hasMore: false,
      purgeCursor: 0,
    });
  });

  test('ends a page at the text limit', async () => {
    const user = await backend.signIn();
    const note = buildNote();
    const text = 'x'.repeat(MAX_ENTRY_LENGTH);
    const entries = range(30).map(() => buildEntry(note, {text}));
    await user.pushRecords({notes: [note], entries});

    const {records} = await user.pullPage({since: 0});

    assert.equal(records.entries.length, MAX_BATCH_TEXT_LENGTH / text.length);
    assert.equal((await user.pullRecords()).entries.length, 30);
  });

  test('skips no record while several devices push', async () => {
    const user = await backend.signIn();
    const note = buildNote();
    const pushedIds = [note.id];
    let isPushing = true;
    const pushes = Promise.all(
      range(4).map(async deviceIndex => {
        for (let index = 0; index < 10; index++) {
          const entries = range(1 + deviceIndex * 5).map(() =>
            buildEntry(note),
          );
          pushedIds.push(...listIds({entries}));
          await user.pushRecords({entries}, {notes: [note]});
        }
      }),
    ).finally(() => (isPushing = false));

    const pulledIds = [];
    let since = 0;
    while (isPushing) {
      const page = await user.pullPage({since, limit: 50});
      pulledIds.push(...listIds(page.records));
      since = page.nextCursor;
    }
    await pushes;
    pulledIds.push(...listIds(await user.pullRecords(since)));

    assert.deepEqual(pulledIds.sort(), pushedIds.sort());
  });

  test('refuses an invalid query with 400', async () => {
    const user = await backend.signIn();
    const queries = [
      '',
      'since=',
      'since=-1',
      'since=1e3',
      'since=0&limit=1001',
    ];
    for (const query of [...queries, `since=${'9'.repeat(20)}`]) {
      const {status} = await user.sendRequest('GET', `/sync/pull?${query}`);
      assert.equal(status, 400, query);
    }
  });

  test('omits tombstones and their bytes 30 days after their push', async () => {
    const user = await backend.signIn();
    const {note, entry, image} = await user.pushNote();
    await user.uploadImage(image.id, await createJpeg().toBuffer());
    const deleteLongAgo = record => [deleteRecord(record, 'a', {deletedAt: 0})];
    const {latestCursor} = await user.pushRecords({
      notes: deleteLongAgo(note),
      entries: deleteLongAgo(entry),
      images: deleteLongAgo(image),
    });

    await backend.purgeTombstones(Date.now() + 29 * DAY_MS);
    assert.equal(listIds(await user.pullRecords()).length, 3);

    await backend.purgeTombstones(Date.now() + 31 * DAY_MS);
    const page = await user.pullPage({since: 0});
    assert.deepEqual(listIds(page.records), []);
    assert.equal(page.purgeCursor, latestCursor);
    assert.equal(page.nextCursor, latestCursor);
    assert.equal((await user.downloadImage(image.id)).status, 404);
  });

  test('keeps expired conflict copies and tombstones that have children', async () => {
    const user = await backend.signIn();
    const {note, entry} = await user.pushNote();
    const otherNote = buildNote();
    const copy = buildEntry(otherNote, {conflictSourceId: entry.id});
    await user.pushRecords({
      notes: [note, otherNote].map(record => deleteRecord(record, 'a')),
      entries: [entry, copy].map(record => deleteRecord(record, 'a')),
    });

    await backend.purgeTombstones(Date.now() + 365 * DAY_MS);

    const page = await user.pullPage({since: 0});
    assert.equal(listIds(page.records).length, 5);
    assert.equal(page.purgeCursor, 0);
  });
});
