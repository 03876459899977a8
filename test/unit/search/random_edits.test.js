import {groupBy, orderBy} from 'es-toolkit';
import fc from 'fast-check';
import {parseTags} from '../../../common/tags';
import {DAY_MS, getDay, HOUR_MS} from '../../../common/time';
import {createDayReader} from '../../../src/database/day_entries';
import {SearchReader} from '../../../src/database/SearchReader';
import {createTagReader} from '../../../src/database/tag_entries';
import {
  deleteNote,
  undoNoteDeletion,
} from '../../../src/stores/repository/note_deletion';
import {parseQuery} from '../../../src/utils/search_text';
import {
  insertText,
  openEditor,
  openStore,
  placeCaret,
  saveNote,
} from '../../support/editor_model';
import {BASE_TIME} from '../../support/records';
import {readAllItems} from '../../support/search_results';

const NOTE_COUNT = 3;
const INITIAL_TEXTS = ['Straße #a', 'cafés #ab', '预算 ab', 'BASE #a'];
// Folds the characters used below without calling the code under test.
const FOLDED_CHARACTERS = {é: 'e', É: 'e', ß: 'ss', '’': "'"};
const UNITS = [...'abABseéÉß’\'预算|"  ', ' #a', ' #ab ', 'as'];

const foldCharacters = text =>
  [...text]
    .map(character => FOLDED_CHARACTERS[character] ?? character.toLowerCase())
    .join('');

const OPERATIONS = {
  typeText: (editor, {text}) => insertText(editor, text),
  pasteLines: (editor, {text}) => insertText(editor, `\n${text}\nab ${text}`),
  splitEntry: editor => insertText(editor, '\n'),
  mergeEntries: editor => editor.mergeEntries(-1),
  deleteEntry(editor) {
    editor.selection.toggleRow(editor.activeRow);
    return editor.selection.isActive && editor.selection.deleteEntries();
  },
  undoEdit: editor => editor.undo(),
  redoEdit: editor => editor.redo(),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  noteIndex: fc.nat(NOTE_COUNT - 1),
  rowIndex: fc.nat(),
  offset: fc.nat(12),
  text: fc.string({unit: fc.constantFrom(...UNITS), minLength: 1}),
  elapsedMs: fc.constantFrom(0, 1, HOUR_MS / 2, 2 * HOUR_MS, DAY_MS, -DAY_MS),
  isFlushed: fc.boolean(),
});

const queryArbitrary = fc.record({
  query: fc.oneof(
    fc.constantFrom('ab', 'as e', 'SS', '#a', 'cafe', '预算'),
    fc
      .string({unit: fc.constantFrom(...UNITS), minLength: 1, maxLength: 3})
      .filter(query => query.trim().length >= 2),
  ),
  pageSize: fc.integer({min: 1, max: 6}),
  windowSize: fc.integer({min: 1, max: 6}),
});

const sortNewestFirst = entries =>
  orderBy(entries, ['createdAt', 'noteId', 'sortKey', 'id'], ['desc']);

const getIds = entries => entries.map(({id}) => id);

function scanEntries(entries, query) {
  const terms = foldCharacters(query).split(' ');
  const matches = entries.filter(({text}) =>
    terms.every(term => foldCharacters(text).includes(term)),
  );
  return Object.values(groupBy(matches, ({noteId}) => noteId)).flatMap(
    noteMatches => [noteMatches.length, ...getIds(noteMatches)],
  );
}

/** Compares every reader with a scan of `entries`. Resolves to the number of search items. */
async function expectScanResults(repository, queries) {
  await repository.flush();
  const {database} = repository;
  const entries = sortNewestFirst(
    await database.executeQuery(
      'SELECT * FROM entries WHERE deletedAt IS NULL',
    ),
  );
  const readValues = async (reader, pageSize) =>
    (await readAllItems(reader, pageSize)).map(
      item => item.entry?.id ?? item.matchCount,
    );
  let itemCount = 0;
  for (const {query, pageSize, windowSize} of queries) {
    const reader = new SearchReader(database, parseQuery(query), {windowSize});
    const values = await readValues(reader, pageSize);
    expect(values).toEqual(scanEntries(entries, query));
    itemCount += values.length;
  }
  expect(await readValues(createTagReader(database, 'a'), 2)).toEqual(
    getIds(entries.filter(({text}) => parseTags(text).includes('a'))),
  );
  expect(await readValues(createDayReader(database, '2027-01-07'), 5)).toEqual(
    getIds(entries.filter(entry => getDay(entry) === '2027-01-07')).reverse(),
  );
  return itemCount;
}

async function applyStep(editor, step) {
  jest.setSystemTime(Date.now() + step.elapsedMs);
  const {rows} = editor.window;
  const rowIndex = step.rowIndex % rows.length;
  const textLength = rows[rowIndex].entry.text.length;
  placeCaret(editor, rowIndex, Math.min(step.offset, textLength));
  await OPERATIONS[step.operation](editor, step);
}

test('results equal a brute-force scan after random edits, merges, deletes and undos', async () => {
  let itemCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 40, size: 'max'}),
      fc.array(queryArbitrary, {minLength: 10, maxLength: 10}),
      async (steps, queries) => {
        jest.setSystemTime(BASE_TIME);
        const store = await openStore();
        const {repository} = store;
        const editors = [];
        while (editors.length < NOTE_COUNT) {
          const {noteId} = await saveNote(store, INITIAL_TEXTS);
          editors.push(await openEditor(store, {noteId}));
        }
        for (const step of steps) {
          await applyStep(editors[step.noteIndex], step);
          if (step.isFlushed) {
            await repository.flush();
          }
        }
        itemCount += await expectScanResults(repository, queries);
        await Promise.all(editors.map(editor => editor.close()));
        const records = await deleteNote(repository, editors[0].noteId);
        await expectScanResults(repository, queries);
        await undoNoteDeletion(repository, records);
        await expectScanResults(repository, queries);
      },
    ),
    {seed: 11, numRuns: 30},
  );
  // Guards against generators whose queries match nothing.
  expect(itemCount).toBeGreaterThan(1000);
}, 60_000);
