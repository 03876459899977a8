import fs from 'node:fs';
import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {readDeletedItems} from '../../../src/database/deleted_items';
import {readNoteEntries} from '../../../src/database/entries';
import {readNoteSummaries} from '../../../src/database/notes';
import {readZipDirectory} from '../../../src/export/backup/zip_reader';
import {ZipWriter} from '../../../src/export/backup/ZipWriter';
import {writeImport} from '../../../src/export/import/write_import';
import {eraseItem} from '../../../src/stores/deleted/item_actions';
import {deleteNote} from '../../../src/stores/repository/note_deletion';
import {LongTask, TaskCancelledError} from '../../../src/utils/LongTask';
import {createTombstoneFields} from '../../../src/utils/tombstones';
import {createMemoryDevice} from '../../fakes/memory_device';
import {CONTENT_STATEMENTS} from '../../support/database_content';
import {
  buildFiles,
  createBackup,
  importFiles,
  previewImport,
} from '../../support/import_files';
import {BASE_TIME, buildEntries, buildImage} from '../../support/records';

// Contains the signatures at which a streaming zip reader would end the file.
const IMAGE_BYTES = strToU8(
  '\xff\xd8PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06\xff\xd9',
  true,
);

let source, target, entries, image, backupBytes;

const openRepository = async () =>
  (await createMemoryDevice().openRepository()).repository;
const readContent = ({database}) => database.executeBatch(CONTENT_STATEMENTS);
const importBackup = async (repository, bytes = backupBytes) =>
  (await importFiles(repository, {'backup.zip': bytes})).counts;
const readItems = ({database}) =>
  readDeletedItems(database, {cutoffTime: 0, limit: 10});
const readTexts = async ({database}) =>
  (await readNoteEntries(database, entries[0].noteId)).map(
    ({text, images}) => text + '🖼'.repeat(images.length),
  );

async function saveLater(repository, changes) {
  jest.advanceTimersByTime(1000);
  await repository.saveChanges(changes);
}

const mergeEntries = () =>
  saveLater(source, {
    entries: [
      {...entries[0], text: 'first #tag second'},
      {...entries[1], ...createTombstoneFields('merge')},
    ],
    images: [{...image, entryId: entries[0].id}],
  });

async function eraseNote() {
  await deleteNote(source, entries[0].noteId);
  await eraseItem(source, (await readItems(source))[0], new LongTask());
}

beforeEach(async () => {
  [source, target] = [await openRepository(), await openRepository()];
  jest.useFakeTimers({now: BASE_TIME});
  entries = buildEntries(['first #tag', {text: 'second', tzOffsetMin: 345}]);
  image = buildImage(entries[1], {bytes: IMAGE_BYTES.length});
  await source.imageFiles.writeImage(image.id, IMAGE_BYTES);
  await source.saveChanges({entries, images: [image]});
  backupBytes = (await createBackup(source)).bytes;
});

afterEach(() => jest.useRealTimers());

describe('a backup', () => {
  test('restores equal data, and adds nothing the second time', async () => {
    const texts = fc.sample(fc.string({unit: 'binary', maxLength: 60}), {
      seed: 6,
      numRuns: 2100,
    });
    await source.saveChanges({
      entries: buildEntries([...texts, '"\\'.repeat(5000)]),
    });
    const {bytes} = await createBackup(source);
    jest.advanceTimersByTime(1000);
    expect(await importBackup(target, bytes)).toEqual({added: 2103});
    expect(await importBackup(target, bytes)).toEqual({unchanged: 2103});
    expect(await readContent(target)).toEqual(await readContent(source));
    expect(await target.imageFiles.readImage(image.localPath)).toEqual(
      IMAGE_BYTES,
    );
  });

  test('has one readable file per note, under a safe and distinct name', async () => {
    for (const title of ['../Plan', '../plan']) {
      await saveLater(source, {
        entries: buildEntries([{text: title, createdAt: Date.now() + 1}]),
      });
    }
    const files = unzipSync((await createBackup(source)).bytes);
    expect(Object.keys(files)).toEqual([
      `images/${image.id}.jpg`,
      'minuted.json',
      'notes/2027-01-07 first tag.txt',
      'notes/2027-01-07 .. Plan.txt',
      'notes/2027-01-07 .. plan (2).txt',
    ]);
    expect(strFromU8(files['notes/2027-01-07 first tag.txt'])).toBe(
      'Thursday, 7 January 2027\n09:00  first #tag\n14:46  second\n',
    );
  });

  test('includes text that is still waiting for autosave, and reports missing images', async () => {
    source.queueChanges({
      entries: [{...entries[0], text: 'typed'}],
      images: [buildImage(entries[0], {localPath: null})],
    });
    const {bytes, missingImageCount} = await createBackup(source);
    await importBackup(target, bytes);
    expect(missingImageCount).toBe(1);
    expect(await readTexts(target)).toEqual(['typed', 'second🖼']);
  });

  test('includes a merge that happens while it reads', async () => {
    const task = new LongTask();
    jest
      .spyOn(task, 'advance')
      .mockResolvedValue()
      .mockImplementationOnce(mergeEntries);
    await importBackup(target, (await createBackup(source, task)).bytes);
    expect(await readTexts(target)).toEqual(['first #tag second🖼']);
  });

  test('of version 1 still opens', async () => {
    await importBackup(target, fs.readFileSync('test/fixtures/backup_v1.zip'));
    const notes = await readNoteSummaries(target.database);
    expect(notes).toMatchObject([
      {title: '会議の議事録 🙂', entryCount: 1},
      {title: 'Site visit', entryCount: 3},
    ]);
    const noteEntries = await readNoteEntries(target.database, notes[1].id);
    expect(noteEntries).toMatchObject([
      {
        text: 'Site visit',
        createdAt: Date.parse('2027-01-06T22:58:01.250Z'),
        tzOffsetMin: 60,
      },
      {text: '  Crack above the "east" door #repair', images: []},
      {text: '', images: [{width: 16, height: 12}]},
    ]);
    const [{localPath, bytes}] = noteEntries[2].images;
    expect(await target.imageFiles.readImage(localPath)).toHaveLength(bytes);
  });

  test('opens after its directory was zipped again', async () => {
    await importBackup(
      target,
      zipSync({'Minuted backup': unzipSync(backupBytes)}),
    );
    expect(await readContent(target)).toEqual(await readContent(source));
  });

  test('can list more than 65,535 files', async () => {
    const chunks = [];
    const zip = new ZipWriter(chunk => chunks.push(chunk));
    jest.useRealTimers();
    for (let index = 0; index < 65_540; index++) {
      zip.addBytes(String(index), IMAGE_BYTES);
    }
    zip.close();
    const [file] = buildFiles({'large.zip': Buffer.concat(chunks)});
    expect((await readZipDirectory(file)).size).toBe(65_540);
  });
});

