import {AxeBuilder} from '@axe-core/playwright';
import {expect, getButton, openApp, test} from './support/app.js';

const TITLE = 'Checkout timeouts in production';

const getNoteRow = page =>
  page.getByTestId('note-row').filter({hasText: TITLE, visible: true});
const countImageFiles = page =>
  page.evaluate(
    async () =>
      (await globalThis.minuted.store.repository.imageFiles.listImages())
        .length,
  );

test.beforeEach(async ({page}) => {
  await page.clock.install({time: '2027-01-07T12:00:00Z'});
  await openApp(page, '/settings');
  await page.evaluate(() => globalThis.minuted.loadSampleNotes());
  await getNoteRow(page).hover();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Recently deleted 1').click();
});

test('shows a deleted note with its times and images, and restores it', async ({
  page,
}) => {
  await page.getByTestId('deleted-row').getByText(TITLE).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(
    'Note with 8 entries and 2 images · 30 days left',
  );
  await expect(dialog.getByTestId('entry-time').first()).toHaveText('16:42');
  await expect(dialog.getByTestId('entry-image')).toHaveCount(2);
  await getButton(dialog, 'Restore').click();
  await expect(getNoteRow(page)).toContainText('07:58 · 8 entries');
  await expect(page.getByText('Nothing deleted')).toBeVisible();
});

test('has no accessibility violations in a deleted note that scrolls', async ({
  page,
}) => {
  await page
    .getByTestId('note-row')
    .filter({hasText: 'standups', visible: true})
    .hover();
  await getButton(page, 'Delete').click();
  await page.setViewportSize({width: 640, height: 400});
  await page.getByTestId('deleted-row').getByText('standups').click();
  await page.getByRole('dialog').waitFor();
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
});

test('deletes everything for good after a confirmation', async ({page}) => {
  await getButton(page, 'Delete all').click();
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  expect(await countImageFiles(page)).toBe(1);
});

test('purges a note and its image files after 30 days', async ({page}) => {
  await page.clock.setSystemTime('2027-02-06T13:00:00Z');
  await openApp(page, '/settings/deleted');
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await page.clock.fastForward(5000);
  await expect.poll(() => countImageFiles(page)).toBe(1);
});
