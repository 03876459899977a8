// Usage: node scripts/build_web.js <project_directory> <output_directory>
import fs from 'node:fs/promises';
import path from 'node:path';
import {generateSW} from 'workbox-build';
import {SERVER_PATH_PATTERN} from '../common/api_paths.js';
import {runExpoCli} from './expo_cli.js';
import {prepareWebAssets} from './web_assets.js';

const [projectDirectory, outputDirectory] = process.argv
  .slice(2)
  .map(argument => path.resolve(argument));

async function addServiceWorker() {
  const htmlPath = path.join(outputDirectory, 'index.html');
  const html = await fs.readFile(htmlPath, 'utf8');
  await fs.writeFile(
    htmlPath,
    html.replace(
      '</body>',
      '<script src="/register_service_worker.js" defer></script></body>',
    ),
  );
  // Without `skipWaiting`, an update activates only after every tab has closed.
  const {warnings} = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{css,html,ico,js,mjs,png,svg,wasm,webmanifest,woff2}'],
    swDest: path.join(outputDirectory, 'service_worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATH_PATTERN],
    maximumFileSizeToCacheInBytes: 10_000_000,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) {
    throw new Error(`The precache is incomplete: ${warnings.join('; ')}`);
  }
}

await prepareWebAssets(projectDirectory);
// Expo CLI requires an output directory inside the project.
const exportDirectory = path.join(projectDirectory, '.expo/web_export');
await runExpoCli([
  'export',
  '--platform=web',
  `--output-dir=${exportDirectory}`,
  projectDirectory,
]);
await fs.rm(outputDirectory, {recursive: true, force: true});
await fs.mkdir(path.dirname(outputDirectory), {recursive: true});
await fs.rename(exportDirectory, outputDirectory);
await addServiceWorker();
