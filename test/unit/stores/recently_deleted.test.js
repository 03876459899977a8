import {types} from 'mobx-state-tree';
import {DAY_MS} from '../../../common/time';
import {readDeletedEntries} from '../../../src/database/deleted_items';
import {readNoteEntries} from '../../../src/database/entries';
import {Backup} from '../../../src/stores/Backup';
import {RecentlyDeleted} from '../../../src/stores/RecentlyDeleted';
import {deleteNote} from '../../../src/stores/repository/note_deletion';
import {Toasts} from '../../../src/stores/Toasts';
import {createId} from '../../../src/utils/ids';
import {
  assignFields,
  createTombstoneFields,
} from '../../../src/utils/tombstones';
import {createMemoryDevice} from '../../fakes/memory_device';
import {BASE_TIME, buildEntries, buildImage} from '../../support/records';

const TestRoot = types
  .model({recentlyDeleted: RecentlyDeleted, backup: Backup, toasts: Toasts})
  .volatile(() => ({account: {databaseName: 'minuted', isSignedIn: false}}));

let store, recentlyDeleted, repository, entries, image, noteId;

const queryRows = sql => repository.database.executeQuery(sql);
const readEntries = () => readNoteEntries(repository.database, noteId);
const readTexts = async () => (await readEntries()).map(({text}) => text);
const readStoredTexts = async () =>
  (await queryRows('SELECT text FROM entries ORDER BY localId')).map(
    ({text}) => text,
  );

async function readItems() {
  await recentlyDeleted.refreshItems();
  return recentlyDeleted.items;
}

function saveTombstones(deletionReason, records) {
  jest.setSystemTime(Date.now() + 1);
  return repository.saveChanges(
    assignFields(records, createTombstoneFields(deletionReason)),
  );
}

const saveConflictCopy = () =>
  saveTombstones('conflict', {
    entries: [
      {
        ...entries[0],
        id: createId(),
        text: 'other',
        conflictSourceId: entries[0].id,
      },
    ],
  });

async function purgeAfter(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  await recentlyDeleted.purgeExpiredItems();
}

beforeEach(async () => {
  const environment = await createMemoryDevice().openRepository();
  jest.useFakeTimers({now: BASE_TIME});
  store = TestRoot.create(
    {recentlyDeleted: {}, backup: {}, toasts: {}},
    environment,
  );
  ({recentlyDeleted} = store);
  ({repository} = environment);
  recentlyDeleted.start();
  recentlyDeleted.observeItems();
  entries = buildEntries(['first #tag', 'second', 'third']);
  noteId = entries[0].noteId;
  image = buildImage(entries[1]);
  await repository.imageFiles.writeImage(image.id, new Uint8Array(4));
  await repository.saveChanges({entries, images: [image]});
});

afterEach(async () => {
  await recentlyDeleted.stop();
  jest.useRealTimers();
});

describe('restoring', () => {
  test('returns a note with its times, images and tags', async () => {
    await deleteNote(repository, noteId);
    const [item] = await readItems();
    const expectedEntries = [
      entries[0],
      {...entries[1], images: [image]},
      entries[2],
    ];
    expect(item).toMatchObject({
      kind: 'note',
      text: 'first #tag',
      entryCount: 3,
      imageCount: 1,
    });
    expect(
      await readDeletedEntries(repository.database, item, 2),
    ).toMatchObject([
      {text: 'first #tag', images: []},
      {text: 'second', images: [{localPath: image.localPath}]},
    ]);
    await recentlyDeleted.restoreItem(item);
    expect(await readEntries()).toMatchObject(expectedEntries);
    expect(await queryRows('SELECT tag FROM entry_tags')).toEqual([
      {tag: 'tag'},
    ]);
    expect(recentlyDeleted.itemCount).toBe(0);
  });

  test('revives one action only, and lists no merged or blank entry', async () => {
    await saveTombstones('merge', {entries: [entries[2]]});
    await saveTombstones('empty', {entries: buildEntries([''], {noteId})});
    await saveTombstones('user', {entries: buildEntries([' '], {noteId})});
    expect(await readItems()).toEqual([]);
    await saveTombstones('user', {entries: [entries[0]]});
    jest.setSystemTime(Date.now() + 1);
    await deleteNote(repository, noteId);
    expect(await readItems()).toMatchObject([
      {kind: 'note'},
      {kind: 'entries'},
    ]);
    await recentlyDeleted.restoreItem(recentlyDeleted.items[0]);
    expect(await readTexts()).toEqual(['second']);
    expect(recentlyDeleted.items).toMatchObject([
      {text: 'first #tag', noteTitle: 'second'},
    ]);
  });

  test('lists an entry that has only an image, and revives its deleted note', async () => {
    await saveTombstones('user', {
      entries: [{...entries[1], text: ''}],
      images: [image],
    });
    await deleteNote(repository, noteId);
    await recentlyDeleted.restoreItem(
      (await readItems()).find(item => item.kind === 'entries'),
    );
    expect(await readEntries()).toMatchObject([{text: '', images: [image]}]);
    expect(await queryRows('SELECT deletedAt FROM notes')).toEqual([
      {deletedAt: null},
    ]);
  });

  test('can be cancelled and continued in a long note', async () => {
    await repository.saveChanges({
      entries: buildEntries(Array(1100).fill('line'), {noteId}),
    });
    await deleteNote(repository, noteId);
    const unsubscribe = repository.subscribe(() =>
      recentlyDeleted.task.cancel(),
    );
    await recentlyDeleted.restoreItem((await readItems())[0]);
    unsubscribe();
    expect(recentlyDeleted.items).toMatchObject([{entryCount: 603}]);
    await recentlyDeleted.restoreItem(recentlyDeleted.items[0]);
    expect(await readEntries()).toHaveLength(1103);
  });

  test('keeps the item and says so if the write fails', async () => {
    await deleteNote(repository, noteId);
    repository.database.writeError = new Error('database or disk is full');
    await recentlyDeleted.restoreItem((await readItems())[0]);
    expect(store.toasts.toast.message).toBe('Restoring failed, try again');
    expect(recentlyDeleted.items).toHaveLength(1);
  });
});

