import {THEMES} from '../../common/themes.js';
import {DAY_MS} from '../../common/time.js';
import {BASE_TIME} from '../support/records.js';
import {expect, test} from './support/app.js';
import {
  exportPdf,
  openExportSheet,
  openNote,
  PHOTO_COLOR,
  setTheme,
} from './support/export.js';

const DATE_PATTERN = /^\w+day, \d+ \w+ 2027$/;
const TWO_DAYS = [
  'Knee hurts #pain',
  {text: 'Better today', createdAt: BASE_TIME + DAY_MS},
];

async function exportNote(page, items, options) {
  await openNote(page, items, options);
  await openExportSheet(page);
  return exportPdf(page, options);
}

async function expectEdgeColor(pdfPage, color) {
  const {width, height, getColor} = await pdfPage.renderImage();
  for (const x of [0, width - 1]) {
    for (const y of [0, 400, height - 1]) {
      expect(getColor(x, y)).toBe(color);
    }
  }
}

/** Builds days of one entry each, whose lengths move the page breaks across every position. */
const buildDays = (dayCount, getWordCount) =>
  Array.from({length: dayCount}, (_, index) => ({
    text: 'word '.repeat(getWordCount(index)).trim(),
    createdAt: BASE_TIME + index * DAY_MS,
  }));

test('a dark PDF without timestamps has two date headings and no time', async ({
  page,
}) => {
  const pdf = await exportNote(page, TWO_DAYS, {
    theme: 'dark',
    includeTimestamps: false,
  });
  expect(pdf.lines).toEqual([
    'Thursday, 7 January 2027',
    'Knee hurts #pain',
    'Friday, 8 January 2027',
    'Better today',
    '1 / 1',
  ]);
  const [{items, width, height}] = pdf.pages;
  expect(items.find(({text}) => text.startsWith('Knee')).x).toBeCloseTo(
    items.find(({text}) => text.startsWith('Thu')).x,
  );
  expect([Math.round(width), Math.round(height)]).toEqual([595, 842]);
  await expectEdgeColor(pdf.pages[0], THEMES.dark.background);
  expect(pdf.title).toBe('Knee hurts pain');
  await expect(page).toHaveTitle('Minuted');
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('uses the colours and fonts of each theme, with chips and photos', async ({
  page,
}) => {
  await openNote(page, TWO_DAYS, {isPro: true, photoIndexes: [0]});
  for (const [name, theme] of Object.entries(THEMES)) {
    await setTheme(page, name);
    await openExportSheet(page);
    const pdf = await exportPdf(page);
    expect(pdf.lines).toContain('09:00 Knee hurts #pain');
    for (const family of [theme.textFont, theme.timeFont]) {
      expect(pdf.bytes.includes(`+${family.replaceAll(' ', '')}`), family).toBe(
        true,
      );
    }
    await expectEdgeColor(pdf.pages[0], theme.background);
    const image = await pdf.pages[0].renderImage();
    expect(image.countPixels(theme.chipBackground)).toBeGreaterThan(100);
    expect(image.countPixels(PHOTO_COLOR)).toBeGreaterThan(50_000);
  }
});

test('never ends a page with a date heading, and numbers every page', async ({
  page,
}) => {
  const days = buildDays(90, index => 1 + ((index * 37) % 170));
  const pdf = await exportNote(page, days, {
    theme: 'dark',
    photoIndexes: [3, 20, 41],
  });
  expect(pdf.pages.length).toBeGreaterThan(10);
  expect(pdf.lines.filter(line => DATE_PATTERN.test(line))).toHaveLength(90);
  for (const [index, {lines}] of pdf.pages.entries()) {
    expect(lines.at(-1)).toBe(`${index + 1} / ${pdf.pages.length}`);
    expect(lines.at(-2)).toMatch(/word$/);
  }
  expect(pdf.lines.filter(line => line.startsWith('09:00 word'))).toHaveLength(
    90,
  );
  await expectEdgeColor(pdf.pages[1], THEMES.dark.background);
  await expectEdgeColor(pdf.pages.at(-1), THEMES.dark.background);
});

test('keeps scripts, indentation, markup and a 10,000-character word whole', async ({
  page,
}) => {
  const samples = [
    '🎉 明天开会讨论预算',
    'สวัสดีครับ',
    '<script>alert(1)</script>',
  ];
  const pdf = await exportNote(page, [
    'flush',
    '    indented',
    ...samples,
    'مرحبا',
    'z'.repeat(10_000),
  ]);
  samples.forEach(sample => expect(pdf.text).toContain(sample));
  // Arabic is extracted as presentation forms in visual order.
  expect([...pdf.text.normalize('NFKC')].reverse().join('')).toContain('مرحبا');
  expect(pdf.text.match(/z/g)).toHaveLength(10_000);
  const items = pdf.pages.flatMap(pdfPage => pdfPage.items);
  const getLeftEdge = word => items.find(({text}) => text === word).x;
  expect(getLeftEdge('indented')).toBeGreaterThan(getLeftEdge('flush') + 8);
  expect(Math.max(...items.map(({x, width}) => x + width))).toBeLessThan(541);
});

test('labels a photo whose file is missing', async ({page}) => {
  const {images} = await openNote(page, [''], {photoIndexes: [0]});
  await page.evaluate(
    path => globalThis.minuted.store.repository.imageFiles.removeImages([path]),
    images[0].localPath,
  );
  await openExportSheet(page);
  expect((await exportPdf(page)).lines.slice(1, 3)).toEqual([
    '09:00',
    'Photo not available',
  ]);
});

test.describe('in a US browser without page margin boxes', () => {
  test.use({locale: 'en-US'});

  test('prints on Letter with coloured margins and no browser header', async ({
    page,
  }) => {
    await page.addInitScript(() => delete window.CSSMarginRule);
    const pdf = await exportNote(
      page,
      buildDays(20, () => 30),
      {theme: 'dark'},
    );
    expect(pdf.pages.length).toBeGreaterThan(1);
    expect(
      pdf.lines.filter(
        line => !DATE_PATTERN.test(line) && !/^(9:00 AM )?word/.test(line),
      ),
    ).toEqual([]);
    for (const pdfPage of pdf.pages) {
      expect([pdfPage.width, pdfPage.height]).toEqual([612, 792]);
      expect(pdfPage.items.filter(({y}) => y < 56 || y > 736)).toEqual([]);
      await expectEdgeColor(pdfPage, THEMES.dark.background);
    }
  });
});
