import {AxeBuilder} from '@axe-core/playwright';
import {DAY_MS, HOUR_MS} from '../../common/time.js';
import {PHONE} from '../support/chromium.js';
import {BASE_TIME, buildEntries} from '../support/records.js';
import {
  expect,
  getButton,
  openApp,
  openAppWithRecords,
  readVisibleTexts,
  test,
} from './support/app.js';
import {getEntryRow, openNewNote, typeLines} from './support/editor.js';
import {exportText, openExportSheet} from './support/export.js';
import {
  expectResultRows,
  getResultRow,
  getSearchInput,
  scrollToResult,
} from './support/results.js';

const buildLines = length =>
  buildEntries(Array.from({length}, (_, index) => `line ${index}.`));

const buildBugNotes = () => [
  ...buildEntries([
    {text: 'Checkout', createdAt: BASE_TIME - DAY_MS},
    {text: 'timeout #bug', createdAt: BASE_TIME - DAY_MS},
  ]),
  ...buildEntries(['Standup', 'crash #Bug', 'not #bugs']),
];

test.beforeEach(({context}) => context.clock.setSystemTime(BASE_TIME));

test('highlights the match and keeps the query out of the URL', async ({
  page,
}) => {
  const entries = buildEntries(['Journal', 'call dentist']);
  await openAppWithRecords(page, {entries});
  await getButton(page, 'Search').click();
  await expect(getSearchInput(page)).toBeFocused();
  await page.keyboard.type('dent');
  await expectResultRows(page, ['09:01Todaycall dentist']);
  await expect(page.getByTestId('search-highlight')).toHaveText(['dent']);
  await expect(page.getByTestId('result-note')).toHaveText('Journal1 match');
  await expect(page).toHaveURL('/search');
  await page.keyboard.type(' "OR (*');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await expect(getButton(page, 'Export')).toBeDisabled();
});

test('lists a tag across notes, newest first, from its chip', async ({
  page,
}) => {
  const entries = buildBugNotes();
  await openAppWithRecords(page, {entries}, `/notes/${entries[0].noteId}`);
  await page.getByTestId('tag-chip').click();
  const expectedRows = [
    '09:01Todaycrash #BugStandup',
    '09:006 Jantimeout #bugCheckout',
  ];
  await expectResultRows(page, expectedRows);
  await expect(page).toHaveURL('/tags/bug');
  await page.reload();
  await expectResultRows(page, expectedRows);
  await openApp(page, `/tags/${encodeURIComponent('工作')}`);
  await expect(page.getByText('No entries with #工作')).toBeVisible();
});

test('opens a tag in any script from its address', async ({page}) => {
  await openAppWithRecords(
    page,
    {entries: buildEntries(['今天开会#工作'])},
    '/tags/工作',
  );
  await expect(getResultRow(page, '今天开会')).toBeVisible();
  await page.goto('/tags/100%25');
  await expect(page.getByText('No entries with #100%')).toBeVisible();
});

test('shows recent tags for a query under two characters', async ({page}) => {
  await openAppWithRecords(page, {entries: buildBugNotes()}, '/search');
  await getSearchInput(page).fill('cr');
  await expect(page.getByTestId('result-row')).toHaveCount(1);
  await page.keyboard.press('Backspace');
  await expect(page.getByTestId('recent-tag')).toHaveText(['#bugs', '#bug']);
  await getButton(page, '#bugs').click();
  await expectResultRows(page, ['09:02Todaynot #bugsStandup']);
});

test('removes the results of a deleted note and restores them on Undo', async ({
  page,
}) => {
  await openAppWithRecords(page, {entries: buildBugNotes()}, '/tags/bug');
  await expect(getResultRow(page, 'crash')).toBeVisible();
  await page.getByTestId('note-row').filter({hasText: 'Standup'}).hover();
  await getButton(page, 'Delete').click();
  await expect(getResultRow(page, 'crash')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getResultRow(page, 'crash')).toBeVisible();
});

