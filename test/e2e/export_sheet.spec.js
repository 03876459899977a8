import AxeBuilder from '@axe-core/playwright';
import {DAY_MS} from '../../common/time.js';
import {PHONE} from '../support/chromium.js';
import {BASE_TIME, buildEntries} from '../support/records.js';
import {expect, getButton, openAppWithRecords, test} from './support/app.js';
import {getEntryRow, openNewNote} from './support/editor.js';
import {
  capturePrintJob,
  chooseDays,
  chooseOptions,
  exportImages,
  exportPdf,
  exportText,
  getExportSheet,
  getRadio,
  openExportSheet,
  openNote,
} from './support/export.js';
import {dragFinger} from './support/touch.js';

const THURSDAY = 'Thursday, 7 January 2027';
const FRIDAY = 'Friday, 8 January 2027';
const INTERVIEW = [
  'Interview',
  {text: 'First answer', createdAt: BASE_TIME + 249_000},
  {text: 'Follow-up', createdAt: BASE_TIME + DAY_MS + 7000},
];

const getSwitch = page =>
  page.getByRole('switch', {name: 'Include timestamps'});

async function expectNoViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .include('[role=dialog]')
    .analyze();
  expect(violations).toEqual([]);
}

test('downloads and copies a line that was typed a moment ago', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.clock.setFixedTime(BASE_TIME);
  await openNewNote(page);
  await page.keyboard.type('Plan A/B');
  await openExportSheet(page);
  const expected = `${THURSDAY}\n09:00  Plan A/B`;
  expect(await exportText(page)).toEqual({
    name: 'Plan A B.txt',
    text: `${expected}\n`,
  });
  await openExportSheet(page);
  await getButton(page, 'Copy text').click();
  await expect(page.getByTestId('toast')).toHaveText('Text copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    expected,
  );
});

test('previews the timestamps choice and remembers it per format', async ({
  page,
}) => {
  await openNote(page, INTERVIEW);
  await openExportSheet(page);
  await expect(page.getByTestId('export-preview')).toContainText('09:04');
  await chooseOptions(page, 'Image', {includeTimestamps: false});
  await expect(page.getByTestId('export-preview')).toHaveText(
    `${THURSDAY}InterviewFirst answer${FRIDAY}Follow-up`,
  );
  await page.reload();
  await openExportSheet(page);
  for (const format of ['Text', 'Image', 'PDF']) {
    await getRadio(page, format).click();
    await expect(getSwitch(page)).toBeChecked({checked: format !== 'Image'});
  }
});

test('exports chosen days with seconds', async ({page}) => {
  await openNote(page, INTERVIEW);
  await openExportSheet(page);
  await chooseDays(page, []);
  await expect(page.getByTestId('export-submit')).toBeDisabled();
  await chooseDays(page, [FRIDAY]);
  const {name, text} = await exportText(page, {timeStyle: 'With seconds'});
  expect(name).toBe('Follow-up.txt');
  expect(text).toBe(`${FRIDAY}\n09:00:07  Follow-up\n`);
});

test('exports the results of a tag without Link, and with note titles only on request', async ({
  page,
}) => {
  const entries = [
    ...buildEntries(['Diary', 'Mild #headache']),
    ...buildEntries([
      'Visit',
      {text: 'Asked about #headache', createdAt: BASE_TIME + DAY_MS},
    ]),
  ];
  await openAppWithRecords(page, {entries}, '/tags/headache');
  await openExportSheet(page);
  await expect(getRadio(page, 'Link')).toHaveCount(0);
  expect((await exportText(page)).text).not.toMatch(/Diary|Visit/);
  await openExportSheet(page);
  await expect(page.getByTestId('export-preview')).not.toContainText('Diary');
  await page.getByRole('switch', {name: 'Include note titles'}).click();
  expect((await exportPdf(page)).lines).toEqual([
    '#headache',
    '2 entries from 2 notes',
    THURSDAY,
    'Diary',
    '09:01 Mild #headache',
    FRIDAY,
    'Visit',
    '09:00 Asked about #headache',
    '1 / 1',
  ]);
});

test('opens Upgrade when a free user chooses Link', async ({page}) => {
  await openNote(page, INTERVIEW);
  await openExportSheet(page);
  await getRadio(page, 'Link').click();
  await expect(page).toHaveURL('/upgrade');
  await expect(getExportSheet(page)).toBeHidden();
});

