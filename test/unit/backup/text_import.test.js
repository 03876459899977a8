import fc from 'fast-check';
import {formatEntriesAsText} from '../../../common/note_text';
import {formatClockTime, getDay} from '../../../common/time';
import {readNoteEntries} from '../../../src/database/entries';
import {readNoteSummaries} from '../../../src/database/notes';
import {deriveId} from '../../../src/export/import/derive_id';
import {deleteNote} from '../../../src/stores/repository/note_deletion';
import {createMemoryDevice} from '../../fakes/memory_device';
import {importFiles, previewImport} from '../../support/import_files';
import {BASE_TIME, buildEntries} from '../../support/records';

let repository;

beforeEach(async () => {
  ({repository} = await createMemoryDevice().openRepository());
});

async function readNotes() {
  const summaries = await readNoteSummaries(repository.database);
  return Promise.all(
    summaries.reverse().map(({id}) => readNoteEntries(repository.database, id)),
  );
}

const formatEntry = entry =>
  `${getDay(entry)} ${formatClockTime(entry, {includeSeconds: entry.createdAt % 60_000 !== 0})} ${entry.text}`;
const readLines = async () => (await readNotes()).flat().map(formatEntry);

const EXPECTED_LINES = [
  '2027-01-07 09:15 Café at 10:30 #plan',
  '2027-01-07 21:40 日本語 🙂',
];
const CLEAN_FILES = {
  'Standup.txt':
    'Thursday, 7 January 2027\n09:15  Café at 10:30 #plan\n21:40  日本語 🙂\n',
  'journal.txt':
    '[2027-01-07 09:15] Café at 10:30 #plan\n\n[2027-01-07 21:40] 日本語 🙂\n',
  '2027-01-07.md': '- 09:15 Café at 10:30 #plan\n- 21:40 日本語 🙂\n',
};
const VARIATIONS = {
  'no change': text => text,
  'a BOM': text => `\ufeff${text}`,
  CRLF: text => text.replaceAll('\n', '\r\n'),
  CR: text => text.replaceAll('\n', '\r'),
  'blank lines': text => `\n${text.replaceAll('\n', ' \n\t\n')}`,
  'a title line': text => `My journal\n${text}`,
  'a heading': text => `# My journal\n\n${text}`,
  '12-hour times': text =>
    text.replace('09:15', '9:15 AM').replace('21:40', '9:40\u202fp.m.'),
  'terminal colours': text => text.replace(/.+/g, '\x1b[1;32m$&\x1b[0m'),
  'no final newline': text => text.trimEnd(),
};

describe.each(Object.entries(CLEAN_FILES))('%s', (name, content) => {
  test.each(Object.keys(VARIATIONS))(
    'gives the same note with %s',
    async key => {
      await importFiles(repository, {[name]: VARIATIONS[key](content)});
      expect(await readLines()).toEqual(EXPECTED_LINES);
      expect((await importFiles(repository, CLEAN_FILES)).counts).toEqual({
        unchanged: 6,
      });
    },
  );
});

