import {getWrongCode} from '../server/support/codes.js';
import {buildEntries} from '../support/records.js';
import {
  completeSignIn,
  createEmail,
  enterCode,
  receiveCode,
  signIn,
  submitEmail,
} from './support/account.js';
import {
  expect,
  getButton,
  openApp,
  openAppWithRecords,
  saveRecords,
  test,
} from './support/app.js';

const buildNote = text => ({entries: buildEntries([text])});

const expectNotes = (page, titles) =>
  expect(page.getByTestId('note-row').filter({visible: true})).toHaveText(
    titles.map(title => new RegExp(title)),
  );

async function signOut(page) {
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out and keep notes').click();
  await expect(page.getByTestId('toast')).toHaveText('Signed out');
}

/** Syncs, then resolves to everything that the server holds for the signed-in user, as JSON. */
async function readServerRecords(page) {
  await expect
    .poll(() => page.evaluate(() => globalThis.minuted.store.sync.syncNow()))
    .toBe(true);
  return page.evaluate(async () =>
    JSON.stringify(
      await globalThis.minuted.store.account.api.sendRequest(
        'GET',
        '/sync/pull?since=0',
      ),
    ),
  );
}

test('refuses a wrong or replaced code, and accepts a pasted one', async ({
  page,
}) => {
  const email = createEmail('free');
  await openApp(page, '/sign-in');
  await submitEmail(page, createEmail('typo'));
  await getButton(page, 'Change address').click();
  const firstCode = await submitEmail(page, email);
  await expect(page.getByRole('textbox', {name: 'Code'})).toBeFocused();
  await page.keyboard.type(getWrongCode(firstCode));
  await expect(page.getByRole('alert')).toHaveText('Code invalid or expired');
  expect(
    await page.evaluate(() => localStorage.getItem('credentials')),
  ).toBeNull();

  const code = await receiveCode(email, () =>
    getButton(page, 'Resend code').click(),
  );
  await expect(page.getByTestId('toast')).toHaveText('New code sent');
  await enterCode(page, firstCode);
  await expect(page.getByRole('alert')).toHaveText('Code invalid or expired');
  await page.keyboard.insertText(
    `Valid for 10 minutes: ${code.slice(0, 3)} ${code.slice(3)}`,
  );
  await expect(page.getByTestId('toast')).toHaveText(`Signed in as ${email}`);
  await expect(page).toHaveURL('/');
});

test('explains an invalid address, a lost connection and a rate limit', async ({
  page,
  context,
  request,
}) => {
  async function expectError(email, expectedText) {
    await page.getByRole('textbox', {name: 'Email'}).fill(email);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText(expectedText);
  }

  await openApp(page, '/sign-in');
  await expectError('name@', 'Enter a full email address');
  const email = createEmail('limited');
  for (let count = 0; count < 5; count++) {
    await request.post('/auth/code', {data: {email}});
  }
  await expectError(email, /Too many attempts. Try again in \d+ minutes/);
  await context.setOffline(true);
  await expectError(createEmail('free'), 'offline');
});

test('switching users keeps the journals apart on the device, in two tabs and on the server', async ({
  page,
  context,
}) => {
  const [firstEmail, secondEmail] = [createEmail(), createEmail()];
  await openAppWithRecords(page, buildNote('First diary'), '/settings');
  await signIn(page, firstEmail);
  expect(await readServerRecords(page)).toContain('First diary');
  const otherPage = await context.newPage();
  await openApp(otherPage, '/settings');
  await signOut(page);
  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
  await saveRecords(page, buildNote('Guest note'));

  await getButton(page, 'Sign in').click();
  await completeSignIn(page, secondEmail);
  await expect(getButton(otherPage, 'Move 1 note')).toBeVisible();
  await getButton(page, 'Move 1 note').click();
  await expect(page).not.toHaveURL('/sign-in');
  await expect(otherPage.getByRole('dialog')).toBeHidden();
  await expectNotes(page, ['Guest note']);
  await expectNotes(otherPage, ['Guest note']);
  const secondRecords = await readServerRecords(page);
  expect(secondRecords).toContain('Guest note');
  expect(secondRecords).not.toContain('First diary');

  await signOut(otherPage);
  await signIn(page, firstEmail);
  await expectNotes(otherPage, ['First diary']);
  expect(await readServerRecords(page)).not.toContain('Guest note');
});

test('sign-out counts unsynced changes, and removal leaves no trace in storage', async ({
  page,
  context,
}) => {
  const email = createEmail('free');
  const readStoredText = () =>
    page.evaluate(async () => {
      const readHandle = async handle =>
        handle.kind === 'file'
          ? (await handle.getFile()).text()
          : (await Array.fromAsync(handle.values(), readHandle)).join();
      return (
        JSON.stringify(localStorage) +
        (await readHandle(await navigator.storage.getDirectory()))
      );
    });
  const expectTraces = expectedTraces =>
    expect(async () => {
      const storedText = await readStoredText();
      expect(traces.filter(trace => storedText.includes(trace))).toEqual(
        expectedTraces,
      );
    }).toPass();
  const traces = ['Confidential', 'image bytes', email];

  await openAppWithRecords(
    page,
    {entries: buildEntries(['Confidential', 'two', 'three'])},
    '/settings',
  );
  await page.evaluate(() =>
    globalThis.minuted.store.repository.imageFiles.writeImage(
      'image',
      new TextEncoder().encode('image bytes'),
    ),
  );
  await signIn(page, email);
  const otherPage = await context.newPage();
  await openApp(otherPage);
  await expectTraces(traces);
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    '3 changes have not synced',
  );
  await page
    .getByRole('switch', {name: 'Remove notes from this device'})
    .click();
  await getButton(page, 'Sign out and lose 3 changes').click();
  await expect(page.getByTestId('toast')).toHaveText('Signed out');
  await expect(otherPage.getByText('Start typing').first()).toBeVisible();
  await expectTraces([]);
});

test('account deletion needs a fresh code, signs out other devices and keeps local notes', async ({
  page,
  browser,
}) => {
  const email = createEmail();
  const otherDevice = await browser.newPage();
  await openApp(otherDevice, '/settings');
  await signIn(otherDevice, email);
  await openAppWithRecords(page, buildNote('Kept'), '/settings');
  await signIn(page, email);
  await readServerRecords(page);
  await expectNotes(otherDevice, ['Kept']);

  await getButton(page, 'Delete account').click();
  await expect(page.getByText('A subscription is not cancelled')).toBeVisible();
  const code = await receiveCode(email, () =>
    getButton(page, 'Send confirmation code').click(),
  );
  await enterCode(page, getWrongCode(code));
  await getButton(page, 'Delete account for good').click();
  await expect(page.getByRole('alert')).toHaveText('Code invalid or expired');
  await enterCode(page, code);
  await getButton(page, 'Delete account for good').click();
  await expect(page.getByTestId('toast')).toContainText('Account deleted');
  await expect(page).toHaveURL('/settings');
  await otherDevice.reload();
  await getButton(otherDevice, 'Sign in again').click();
  await expect(otherDevice.getByRole('textbox', {name: 'Email'})).toHaveValue(
    email,
  );
  await completeSignIn(otherDevice, email);
  expect(await readServerRecords(otherDevice)).toContain('Kept');
  await otherDevice.close();

  await signIn(page, createEmail());
  expect(await readServerRecords(page)).toContain('Kept');
});
