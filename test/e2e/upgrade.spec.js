import AxeBuilder from '@axe-core/playwright';
import {SERVER_PATH_PATTERN} from '../../common/api_paths.js';
import {buildEntries} from '../support/records.js';
import {completeSignIn, createEmail, signIn} from './support/account.js';
import {
  expect,
  getButton,
  openApp,
  openAppWithRecords,
  test,
} from './support/app.js';

const getRadio = (page, name) => page.getByRole('radio', {name});

const runStoreCommand = (page, command) =>
  page.evaluate(name => globalThis.minuted.billing[name](), command);

const expectBackground = (page, color) =>
  expect(page.locator('html')).toHaveCSS('background-color', color);

test('a locked theme leads through purchase and sign-in to that theme, until Pro lapses', async ({
  page,
}) => {
  await openAppWithRecords(
    page,
    {entries: buildEntries(['Standup'])},
    '/settings',
  );
  await getRadio(page, 'Midnight').click();
  await expect(page).toHaveURL('/upgrade');
  await getRadio(page, 'Monthly, $3.99 a month').click();
  await expect(
    page.getByText('Renews automatically at $3.99 a month'),
  ).toBeVisible();
  await getButton(page, 'Continue').click();
  await completeSignIn(page, createEmail('buyer'));
  await getButton(page, 'Done').click();

  await getRadio(page, 'Midnight').click();
  await page.reload();
  await expect(getRadio(page, 'Midnight')).toBeChecked();
  await expectBackground(page, 'rgb(0, 0, 0)');

  await runStoreCommand(page, 'lapseSubscription');
  await expect(getRadio(page, 'Light')).toBeChecked();
  await expectBackground(page, 'rgb(255, 255, 255)');
  await expect(page.getByTestId('theme-lock')).toHaveCount(3);
  await expect(page.getByTestId('note-row')).toContainText('Standup');

  await runStoreCommand(page, 'renewSubscription');
  await expectBackground(page, 'rgb(0, 0, 0)');
});

test('the Link format opens Upgrade for a free user, and nothing reaches the API', async ({
  page,
}) => {
  const apiUrls = [];
  page.on(
    'request',
    request =>
      SERVER_PATH_PATTERN.test(new URL(request.url()).pathname) &&
      apiUrls.push(request.url()),
  );
  const entries = buildEntries(['Standup']);
  await openAppWithRecords(page, {entries}, `/notes/${entries[0].noteId}`);
  await getButton(page, 'Export').click();
  await getRadio(page, 'Link').click();
  await expect(page.getByRole('heading', {name: 'Minuted Pro'})).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeVisible();
  expect(apiUrls).toEqual([]);
});

test('a purchase made before sign-in survives a reload', async ({page}) => {
  await openApp(page, '/upgrade');
  await getButton(page, 'Continue').click();
  await expect(page).toHaveURL('/sign-in');
  await openApp(page, '/settings');
  await getButton(page, 'Finish setting up Pro').click();
  await getButton(page.getByRole('main'), 'Sign in').click();
  await completeSignIn(page, createEmail('buyer'));
  await expect(page.getByText('You have Pro')).toBeVisible();
});

test('reports cancelled, failed and pending purchases', async ({page}) => {
  await openApp(page, '/upgrade');
  await signIn(page, createEmail('buyer'));
  for (const [command, expectedText] of [
    ['cancelNextPurchase', 'Purchase cancelled'],
    ['refuseNextPurchase', 'did not go through'],
    ['deferNextPurchase', 'Purchase pending'],
  ]) {
    await runStoreCommand(page, command);
    await getButton(page, 'Continue').click();
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  await expect(getButton(page, 'Continue')).toBeEnabled();
  const {violations} = await new AxeBuilder({page}).analyze();
  expect(
    violations.filter(({impact}) => ['serious', 'critical'].includes(impact)),
  ).toEqual([]);
  await runStoreCommand(page, 'approvePurchase');
  await expect(page.getByText('You have Pro')).toBeVisible();
});

test('keeps a purchase that was made while the server was unreachable', async ({
  page,
  context,
}) => {
  await openApp(page, '/upgrade');
  await signIn(page, createEmail('buyer'));
  await context.route('**/account', route => route.abort());
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Purchase not confirmed yet')).toBeVisible();
  await context.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(page.getByText('You have Pro')).toBeVisible();
});

test('Restore purchases does not give a subscription to a second account', async ({
  page,
}) => {
  await openApp(page, '/upgrade');
  await signIn(page, createEmail('buyer'));
  await getButton(page, 'Continue').click();
  await expect(page.getByText('You have Pro')).toBeVisible();
  await page.evaluate(() => globalThis.minuted.store.account.signOut());
  await signIn(page, createEmail('other'));
  await openApp(page, '/settings');
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByTestId('toast')).toContainText(
    'belongs to another Minuted account',
  );
  await expect(page.getByTestId('theme-lock')).toHaveCount(3);
});

test('opens the Terms and Privacy pages from the keyboard', async ({
  page,
  context,
}) => {
  await openApp(page, '/upgrade');
  for (const name of ['Terms', 'Privacy']) {
    const pagePromise = context.waitForEvent('page');
    await page.getByRole('link', {name}).press('Enter');
    await expect(
      (await pagePromise).getByRole('heading', {level: 1}),
    ).toContainText(name);
  }
});

test('Pro ends at its expiry time while the app stays open', async ({page}) => {
  await openApp(page, '/settings');
  await signIn(page, createEmail());
  await getRadio(page, 'Paper').click();
  await expect(getRadio(page, 'Paper')).toBeChecked();
  await page.evaluate(() => globalThis.minuted.billing.lapseSubscription(2000));
  await expect(getRadio(page, 'Light')).toBeChecked();
});
