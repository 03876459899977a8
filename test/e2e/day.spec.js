import {PHONE} from '../support/chromium.js';
import {BASE_TIME, buildEntries} from '../support/records.js';
import {
  expect,
  getButton,
  openAppWithRecords,
  readVisibleTexts,
  test,
} from './support/app.js';
import {getEntryRow} from './support/editor.js';
import {exportText, getRadio, openExportSheet} from './support/export.js';
import {expectResultRows, getResultRow} from './support/results.js';

const buildNote = textsByTime =>
  buildEntries(
    Object.entries(textsByTime).map(([time, text]) => ({
      text,
      createdAt: Date.parse(`${time}Z`),
    })),
  );

const entries = [
  ...buildNote({
    '2026-12-24T20:00': 'Journal',
    '2027-01-04T21:00': 'first day back',
    '2027-01-07T06:10': 'coffee',
    '2027-01-07T08:35': 'report sent',
  }),
  ...buildNote({'2027-01-07T06:22': 'Standup'}),
];

test.beforeEach(({context}) => context.clock.setSystemTime(BASE_TIME));

test('shows the day of a date heading across notes, with the gaps', async ({
  page,
}) => {
  await openAppWithRecords(page, {entries}, `/notes/${entries.at(-1).noteId}`);
  await page.getByTestId('date-heading').click();
  await expectResultRows(page, [
    '06:10coffeeJournal',
    '06:22StandupStandup',
    '08:35report sentJournal',
  ]);
  expect(await readVisibleTexts(page, 'time-gap')).toEqual([
    '12 min',
    '2 h 13 min',
  ]);
  await expect(getButton(page, 'Next day')).toBeDisabled();
  await getButton(page, 'Previous day').click();
  await expect(page).toHaveURL('/days/2027-01-04');
  await getResultRow(page, 'first day back').click();
  await expect(getEntryRow(page, 'first day back')).toBeInViewport();
  await page.goBack();
  await expectResultRows(page, ['21:00first day backJournal']);
});

test('exports the day that is shown, without the Link format', async ({
  page,
}) => {
  await openAppWithRecords(page, {entries}, '/days/2027-01-04');
  await getButton(page, 'Next day').click();
  await getResultRow(page, 'coffee').waitFor();
  await openExportSheet(page);
  await expect(getRadio(page, 'Link')).toHaveCount(0);
  expect((await exportText(page)).text.split('\n').filter(Boolean)).toEqual([
    'Thursday, 7 January 2027 (3 entries from 2 notes)',
    'Thursday, 7 January 2027',
    '06:10  coffee',
    '06:22  Standup',
    '08:35  report sent',
  ]);
});

test('changes the day by keyboard', async ({page}) => {
  await openAppWithRecords(page, {entries}, '/days/2027-01-07');
  await getResultRow(page, 'coffee').waitFor();
  await page.keyboard.press('ArrowLeft');
  await getResultRow(page, 'first day back').waitFor();
  await getButton(page, 'Calendar').press('Enter');
  await getButton(page, 'Monday, 4 January 2027, has entries').press('ArrowUp');
  await page.keyboard.press('ArrowLeft');
  await expect(getButton(page, 'Sunday, 27 December 2026')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/days/2026-12-27');
  await expect(page.getByText('No entries on this day')).toBeVisible();
});

test('offers today for a date that does not exist', async ({page}) => {
  await openAppWithRecords(page, {entries}, '/days/2027-02-30');
  await expect(page.getByText('This date does not exist')).toBeVisible();
  await getButton(page, 'Go to today').click();
  await expect(getResultRow(page, 'coffee')).toBeVisible();
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('jumps to a day that the calendar marks', async ({page}) => {
    await openAppWithRecords(page, {entries}, '/days/2027-01-07');
    await getButton(page, 'Calendar').tap();
    const markedDays = page.getByRole('button', {name: 'has entries'});
    await expect(markedDays).toHaveText(['4', '7']);
    await getButton(page, 'Previous month').tap();
    await expect(markedDays).toHaveText(['24']);
    await markedDays.tap();
    await expectResultRows(page, ['20:00JournalJournal']);
  });
});
