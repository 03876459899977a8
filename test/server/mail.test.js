import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {startInbox} from '../../dev/inbox.js';
import {SIGN_IN_LIMITS} from '../../server/auth/limits.js';
import {createMailer} from '../../server/auth/mailer.js';
import {assertError} from './support/assertions.js';
import {verifyCode} from './support/codes.js';
import {startTestServer} from './support/test_server.js';

const sendCode = (app, email) =>
  app.sendRequest('POST', '/auth/code', {json: {email}});

test('delivers the code over SMTP in the subject, the text and the HTML', async t => {
  const inbox = await startInbox(0);
  const app = await startTestServer({mailer: createMailer(inbox.smtpUrl)});
  t.after(() => Promise.all([app.close(), inbox.close()]));

  assert.equal((await sendCode(app, 'Writer@Example.com')).status, 204);
  const [{to, from, code, subject, text, html}] = inbox.messages;
  assert.deepEqual(
    [to, from],
    ['writer@example.com', '"Minuted" <hello@minuted.example>'],
  );
  assert.equal(subject, `${code} is your Minuted code`);
  for (const content of [text, html]) {
    assert.match(content, new RegExp(`${code}.*expires in 10 minutes`, 's'));
  }
  assert.match(html, /<img src="data:image\/png/);
  assert.equal((await verifyCode(app, to, code)).status, 200);
});

test('tells a rejected address from a mail outage, and logs neither address', async t => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, session, callback) =>
      callback(
        Object.assign(new Error(`Cannot deliver to ${address}`), {
          responseCode: address.startsWith('unknown') ? 550 : 451,
        }),
      ),
  }).listen(0, '127.0.0.1');
  await once(smtpServer, 'listening');
  let log = '';
  const app = await startTestServer({
    mailer: createMailer(`smtp://127.0.0.1:${smtpServer.address().port}`),
    signInLimits: SIGN_IN_LIMITS,
    logStream: {write: line => (log += line)},
  });
  t.after(() => Promise.all([app.close(), smtpServer.close()]));

  assertError(
    await sendCode(app, 'unknown@example.com'),
    400,
    'email_rejected',
  );
  // An outage does not count against the limit.
  for (let index = 0; index <= SIGN_IN_LIMITS.sendsPerEmail.max; index++) {
    assertError(
      await sendCode(app, 'writer@example.com'),
      503,
      'email_unavailable',
    );
  }
  assert.match(log, /EENVELOPE/);
  assert.doesNotMatch(log, /example\.com/);
});

test('accepts a self-signed certificate from a loopback mail server only', async t => {
  // Without `key` and `cert`, smtp-server offers STARTTLS with its own self-signed certificate.
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
  }).listen(0, '127.0.0.1');
  await once(smtpServer, 'listening');
  t.after(() => smtpServer.close());

  const mailer = createMailer(`smtp://127.0.0.1:${smtpServer.address().port}`);
  assert.equal(await mailer.verify(), true);
  assert.notEqual(
    createMailer('smtp://mail.example:587').options.tls?.rejectUnauthorized,
    false,
  );
});

test('requires TLS for a remote mail server, unless its URL opts out', () => {
  for (const [smtpUrl, expected] of [
    ['smtp://mail.example:587', true],
    ['smtp://mail.example:25?requireTLS=false', false],
    ['smtp://localhost:25', false],
  ]) {
    assert.equal(createMailer(smtpUrl).options.requireTLS, expected);
  }
});
