// Drives the Export sheet. Each `export…` function needs the sheet open and leaves it closed.
// `options` is `{includeTimestamps, timeStyle}`; `timeStyle` is the label of a time style.
import fs from 'node:fs/promises';
import sharp from 'sharp';
import {buildEntries, buildImage} from '../../support/records.js';
import {createEmail, signIn} from './account.js';
import {expect, getButton, openApp, saveRecords} from './app.js';
import {printPage, readPdf, readPng} from './pdf.js';

export const getExportSheet = page =>
  page.getByRole('dialog', {name: /^(Export|Range)$/});

export const getRadio = (scope, name) =>
  scope.getByRole('radio', {name, exact: true});

export async function openExportSheet(page) {
  await getButton(page, 'Export').last().click();
  await expect(page.getByTestId('export-preview')).toBeVisible();
}

export async function chooseOptions(page, format, options = {}) {
  await getRadio(page, format).click();
  if (options.includeTimestamps !== undefined) {
    await page
      .getByRole('switch', {name: 'Include timestamps'})
      .setChecked(options.includeTimestamps);
  }
  if (options.timeStyle) {
    await getRadio(page, options.timeStyle).click();
  }
}

/** Sets the range to `dates` (such as `Thursday, 7 January 2027`) of the latest month. */
export async function chooseDays(page, dates) {
  const sheet = getExportSheet(page);
  await sheet.getByTestId('export-range').click();
  await getRadio(sheet, 'Chosen days').click();
  for (const date of dates) {
    await getButton(sheet, `${date}, has entries`).click();
  }
  await getButton(sheet, 'Done').click();
}

/** Submits the sheet and resolves to the `{name, bytes}` of each downloaded file. */
export async function captureDownloads(page) {
  const downloads = [];
  const addDownload = download => downloads.push(download);
  const isLastFile = download =>
    !/\((\d+) of (?!\1\))\d+\)\.\w+$/.test(download.suggestedFilename());
  page.on('download', addDownload);
  await Promise.all([
    page.waitForEvent('download', {predicate: isLastFile, timeout: 0}),
    page.getByTestId('export-submit').click(),
  ]);
  page.off('download', addDownload);
  await expect(getExportSheet(page)).toBeHidden();
  return Promise.all(
    downloads.map(async download => ({
      name: download.suggestedFilename(),
      bytes: await fs.readFile(await download.path()),
    })),
  );
}

/** Submits the sheet and resolves to the `{html, title}` that the print dialog would receive. */
export async function capturePrintJob(page) {
  await page.evaluate(() => {
    globalThis.printJob = null;
    document.addEventListener(
      'load',
      ({target}) => {
        if (target.srcdoc) {
          target.contentWindow.print = () => {
            // The real `print` also starts with a layout.
            target.contentDocument.body.getBoundingClientRect();
            globalThis.printJob = {
              html: target.srcdoc,
              title: document.title,
              printTime: performance.now(),
            };
          };
        }
      },
      true,
    );
  });
  await page.getByTestId('export-submit').click();
  const job = await page.waitForFunction(() => globalThis.printJob);
  return job.jsonValue();
}

/** Opens `html` in a new tab of the app's origin, where its fonts and object URLs resolve. */
export async function openHtml(context, html) {
  const page = await context.newPage();
  await page.goto('/shell.css');
  await page.setContent(html);
  await page.emulateMedia({media: 'print'});
  await page.evaluate(async () => {
    document.body.getBoundingClientRect();
    await document.fonts.ready;
  });
  return page;
}

/** Resolves to the `{name, text}` of the downloaded file. */
export async function exportText(page, options) {
  await chooseOptions(page, 'Text', options);
  const [{name, bytes}] = await captureDownloads(page);
  return {name, text: bytes.toString()};
}

/** Resolves to each image as `readPng` returns it, with its `name`. */
export async function exportImages(page, options) {
  await chooseOptions(page, 'Image', options);
  const files = await captureDownloads(page);
  return Promise.all(
    files.map(async ({name, bytes}) => ({name, ...(await readPng(bytes))})),
  );
}

/** Resolves to the PDF as `readPdf` returns it, with its `html` and the `title` that names it. */
export async function exportPdf(page, options) {
  await chooseOptions(page, 'PDF', options);
  const job = await capturePrintJob(page);
  const htmlPage = await openHtml(page.context(), job.html);
  const bytes = await printPage(htmlPage);
  await htmlPage.close();
  await getButton(getExportSheet(page), 'Close').click();
  return {...job, ...(await readPdf(bytes))};
}

/** Stores a JPEG of one `color` as the file of `image` (see `buildImage`) in the open app. */
export async function writePhotoFile(page, image, color) {
  const {width, height} = image;
  const bytes = await sharp({
    create: {width, height, channels: 3, background: color},
  })
    .jpeg({quality: 100})
    .toBuffer();
  await page.evaluate(
    ([id, data]) =>
      globalThis.minuted.store.repository.imageFiles.writeImage(
        id,
        Uint8Array.fromBase64(data),
      ),
    [image.id, bytes.toString('base64')],
  );
}

/** The colour of every photo of `openNote`; JPEG encodes it without loss. */
export const PHOTO_COLOR = '#808080';

/**
 * Stores a note of `items` (see `buildEntries`) and opens it. `photoIndexes` name the entries
 * that get a photo. With `isPro`, a new Pro user signs in.
 */
export async function openNote(
  page,
  items,
  {theme, photoIndexes = [], isPro} = {},
) {
  const entries = buildEntries(items);
  const images = photoIndexes.map(index => buildImage(entries[index]));
  await openApp(page, '/settings');
  for (const image of images) {
    await writePhotoFile(page, image, PHOTO_COLOR);
  }
  await saveRecords(page, {entries, images});
  await openApp(page, `/notes/${entries[0].noteId}`);
  if (isPro) {
    await signIn(page, createEmail());
  }
  if (theme) {
    await setTheme(page, theme);
  }
  return {entries, images};
}

export const setTheme = (page, themeName) =>
  page.evaluate(
    theme => globalThis.minuted.store.settings.updateValues({theme}),
    themeName,
  );
