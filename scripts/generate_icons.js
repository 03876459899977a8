// Draws the app icons, splash image and favicon from `common/mark.js`. The output is committed.
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {MARK} from '../common/mark.js';
import {ROOT_DIRECTORY} from './expo_cli.js';

// Launchers mask an adaptive icon to its central two thirds.
const ADAPTIVE_SCALE = 0.62;

const PNG_ICONS = {
  'assets/icon.png': {size: 1024, radius: 0},
  'assets/adaptive_icon.png': {size: 1024, fill: 'none', scale: ADAPTIVE_SCALE},
  'assets/splash.png': {size: 512},
  'public/icons/apple_touch_icon.png': {size: 180, radius: 0},
  'public/icons/icon_192.png': {size: 192},
  'public/icons/icon_512.png': {size: 512},
  'public/icons/maskable_512.png': {size: 512, radius: 0, scale: 0.85},
};

function buildSvg({
  size,
  radius = MARK.radius,
  fill = MARK.background,
  scale = 1,
}) {
  const offset = (MARK.size * (1 - scale)) / 2;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${MARK.size} ${MARK.size}">`,
    `<rect width="${MARK.size}" height="${MARK.size}" rx="${radius}" fill="${fill}"/>`,
    `<g stroke="${MARK.foreground}" stroke-linecap="round" transform="translate(${offset} ${offset}) scale(${scale})">`,
    ...MARK.strokes.map(
      stroke => `<path d="${stroke.path}" stroke-width="${stroke.width}"/>`,
    ),
    '</g></svg>\n',
  ].join('');
}

process.chdir(ROOT_DIRECTORY);
for (const [filePath, options] of Object.entries(PNG_ICONS)) {
  await fs.mkdir(path.dirname(filePath), {recursive: true});
  await sharp(Buffer.from(buildSvg(options))).toFile(filePath);
}
await fs.writeFile('public/icons/favicon.svg', buildSvg({size: MARK.size}));
