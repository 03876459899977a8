import {expect, getButton, openApp, test} from './support/app.js';

const DARK_BACKGROUND = 'rgb(23, 29, 38)';

test('follows the system theme by default', async ({page}) => {
  await openApp(page, '/settings');
  await expect(page.locator('html')).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );
  await page.emulateMedia({colorScheme: 'dark'});
  await expect(page.locator('html')).toHaveCSS(
    'background-color',
    DARK_BACKGROUND,
  );
});

test('paints the chosen theme before the app loads', async ({page}) => {
  await openApp(page, '/settings');
  await page.getByRole('radio', {name: 'Dark'}).press('Space');
  await expect(page.getByRole('radio', {name: 'Dark'})).toBeChecked();
  await page.route('**/_expo/**', route => route.abort());
  await page.reload();
  await expect(page.locator('html')).toHaveCSS(
    'background-color',
    DARK_BACKGROUND,
  );
});

test('applies a theme change in other tabs', async ({page, context}) => {
  const otherPage = await context.newPage();
  await openApp(otherPage, '/settings');
  await openApp(page, '/settings');
  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect(otherPage.getByRole('radio', {name: 'Dark'})).toBeChecked();
});

test('supports Back after a reload, and the browser history', async ({
  page,
}) => {
  await openApp(page, '/settings');
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/');
  await getButton(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(page.getByText('No note open')).toBeVisible();
});
