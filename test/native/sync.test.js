import NetInfo, {mockSetConnected} from '@react-native-community/netinfo';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {MEMORY_SERVER_URL, MemoryServer} from '../fakes/memory_server';
import {installMemoryTransport} from '../fakes/memory_transport';
import {readRowTexts, typeLines, typeText} from '../support/native_editor';
import {buildEntries} from '../support/records';
import {
  advanceTime,
  closeApp,
  pressButton,
  renderApp,
  seedRecords,
} from '../support/render_app';
import {buildImageBytes, SyncDevice} from '../support/sync_device';

const EMAIL = 'pro@example.com';
const SERVICES = {config: {apiUrl: MEMORY_SERVER_URL}};

let server;

beforeEach(() => {
  server = new MemoryServer();
  installMemoryTransport(server);
});

async function renderSignedInApp(items = ['Standup']) {
  const entries = buildEntries(items);
  await seedRecords({entries});
  const store = await renderApp(SERVICES);
  await act(() => store.account.startSession(server.createSession(EMAIL)));
  await advanceTime(500);
  const laptop = await SyncDevice.open(server.createSession(EMAIL));
  await laptop.syncAll();
  return {store, laptop, entries};
}

async function setAirplaneMode(isEnabled) {
  await act(async () => {
    server.setOffline(isEnabled);
    mockSetConnected(!isEnabled);
  });
  await advanceTime(500);
}

test('three entries written in airplane mode wait, survive a restart, then reach a second device', async () => {
  const {laptop} = await renderSignedInApp();
  await setAirplaneMode(true);
  expect(screen.queryByTestId('sync-status-line')).toBeNull();

  await pressButton('New note');
  await typeLines(['one', 'two', 'three']);
  await pressButton('Back');
  await advanceTime(500);
  expect(screen.getByText('Offline — 3 changes waiting')).toBeVisible();
  await closeApp();
  const store = await renderApp(SERVICES);
  await pressButton('Offline — 3 changes waiting');
  expect(screen.getByText('3 changes')).toBeVisible();

  await setAirplaneMode(false);

  expect(screen.getByText('0 changes')).toBeVisible();
  expect(screen.getByText('Up to date')).toBeVisible();
  await laptop.syncAll();
  expect(await laptop.readTexts(store.noteList.notes[0].id)).toEqual([
    'one',
    'two',
    'three',
  ]);
});

test('a remote edit and its image appear in the open note while the user types', async () => {
  const {store, laptop, entries} = await renderSignedInApp();
  await pressButton(/^Standup/);
  await typeText('still ty');

  await laptop.updateRecord('entries', entries[0].id, {
    text: 'Standup, remote',
  });
  const image = await laptop.attachImage(entries[0]);
  await act(() => laptop.syncRecords());
  await typeText('ping');
  await advanceTime(500);
  expect(readRowTexts()).toEqual(['Standup, remote', 'still typing']);
  expect(screen.getByText('Not synced yet')).toBeVisible();

  await act(() => laptop.syncAll());
  await advanceTime(500);
  expect(screen.queryByText('Not synced yet')).toBeNull();
  expect([
    ...(await store.repository.imageFiles.readImage(image.localPath)),
  ]).toEqual([...buildImageBytes(image.id)]);
  expect(await laptop.readTexts(entries[0].noteId)).toEqual(readRowTexts());
});

test('Sync now reports a refusal, then shows the time of its success', async () => {
  await renderSignedInApp();
  await pressButton('Settings');
  const previousTime = screen.getByText(/^Today at/).props.children;
  await advanceTime(60_000);
  server.refusalStatus = 503;

  await pressButton('Sync now');
  expect(screen.getByText(/^Couldn’t sync/)).toBeVisible();
  expect(screen.getByText(previousTime)).toBeVisible();
  server.refusalStatus = null;
  await pressButton('Sync now');

  expect(screen.getByText(/^Today at \d+:01/)).toBeVisible();
});

test('Settings lists a rejected entry and opens it', async () => {
  await renderSignedInApp([
    'Standup',
    {text: 'Unsynced line', tzOffsetMin: 9999},
  ]);

  await pressButton('1 change didn’t sync');
  fireEvent.press(screen.getByTestId('sync-rejection'));
  await advanceTime(500);

  expect(readRowTexts()).toContain('Unsynced line');
});

test('a revoked token leads from the notes list to sign-in', async () => {
  const {store} = await renderSignedInApp();

  await act(async () => server.revokeToken(store.account.token));
  await pressButton('Sign in to sync');

  expect(screen.getByDisplayValue(EMAIL)).toBeVisible();
});

test('a free writer sees no sync status and contacts no server', async () => {
  await seedRecords({entries: buildEntries(['Private'])});
  await renderApp(SERVICES);
  await setAirplaneMode(true);
  expect(screen.queryByTestId('sync-status-line')).toBeNull();
  await setAirplaneMode(false);

  await pressButton('Settings');

  expect(screen.queryByText('Sync now')).toBeNull();
  expect(server.requests).toEqual([]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
