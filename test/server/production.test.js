import assert from 'node:assert/strict';
import fs from 'node:fs';
import {after, test} from 'node:test';
import {PRODUCT_IDS} from '../../common/products.js';
import {DAY_MS} from '../../common/time.js';
import {createTemporaryDatabase} from '../../dev/database.js';
import {startInbox} from '../../dev/inbox.js';
import {migrateDatabase} from '../../server/database/migrate.js';
import {assertError} from './support/assertions.js';
import {startBlockedPush} from './support/locks.js';
import {runEntryPoint, startServerProcess} from './support/server_process.js';
import {openHttpStream, startRealBackend} from './support/sync_backends.js';
import {sendHttpRequest} from './support/test_server.js';

const app = await startRealBackend();
const environment = {DATABASE_URL: app.databaseUrl};
after(() => app.close());

test('does not start without its settings, and lists them', async () => {
  const {exitCode, stderr} = await runEntryPoint('index.js', environment);
  assert.equal(exitCode, 1);
  assert.match(stderr, /^Invalid configuration.*\n {2}AUTH_SECRET: Required\n/);
});

test('applies each migration once when several servers start together', async t => {
  const {databaseUrl, dropDatabase} = await createTemporaryDatabase();
  t.after(dropDatabase);
  const results = await Promise.all(
    [1, 2, 3, 4].map(() => migrateDatabase(databaseUrl)),
  );
  assert.deepEqual(
    results.flat().map(name => `${name}.sql`),
    fs.readdirSync(new URL('../../server/migrations', import.meta.url)),
  );
});

test('has no test login and refuses a fake receipt', async t => {
  const inbox = await startInbox(0);
  const server = await startServerProcess({
    ...environment,
    SMTP_URL: inbox.smtpUrl,
  });
  t.after(() => Promise.all([server.stop(), inbox.close()]));
  const postJson = (path, json, token) =>
    sendHttpRequest('POST', server.url + path, {json, token});

  const email = 'pro@example.com';
  await postJson('/auth/code', {email});
  const {token} = (
    await postJson('/auth/verify', {email, code: inbox.messages[0].code})
  ).body;
  const receipt = JSON.stringify({
    purchaseId: '1',
    productId: PRODUCT_IDS[0],
    expiresAt: Date.now() + DAY_MS,
  });
  for (const [store, ...expectedError] of [
    ['fake', 400, 'invalid_request'],
    ['apple', 503, 'store_unavailable'],
    ['google', 503, 'store_unavailable'],
  ]) {
    assertError(
      await postJson('/purchases', {store, receipt}, token),
      ...expectedError,
    );
  }
  assertError(
    await postJson('/sync/push', {records: {}}, token),
    403,
    'pro_required',
  );
});

test('ends open streams, completes running requests and exits on SIGTERM', async t => {
  const server = await startServerProcess(environment);
  t.after(() => server.stop('SIGKILL'));
  const user = await app.signIn();
  const stream = await openHttpStream(server.url, user.token);
  await stream.readEvent();
  const {responsePromise, releaseLock} = await startBlockedPush(
    app.pool,
    server.url,
    user,
  );

  const exitPromise = server.stop();
  const lastEvent = await stream.readEvent();
  await releaseLock();

  assert.equal(lastEvent.type, 'end');
  assert.equal((await responsePromise).status, 200);
  assert.equal(await exitPromise, 0);
  assert.equal((await user.pullRecords()).entries.length, 1);
});

test('signs out every device and gives every account a new epoch after a restore', async () => {
  const [restoredUser, lostUser] = [await app.signIn(), await app.signIn()];
  assert.equal((await app.signIn(restoredUser)).epoch, restoredUser.epoch);
  await app.pool.query('DELETE FROM users WHERE id = $1', [lostUser.userId]);

  const {exitCode, stdout} = await runEntryPoint('renew_epoch.js', environment);
  assert.equal(exitCode, 0);
  assert.match(stdout, /^Renewed the epoch of \d+ account/);
  for (const user of [restoredUser, lostUser]) {
    assertError(await user.sendRequest('GET', '/account'), 401, 'unauthorized');
    assert.notEqual((await app.signIn(user)).epoch, user.epoch);
  }
});
