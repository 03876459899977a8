import {when} from 'mobx';
import {
  deleteNote,
  undoNoteDeletion,
} from '../../../src/stores/repository/note_deletion';
import {
  createSearchSource,
  createTagSource,
} from '../../../src/stores/results/result_sources';
import {PAGE_SIZE, ResultList} from '../../../src/stores/results/ResultList';
import {createMemoryDevice} from '../../fakes/memory_device';
import {buildEntries} from '../../support/records';
import {getItemTexts} from '../../support/search_results';

let repository;
let database;
let resultList;

const getTexts = () => getItemTexts(resultList.state.items);
const saveTexts = texts =>
  repository.saveChanges({entries: buildEntries(texts)});
const buildLines = length =>
  Array.from({length}, (_, index) => `line ${index}`);

/** Delays the response to the next query. Resolves, once it is sent, to the function that ends the delay. */
function delayNextQuery() {
  const {executeQuery} = database;
  return new Promise(resolve => {
    database.executeQuery = async (...args) => {
      database.executeQuery = executeQuery;
      const rows = await executeQuery(...args);
      await new Promise(resolve);
      return rows;
    };
  });
}

beforeEach(async () => {
  ({repository, database} = await createMemoryDevice().openRepository());
  resultList = new ResultList(repository);
});

test('finds text that autosave has not written yet', async () => {
  repository.queueChanges({entries: buildEntries(['call dentist'])});
  await resultList.loadSource(createSearchSource('dent'));
  expect(getTexts()).toEqual(['call dentist']);
});

test('drops a late response to an earlier query', async () => {
  await saveTexts(['apple', 'pear']);
  const delay = delayNextQuery();
  const lateLoad = resultList.loadSource(createSearchSource('apple'));
  const endDelay = await delay;
  await resultList.loadSource(createSearchSource('pear'));
  endDelay();
  await lateLoad;
  expect(getTexts()).toEqual(['pear']);
});

test('drops a late page of an earlier query', async () => {
  await saveTexts([...buildLines(100), 'pear']);
  await resultList.loadSource(createSearchSource('line'));
  const delay = delayNextQuery();
  const latePage = resultList.loadNextPage();
  const endDelay = await delay;
  await resultList.loadSource(createSearchSource('pear'));
  endDelay();
  await latePage;
  expect(getTexts()).toEqual(['pear']);
});

test('keeps the loaded pages on refresh, and loads a page requested meanwhile once', async () => {
  await saveTexts(buildLines(200));
  await resultList.loadSource(createSearchSource('line'));
  await resultList.loadNextPage();
  await Promise.all([
    resultList.refreshItems(),
    resultList.loadNextPage(),
    resultList.loadNextPage(),
  ]);
  expect(getTexts()).toEqual(
    buildLines(200)
      .reverse()
      .slice(0, 3 * PAGE_SIZE - 1),
  );
});

test('shows a change that is committed during a read', async () => {
  const delay = delayNextQuery();
  resultList.watchSource(createSearchSource('pear'));
  const endDelay = await delay;
  await saveTexts(['pear']);
  endDelay();
  await when(() => getTexts().length > 0);
  expect(getTexts()).toEqual(['pear']);
});

test.each([
  ['search', () => createSearchSource('bug')],
  ['tag filter', () => createTagSource('bug')],
])(
  'a deleted note leaves a %s and returns on undo',
  async (_name, createSource) => {
    const entries = buildEntries(['crash #bug']);
    await repository.saveChanges({entries});
    resultList.watchSource(createSource());
    await when(() => getTexts().length === 1);
    const records = await deleteNote(repository, entries[0].noteId);
    await when(() => getTexts().length === 0);
    await undoNoteDeletion(repository, records);
    await when(() => getTexts().length === 1);
    expect(getTexts()).toEqual(['crash #bug']);
  },
);

test('reports a failed read and recovers on retry', async () => {
  await saveTexts(['pear']);
  jest.spyOn(database, 'executeQuery').mockRejectedValueOnce(new Error('I/O'));
  await resultList.loadSource(createSearchSource('pear'));
  expect(resultList.state.hasFailed).toBe(true);
  await resultList.refreshItems();
  expect(resultList.state.hasFailed).toBe(false);
  expect(getTexts()).toEqual(['pear']);
});

test('exports matches that are collapsed or not loaded', async () => {
  await saveTexts(buildLines(100));
  const source = createSearchSource('line');
  await resultList.loadSource(source);
  source.toggleNote(resultList.state.items[0].noteId);
  await resultList.refreshItems();
  expect(resultList.state.items).toMatchObject([
    {isCollapsed: true, matchCount: 100},
  ]);
  const entries = await resultList.readAllEntries(source);
  expect(entries.map(({text}) => text)).toEqual(buildLines(100));
});
