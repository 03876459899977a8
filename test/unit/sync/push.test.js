import {range} from 'es-toolkit';
import {MAX_ENTRY_LENGTH, UNDO_TIMEOUT_MS} from '../../../common/limits';
import {resetSyncState} from '../../../src/database/sync_state';
import {
  deleteNote,
  undoNoteDeletion,
} from '../../../src/stores/repository/note_deletion';
import {SyncSession} from '../../../src/sync/SyncSession';
import {createTombstoneFields} from '../../../src/utils/tombstones';
import {buildEntries} from '../../support/records';
import {createSyncFixture} from '../../support/sync_fixture';

const listPushedEntries = server =>
  server.requests.flatMap(({body}) => body?.records?.entries ?? []);
const readCopyTexts = async device =>
  (await device.readRows('entries', 'conflictSourceId IS NOT NULL')).map(
    ({text}) => text,
  );
const readPendingCount = async device =>
  (await device.readSummary()).pendingCount;

test('the pending count has one change per entry, and one per note without such entries', async () => {
  const {phone, entries, noteId} = await createSyncFixture();
  const newEntries = buildEntries(['one', 'two', 'three']);

  await phone.repository.saveChanges({entries: newEntries});
  await phone.attachImage(newEntries[0]);
  expect(await readPendingCount(phone)).toBe(3);
  await phone.updateRecord('notes', noteId, {});
  expect(await readPendingCount(phone)).toBe(4);
  await phone.attachImage(entries[0]);
  await phone.attachImage(entries[0]);
  expect(await readPendingCount(phone)).toBe(4);

  await phone.syncRecords();
  expect(await readPendingCount(phone)).toBe(2);
  await phone.transferImages('upload');
  expect(await readPendingCount(phone)).toBe(0);
});

test('a device that is up to date does not pull its own changes back', async () => {
  const {server, phone, entries} = await createSyncFixture();

  await phone.updateRecord('entries', entries[0].id, {text: 'edited'});
  await phone.syncRecords();

  expect(server.requests.map(({path}) => path)).toEqual(['/sync/push']);
});

test('across batches, new entries precede edited ones, and tombstones come last', async () => {
  const {server, phone, entries} = await createSyncFixture();
  await phone.updateRecord(
    'entries',
    entries[0].id,
    createTombstoneFields('merge'),
  );
  await phone.updateRecord('entries', entries[1].id, {text: 'edited'});
  const newTexts = range(600).map(String);
  await phone.repository.saveChanges({entries: buildEntries(newTexts)});
  const onProgress = jest.fn();

  await phone.syncRecords(onProgress);

  expect(listPushedEntries(server).map(({text}) => text)).toEqual([
    ...newTexts,
    'edited',
    'first',
  ]);
  expect(onProgress.mock.calls.flat()).toEqual([
    {phase: 'push', completedCount: 0, totalCount: 603},
    {phase: 'push', completedCount: 501, totalCount: 603},
  ]);
});

test('long entries go in smaller batches', async () => {
  const {server, phone} = await createSyncFixture();
  const texts = range(30).map(() => 'x'.repeat(MAX_ENTRY_LENGTH));
  await phone.repository.saveChanges({entries: buildEntries(texts)});

  await phone.syncRecords();

  expect(server.requests.map(({body}) => body.records.entries.length)).toEqual([
    25, 5,
  ]);
});

test('an edit during the request stays queued, and is no conflict after a restart', async () => {
  const {phone, laptop, entries, noteId, delayResponse} =
    await createSyncFixture();
  await phone.updateRecord('entries', entries[0].id, {text: 'before'});
  delayResponse('/sync/push', () =>
    phone.updateRecord('entries', entries[0].id, {text: 'during'}),
  );

  await phone.syncRecords();
  expect(await readPendingCount(phone)).toBe(1);
  await phone.restart();
  await phone.updateRecord('entries', entries[0].id, {text: 'after'});
  await phone.syncRecords();
  await laptop.syncRecords();

  expect(await laptop.readTexts(noteId)).toEqual(['after', 'second']);
  expect(await readCopyTexts(laptop)).toEqual([]);
});

