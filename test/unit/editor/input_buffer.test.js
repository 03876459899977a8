import fc from 'fast-check';
import {InputBuffer} from '../../../src/stores/editor/InputBuffer';
import {NoteEditor} from '../../../src/stores/editor/NoteEditor';
import {createId} from '../../../src/utils/ids';
import {FakeNativeInput} from '../../fakes/native_text_input';
import {
  describePage,
  getTexts,
  openNote,
  openStore,
  placeCaret,
} from '../../support/editor_model';
import {ReferencePage} from '../../support/reference_page';

function connectInput(editor) {
  const input = new FakeNativeInput((text, caretOffset) =>
    buffer.applyChange(text, caretOffset),
  );
  const buffer = new InputBuffer(editor, write => input.queueWrite(write));
  editor.subscribe(() => buffer.synchronize());
  buffer.writeGeneration();
  input.deliverWrites();
  return {input, buffer};
}

function expectInputToShowCaret(input, editor) {
  const {text} = editor.activeRow.entry;
  expect(input.text.split('\n').at(-1)).toBe(text);
  expect(input.text.length - input.selection.end).toBe(
    text.length - editor.caret.end,
  );
}

const typeKeys = text => [...text].map(key => input => input.replaceText(key));
const backspace = input => input.pressBackspace();
const replaceSuffix = (length, text) => input =>
  input.replaceBeforeCaret(length, text);
const replaceAll = text => input =>
  input.replaceText(text, {start: 0, end: input.text.length});

// Each sequence starts at offset 0 of `two`, below `one`.
const SEQUENCES = [
  [
    'deleting the first character',
    [...typeKeys('x'), backspace],
    ['one', 'two'],
  ],
  [
    'emptying a composition',
    [...typeKeys('にほ'), replaceSuffix(2, '')],
    ['one', 'two'],
  ],
  ['deleting a sentinel', [backspace], ['one two']],
  ['typing after a merge', [backspace, ...typeKeys('xy')], ['one xytwo']],
  ['repeated Backspace', [backspace, backspace, backspace], ['ontwo']],
  [
    'Backspace through the marker',
    [...Array(20).fill(backspace), ...typeKeys('x')],
    ['xtwo'],
  ],
  ['Enter after a merge', [backspace, ...typeKeys('x\ny')], ['one x', 'ytwo']],
  [
    'a Japanese conversion',
    [...typeKeys('にほん'), replaceSuffix(3, '日本')],
    ['one', '日本two'],
  ],
  [
    'a Korean syllable',
    [...typeKeys('ㅎ'), replaceSuffix(1, '하'), replaceSuffix(1, '한')],
    ['one', '한two'],
  ],
  [
    'autocorrection with Enter',
    [...typeKeys('teh'), replaceSuffix(3, 'the\n')],
    ['one', 'the', 'two'],
  ],
  [
    'autocorrection after Enter',
    [...typeKeys('teh\n'), replaceSuffix(4, 'the\n')],
    ['one', 'the', 'two'],
  ],
  [
    'Select All, then typing',
    [...typeKeys('a\n'), replaceAll('x'), ...typeKeys('y')],
    ['one', 'a', 'xy'],
  ],
  [
    'Select All, then Backspace',
    [...typeKeys('a\n'), replaceAll('')],
    ['one', 'a', ''],
  ],
  [
    'deleting a word at offset 0',
    [...typeKeys('ab\n'), replaceSuffix(3, '')],
    ['one', 'ab two'],
  ],
  [
    'deleting into a hidden line',
    [...typeKeys('ab\ncd'), replaceSuffix(5, '')],
    ['one', 'ab', 'two'],
  ],
  [
    'a dictation revision of two lines',
    [replaceSuffix(0, 'to\nfor '), replaceSuffix(7, 'Two\nfour ')],
    ['one', 'Two', 'four two'],
  ],
  [
    'a paste with blank lines',
    [replaceSuffix(0, 'a\n\nb\r\nc')],
    ['one', 'a', 'b', 'ctwo'],
  ],
];

describe.each([
  ['applied', ['deliverEvents', 'deliverWrites']],
  ['delayed', ['deliverEvents']],
  ['dropped', []],
])('with writes %s', (_mode, deliveries) => {
  test.each(SEQUENCES)('%s', async (_name, actions, expectedTexts) => {
    const {editor} = await openNote(['one', 'two']);
    placeCaret(editor, 1, 0);
    const {input} = connectInput(editor);
    for (const performAction of actions) {
      performAction(input);
      deliveries.forEach(method => input[method]());
    }
    input.deliverEvents();
    input.deliverWrites();
    expect(getTexts(editor)).toEqual([...expectedTexts, '']);
    expectInputToShowCaret(input, editor);
  });
});

