import {destroy} from 'mobx-state-tree';
import {MAX_SNAPSHOT_ENTRY_COUNT} from '../../../common/snapshot_limits';
import {ExportSession} from '../../../src/stores/export/ExportSession';
import {
  deleteNote,
  undoNoteDeletion,
} from '../../../src/stores/repository/note_deletion';
import {createRootStore} from '../../../src/stores/Root';
import {
  buildSession,
  createAccountServices,
} from '../../fakes/account_services';
import {createMemoryDevice} from '../../fakes/memory_device';
import {createMemoryLinks} from '../../fakes/memory_links';
import {BASE_TIME, buildEntries, buildImage} from '../../support/records';

let store;
let server;
let session;
let noteId;

const publishLink = () => session.runExport({theme: 'dark'});

beforeEach(async () => {
  server = createMemoryLinks();
  jest.spyOn(globalThis, 'fetch').mockImplementation(server.fetch);
  store = createRootStore({
    ...createMemoryDevice().createServices(),
    ...createAccountServices('https://minuted.example'),
    share: {shareText: async () => 'cancelled'},
  });
  await store.openDatabase();
  jest.useFakeTimers({
    now: BASE_TIME,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  await store.account.startSession(buildSession());
  await store.openDatabase();
  const entries = buildEntries(['Minutes', 'Decided']);
  noteId = entries[0].noteId;
  await store.repository.saveChanges({
    entries,
    images: [buildImage(entries[1])],
  });
  session = new ExportSession(store, {noteId});
  await session.loadSource();
  session.setFormat('link');
});

afterEach(async () => {
  await store.closeDatabase();
  destroy(store);
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function waitForPublication() {
  await Promise.all([publishLink(), jest.advanceTimersByTimeAsync(500)]);
}

test('sends no time and no local path when timestamps are off', async () => {
  session.setIncludesTimestamps(false);
  await waitForPublication();
  expect(server.links[0].snapshot).toEqual({
    theme: 'dark',
    entries: [
      {day: '2027-01-07', time: null, text: 'Minutes', images: []},
      {
        day: '2027-01-07',
        time: null,
        text: 'Decided',
        images: [{id: expect.any(String), width: 800, height: 600}],
      },
    ],
  });
  expect(store.shareLinks.hasActiveLink(noteId)).toBe(true);
});

test('shares the same link again until an option changes', async () => {
  await waitForPublication();
  await waitForPublication();
  expect(server.links).toHaveLength(1);
  session.updateOptions({timeStyle: 'seconds'});
  await waitForPublication();
  expect(server.links).toHaveLength(2);
});

test('revokes a link that was created after Cancel', async () => {
  server.onCreate = jest.fn(() => session.cancelExport());
  await waitForPublication();
  expect(server.onCreate).toHaveBeenCalled();
  expect([server.links, session.linkUrl, store.toasts.toast]).toEqual([
    [],
    null,
    null,
  ]);
});

test('says why a link cannot be created', async () => {
  server.isOffline = true;
  await waitForPublication();
  expect(store.toasts.toast.message).toMatch(/Check your connection/);

  const entries = Array(MAX_SNAPSHOT_ENTRY_COUNT + 1).fill(session.entries[0]);
  session.setState({source: {...session.source, entries}});
  await waitForPublication();
  expect(store.toasts.toast.message).toMatch(/up to 10,000 entries/);
});

test.each([
  ['keeps the link after Undo', 4000, 1],
  [
    'revokes the link although the note is restored before going online',
    7000,
    0,
  ],
])('deleting a note %s', async (title, restoreDelayMs, expectedCount) => {
  await waitForPublication();
  server.isOffline = true;
  const records = await deleteNote(store.repository, noteId);
  await jest.advanceTimersByTimeAsync(restoreDelayMs);
  await undoNoteDeletion(store.repository, records);
  server.isOffline = false;
  store.services.lifecycle.emit('foreground');
  await jest.advanceTimersByTimeAsync(7000);
  expect(server.links).toHaveLength(expectedCount);
  expect(store.shareLinks.links).toHaveLength(expectedCount);
});

test('revokes a link again after the server is restored from a backup', async () => {
  await waitForPublication();
  const backup = [...server.links];
  await store.shareLinks.revokeLink(backup[0].id);
  server.links = backup;
  await store.shareLinks.refreshLinks();
  expect([server.links, store.shareLinks.links]).toEqual([[], []]);
});
