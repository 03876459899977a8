// Files in the form in which jrnl, Obsidian, Logseq and Minuted write them.
import {formatClockTime, getDay} from '../../../common/time';
import {readNoteEntries} from '../../../src/database/entries';
import {readNoteSummaries} from '../../../src/database/notes';
import {buildText} from '../../../src/export/content';
import {loadSource} from '../../../src/export/source';
import {deleteNote} from '../../../src/stores/repository/note_deletion';
import {createTombstoneFields} from '../../../src/utils/tombstones';
import {createMemoryDevice} from '../../fakes/memory_device';
import {importFiles} from '../../support/import_files';
import {buildEntries} from '../../support/records';

let repository;

async function openEmptyRepository() {
  ({repository} = await createMemoryDevice().openRepository());
}

beforeEach(openEmptyRepository);

async function readNotes() {
  const summaries = await readNoteSummaries(repository.database);
  return Promise.all(
    summaries.map(({id}) => readNoteEntries(repository.database, id)),
  );
}

const formatEntry = entry =>
  `${getDay(entry).slice(5)} ${formatClockTime(entry)} ${entry.text}`;
const readLines = async () => (await readNotes()).flat().map(formatEntry);
const readNoteTexts = async () =>
  (await readNotes()).map(entries => entries.map(({text}) => text)).sort();

const importLines = (fileName, ...lines) =>
  importFiles(repository, {[fileName]: lines.join('\n')});

describe('jrnl', () => {
  test.each([
    [
      'text',
      {
        'journal.txt':
          '[2027-01-31 09:15:00 PM] Snow.\nCold @home\n\n[2027-02-01 08:00:00 AM] Thaw.\n',
      },
    ],
    [
      'directory',
      {
        '31.txt': '[2027-01-31 21:15] Snow.\nCold @home\n',
        '01.txt': '[2027-02-01 08:00] Thaw.\n',
      },
    ],
    [
      'pretty',
      {
        'out.txt':
          '2027-01-31 21:15 Snow.\n| \n| Cold @home\n\n2027-02-01 08:00 Thaw.\n',
      },
    ],
    [
      'Markdown',
      {
        'out.md':
          '# 2027\n\n## January\n\n### 2027-01-31 21:15 Snow.\n\nCold @home\n \n## February\n\n### 2027-02-01 08:00 Thaw.\n',
      },
    ],
    [
      'Markdown directory',
      {
        '2027-01-31_snow.md': '# 2027-01-31 21:15 Snow.\n\nCold @home\n ',
        '2027-02-01_thaw.md': '# 2027-02-01 08:00 Thaw.\n\n ',
      },
    ],
  ])('gives the same entries in its %s format', async (_format, files) => {
    await importFiles(repository, files);
    expect((await readLines()).sort()).toEqual([
      '01-31 21:15 Cold @home',
      '01-31 21:15 Snow.',
      '02-01 08:00 Thaw.',
    ]);
  });

  test('of version 1 keeps a quoted chat log in its entry', async () => {
    await importLines('j.txt', '2027-01-31 21:15 a', '[2019-08-03 12:55] b');
    expect(await readLines()).toEqual([
      '01-31 21:15 a',
      '01-31 21:15 [2019-08-03 12:55] b',
    ]);
  });

  test.each([
    [
      '2027-01-31_snow.md',
      '---\ntitle: Snow.\ndate: 2027-01-31 21:15\nstarred: False\ntags: \nbody: |\n\tCold\n...',
    ],
    ['2027-01-31_snow.json', '{\n  "title": "Snow.",\n  "time": "21:15"\n}'],
    ['out.txt', '┎────╮2027-01-31 21:15\n┃ Snow.╘═══╕'],
  ])('refuses %s and names the format to use', async (fileName, content) => {
    await expect(importLines(fileName, content)).rejects.toMatchObject({
      explanation: expect.stringContaining('jrnl --format text'),
    });
  });
});

test('reads a Logseq journal, and lists its hidden properties', async () => {
  const {source} = await importLines(
    '2027_01_07.md',
    '- **09:15** Standup',
    '  collapsed:: true',
    '\t- refunds',
    '\t  id:: 6598a1f2-0c1d-4e5f-8a9b-0c1d2e3f4a5b',
    '- ```text',
    '  03:00:01 error',
    '  ```',
    '- DONE 10:30 Deploy',
    '  :LOGBOOK:',
    '  CLOCK: [2027-01-07 Thu 10:30:00]--[2027-01-07 Thu 10:45:00] =>  00:15:00',
    '  :END:',
    '- ## 14:00 Retro',
    '-',
  );
  expect(await readLines()).toEqual([
    '01-07 09:15 Standup',
    '01-07 09:15 \t- refunds',
    '01-07 09:15 ```text',
    '01-07 09:15   03:00:01 error',
    '01-07 09:15   ```',
    '01-07 10:30 DONE Deploy',
    '01-07 14:00 Retro',
  ]);
  expect(source.titleLines.map(line => line.lineNumber)).toEqual([
    2, 4, 9, 10, 11,
  ]);
});

