import {unzipSync} from 'fflate';
import sharp from 'sharp';
import {THEMES} from '../../common/themes.js';
import {expect, getButton, test} from './support/app.js';
import {
  captureDownloads,
  chooseOptions,
  exportImages,
  openExportSheet,
  openNote,
  PHOTO_COLOR,
  setTheme,
} from './support/export.js';

// In pixels of an image at 2x.
const PADDING = 64;
const HEADING = {left: PADDING, top: PADDING, right: 440, bottom: 100};
const GUTTER = {left: PADDING, top: 120, right: 160};

/** Counts the runs of pixel rows that contain `color`, which are the lines of text in it. */
function countTextLines(image, color) {
  let lineCount = 0;
  let lastRow = -Infinity;
  for (let top = 0; top < image.height; top++) {
    if (image.countPixels(color, {top, bottom: top + 1}) > 0) {
      lineCount += Number(top - lastRow > 8);
      lastRow = top;
    }
  }
  return lineCount;
}

const readHeadingPixels = ({bytes}) =>
  sharp(bytes)
    .extract({left: 0, top: 0, width: 1080, height: HEADING.bottom})
    .raw()
    .toBuffer();

function expectClearMargins(image, background) {
  const {width, height} = image;
  expect(image.countPixels(background, {top: height - PADDING})).toBe(
    width * PADDING,
  );
  expect(image.countPixels(background, {left: width - 50})).toBe(height * 50);
}

test('draws the heading, gutter, chips and photos at 2x in each theme', async ({
  page,
}) => {
  await openNote(page, ['Rolled back #bug'], {isPro: true, photoIndexes: [0]});
  for (const [name, theme] of Object.entries(THEMES)) {
    await setTheme(page, name);
    await openExportSheet(page);
    const [image, ...otherImages] = await exportImages(page);
    expect([image.name, image.width, otherImages]).toEqual([
      'Rolled back bug.png',
      1080,
      [],
    ]);
    expectClearMargins(image, theme.background);
    expect(image.countPixels(theme.secondaryText, HEADING)).toBeGreaterThan(
      500,
    );
    expect(image.countPixels(theme.secondaryText, GUTTER)).toBeGreaterThan(30);
    expect(image.countPixels(theme.text, GUTTER)).toBe(0);
    expect(image.countPixels(theme.chipBackground)).toBeGreaterThan(1500);
    expect(image.countPixels(PHOTO_COLOR)).toBeGreaterThan(300_000);
  }
});

test.describe('on a 2x display', () => {
  test.use({deviceScaleFactor: 2});

  test('matches the rendering of the browser, in every script and in the bundled font', async ({
    page,
  }) => {
    await openNote(page, [
      'Office 🎉 Привет 明天开会 สวัสดี',
      'مرحبا #وسم',
      '    <script>x</script>',
      'wrapped words '.repeat(12),
    ]);
    await page.evaluate(() => {
      navigator.canShare = () => true;
      navigator.share = async ({files}) => {
        globalThis.sharedImage = (await files[0].bytes()).toBase64();
        throw new DOMException('Share cancelled', 'AbortError');
      };
    });
    await openExportSheet(page);
    await chooseOptions(page, 'Image');
    await getButton(page, 'Share image').click();
    const sharedImage = await page.waitForFunction(
      () => globalThis.sharedImage,
    );
    await expect(page.getByTestId('toast')).toHaveCount(0);

    await page
      .getByTestId('export-image-page')
      .evaluate(element =>
        document.body.replaceChildren(element.cloneNode(true)),
      );
    const [expected, actual] = await Promise.all(
      [
        await page.getByTestId('export-image-page').screenshot(),
        Buffer.from(await sharedImage.jsonValue(), 'base64'),
      ].map(bytes => sharp(bytes).blur(2).greyscale().raw().toBuffer()),
    );
    expect(actual.length).toBe(expected.length);
    expect(
      actual.filter((value, index) => Math.abs(value - expected[index]) > 64)
        .length,
    ).toBe(0);
  });
});

test('closes the gutter and keeps the heading without timestamps', async ({
  page,
}) => {
  await openNote(page, ['Headache']);
  await openExportSheet(page);
  const [image] = await exportImages(page, {includeTimestamps: false});
  expect(
    image.countPixels(THEMES.light.secondaryText, HEADING),
  ).toBeGreaterThan(500);
  expect(image.countPixels(THEMES.light.secondaryText, {top: GUTTER.top})).toBe(
    0,
  );
  expect(image.countPixels(THEMES.light.text, GUTTER)).toBeGreaterThan(100);
});

test('splits a long note between entries and repeats the heading', async ({
  page,
}) => {
  // Each entry takes three lines.
  await openNote(page, Array(50).fill('m'.repeat(70)));
  await openExportSheet(page);
  const images = await exportImages(page);
  expect(
    images.map(image => countTextLines(image, THEMES.light.text) / 3),
  ).toEqual([22, 22, 6]);
  const heading = await readHeadingPixels(images[0]);
  for (const image of images) {
    expect(image.height).toBeLessThanOrEqual(4096);
    expect(heading.equals(await readHeadingPixels(image))).toBe(true);
    expectClearMargins(image, THEMES.light.background);
  }
});

test('keeps a 10,000-character word in one image', async ({page}) => {
  // 46 characters of the monospace font fill a line.
  await openNote(page, ['m'.repeat(10_000)], {isPro: true, theme: 'solarized'});
  await openExportSheet(page);
  const images = await exportImages(page);
  expect(
    images.map(image => countTextLines(image, THEMES.solarized.text)),
  ).toEqual([Math.ceil(10_000 / 46)]);
  expectClearMargins(images[0], THEMES.solarized.background);
});

test('can be cancelled, and downloads more than ten images as one archive', async ({
  page,
}) => {
  await openNote(page, ['Journal', ...Array(11).fill('word '.repeat(420))]);
  await openExportSheet(page);
  await chooseOptions(page, 'Image');
  await page.getByTestId('export-submit').click();
  await expect(
    page.getByRole('progressbar', {name: /Preparing image/}),
  ).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(page.getByTestId('toast')).toHaveCount(0);

  const files = await captureDownloads(page);
  expect(files.map(({name}) => name)).toEqual(['Journal.zip']);
  const names = Object.keys(unzipSync(files[0].bytes));
  expect([names.length, names[0]]).toEqual([11, 'Journal (01 of 11).png']);
});
