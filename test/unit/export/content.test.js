import {renderNoteHtml} from '../../../common/note_html';
import {DAY_MS} from '../../../common/time';
import {buildSnapshot, buildText} from '../../../src/export/content';
import {loadSource} from '../../../src/export/source';
import {createMemoryDevice} from '../../fakes/memory_device';
import {BASE_TIME, buildEntries} from '../../support/records';

async function loadNote(items) {
  const {repository} = await createMemoryDevice().openRepository();
  const entries = buildEntries(items);
  repository.queueChanges({entries});
  return loadSource(repository, {noteId: entries[0].noteId});
}

const INTERVIEW = [
  'Interview',
  {text: 'First answer', createdAt: BASE_TIME + 249_000},
  {text: 'Follow-up', createdAt: BASE_TIME + DAY_MS + 5 * 3_600_000},
];

test.each([
  ['clock', ['09:00  ', '09:04  ', '14:00  ']],
  ['seconds', ['09:00:00  ', '09:04:09  ', '14:00:00  ']],
  ['elapsed', ['+0:00:00  ', '+0:04:09  ', '+0:00:00  ']],
  [null, ['', '', '']],
])(
  'formats text, unsaved lines included, in time style %s',
  async (timeStyle, times) => {
    const source = await loadNote(INTERVIEW);
    expect(buildText(source, {timeStyle, uses24HourClock: false})).toBe(
      `Thursday, 7 January 2027\n${times[0]}Interview\n${times[1]}First answer\n\n` +
        `Friday, 8 January 2027\n${times[2]}Follow-up`,
    );
  },
);

test('measures elapsed time from the whole note in a range that starts mid-day', async () => {
  const source = await loadNote(INTERVIEW);
  const range = {...source, entries: [source.entries[1]]};
  expect(buildText(range, {timeStyle: 'elapsed'})).toBe(
    'Thursday, 7 January 2027\n+0:04:09  First answer',
  );
});

test('uses the wall clock of each entry and the 12-hour setting in a snapshot', async () => {
  const source = await loadNote([{text: 'Honolulu', tzOffsetMin: -600}]);
  const {entries} = buildSnapshot(source, {
    timeStyle: 'clock',
    uses24HourClock: false,
  });
  expect(entries).toMatchObject([{day: '2027-01-06', time: '11:00 PM'}]);
});

test('reads a note of several query pages whole, without its blank entries', async () => {
  const texts = Array.from({length: 5001}, (_, index) => `line ${index}`);
  const source = await loadNote([' ', ...texts]);
  expect(source.entries.map(({text}) => text)).toEqual(texts);
});

test('names the results, and the note of each line, with elapsed time per note', async () => {
  const {repository} = await createMemoryDevice().openRepository();
  const standup = buildEntries([
    'Standup',
    'Ship it #action',
    'Test it #action',
  ]);
  const retro = buildEntries([
    {text: 'Retro', createdAt: BASE_TIME + 600_000},
    {text: 'Pair more #action', createdAt: BASE_TIME + 630_000},
  ]);
  await repository.saveChanges({entries: [...standup, ...retro]});
  const source = await loadSource(repository, {
    title: '#action',
    loadEntries: async () => [standup[1], standup[2], retro[1]],
  });
  expect(
    buildText(source, {timeStyle: 'elapsed', includesNoteTitles: true}).split(
      '\n',
    ),
  ).toEqual([
    '#action (3 entries from 2 notes)',
    '',
    'Thursday, 7 January 2027',
    '[Standup]',
    '+0:01:00  Ship it #action',
    '+0:02:00  Test it #action',
    '[Retro]',
    '+0:00:30  Pair more #action',
  ]);
});

test('escapes every text that the HTML template receives', () => {
  const markup = '</title><script>"x"</script> https://example.com/"onclick="x';
  const html = renderNoteHtml(
    {
      theme: 'light',
      header: {title: markup, subtitle: markup},
      entries: [
        {
          day: '2027-01-07',
          time: markup,
          text: markup,
          images: [],
          source: {id: '1', title: markup},
        },
      ],
    },
    {title: markup, marginMode: 'marginBoxes', headHtml: ''},
  );
  expect(html).not.toMatch(/<script|"onclick/);
  expect(html.match(/&lt;script&gt;/g)).toHaveLength(6);
});
