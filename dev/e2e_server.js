import path from 'node:path';
import {handleShutdownSignals} from '../server/http/shutdown.js';
import {createTemporaryDatabase} from './database.js';
import {E2E_INBOX_PORT, E2E_PORT} from './ports.js';
import {startDevServer} from './server.js';

const {databaseUrl, dropDatabase} = await createTemporaryDatabase();
try {
  const server = await startDevServer({
    databaseUrl,
    publicUrl: `http://127.0.0.1:${E2E_PORT}`,
    port: E2E_PORT,
    inboxPort: E2E_INBOX_PORT,
    webDirectory: path.join(import.meta.dirname, '../dist/dev'),
  });
  handleShutdownSignals(() => server.close().finally(dropDatabase));
} catch (error) {
  await dropDatabase();
  throw error;
}
