import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {test} from 'node:test';

const readText = filePath => fs.readFileSync(filePath, 'utf8');

const NATIVE_PACKAGES = Object.keys(
  JSON.parse(readText('package.json')).dependencies,
).filter(name => fs.existsSync(`node_modules/${name}/android`));

function runAutolinking(command, platform) {
  const args = [
    'expo-modules-autolinking',
    command,
    '--json',
    `--platform=${platform}`,
  ];
  return JSON.parse(execFileSync('npx', ['--no', '--', ...args]));
}

for (const [platform, modulePlatform] of [
  ['ios', 'apple'],
  ['android', 'android'],
]) {
  test(`autolinking finds every native dependency on ${platform}`, () => {
    const linkedNames = [
      ...runAutolinking('resolve', modulePlatform).modules.map(
        ({packageName}) => packageName,
      ),
      ...Object.keys(
        runAutolinking('react-native-config', platform).dependencies,
      ),
    ];
    const expectedNames = [...NATIVE_PACKAGES, ...fs.readdirSync('modules')];
    assert.deepEqual(
      expectedNames.filter(name => !linkedNames.includes(name)),
      [],
    );
  });
}

test('the Android manifests request network and billing permissions only', () => {
  const elements = [
    'android/app/src/main/AndroidManifest.xml',
    'modules/store-billing/android/src/main/AndroidManifest.xml',
    ...NATIVE_PACKAGES.map(
      name => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
    ),
  ]
    .filter(filePath => fs.existsSync(filePath))
    .flatMap(
      filePath => readText(filePath).match(/<uses-permission[^>]+>/g) ?? [],
    );
  const getName = element => element.match(/android:name="[\w.]+\.(\w+)"/)[1];
  const removedNames = elements
    .filter(element => element.includes('tools:node="remove"'))
    .map(getName);
  assert.deepEqual(
    new Set(elements.map(getName).filter(name => !removedNames.includes(name))),
    new Set(['ACCESS_NETWORK_STATE', 'BILLING', 'INTERNET']),
  );
});
