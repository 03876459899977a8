import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {DAY_MS, MINUTE_MS} from '../../common/time.js';
import {assertError} from './support/assertions.js';
import {advanceTime} from './support/clock.js';
import {getWrongCode, verifyCode} from './support/codes.js';
import {readAllRows} from './support/tables.js';
import {createEmail, startTestServer} from './support/test_server.js';

const app = await startTestServer();
after(() => app.close());

const readStatus = async user =>
  (await user.sendRequest('GET', '/account')).status;

async function requestNewCode() {
  const email = createEmail();
  return {email, code: await app.requestCode(email)};
}

async function startAppWithOtherSecret(t) {
  const otherApp = await startTestServer({
    databaseUrl: app.databaseUrl,
    environment: {AUTH_SECRET: 'x'.repeat(32)},
  });
  t.after(() => otherApp.close());
  return otherApp;
}

test('creates a free account for a correct code', async () => {
  const {email, code} = await requestNewCode();
  const {body} = await verifyCode(app, email, code);
  assert.deepEqual(body, {
    ...body,
    email,
    proActive: false,
    proExpiresAt: null,
  });
  const account = await app.sendRequest('GET', '/account', {token: body.token});
  assert.deepEqual({...account.body, token: body.token}, body);
});

test('creates no account and stores no address for a wrong code', async () => {
  const {email, code} = await requestNewCode();
  const response = await verifyCode(app, email, getWrongCode(code));
  assertError(response, 401, 'invalid_code');
  assert.equal(response.body.message, 'Code invalid or expired');
  assert.ok(!JSON.stringify(await readAllRows(app.pool)).includes(email));
});

test('ignores case and surrounding spaces in the address', async () => {
  const {email, userId} = await app.signIn();
  const {body} = await verifyCode(
    app,
    ` ${email.toUpperCase()} `,
    await app.requestCode(email),
  );
  assert.deepEqual([body.userId, body.proActive], [userId, true]);
});

test('accepts a code once, even from concurrent requests', async () => {
  const {email, code} = await requestNewCode();
  const responses = await Promise.all(
    range(4).map(() => verifyCode(app, email, code)),
  );
  assert.deepEqual(
    responses.map(({status}) => status).sort(),
    [200, 401, 401, 401],
  );
});

test('accepts a code only for its address', async () => {
  const {code} = await requestNewCode();
  assertError(await verifyCode(app, createEmail(), code), 401, 'invalid_code');
});

for (const [minutes, expectedStatus] of [
  [9, 200],
  [10, 401],
]) {
  test(`answers ${expectedStatus} to a code that is ${minutes} minutes old`, async () => {
    const {email, code} = await requestNewCode();
    await advanceTime(app.pool, minutes * MINUTE_MS);
    assert.equal((await verifyCode(app, email, code)).status, expectedStatus);
  });
}

for (const [guessCount, expectedStatus] of [
  [4, 200],
  [5, 401],
]) {
  test(`answers ${expectedStatus} to the correct code after ${guessCount} wrong guesses`, async () => {
    const {email, code} = await requestNewCode();
    await Promise.all(
      range(guessCount).map(() => verifyCode(app, email, getWrongCode(code))),
    );
    assert.equal((await verifyCode(app, email, code)).status, expectedStatus);
  });
}

test('replaces the earlier code on a resend', async () => {
  const {email, code} = await requestNewCode();
  let newCode = code;
  while (newCode === code) {
    newCode = await app.requestCode(email);
  }
  assert.equal((await verifyCode(app, email, code)).status, 401);
  assert.equal((await verifyCode(app, email, newCode)).status, 200);
});

test('stores codes under a key that is not in the database, and tokens hashed', async t => {
  const {token} = await app.signIn();
  const {email, code} = await requestNewCode();
  const otherApp = await startAppWithOtherSecret(t);
  assertError(await verifyCode(otherApp, email, code), 401, 'invalid_code');

  const content = JSON.stringify(await readAllRows(app.pool));
  for (const encoding of ['utf8', 'base64url']) {
    assert.ok(!content.includes(Buffer.from(token, encoding).toString('hex')));
  }
  assert.ok(!content.includes(token));
});

test('keeps accounts and tokens when AUTH_SECRET changes', async t => {
  const {email, token, userId, epoch} = await app.signIn();
  const otherApp = await startAppWithOtherSecret(t);
  const {body} = await otherApp.sendRequest('GET', '/account', {token});
  for (const account of [body, await otherApp.signIn({email, isPro: false})]) {
    assert.deepEqual(
      [account.userId, account.epoch, account.proActive],
      [userId, epoch, true],
    );
  }
});

test('expires a token after 90 days without use', async () => {
  const [activeUser, idleUser] = [await app.signIn(), await app.signIn()];
  await advanceTime(app.pool, 89 * DAY_MS);
  assert.equal(await readStatus(activeUser), 200);
  await advanceTime(app.pool, 2 * DAY_MS);
  assert.equal(await readStatus(activeUser), 200);
  assert.equal(await readStatus(idleUser), 401);
});

test('signs out one device, or all devices of one account', async () => {
  const email = createEmail();
  const devices = [
    await app.signIn({email}),
    await app.signIn({email}),
    await app.signIn({email}),
    await app.signIn(),
  ];
  assert.equal(
    (await devices[0].sendRequest('POST', '/auth/logout')).status,
    204,
  );
  assert.deepEqual(
    await Promise.all(devices.map(readStatus)),
    [401, 200, 200, 200],
  );

  await devices[1].sendRequest('POST', '/auth/logout', {json: {all: true}});
  assert.deepEqual(
    await Promise.all(devices.map(readStatus)),
    [401, 401, 401, 200],
  );
});

test('sends nothing to a malformed address, and names the field', async () => {
  const messageCount = app.sentMessages.length;
  for (const email of [
    '',
    'name',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'a\0@example.com',
    `${'a'.repeat(250)}@example.com`,
    ['a@example.com'],
  ]) {
    const response = await app.sendRequest('POST', '/auth/code', {
      json: {email},
    });
    assertError(response, 400, 'invalid_request');
    assert.match(response.body.message, /^body\.email: /);
  }
  assert.equal(app.sentMessages.length, messageCount);
});