test('explains that an empty note has nothing to export', async ({page}) => {
  await openNewNote(page);
  await getButton(page, 'Export').click();
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await expect(page.getByTestId('export-submit')).toBeDisabled();
});

test('reports a failed share but not a cancelled one', async ({page}) => {
  await openNote(page, INTERVIEW);
  await page.evaluate(() => {
    const errorNames = ['AbortError', 'DataError'];
    navigator.canShare = () => true;
    navigator.share = async () => {
      if (errorNames.length > 0) {
        throw new DOMException('Share failed', errorNames.shift());
      }
    };
  });
  await openExportSheet(page);
  await chooseOptions(page, 'Text');
  await getButton(page, 'Share text').click();
  await expect(page.getByTestId('toast')).toHaveCount(0);
  await getButton(page, 'Share text').click();
  await expect(page.getByTestId('toast')).toHaveText(
    'Export failed, try again',
  );
  await getButton(page, 'Share text').click();
  await expect(getExportSheet(page)).toBeHidden();
});

test('works with the keyboard alone, and closes on browser Back', async ({
  page,
}) => {
  await openAppWithRecords(page, {entries: buildEntries(INTERVIEW)});
  await page.getByTestId('note-row').click();
  await getButton(page, 'Export').press('Enter');
  await getSwitch(page).press('Space');
  await expect(getSwitch(page)).not.toBeChecked();
  await expectNoViolations(page);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await getRadio(page, 'Chosen days').press('Space');
  await expectNoViolations(page);
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Export')).toBeFocused();

  await openExportSheet(page);
  await page.goBack();
  await expect(getExportSheet(page)).toBeHidden();
});

test('keeps the focus and prints again after the print dialog closes', async ({
  page,
}) => {
  await openNote(page, INTERVIEW);
  await openExportSheet(page);
  const {html} = await capturePrintJob(page);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByTestId('export-submit')).toBeFocused();
  expect((await capturePrintJob(page)).html).toBe(html);
  await expect(page.locator('iframe')).toHaveCount(1);
});

test.describe('offline', () => {
  test.use({serviceWorkers: 'allow'});

  test('exports an image and a PDF in the bundled font', async ({
    page,
    context,
  }) => {
    await openNote(page, ['Привет offline'], {photoIndexes: [0]});
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await openExportSheet(page);
    expect(await exportImages(page)).toHaveLength(1);
    await openExportSheet(page);
    const pdf = await exportPdf(page);
    expect(pdf.lines).toContain('09:00 Привет offline');
    expect(
      new Set(pdf.bytes.toString('latin1').match(/(?<=FontName \/\w+\+)\w+/g)),
    ).toEqual(new Set(['Inter']));
  });
});

test.describe('on a phone', () => {
  test.use(PHONE);

  const expectButtonInView = page =>
    expect(page.getByTestId('export-submit')).toBeInViewport({ratio: 1});

  test('dates a selection that starts mid-day, with elapsed time from the whole note', async ({
    page,
  }) => {
    await openNote(page, INTERVIEW);
    const {x, y} = await getEntryRow(page, 'First answer').boundingBox();
    await dragFinger(page, {x: x + 120, y: y + 16}, undefined, {holdMs: 900});
    await expect(getButton(page, 'Copy')).toBeVisible();
    await openExportSheet(page);
    await expect(page.getByTestId('export-range')).toContainText(
      'Selected entries',
    );
    const pdf = await exportPdf(page, {timeStyle: 'Elapsed'});
    expect(pdf.lines).toEqual([THURSDAY, '+0:04:09 First answer', '1 / 1']);
  });

  test('follows the window size and closes with a swipe', async ({page}) => {
    await openNote(page, INTERVIEW);
    await openExportSheet(page);
    await expectButtonInView(page);
    await expectNoViolations(page);
    for (const size of [
      {width: 390, height: 700},
      {width: 320, height: 480},
    ]) {
      await page.setViewportSize(size);
      await expectButtonInView(page);
    }
    await getButton(page, 'Close').click({trial: true});
    await dragFinger(page, {x: 160, y: 330}, {x: 160, y: 110});
    await expect(page.getByTestId('export-range')).toBeInViewport({ratio: 1});
    await getButton(page, 'Close').click();

    await openExportSheet(page);
    await expectButtonInView(page);
    await getButton(page, 'Close').click({trial: true});
    await dragFinger(page, {x: 160, y: 60}, {x: 160, y: 400});
    await expect(getExportSheet(page)).toBeHidden();
  });
});
