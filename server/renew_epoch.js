// Run after restoring a database backup, before any server process starts.
import {formatCount} from '../common/plural.js';
import {renewEpochs} from './account/users.js';
import {readDatabaseConfig} from './config.js';
import {createPool, runTransaction} from './database/pool.js';
import {runCommand} from './run_command.js';

await runCommand(async () => {
  const pool = createPool(readDatabaseConfig(process.env), console);
  const userCount = await runTransaction(pool, async client => {
    // The backup holds tokens that were revoked and codes that were used after it was taken.
    await client.query('TRUNCATE sessions, sign_in_codes');
    return renewEpochs(client);
  });
  await pool.end();
  process.stdout.write(
    `Renewed the epoch of ${formatCount(userCount, 'account')} and signed out every device.\n`,
  );
});
