import {MAX_ENTRY_LENGTH} from '../../../common/limits';
import {DAY_MS, HOUR_MS} from '../../../common/time';
import {
  attachImages,
  removeImage,
} from '../../../src/stores/editor/image_edits';
import {
  buildLines,
  describePage,
  getEntries,
  getTexts,
  insertText,
  openNote,
  placeCaret,
  pressBackspace,
  readStoredEntries,
  readStoredTexts,
  typeText,
} from '../../support/editor_model';
import {BASE_TIME, buildImage} from '../../support/records';

/** Opens a note written from 09:00, at 10:00. */
async function openLater(items, options) {
  const note = await openNote(items, options);
  jest.setSystemTime(BASE_TIME + HOUR_MS);
  return note;
}

const loadImages = count => async () =>
  Array.from({length: count}, () => buildImage({createdAt: Date.now()}));

describe('time', () => {
  test('is set by the first character, not by Enter', async () => {
    const {editor} = await openNote([]);
    typeText(editor, 'one\n');
    jest.setSystemTime(BASE_TIME + HOUR_MS);
    expect(describePage(editor)).toEqual(['09:00 one', '|']);
    typeText(editor, 't');
    jest.setSystemTime(BASE_TIME + 2 * HOUR_MS);
    typeText(editor, 'wo');
    expect(describePage(editor)).toEqual(['09:00 one', '10:00 two|']);
  });

  test('is set by the first image', async () => {
    const {editor} = await openLater([]);
    await attachImages(editor, loadImages(1));
    expect(describePage(editor)).toEqual(['10:00 |*']);
  });

  test('survives erasing and retyping, but not a line left empty', async () => {
    const {editor} = await openLater(['a']);
    placeCaret(editor, 0, 1);
    pressBackspace(editor);
    typeText(editor, 'b');
    expect(describePage(editor)[0]).toBe('09:00 b|');
    pressBackspace(editor);
    jest.setSystemTime(BASE_TIME + 2 * HOUR_MS);
    typeText(editor, 'c');
    expect(describePage(editor)[0]).toBe('11:00 c|');
  });

  test('after midnight only the next entry gets a heading', async () => {
    const {editor} = await openNote([]);
    typeText(editor, 'late');
    jest.setSystemTime(BASE_TIME + DAY_MS);
    typeText(editor, 'r\nearly\nmore');
    const headings = [0, 1, 2].map(index =>
      editor.window.hasDateHeading(index),
    );
    expect(headings).toEqual([true, true, false]);
  });
});

describe('Enter', () => {
  test.each([
    ['inside an entry', 2, ['09:00 ab*', '09:00 |cd', '09:01 z', '']],
    ['at offset 0', 0, ['', '09:00 |abcd*', '09:01 z', '']],
    ['at the end', 4, ['09:00 abcd*', '|', '09:01 z', '']],
  ])('%s', async (_name, offset, expectedPage) => {
    const {editor, entries} = await openLater([
      {text: 'abcd', imageCount: 1},
      'z',
    ]);
    placeCaret(editor, 0, offset);
    insertText(editor, '\n');
    expect(describePage(editor)).toEqual(expectedPage);
    expect((await readStoredEntries(editor))[0].id).toBe(entries[0].id);
  });

  test('on an empty line does nothing', async () => {
    const {editor} = await openNote(['a']);
    typeText(editor, '\n\n');
    expect(describePage(editor)).toEqual(['09:00 a', '|']);
  });

  test('in an entry of images only starts a line below', async () => {
    const {editor} = await openNote([{text: '', imageCount: 1}, 'z']);
    placeCaret(editor, 0, 0);
    insertText(editor, '\n');
    expect(describePage(editor)).toEqual(['09:00 *', '|', '09:01 z', '']);
  });
});

describe('merge', () => {
  test.each([
    [['A', {text: 'B', imageCount: 1}], '09:00 A |B*'],
    [['A', {text: '', imageCount: 1}], '09:00 A|*'],
    [[{text: '', imageCount: 1}, 'B'], '09:00 |B*'],
  ])('by Backspace turns %j into %j', async (items, expectedLine) => {
    const {editor, entries, images} = await openLater(items);
    placeCaret(editor, 1, 0);
    pressBackspace(editor);
    expect(describePage(editor)).toEqual([expectedLine, '']);
    expect(await readStoredEntries(editor)).toMatchObject([
      {id: entries[0].id, images: [{id: images[0].id}]},
    ]);
  });

  test('by Delete leaves the caret where it is', async () => {
    const {editor} = await openLater(['A', 'B']);
    placeCaret(editor, 0, 1);
    editor.mergeEntries(1);
    expect(describePage(editor)).toEqual(['09:00 A| B', '']);
  });

  test('under an empty line removes that line, and in the first entry does nothing', async () => {
    const {editor} = await openLater(['A']);
    placeCaret(editor, 0, 0);
    insertText(editor, '\n');
    pressBackspace(editor);
    pressBackspace(editor);
    expect(describePage(editor)).toEqual(['09:00 |A', '']);
  });

  test.each([
    [['a'.repeat(5000), 'b'.repeat(5000)], '10,000 characters'],
    [
      [
        {text: 'a', imageCount: 6},
        {text: 'b', imageCount: 5},
      ],
      '10 images',
    ],
  ])('beyond a limit is refused (%#)', async (items, limit) => {
    const {editor, store} = await openNote(items);
    placeCaret(editor, 1, 0);
    const page = describePage(editor);
    pressBackspace(editor);
    expect(describePage(editor)).toEqual(page);
    expect(store.toasts.toast.message).toContain(limit);
  });

  test('on touch offers Undo if a different time disappears', async () => {
    const {editor, store} = await openNote(
      ['A', 'B', {text: 'C', createdAt: BASE_TIME + 61_000}],
      {isTouchDevice: true},
    );
    placeCaret(editor, 2, 0);
    pressBackspace(editor);
    expect(store.toasts.toast).toBeNull();
    placeCaret(editor, 1, 0);
    pressBackspace(editor);
    pressBackspace(editor);
    store.toasts.toast.action.onPress();
    expect(describePage(editor)).toEqual(['09:00 A', '09:01 |B C', '']);
  });

  test('withdraws that Undo once new text is typed', async () => {
    const {editor, store} = await openNote(['A', 'B'], {isTouchDevice: true});
    placeCaret(editor, 1, 0);
    pressBackspace(editor);
    typeText(editor, 'x');
    expect(store.toasts.toast).toBeNull();
  });
});

