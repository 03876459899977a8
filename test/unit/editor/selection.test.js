import {DAY_MS} from '../../../common/time';
import {readStoredRecords} from '../../../src/database/records';
import {
  buildLines,
  describePage,
  getTexts,
  openNote,
  openStore,
  placeCaret,
  readStoredEntries,
  readStoredTexts,
  typeText,
} from '../../support/editor_model';
import {BASE_TIME} from '../../support/records';

function selectRows(editor, rowIndices) {
  rowIndices.forEach(index =>
    editor.selection.toggleRow(editor.window.rows[index]),
  );
}

async function pressToastUndo(editor) {
  await editor.store.toasts.toast.action.onPress();
  await editor.loader.waitForReads();
}

test('copies in page order, with times and a date line per day', async () => {
  const {editor, store} = await openNote([
    'A',
    'B',
    {text: 'C', createdAt: BASE_TIME + DAY_MS},
  ]);
  selectRows(editor, [2, 0, 3]);
  await editor.selection.copyEntries();
  expect(store.services.clipboard.writeText).toHaveBeenCalledWith(
    'Thursday, 7 January 2027\n09:00  A\n\nFriday, 8 January 2027\n09:00  C',
  );
});

test('a cut that the clipboard refuses deletes nothing', async () => {
  const {editor, store} = await openNote(['A']);
  store.services.clipboard.writeText.mockRejectedValue(new Error('Denied'));
  selectRows(editor, [0]);
  await editor.selection.cutEntries();
  expect(await readStoredTexts(editor)).toEqual(['A']);
  expect(store.toasts.toast.message).toBe('Copy failed, try again');
});

test('a command right after Select all includes the unloaded entries', async () => {
  const lines = buildLines(1500);
  const {editor, store} = await openNote(lines);
  editor.selection.selectAll();
  await editor.selection.cutEntries();
  const [[text]] = store.services.clipboard.writeText.mock.calls;
  expect(text.match(/^\d\d:\d\d {2}line/gm)).toHaveLength(1500);
  expect(await readStoredTexts(editor)).toEqual([]);
  await pressToastUndo(editor);
  expect(await readStoredTexts(editor)).toEqual(lines);
});

test('a deletion tombstones entries and images in one batch', async () => {
  const {editor, store, entries, images} = await openNote([
    'A',
    {text: 'B', imageCount: 1},
    'C',
  ]);
  placeCaret(editor, 0, 1);
  selectRows(editor, [0, 1]);
  editor.selection.deleteEntries();
  expect(describePage(editor)).toEqual(['09:02 |C', '']);
  await store.repository.flush();
  const stored = await readStoredRecords(store.repository.database, {
    entries: entries.slice(0, 2),
    images,
  });
  const {deletionBatchId} = stored.images[0];
  expect([...stored.entries, ...stored.images]).toMatchObject(
    Array(3).fill({deletionReason: 'user', deletionBatchId}),
  );
});

describe('Undo in the toast', () => {
  async function deleteTwoEntries() {
    const note = await openNote(['A', {text: 'B', imageCount: 1}]);
    selectRows(note.editor, [0, 1]);
    note.editor.selection.deleteEntries();
    return note;
  }

  test('keeps text typed since the deletion', async () => {
    const {editor} = await deleteTwoEntries();
    jest.advanceTimersByTime(1000);
    typeText(editor, 'new');
    await pressToastUndo(editor);
    expect(describePage(editor)).toEqual(['09:00 A', '09:01 B*', '09:00 new|']);
  });

  test('revives the note after the editor has closed', async () => {
    const {editor, store, noteId} = await deleteTwoEntries();
    await editor.close();
    await pressToastUndo(editor);
    const {notes} = await readStoredRecords(store.repository.database, {
      notes: [{id: noteId}],
    });
    expect(notes).toMatchObject([{deletedAt: null}]);
    expect(await readStoredEntries(editor)).toHaveLength(2);
  });

  test('adds the text as a new entry if its tombstone was replaced', async () => {
    const {editor, store, entries} = await deleteTwoEntries();
    await store.repository.flush();
    const otherTab = await openStore(store.device);
    await otherTab.repository.saveChanges({
      entries: [{...entries[0], text: 'rewritten'}],
    });
    await pressToastUndo(editor);
    expect(getTexts(editor)).toEqual(['rewritten', 'A', 'B', '']);
  });
});
