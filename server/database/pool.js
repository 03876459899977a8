import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 60_000;

// SQLSTATE classes 08, 53 and 57, and socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
// `pg` raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded|Query read timeout)/;

export const getConnectionOptions = databaseUrl => ({
  connectionString: databaseUrl,
  application_name: 'minuted',
  connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  keepAlive: true,
});

/** Creates a pool that returns `bigint` columns as numbers. */
export function createPool({databaseUrl, databasePoolSize}, log) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...getConnectionOptions(databaseUrl),
    max: databasePoolSize,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    types,
  });
  // An unhandled `error` event ends the process. The pool emits it for idle clients only;
  // a checked-out client also reports the failure by rejecting its queries.
  pool.on('error', error =>
    log.warn({err: error}, 'Idle database connection failed'),
  );
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/** Runs `callback(client)` in a transaction. `mode` is appended to `BEGIN`. */
export async function runTransaction(pool, callback, {mode = ''} = {}) {
  const client = await pool.connect();
  let rollbackError;
  try {
    await client.query(`BEGIN ${mode}`);
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(cause => (rollbackError = cause));
    throw error;
  } finally {
    client.release(rollbackError);
  }
}

export function isDatabaseUnavailable(error) {
  return (
    UNAVAILABLE_CODE_PATTERN.test(error.code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}
