// Runs root stores on a memory device with the fake store. Importing it enables fake timers.
import {createFakeBilling} from '../../dev/fake_billing';
import {createRootStore} from '../../src/stores/Root';
import {createAccountServices} from '../fakes/account_services';
import {createMemoryDevice} from '../fakes/memory_device';
import {openSqliteConnection} from '../fakes/sqlite';
import {API_URL, VALID_CODE} from './account_routes';
import {BASE_TIME} from './records';

const runningStores = [];

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Each `launchApp()` is a restart, or another tab if an earlier store is still open. */
export function createAccountDevice() {
  const device = createMemoryDevice();
  const {config, keychain} = createAccountServices(API_URL);
  const billing = createFakeBilling({
    storage: device.createServices().keyValueStorage,
    notifyServer() {},
  });

  async function launchApp() {
    const store = createRootStore({
      ...device.createServices(),
      billing,
      config,
      keychain,
    });
    runningStores.push(store);
    await store.openDatabase();
    expect(store.openError).toBeNull();
    await advanceTime();
    return store;
  }

  return {...device, billing, keychain, launchApp};
}

export async function signIn(store, email) {
  await store.account.signIn(email, VALID_CODE);
  await advanceTime();
}

beforeAll(() => openSqliteConnection());

beforeEach(() => {
  jest.useFakeTimers({
    now: BASE_TIME,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});

afterEach(async () => {
  await Promise.all(
    runningStores.splice(0).map(store => store.closeDatabase()),
  );
  jest.useRealTimers();
});