describe('paste', () => {
  test.each([
    [2, 'x\r\n\r\n  y\nz', ['09:00 abx', '10:00   y', '09:00 z|cd']],
    [0, 'x\ny\n', ['10:00 x', '10:00 y', '09:00 |abcd']],
    [4, '\nx\n \ny', ['09:00 abcd', '10:00 x', '10:00 y|']],
  ])(
    'at offset %i of %j is one undo step',
    async (offset, text, expectedPage) => {
      const {editor} = await openLater(['abcd']);
      placeCaret(editor, 0, offset);
      insertText(editor, text);
      expect(describePage(editor)).toEqual([...expectedPage, '']);
      expect(await readStoredTexts(editor)).toEqual(
        getTexts(editor).slice(0, -1),
      );
      editor.undo();
      expect(await readStoredTexts(editor)).toEqual(['abcd']);
    },
  );

  test('continues long text in a new entry without cutting an emoji', async () => {
    const {editor} = await openNote([]);
    const start = 'a'.repeat(MAX_ENTRY_LENGTH - 3);
    insertText(editor, `${start}👩‍👩‍👧 end`);
    expect(getTexts(editor)).toEqual([start, '👩‍👩‍👧 end']);
  });

  test('typing inside a full entry moves the rest down once', async () => {
    const {editor} = await openNote(['a'.repeat(MAX_ENTRY_LENGTH)]);
    placeCaret(editor, 0, 1);
    typeText(editor, 'xyz');
    expect(getTexts(editor).map(text => text.length)).toEqual([4, 9999, 0]);
  });

  test.each([
    ['20,001 lines', buildLines(20_001).join('\n')],
    ['2.1 MB of UTF-8', '語'.repeat(700_000)],
  ])('of %s is refused', async (_name, text) => {
    const {editor, store} = await openNote([]);
    insertText(editor, text);
    expect(getTexts(editor)).toEqual(['']);
    expect(store.toasts.toast.message).toContain('2 MB or 20,000 lines');
  });

  test('of 20,000 lines between two entries keeps their order', async () => {
    const {editor} = await openNote(['first', 'last']);
    const lines = buildLines(20_000);
    placeCaret(editor, 1, 0);
    insertText(editor, `${lines.join('\n')}\n`);
    expect(getTexts(editor)).toEqual(['first', ...lines, 'last', '']);
  });
});

describe('undo', () => {
  test('takes back one run of typing at a time', async () => {
    const {editor} = await openNote([]);
    typeText(editor, 'one');
    jest.advanceTimersByTime(2000);
    typeText(editor, ' two');
    editor.undo();
    expect(describePage(editor)).toEqual(['09:00 one|']);
    editor.undo();
    expect(await readStoredTexts(editor)).toEqual([]);
    editor.redo();
    editor.redo();
    expect(await readStoredTexts(editor)).toEqual(['one two']);
  });

  test('returns the id, time and image of a merged entry', async () => {
    const {editor, entries, images} = await openLater([
      'A',
      {text: 'B', imageCount: 1},
    ]);
    placeCaret(editor, 1, 0);
    pressBackspace(editor);
    await readStoredEntries(editor);
    editor.undo();
    const {id, createdAt} = entries[1];
    expect(await readStoredEntries(editor)).toMatchObject([
      {text: 'A', images: []},
      {id, createdAt, text: 'B', images},
    ]);
  });
});

describe('images', () => {
  test('go to the entry that was active when picking began', async () => {
    const {editor} = await openNote([]);
    typeText(editor, 'A');
    const attachment = attachImages(editor, loadImages(2));
    typeText(editor, '\nB');
    await attachment;
    expect(describePage(editor)).toEqual(['09:00 A**', '09:00 B|']);
  });

  test('go to a new entry if theirs has filled up meanwhile', async () => {
    const {editor} = await openNote([]);
    await Promise.all(
      [6, 5].map(count => attachImages(editor, loadImages(count))),
    );
    expect(getEntries(editor).map(({images}) => images.length)).toEqual([6, 5]);
  });

  test('return on Undo after removal', async () => {
    const {editor, store, images} = await openNote([{text: '', imageCount: 1}]);
    removeImage(editor, images[0]);
    expect(await readStoredEntries(editor)).toEqual([]);
    store.toasts.toast.action.onPress();
    expect(await readStoredEntries(editor)).toMatchObject([{images}]);
  });
});
