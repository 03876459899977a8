import fs from 'node:fs';
import path from 'node:path';
import {createMailer} from './auth/mailer.js';
import {readConfig} from './config.js';
import {createServer} from './create_server.js';
import {migrateDatabase} from './database/migrate.js';
import {handleShutdownSignals} from './http/shutdown.js';
import {createVerifiers} from './purchases/verifiers.js';
import {runCommand} from './run_command.js';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../dist/web');

await runCommand(async () => {
  const config = readConfig(process.env);
  const migrations = await migrateDatabase(config.databaseUrl);
  const hasWebClient = fs.existsSync(WEB_DIRECTORY);
  const server = await createServer({
    config,
    mailer: createMailer(config.smtpUrl),
    verifiers: await createVerifiers(config),
    webDirectory: hasWebClient ? WEB_DIRECTORY : undefined,
  });

  server.log.info({migrations}, 'Database migrated');
  if (!hasWebClient) {
    server.log.warn('dist/web is missing; run `npm run build` to serve it');
  }
  for (const store of ['apple', 'google'].filter(name => !config[name])) {
    server.log.warn({store}, 'Store not configured; its purchases get 503');
  }
  // Node's default report would print the error's message and properties unredacted.
  process.on('uncaughtException', error => {
    server.log.fatal({err: error}, 'Uncaught exception');
    process.exit(1);
  });
  handleShutdownSignals(() => server.close());
  await server.listen({host: config.host, port: config.port});
});
