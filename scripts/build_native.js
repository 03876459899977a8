import {runExpoCli} from './expo_cli.js';

await runExpoCli([
  'export',
  '--platform=ios',
  '--platform=android',
  '--output-dir=dist/native',
]);