test('reads an Obsidian daily note with quoted logs and an unclosed fence', async () => {
  await importLines(
    '2027-01-07.md',
    '---\nétiquettes:\n  - daily\n---',
    '[[2027-01-06]]',
    '# Thursday, January 7th, 2027',
    'mood:: 7',
    '[2027-01-05 03:00:01] quoted',
    '- 09:15 a',
    '```',
    '- 10:00 b',
  );
  expect(await readLines()).toEqual([
    '01-07 09:15 mood:: 7',
    '01-07 09:15 [2027-01-05 03:00:01] quoted',
    '01-07 09:15 a',
    '01-07 09:15 ```',
    '01-07 10:00 b',
  ]);
});

test.each(['[[DAY]]', 'DAY Standup', 'Standup (DAY)'])(
  'gives each heading "%s" of one file its own day',
  async heading => {
    await importLines(
      'log.md',
      `## ${heading.replace('DAY', '2027-01-06')}\n- 09:00 a`,
      '### Due 2027-03-01\n- 09:05 b',
      `## ${heading.replace('DAY', '2027-01-07')}\n- 09:00 c`,
    );
    expect(await readLines()).toEqual([
      '01-06 09:00 a',
      '01-06 09:00 Due 2027-03-01',
      '01-06 09:05 b',
      '01-07 09:00 c',
    ]);
  },
);

describe('untimed lines', () => {
  test('are not repeated while a daily note grows around them', async () => {
    const importLog = (...lines) =>
      importLines(
        '2027-01-07.md',
        '- [ ] milk',
        '## Log',
        ...lines,
        '## Notes',
        'rain',
      );
    await importLog();
    await importLog('- 10:00 b', '  - done');
    const {counts} = await importLog(
      '- 09:00 a',
      '  - done',
      '- 10:00 b',
      '  - done',
      '- 11:00 c',
    );
    expect(counts).toEqual({added: 3, unchanged: 6});
    expect(await readNoteTexts()).toEqual([
      [
        '[ ] milk',
        'Log',
        'a',
        '  - done',
        'b',
        '  - done',
        'c',
        'Notes',
        'rain',
      ],
    ]);
  });

  test('that two files of one day share stay in both notes', async () => {
    const files = {
      '2027-01-07 Retro.md': '- retro\n- Alice',
      '2027-01-07 Standup.md': '- standup\n- Alice',
    };
    await importFiles(repository, files);
    expect((await importFiles(repository, files)).counts).toEqual({
      unchanged: 4,
    });
    expect(await readNoteTexts()).toEqual([
      ['retro', 'Alice'],
      ['standup', 'Alice'],
    ]);
  });
});

test('does not repeat a merged line whose tombstone was erased', async () => {
  const importNote = () =>
    importLines('2027-01-07.md', '- 09:00 a', '- 09:01 b');
  await importNote();
  const [[upper, lower]] = await readNotes();
  await repository.saveChanges({
    entries: [
      {...upper, text: 'a b'},
      {...lower, text: '', ...createTombstoneFields('permanent')},
    ],
  });
  expect((await importNote()).counts).toEqual({kept: 2});
});

describe('an export of results', () => {
  const standup = buildEntries(['Standup', 'book #action']);
  const retro = buildEntries(['2027-01-07 10:00', 'went well', 'mail #action']);

  async function exportText(request, options) {
    return buildText(await loadSource(repository, request), {
      timeStyle: 'clock',
      ...options,
    });
  }

  const exportResults = (title, options) =>
    exportText(
      {title, loadEntries: async () => [standup[1], retro[2]]},
      options,
    );

  beforeEach(() => repository.saveChanges({entries: [...standup, ...retro]}));

  test.each([
    ['#action', {includesNoteTitles: true}],
    ['Search: “10:30”', {timeStyle: 'seconds'}],
    ['Thursday, 7 January 2027', {}],
  ])('titled %s keeps its times', async (title, options) => {
    const text = await exportResults(title, options);
    await openEmptyRepository();
    await importLines(`${title}.txt`, text);
    expect(await readLines()).toEqual([standup[1], retro[2]].map(formatEntry));
  });

  test('puts no line into the note of its neighbour', async () => {
    const text = await exportResults('#action');
    await deleteNote(repository, retro[0].noteId);
    await importLines('#action.txt', text);
    expect(await readNoteTexts()).toEqual([
      ['Standup', 'book #action'],
      ['mail #action'],
    ]);
  });

  test('leaves whole the notes that are imported with it', async () => {
    const files = {
      '#action.txt': await exportResults('#action'),
      'Retro.txt': await exportText({noteId: retro[0].noteId}),
      'Standup.txt': await exportText({noteId: standup[0].noteId}),
    };
    const expectedTexts = await readNoteTexts();
    await openEmptyRepository();
    await importFiles(repository, files);
    expect(await readNoteTexts()).toEqual(expectedTexts);
  });
});
