import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {APIError, Status} from '@apple/app-store-server-library';
import {DAY_MS} from '../../common/time.js';
import {createAppleSigner, startAppleStore} from './support/apple_store.js';
import {assertError} from './support/assertions.js';
import {advanceTime} from './support/clock.js';
import {
  assertNotPro,
  assertProUntil,
  sendReceipt,
  signInWithReceipt,
} from './support/purchases.js';
import {startTestServer} from './support/test_server.js';

const store = await startAppleStore();
const foreignSigner = createAppleSigner();
const app = await startTestServer({
  verifiers: {apple: store.verifier},
  environment: {LOG_LEVEL: 'silent'},
});
after(() => Promise.all([app.close(), store.close()]));

const buySubscription = (subscription, signer = store) =>
  signInWithReceipt(app, 'apple', signer.signPayload(subscription));

const sendNotification = (type, subscription, signer = store) =>
  app.sendRequest('POST', '/purchases/notifications/apple', {
    json: {
      signedPayload: signer.signPayload(
        store.createNotification(type, subscription),
      ),
    },
  });

for (const environment of ['Production', 'Sandbox']) {
  test(`grants and renews a ${environment} subscription`, async () => {
    const subscription = store.addSubscription({environment});
    const user = await buySubscription(subscription);
    assert.equal(user.response.body.proActive, true);
    await assertProUntil(user, subscription.expiresDate);

    subscription.expiresDate += 30 * DAY_MS;
    assert.equal(
      (await sendNotification('DID_RENEW', subscription)).status,
      204,
    );
    await assertProUntil(user, subscription.expiresDate);

    await advanceTime(app.pool, 61 * DAY_MS);
    await assertProUntil(user, subscription.expiresDate);
  });
}

test('keeps Pro through the billing grace period only', async () => {
  const subscription = store.addSubscription({
    status: Status.BILLING_GRACE_PERIOD,
    expiresDate: Date.now() - DAY_MS,
    gracePeriodExpiresDate: Date.now() + 5 * DAY_MS,
  });
  const user = await buySubscription(subscription);
  await assertProUntil(user, subscription.gracePeriodExpiresDate);

  subscription.status = Status.BILLING_RETRY;
  await sendNotification('GRACE_PERIOD_EXPIRED', subscription);
  await assertNotPro(user);
});

test('ends Pro on a refund, despite a replayed receipt or notification', async () => {
  const subscription = store.addSubscription();
  const beforeRefund = {...subscription};
  const user = await buySubscription(subscription);

  Object.assign(subscription, {
    status: Status.REVOKED,
    revocationDate: Date.now(),
  });
  await sendNotification('REFUND', subscription);
  await assertNotPro(user);

  await sendReceipt(user, 'apple', store.signPayload(beforeRefund));
  await sendNotification('DID_RENEW', beforeRefund);
  await assertNotPro(user);
});

test('binds an expired subscription, so that subscribing again in the store grants Pro', async () => {
  const subscription = store.addSubscription({
    status: Status.EXPIRED,
    expiresDate: Date.now() - DAY_MS,
  });
  const user = await buySubscription(subscription);
  await assertNotPro(user);

  Object.assign(subscription, {
    status: Status.ACTIVE,
    expiresDate: Date.now() + DAY_MS,
  });
  await sendNotification('SUBSCRIBED', subscription);
  await assertProUntil(user, subscription.expiresDate);
});

for (const [description, reportPurchase] of [
  [
    'receipt',
    (user, subscription) =>
      sendReceipt(user, 'apple', store.signPayload(subscription)),
  ],
  [
    'notification',
    (user, subscription) => sendNotification('SUBSCRIBED', subscription),
  ],
]) {
  test(`a ${description} moves a subscription to the account that paid for it again`, async () => {
    const subscription = store.addSubscription({
      status: Status.EXPIRED,
      expiresDate: Date.now() - DAY_MS,
    });
    const previousReceipt = store.signPayload(subscription);
    const previousOwner = await buySubscription(subscription);
    const buyer = await app.signIn({isPro: false});
    Object.assign(subscription, {
      status: Status.ACTIVE,
      expiresDate: Date.now() + DAY_MS,
      appAccountToken: buyer.userId,
    });
    await reportPurchase(buyer, subscription);
    await assertProUntil(buyer, subscription.expiresDate);

    assertError(
      await sendReceipt(previousOwner, 'apple', previousReceipt),
      409,
      'purchase_in_use',
    );
    await assertNotPro(previousOwner);
  });
}

test('lets another account restore a purchase only after its buyer is deleted', async () => {
  const buyer = await app.signIn({isPro: false});
  const subscription = store.addSubscription({appAccountToken: buyer.userId});
  const user = await buySubscription(subscription);
  assertError(user.response, 409, 'purchase_in_use');

  await buyer.sendRequest('DELETE', '/account', {
    json: {code: await app.requestCode(buyer.email)},
  });
  await sendReceipt(user, 'apple', store.signPayload(subscription));
  await app.signIn({email: buyer.email, isPro: false});
  await sendNotification('DID_RENEW', subscription);
  await assertProUntil(user, subscription.expiresDate);
});

for (const [description, fields, signer] of [
  ['another root certificate', {}, foreignSigner],
  ['another app', {bundleId: 'app.other'}],
  ['another product', {productId: 'app.minuted.other'}],
  ['the unsigned Xcode environment', {environment: 'Xcode'}],
  ['an unknown transaction', {errorCode: APIError.TRANSACTION_ID_NOT_FOUND}],
  ['unsigned JSON', {}, {signPayload: JSON.stringify}],
]) {
  test(`refuses a receipt of ${description}`, async () => {
    const user = await buySubscription(store.addSubscription(fields), signer);
    assertError(user.response, 400, 'invalid_receipt');
    await assertNotPro(user);
  });
}

test('refuses a receipt whose payload was replaced', async () => {
  const [header, , signature] = store
    .signPayload(store.addSubscription())
    .split('.');
  const [, payload] = store.signPayload(store.addSubscription()).split('.');
  const user = await signInWithReceipt(
    app,
    'apple',
    [header, payload, signature].join('.'),
  );
  assertError(user.response, 400, 'invalid_receipt');
});

test('reports a failure of the API as retryable', async () => {
  const user = await buySubscription(
    store.addSubscription({
      errorCode: APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE,
    }),
  );
  assertError(user.response, 503, 'store_unavailable');
  await assertNotPro(user);
});

test('accepts test notifications and those of unclaimed purchases', async () => {
  assert.equal((await sendNotification('TEST')).status, 204);
  assert.equal(
    (await sendNotification('SUBSCRIBED', store.addSubscription())).status,
    204,
  );
});

test('refuses a notification of another root certificate', async () => {
  const response = await sendNotification(
    'REFUND',
    store.addSubscription(),
    foreignSigner,
  );
  assertError(response, 401, 'invalid_notification');
});
