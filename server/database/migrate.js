import path from 'node:path';
import {runner} from 'node-pg-migrate';
import {getConnectionOptions} from './pool.js';

/** Applies pending migrations atomically and returns their names. Concurrent callers wait. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl: getConnectionOptions(databaseUrl),
    dir: path.join(import.meta.dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map(migration => migration.name);
}
