import {act, fireEvent, screen} from '@testing-library/react-native';
import {mockDatabases} from 'expo-sqlite';
import {mockItems} from 'expo-sqlite/kv-store';
import {Linking, Platform} from 'react-native';
import {mockKeychainItems, setGenericPassword} from 'react-native-keychain';
import {PRODUCT_IDS} from '../../common/products';
import {THEMES} from '../../common/themes';
import * as webBilling from '../../src/services/billing.web';
import {createEmitter} from '../../src/utils/emitter';
import {
  API_URL,
  mockAccountRoutes,
  VALID_CODE,
} from '../support/account_routes';
import {buildEntries} from '../support/records';
import {
  advanceTime,
  closeApp,
  pressButton,
  renderApp,
  seedRecords,
} from '../support/render_app';

const EMAIL = 'writer@example.com';
const isIos = Platform.OS === 'ios';
const RECEIPT = {store: isIos ? 'apple' : 'google', receipt: 'signed'};
const PURCHASE = {
  ...RECEIPT,
  state: 'purchased',
  ...(isIos && {originalTransactionId: '42'}),
};

let entitlement, mockModule, routes, store;

/** Registers the functions that modules/store-billing defines on this platform. */
function mockBillingModule() {
  const {emit, subscribe} = createEmitter();
  mockModule = {
    emit,
    addListener: (eventName, listener) => ({remove: subscribe(listener)}),
    getProducts: jest.fn(async ids =>
      ids.map((id, index) => ({id, displayPrice: `£${index + 1}`})),
    ),
    getPurchases: jest.fn(async () => []),
    purchaseProduct: jest.fn(async () => {
      mockModule.getPurchases.mockResolvedValue([PURCHASE]);
      return PURCHASE;
    }),
    ...(isIos && {syncPurchases: jest.fn(), finishTransactions: jest.fn()}),
  };
}

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: name =>
      name === 'StoreBilling' ? mockModule : expo.requireNativeModule(name),
  };
});

async function launchApp(services) {
  await closeApp();
  store = await renderApp({config: {apiUrl: API_URL}, ...services});
}

async function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('Code'), code);
  await advanceTime(100);
}

async function completeSignIn({email = EMAIL, code = VALID_CODE} = {}) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
  await enterCode(code);
}

async function signIn(options) {
  await pressButton('Sign in');
  await completeSignIn(options);
}

beforeEach(async () => {
  ({entitlement, routes} = mockAccountRoutes());
  mockBillingModule();
  await seedRecords({entries: buildEntries(['Standup'])});
  await launchApp();
  await pressButton('Settings');
});

test('a locked theme leads through purchase and sign-in to that theme, until Pro lapses', async () => {
  await pressButton('Paper', 'radio');
  await pressButton('Monthly, £2 a month', 'radio');
  await pressButton('Continue');
  expect(mockModule.purchaseProduct).toHaveBeenCalledWith(PRODUCT_IDS[1], null);
  await completeSignIn();
  expect(routes['POST /purchases'].mock.calls).toMatchObject([
    [{json: RECEIPT}],
  ]);
  expect(mockModule.finishTransactions?.mock.calls).toEqual(
    isIos ? [['42']] : undefined,
  );
  await pressButton('Done');
  await pressButton('Paper', 'radio');
  expect(screen.getByText('Settings')).toHaveStyle({color: THEMES.paper.text});

  entitlement.proActive = false;
  mockModule.getPurchases.mockResolvedValue([]);
  await act(async () => mockModule.emit());
  await advanceTime(100);
  expect(screen.getByRole('radio', {name: 'Light'})).toBeChecked();
});

