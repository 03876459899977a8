// One test per stated use, from the first line to the hand-over, at phone size.
import {PHONE} from '../support/chromium.js';
import {
  expect,
  getButton,
  openApp,
  readVisibleTexts,
  test,
} from './support/app.js';
import {
  expectRowTexts,
  getEntryInput,
  getEntryRow,
  readRows,
} from './support/editor.js';
import {
  chooseDays,
  exportImages,
  exportPdf,
  exportText,
  openExportSheet,
} from './support/export.js';
import {attachImages} from './support/images.js';
import {dragFinger} from './support/touch.js';
import sharp from 'sharp';

test.use({...PHONE, permissions: ['clipboard-read', 'clipboard-write']});

const THURSDAY = 'Thursday, 7 January 2027';

const getVisible = (page, testId) =>
  page.getByTestId(testId).filter({visible: true});

const setClock = (page, time, day = '2027-01-07') =>
  page.clock.setFixedTime(`${day}T${time}Z`);

/** Types each value of `linesByTime` when the clock shows its key, without focusing anything. */
async function writeLines(page, linesByTime, day) {
  await expect(getEntryInput(page)).toBeFocused();
  for (const [time, line] of Object.entries(linesByTime)) {
    await setClock(page, time, day);
    await page.keyboard.insertText(line);
    await page.keyboard.press('Enter');
  }
}

/** Opens the app from a launcher shortcut on `day`, and writes `linesByTime`. */
async function captureLines(page, path, linesByTime, day) {
  await setClock(page, Object.keys(linesByTime)[0], day);
  await openApp(page, path);
  await writeLines(page, linesByTime, day);
}

async function exportLines(page, options) {
  await openExportSheet(page);
  const {text} = await exportText(page, options);
  return text.split('\n').filter(Boolean);
}

const tapChip = (page, tag) =>
  getVisible(page, 'tag-chip').getByText(tag).first().tap();

test('meeting: sends the action items as text', async ({page}) => {
  await captureLines(page, '/', {
    '10:00': 'Launch planning',
    '10:12': 'Book the venue #action',
    '10:20': 'Budget stays as it is',
  });
  await setClock(page, '10:31');
  await page.keyboard.type('Draft the invite #ac');
  await page.getByTestId('tag-suggestion').tap();
  await page.keyboard.press('Enter');
  await tapChip(page, '#action');
  await expect(page.getByTestId('result-row')).toHaveCount(2);
  const lines = await exportLines(page);
  expect(
    lines.filter(line => /^\d/.test(line)).map(line => line.trim()),
  ).toEqual([
    '10:12  Book the venue #action',
    '10:31  Draft the invite #action',
  ]);
});

test('daily journal: jumps to a date, corrects it and prints the journal', async ({
  page,
}) => {
  await captureLines(page, '/', {'21:30': 'First snow'}, '2027-01-04');
  await captureLines(page, '/continue', {'23:59': 'Still awake'}, '2027-01-06');
  await writeLines(page, {'00:04': 'Lights out'});
  await getVisible(page, 'date-heading').nth(1).tap();
  await getButton(page, 'Calendar').tap();
  await getButton(page, 'Monday, 4 January 2027, has entries').tap();
  await page.getByTestId('result-row').filter({hasText: '21:30'}).tap();
  await getEntryRow(page, 'First snow').tap({position: {x: 350, y: 15}});
  await page.keyboard.type(' of the year');
  await openExportSheet(page);
  expect((await exportPdf(page)).lines.slice(0, 6)).toEqual([
    'Monday, 4 January 2027',
    '21:30 First snow of the year',
    'Wednesday, 6 January 2027',
    '23:59 Still awake',
    THURSDAY,
    '00:04 Lights out',
  ]);
});

test('interstitial journaling: captures between tasks and reviews the morning', async ({
  page,
}) => {
  await captureLines(page, '/new', {'08:05': 'Starting the report'});
  await captureLines(page, '/continue', {'08:30': 'Opened the inbox'});
  await captureLines(page, '/continue', {'09:45': 'Back to the report'});
  await getVisible(page, 'date-heading').tap();
  await expect
    .poll(() => readVisibleTexts(page, 'time-gap'))
    .toEqual(['25 min', '1 h 15 min']);
  expect((await exportLines(page)).slice(-3)).toEqual([
    '08:05  Starting the report',
    '08:30  Opened the inbox',
    '09:45  Back to the report',
  ]);
});

