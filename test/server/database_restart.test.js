import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertError, waitUntil} from './support/assertions.js';
import {startDatabaseProxy} from './support/database_proxy.js';
import {startBlockedPush} from './support/locks.js';
import {runEntryPoint, startServerProcess} from './support/server_process.js';
import {openHttpStream, startRealBackend} from './support/sync_backends.js';
import {sendHttpRequest, TEST_ENVIRONMENT} from './support/test_server.js';

// `app` stays connected; `server` reaches the same database through the proxy.
const app = await startRealBackend();
const proxy = await startDatabaseProxy(app.databaseUrl);
const proxyUrl = new URL(proxy.databaseUrl);
proxyUrl.searchParams.set('application_name', 'proxied');
const server = await startServerProcess({DATABASE_URL: proxyUrl.href});
after(async () => {
  assert.equal(await server.stop(), 0);
  await Promise.all([proxy.stop(), app.close()]);
});

const getPath = (path, token) =>
  sendHttpRequest('GET', server.url + path, {token});

const readBackends = async (condition, column = 'pid') =>
  (
    await app.pool.query(
      `SELECT ${column} FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'proxied' AND ${condition}`,
    )
  ).rows;

const waitForRecovery = () =>
  waitUntil(async () => {
    assert.equal(
      (await readBackends("query LIKE 'LISTEN%' AND state = 'idle'")).length,
      1,
    );
    assert.deepEqual((await getPath('/health')).body, {status: 'ok'});
  });

test('answers 503, not 401, while the database is down, and then recovers', async () => {
  const {token} = await app.signIn();
  assert.equal((await getPath('/account', token)).status, 200);

  await proxy.stop();
  for (const path of ['/health', '/account', '/sync/pull?since=0']) {
    assertError(await getPath(path, token), 503, 'database_unavailable');
  }
  assert.equal((await getPath('/terms')).status, 200);

  await proxy.start();
  await waitForRecovery();
  assert.equal((await getPath('/account', token)).status, 200);
});

for (const [description, interruptConnections] of Object.entries({
  'connections are reset': () => proxy.stop().then(proxy.start),
  'backends are terminated': () =>
    readBackends('true', 'pg_terminate_backend(pid, 10000)'),
})) {
  test(`rolls back a transaction when ${description}`, async () => {
    const user = await app.signIn();
    const {responsePromise, releaseLock} = await startBlockedPush(
      app.pool,
      server.url,
      user,
    );
    await interruptConnections();
    const response = await responsePromise;
    await releaseLock();

    assertError(response, 503, 'database_unavailable');
    await waitForRecovery();
    assert.deepEqual((await user.pullRecords()).notes, []);
  });
}

test('tells open streams of the changes and sign-outs that they missed', async () => {
  const [writer, revokedUser] = [await app.signIn(), await app.signIn()];
  const writerStream = await openHttpStream(server.url, writer.token);
  const revokedStream = await openHttpStream(server.url, revokedUser.token);
  await Promise.all([writerStream.readEvent(), revokedStream.readEvent()]);

  await proxy.stop();
  await writer.pushNote();
  await revokedUser.sendRequest('POST', '/auth/logout');
  await proxy.start();

  assert.deepEqual(await writerStream.readEvent(), {
    type: 'change',
    cursor: null,
  });
  await waitUntil(async () =>
    assert.equal((await revokedStream.readEvent()).type, 'end'),
  );
  const {cursor} = await writer.pushNote();
  assert.deepEqual(await writerStream.readEvent(), {type: 'change', cursor});
  writerStream.closeStream();
});

test('names DATABASE_URL, without its password, when it cannot connect at start', async t => {
  await proxy.stop();
  t.after(proxy.start);
  const {exitCode, stderr} = await runEntryPoint('index.js', {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: proxy.databaseUrl,
  });
  assert.equal(exitCode, 1);
  assert.match(stderr, /^Cannot connect to DATABASE_URL: [^@\n]+\n$/);
});
