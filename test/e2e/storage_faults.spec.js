import {expect, getButton, openApp, test} from './support/app.js';
import {
  killBrowserWhileTyping,
  withBrowserProfile,
} from './support/browser_profile.js';
import {
  expectRowTexts,
  getEntryInput,
  openNewNote,
  typeLines,
} from './support/editor.js';

const flushAutosave = page =>
  page.evaluate(() => globalThis.minuted.store.repository.flush());

/** Opens one note in `page` and in a second tab, and leaves the database with `page`. */
async function openSecondTab(page) {
  await openNewNote(page);
  await typeLines(page, ['first tab']);
  await flushAutosave(page);
  const otherPage = await page.context().newPage();
  await openApp(otherPage, page.url());
  await expectRowTexts(otherPage, ['first tab']);
  await page.evaluate(() => globalThis.minuted.store.noteList.reloadNotes());
  return otherPage;
}

test('keeps an intact prefix of the text when the browser is killed', async ({
  baseURL,
}) => {
  const {storedLength} = await killBrowserWhileTyping(baseURL, [3000, 530]);
  expect(storedLength).toBeGreaterThan(0);
});

test('keeps saving after the tab that holds the database closes', async ({
  page,
}) => {
  const otherPage = await openSecondTab(page);
  await page.close();
  await typeLines(otherPage, ['second tab']);
  expect(await flushAutosave(otherPage)).toBe(true);
  await otherPage.reload();
  await expectRowTexts(otherPage, ['first tab', 'second tab']);
});

test('keeps saving while the tab that holds the database is frozen', async ({
  page,
  context,
}) => {
  const otherPage = await openSecondTab(page);
  const session = await context.newCDPSession(page);
  await session.send('Page.setWebLifecycleState', {state: 'frozen'});
  await typeLines(otherPage, ['second tab']);
  expect(await flushAutosave(otherPage)).toBe(true);
  await session.send('Page.setWebLifecycleState', {state: 'active'});
  await expectRowTexts(page, ['first tab', 'second tab']);
});

test('keeps text and warns while storage is full, then saves it', ({baseURL}) =>
  withBrowserProfile(baseURL, async launchBrowser => {
    const page = await launchBrowser({serviceWorkers: 'block'});
    await openNewNote(page);
    await typeLines(page, ['before']);
    await flushAutosave(page);
    const session = await page.context().newCDPSession(page);
    await session.send('Storage.overrideQuotaForOrigin', {
      origin: baseURL,
      quotaSize: 1,
    });
    // An open access handle keeps the space that it has reserved.
    await page.evaluate(() =>
      globalThis.minuted.store.repository.database.close(),
    );
    await typeLines(page, ['while full']);
    await expect(page.getByRole('alert')).toContainText('aren’t saved yet');
    await session.send('Storage.overrideQuotaForOrigin', {origin: baseURL});
    await expect(page.getByRole('alert')).toBeHidden();
    await page.reload();
    await expectRowTexts(page, ['before', 'while full']);
  }));

test('opens after a schema change is interrupted', async ({page}) => {
  await openNewNote(page);
  await typeLines(page, ['kept']);
  await flushAutosave(page);
  await page.evaluate(() => {
    globalThis.minuted.store.repository.database.executeBatch(
      [
        'DROP TABLE entries',
        'PRAGMA user_version = 999',
        // Exceeds the page cache, so that the open transaction reaches the file.
        'CREATE TABLE filler AS SELECT randomblob(30000000)',
        'WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers) SELECT max(n) FROM numbers',
      ].map(sql => ({sql})),
    );
  });
  await page.waitForTimeout(1000);
  await page.reload();
  await expectRowTexts(page, ['kept']);
});

test('explains a database with a newer schema', async ({page}) => {
  await openApp(page);
  await page.evaluate(() =>
    globalThis.minuted.store.repository.database.executeQuery(
      'PRAGMA user_version = 999',
    ),
  );
  await page.reload();
  await expect(page.getByText('Minuted needs an update')).toBeVisible();
});

test('explains a database that cannot be opened, and opens it on retry', async ({
  page,
  context,
}) => {
  await context.route('**/sqlite3.wasm', route => route.abort());
  await page.goto('/');
  await expect(page.getByText('Your notes could not be opened')).toBeVisible();
  await context.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getEntryInput(page)).toBeFocused();
});
