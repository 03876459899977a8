import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {delay} from 'es-toolkit';
import {PRODUCT_IDS} from '../../common/products.js';
import {DAY_MS, HOUR_MS} from '../../common/time.js';
import {assertError} from './support/assertions.js';
import {advanceTime} from './support/clock.js';
import {
  assertNotPro,
  assertProUntil,
  readAccount,
  sendReceipt,
  signInWithReceipt,
} from './support/purchases.js';
import {startTestServer} from './support/test_server.js';

const PERIOD_MS = 30 * DAY_MS;

const purchases = new Map();
const verifier = {
  parseReceipt: async purchaseId => ({purchaseId}),
  async fetchPurchase({purchaseId}) {
    const purchase = purchases.get(purchaseId);
    const result = {...purchase};
    purchase.queryCount++;
    await purchase.onQuery?.();
    return result.isDeleted ? null : result;
  },
};
const app = await startTestServer({
  verifiers: {apple: verifier},
  environment: {LOG_LEVEL: 'silent'},
});
after(() => app.close());

function addPurchase(fields) {
  const purchase = {
    purchaseId: randomUUID(),
    productId: PRODUCT_IDS[0],
    isSandbox: false,
    isActive: true,
    willRenew: true,
    expiresAt: Date.now() + PERIOD_MS,
    queryCount: 0,
    ...fields,
  };
  purchases.set(purchase.purchaseId, purchase);
  return purchase;
}

async function subscribeUser(fields) {
  const purchase = addPurchase(fields);
  return {
    purchase,
    user: await signInWithReceipt(app, 'apple', purchase.purchaseId),
  };
}

const passExpiry = () => advanceTime(app.pool, PERIOD_MS + HOUR_MS);
const failQuery = () => Promise.reject(new Error('Store outage'));

/** Blocks the next query of `purchase`. Resolves, once it starts, to the function that ends it. */
const blockNextQuery = purchase =>
  new Promise(resolve => {
    purchase.onQuery = () => {
      purchase.onQuery = null;
      return new Promise(resolve);
    };
  });

test('binds a purchase to exactly one of the accounts that claim it together', async () => {
  const {purchaseId} = addPurchase();
  const users = await Promise.all(
    [1, 2, 3].map(() => app.signIn({isPro: false})),
  );
  const responses = await Promise.all(
    users.map(user => sendReceipt(user, 'apple', purchaseId)),
  );
  assert.deepEqual(responses.map(({status}) => status).sort(), [200, 409, 409]);
  for (const [index, user] of users.entries()) {
    assert.equal(
      (await readAccount(user)).proActive,
      responses[index].status === 200,
    );
  }
});

test('frees a purchase when its account is deleted', async () => {
  const {user, purchase} = await subscribeUser();
  const otherUser = await signInWithReceipt(app, 'apple', purchase.purchaseId);
  assertError(otherUser.response, 409, 'purchase_in_use');

  await user.sendRequest('DELETE', '/account', {
    json: {code: await app.requestCode(user.email)},
  });
  await sendReceipt(otherUser, 'apple', purchase.purchaseId);
  await assertProUntil(otherUser, purchase.expiresAt);
});

test('reports no lapse to any request while a renewal is being confirmed', async () => {
  const {user, purchase} = await subscribeUser();
  await passExpiry();
  const queryStart = blockNextQuery(purchase);
  const firstAssertion = assertProUntil(user, purchase.expiresAt);
  const finishQuery = await queryStart;

  assert.equal((await readAccount(user)).proActive, true);
  finishQuery();
  await firstAssertion;
  assert.equal(purchase.queryCount, 2);
});

test('keeps a renewing subscription for three days of a store outage', async () => {
  const {user, purchase} = await subscribeUser();
  purchase.onQuery = failQuery;
  await passExpiry();
  const {proActive, proExpiresAt} = await readAccount(user);
  assert.ok(proActive && proExpiresAt > Date.now());

  await advanceTime(app.pool, 3 * DAY_MS);
  await assertNotPro(user);

  purchase.onQuery = null;
  await advanceTime(app.pool, HOUR_MS);
  await assertProUntil(user, purchase.expiresAt);
});

test('ends a cancelled subscription on time during a store outage', async () => {
  const {user, purchase} = await subscribeUser({willRenew: false});
  purchase.onQuery = failQuery;
  await passExpiry();
  await assertNotPro(user);
});

for (const fields of [{isActive: false}, {isDeleted: true}]) {
  test(`lapses after one query that answers ${JSON.stringify(fields)}`, async () => {
    const {user, purchase} = await subscribeUser();
    Object.assign(purchase, fields);
    await passExpiry();
    await assertNotPro(user);
    await assertNotPro(user);
    assert.equal(purchase.queryCount, 2);
  });
}

test('keeps Pro while the store reports an active subscription with a past expiry', async () => {
  const {user} = await subscribeUser({expiresAt: Date.now() - HOUR_MS});
  assert.equal(user.response.body.proActive, true);
});

test('ignores a slow query that started before a refund', async () => {
  const {user, purchase} = await subscribeUser();
  const queryStart = blockNextQuery(purchase);
  const slowResponse = sendReceipt(user, 'apple', purchase.purchaseId);
  const finishQuery = await queryStart;

  await delay(2);
  purchase.isActive = false;
  await sendReceipt(user, 'apple', purchase.purchaseId);
  finishQuery();
  assert.equal((await slowResponse).body.proActive, false);
});

test('detects a refund without a notification in the daily check', async () => {
  const {user, purchase} = await subscribeUser();
  purchase.isActive = false;
  await advanceTime(app.pool, DAY_MS);
  await app.server.maintenance.runDueTasks();
  await assertNotPro(user);
});
