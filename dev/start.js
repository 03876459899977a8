import {runExpoCli} from '../scripts/expo_cli.js';
import {prepareWebAssets} from '../scripts/web_assets.js';
import {DatabaseSetupError, ensureDatabase} from './database.js';
import {API_PORT, APP_PORT, INBOX_PORT} from './ports.js';
import {startDevServer} from './server.js';
import {TEST_LOGINS} from './test_logins.js';

const APP_URL = `http://localhost:${APP_PORT}`;

async function startApi() {
  await startDevServer({
    databaseUrl: await ensureDatabase('minuted_dev'),
    publicUrl: APP_URL,
    port: API_PORT,
    inboxPort: INBOX_PORT,
  });
  console.log(`API:   http://127.0.0.1:${API_PORT}`);
  console.log(`Inbox: http://127.0.0.1:${INBOX_PORT}`);
  console.log('Test logins (their codes arrive in the inbox):');
  for (const {email, description} of TEST_LOGINS) {
    console.log(`  ${email.padEnd(21)}${description}`);
  }
}

process.once('SIGINT', () => process.exit());
process.once('SIGTERM', () => process.exit());

await prepareWebAssets(import.meta.dirname);
console.log(`App:   ${APP_URL}`);
try {
  await startApi();
} catch (error) {
  if (error.code === 'EADDRINUSE') {
    console.error(`Port ${error.port} is in use. Free it or set DEV_PORT.`);
    process.exit(1);
  }
  if (!(error instanceof DatabaseSetupError)) {
    throw error;
  }
  console.log(`${error.message} Until then, only the free features work.`);
}
await runExpoCli([
  'start',
  '--localhost',
  `--port=${APP_PORT}`,
  import.meta.dirname,
]);
