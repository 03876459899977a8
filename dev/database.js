import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {getConnectionOptions} from '../server/database/pool.js';

const ADMIN_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432';
const DUPLICATE_DATABASE_CODE = '42P04';

export class DatabaseSetupError extends Error {
  name = 'DatabaseSetupError';
}

async function executeAdminStatement(sql) {
  const client = new pg.Client(getConnectionOptions(ADMIN_URL));
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates database `name`, if absent, on the server of DATABASE_URL and returns its URL. */
export async function ensureDatabase(name) {
  try {
    await executeAdminStatement(`CREATE DATABASE ${name}`);
  } catch (error) {
    if (error.code !== DUPLICATE_DATABASE_CODE) {
      throw new DatabaseSetupError(
        `PostgreSQL is unavailable (${error.message || error.code}). Start it or set DATABASE_URL.`,
      );
    }
  }
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return url.href;
}

export async function createTemporaryDatabase() {
  const name = `minuted_test_${randomBytes(8).toString('hex')}`;
  return {
    databaseUrl: await ensureDatabase(name),
    dropDatabase: () =>
      executeAdminStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
