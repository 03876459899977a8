import {UNDO_TIMEOUT_MS} from '../../../common/limits';
import {HOUR_MS} from '../../../common/time';
import {createRootStore} from '../../../src/stores/Root';
import {createEmitter} from '../../../src/utils/emitter';
import {createAccountServices} from '../../fakes/account_services';
import {createMemoryDevice} from '../../fakes/memory_device';
import {createMemoryLocks} from '../../fakes/memory_locks';
import {MEMORY_SERVER_URL, MemoryServer} from '../../fakes/memory_server';
import {installMemoryTransport} from '../../fakes/memory_transport';
import {openSqliteConnection} from '../../fakes/sqlite';
import {BASE_TIME, buildEntries, buildImage} from '../../support/records';
import {buildImageBytes} from '../../support/sync_device';

const EMAIL = 'pro@example.com';
const OTHER_EMAIL = 'pro-other@example.com';

const stores = [];
let server;

const advanceTime = (durationMs = 200) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Returns a function that opens a tab, or launches the app, on a new device. */
function createDevice() {
  const device = createMemoryDevice();
  const sharedServices = {
    ...createAccountServices(MEMORY_SERVER_URL),
    network: createEmitter(),
    syncLock: createMemoryLocks(),
  };
  return async function openTab() {
    const store = createRootStore({
      ...device.createServices(),
      ...sharedServices,
    });
    stores.push(store);
    await store.openDatabase();
    await advanceTime();
    return store;
  };
}

async function signIn(store, email = EMAIL) {
  await store.account.startSession(server.createSession(email));
  await advanceTime();
  return store;
}

const openSignedInApp = async () => signIn(await createDevice()());

async function writeEntry(store, text, {hasImage = false} = {}) {
  const entries = buildEntries([text]);
  const images = hasImage ? [buildImage(entries[0])] : [];
  for (const {id} of images) {
    await store.repository.imageFiles.writeImage(id, buildImageBytes(id));
  }
  await store.repository.saveChanges({entries, images});
  await advanceTime();
  return entries[0];
}

const listServerTexts = (email = EMAIL) =>
  [...server.getAccount(email).data.records.entries.values()].map(
    ({text}) => text,
  );
const listTitles = store => store.noteList.notes.map(({title}) => title);
const countRequests = prefix =>
  server.requests.filter(({path}) => path.startsWith(prefix)).length;

/** Answers the requests whose URL contains `path` with `respond(request)`. */
function overrideRoute(path, respond) {
  installMemoryTransport({
    handleRequest: async request =>
      request.url.includes(path)
        ? respond(request)
        : server.handleRequest(request),
  });
}

beforeAll(() => openSqliteConnection());

