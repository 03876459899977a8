import {readNoteEntries} from '../../../src/database/entries';
import {readNoteSummaries} from '../../../src/database/notes';
import {
  deleteNote,
  reconcileNoteRow,
  undoNoteDeletion,
} from '../../../src/stores/repository/note_deletion';
import {createTombstoneFields} from '../../../src/utils/tombstones';
import {createMemoryDevice} from '../../fakes/memory_device';
import {BASE_TIME, buildEntries, buildImage} from '../../support/records';

let device, repository, services, database, entries;

const readTexts = async () =>
  (await readNoteEntries(database, entries[0].noteId)).map(({text}) => text);
const readRow = async (table, id) =>
  (await database.executeQuery(`SELECT * FROM ${table} WHERE id = ?`, [id]))[0];
const buildEdit = text => ({entries: [{...entries[0], text}]});

beforeEach(async () => {
  device = createMemoryDevice();
  ({repository, services, database} = await device.openRepository());
  jest.useFakeTimers({now: BASE_TIME});
  entries = buildEntries(['first #Bug', 'second']);
  await repository.saveChanges({entries});
});

afterEach(() => jest.useRealTimers());

describe('local writes', () => {
  test('store the note, tags, search rows and outbox rows', async () => {
    await repository.saveChanges(buildEdit('call Dentist #todo'));
    const [tags, matches, outbox] = await database.executeBatch([
      {sql: 'SELECT tag FROM entry_tags'},
      {sql: "SELECT rowid FROM search_index('den OR fir')"},
      {sql: 'SELECT entity, op FROM outbox ORDER BY id'},
    ]);
    expect(tags).toEqual([{tag: 'todo'}]);
    expect(matches).toHaveLength(1);
    expect(outbox.map(row => row.entity)).toEqual(['note', 'entry', 'entry']);
    expect((await readRow('notes', entries[0].noteId)).rev).toBe(1);
  });

  test('never reuse the rowid of a purged note', async () => {
    const [purgedNote] = await database.executeQuery(
      'DELETE FROM notes RETURNING insertionId',
    );
    await repository.saveChanges({entries: buildEntries(['new'])});
    expect(
      await database.executeQuery('SELECT id FROM notes WHERE rowid > ?', [
        purgedNote.insertionId,
      ]),
    ).toHaveLength(1);
  });

  test('advance the version when the clock moves back', async () => {
    await database.executeQuery('UPDATE entries SET dirty = 0');
    const cleanRow = await readRow('entries', entries[0].id);
    jest.setSystemTime(BASE_TIME - 5000);
    await repository.saveChanges(buildEdit('a'));
    await repository.saveChanges(buildEdit('b'));
    expect(await readRow('entries', entries[0].id)).toMatchObject({
      updatedAt: BASE_TIME + 2,
      rev: 3,
      dirty: 1,
      baseVersionId: cleanRow.versionId,
    });
  });

  test('are idempotent when a batch is resent', async () => {
    const executeBatch = jest.spyOn(database, 'executeBatch');
    await repository.saveChanges(buildEdit('old #stale'));
    await repository.saveChanges(buildEdit('new'));
    const row = await readRow('entries', entries[0].id);
    await database.executeBatch(executeBatch.mock.calls[0][0]);
    await database.executeBatch(executeBatch.mock.calls[1][0]);
    expect(await readRow('entries', entries[0].id)).toEqual(row);
    expect(await database.executeQuery('SELECT * FROM entry_tags')).toEqual([]);
  });

  test('keep text that the writer has not read as a conflict copy', async () => {
    const otherTab = await device.openRepository();
    const [entry] = await readNoteEntries(database, entries[0].noteId);
    await otherTab.repository.saveChanges({
      entries: [{...entry, text: 'other'}],
    });
    await repository.saveChanges({entries: [{...entry, text: 'own'}]});
    expect(await readTexts()).toEqual(['own', 'second']);
    expect(
      await database.executeQuery(
        "SELECT id, text, conflictSourceId FROM entries WHERE deletionReason = 'conflict'",
      ),
    ).toEqual([
      {
        id: expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
        text: 'other',
        conflictSourceId: entry.id,
      },
    ]);
  });

  test('notify this tab and the others', async () => {
    const otherTab = await device.openRepository();
    const events = [];
    otherTab.repository.subscribe(event => events.push(event));
    repository.subscribe(event => events.push(event));
    await repository.saveChanges(buildEdit('a'));
    const ids = {noteIds: [entries[0].noteId], entryIds: [entries[0].id]};
    expect(events).toMatchObject([
      {source: 'tab', ...ids},
      {source: 'local', ...ids},
    ]);
  });
});

