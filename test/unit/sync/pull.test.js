import {range} from 'es-toolkit';
import {MAX_ENTRY_LENGTH} from '../../../common/limits';
import {DAY_MS} from '../../../common/time';
import {createTombstoneFields} from '../../../src/utils/tombstones';
import {buildEntries} from '../../support/records';
import {createSyncFixture} from '../../support/sync_fixture';

async function purgeEntry({clock, server, phone}, entry) {
  await phone.updateRecord('entries', entry.id, createTombstoneFields('user'));
  await phone.syncRecords();
  clock.now += 31 * DAY_MS;
  server.purgeTombstones();
}

test('a pulled edit replaces the tags of its entry and is announced', async () => {
  const {phone, laptop, entries, noteId} = await createSyncFixture(['#old']);
  const listener = jest.fn();
  laptop.repository.subscribe(listener);

  await phone.updateRecord('entries', entries[0].id, {text: 'now #new'});
  await phone.syncRecords();
  await laptop.syncRecords();

  expect(await laptop.readRows('entry_tags')).toMatchObject([{tag: 'new'}]);
  expect(listener.mock.calls).toMatchObject([
    [{source: 'sync', noteIds: [noteId], entryIds: [entries[0].id]}],
  ]);
});

test('a pull does not overwrite text that is typed during its request', async () => {
  const {phone, laptop, entries, noteId, delayResponse} =
    await createSyncFixture();
  await phone.updateRecord('entries', entries[0].id, {text: 'remote'});
  await phone.syncRecords();
  const [entry] = await laptop.readEntries(noteId);
  delayResponse('/sync/pull', () =>
    laptop.repository.queueChanges({entries: [{...entry, text: 'typed'}]}),
  );

  await laptop.syncRecords();

  expect(await laptop.readTexts(noteId)).toEqual(['typed', 'second']);
});

test('an interrupted pull applies nothing, and resumes after its last page', async () => {
  const {server, phone, laptop, noteId, delayResponse} =
    await createSyncFixture();
  const [upper, lower] = await phone.readEntries(noteId);
  await phone.repository.saveChanges({
    entries: [
      {...upper, text: 'first second'},
      {...lower, ...createTombstoneFields('merge')},
    ],
  });
  await phone.syncRecords();
  server.maxPageSize = 1;
  delayResponse('/sync/pull', () => server.setOffline(true));

  await expect(laptop.syncRecords()).rejects.toThrow('no complete response');
  expect(await laptop.readTexts(noteId)).toEqual(['first', 'second']);

  server.setOffline(false);
  server.requests.length = 0;
  await laptop.restart();
  await laptop.syncRecords();
  expect(await laptop.readTexts(noteId)).toEqual(['first second']);
  expect(server.requests).toHaveLength(1);
});

test('a large pull reports progress and announces each note once', async () => {
  const {phone, laptop} = await createSyncFixture();
  const notes = range(2).map(() => buildEntries(range(700).map(String)));
  await phone.repository.saveChanges({entries: notes.flat()});
  await phone.syncRecords();
  const [onProgress, listener] = [jest.fn(), jest.fn()];
  laptop.repository.subscribe(listener);

  await laptop.syncRecords(onProgress);

  expect(
    onProgress.mock.calls.map(([progress]) =>
      Object.values(progress).join(' '),
    ),
  ).toEqual(['pull 1000 1402', 'apply 0 1402', 'apply 1000 1402']);
  expect(listener.mock.calls.flatMap(([event]) => event.noteIds)).toEqual(
    notes.map(([{noteId}]) => noteId).sort(),
  );
  expect(await laptop.readRows('entries')).toHaveLength(1402);
});

test('long entries are applied in smaller transactions', async () => {
  const {phone, laptop} = await createSyncFixture();
  const texts = range(70).map(() => 'x'.repeat(MAX_ENTRY_LENGTH));
  const entries = buildEntries(texts);
  await phone.repository.saveChanges({entries});
  await phone.syncRecords();
  const phases = [];

  await laptop.syncRecords(({phase}) => phases.push(phase));

  expect(phases).toEqual(['pull', 'pull', 'apply', 'apply']);
  expect(await laptop.readTexts(entries[0].noteId)).toEqual(texts);
});

test('an invalid page is not applied', async () => {
  const {account, openDevice, entries} = await createSyncFixture();
  account.data.records.entries.get(entries[0].id).createdAt = 'yesterday';
  const tablet = await openDevice();

  await expect(tablet.syncRecords()).rejects.toMatchObject({name: 'ZodError'});

  expect(await tablet.readRows('entries')).toEqual([]);
});

test('a device that missed a purged tombstone drops the entry', async () => {
  const fixture = await createSyncFixture(['first', 'second', 'third']);
  await purgeEntry(fixture, fixture.entries[1]);
  fixture.server.maxPageSize = 1;

  await fixture.laptop.syncRecords();

  expect(await fixture.laptop.readTexts(fixture.noteId)).toEqual([
    'first',
    'third',
  ]);
});

test('a purge during a pull from 0 restarts that pull', async () => {
  const fixture = await createSyncFixture(['first', 'second', 'third']);
  const tablet = await fixture.openDevice();
  fixture.server.maxPageSize = 2;
  fixture.delayResponse('/sync/pull', () =>
    purgeEntry(fixture, fixture.entries[0]),
  );

  await tablet.syncRecords();

  expect(await tablet.readTexts(fixture.noteId)).toEqual(['second', 'third']);
});

test('a purged entry stays if an image is attached to it during the pull', async () => {
  const fixture = await createSyncFixture();
  const {phone, laptop, entries, noteId} = fixture;
  await purgeEntry(fixture, entries[0]);
  fixture.delayResponse('/sync/pull', () => laptop.attachImage(entries[0]));

  for (const device of [laptop, laptop, phone]) {
    await device.syncAll();
  }

  expect((await phone.readEntries(noteId))[0].images).toHaveLength(1);
});

test.each([
  [true, false],
  [true, true],
  [false, false],
  [false, true],
])(
  'a device uploads what a restored server lacks (renewEpoch: %s, hasPendingEdit: %s)',
  async (renewEpoch, hasPendingEdit) => {
    const {account, clock, phone, openDevice, entries, noteId} =
      await createSyncFixture();
    const backup = account.createBackup();
    await phone.updateRecord('entries', entries[0].id, {
      text: 'after the backup',
    });
    const image = await phone.attachImage(entries[1]);
    await phone.syncAll();
    account.restoreBackup(backup, {renewEpoch});
    clock.now += DAY_MS;
    if (hasPendingEdit) {
      await phone.updateRecord('entries', entries[1].id, {text: 'pending'});
    }

    await phone.syncAll();

    const tablet = await openDevice();
    await tablet.syncAll();
    expect(await tablet.readEntries(noteId)).toMatchObject([
      {text: 'after the backup'},
      {images: [{localPath: image.localPath}]},
    ]);
    expect(await tablet.readRows('entries')).toHaveLength(2);
  },
);