test('a failed push keeps the record and raises its attempt count', async () => {
  const {server, phone, entries} = await createSyncFixture();
  await phone.updateRecord('entries', entries[0].id, {text: 'edited'});

  server.refusalStatus = 503;
  await expect(phone.syncRecords()).rejects.toMatchObject({status: 503});
  server.setOffline(true);
  await expect(phone.syncRecords()).rejects.toMatchObject({
    name: 'NetworkError',
  });

  expect(await phone.readRows('outbox')).toMatchObject([{attempts: 2}]);
});

test('a response that lacks a result acknowledges nothing', async () => {
  const {account, phone, entries} = await createSyncFixture();
  await phone.updateRecord('entries', entries[0].id, {text: 'edited'});
  const emptyResponse = account.storePush({records: {}, parents: {}}, 0);
  jest.spyOn(account, 'storePush').mockReturnValue(emptyResponse);

  await expect(phone.syncRecords()).rejects.toThrow('results.entries');

  expect(await readPendingCount(phone)).toBe(1);
});

test('the losing text of a concurrent edit becomes a copy on both devices', async () => {
  const {clock, phone, laptop, entries, noteId} = await createSyncFixture();
  await phone.updateRecord('entries', entries[0].id, {text: 'phone text'});
  clock.now += 1000;
  await laptop.updateRecord('entries', entries[0].id, {text: 'laptop text'});

  for (const device of [laptop, phone, laptop]) {
    await device.syncRecords();
  }

  for (const device of [phone, laptop]) {
    expect(await device.readTexts(noteId)).toEqual(['laptop text', 'second']);
    expect(await readCopyTexts(device)).toEqual(['phone text']);
  }
});

test('a rejected record is listed, blocks no other, and syncs once it is valid', async () => {
  const {server, phone, laptop} = await createSyncFixture();
  const entries = buildEntries([
    {text: 'invalid', tzOffsetMin: 9999},
    ...range(600).map(String),
  ]);
  const [{id, noteId}] = entries;
  await phone.repository.saveChanges({entries});

  await phone.syncRecords();

  expect(listPushedEntries(server)).toHaveLength(601);
  expect(await phone.readSummary()).toMatchObject({
    pendingCount: 1,
    rejectedCount: 1,
    rejections: [
      {entryId: id, noteId, text: 'invalid', reason: 'invalid_tzOffsetMin'},
    ],
  });

  await phone.updateRecord('entries', id, {tzOffsetMin: 0});
  await phone.syncRecords();
  await laptop.syncRecords();
  expect(await phone.readSummary()).toMatchObject({
    pendingCount: 0,
    rejections: [],
  });
  expect(await laptop.readTexts(noteId)).toHaveLength(601);
});

test('no tombstone of a deleted note is pushed while Undo is offered', async () => {
  const {clock, phone, laptop, noteId} = await createSyncFixture();
  const deletedRecords = await deleteNote(phone.repository, noteId);
  clock.now += UNDO_TIMEOUT_MS;

  await phone.syncRecords();
  await laptop.syncRecords();
  expect(await laptop.readRows('notes')).toMatchObject([{deletedAt: null}]);
  expect(await laptop.readTexts(noteId)).toHaveLength(2);

  await undoNoteDeletion(phone.repository, deletedRecords);
  await deleteNote(phone.repository, noteId);
  clock.now = (await phone.syncRecords()).resumeAt;
  await phone.syncRecords();
  await laptop.syncRecords();
  expect(await laptop.readTexts(noteId)).toEqual([]);
});

test('a database syncs with another user only after it is reset', async () => {
  const {server, phone} = await createSyncFixture();
  phone.account = server.createSession();
  await phone.restart();

  await expect(phone.syncRecords()).rejects.toThrow('sync_state.userId');
  expect(server.requests).toEqual([]);

  await resetSyncState(phone.database);
  await phone.syncRecords();
  expect(listPushedEntries(server)).toHaveLength(2);
});

test('a session cannot store a response after another has claimed the database', async () => {
  const {phone, entries, delayResponse} = await createSyncFixture();
  await phone.updateRecord('entries', entries[0].id, {text: 'edited'});
  const otherSession = new SyncSession({
    userId: phone.account.userId,
    repository: phone.repository,
    signal: new AbortController().signal,
  });
  delayResponse('/sync/push', () => otherSession.claimDatabase());

  await expect(phone.syncRecords()).rejects.toMatchObject({
    message: expect.stringContaining('sync_state.cursor'),
  });

  expect(await readPendingCount(phone)).toBe(1);
});
