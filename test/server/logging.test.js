import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {assertError} from './support/assertions.js';
import {createPopulatedAccount} from './support/populated_account.js';
import {buildEntry, buildNote} from './support/sync_records.js';
import {startTestServer} from './support/test_server.js';

const lines = [];
const app = await startTestServer({
  environment: {LOG_LEVEL: 'info'},
  logStream: {write: line => lines.push(JSON.parse(line))},
});
beforeEach(() => lines.splice(0));
after(() => app.close());

function assertNotLogged(...secrets) {
  for (const secret of secrets) {
    assert.doesNotMatch(JSON.stringify(lines), new RegExp(`\\b${secret}\\b`));
  }
}

test('logs route patterns, without addresses, codes, tokens, text or link ids', async () => {
  const {user, entry, link} = await createPopulatedAccount(app);
  for (const path of [
    `/s/${link.id}`,
    `/s/${link.id}/unknown`,
    `/s/${link.id}%zz`,
    `/links/${link.id}`,
    '/tags/diagnosis',
    '/search?query=diagnosis',
  ]) {
    await user.sendRequest('GET', path);
  }
  await user.sendRequest('POST', '/sync/push', {
    body: '{"text": diagnosis}',
    headers: {'content-type': 'application/json'},
  });

  assert.ok(
    lines.some(({route, status}) => route === '/s/:id' && status === 200),
  );
  const [code] = app.sentMessages[0].subject.split(' ');
  assertNotLogged(
    user.email,
    code,
    user.token,
    entry.text,
    link.id,
    'diagnosis',
    '127.0.0.1',
  );
});

test('logs and answers a database error without the row that it quotes', async () => {
  const user = await app.signIn();
  await app.pool.query(
    'ALTER TABLE entries ADD CHECK (text::integer > 0) NOT VALID',
  );
  const note = buildNote();
  const entry = buildEntry(note, {text: 'diagnosis\n    at clinic'});
  const response = await user.sendRequest('POST', '/sync/push', {
    json: {records: {notes: [note], entries: [entry]}},
  });

  assertError(response, 500, 'internal_error');
  assert.equal(response.body.message, 'Internal server error');
  const {err: error} = lines.find(line => line.err);
  assert.equal(error.code, '22P02');
  assert.match(error.stack, /server\/sync\//);
  assertNotLogged('diagnosis', 'clinic');
});

test('omits the message of an error that is logged alone, and of its cause', () => {
  const error = new Error('diagnosis', {cause: new TypeError('clinic')});
  app.server.log.error(error);
  app.server.log.child({}).warn({err: error});
  assert.deepEqual(
    lines.map(line => line.err.cause.type),
    ['TypeError', 'TypeError'],
  );
  assertNotLogged('diagnosis', 'clinic');
});
