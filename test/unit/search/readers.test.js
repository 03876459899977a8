import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../common/time';
import {
  createDayReader,
  readDaySummary,
  readDaysWithEntries,
} from '../../../src/database/day_entries';
import {readAllEntries} from '../../../src/database/result_entries';
import {SearchReader} from '../../../src/database/SearchReader';
import {createTagReader} from '../../../src/database/tag_entries';
import {readRecentTags} from '../../../src/database/tag_suggestions';
import {createTombstoneFields} from '../../../src/utils/tombstones';
import {createMemoryDevice} from '../../fakes/memory_device';
import {BASE_TIME, buildEntries, buildImage} from '../../support/records';
import {
  getItemTexts,
  readAllItems,
  searchTexts,
} from '../../support/search_results';

let repository;
let database;

/** Stores one note whose entries are `[text, offsetMs from BASE_TIME, otherFields]`. */
async function saveNote(...items) {
  const entries = buildEntries(
    items.map(([text, offsetMs, fields]) => ({
      text,
      createdAt: BASE_TIME + offsetMs,
      ...fields,
    })),
  );
  await repository.saveChanges({entries});
  return entries;
}

beforeEach(async () => {
  ({repository, database} = await createMemoryDevice().openRepository());
});

describe('search', () => {
  test('orders notes by their newest match, not by their newest entry', async () => {
    await saveNote(['Journal', 0], ['knee a', 1], ['knee c', 3], ['later', 9]);
    await saveNote(['Doctor', 0], ['knee b', 2], ['knee d', 4]);
    const items = await readAllItems(new SearchReader(database, ['knee']));
    expect(
      items.map(item => item.entry?.text ?? [item.title, item.matchCount]),
    ).toEqual([
      ['Doctor', 2],
      'knee d',
      'knee b',
      ['Journal', 2],
      'knee c',
      'knee a',
    ]);
  });

  test('pages through a note with 10,000 matches and the note after it', async () => {
    const texts = Array.from({length: 10_000}, (_, index) => `line ${index}`);
    await repository.saveChanges({entries: buildEntries(texts)});
    await saveNote(['oldest line', -DAY_MS]);
    const reader = new SearchReader(database, ['line']);
    const firstPage = await reader.readPage(40);
    expect(firstPage.items).toHaveLength(40);
    expect(firstPage.items[0].matchCount).toBe(10_000);
    const items = [...firstPage.items, ...(await readAllItems(reader, 900))];
    expect(getItemTexts(items)).toEqual([...texts.reverse(), 'oldest line']);
  }, 60_000);

  test('finds entries dated from before 1970 to the year 9999', async () => {
    const days = ['9999-12-31', '2027-01-07', '1970-01-01', '1903-06-01'];
    for (const day of days) {
      await saveNote([`on ${day}`, Date.parse(day) - BASE_TIME]);
    }
    const reader = new SearchReader(database, ['on'], {windowSize: 1});
    expect(getItemTexts(await readAllItems(reader, 1))).toEqual(
      days.map(day => `on ${day}`),
    );
  });

  test('omits the text of a deleted entry that an image keeps visible', async () => {
    const [entry] = await saveNote(['private #bug', 0]);
    await repository.saveChanges({
      entries: [{...entry, ...createTombstoneFields('user')}],
      images: [buildImage(entry)],
    });
    expect(await searchTexts(database, 'private')).toEqual([]);
    expect(await readAllItems(createTagReader(database, 'bug'))).toEqual([]);
    expect(
      getItemTexts(await readAllItems(createDayReader(database, '2027-01-07'))),
    ).toEqual(['']);
  });
});

test('partial tags that autosave stored leave nothing behind', async () => {
  const [entry] = await saveNote(['#b', 0]);
  for (const text of ['#bu', '#Bug']) {
    await repository.saveChanges({entries: [{...entry, text}]});
  }
  expect(await readRecentTags(database, {limit: 9})).toEqual(['bug']);
  expect(await readAllItems(createTagReader(database, 'bu'))).toEqual([]);
});

test.each([
  ['search', () => new SearchReader(database, ['#a'])],
  ['tag', () => createTagReader(database, 'a')],
  ['day', () => createDayReader(database, '2027-01-07')],
])(
  'a %s export is oldest first and keeps pasted lines in page order',
  async (_name, createReader) => {
    await saveNote(['#a 1', 0], ['#a 5', 2]);
    await saveNote(['#a 2', 1], ['#a 3', 1], ['#a 4', 1]);
    const entries = await readAllEntries(createReader());
    expect(entries.map(({text}) => text.at(-1)).join('')).toBe('12345');
  },
);

describe('a day', () => {
  beforeEach(async () => {
    await saveNote(
      ['Journal', -3 * DAY_MS],
      ['coffee', 50_000],
      ['lunch', 3 * HOUR_MS],
      ['walk', 3 * HOUR_MS + 20_000],
      ['deleted', 2 * DAY_MS, createTombstoneFields('user')],
      ['next month', 30 * DAY_MS],
    );
    await saveNote(
      ['Standup', 12 * MINUTE_MS + 10_000],
      // 23:00 on 7 January in Los Angeles is 8 January in UTC.
      ['late', 22 * HOUR_MS, {tzOffsetMin: -480}],
    );
  });

  test.each([1, 50])(
    'lists all notes in time order with the gaps, in pages of %i',
    async pageSize => {
      const reader = createDayReader(database, '2027-01-07');
      expect(
        (await readAllItems(reader, pageSize)).map(item => [
          item.entry.text,
          item.gapMs / MINUTE_MS,
          item.noteTitle,
        ]),
      ).toEqual([
        ['coffee', 0, 'Journal'],
        ['Standup', 12, 'Standup'],
        ['lunch', 168, 'Journal'],
        ['walk', 0, null],
        ['late', 1140, 'Standup'],
      ]);
    },
  );

  test('has totals and the nearest days with entries', async () => {
    expect(await readDaySummary(database, '2027-01-07')).toEqual({
      entryCount: 5,
      noteCount: 2,
      durationMs: 22 * HOUR_MS,
      previousDay: '2027-01-04',
      nextDay: '2027-02-06',
    });
    expect(await readDaySummary(database, '2027-01-01')).toMatchObject({
      entryCount: 0,
      durationMs: 0,
      previousDay: null,
      nextDay: '2027-01-04',
    });
  });

  test('is marked by the date on which its entries were written', async () => {
    expect(await readDaysWithEntries(database, '2027-01')).toEqual([
      '2027-01-04',
      '2027-01-07',
    ]);
  });
});
