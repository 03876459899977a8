// Runs the production server with the production web client, `dist/web`.
import {startInbox} from '../../dev/inbox.js';
import {getWrongCode} from '../server/support/codes.js';
import {startServerProcess} from '../server/support/server_process.js';
import {startTestServer} from '../server/support/test_server.js';
import {enterCode} from './support/account.js';
import {expect, getButton, test} from './support/app.js';

// The dev server would make this address Pro.
const EMAIL = 'pro@example.com';

let inbox, productionServer, testServer;

test.beforeEach(async () => {
  // Shares the database, and stands in for a purchase on a phone.
  testServer = await startTestServer();
  inbox = await startInbox(0);
  productionServer = await startServerProcess({
    DATABASE_URL: testServer.databaseUrl,
    SMTP_URL: inbox.smtpUrl,
  });
});

test.afterEach(async () => {
  await productionServer.stop();
  await Promise.all([inbox.close(), testServer.close()]);
});

test('the web client sells nothing, signs in, and finds a subscription bought on a phone', async ({
  page,
  context,
}) => {
  await page.goto(`${productionServer.url}/settings`);
  await page.getByRole('radio', {name: 'Paper'}).click();
  await expect(page.getByText('Subscribe in the phone app')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeHidden();

  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', {name: 'Email'}).fill(EMAIL);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  const [{code}] = inbox.messages;
  await enterCode(page, getWrongCode(code));
  await expect(page.getByRole('alert')).toHaveText('Code invalid or expired');
  expect((await testServer.pool.query('SELECT FROM users')).rowCount).toBe(0);
  await enterCode(page, code);

  // A busy button ignores clicks, and sign-in starts a refresh of its own.
  const checkButton = getButton(page, 'Check again').and(
    page.locator(':not([aria-busy="true"])'),
  );
  await checkButton.click();
  await expect(page.getByText('No subscription was found')).toBeVisible();
  await testServer.signIn({email: EMAIL, isPro: true});
  await context.setOffline(true);
  await checkButton.click();
  await expect(page.getByText('Minuted could not check')).toBeVisible();
  await context.setOffline(false);
  await checkButton.click();
  await getButton(page, 'Done').click();
  await page.getByRole('radio', {name: 'Paper'}).click();
  await expect(page.getByRole('radio', {name: 'Paper'})).toBeChecked();
});
