import assert from 'node:assert/strict';
import {test} from 'node:test';
import {omit} from 'es-toolkit';
import {MAX_ENTRY_LENGTH} from '../../common/limits.js';
import {MAX_PUSH_RECORD_COUNTS} from '../../common/sync_schemas.js';
import {BASE_TIME} from '../support/records.js';
import {describeContract} from './support/sync_backends.js';
import {
  buildEntry,
  buildImage,
  buildNote,
  deleteRecord,
  editRecord,
} from './support/sync_records.js';

const LATER = {updatedAt: BASE_TIME + 1000};
const DELETION = {deletedAt: 1, deletionReason: 'user'};
const PERMANENT_DELETION = {deletedAt: 1, deletionReason: 'permanent'};

const omitServerFields = record => omit(record, ['serverUpdatedAt']);

describeContract('POST /sync/push', backend => {
  /** Pushes the versions of `buildVersions(entry)` in order, and describes what is stored. */
  async function pushVersions(buildVersions) {
    const user = await backend.signIn();
    const {entry} = await user.pushNote();
    let response;
    for (const version of buildVersions(entry)) {
      response = await user.pushRecords({entries: [version]});
    }
    const {entries} = await user.pullRecords();
    return {
      status: response.results.entries[0].status,
      text: entries.find(({id}) => id === entry.id).text,
      copies: entries
        .filter(({conflictSourceId}) => conflictSourceId === entry.id)
        .map(({text}) => text),
    };
  }

  test('stores every field unchanged and drops unknown ones', async () => {
    const user = await backend.signIn();
    const note = buildNote({createdAt: -86_400_000});
    const entry = buildEntry(note, {text: `'); "\\u0000" <b>👩‍👩‍👧 会議\t`});

    await user.pushRecords({
      notes: [note],
      entries: [{...entry, dirty: 1, serverUpdatedAt: 1}],
    });

    const {notes, entries} = await user.pullRecords();
    assert.deepEqual(notes.map(omitServerFields), [note]);
    assert.deepEqual(entries.map(omitServerFields), [entry]);
    assert.ok(entries[0].serverUpdatedAt > notes[0].serverUpdatedAt);
  });

  const CONFLICT_CASES = {
    'the later edit wins when it arrives second': [
      [{text: 'early'}, {text: 'late', ...LATER}],
      {status: 'stored', text: 'late', copies: ['early']},
    ],
    'the later edit wins when it arrives first': [
      [
        {text: 'late', ...LATER},
        {text: 'early', rev: 9},
      ],
      {status: 'superseded', text: 'late', copies: ['early']},
    ],
    'the higher rev wins at an equal updatedAt': [
      [{text: 'low'}, {text: 'high', rev: 9}],
      {status: 'stored', text: 'high', copies: ['low']},
    ],
    'the stored version wins at an equal updatedAt and rev': [
      [{text: 'first'}, {text: 'second'}],
      {status: 'superseded', text: 'first', copies: ['second']},
    ],
    'text that the winner contains is not copied': [
      [{text: 'call'}, {text: 'call dentist', ...LATER}],
      {status: 'stored', text: 'call dentist', copies: []},
    ],
    'an edit that loses to a deletion is copied': [
      [{text: 'unseen'}, {deletedAt: 1, deletionReason: 'merge', ...LATER}],
      {status: 'stored', text: 'original', copies: ['unseen']},
    ],
    'a deletion that loses to an edit is not copied': [
      [DELETION, {text: 'kept', ...LATER}],
      {status: 'stored', text: 'kept', copies: []},
    ],
    'a permanent deletion beats a later deletion that arrives second': [
      [PERMANENT_DELETION, {...DELETION, ...LATER}],
      {status: 'superseded', text: '', copies: []},
    ],
    'a permanent deletion beats a later deletion that arrives first': [
      [{...DELETION, ...LATER}, PERMANENT_DELETION],
      {status: 'stored', text: '', copies: []},
    ],
    'a permanent deletion loses to a later edit': [
      [PERMANENT_DELETION, {text: 'kept', ...LATER}],
      {status: 'stored', text: 'kept', copies: []},
    ],
  };
  for (const [title, [edits, expected]] of Object.entries(CONFLICT_CASES)) {
    test(`concurrent edits: ${title}`, async () => {
      const result = await pushVersions(entry =>
        edits.map((fields, index) =>
          editRecord(entry, `device${index}`, fields),
        ),
      );
      assert.deepEqual(result, expected);
    });
  }

  test('makes no copy of a version that the winner was based on', async () => {
    const result = await pushVersions(entry => {
      const first = editRecord(entry, 'phone', {text: 'first'});
      return [first, editRecord(first, 'laptop', {text: 'second'}), first];
    });
    assert.deepEqual(result, {
      status: 'superseded',
      text: 'second',
      copies: [],
    });
  });

  test('makes no copy after a lost response to the same instance', async () => {
    const result = await pushVersions(entry => [
      editRecord(entry, 'phone', {text: 'first', versionId: 'phone:9'}),
      editRecord(entry, 'phone', {
        text: 'next',
        versionId: 'phone:10',
        ...LATER,
      }),
    ]);
    assert.deepEqual(result, {status: 'stored', text: 'next', copies: []});
  });

  test('a retry neither duplicates a copy nor reverts its restoration', async () => {
    const user = await backend.signIn();
    const {entry} = await user.pushNote();
    const loser = editRecord(entry, 'phone', {text: 'loser'});
    const winner = editRecord(entry, 'laptop', {text: 'winner', ...LATER});
    await user.pushRecords({entries: [winner]});
    await user.pushRecords({entries: [loser]});
    const copy = (await user.pullRecords()).entries.at(-1);
    assert.equal(copy.deletionReason, 'conflict');
    const restoredCopy = editRecord(omitServerFields(copy), 'laptop', {
      deletedAt: null,
      conflictSourceId: null,
    });
    await user.pushRecords({entries: [restoredCopy]});

    await user.pushRecords({entries: [loser]});

    const {entries} = await user.pullRecords();
    assert.deepEqual(entries.map(omitServerFields), [restoredCopy, winner]);
  });

  test('pullRequired tells whether the push wrote anything that the device lacks', async () => {
    const user = await backend.signIn();
    const {entry, cursor} = await user.pushNote();
    const pushEdit = (instanceId, fields) =>
      user.pushRecords({entries: [editRecord(entry, instanceId, fields)]});

    const first = await pushEdit('laptop', {text: 'winner', ...LATER});
    const second = await pushEdit('phone', {text: 'loser'});

    assert.deepEqual(
      [first.previousCursor, first.pullRequired],
      [cursor, false],
    );
    assert.equal(second.pullRequired, true);
    const {entries} = await user.pullRecords(second.previousCursor);
    assert.deepEqual(
      entries.map(({text}) => text),
      ['winner', 'loser'],
    );
  });

  test('resends the deleted entry that holds the winning version of an image', async () => {
    const user = await backend.signIn();
    const {note, image} = await user.pushNote();
    const upperEntry = deleteRecord(buildEntry(note), 'laptop');
    const {latestCursor} = await user.pushRecords({
      entries: [upperEntry],
      images: [editRecord(image, 'laptop', {entryId: upperEntry.id, ...LATER})],
    });

    await user.pushRecords({images: [deleteRecord(image, 'phone')]});

    const {entries} = await user.pullRecords(latestCursor);
    assert.deepEqual(entries.map(omitServerFields), [upperEntry]);
  });

  test('inserts absent parents, and resends stored tombstones unchanged', async () => {
    const user = await backend.signIn();
    const note = buildNote();
    const tombstone = deleteRecord(note, 'laptop');
    const {latestCursor} = await user.pushRecords({notes: [tombstone]});
    const entry = buildEntry(note);

    await user.pushRecords(
      {images: [buildImage(entry)]},
      {notes: [{...note, ...LATER}], entries: [entry]},
    );

    const {notes, entries, images} = await user.pullRecords(latestCursor);
    assert.deepEqual(notes.map(omitServerFields), [tombstone]);
    assert.deepEqual(entries.map(omitServerFields), [entry]);
    assert.equal(images[0].noteId, note.id);
  });

  test('rejects invalid records one by one and stores the others', async () => {
    const user = await backend.signIn();
    const note = buildNote();
    const validEntry = buildEntry(note, {text: 'x'.repeat(MAX_ENTRY_LENGTH)});
    const cases = [
      [{text: '😀'.repeat(MAX_ENTRY_LENGTH / 2 + 1)}, 'invalid_text'],
      [{text: 'a\0b'}, 'invalid_text'],
      [{text: 'a\ud83d'}, 'invalid_text'],
      [{id: '../notes'}, 'invalid_id'],
      [{createdAt: 1e16}, 'invalid_createdAt'],
      [{rev: 1.5}, 'invalid_rev'],
      [{tzOffsetMin: 2 ** 31}, 'invalid_tzOffsetMin'],
      [{sortKey: '~'}, 'invalid_sortKey'],
      [{versionId: undefined}, 'invalid_versionId'],
      [{noteId: buildNote().id}, 'missing_parent'],
      [{id: validEntry.id}, 'duplicate_id'],
    ];

    const {results} = await user.pushRecords({
      notes: [note],
      entries: [
        validEntry,
        ...cases.map(([fields]) => buildEntry(note, fields)),
      ],
    });

    assert.deepEqual(
      results.entries.map(({status, error}) => error ?? status),
      ['stored', ...cases.map(([, error]) => error)],
    );
    const {entries} = await user.pullRecords();
    assert.deepEqual(entries.map(omitServerFields), [validEntry]);
  });

  test('refuses a malformed or oversized batch with 400', async () => {
    const user = await backend.signIn();
    const notes = Array.from({length: MAX_PUSH_RECORD_COUNTS.notes + 1}, () =>
      buildNote(),
    );
    for (const json of [[], {records: {notes: [null]}}, {records: {notes}}]) {
      const {status} = await user.sendRequest('POST', '/sync/push', {json});
      assert.equal(status, 400);
    }
    assert.deepEqual((await user.pullRecords()).notes, []);
  });

  test('keeps no text of a permanently deleted entry', async () => {
    const result = await pushVersions(entry => [
      deleteRecord(entry, 'phone', {deletionReason: 'permanent'}),
    ]);
    assert.deepEqual(result, {status: 'stored', text: '', copies: []});
  });

  test('keeps the text of an entry that was imported after its permanent deletion, then deleted', async () => {
    const result = await pushVersions(entry => {
      const tombstone = editRecord(entry, 'phone', PERMANENT_DELETION);
      return [tombstone, deleteRecord(tombstone, 'laptop', {text: 'imported'})];
    });
    assert.deepEqual(result, {status: 'stored', text: 'imported', copies: []});
  });
});
