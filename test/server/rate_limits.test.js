import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {countBy, range} from 'es-toolkit';
import {DAY_MS, MINUTE_MS} from '../../common/time.js';
import {SIGN_IN_LIMITS} from '../../server/auth/limits.js';
import {assertError} from './support/assertions.js';
import {advanceTime} from './support/clock.js';
import {getWrongCode, verifyCode} from './support/codes.js';
import {sendReceipt} from './support/purchases.js';
import {createEmail, startTestServer} from './support/test_server.js';

const app = await startTestServer({
  signInLimits: SIGN_IN_LIMITS,
  environment: {TRUSTED_PROXIES: '198.51.100.0/24'},
});
const proxiedApp = await startTestServer({
  databaseUrl: app.databaseUrl,
  signInLimits: SIGN_IN_LIMITS,
});
beforeEach(() => advanceTime(app.pool, DAY_MS));
after(() => proxiedApp.close().then(app.close));

const sendCode = (target, {email = createEmail(), address = '192.0.2.1'}) =>
  target.sendRequest('POST', '/auth/code', {
    json: {email},
    headers: {'x-forwarded-for': address},
  });

async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(range(requestCount).map(sendRequest));
  return {...countBy(responses, ({status}) => status)};
}

async function exhaustCode(email) {
  const wrongCode = getWrongCode(await app.requestCode(email));
  assert.deepEqual(
    await countStatuses(5, () => verifyCode(app, email, wrongCode)),
    {401: 5},
  );
}

test('shares the limit on codes per email address between servers', async () => {
  const email = createEmail();
  assert.deepEqual(
    await countStatuses(12, index =>
      sendCode(index % 2 ? app : proxiedApp, {email}),
    ),
    {204: 5, 429: 7},
  );
  const response = await sendCode(app, {email});
  assertError(response, 429, 'rate_limited');

  await advanceTime(app.pool, response.headers.get('retry-after') * 1000);
  assert.equal((await sendCode(app, {email})).status, 204);
});

test('sends an address 20 codes a day, and does not count refused requests', async () => {
  const email = createEmail();
  for (let index = 0; index < 30; index++) {
    await sendCode(app, {email});
    if (index % 6 === 5) {
      await advanceTime(app.pool, 15 * MINUTE_MS);
    }
  }
  assert.equal(app.sentMessages.filter(({to}) => to === email).length, 20);
});

test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
  assert.deepEqual(
    await countStatuses(32, index =>
      sendCode(app, {address: `192.0.2.${index}`}),
    ),
    {204: 30, 429: 2},
  );
});

test('limits by the IPv6 prefix that a trusted proxy appended', async () => {
  assert.deepEqual(
    await countStatuses(32, index =>
      sendCode(proxiedApp, {address: `192.0.2.${index}, 2001:db8::${index}`}),
    ),
    {204: 30, 429: 2},
  );
  assert.equal(
    (await sendCode(proxiedApp, {address: '2001:db8:1::1'})).status,
    204,
  );
});

test('allows 20 wrong guesses a day per email address, however often the code is resent', async () => {
  const email = createEmail();
  for (let index = 0; index < 4; index++) {
    await exhaustCode(email);
  }
  assertError(
    await verifyCode(app, email, await app.requestCode(email)),
    429,
    'rate_limited',
  );

  await advanceTime(app.pool, DAY_MS);
  assert.equal(
    (await verifyCode(app, email, await app.requestCode(email))).status,
    200,
  );
});

test('allows 100 wrong guesses a day per IP address', async () => {
  await Promise.all(range(20).map(() => exhaustCode(createEmail())));
  assertError(
    await verifyCode(app, createEmail(), '000000'),
    429,
    'rate_limited',
  );
});

test('does not lock an address for which no code was requested', async () => {
  const email = createEmail();
  for (let index = 0; index < 25; index++) {
    assertError(await verifyCode(app, email, '000000'), 401, 'invalid_code');
  }
  assert.equal((await app.signIn({email})).proActive, true);
});

test('limits purchase verification per account', async () => {
  const user = await app.signIn({isPro: false});
  assert.deepEqual(
    await countStatuses(31, () => sendReceipt(user, 'fake', 'x')),
    {400: 30, 429: 1},
  );
  assert.equal((await app.signIn()).proActive, true);
});
