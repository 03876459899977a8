// Inspects the output of `npm run build`, `npm run build:dev` and `npm run build:native`.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';

const HERMES_MAGIC = 'c61fbc03c103191f';
const DEVELOPMENT_MARKERS = ['createFakeBilling', 'loadSampleNotes'];
const TEST_LOGIN_PATTERN = /(pro|free)\w*@example\.com/;

function readBundles(directory) {
  const bundles = fs
    .readdirSync(directory, {recursive: true})
    .filter(fileName => /\.(hbc|js)$/.test(fileName))
    .map(fileName => fs.readFileSync(path.join(directory, fileName)));
  assert.notEqual(bundles.length, 0, `${directory} holds no bundle`);
  return Buffer.concat(bundles);
}

const findMarkers = bytes =>
  DEVELOPMENT_MARKERS.filter(marker => bytes.includes(marker));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle is Hermes bytecode`, () => {
    const bytes = readBundles(`dist/native/_expo/static/js/${platform}`);
    assert.equal(bytes.toString('hex', 0, 8), HERMES_MAGIC);
  });
}

test('the dev build holds every development marker', () => {
  assert.deepEqual(findMarkers(readBundles('dist/dev')), DEVELOPMENT_MARKERS);
});

for (const directory of ['dist/web', 'dist/native']) {
  test(`${directory} holds no fake, sample note or test login`, () => {
    const bytes = readBundles(directory);
    assert.deepEqual(findMarkers(bytes), []);
    assert.equal(
      bytes.toString('latin1').match(TEST_LOGIN_PATTERN)?.[0],
      undefined,
    );
  });
}