describe('an import into changed notes', () => {
  test('keeps newer text', async () => {
    await saveLater(source, {entries: [{...entries[0], text: 'newer'}]});
    expect(await importBackup(source)).toEqual({kept: 1, unchanged: 1});
    expect(await readTexts(source)).toEqual(['newer', 'second🖼']);
  });

  test('replaces older text, and keeps what it replaced as a conflict copy', async () => {
    await importBackup(target);
    await saveLater(target, {entries: [{...entries[0], text: 'older edit'}]});
    await saveLater(source, {
      entries: [
        {...entries[0], text: 'newer edit'},
        {...entries[1], text: 'second, extended'},
      ],
    });
    expect(
      await importBackup(target, (await createBackup(source)).bytes),
    ).toEqual({updated: 2});
    expect(await readTexts(target)).toEqual([
      'newer edit',
      'second, extended🖼',
    ]);
    expect(await readItems(target)).toMatchObject([
      {kind: 'conflict', text: 'older edit'},
    ]);
  });

  test('keeps text that was typed after the preview', async () => {
    await importBackup(target);
    await saveLater(source, {
      entries: entries.map(entry => ({...entry, text: 'from backup'})),
    });
    const {plan} = await previewImport(target, {
      'backup.zip': (await createBackup(source)).bytes,
    });
    await saveLater(target, {entries: [{...entries[0], text: 'saved'}]});
    target.queueChanges({entries: [{...entries[1], text: 'pending'}]});
    await writeImport(plan, {
      repository: target,
      task: new LongTask(),
      onWrite() {},
    });
    expect(await readTexts(target)).toEqual(['saved', 'pending🖼']);
  });

  test('brings back a deleted note with its last text, as a change that wins in sync', async () => {
    await saveLater(source, {entries: [{...entries[0], text: 'newer'}]});
    await deleteNote(source, entries[0].noteId);
    const deletionTime = Date.now();
    expect(await importBackup(source)).toEqual({restored: 2});
    expect(await readTexts(source)).toEqual(['newer', 'second🖼']);
    expect(await readItems(source)).toEqual([]);
    const rows = (await readContent(source)).slice(0, 3).flat();
    expect(rows.filter(row => row.updatedAt > deletionTime)).toHaveLength(4);
  });

  test('brings back a note that was merged and then deleted for good', async () => {
    await mergeEntries();
    await eraseNote();
    await importBackup(source);
    expect(await readTexts(source)).toEqual(['first #tag', 'second🖼']);
    expect(await source.imageFiles.readImage(image.localPath)).toEqual(
      IMAGE_BYTES,
    );
  });

  test('does not repeat merged text, also after its tombstone is purged', async () => {
    await mergeEntries();
    expect(await importBackup(source)).toEqual({kept: 2});
    await source.database.executeQuery(
      'DELETE FROM entries WHERE deletedAt IS NOT NULL',
    );
    expect(await importBackup(source)).toEqual({kept: 2});
    expect(await readTexts(source)).toEqual(['first #tag second🖼']);
  });

  test('replaces a lost image file', async () => {
    await mergeEntries();
    await source.imageFiles.removeImages([image.localPath]);
    await importBackup(source);
    expect(await readTexts(source)).toEqual(['first #tag second🖼']);
    expect(await source.imageFiles.readImage(image.localPath)).toEqual(
      IMAGE_BYTES,
    );
  });

  test('continues after a cancelled import', async () => {
    await source.saveChanges({entries: buildEntries(Array(900).fill('line'))});
    const {bytes} = await createBackup(source);
    const {plan} = await previewImport(target, {'backup.zip': bytes});
    const task = new LongTask();
    await expect(
      writeImport(plan, {
        repository: target,
        task,
        onWrite: () => task.cancel(),
      }),
    ).rejects.toThrow(TaskCancelledError);
    expect(Object.keys(await importBackup(target, bytes))).toEqual([
      'added',
      'unchanged',
    ]);
    expect(await readContent(target)).toEqual(await readContent(source));
  });
});