test.each([
  [
    'j.txt',
    '[2027-01-07 09:15:30 PM] a *\nbody\n- 10:00 plan\n[ ] task',
    [
      '21:15:30 a *',
      '21:15:30 body',
      '21:15:30 - 10:00 plan',
      '21:15:30 [ ] task',
    ],
  ],
  [
    'j.txt',
    '2027-01-07 12:05 AM a\n2027-01-07 12:05 PM b',
    ['00:05 a', '12:05 b'],
  ],
  [
    'j.txt',
    '[2027-01-07 09:15] a\n2026-01-01 10:00 quoted log',
    ['09:15 a', '09:15 2026-01-01 10:00 quoted log'],
  ],
  ['j.txt', '[Thu Jan 7, 2027 9:15am] a', ['09:15 a']],
  [
    'Note 2027-03-01.txt',
    'January 7th, 2027\n09:15:30  a\n09:16    indented\n09:17  AM shift',
    ['09:15:30 a', '09:16   indented', '09:17 AM shift'],
  ],
  [
    'Results.txt',
    '#action\n\nThursday, 7 January 2027\n[Standup]\n09:15  a\n[Retro]\n10:00  b',
    ['09:15 a', '10:00 b'],
  ],
  [
    '2027_01_07.md',
    '* **09:15** a\n+ [10:00] b\n- [x] 11:00 - c\n1. 1pm: d\n14:00 PM review',
    ['09:15 a', '10:00 b', '11:00 [x] c', '13:00 d', '14:00 PM review'],
  ],
  [
    '20270107.md',
    '- 9:30-10:00 PM film\n- 11:30 – 1:00 PM lunch',
    ['21:30 9:30-10:00 PM film', '11:30 11:30 – 1:00 PM lunch'],
  ],
  [
    '2027-01-07.md',
    '- milk\n## 09:15\ntext\n  - nested\n- 45:30 for 10 km\n- 10.50 spent',
    [
      '09:15 milk',
      '09:15 text',
      '09:15   - nested',
      '09:15 45:30 for 10 km',
      '09:15 10.50 spent',
    ],
  ],
  [
    '2027-01-07.md',
    '- 09:15 log\n```\n03:00:01 error\n```',
    ['09:15 log', '09:15 ```', '09:15 03:00:01 error', '09:15 ```'],
  ],
  ['2027-01-07.md', 'A day without times', ['00:00 A day without times']],
  ['07-01-2027.md', '# Thursday, 7 January 2027\n- 09:15 a', ['09:15 a']],
  ['log.md', '---\ndate: 2027-01-07\n---\n- 09:15 a', ['09:15 a']],
  ['log.md', '# Log\n## 2027-01-07\n- 09:15 a', ['09:15 a']],
])('reads %s with %j', async (name, content, expectedLines) => {
  await importFiles(repository, {[name]: content});
  expect(await readLines()).toEqual(
    expectedLines.map(line => `2027-01-07 ${line}`),
  );
});

test('takes the field order of numeric dates from an unambiguous one', async () => {
  await importFiles(repository, {
    'j.txt': '[01/02/2026 09:00] a\n[01/13/2026 09:00] b',
    '01.02.2027.md': '- 09:00 c',
    '13.02.2027.md': '- 09:00 d',
  });
  expect(await readLines()).toEqual([
    '2026-01-02 09:00 a',
    '2026-01-13 09:00 b',
    '2027-02-01 09:00 c',
    '2027-02-13 09:00 d',
  ]);
  expect(await readNotes()).toHaveLength(3);
});

test('reports each line that is no timed entry, and imports titles on request', async () => {
  const files = {
    '2027-01-07.md': '# Busy day\n\n- 09:15 a\nmore\n---\n- 10:00',
  };
  const {source} = await importFiles(repository, files);
  expect(source).toMatchObject({
    titleLines: [
      {text: '# Busy day', lineNumber: 1, fileName: '2027-01-07.md'},
    ],
    emptyLines: [{lineNumber: 5}, {lineNumber: 6}],
    untimedLineCount: 1,
  });
  await importFiles(repository, files, {includeTitles: true});
  expect((await readNotes())[0].map(({text}) => text)).toEqual([
    'Busy day',
    'a',
    'more',
  ]);
});

test('splits a line that exceeds the entry limit', async () => {
  await importFiles(repository, {
    '2027-01-07.md': `- 09:15 ${'x'.repeat(25_000)}`,
  });
  expect((await readNotes())[0].map(({text}) => text.length)).toEqual([
    10_000, 10_000, 5000,
  ]);
});

