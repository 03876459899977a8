import fs from 'node:fs/promises';
import path from 'node:path';
import {FONT_WEIGHTS, FONTS} from '../common/fonts.js';
import {ROOT_DIRECTORY} from './expo_cli.js';

const PUBLIC_DIRECTORY = path.join(ROOT_DIRECTORY, 'public');
const GENERATED_DIRECTORY = path.join(PUBLIC_DIRECTORY, 'generated');

const resolvePackagePath = relativePath =>
  path.join(ROOT_DIRECTORY, 'node_modules', relativePath);

/** Copies SQLite for the database worker, because Metro cannot bundle it. */
function copySqlite() {
  return fs.cp(
    resolvePackagePath('@sqlite.org/sqlite-wasm/dist'),
    path.join(GENERATED_DIRECTORY, 'sqlite'),
    {recursive: true, filter: source => !/(node\.mjs|\.mts)$/.test(source)},
  );
}

async function copyFonts() {
  const stylesheets = [];
  for (const {id} of Object.values(FONTS)) {
    const fontDirectory = resolvePackagePath(`@fontsource/${id}`);
    const copyFile = (source, target = source) =>
      fs.cp(
        path.join(fontDirectory, source),
        path.join(GENERATED_DIRECTORY, 'fonts', target),
      );
    await copyFile('LICENSE', `${id}-license.txt`);
    for (const weight of FONT_WEIGHTS) {
      const css = await fs.readFile(
        path.join(fontDirectory, `${weight}.css`),
        'utf8',
      );
      for (const [file] of css.matchAll(/files\/[\w-]+\.woff2/g)) {
        await copyFile(file);
      }
      stylesheets.push(css);
    }
  }
  await fs.writeFile(
    path.join(GENERATED_DIRECTORY, 'fonts/fonts.css'),
    stylesheets.join('\n'),
  );
}

/** Fills `public/generated` and gives the Expo project in `projectDirectory` its `public/`. */
export async function prepareWebAssets(projectDirectory) {
  await fs.rm(GENERATED_DIRECTORY, {recursive: true, force: true});
  await Promise.all([copySqlite(), copyFonts()]);
  const projectPublicDirectory = path.resolve(projectDirectory, 'public');
  if (projectPublicDirectory !== PUBLIC_DIRECTORY) {
    // Expo CLI rejects a symbolic link here.
    await fs.rm(projectPublicDirectory, {recursive: true, force: true});
    await fs.cp(PUBLIC_DIRECTORY, projectPublicDirectory, {recursive: true});
  }
}