test('typing forward needs no write', async () => {
  const {editor} = await openNote([]);
  const {input} = connectInput(editor);
  typeKeys('one\n\ntwo\nthree').forEach(pressKey => pressKey(input));
  const {text} = input;
  input.deliverEvents();
  input.deliverWrites();
  expect(getTexts(editor)).toEqual(['one', 'two', 'three']);
  expect(input).toMatchObject({text, droppedWriteCount: 0});
});

test('the marker and the hidden lines never reach an entry', async () => {
  const {editor} = await openNote([]);
  const {input} = connectInput(editor);
  const applyAction = performAction => {
    performAction(input);
    input.deliverEvents();
    input.deliverWrites();
  };
  applyAction(replaceSuffix(0, 'one\ntwo'));
  const earlierText = input.text;
  applyAction(() => input.replaceText('x', {start: 0, end: 0}));
  expect(getTexts(editor)).toEqual(['one', 'xtwo']);
  applyAction(replaceAll(earlierText));
  expect(getTexts(editor)).toEqual(['one', 'two']);
  applyAction(replaceSuffix(0, earlierText));
  expect(getTexts(editor)).toEqual(['one', 'twotwo']);
});

test('a late change goes to its own entry after a tap on another', async () => {
  const {editor} = await openNote(['one', 'teh']);
  placeCaret(editor, 1, 3);
  const {input} = connectInput(editor);
  input.replaceBeforeCaret(3, 'the');
  placeCaret(editor, 0, 1);
  input.deliverWrites();
  input.deliverEvents();
  input.deliverWrites();
  expect(input.droppedWriteCount).toBe(1);
  expect(describePage(editor)).toEqual(['09:00 o|ne', '09:01 the', '']);
  expectInputToShowCaret(input, editor);
});

test('a late change keeps a remote edit of the same entry', async () => {
  const {editor, store, entries} = await openNote(['one']);
  placeCaret(editor, 0, 3);
  const {input} = connectInput(editor);
  input.replaceText('!');
  await store.repository.saveChanges({
    entries: [{...entries[0], text: 'one more'}],
  });
  await editor.loader.waitForReads();
  input.deliverEvents();
  expect(getTexts(editor)).toEqual(['one! more', '']);
});

test('a caret in a hidden line moves to the previous entry, and a range is clamped', async () => {
  const {editor} = await openNote(['one']);
  const {input, buffer} = connectInput(editor);
  const hiddenOffset = input.text.length - 1;
  buffer.applySelection({start: hiddenOffset, end: hiddenOffset});
  input.deliverWrites();
  expect(describePage(editor)).toEqual(['09:00 one|', '']);
  buffer.applySelection({start: 0, end: input.text.length});
  input.deliverWrites();
  const {start, end} = input.selection;
  expect(input.text.slice(start, end)).toBe('one');
});

test('random typing with random delays matches the reference page', async () => {
  const store = await openStore();
  const names = [
    'a',
    'b',
    ' ',
    '\n',
    '\b',
    '\b',
    'correct',
    'tap',
    'deliverEvents',
    'deliverEvents',
    'deliverWrites',
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(999)), {
    maxLength: 80,
    size: 'max',
  });
  const runSequence = sequence => {
    const editor = new NoteEditor(store, {noteId: createId()});
    const {input} = connectInput(editor);
    const page = new ReferencePage();
    for (const [name, number] of sequence) {
      if (name.startsWith('deliver')) {
        input[name]();
      } else if (name === 'tap') {
        const index = number % page.lines.length;
        page.moveCaret(index, number % (page.lines[index].text.length + 1));
        input.deliverEvents();
        placeCaret(editor, page.index, page.offset);
        input.deliverWrites();
      } else if (name === 'correct') {
        if (/[ab]$/.test(input.text.slice(0, input.selection.end))) {
          input.replaceBeforeCaret(1, 'XY');
          page.pressBackspace();
          page.insertText('XY');
        }
      } else if (name === '\b') {
        input.pressBackspace();
        page.pressBackspace();
      } else {
        input.replaceText(name);
        page[name === '\n' ? 'pressEnter' : 'insertText'](name);
      }
    }
    input.deliverEvents();
    input.deliverWrites();
    expect(getTexts(editor)).toEqual(page.lines.map(({text}) => text));
    expectInputToShowCaret(input, editor);
  };
  fc.assert(fc.property(steps, runSequence), {seed: 20270107, numRuns: 1000});
});