beforeEach(() => {
  jest.useFakeTimers({
    now: BASE_TIME,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  server = new MemoryServer();
  installMemoryTransport(server);
});

afterEach(async () => {
  await Promise.all(stores.splice(0).map(store => store.closeDatabase()));
  jest.useRealTimers();
});

test('a free writer sends no request, and no note even when signed in', async () => {
  const store = await createDevice()();
  await writeEntry(store, 'private');
  await advanceTime(HOUR_MS);
  expect(await store.sync.syncNow()).toBe(false);
  expect(server.requests).toEqual([]);

  await signIn(store, 'free@example.com');
  await store.sync.syncNow();
  expect(countRequests('/sync')).toBe(0);
  expect(store.sync).toMatchObject({status: 'disabled', pendingCount: 1});
});

test('sign-in uploads local notes, and the stream delivers later ones', async () => {
  const phone = await createDevice()();
  await writeEntry(phone, 'before sign-in');
  await signIn(phone);
  const laptop = await openSignedInApp();
  expect(listTitles(laptop)).toEqual(['before sign-in']);

  await writeEntry(laptop, 'with a photo', {hasImage: true});

  expect(listTitles(phone)).toContain('with a photo');
  expect(await phone.repository.imageFiles.listImages()).toHaveLength(1);
  expect(laptop.sync).toMatchObject({status: 'idle', pendingCount: 0});
});

test('a refused push is retried after 2, 4, 8 up to 300 seconds, whatever is typed', async () => {
  const store = await openSignedInApp();
  const pushTimes = [];
  overrideRoute('/sync/push', () => {
    pushTimes.push(Date.now());
    return {status: 503};
  });

  await writeEntry(store, 'first');
  await writeEntry(store, 'second');
  await advanceTime(1_110_000);

  expect(
    pushTimes.slice(1).map((time, index) => (time - pushTimes[index]) / 1000),
  ).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  expect(store.sync).toMatchObject({status: 'offline', pendingCount: 2});
});

test.each([
  ['a network change', ({services}) => services.network.emit()],
  [
    'returning to the app',
    ({services}) => services.lifecycle.emit('foreground'),
  ],
  ['syncNow', ({sync}) => sync.syncNow()],
])('%s ends the backoff', async (_title, trigger) => {
  const store = await openSignedInApp();
  server.setOffline(true);
  await writeEntry(store, 'offline');
  await advanceTime(HOUR_MS);
  server.setOffline(false);

  trigger(store);
  await advanceTime();

  expect(listServerTexts()).toEqual(['offline']);
  expect(store.sync).toMatchObject({status: 'idle', pendingCount: 0});
  expect(server.streamCount).toBe(1);
});

test('a slow request shows as syncing, then times out', async () => {
  const store = await openSignedInApp();
  server.delayMs = HOUR_MS;

  await writeEntry(store, 'slow');
  expect(store.sync.status).toBe('idle');
  await advanceTime(1000);
  expect(store.sync.status).toBe('syncing');
  await advanceTime(20_000);

  expect(store.sync).toMatchObject({status: 'offline', pendingCount: 1});
});

test('changes still arrive when the stream stalls', async () => {
  overrideRoute('/sync/stream', () => new Promise(() => {}));
  const [phone, laptop] = [await openSignedInApp(), await openSignedInApp()];
  await writeEntry(laptop, 'polled');
  expect(listTitles(phone)).toEqual([]);

  await advanceTime(50_000);

  expect(listTitles(phone)).toEqual(['polled']);
});

test('a failing image upload delays no text, and is retried', async () => {
  const store = await openSignedInApp();
  overrideRoute('/images/', () => ({status: 500}));

  await writeEntry(store, 'photo', {hasImage: true});
  await writeEntry(store, 'text');
  expect(listServerTexts()).toEqual(['photo', 'text']);
  expect(await store.sync.syncNow()).toBe(false);
  expect(store.sync.pendingCount).toBe(1);

  installMemoryTransport(server);
  await advanceTime(5000);
  expect(store.sync).toMatchObject({status: 'idle', pendingCount: 0});
});

test('an image above the quota is listed until syncNow uploads it', async () => {
  const store = await openSignedInApp();
  overrideRoute('/images/', () => ({
    status: 413,
    body: {error: 'quota_exceeded'},
  }));
  await writeEntry(store, 'photo', {hasImage: true});
  installMemoryTransport(server);
  await writeEntry(store, 'text');
  expect(store.sync).toMatchObject({
    status: 'rejected',
    rejections: [{entity: 'image', reason: 'quota_exceeded', text: 'photo'}],
  });

  expect(await store.sync.syncNow()).toBe(true);

  expect(store.sync).toMatchObject({status: 'idle', pendingCount: 0});
});

test('a note deletion is pushed when Undo has expired', async () => {
  const [phone, laptop] = [await openSignedInApp(), await openSignedInApp()];
  const {noteId} = await writeEntry(phone, 'temporary');

  await phone.noteList.deleteNote(noteId);
  await advanceTime(UNDO_TIMEOUT_MS);
  expect(listTitles(laptop)).toEqual(['temporary']);
  await advanceTime(1200);

  expect(listTitles(laptop)).toEqual([]);
});

test('status 401 stops sync and keeps the outbox for the next sign-in', async () => {
  const store = await openSignedInApp();
  server.revokeToken(store.account.token);
  await writeEntry(store, 'kept');
  server.requests.length = 0;
  await advanceTime(HOUR_MS);
  expect(server.requests).toEqual([]);
  expect(store.sync).toMatchObject({status: 'needsSignIn', pendingCount: 1});

  await signIn(store);

  expect(listServerTexts()).toEqual(['kept']);
});

test('status 403 stops sync and keeps the notes, and a renewal resumes it', async () => {
  const store = await openSignedInApp();
  server.getAccount(EMAIL).isPro = false;
  await writeEntry(store, 'kept');
  server.requests.length = 0;
  await advanceTime(HOUR_MS);
  expect([countRequests('/sync'), server.streamCount]).toEqual([0, 0]);
  expect(store.sync).toMatchObject({status: 'lapsed', pendingCount: 1});
  expect(listTitles(store)).toEqual(['kept']);

  server.getAccount(EMAIL).isPro = true;
  store.services.lifecycle.emit('foreground');
  await advanceTime();

  expect(listServerTexts()).toEqual(['kept']);
});

test.each(['/sync/push', '/sync/pull', '/images/'])(
  'switching accounts during a request for %s mixes no data',
  async path => {
    await writeEntry(await openSignedInApp(), 'remote', {hasImage: true});
    const store = await createDevice()();
    await writeEntry(store, 'local');
    const delayResponse = jest.fn(async request => {
      const response = await server.handleRequest(request);
      await new Promise(resolve => setTimeout(resolve, 5000));
      return response;
    });
    overrideRoute(path, delayResponse);
    await signIn(store);
    expect(delayResponse).toHaveBeenCalled();

    await signIn(store, OTHER_EMAIL);
    await writeEntry(store, 'other');
    await advanceTime(30_000);

    expect(listTitles(store)).toEqual(['other']);
    expect(await store.repository.imageFiles.listImages()).toEqual([]);
    expect(listServerTexts(OTHER_EMAIL)).toEqual(['other']);

    await signIn(store);
    await advanceTime(30_000);
    expect(listTitles(store).sort()).toEqual(['local', 'remote']);
    expect(listServerTexts()).toEqual(['remote', 'local']);
  },
);

test('tabs share one loop and its status, and one continues when the other closes', async () => {
  const openTab = createDevice();
  const firstTab = await signIn(await openTab());
  server.setOffline(true);
  await writeEntry(firstTab, 'first');
  const secondTab = await openTab();
  expect(secondTab.sync).toMatchObject({status: 'offline', pendingCount: 1});
  await writeEntry(secondTab, 'second');
  expect(firstTab.sync).toMatchObject({status: 'offline', pendingCount: 2});

  server.setOffline(false);
  server.requests.length = 0;
  expect(await firstTab.sync.syncNow()).toBe(true);
  await advanceTime();
  expect(secondTab.sync).toMatchObject({status: 'idle', pendingCount: 0});
  expect([countRequests('/sync/push'), server.streamCount]).toEqual([1, 1]);

  await firstTab.closeDatabase();
  await writeEntry(await openSignedInApp(), 'remote');
  expect(listTitles(secondTab)).toContain('remote');
});
