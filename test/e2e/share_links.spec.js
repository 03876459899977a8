import AxeBuilder from '@axe-core/playwright';
import {THEMES} from '../../common/themes.js';
import {DAY_MS} from '../../common/time.js';
import {PHONE} from '../support/chromium.js';
import {BASE_TIME} from '../support/records.js';
import {expect, getButton, openApp, test} from './support/app.js';
import {
  chooseDays,
  chooseOptions,
  openExportSheet,
  openNote,
} from './support/export.js';
import {printPage, readPdf} from './support/pdf.js';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

async function copyLink(page) {
  await getButton(page, 'Copy link').click();
  await expect(page.getByTestId('toast')).toHaveText('Link copied');
  return page.evaluate(() => navigator.clipboard.readText());
}

async function createLink(page) {
  await chooseOptions(page, 'Link');
  await getButton(page, 'Create link').press('Enter');
  await expect(getButton(page, 'Copy link')).toBeFocused();
  return copyLink(page);
}

async function expectNoViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
}

test('publishes the chosen days as a page, until the link is revoked', async ({
  page,
  browser,
}) => {
  await openNote(
    page,
    [
      'Private title',
      {
        text: `Decided #action ${'w'.repeat(80)}`,
        createdAt: BASE_TIME + DAY_MS,
      },
    ],
    {isPro: true, theme: 'paper', photoIndexes: [1, 1]},
  );
  await openExportSheet(page);
  await chooseDays(page, ['Friday, 8 January 2027']);
  const url = await createLink(page);

  const viewer = await (await browser.newContext(PHONE)).newPage();
  expect(await (await viewer.goto(url)).text()).not.toMatch(/Private|<script/);
  await expect(viewer.getByRole('heading')).toHaveText(
    'Friday, 8 January 2027',
  );
  const photos = viewer.getByAltText('Photo');
  await expect(photos.nth(1)).toHaveJSProperty('naturalWidth', 800);
  expect((await photos.nth(1).boundingBox()).y).toBe(
    (await photos.nth(0).boundingBox()).y,
  );
  await expect(viewer.locator('html')).toHaveJSProperty('scrollWidth', 390);
  await expectNoViolations(viewer);
  const pdf = await readPdf(await printPage(viewer));
  expect(pdf.lines.slice(0, 2)).toEqual([
    'Friday, 8 January 2027',
    '09:00 Decided #action',
  ]);
  expect(pdf.bytes.includes('+SourceSerif4')).toBe(true);
  expect((await pdf.pages[0].renderImage()).getColor(0, 0)).toBe(
    THEMES.paper.background,
  );

  await openApp(page, '/settings');
  await page.getByRole('button', {name: 'Share links'}).click();
  await expect(page.getByTestId('share-link')).toContainText('Decided #action');
  await expectNoViolations(page);
  await page.evaluate(() => navigator.clipboard.writeText(''));
  expect(await copyLink(page)).toBe(url);
  await getButton(page, 'Revoke').click();
  await getButton(page, 'Revoke link').click();
  await expect(page.getByText('No share links')).toBeVisible();

  expect((await viewer.reload()).status()).toBe(404);
  await expect(viewer.getByRole('heading')).toHaveText(
    'This link is not available',
  );
  await expectNoViolations(viewer);
  await viewer.context().close();
});

test('remembers that links omit timestamps, and publishes no time', async ({
  page,
  request,
}) => {
  await openNote(page, ['Minutes'], {isPro: true, photoIndexes: [0]});
  await openExportSheet(page);
  await chooseOptions(page, 'Link', {includeTimestamps: false});
  await getButton(page, 'Close').click();
  await openExportSheet(page);
  const html = await (await request.get(await createLink(page))).text();
  expect(html).toContain('Thursday, 7 January 2027');
  expect(html).not.toMatch(/\d:\d\d/);
  expect(html).not.toContain(String(BASE_TIME));
});

test('needs a connection, and stops working when its note is deleted', async ({
  page,
  context,
  request,
}) => {
  await openNote(page, ['Minutes'], {isPro: true});
  await openExportSheet(page);
  await context.setOffline(true);
  await chooseOptions(page, 'Link');
  await getButton(page, 'Create link').click();
  await expect(page.getByTestId('toast')).toContainText(
    'Check your connection',
  );
  await context.setOffline(false);
  const url = await createLink(page);
  await expect(await request.get(url)).toBeOK();

  await page.getByTestId('note-row').hover();
  await page.getByRole('button', {name: /^Delete/}).click();
  await expect(page.getByTestId('toast')).toContainText(
    'Its share links will stop working',
  );
  await expect.poll(async () => (await request.get(url)).status()).toBe(404);
});