test('interview: matches a quote to the recording', async ({page}) => {
  await captureLines(page, '/', {
    '14:00:10': 'Recording started',
    '14:04:19': 'We still count stock on paper',
    '14:11:19': 'Thanks and goodbye',
  });
  await getVisible(page, 'entry-time').nth(1).tap();
  await expect(page.getByTestId('time-details')).toHaveText(
    /14:04:19.*0:04:09.*7 min/,
  );
  expect(await exportLines(page, {timeStyle: 'Elapsed'})).toEqual([
    THURSDAY,
    '+0:00:00  Recording started',
    '+0:04:09  We still count stock on paper',
    '+0:11:09  Thanks and goodbye',
  ]);
});

test('standup: reads yesterday across notes and shares today as an image', async ({
  page,
}) => {
  await captureLines(
    page,
    '/',
    {'09:00': 'Standups', '16:00': 'Shipped refunds'},
    '2027-01-06',
  );
  await getButton(page, 'Back').tap();
  await getButton(page, 'New note').tap();
  await writeLines(page, {'11:15': 'Reviewed the tax change'}, '2027-01-06');
  await captureLines(page, '/continue', {'09:00': 'Today: invoices'});
  await getVisible(page, 'date-heading').first().tap();
  await expect
    .poll(() => readVisibleTexts(page, 'result-row'))
    .toEqual(
      ['Standups', 'tax change', 'Shipped refunds'].map(text =>
        expect.stringContaining(text),
      ),
    );
  await getButton(page, 'Back').tap();
  await openExportSheet(page);
  const [wholeNote] = await exportImages(page);
  await openExportSheet(page);
  await chooseDays(page, [THURSDAY]);
  await expect(page.getByTestId('export-preview')).not.toContainText('refunds');
  const images = await exportImages(page);
  expect(images.map(({name}) => name)).toEqual(['Today invoices.png']);
  expect(images[0].height).toBeLessThan(wholeNote.height);
});

test('debugging: attaches a screenshot and copies the findings for a ticket', async ({
  page,
}) => {
  await captureLines(page, '/', {'16:42': 'Checkout times out'});
  await setClock(page, '16:50');
  await page.keyboard.insertText('    at Pool.connect (pool.js:45)');
  const screenshot = sharp({
    create: {width: 640, height: 480, channels: 3, background: 'navy'},
  });
  await attachImages(page, [await screenshot.png().toBuffer()]);
  await expect.poll(async () => (await readRows(page))[1].imageCount).toBe(1);
  await page.keyboard.press('Enter');
  await writeLines(page, {'17:05': 'Pool size is 5'});
  const {x, y} = await getEntryRow(page, 'Pool size is 5').boundingBox();
  const point = {x: x + 120, y: y + 15};
  await dragFinger(page, point, point, {holdMs: 900});
  await page.getByText('pool.js:45').tap();
  await getButton(page, 'Copy').tap();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(
      `${THURSDAY}\n16:50      at Pool.connect (pool.js:45)\n17:05  Pool size is 5`,
    );
});

test('medical visit: hands over three months of one symptom and nothing else', async ({
  page,
}) => {
  await captureLines(
    page,
    '/',
    {'07:00': 'A private worry', '07:10': 'Woke with a #headache'},
    '2026-10-12',
  );
  await captureLines(
    page,
    '/new',
    {'15:20': '#Headache after coffee'},
    '2026-11-30',
  );
  await writeLines(page, {'09:05': 'Mild #headache'});
  await tapChip(page, '#headache');
  await expect(page.getByTestId('result-row')).toHaveCount(3);
  await openExportSheet(page);
  const {lines, text} = await exportPdf(page);
  expect(lines.filter(line => /^\d\d:|day, /.test(line))).toEqual([
    'Monday, 12 October 2026',
    '07:10 Woke with a #headache',
    'Monday, 30 November 2026',
    '15:20 #Headache after coffee',
    THURSDAY,
    '09:05 Mild #headache',
  ]);
  expect(text).not.toContain('private');
});

test('lecture: finds a topic again and prints clean revision notes', async ({
  page,
}) => {
  const lines = {
    '11:00': 'Lecture 3: consensus',
    '11:14': 'A quorum is a majority',
    '11:15': 'of the nodes',
  };
  await captureLines(page, '/', lines);
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Backspace');
  const mergedText = 'A quorum is a majority of the nodes';
  await expectRowTexts(page, [lines['11:00'], mergedText]);
  await getButton(page, 'Search').tap();
  await page.getByTestId('search-input').fill('quor');
  await page.getByTestId('result-row').tap();
  await expect(getEntryRow(page, mergedText)).toContainText('11:14');
  await openExportSheet(page);
  const pdf = await exportPdf(page, {includeTimestamps: false});
  expect(pdf.lines.slice(0, 3)).toEqual([THURSDAY, lines['11:00'], mergedText]);
});