test('finds a line typed a moment ago, from Ctrl+K', async ({page}) => {
  await openNewNote(page);
  await typeLines(page, ['buy stamps']);
  await page.keyboard.press('Control+k');
  await page.keyboard.type('stamp');
  await expect(getSearchInput(page)).toHaveValue('stamp');
  await expect(getResultRow(page, 'buy stamps')).toBeVisible();
  await page.keyboard.press('Meta+k');
  await page.keyboard.type('buy');
  await expect(getSearchInput(page)).toHaveValue('buy');
  await page.keyboard.press('Escape');
  await expect(getSearchInput(page)).toHaveValue('');
  await page.keyboard.press('Escape');
  await expect(page).toHaveURL(/\/notes\//);
});

test('chooses a result with the arrow keys and Enter', async ({page}) => {
  await openAppWithRecords(page, {entries: buildLines(100)}, '/search');
  await getSearchInput(page).fill('lin');
  await getResultRow(page, 'line 99.').waitFor();
  await page.keyboard.press('ArrowDown');
  await expect(getResultRow(page, 'line 99.')).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await expect(getSearchInput(page)).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.type('e');
  await expect(page.getByTestId('search-highlight').first()).toHaveText('line');
  for (let count = 0; count < 30; count++) {
    await page.keyboard.press('ArrowDown');
  }
  await expect(getResultRow(page, 'line 70.')).toBeFocused();
  await expect(getResultRow(page, 'line 70.')).toBeInViewport({ratio: 0.9});
  await page.keyboard.press('Enter');
  await expect(getEntryRow(page, 'line 70.')).toBeInViewport();
  await page.goBack();
  await expect(getResultRow(page, 'line 70.')).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await expect(getResultRow(page, 'line 69.')).toBeFocused();
});

test('loads every match on scroll, and returns to the same position', async ({
  page,
}) => {
  await openAppWithRecords(page, {entries: buildLines(150)}, '/search');
  await getSearchInput(page).fill('line');
  await scrollToResult(page, 'line 0.');
  const row = getResultRow(page, 'line 5.');
  // The Tab key and screen readers follow the DOM order.
  await expect(page.getByTestId('result-row').last()).toContainText('line 0.');
  await row.hover();
  const position = await row.boundingBox();
  await row.click();
  await expect(getEntryRow(page, 'line 5.')).toBeInViewport();
  await getButton(page, 'Back').click();
  await expect(getSearchInput(page)).toHaveValue('line');
  await row.hover();
  expect(await row.boundingBox()).toEqual(position);
});

test('collapses 10,000 matches, and opens a result 9,000 entries up', async ({
  page,
}) => {
  const entries = [
    ...buildEntries([{text: 'other line', createdAt: BASE_TIME - HOUR_MS}]),
    ...buildLines(10_000),
  ];
  await openAppWithRecords(page, {entries}, '/search');
  await getSearchInput(page).fill('line');
  await page.getByRole('button', {name: '10,000 matches'}).click();
  await expect
    .poll(() => readVisibleTexts(page, 'result-note'))
    .toEqual(['line 0.10,000 matches', 'other line1 match']);
  await getSearchInput(page).fill('1000.');
  await getResultRow(page, 'line 1000.').click();
  await expect(getEntryRow(page, 'line 1000.')).toBeInViewport();
});

test('exports every match, oldest first, including those not loaded', async ({
  page,
}) => {
  const entries = buildLines(60);
  await openAppWithRecords(
    page,
    {entries: [...entries, ...buildBugNotes()]},
    '/search',
  );
  await getSearchInput(page).fill('line');
  await openExportSheet(page);
  await page.keyboard.press('Escape');
  await openExportSheet(page);
  const {text} = await exportText(page);
  expect(text.match(/(?<=^\d\d:\d\d {2}).*/gm)).toEqual(
    entries.map(entry => entry.text),
  );
});

test('has no accessibility violations in Search, Tag filter and Day view', async ({
  page,
}) => {
  async function expectNoViolations(testId) {
    await page.getByTestId(testId).first().waitFor();
    const {violations} = await new AxeBuilder({page})
      .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
      .analyze();
    expect(violations).toEqual([]);
  }
  await page.emulateMedia({colorScheme: 'dark'});
  await openAppWithRecords(page, {entries: buildBugNotes()}, '/search');
  await expectNoViolations('recent-tag');
  await getSearchInput(page).fill('bug');
  await expectNoViolations('search-highlight');
  await getButton(page, 'Clear').click();
  await page.emulateMedia({colorScheme: 'light'});
  await getButton(page, '#bug').click();
  await expectNoViolations('result-note-title');
  await page.goBack();
  await getButton(page, 'Browse by day').click();
  await expectNoViolations('time-gap');
  await getButton(page, 'Calendar').click();
  await expectNoViolations('calendar-day');
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('shows an edit to a result after Back', async ({page}) => {
    await openAppWithRecords(page, {entries: buildBugNotes()}, '/tags/bug');
    await getResultRow(page, 'timeout').tap();
    await getEntryRow(page, 'Checkout').tap({position: {x: 350, y: 15}});
    await page.keyboard.type(' #bug');
    await getButton(page, 'Back').tap();
    await expect(page.getByTestId('result-row')).toHaveCount(3);
  });
});
