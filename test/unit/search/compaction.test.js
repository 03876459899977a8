import {IndexCompactor} from '../../../src/stores/results/IndexCompactor';
import {createTombstoneFields} from '../../../src/utils/tombstones';
import {createMemoryDevice} from '../../fakes/memory_device';
import {buildEntries} from '../../support/records';
import {searchTexts} from '../../support/search_results';

// Each ends a trigram, so prefix compression stores its bytes whole.
const DRAFT_TEXT = '草稿';
const FINAL_TEXT = '秘密';

let repository;
let database;
let compactor;
let entry;

async function findStoredTrigrams() {
  const rows = await database.executeQuery(
    `SELECT value FROM json_each(?) WHERE EXISTS (
      SELECT 1 FROM search_index_data WHERE instr(block, CAST(value AS BLOB)))`,
    [JSON.stringify([DRAFT_TEXT, FINAL_TEXT])],
  );
  return rows.map(row => row.value);
}

const saveEntry = fields =>
  repository.saveChanges({entries: [{...entry, ...fields}]});

const deletePermanently = () =>
  saveEntry({text: '', ...createTombstoneFields('permanent')});

async function purgeRow() {
  await database.executeQuery('DELETE FROM entries WHERE id = ?', [entry.id]);
  repository.publishChange({source: 'local'});
}

beforeEach(async () => {
  ({repository, database} = await createMemoryDevice().openRepository());
  jest.useFakeTimers();
  compactor = IndexCompactor.create({}, {repository});
  const entries = buildEntries([
    `a${DRAFT_TEXT}`,
    ...Array(200).fill('kept line'),
  ]);
  [entry] = entries;
  await repository.saveChanges({entries});
  await saveEntry({text: `b${FINAL_TEXT}`});
});

afterEach(async () => {
  await compactor.stop();
  jest.useRealTimers();
});

test.each([
  ['a permanent deletion', deletePermanently],
  ['a purge', purgeRow],
])(
  '%s removes the text and its drafts from the index',
  async (_name, deleteEntry) => {
    compactor.start();
    await jest.runAllTimersAsync();
    expect(await findStoredTrigrams()).toEqual([DRAFT_TEXT, FINAL_TEXT]);
    await saveEntry({text: `b${FINAL_TEXT}`, ...createTombstoneFields('user')});
    await deleteEntry();
    await jest.runAllTimersAsync();
    expect(await findStoredTrigrams()).toEqual([]);
    expect(await searchTexts(database, 'kept')).toHaveLength(200);
  },
);

test('removes text from an index that is already a single segment', async () => {
  await database.executeQuery(
    "INSERT INTO search_index (search_index) VALUES ('optimize')",
  );
  await deletePermanently();
  expect(await findStoredTrigrams()).toEqual([FINAL_TEXT]);
  compactor.start();
  await jest.runAllTimersAsync();
  expect(await findStoredTrigrams()).toEqual([]);
});

test('resumes at the next launch after a failed run', async () => {
  compactor.start();
  await deletePermanently();
  database.writeError = new Error('disk full');
  await jest.runAllTimersAsync();
  await compactor.stop();
  expect(await findStoredTrigrams()).toContain(DRAFT_TEXT);
  database.writeError = null;
  compactor.start();
  await jest.runAllTimersAsync();
  expect(await findStoredTrigrams()).toEqual([]);
});
