import fs from 'node:fs';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {prepareImport} from '../../../src/export/import/prepare_import';
import {LongTask} from '../../../src/utils/LongTask';
import {createMemoryDevice} from '../../fakes/memory_device';
import {CONTENT_STATEMENTS} from '../../support/database_content';
import {
  buildFiles,
  importFiles,
  previewImport,
} from '../../support/import_files';

const BACKUP_BYTES = new Uint8Array(
  fs.readFileSync('test/fixtures/backup_v1.zip'),
);
const FILES = unzipSync(BACKUP_BYTES);
const JSON_TEXT = strFromU8(FILES['minuted.json']);
const IMAGE_PATH = Object.keys(FILES).find(path => path.endsWith('.jpg'));

const replaceInJson = (pattern, replacement) =>
  zipSync({
    ...FILES,
    'minuted.json': strToU8(JSON_TEXT.replace(pattern, replacement)),
  });

/** Returns a backup whose central directory declares `size` as the expanded size of the JSON. */
function declareJsonSize(size) {
  const bytes = Buffer.from(zipSync({'minuted.json': FILES['minuted.json']}));
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

let repository;

const readRows = async () =>
  (await repository.database.executeBatch(CONTENT_STATEMENTS)).flat();

beforeAll(async () => {
  ({repository} = await createMemoryDevice().openRepository());
});

test.each([
  ['it is empty', ''],
  ['it is not a zip file', '<html>'],
  ['it is incomplete', BACKUP_BYTES.slice(0, -30)],
  ['not a Minuted backup', zipSync({'2027-01-07.md': strToU8('- 09:00 a')})],
  ['newer version of Minuted', replaceInJson('"version":1', '"version":2')],
  ['not valid JSON', replaceInJson('"notes":', '')],
  [
    'entry 1 of note 1 has an invalid text',
    replaceInJson('Site visit', 'x'.repeat(10_001)),
  ],
  ['has an invalid sortKey', replaceInJson('"sortKey":"', '"sortKey":"0')],
  ['has an invalid images.0.id', replaceInJson('"images":[{"id":"', '$&../')],
  ['is used twice', replaceInJson(/\n.*Site visit.*/, '$&$&')],
  ['.jpg is missing', zipSync({'minuted.json': FILES['minuted.json']})],
  [
    'over the limit of 700 KB',
    zipSync({...FILES, [IMAGE_PATH]: new Uint8Array(700_001)}),
  ],
  [
    'expand to 300 MB, which is over the limit of 100 MB',
    declareJsonSize(300e6),
  ],
  ['minuted.json is corrupted', declareJsonSize(10)],
])('refuses a backup with "%s", and writes nothing', async (cause, content) => {
  await expect(
    importFiles(repository, {'backup.zip': content}),
  ).rejects.toMatchObject({
    explanation: expect.stringContaining(cause),
    fileName: 'backup.zip',
  });
  expect(await readRows()).toEqual([]);
  expect(await repository.imageFiles.listImages()).toEqual([]);
});

test.each([
  ['backup.zip', 4.1e9, 'limit of 4 GB', BACKUP_BYTES],
  ['journal.txt', 26e6, 'up to 25 MB of text, and this is 26 MB', 'text'],
])(
  'refuses %s of %d bytes after reading its signature only',
  async (name, size, cause, content) => {
    const [file] = buildFiles({[name]: content});
    const readBytes = jest.fn(file.readBytes);
    await expect(
      prepareImport([{name, size, readBytes}], {
        repository,
        task: new LongTask(),
      }),
    ).rejects.toMatchObject({
      explanation: expect.stringContaining(cause),
    });
    expect(readBytes.mock.calls).toEqual([[0, 4]]);
  },
);

test('either refuses a backup with one changed byte or reads the same data', async () => {
  async function readData(bytes) {
    const {plan} = await previewImport(repository, {'backup.zip': bytes});
    const images = plan.changes.flatMap(change => change.images);
    return JSON.stringify([
      plan.changes,
      await Promise.all(images.map(image => image.readBytes())),
    ]);
  }
  const outcomes = new Set();
  for (let index = 0; index < BACKUP_BYTES.length; index += 3) {
    const bytes = BACKUP_BYTES.slice();
    bytes[index] += 85;
    outcomes.add(await readData(bytes).catch(error => error.name));
  }
  expect(outcomes).toEqual(
    new Set(['FileError', await readData(BACKUP_BYTES)]),
  );
});

test.each([
  [
    'ambiguous: it could be 1 February 2027 or 2 January 2027',
    'j.txt',
    '\n[01/02/2027 09:00] a',
    2,
  ],
  [
    'ambiguous',
    'j.txt',
    '[13/01/2027 09:00] a\n[01/13/2027 09:00] b\n[01/02/2027 09:00] c',
    3,
  ],
  ['ambiguous', '01-02-2027.md', '- 09:00 a', undefined],
  ['but the file name says', '2027-01-08.md', '# 2027-01-06\n- 09:00 a', 1],
  ['not a real date', 'j.txt', '[2027-02-30 09:00] a', 1],
  ['not between 1900 and 2099', 'j.txt', '[0207-02-03 09:00] a', 1],
  ['not a real time', 'j.txt', '[2027-01-07 25:00] a', 1],
  [
    'cannot be read',
    'j.txt',
    '[2027-01-06 09:00] a\n[7 Janury 2027 09:00] b',
    2,
  ],
  [
    'cannot be read',
    'a.txt',
    '6 January 2027\n09:00  a\nThursday, 7 January\n09:00  b',
    3,
  ],
  ['time but no date', 'notes.md', '# Notes\n- 09:00 a', 2],
  [
    'no timestamps',
    'a.txt',
    'Thursday, 7 January 2027\n10:30 dentist\nsecond',
    undefined,
  ],
  [
    'elapsed times',
    'a.txt',
    'Thursday, 7 January 2027\n+0:00:00  a\n+0:04:09  b',
    undefined,
  ],
  ['No dates or times', 'a.txt', 'milk\neggs', undefined],
  [
    'UTF-8',
    'j.txt',
    Buffer.from('[2027-01-07 09:00] café au lait', 'latin1'),
    undefined,
  ],
  ['UTF-8', 'j.txt', Buffer.from('[2027-01-07 09:00] a', 'utf16le'), undefined],
  ['250,000 lines', 'j.txt', 'a\n'.repeat(250_001), undefined],
])(
  'refuses a file with "%s" (%s), and writes nothing',
  async (cause, fileName, content, lineNumber) => {
    await expect(
      importFiles(repository, {
        '2027-01-07.md': '- 09:15 valid',
        [fileName]: content,
      }),
    ).rejects.toMatchObject({
      explanation: expect.stringContaining(cause),
      fileName,
      lineNumber,
    });
    expect(await readRows()).toEqual([]);
  },
);
