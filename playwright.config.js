import {defineConfig} from '@playwright/test';
import {E2E_PORT} from './dev/ports.js';
import {DESKTOP, LAUNCH_OPTIONS} from './test/support/chromium.js';

const baseURL = `http://127.0.0.1:${E2E_PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 90_000,
  expect: {timeout: 15_000},
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...DESKTOP,
    baseURL,
    launchOptions: LAUNCH_OPTIONS,
    serviceWorkers: 'block',
  },
  webServer: {
    command: 'node dev/e2e_server.js',
    url: baseURL,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 10_000},
  },
});
