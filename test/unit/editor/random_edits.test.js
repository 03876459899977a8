import {cloneDeep} from 'es-toolkit';
import fc from 'fast-check';
import {attachImages} from '../../../src/stores/editor/image_edits';
import {createId} from '../../../src/utils/ids';
import {
  getEntries,
  insertText,
  openEditor,
  openStore,
  placeCaret,
  pressBackspace,
} from '../../support/editor_model';
import {buildImage} from '../../support/records';
import {ReferencePage} from '../../support/reference_page';

// Each edit is its own undo step, and a whole run is shorter than the correction timeout.
const EDIT_INTERVAL_MS = 1000;
const MAX_EDIT_COUNT = 55;

const EDITS = {
  type(editor, page, number) {
    const text = ['a', 'bc ', ' ', '#tag', '語'][number % 5];
    insertText(editor, text);
    page.insertText(text);
  },
  enter(editor, page) {
    insertText(editor, '\n');
    page.pressEnter();
  },
  backspace(editor, page) {
    pressBackspace(editor);
    page.pressBackspace();
  },
  delete(editor, page) {
    const {end} = editor.caret;
    if (end === editor.activeRow.entry.text.length) {
      editor.mergeEntries(1);
    } else {
      editor.replaceText({start: end, end: end + 1, text: ''});
    }
    page.pressDelete();
  },
  paste(editor, page) {
    if (page.offset > 0) {
      insertText(editor, 'x\r\n\n y\nz');
      const {line, index, offset} = page;
      const tail = line.text.slice(offset);
      line.text = `${line.text.slice(0, offset)}x`;
      page.lines.splice(
        index + 1,
        0,
        {text: ' y', time: Date.now(), imageCount: 0},
        {text: `z${tail}`, time: tail ? line.time : Date.now(), imageCount: 0},
      );
      page.moveCaret(index + 2, 1);
    }
  },
  async attach(editor, page) {
    if (page.lines.reduce((sum, line) => sum + line.imageCount, 0) < 10) {
      await attachImages(editor, () => [buildImage({createdAt: Date.now()})]);
      page.attachImage();
    }
  },
  deleteEntry(editor, page, number) {
    const index = number % page.lines.length;
    if (index !== page.index && page.getEntries().includes(page.lines[index])) {
      editor.selection.toggleRow(editor.window.rows[index]);
      editor.selection.deleteEntries();
      page.lines.splice(index, 1);
      page.index -= Number(index < page.index);
    }
  },
  move(editor, page, number) {
    const index = number % page.lines.length;
    const {length} = page.lines[index].text;
    const offset = [0, length, Math.floor(length / 2)][
      Math.floor(number / 7) % 3
    ];
    placeCaret(editor, index, offset);
    page.moveCaret(index, offset);
  },
  save: editor => editor.store.repository.flush(),
};

const describeEntries = editor =>
  getEntries(editor).map(({text, createdAt, images}) => ({
    text,
    time: createdAt,
    imageCount: images.length,
  }));

const copyState = page => cloneDeep({...page});

async function runSequence(store, steps) {
  const editor = await openEditor(store, {noteId: createId()});
  const page = new ReferencePage();
  const stacks = {undo: [], redo: []};
  for (const [name, number] of steps) {
    jest.setSystemTime(Date.now() + EDIT_INTERVAL_MS);
    if (name in stacks) {
      editor[name]();
      const step = stacks[name].pop();
      if (step) {
        stacks[name === 'undo' ? 'redo' : 'undo'].push(step);
        Object.assign(page, cloneDeep(step[name]));
      }
    } else {
      const before = copyState(page);
      await EDITS[name](editor, page, number);
      const isEdit =
        JSON.stringify(before.lines) !== JSON.stringify(page.lines) ||
        (name === 'enter' && before.index !== page.index);
      if (isEdit) {
        stacks.undo.push({undo: before, redo: copyState(page)});
        stacks.redo = [];
      }
    }
    expect({
      lines: describeEntries(editor),
      index: editor.window.getIndex(editor.activeRow),
      offset: editor.caret.end,
    }).toEqual({...page});
  }
  await editor.close();
  const reopened = await openEditor(store, {noteId: editor.noteId});
  expect(describeEntries(reopened).slice(0, -1)).toEqual(page.getEntries());
  await reopened.close();
}

test('random edits match the reference page, in memory and after reopening', async () => {
  const store = await openStore();
  const names = [...Object.keys(EDITS), 'type', 'move', 'undo', 'undo', 'redo'];
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(999)), {
    maxLength: MAX_EDIT_COUNT,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(steps, sequence => runSequence(store, sequence)),
    {seed: 20270107, numRuns: 200},
  );
});
