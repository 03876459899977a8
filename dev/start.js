import {runExpoCli} from '../scripts/expo_cli.js';
import {prepareWebAssets} from '../scripts/web_assets.js';
import {APP_PORT} from './ports.js';

process.once('SIGINT', () => process.exit());
process.once('SIGTERM', () => process.exit());

await prepareWebAssets(import.meta.dirname);
console.log(`App: http://localhost:${APP_PORT}`);
await runExpoCli([
  'start',
  '--localhost',
  `--port=${APP_PORT}`,
  import.meta.dirname,
]);
