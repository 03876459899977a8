import {DAY_MS} from '../../../common/time';
import {readStoredRecords} from '../../../src/database/records';
import {NoteEditor} from '../../../src/stores/editor/NoteEditor';
import {createTombstoneFields} from '../../../src/utils/tombstones';
import {
  buildLines,
  describePage,
  getTexts,
  openEditor,
  openNote,
  openStore,
  placeCaret,
  pressBackspace,
  readStoredTexts,
  saveNote,
  typeText,
} from '../../support/editor_model';
import {BASE_TIME} from '../../support/records';

const failCalls = (store, method) =>
  jest
    .spyOn(store.repository.database, method)
    .mockRejectedValue(new Error('Storage is unavailable'));

describe('opening', () => {
  test('reads one page, and the others on request', async () => {
    const lines = buildLines(1500);
    const {editor} = await openNote(lines);
    expect(getTexts(editor)).toEqual([...lines.slice(-100), '']);
    await editor.loader.loadPage(-1);
    await editor.loader.loadPage(-1);
    expect(getTexts(editor)).toEqual([...lines, '']);
    expect(editor.window.hasMore(-1)).toBe(false);
  });

  test('at an entry reads its surroundings, and edits at their edge keep the order', async () => {
    const store = await openStore();
    const lines = buildLines(600);
    const {noteId, entries} = await saveNote(store, lines);
    const targetEntryId = entries[200].id;
    const editor = await openEditor(store, {noteId, targetEntryId});
    expect(getTexts(editor)).toEqual(lines.slice(100, 301));
    expect(editor.highlightedEntryId).toBe(targetEntryId);
    expect(editor.editedRow).toBeNull();

    placeCaret(editor, 200, 8);
    typeText(editor, '\nbelow');
    placeCaret(editor, 0, 0);
    editor.replaceText({start: 0, end: 0, text: 'above\n'});
    lines.splice(301, 0, 'below');
    lines.splice(100, 0, 'above');
    await editor.moveCaretToEdge(1);
    await editor.moveCaretToEdge(-1);
    expect(getTexts(editor)).toEqual([...lines, '']);
    expect(await readStoredTexts(editor)).toEqual(lines);
  });

  test('at an entry that is gone shows the end', async () => {
    const {editor} = await openNote(['A'], {targetEntryId: 'deleted'});
    expect(getTexts(editor)).toEqual(['A', '']);
  });

  test.each([0, -DAY_MS])(
    'keeps text typed before the first page arrives (clock offset %i ms)',
    async clockOffsetMs => {
      const store = await openStore();
      const {noteId} = await saveNote(store, ['A', 'B']);
      jest.setSystemTime(BASE_TIME + 1000 + clockOffsetMs);
      const editor = new NoteEditor(store, {noteId});
      const opening = editor.open();
      typeText(editor, 'C\nD');
      await opening;
      typeText(editor, '!');
      expect(getTexts(editor)).toEqual(['A', 'B', 'C', 'D!']);
      expect(await readStoredTexts(editor)).toEqual(getTexts(editor));
    },
  );

  test('can be retried after a failed read', async () => {
    const store = await openStore();
    const {noteId} = await saveNote(store, ['A']);
    const failure = failCalls(store, 'executeQuery');
    const editor = await openEditor(store, {noteId});
    expect(editor.loader.status).toBe('failed');
    failure.mockRestore();
    await editor.loader.loadFirstPage();
    expect(getTexts(editor)).toEqual(['A', '']);
  });

  test('shows edits that could not be saved yet', async () => {
    const {editor, store, noteId} = await openNote([
      'A',
      {text: 'B', imageCount: 1},
    ]);
    failCalls(store, 'executeBatch');
    typeText(editor, 'C');
    placeCaret(editor, 1, 0);
    pressBackspace(editor);
    await editor.close();
    const reopened = await openEditor(store, {noteId});
    expect(describePage(reopened)).toEqual(['09:00 A B*', '09:00 C', '|']);
  });
});

describe('closing', () => {
  test('removes blank entries, and keeps one that has only an image', async () => {
    const {editor} = await openNote(['A', ' ', {text: '', imageCount: 1}]);
    typeText(editor, '  \nB');
    await editor.close();
    expect(await readStoredTexts(editor)).toEqual(['A', '', 'B']);
  });

  test('lets no late edit reach the database of another account', async () => {
    const {editor, store} = await openNote(['A']);
    await editor.close();
    await store.repository.close();
    await store.repository.open('other');
    typeText(editor, 'late');
    expect(await readStoredTexts(editor)).toEqual([]);
  });

  test('removes a note without entries', async () => {
    const {editor, store, noteId} = await openNote(['A']);
    pressBackspace(editor);
    pressBackspace(editor);
    await editor.close();
    const {notes} = await readStoredRecords(store.repository.database, {
      notes: [{id: noteId}],
    });
    expect(notes).toMatchObject([{deletionReason: 'empty'}]);
  });
});

