// Renders the whole phone app on its production adapters. Only native libraries are mocked
// (test/fakes/__mocks__). Importing this module gives each test empty storage and fake timers.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {mockResetFileSystem} from 'expo-file-system';
import {mockDatabases} from 'expo-sqlite';
import {mockItems} from 'expo-sqlite/kv-store';
import {createApp} from '../../src/screens/App';
import {createServices} from '../../src/services';
import {Repository} from '../../src/stores/repository/Repository';
import {openSqliteConnection} from '../fakes/sqlite';
import {BASE_TIME} from './records';

let runningStore = null;

/** Advances the fake clock by `durationMs` and applies the resulting updates. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Stores `{entries, images}` as an earlier launch would have. Call it before `renderApp`. */
export async function seedRecords(records) {
  const repository = new Repository(createServices());
  await repository.open('minuted');
  for (const image of records.images ?? []) {
    await repository.imageFiles.writeImage(
      image.id,
      new Uint8Array(image.bytes),
    );
  }
  await repository.saveChanges(records);
  await repository.close();
}

/** Launches the app, with `serviceOverrides` in place of those services, and returns its store. */
export async function renderApp(serviceOverrides = {}) {
  const {App, store} = createApp({...createServices(), ...serviceOverrides});
  runningStore = store;
  render(<App />);
  await act(() => store.openDatabase());
  await advanceTime(100);
  return store;
}

/** Quits the app and keeps its storage, so the next `renderApp` is a restart. */
export async function closeApp() {
  if (runningStore) {
    await act(async () => screen.unmount());
    await runningStore.closeDatabase();
    runningStore = null;
  }
}

export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(100);
}

// Compiles SQLite while timers are real.
beforeAll(() => openSqliteConnection());

beforeEach(() => {
  jest.useFakeTimers({now: BASE_TIME});
});

afterEach(async () => {
  await runningStore?.closeDatabase();
  runningStore = null;
  mockDatabases.clear();
  mockItems.clear();
  mockResetFileSystem();
  await AsyncStorage.clear();
  jest.useRealTimers();
});
