import {createMailer} from '../server/auth/mailer.js';
import {readConfig} from '../server/config.js';
import {createServer} from '../server/create_server.js';
import {migrateDatabase} from '../server/database/migrate.js';
import {createVerifiers} from '../server/purchases/verifiers.js';
import {DEV_ENVIRONMENT} from './environment.js';
import {fakeVerifier} from './fake_verifier.js';
import {startInbox} from './inbox.js';
import {DEV_SIGN_IN_LIMITS, installTestLogins} from './test_logins.js';

/** Starts the server on loopback with a mail inbox, the fake store and the test logins. */
export async function startDevServer({
  databaseUrl,
  publicUrl,
  port,
  inboxPort,
  webDirectory,
}) {
  await migrateDatabase(databaseUrl);
  const inbox = await startInbox(inboxPort);
  const config = readConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: publicUrl,
    SMTP_URL: inbox.smtpUrl,
  });
  const server = await createServer({
    config,
    mailer: createMailer(config.smtpUrl),
    verifiers: {...(await createVerifiers(config)), fake: fakeVerifier},
    signInLimits: DEV_SIGN_IN_LIMITS,
    webDirectory,
  });
  server.addHook('onClose', () => inbox.close());
  await installTestLogins(server.pool);
  await server.listen({host: '127.0.0.1', port});
  return server;
}
