import {randomUUID} from 'node:crypto';
import {PRODUCT_IDS} from '../../../common/products.js';
import {DAY_MS} from '../../../common/time.js';
import {createTemporaryDatabase} from '../../../dev/database.js';
import {DEV_ENVIRONMENT} from '../../../dev/environment.js';
import {fakeVerifier} from '../../../dev/fake_verifier.js';
import {DEV_SIGN_IN_LIMITS} from '../../../dev/test_logins.js';
import {readConfig} from '../../../server/config.js';
import {createServer} from '../../../server/create_server.js';
import {migrateDatabase} from '../../../server/database/migrate.js';
import {createVerifiers} from '../../../server/purchases/verifiers.js';

export const TEST_ENVIRONMENT = {
  ...DEV_ENVIRONMENT,
  PUBLIC_URL: 'https://minuted.example',
  // Never contacted: a test that sends mail passes a mailer or the address of its own inbox.
  SMTP_URL: 'smtp://127.0.0.1:1',
};

export const createEmail = () => `user-${randomUUID()}@example.com`;

/** Returns `{status, headers, body}`; `body` is parsed JSON, text or a Buffer, by content type. */
export async function sendHttpRequest(
  method,
  url,
  {token, json, body = JSON.stringify(json), headers} = {},
) {
  const response = await fetch(url, {
    method,
    body,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(json !== undefined && {'content-type': 'application/json'}),
      ...headers,
    },
  });
  const contentType = response.headers.get('content-type') ?? '';
  let content = Buffer.from(await response.arrayBuffer());
  if (contentType.includes('json') && content.length > 0) {
    content = JSON.parse(content);
  } else if (/^text|javascript/.test(contentType)) {
    content = content.toString();
  }
  return {status: response.status, headers: response.headers, body: content};
}

/**
 * Starts the server on a free loopback port and, unless `databaseUrl` is given, on a new
 * database that `close` drops. Other options override the dependencies of `createServer`.
 */
export async function startTestServer({
  databaseUrl: sharedDatabaseUrl,
  environment,
  verifiers,
  ...dependencies
} = {}) {
  const {databaseUrl, dropDatabase} = sharedDatabaseUrl
    ? {databaseUrl: sharedDatabaseUrl}
    : await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);
  const config = readConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    ...environment,
  });
  const sentMessages = [];
  const server = await createServer({
    config,
    mailer: {sendMail: async message => sentMessages.push(message)},
    verifiers: {
      ...(await createVerifiers(config)),
      fake: fakeVerifier,
      ...verifiers,
    },
    signInLimits: DEV_SIGN_IN_LIMITS,
    ...dependencies,
  });
  const url = await server.listen({host: '127.0.0.1', port: 0});
  const sendRequest = (method, path, options) =>
    sendHttpRequest(method, url + path, options);

  async function requestCode(email) {
    await sendRequest('POST', '/auth/code', {json: {email}});
    const {subject} = sentMessages.findLast(message => message.to === email);
    return subject.match(/\d{6}/)[0];
  }

  /** Signs in over HTTP. The result's `sendRequest` sends the new token. */
  async function signIn({email = createEmail(), isPro = true} = {}) {
    const {body: session} = await sendRequest('POST', '/auth/verify', {
      json: {email, code: await requestCode(email)},
    });
    const user = {
      ...session,
      sendRequest: (method, path, options) =>
        sendRequest(method, path, {token: session.token, ...options}),
      /** Renews Pro or, with a past `expiresAt`, lapses it. */
      async setProExpiry(expiresAt) {
        const receipt = JSON.stringify({
          purchaseId: email,
          productId: PRODUCT_IDS[0],
          expiresAt,
        });
        const {body} = await user.sendRequest('POST', '/purchases', {
          json: {store: 'fake', receipt},
        });
        Object.assign(user, body);
      },
    };
    if (isPro) {
      await user.setProExpiry(Date.now() + 365 * DAY_MS);
    }
    return user;
  }

  return {
    server,
    url,
    databaseUrl,
    pool: server.pool,
    sentMessages,
    sendRequest,
    requestCode,
    signIn,
    async close() {
      await server.close();
      await dropDatabase?.();
    },
  };
}
