import {ConfigError} from './config.js';
import {isDatabaseUnavailable} from './database/pool.js';

// SQLSTATE classes of a wrong password and of an unknown database.
const CONNECTION_REFUSAL_PATTERN = /^(28|3D)/;

function describeError(error) {
  if (error instanceof ConfigError) {
    return error.message;
  }
  if (error.syscall === 'listen') {
    return `Cannot listen on HOST and PORT: ${error.message}`;
  }
  if (
    isDatabaseUnavailable(error) ||
    CONNECTION_REFUSAL_PATTERN.test(error.code)
  ) {
    return `Cannot connect to DATABASE_URL: ${error.message || error.code}`;
  }
  return error.stack;
}

/** Runs an entry point. On failure it names the setting at fault and exits with code 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    process.stderr.write(`${describeError(error)}\n`, () => process.exit(1));
  }
}
