import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {DAY_MS, HOUR_MS} from '../../common/time.js';
import {assertError} from './support/assertions.js';
import {advanceTime} from './support/clock.js';
import {startGoogleStore} from './support/google_store.js';
import {
  assertNotPro,
  assertProUntil,
  signInWithReceipt,
} from './support/purchases.js';
import {startTestServer} from './support/test_server.js';

const store = await startGoogleStore();
const app = await startTestServer({
  verifiers: {
    google: store.verifier,
    misconfigured: store.verifierWithWrongKey,
  },
  environment: {LOG_LEVEL: 'silent'},
});
after(() => Promise.all([app.close(), store.close()]));

const buySubscription = ({token}) => signInWithReceipt(app, 'google', token);

const sendPush = (notification, claims) =>
  app.sendRequest(
    'POST',
    '/purchases/notifications/google',
    store.createPushRequest(notification, claims),
  );

const sendNotification = ({token}, claims) =>
  sendPush({subscriptionNotification: {purchaseToken: token}}, claims);

for (const [state, isPro] of Object.entries({
  ACTIVE: true,
  IN_GRACE_PERIOD: true,
  CANCELED: true,
  ON_HOLD: false,
  PAUSED: false,
  PENDING: false,
  EXPIRED: false,
})) {
  test(`${isPro ? 'grants and acknowledges' : 'grants nothing for'} state ${state}`, async () => {
    const subscription = store.addSubscription({state});
    const {response} = await buySubscription(subscription);
    assert.equal(response.body.proActive, isPro);
    assert.equal(subscription.isAcknowledged, isPro);
  });
}

test('grants nothing for a cancelled subscription after its expiry', async () => {
  await assertNotPro(
    await buySubscription(
      store.addSubscription({state: 'CANCELED', expiresAt: Date.now() - 1}),
    ),
  );
});

test('follows a renewal and a refund', async () => {
  const subscription = store.addSubscription();
  const user = await buySubscription(subscription);

  subscription.expiresAt += 30 * DAY_MS;
  assert.equal((await sendNotification(subscription)).status, 204);
  await assertProUntil(user, subscription.expiresAt);

  subscription.state = 'EXPIRED';
  await sendPush({
    voidedPurchaseNotification: {purchaseToken: subscription.token},
  });
  await assertNotPro(user);
});

test('retries a failed acknowledgement', async () => {
  const subscription = store.addSubscription({failsAcknowledgement: true});
  await assertProUntil(
    await buySubscription(subscription),
    subscription.expiresAt,
  );
  assert.equal(subscription.isAcknowledged, false);

  subscription.failsAcknowledgement = false;
  await advanceTime(app.pool, HOUR_MS);
  await app.server.maintenance.runDueTasks();
  assert.equal(subscription.isAcknowledged, true);
});

test('keeps the old plan until a plan change is paid', async () => {
  const oldPlan = store.addSubscription();
  const user = await buySubscription(oldPlan);
  const newPlan = store.addSubscription({
    state: 'PENDING',
    expiresAt: undefined,
    resourceFields: {linkedPurchaseToken: oldPlan.token},
  });
  await sendNotification(newPlan);
  await assertProUntil(user, oldPlan.expiresAt);

  Object.assign(newPlan, {state: 'ACTIVE', expiresAt: Date.now() + DAY_MS});
  await sendNotification(newPlan);
  await assertProUntil(user, newPlan.expiresAt);
});

test('grants a second account nothing for a superseded token', async () => {
  const oldPlan = store.addSubscription();
  await buySubscription(
    store.addSubscription({
      resourceFields: {linkedPurchaseToken: oldPlan.token},
    }),
  );
  await assertNotPro(await buySubscription(oldPlan));
});

test('binds a purchase made in the Play Store to the owner of the expired one', async () => {
  const expiredPlan = store.addSubscription({state: 'EXPIRED'});
  const user = await buySubscription(expiredPlan);
  const newPlan = store.addSubscription({
    resourceFields: {
      outOfAppPurchaseContext: {expiredPurchaseToken: expiredPlan.token},
    },
  });
  await sendNotification(newPlan);
  await assertProUntil(user, newPlan.expiresAt);
});

test('binds and acknowledges a purchase that completes while the app is closed', async () => {
  const user = await app.signIn({isPro: false});
  const [ownPlan, unknownPlan] = [user.userId, 'not-a-user'].map(
    obfuscatedExternalAccountId =>
      store.addSubscription({
        resourceFields: {
          externalAccountIdentifiers: {obfuscatedExternalAccountId},
        },
      }),
  );
  await sendNotification(ownPlan);
  assert.equal((await sendNotification(unknownPlan)).status, 204);
  await assertProUntil(user, ownPlan.expiresAt);
  assert.deepEqual(
    [ownPlan.isAcknowledged, unknownPlan.isAcknowledged],
    [true, false],
  );
});

test('refuses unknown, deleted and malformed tokens, and other products', async () => {
  for (const subscription of [
    {token: 'unknown'},
    {token: '..'},
    {token: '{"purchaseId":"1"}'},
    store.addSubscription({error: [410, 'subscriptionNoLongerAvailable']}),
    store.addSubscription({productId: 'app.minuted.other'}),
  ]) {
    assertError(
      (await buySubscription(subscription)).response,
      400,
      'invalid_receipt',
    );
  }
});

test('does not report an invalid receipt for a wrong package name, permission or key', async () => {
  for (const [storeName, error] of [
    ['google', [404, 'applicationNotFound']],
    ['google', [403, 'permissionDenied']],
    ['misconfigured'],
  ]) {
    const {response} = await signInWithReceipt(
      app,
      storeName,
      store.addSubscription({error}).token,
    );
    assertError(response, 503, 'store_unavailable');
  }
});

test('refuses a push without a valid token of the configured service account', async () => {
  for (const claims of [
    {isForged: true},
    {email: 'push@other.example'},
    {email_verified: false},
    {aud: 'https://other.example'},
    {iat: 1000, exp: 2000},
  ]) {
    assertError(
      await sendNotification(store.addSubscription(), claims),
      401,
      'invalid_notification',
    );
  }
});

test('accepts a test notification', async () => {
  assert.equal(
    (await sendPush({testNotification: {version: '1.0'}})).status,
    204,
  );
});