test('the Link format opens Upgrade for a free user, and nothing is sent', async () => {
  await pressButton('Back');
  fireEvent.press(screen.getByText('Standup'));
  await pressButton('Export');
  await pressButton('Link', 'radio');
  expect(await screen.findByText('Minuted Pro')).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test('a wrong code shows its message and stores no session', async () => {
  await signIn({code: '000000'});
  expect(screen.getByText('Code invalid or expired')).toBeOnTheScreen();
  expect(store.account.isSignedIn).toBe(false);
  expect(mockKeychainItems.size).toBe(0);
});

test('reminds of a purchase without an account at the next launch', async () => {
  await pressButton('Upgrade to Pro');
  await pressButton('Continue');
  await launchApp();
  expect(screen.getByText('Sign in to turn on Pro')).toBeOnTheScreen();
  await signIn();
  expect(store.account.isPro).toBe(true);
});

test('Restore purchases reports no subscription, or leads to Sign-in with one', async () => {
  expect(mockModule.getPurchases).not.toHaveBeenCalled();
  await pressButton('Restore purchases');
  expect(
    screen.getByText('No active subscription was found.'),
  ).toBeOnTheScreen();
  expect(mockModule.syncPurchases?.mock.calls.length).toBe(
    isIos ? 1 : undefined,
  );
  mockModule.getPurchases.mockResolvedValue([
    {...PURCHASE, state: 'pending'},
    PURCHASE,
  ]);
  await pressButton('Restore purchases');
  await completeSignIn();
  await pressButton('Manage subscription');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(isIos ? 'apple.com' : 'google.com'),
  );
});

test('offers a retry when the store has no prices, and reports a cancellation', async () => {
  mockModule.getProducts.mockRejectedValueOnce(new Error('ERR_BILLING'));
  mockModule.purchaseProduct.mockResolvedValueOnce({state: 'cancelled'});
  await pressButton('Upgrade to Pro');
  await pressButton('Try again');
  await pressButton('Continue');
  expect(screen.getByText(/Purchase cancelled/)).toBeOnTheScreen();
});

test('without a store, Upgrade points to the phone app and offers Sign in', async () => {
  await launchApp({billing: webBilling});
  await pressButton('Settings');
  expect(screen.queryByText('Restore purchases')).toBeNull();
  await pressButton('Upgrade to Pro');
  expect(screen.getByText('Subscribe in the phone app')).toBeOnTheScreen();
  await signIn();
  entitlement.proActive = true;
  await pressButton('Check again');
  expect(screen.getByText(/You have Pro/)).toBeOnTheScreen();
});

test('keeps the token in the keychain only, and clears it after a reinstall', async () => {
  await signIn();
  const {token, userId} = store.account;
  expect(setGenericPassword).toHaveBeenLastCalledWith(
    userId,
    token,
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
  );
  expect([...mockItems.values()].join()).not.toContain(token);
  await launchApp();
  expect(store.account.token).toBe(token);
  mockItems.clear();
  await launchApp();
  expect(mockKeychainItems.size).toBe(0);
});

test('another user moves notes from Settings, then removes them at sign-out', async () => {
  await signIn();
  await pressButton('Sign out');
  expect(await screen.findByText(/1 change has not synced/)).toBeOnTheScreen();
  await pressButton('Sign out and keep notes');
  await act(() =>
    store.repository.saveChanges({entries: buildEntries(['Guest note'])}),
  );
  await signIn({email: 'guest@example.com'});
  await pressButton('Don’t move');
  expect(screen.queryByTestId('note-row')).toBeNull();

  await pressButton('Settings');
  await pressButton(/Notes written while signed out/);
  await pressButton('Move 1 note');
  expect(store.noteList.notes).toMatchObject([{title: 'Guest note'}]);

  const fileName = `${store.databaseName}.db`;
  expect(mockDatabases.has(fileName)).toBe(true);
  await pressButton('Sign out');
  await pressButton('Remove notes from this device', 'switch');
  await pressButton('Sign out and lose 1 change');
  expect(mockDatabases.has(fileName)).toBe(false);
  expect(await screen.findByText(/Start typing/)).toBeOnTheScreen();
});

test('deletes the account only after the code is confirmed', async () => {
  await signIn();
  await pressButton('Delete account');
  await pressButton('Send confirmation code');
  await enterCode(VALID_CODE);
  expect(routes['DELETE /account']).not.toHaveBeenCalled();
  await pressButton('Delete account for good');
  expect(mockKeychainItems.size).toBe(0);
  await pressButton('Back');
  expect(screen.getByText('Standup')).toBeOnTheScreen();
});