describe('deleting for good', () => {
  test('queues tombstones without text and removes the image file', async () => {
    await saveTombstones('merge', {entries: [entries[2]]});
    await deleteNote(repository, noteId);
    await queryRows('UPDATE entries SET dirty = 0');
    await recentlyDeleted.eraseItem((await readItems())[0]);
    expect(
      await queryRows(
        'SELECT DISTINCT text, deletionReason, dirty FROM entries',
      ),
    ).toEqual([{text: '', deletionReason: 'permanent', dirty: 1}]);
    expect(
      await queryRows('SELECT deletionReason, localPath FROM images'),
    ).toEqual([{deletionReason: 'permanent', localPath: null}]);
    expect(await repository.imageFiles.listImages()).toEqual([]);
    expect(recentlyDeleted.items).toEqual([]);
  });

  test('erases the text that was merged into an entry', async () => {
    await saveTombstones('merge', {entries: [entries[2]]});
    await saveTombstones('user', {
      entries: [{...entries[0], text: 'first third'}],
    });
    await recentlyDeleted.eraseItem((await readItems())[0]);
    expect(await readStoredTexts()).toEqual(['', 'second', '']);
  });

  test('covers every page, and no conflict copy, with Delete all', async () => {
    for (const entry of buildEntries(Array(60).fill('line'))) {
      await saveTombstones('user', {entries: [entry]});
    }
    await saveConflictCopy();
    expect(await readItems()).toHaveLength(50);
    await recentlyDeleted.eraseAllItems();
    expect(recentlyDeleted.items).toMatchObject([{kind: 'conflict'}]);
  });
});

describe('a conflict copy', () => {
  beforeEach(async () => {
    await saveConflictCopy();
    await jest.advanceTimersByTimeAsync(1000);
  });

  test('is announced once', async () => {
    expect(store.toasts.toast.message).toContain('edited in two places');
    store.toasts.dismissToast();
    await readItems();
    expect(store.toasts.toast).toBeNull();
    expect(recentlyDeleted.conflictCount).toBe(1);
  });

  test('does not expire, and is restored below its source', async () => {
    await purgeAfter(400);
    await recentlyDeleted.restoreItem((await readItems())[0]);
    expect(await readTexts()).toEqual([
      'first #tag',
      'other',
      'second',
      'third',
    ]);
    expect(
      await queryRows('SELECT DISTINCT conflictSourceId FROM entries'),
    ).toEqual([{conflictSourceId: null}]);
    expect(recentlyDeleted.conflictCount).toBe(0);
  });

  test('is purged after it is discarded', async () => {
    await recentlyDeleted.eraseItem(recentlyDeleted.items[0]);
    await purgeAfter(31);
    expect(await readStoredTexts()).toEqual(['first #tag', 'second', 'third']);
  });
});

describe('the purge', () => {
  test('removes rows and image files after 30 days, some time after the start', async () => {
    await deleteNote(repository, noteId);
    await purgeAfter(29.9);
    expect(await readItems()).toHaveLength(1);
    await recentlyDeleted.stop();
    jest.setSystemTime(BASE_TIME + 30.1 * DAY_MS);
    recentlyDeleted.start();
    expect(await readItems()).toEqual([]);
    expect(await repository.imageFiles.listImages()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(5000);
    expect(
      await queryRows(
        'SELECT id FROM notes UNION SELECT id FROM entries UNION SELECT id FROM images UNION SELECT id FROM outbox',
      ),
    ).toEqual([]);
    expect(await repository.imageFiles.listImages()).toEqual([]);
  });

  test('keeps unsynced tombstones of an account, signed in or not', async () => {
    await saveTombstones('user', {entries: [entries[0], entries[2]]});
    await queryRows("UPDATE entries SET dirty = 0 WHERE text = 'third'");
    jest.setSystemTime(BASE_TIME + 31 * DAY_MS);
    store.account.isSignedIn = true;
    await purgeAfter(1);
    store.account.isSignedIn = false;
    await queryRows("UPDATE sync_state SET userId = 'owner'");
    await purgeAfter(1);
    expect(await readStoredTexts()).toEqual(['first #tag', 'second']);
  });

  test('keeps a deleted entry and note that have a live image', async () => {
    await saveTombstones('user', {
      notes: [{id: noteId, createdAt: BASE_TIME}],
      entries,
    });
    await purgeAfter(31);
    expect(await readEntries()).toMatchObject([{text: '', images: [image]}]);
    expect(await queryRows('SELECT id FROM notes')).toHaveLength(1);
  });

  test('removes a file only after it has had no row for a day', async () => {
    const lateImage = buildImage(entries[0]);
    const downloadedImage = buildImage(entries[0], {localPath: null});
    await repository.saveChanges({images: [downloadedImage]});
    for (const id of [lateImage.id, downloadedImage.id, 'orphan']) {
      await repository.imageFiles.writeImage(id, new Uint8Array(4));
    }
    await purgeAfter(5);
    await purgeAfter(0.9);
    expect(await repository.imageFiles.listImages()).toHaveLength(4);
    repository.queueChanges({images: [lateImage]});
    await purgeAfter(0.2);
    expect(await repository.imageFiles.listImages()).toEqual(
      [image, lateImage, downloadedImage].map(({id}) => `${id}.jpg`),
    );
  });
});