describe('autosave', () => {
  test('writes within 300 ms during continuous typing', async () => {
    for (let length = 1; length <= 20; length++) {
      repository.queueChanges(buildEdit('x'.repeat(length)));
      await jest.advanceTimersByTimeAsync(100);
      if (length >= 3) {
        expect((await readTexts())[0]).toContain('x'.repeat(length - 2));
      }
    }
  });

  test('announces whether it stored a tombstone or a conflict copy', async () => {
    const otherTab = await device.openRepository();
    await otherTab.repository.saveChanges(buildEdit('first #Bug, unread'));
    const values = [];
    repository.subscribe(({hasDeletions}) => values.push(hasDeletions));
    for (const fields of [
      {text: 'a'},
      {text: 'b'},
      createTombstoneFields('user'),
    ]) {
      repository.queueChanges({entries: [{...entries[0], ...fields}]});
      await repository.flush();
    }
    expect(values).toEqual([true, false, true]);
  });

  test('reports a failed write and retries it', async () => {
    database.writeError = new Error('SQLITE_FULL');
    repository.queueChanges(buildEdit('kept'));
    expect(await repository.flush()).toBe(false);
    expect(repository.hasSaveFailed).toBe(true);
    database.writeError = null;
    await jest.advanceTimersByTimeAsync(1000);
    expect(repository.hasSaveFailed).toBe(false);
    expect(await readTexts()).toEqual(['kept', 'second']);
  });

  test.each([
    ['went to the background', () => services.lifecycle.emit('background')],
    [
      'waited 300 ms for the database',
      () => jest.advanceTimersByTimeAsync(300),
    ],
  ])('replays the changes of an instance that %s', async (_name, trigger) => {
    jest
      .spyOn(database, 'executeBatch')
      .mockReturnValueOnce(new Promise(() => {}));
    repository.queueChanges(buildEdit('unsaved'));
    await trigger();
    await jest.advanceTimersByTimeAsync(0);
    expect(await readTexts()).toEqual(['first #Bug', 'second']);
    await device.openRepository();
    expect(await readTexts()).toEqual(['unsaved', 'second']);
    expect(services.recoveryStorage.getKeys()).toEqual([]);
  });

  test('removes its recovery log after a successful write', async () => {
    repository.queueChanges(buildEdit('saved'));
    services.lifecycle.emit('background');
    expect(services.recoveryStorage.getKeys()).toHaveLength(1);
    await repository.flush();
    expect(services.recoveryStorage.getKeys()).toEqual([]);
  });
});

describe('note summaries and deletion', () => {
  test('list notes by last entry time, with title and entry count', async () => {
    const [later] = buildEntries([{text: 'later', createdAt: BASE_TIME + 1}]);
    await repository.saveChanges({entries: [later]});
    expect(await readNoteSummaries(database)).toMatchObject([
      {title: 'first #Bug', entryCount: 2, lastEntryAt: BASE_TIME + 60_000},
      {title: 'later', entryCount: 1},
    ]);
    await repository.saveChanges({
      entries: [{...entries[1], ...createTombstoneFields('user')}],
    });
    expect(await readNoteSummaries(database)).toMatchObject([
      {title: 'later'},
      {entryCount: 1, lastEntryAt: BASE_TIME},
    ]);
  });

  test('display a deleted entry that has a live image, without text', async () => {
    await repository.saveChanges({
      entries: [{...entries[0], ...createTombstoneFields('user')}],
      images: [buildImage(entries[0])],
    });
    expect(await readTexts()).toEqual(['', 'second']);
    expect(await readNoteSummaries(database)).toMatchObject([
      {title: 'second', entryCount: 2},
    ]);
  });

  test('restore images but not merged entries on undo', async () => {
    const {noteId} = entries[0];
    const image = buildImage(entries[0]);
    await repository.saveChanges({
      entries: [{...entries[1], ...createTombstoneFields('merge')}],
      images: [image],
    });
    const deletedRecords = await deleteNote(repository, noteId);
    expect(await readNoteSummaries(database)).toEqual([]);
    await undoNoteDeletion(repository, deletedRecords);
    expect(await readNoteEntries(database, noteId)).toMatchObject([
      {...entries[0], images: [image]},
    ]);
    expect((await readRow('notes', noteId)).deletedAt).toBeNull();
  });

  test('insert the deleted text on undo if a pull replaced it', async () => {
    const deletedRecords = await deleteNote(repository, entries[0].noteId);
    await database.executeQuery(
      "UPDATE entries SET text = 'remote', deletedAt = NULL WHERE id = ?",
      [entries[1].id],
    );
    await undoNoteDeletion(repository, deletedRecords);
    expect((await readTexts()).sort()).toEqual([
      'first #Bug',
      'remote',
      'second',
    ]);
  });

  test('tombstone a note only when it has no entries left', async () => {
    const {noteId} = entries[0];
    await reconcileNoteRow(repository, noteId);
    expect((await readRow('notes', noteId)).rev).toBe(1);
    const fields = createTombstoneFields('empty');
    repository.queueChanges({
      entries: entries.map(entry => ({...entry, ...fields})),
    });
    await reconcileNoteRow(repository, noteId);
    expect((await readRow('notes', noteId)).deletionReason).toBe('empty');
  });
});