test('uses the offset that applied at each time, or the one in the file', async () => {
  const transitionTime = Date.parse('2027-03-28T01:00:00Z');
  await importFiles(
    repository,
    {
      'j.txt':
        '[2027-03-28 01:30] a\n[2027-03-28 03:30] b\n[2027-03-28T09:00-05:30] c',
    },
    {getTzOffsetMin: time => (time < transitionTime ? 60 : 120)},
  );
  expect((await readNotes())[0]).toMatchObject([
    {createdAt: Date.parse('2027-03-28T00:30Z'), tzOffsetMin: 60},
    {createdAt: Date.parse('2027-03-28T01:30Z'), tzOffsetMin: 120},
    {createdAt: Date.parse('2027-03-28T14:30Z'), tzOffsetMin: -330},
  ]);
});

describe('a second import', () => {
  const importLines = (...lines) =>
    importFiles(repository, {
      '2027-01-07.md': lines.map(line => `- ${line}\n`).join(''),
    });
  const readTexts = async () =>
    (await readNotes()).map(entries => entries.map(({text}) => text));

  test('keeps edited text, and inserts new lines in the same note', async () => {
    await importLines('09:00 b', '09:00 b', '10:00 d');
    const [[, , entry]] = await readNotes();
    await repository.saveChanges({entries: [{...entry, text: 'edited'}]});
    const {counts} = await importLines(
      '08:00 a',
      '09:00 b',
      '09:00 b',
      '09:00 c',
      '10:00 d',
      '11:00 e',
    );
    expect(counts).toEqual({added: 3, unchanged: 2, kept: 1});
    expect(await readTexts()).toEqual([['a', 'b', 'b', 'c', 'edited', 'e']]);
  });

  test('ignores the kind of spaces and the composition of accents', async () => {
    await importLines('09:00 at the café');
    expect(
      (await importLines('09:00\u00a0at\u00a0the  cafe\u0301')).counts,
    ).toEqual({unchanged: 1});
  });

  test('brings back a deleted note', async () => {
    await importLines('09:00 a');
    await deleteNote(repository, (await readNotes())[0][0].noteId);
    expect((await importLines('09:00 a')).counts).toEqual({restored: 1});
    expect(await readTexts()).toEqual([['a']]);
  });

  test('recognizes the export of a note that was typed here', async () => {
    const entries = buildEntries([
      {text: 'a ', createdAt: BASE_TIME + 12_345, tzOffsetMin: 540},
      'b',
    ]);
    await repository.saveChanges({entries});
    const {counts} = await importFiles(repository, {
      'a.txt': formatEntriesAsText(entries),
    });
    expect(counts).toEqual({unchanged: 2});
  });

  test('relies on ids that do not change between releases', () => {
    expect(deriveId('entry 1 29988555 a')).toBe(
      'f2576e84-65bc-8a8f-8c27-bfd2f107cc8a',
    );
  });
});

test('reads any text back from its export', async () => {
  const fragment = fc.oneof(
    fc.string({unit: 'grapheme', maxLength: 4}),
    fc.constantFrom(
      '10:30 ',
      'PM ',
      '- ',
      '# ',
      '[2027-01-07 09:00] ',
      '7 January 2027',
      '---',
      '```',
      '  ',
    ),
  );
  const entry = fc.record({
    text: fc
      .array(fragment, {maxLength: 4})
      .map(parts => parts.join('').trimEnd())
      .filter(Boolean),
    createdAt: fc.nat(200_000).map(seconds => BASE_TIME + seconds * 1000),
    tzOffsetMin: fc.constant(0),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(entry, {minLength: 1}),
      fc.boolean(),
      async (entries, uses24HourClock) => {
        const formatTime = time =>
          formatClockTime(time, {uses24HourClock, includeSeconds: true});
        const {plan} = await previewImport(repository, {
          'a.txt': formatEntriesAsText(entries, {formatTime}),
        });
        expect(plan.changes.flatMap(change => change.entries)).toMatchObject(
          entries,
        );
      },
    ),
    {seed: 6, numRuns: 150},
  );
});
