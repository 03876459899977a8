import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(import.meta.dirname);

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo CLI without contacting Expo's services. Rejects on a non-zero exit code. */
export async function runExpoCli(args, env = {}) {
  const child = spawn(process.execPath, [CLI_PATH, ...args], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      ...env,
    },
  });
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo ${args[0]} exited with code ${exitCode}`);
  }
}
