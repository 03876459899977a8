// The fixtures were written by the release that introduced each format. Never regenerate them.
import fs from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {readNoteEntries} from '../../../src/database/entries';
import {readNoteSummaries} from '../../../src/database/notes';
import {createMemoryDevice} from '../../fakes/memory_device';
import recoveryLog from '../../fixtures/recovery_v1.json';
import {BASE_TIME} from '../../support/records';
import {searchTexts} from '../../support/search_results';

const createReleasedDevice = () =>
  createMemoryDevice({
    databaseBytes: gunzipSync(
      fs.readFileSync('test/fixtures/database_v4.db.gz'),
    ),
  });

test('opens a version 4 database whole', async () => {
  const {database} = await createReleasedDevice().openRepository();
  const notes = await readNoteSummaries(database);
  expect(notes).toMatchObject([
    {title: 'Café planning #Budget', entryCount: 3},
  ]);
  expect(await readNoteEntries(database, notes[0].id)).toMatchObject([
    {text: 'Café planning #Budget', createdAt: BASE_TIME, tzOffsetMin: 0},
    {text: '  明天开会 👩‍💻', createdAt: BASE_TIME + 60_000, tzOffsetMin: -600},
    {
      text: '',
      images: [
        {width: 800, height: 600, localPath: expect.stringMatching(/\.jpg$/)},
      ],
    },
  ]);
  expect(await searchTexts(database, 'cafe')).toEqual([
    'Café planning #Budget',
  ]);
  expect(
    await database.executeBatch([
      {sql: 'SELECT tag FROM entry_tags'},
      {
        sql: 'SELECT text, deletionReason FROM entries WHERE NOT isVisible ORDER BY text',
      },
      {sql: 'SELECT count(*) AS rowCount FROM outbox'},
    ]),
  ).toEqual([
    [{tag: 'budget'}],
    [
      {text: 'deleted note', deletionReason: 'user'},
      {text: 'merged away', deletionReason: 'merge'},
    ],
    [{rowCount: 8}],
  ]);
});

test('gives a migrated database the schema of a new one', async () => {
  const readSchema = async device =>
    (await device.openRepository()).database.executeQuery(
      'SELECT name, sql FROM sqlite_schema ORDER BY name',
    );
  expect(await readSchema(createReleasedDevice())).toEqual(
    await readSchema(createMemoryDevice()),
  );
});

test('replays a version 1 recovery log', async () => {
  const device = createReleasedDevice();
  device
    .createServices()
    .recoveryStorage.setItem(
      recoveryLog.key,
      JSON.stringify(recoveryLog.value),
    );
  const {database} = await device.openRepository();
  expect(await searchTexts(database, 'cafe')).toEqual([
    'Café planning #Budget, unsaved',
  ]);
});
