import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import readline from 'node:readline';
import {TEST_ENVIRONMENT} from './test_server.js';

const resolveEntryPoint = fileName =>
  path.join(import.meta.dirname, '../../../server', fileName);

/** Runs an entry point of server/ to its end, with only the variables of `env`. */
export function runEntryPoint(fileName, env) {
  return new Promise(resolve =>
    execFile(
      process.execPath,
      [resolveEntryPoint(fileName)],
      {env},
      (error, stdout, stderr) =>
        resolve({exitCode: error?.code ?? 0, stdout, stderr}),
    ),
  );
}

/** Starts the production entry point on a free port. `environment` must hold DATABASE_URL. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, [resolveEntryPoint('index.js')], {
    env: {...TEST_ENVIRONMENT, PORT: '0', ...environment, LOG_LEVEL: 'info'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'close').then(([exitCode]) => exitCode);
  const url = await new Promise((resolve, reject) => {
    readline.createInterface(child.stdout).on('line', line => {
      const match = line.match(/listening at (http[^"]+)/);
      if (match) {
        resolve(match[1]);
      }
    });
    exitPromise.then(exitCode =>
      reject(new Error(`The server exited with code ${exitCode}`)),
    );
  });
  return {
    url,
    child,
    /** Resolves to the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitPromise;
    },
  };
}
