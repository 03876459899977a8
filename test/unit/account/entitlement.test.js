import {reaction} from 'mobx';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../common/time';
import {
  advanceTime,
  createAccountDevice,
  signIn,
} from '../../support/account_device';
import {
  buildErrorResponse,
  mockAccountRoutes,
  rejectConnection,
  VALID_CODE,
} from '../../support/account_routes';

const EMAIL = 'writer@example.com';
const PRODUCT_ID = 'app.minuted.pro.monthly';

let device, entitlement, routes, store;

async function restartApp() {
  await store.closeDatabase();
  store = await device.launchApp();
}

async function enterForeground() {
  store.services.lifecycle.emit('foreground');
  await advanceTime();
}

function recordProChanges() {
  const changes = [];
  reaction(
    () => store.account.isPro,
    isPro => changes.push(isPro),
  );
  return changes;
}

beforeEach(async () => {
  ({entitlement, routes} = mockAccountRoutes());
  device = createAccountDevice();
  store = await device.launchApp();
});

test('free use contacts neither the server nor the store', async () => {
  const readStore = jest.spyOn(device.billing, 'entitlement');
  await restartApp();
  await enterForeground();
  await advanceTime(HOUR_MS);
  expect(fetch).not.toHaveBeenCalled();
  expect(readStore).not.toHaveBeenCalled();
});

test('an unchanged entitlement is not stored again, so it cannot revert another tab', async () => {
  await signIn(store, EMAIL);
  fetch.mockClear();
  const setItem = jest.spyOn(store.services.recoveryStorage, 'setItem');
  await enterForeground();
  expect(fetch).toHaveBeenCalled();
  expect(setItem).not.toHaveBeenCalled();
});

describe('with Pro that expires in an hour', () => {
  beforeEach(async () => {
    Object.assign(entitlement, {
      proActive: true,
      proExpiresAt: Date.now() + HOUR_MS,
    });
    await signIn(store, EMAIL);
    store.settings.updateValues({theme: 'paper'});
  });

  test('starts with Pro while the keychain has not answered', async () => {
    device.keychain.readCredentials = () => new Promise(() => {});
    await restartApp();
    expect(store.databaseName).toBe('minuted');
    expect(store.settings.effectiveTheme).toBe('paper');
    expect(store.account.needsSignIn).toBe(false);
  });

  test.each([
    ['at start', restartApp],
    ['on foreground', enterForeground],
    ['at expiry', () => advanceTime(HOUR_MS)],
  ])(
    'detects a lapse %s and falls back to Light',
    async (name, triggerRefresh) => {
      entitlement.proActive = false;
      await triggerRefresh();
      expect(store.settings.effectiveTheme).toBe('light');
    },
  );

  test('never shows a renewal as a lapse', async () => {
    const changes = recordProChanges();
    entitlement.proExpiresAt += 365 * DAY_MS;
    await advanceTime(2 * HOUR_MS);
    expect(store.account.proExpiresAt).toBe(entitlement.proExpiresAt);
    expect(changes).toEqual([]);
  });

  test('keeps Pro after a launch past the expiry until the server answers', async () => {
    jest.setSystemTime(Date.now() + DAY_MS);
    routes['GET /account'].mockReturnValue(new Promise(() => {}));
    await restartApp();
    expect(store.account.isPro).toBe(true);
  });

  test('sends the receipt of a renewal that the server has missed', async () => {
    const changes = recordProChanges();
    await device.billing.purchase(PRODUCT_ID);
    entitlement.proActive = false;
    await advanceTime(HOUR_MS);
    expect(routes['POST /purchases']).toHaveBeenCalledTimes(1);
    expect(changes).toEqual([]);
  });

  test('keeps Pro offline until the expiry, and regains it once online', async () => {
    const onlineFetch = fetch.getMockImplementation();
    fetch.mockImplementation(rejectConnection);
    await restartApp();
    await advanceTime(HOUR_MS - 1);
    expect(store.account.isPro).toBe(true);
    await advanceTime(1);
    expect(store.settings.effectiveTheme).toBe('light');
    entitlement.proExpiresAt += DAY_MS;
    fetch.mockImplementation(onlineFetch);
    await advanceTime(MINUTE_MS);
    expect(store.settings.effectiveTheme).toBe('paper');
  });

  test('trusts the server over a fast device clock, without flooding it', async () => {
    entitlement.proExpiresAt = Date.now() - DAY_MS;
    await enterForeground();
    routes['GET /account'].mockClear();
    await advanceTime(5 * MINUTE_MS);
    expect(store.account.isPro).toBe(true);
    expect(routes['GET /account']).toHaveBeenCalledTimes(5);
  });

  test('requires a sign-in after status 401, also after a restart', async () => {
    routes['GET /account'].mockReturnValueOnce(
      buildErrorResponse(401, 'unauthorized'),
    );
    await enterForeground();
    await restartApp();
    expect(store.account.needsSignIn).toBe(true);
    expect(store.account.isPro).toBe(true);
    await signIn(store, EMAIL);
    expect(store.account.needsSignIn).toBe(false);
  });

  test('requires a sign-in only while the keychain is unreadable', async () => {
    const readCredentials = jest
      .spyOn(device.keychain, 'readCredentials')
      .mockRejectedValue(new Error('E_CRYPTO_FAILED'));
    await restartApp();
    expect(store.account.needsSignIn).toBe(true);
    readCredentials.mockRestore();
    await enterForeground();
    expect(store.account.needsSignIn).toBe(false);
  });
});

