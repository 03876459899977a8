import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {omit} from 'es-toolkit';
import {assertError} from './support/assertions.js';
import {getWrongCode} from './support/codes.js';
import {createPopulatedAccount} from './support/populated_account.js';
import {openHttpStream} from './support/sync_backends.js';
import {readAllRows} from './support/tables.js';
import {createEmail, startTestServer} from './support/test_server.js';

const app = await startTestServer();
after(() => app.close());

const deleteAccount = (user, json) =>
  user.sendRequest('DELETE', '/account', {json});

const readAccountRows = async () =>
  omit(await readAllRows(app.pool), ['rate_limit_counters']);

test('removes every row of the account, and no row of another', async () => {
  await createPopulatedAccount(app);
  const expectedRows = await readAccountRows();
  const {user, link} = await createPopulatedAccount(app);
  const otherDevice = await app.signIn(user);
  const stream = await openHttpStream(app.url, otherDevice.token);
  await stream.readEvent();

  const code = await app.requestCode(user.email);
  assert.equal((await deleteAccount(user, {code})).status, 204);

  assert.deepEqual(await readAccountRows(), expectedRows);
  assert.equal((await stream.readEvent()).type, 'end');
  assert.equal((await app.sendRequest('GET', `/s/${link.id}`)).status, 404);
  assertError(
    await otherDevice.sendRequest('GET', '/account'),
    401,
    'unauthorized',
  );
});

test("needs a fresh code for the account's own address, but not Pro", async () => {
  const user = await app.signIn({isPro: false});
  const [usedCode] = app.sentMessages.at(-1).subject.split(' ');
  assertError(await deleteAccount(user, {code: usedCode}), 401, 'invalid_code');

  const email = createEmail();
  assertError(
    await deleteAccount(user, {email, code: await app.requestCode(email)}),
    401,
    'invalid_code',
  );

  const code = await app.requestCode(user.email);
  assertError(
    await deleteAccount(user, {code: getWrongCode(code)}),
    401,
    'invalid_code',
  );
  assert.equal((await deleteAccount(user, {code})).status, 204);
});
