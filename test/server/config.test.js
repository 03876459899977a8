import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {parseEnv} from 'node:util';
import {readConfig} from '../../server/config.js';
import {createVerifiers} from '../../server/purchases/verifiers.js';
import {createAppleSigner} from './support/apple_store.js';
import {createTemporaryDirectory} from './support/files.js';
import {generateKeys} from './support/signing.js';
import {TEST_ENVIRONMENT} from './support/test_server.js';

const VALID_ENVIRONMENT = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: 'postgres://database.example/minuted',
};

function getInvalidNames(environment) {
  try {
    readConfig(environment);
    return [];
  } catch (error) {
    assert.equal(error.name, 'ConfigError');
    assert.doesNotMatch(error.message, /hunter2/);
    return error.message.match(/(?<=^ {2})\w+/gm);
  }
}

test('has no default for a secret or an address, nor has .env.example', () => {
  const example = parseEnv(
    fs.readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'),
  );
  for (const environment of [{}, example]) {
    assert.deepEqual(getInvalidNames(environment), [
      'DATABASE_URL',
      'AUTH_SECRET',
      'SMTP_URL',
      'MAIL_FROM',
      'PUBLIC_URL',
    ]);
  }
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://user:hunter2@database.example'],
  ['AUTH_SECRET', 'hunter2'],
  ['SMTP_URL', 'user:hunter2@smtp.example'],
  ['MAIL_FROM', 'Minuted'],
  ['PUBLIC_URL', 'minuted.example'],
  ['PUBLIC_URL', 'http://minuted.example'],
  ['PUBLIC_URL', 'https://minuted.example/app'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, true'],
]) {
  test(`refuses ${name}=${value}`, () => {
    assert.deepEqual(getInvalidNames({...VALID_ENVIRONMENT, [name]: value}), [
      name,
    ]);
  });
}

test('accepts a sender whose domain is a local host name', () => {
  const environment = {...VALID_ENVIRONMENT, MAIL_FROM: 'minuted@localhost'};
  assert.deepEqual(getInvalidNames(environment), []);
});

test('refuses a partly configured store', () => {
  assert.deepEqual(
    getInvalidNames({
      ...VALID_ENVIRONMENT,
      GOOGLE_SERVICE_ACCOUNT_FILE: 'missing.json',
    }),
    [
      'GOOGLE_PACKAGE_NAME',
      'GOOGLE_SERVICE_ACCOUNT_FILE',
      'GOOGLE_PUSH_ACCOUNT_EMAIL',
    ],
  );
});

test('creates both verifiers from their credential files', async () => {
  const {rootCertificate, signPayload} = createAppleSigner();
  const {privateKey} = generateKeys('ec');
  const directory = createTemporaryDirectory({
    'key.p8': privateKey,
    'root.cer': rootCertificate,
    'account.json': JSON.stringify({
      client_email: 'server@project.example',
      private_key: privateKey,
    }),
  });
  const {apple, google} = await createVerifiers(
    readConfig({
      ...VALID_ENVIRONMENT,
      APPLE_BUNDLE_ID: 'app.minuted',
      APPLE_APP_ID: '1234',
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_PRIVATE_KEY_FILE: path.join(directory, 'key.p8'),
      APPLE_ROOT_CERTIFICATE_FILES: path.join(directory, 'root.cer'),
      GOOGLE_PACKAGE_NAME: 'app.minuted',
      GOOGLE_SERVICE_ACCOUNT_FILE: path.join(directory, 'account.json'),
      GOOGLE_PUSH_ACCOUNT_EMAIL: 'push@project.example',
    }),
  );
  const receipt = signPayload({
    bundleId: 'app.minuted',
    environment: 'Production',
    originalTransactionId: '1',
  });
  assert.deepEqual(await apple.parseReceipt(receipt), {
    purchaseId: '1',
    isSandbox: false,
  });
  assert.equal(google.authClient.email, 'server@project.example');
  assert.equal(
    google.config.pushAudience,
    'https://minuted.example/purchases/notifications/google',
  );
});