describe.each([
  ['another tab', store => openStore(store.device)],
  ['a second editor', store => store],
])('a change from %s', (_source, getOtherStore) => {
  async function openTwice(items) {
    const {editor, store, noteId} = await openNote(items);
    const other = await openEditor(await getOtherStore(store), {noteId});
    const deliverChanges = async () => {
      await other.store.repository.flush();
      await editor.loader.waitForReads();
    };
    return {editor, other, deliverChanges};
  }

  test('appears in place, and the caret stays at its character', async () => {
    const {editor, other, deliverChanges} = await openTwice(['abcd']);
    placeCaret(editor, 0, 2);
    typeText(other, 'new');
    placeCaret(other, 0, 0);
    typeText(other, '> ');
    await deliverChanges();
    expect(describePage(editor)).toEqual(['09:00 > ab|cd', '09:00 new', '']);
  });

  test('that removes the active entry leaves the caret on an empty line', async () => {
    const {editor, other, deliverChanges} = await openTwice([
      'A',
      {text: 'B', imageCount: 1},
      'C',
    ]);
    placeCaret(editor, 1, 1);
    placeCaret(other, 1, 0);
    pressBackspace(other);
    await deliverChanges();
    expect(describePage(editor)).toEqual(['09:00 A B*', '|', '09:02 C', '']);
  });

  test('is not reverted by undo', async () => {
    const {editor, other, deliverChanges} = await openTwice(['A']);
    placeCaret(editor, 0, 1);
    typeText(editor, '1');
    await editor.store.repository.flush();
    await other.loader.waitForReads();
    placeCaret(other, 0, 2);
    typeText(other, '2');
    await deliverChanges();
    editor.undo();
    expect(getTexts(editor)).toEqual(['A12', '']);
  });
});

test('unsaved text is never overwritten, and the other version becomes a conflict copy', async () => {
  const {editor, store, entries} = await openNote(['A']);
  const otherTab = await openStore(store.device);
  placeCaret(editor, 0, 1);
  typeText(editor, ' mine');
  await otherTab.repository.saveChanges({
    entries: [{...entries[0], text: 'A theirs'}],
  });
  typeText(editor, '!');
  await editor.loader.waitForReads();
  expect(describePage(editor)).toEqual(['09:00 A mine!|', '']);
  expect(await readStoredTexts(editor)).toEqual(['A mine!']);
  expect(
    await store.repository.database.executeQuery(
      'SELECT text FROM entries WHERE conflictSourceId IS NOT NULL',
    ),
  ).toEqual([{text: 'A theirs'}]);
});

test('a deleted entry with a live image is revived from empty text', async () => {
  const {editor, store, entries} = await openNote([
    {text: 'old', imageCount: 1},
  ]);
  await store.repository.saveChanges({
    entries: [{...entries[0], ...createTombstoneFields('user')}],
  });
  store.repository.publishChange({source: 'sync'});
  await editor.loader.waitForReads();
  placeCaret(editor, 0, 0);
  typeText(editor, 'new');
  expect(describePage(editor)).toEqual(['09:00 new|*', '']);
  expect(await readStoredTexts(editor)).toEqual(['new']);
});

test('changes that arrive together are read with one query', async () => {
  const {editor, store, entries} = await openNote(['A', 'B']);
  const {repository} = store;
  await repository.database.executeQuery(
    'UPDATE entries SET text = lower(text)',
  );
  const executeQuery = jest.spyOn(repository.database, 'executeQuery');
  entries.forEach(({id}) =>
    repository.publishChange({source: 'sync', entryIds: [id]}),
  );
  await editor.loader.waitForReads();
  expect(getTexts(editor)).toEqual(['a', 'b', '']);
  expect(executeQuery).toHaveBeenCalledTimes(1);
});

test('a tap during a jump to the unloaded start cancels the jump', async () => {
  const {editor} = await openNote(buildLines(150));
  const move = editor.moveCaretToEdge(-1);
  placeCaret(editor, 99, 0);
  await move;
  expect(editor.activeRow.text).toBe('line 149');
});