describe('a purchase', () => {
  test('made before sign-in survives a restart, and is finished only once confirmed', async () => {
    const finishPurchase = jest.spyOn(device.billing, 'finishPurchase');
    await store.purchases.purchaseProduct(PRODUCT_ID);
    await restartApp();
    expect(store.purchases.needsAccount).toBe(true);
    expect(store.account.isPro).toBe(false);
    expect(finishPurchase).not.toHaveBeenCalled();
    await signIn(store, EMAIL);
    expect(store.account.isPro).toBe(true);
    expect(finishPurchase).toHaveBeenCalledTimes(1);
  });

  test('that is pending is sent only after its approval', async () => {
    await signIn(store, EMAIL);
    device.billing.deferNextPurchase();
    await store.purchases.purchaseProduct(PRODUCT_ID);
    await restartApp();
    expect(store.purchases.isPending).toBe(true);
    expect(routes['POST /purchases']).not.toHaveBeenCalled();
    await device.billing.approvePurchase();
    await advanceTime();
    expect(store.account.isPro).toBe(true);
  });

  test('is sent again after status 503', async () => {
    await signIn(store, EMAIL);
    routes['POST /purchases'].mockReturnValueOnce(
      buildErrorResponse(503, 'store_unavailable'),
    );
    await store.purchases.purchaseProduct(PRODUCT_ID);
    expect(store.purchases.isUnconfirmed).toBe(true);
    expect(store.account.isPro).toBe(false);
    await advanceTime(MINUTE_MS);
    expect(store.account.isPro).toBe(true);
  });

  test.each([
    [400, 'invalid', 0],
    [409, 'otherAccount', 1],
  ])(
    'is not sent again after status %i, except by Restore',
    async (status, expectedOutcome, expectedFinishCount) => {
      const finishPurchase = jest.spyOn(device.billing, 'finishPurchase');
      await signIn(store, EMAIL);
      routes['POST /purchases'].mockReturnValueOnce(buildErrorResponse(status));
      await store.purchases.purchaseProduct(PRODUCT_ID);
      await enterForeground();
      expect(store.purchases.outcome).toBe(expectedOutcome);
      expect(finishPurchase).toHaveBeenCalledTimes(expectedFinishCount);
      expect(store.account.isPro).toBe(false);
      await store.purchases.restorePurchases();
      expect(store.account.isPro).toBe(true);
    },
  );

  test('that is refunded before sign-in stops asking for an account', async () => {
    await store.purchases.purchaseProduct(PRODUCT_ID);
    await device.billing.lapseSubscription();
    await advanceTime();
    expect(store.purchases.needsAccount).toBe(false);
  });

  test('is bound again when a deleted account is recreated', async () => {
    await signIn(store, EMAIL);
    await store.purchases.purchaseProduct(PRODUCT_ID);
    await store.account.deleteAccount(VALID_CODE);
    entitlement.proActive = false;
    await signIn(store, EMAIL);
    expect(store.account.isPro).toBe(true);
  });
});
