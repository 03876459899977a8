import AxeBuilder from '@axe-core/playwright';
import {SERVER_PATH_PATTERN} from '../../common/api_paths.js';
import {createJpeg} from '../server/support/sync_records.js';
import {createEmail, signIn} from './support/account.js';
import {expect, getButton, openApp, test} from './support/app.js';
import {
  expectRowTexts,
  getEntryInput,
  getEntryRow,
  openNewNote,
  typeLines,
} from './support/editor.js';
import {openSyncedProfile, waitUntilSynced} from './support/sync.js';

const getStatusLine = page => page.getByTestId('sync-status-line');

const expectPendingCount = (page, text) =>
  expect(
    page.getByTestId('sync-pending-count').getByText(text, {exact: true}),
  ).toBeVisible();

async function signInAndSync(page) {
  const email = createEmail();
  await openNewNote(page);
  await signIn(page, email);
  await waitUntilSynced(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return email;
}

/** Types `lines` in `page`, and returns a second profile that has the same note open. */
async function openSharedNote({page, ...fixtures}, lines) {
  const otherPage = await openSyncedProfile(
    fixtures,
    await signInAndSync(page),
  );
  await typeLines(page, lines);
  await otherPage.getByTestId('note-row').click();
  await expectRowTexts(otherPage, lines);
  return otherPage;
}

async function appendToEntry(page, text, suffix) {
  await getEntryRow(page, text).getByTestId('entry-text').click();
  await page.keyboard.press('End');
  await page.keyboard.type(suffix);
}

// Offline, the code that loads on demand comes from the service worker.
test.use({serviceWorkers: 'allow'});

test.afterEach(({browser, context}) =>
  Promise.all(
    browser
      .contexts()
      .filter(other => other !== context)
      .map(other => other.close()),
  ),
);

test('three entries written offline wait, then appear in a second profile', async ({
  page,
  context,
  browser,
  baseURL,
}) => {
  const otherPage = await openSyncedProfile(
    {browser, baseURL},
    await signInAndSync(page),
  );
  await context.setOffline(true);

  await typeLines(page, ['one', 'two', 'three']);

  await expect(getStatusLine(page)).toHaveText('Offline — 3 changes waiting');
  await getStatusLine(page).click();
  await expectPendingCount(page, '3 changes');
  await expect(otherPage.getByTestId('note-row')).toHaveCount(0);
  const {violations} = await new AxeBuilder({page}).analyze();
  expect(
    violations.filter(({impact}) => /serious|critical/.test(impact)),
  ).toEqual([]);

  await context.setOffline(false);

  await expectPendingCount(page, '0 changes');
  await expect(getStatusLine(page)).toBeHidden();
  await otherPage.getByTestId('note-row').click();
  await expectRowTexts(otherPage, ['one', 'two', 'three']);
});

test('remote edits appear in an open note without moving the caret', async ({
  page,
  browser,
  baseURL,
}) => {
  const otherPage = await openSharedNote({page, browser, baseURL}, ['agenda']);
  await page.keyboard.type('[]');
  await page.keyboard.press('ArrowLeft');
  await expectRowTexts(otherPage, ['agenda', '[]']);

  await Promise.all([
    page.keyboard.type('typed while syncing', {delay: 80}),
    appendToEntry(otherPage, 'agenda', ' for today\ninserted'),
  ]);
  await expect(getEntryRow(page, 'inserted')).toBeVisible();
  await page.keyboard.type('!');

  await expect(getEntryInput(page)).toBeFocused();
  for (const profile of [page, otherPage]) {
    await expectRowTexts(profile, [
      'agenda for today',
      'inserted',
      '[typed while syncing!]',
    ]);
  }
});

test('the losing text of a concurrent edit is in Recently deleted', async ({
  page,
  context,
  browser,
  baseURL,
}) => {
  const otherPage = await openSharedNote({page, browser, baseURL}, ['budget']);
  await context.setOffline(true);
  await appendToEntry(page, 'budget', ' approved');
  await expect(getStatusLine(page)).toHaveText('Offline — 1 change waiting');
  await appendToEntry(otherPage, 'budget', ' postponed');

  await context.setOffline(false);

  await expectRowTexts(page, ['budget postponed']);
  await openApp(otherPage, '/settings/deleted');
  await expect(otherPage.getByText('budget approved')).toBeVisible();
});

test('a photo shows a placeholder until it arrives, and stays through a remote merge', async ({
  page,
  browser,
  baseURL,
}) => {
  const otherPage = await openSharedNote({page, browser, baseURL}, ['graph']);
  await page.route('**/images/*', route => route.abort());
  await page.keyboard.type('after');
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Attach image').click();
  await (
    await chooserPromise
  ).setFiles({
    name: 'graph.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg({width: 640}).toBuffer(),
  });
  await expect(otherPage.getByText('Not synced yet')).toBeVisible();

  await getEntryRow(otherPage, 'after').getByTestId('entry-text').click();
  await otherPage.keyboard.press('Home');
  await otherPage.keyboard.press('Backspace');
  await page.unrouteAll();

  for (const profile of [page, otherPage]) {
    await expectRowTexts(profile, ['graph after']);
    await expect(
      getEntryRow(profile, 'graph after').locator('img'),
    ).toHaveJSProperty('naturalWidth', 640);
  }
});

test('tabs share one sync loop and its status', async ({
  page,
  context,
  browser,
  baseURL,
}) => {
  const otherPage = await openSharedNote({page, browser, baseURL}, ['first']);
  const secondTab = await context.newPage();
  await openApp(secondTab, '/settings');
  const countSyncLocks = () =>
    secondTab.evaluate(async () => {
      const {held, pending} = await navigator.locks.query();
      return [held, pending].map(
        locks => locks.filter(({name}) => name.includes('sync')).length,
      );
    });
  await expect.poll(countSyncLocks).toEqual([1, 1]);
  await expect(secondTab.getByTestId('note-row')).toBeVisible();

  await context.setOffline(true);
  await typeLines(page, ['second']);
  for (const tab of [page, secondTab]) {
    await expect(getStatusLine(tab)).toHaveText('Offline — 1 change waiting');
  }
  await expect.poll(countSyncLocks).toEqual([1, 1]);
  await page.close();
  await context.setOffline(false);

  await expectPendingCount(secondTab, '0 changes');
  await expectRowTexts(otherPage, ['first', 'second']);
});

test('the status line and Sync now work by keyboard and keep the focus', async ({
  page,
  context,
}) => {
  await signInAndSync(page);
  await context.route('**/sync/push', route => route.abort());
  await typeLines(page, ['one']);
  await expect(getStatusLine(page)).toHaveText('Offline — 1 change waiting');

  await getStatusLine(page).press('Enter');
  await getButton(page, 'Sync now').press('Space');
  await expect(page.getByText('Couldn’t sync.')).toBeVisible();
  await context.unrouteAll();
  await page.keyboard.press('Enter');

  await expectPendingCount(page, '0 changes');
  await expect(getButton(page, 'Sync now')).toBeFocused();
});

test('a free writer sees no sync status and calls no API route', async ({
  page,
}) => {
  const paths = [];
  page.on('request', request => paths.push(new URL(request.url()).pathname));
  await openNewNote(page);
  await typeLines(page, ['private']);
  await expect(page.getByTestId('note-row')).toBeVisible();

  await getButton(page, 'Settings').click();

  await expect(page.getByText('Account and sync')).toBeVisible();
  await expect(page.getByTestId(/^sync-/)).toHaveCount(0);
  expect(paths.filter(path => SERVER_PATH_PATTERN.test(path))).toEqual([]);
});
