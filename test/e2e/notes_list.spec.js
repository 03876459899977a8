import {DAY_MS} from '../../common/time.js';
import {PHONE} from '../support/chromium.js';
import {BASE_TIME, buildEntries} from '../support/records.js';
import {
  expect,
  getButton,
  openApp,
  openAppWithRecords,
  saveRecords,
  test,
} from './support/app.js';
import {expectRowTexts, openNewNote, typeLines} from './support/editor.js';
import {dragFinger} from './support/touch.js';

const buildNotes = titles => ({
  entries: titles.flatMap((text, index) =>
    buildEntries([{text, createdAt: BASE_TIME - index * DAY_MS}]),
  ),
});

const getRow = (page, title) =>
  page.getByTestId('note-row').filter({hasText: title});

test.beforeEach(({context}) => context.clock.setSystemTime(BASE_TIME));

test('deletes a note from its hover button and restores it on Undo', async ({
  page,
}) => {
  await openAppWithRecords(page, buildNotes(['Standup', 'Lecture']));
  await getRow(page, 'Standup').hover();
  await getButton(page, 'Delete').click();
  await expect(page.getByTestId('note-row')).toHaveCount(1);
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('note-row')).toHaveText([
    'Standup09:00 · 1 entry',
    'LectureWed 09:00 · 1 entry',
  ]);
});

test('deletes a note by keyboard', async ({page}) => {
  await openAppWithRecords(page, buildNotes(['Standup']));
  await getRow(page, 'Standup').waitFor();
  await getButton(page, 'New note').press('Tab');
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Delete')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(
    page.getByText('Start typing — every line gets a time'),
  ).toBeVisible();
});

test('does not open a note that is swiped with the mouse', async ({page}) => {
  await openAppWithRecords(page, buildNotes(['Standup']));
  const {y} = await getRow(page, 'Standup').boundingBox();
  await page.mouse.move(250, y + 25);
  await page.mouse.down();
  await page.mouse.move(100, y + 25, {steps: 8});
  await page.mouse.up();
  await expect(page).toHaveURL('/');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Note deleted')).toBeVisible();
});

test('loads every note while scrolling', async ({page}) => {
  const titles = Array.from({length: 130}, (_, index) => `Note ${index}.`);
  await openAppWithRecords(page, buildNotes(titles));
  await getRow(page, 'Note 1.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getRow(page, 'Note 129.')).toBeInViewport({timeout: 300});
  }).toPass();
});

test('shows notes that another tab writes', async ({page, context}) => {
  await openAppWithRecords(page, buildNotes(['Standup']));
  const otherPage = await context.newPage();
  await openApp(otherPage);
  await saveRecords(otherPage, buildNotes(['From the other tab']));
  await expect(getRow(page, 'From the other tab')).toBeVisible();
});

test('keeps the editor working when the list cannot be downloaded', async ({
  page,
  context,
}) => {
  await openNewNote(page);
  await context.setOffline(true);
  await typeLines(page, ['first']);
  await expect(page.getByText('finish downloading')).toBeVisible();
  await page.keyboard.type('second');
  await expectRowTexts(page, ['first', 'second']);
  await context.setOffline(false);
  await getButton(page, 'Try again').click();
  await expect(getRow(page, 'first')).toContainText('2 entries');
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('deletes a note by swiping', async ({page}) => {
    await openAppWithRecords(page, buildNotes(['Standup', 'Lecture']));
    const {y} = await getRow(page, 'Standup').boundingBox();
    await dragFinger(page, {x: 300, y: y + 30}, {x: 150, y: y + 30});
    await getButton(page, 'Delete').tap();
    await expect(page.getByTestId('note-row')).toHaveText([/Lecture/]);
    await getRow(page, 'Lecture').tap();
    await expect(page).toHaveURL(/\/notes\//);
  });

  test('renders only the rows near the viewport while the list is covered', async ({
    page,
  }) => {
    const titles = Array.from({length: 200}, (_, index) => `Note ${index}`);
    await openAppWithRecords(page, buildNotes(titles));
    await getRow(page, 'Note 0').waitFor();
    await getButton(page, 'Settings').tap();
    await page.getByRole('radio', {name: 'Dark'}).tap();
    await expect(page.getByRole('radio', {name: 'Dark'})).toBeChecked();
    expect(await page.getByTestId('note-row').count()).toBeLessThan(40);
  });
});
