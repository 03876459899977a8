import {DESKTOP} from '../support/chromium.js';
import {
  expect,
  getButton,
  openApp,
  readVisibleTexts,
  test,
} from './support/app.js';
import {
  chooseImportFiles,
  downloadBackup,
  readContentDigests,
} from './support/backup.js';

const buildTextFile = (name, text) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

test('moves every note and image to another device, once', async ({
  page,
  browser,
  baseURL,
}, testInfo) => {
  await openApp(page, '/settings');
  await page.evaluate(() => globalThis.minuted.loadSampleNotes());
  await getButton(page, 'Back up to a file').click();
  const download = await downloadBackup(page);
  expect(download.suggestedFilename()).toMatch(
    /^Minuted backup [\d-]{10}\.zip$/,
  );
  await expect(page.getByRole('alert')).toContainText('Backup created');
  const backupPath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(backupPath);

  const otherPage = await browser.newPage({...DESKTOP, baseURL});
  await openApp(otherPage, '/settings/import');
  await chooseImportFiles(otherPage, backupPath);
  await expect(
    otherPage.getByText(/entries and 3 images to import/),
  ).toBeVisible();
  expect((await readContentDigests(otherPage)).rowCounts).toEqual([0, 0, 0, 0]);
  await otherPage.getByTestId('import-submit').click();
  await getButton(otherPage, 'Import more').click();
  expect(await readContentDigests(otherPage)).toEqual(
    await readContentDigests(page),
  );

  await chooseImportFiles(otherPage, backupPath);
  await expect(otherPage.getByText('Nothing new to import')).toBeVisible();
  await otherPage.close();
});

test('names an ambiguous date, then imports several files after a preview', async ({
  page,
}) => {
  await openApp(page, '/settings/import');
  await chooseImportFiles(
    page,
    buildTextFile('journal.txt', '[01/02/2026 09:15] a'),
  );
  await expect(page.getByRole('alert')).toContainText(
    'journal.txt, line 1“01/02/2026” is ambiguous',
  );

  await chooseImportFiles(page, [
    buildTextFile('journal.txt', '[2026-02-01 09:15] From jrnl'),
    buildTextFile(
      '2026-02-02.md',
      '\ufeff# Busy day\r\n- 9:15 PM From Markdown\r\n',
    ),
  ]);
  await expect(page.getByText('2 entries to import')).toBeVisible();
  await expect(page.getByText('2026-02-02.md, line 1')).toBeVisible();
  await page.getByRole('switch', {name: 'Import titles as entries'}).click();
  await expect(page.getByText('3 entries to import')).toBeVisible();
  await page.getByTestId('import-submit').click();
  await getButton(page, 'Show notes').click();
  await expect
    .poll(() => readVisibleTexts(page, 'note-row'))
    .toEqual([
      'Busy day2 Feb 21:15 · 2 entries',
      'From jrnl1 Feb 09:15 · 1 entry',
    ]);
});

test('previews a file that is dropped on the Import screen', async ({page}) => {
  await openApp(page, '/settings/import');
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['- 09:15 Dropped'], '2026-02-02.md'));
    return transfer;
  });
  await getButton(page, 'Choose files').dispatchEvent('drop', {dataTransfer});
  await expect(page.getByText('1 entry to import')).toBeVisible();
});

test('makes no file if the backup is cancelled', async ({page}) => {
  await openApp(page, '/settings');
  await page.evaluate(() => globalThis.minuted.loadSampleNotes());
  // The backup cannot finish before its code has loaded.
  await page.route('**/transfer_chunk-*', async route => {
    await getButton(page, 'Cancel').click();
    await route.continue();
  });
  await getButton(page, 'Back up to a file').click();
  await getButton(page, 'Back up now').click();
  await expect(getButton(page, 'Back up now')).toBeEnabled();
  await expect(page.getByText('Never', {exact: true})).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});
