import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import {MINUTE_MS} from '../../common/time.js';
import {DESKTOP, PHONE} from '../support/chromium.js';
import {BASE_TIME} from '../support/records.js';
import {expect, getButton, openApp, test} from './support/app.js';
import {
  expectRowTexts,
  getCharacterPoint,
  getEntryInput,
  openStoredNote,
  readCaret,
  readRows,
} from './support/editor.js';
import {dragFinger} from './support/touch.js';

const POINTERS = {
  mouse: {
    device: DESKTOP,
    pressAt: (page, {x, y}) => page.mouse.click(x, y),
    holdAt: (page, {x, y}) => page.mouse.click(x, y, {delay: 800}),
  },
  touch: {
    device: PHONE,
    pressAt: (page, {x, y}) => page.touchscreen.tap(x, y),
    holdAt: (page, point) => dragFinger(page, point, point, {holdMs: 800}),
  },
};

const expectRows = (page, rows) =>
  expect.poll(() => readRows(page)).toEqual(rows);

async function attachImage(page) {
  const create = {width: 80, height: 60, channels: 3, background: '#369'};
  const buffer = await sharp({create}).png().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach image').click();
  await (
    await chooser
  ).setFiles({name: 'a.png', mimeType: 'image/png', buffer});
  await expect(page.getByTestId('entry-image')).toBeVisible();
}

for (const [name, {device, pressAt, holdAt}] of Object.entries(POINTERS)) {
  test.describe(`with ${name}`, () => {
    test.use({...device, permissions: ['clipboard-read', 'clipboard-write']});

    const pressText = async (page, text, offset) =>
      pressAt(page, await getCharacterPoint(page, text, offset));

    async function selectEntries(page, firstText, secondText) {
      await holdAt(page, await getCharacterPoint(page, firstText, 3));
      await pressText(page, secondText, 3);
      await expect(page.getByText('2 selected')).toBeVisible();
    }

    test('a line keeps the time of its first character through an edit and a merge', async ({
      page,
    }) => {
      await page.clock.setFixedTime(BASE_TIME);
      await openApp(page);
      await expect(getEntryInput(page)).toBeFocused();
      await page.keyboard.type('hello');
      await expectRows(page, [{time: '09:00', text: 'hello', imageCount: 0}]);

      await page.keyboard.press('Enter');
      await page.clock.setFixedTime(BASE_TIME + 5 * MINUTE_MS);
      await page.keyboard.type('world');
      await attachImage(page);
      await pressText(page, 'hello', 4);
      await page.keyboard.type('ooo');
      await expectRows(page, [
        {time: '09:00', text: 'helloooo', imageCount: 0},
        {time: '09:05', text: 'world', imageCount: 1},
      ]);

      await pressText(page, 'world', 0);
      await page.keyboard.press('Backspace');
      expect(await readCaret(page)).toBe('helloooo |world');
      await page.reload();
      await expectRows(page, [
        {time: '09:00', text: 'helloooo world', imageCount: 1},
      ]);
    });

    test('selected entries are copied with their times, deleted and restored', async ({
      page,
    }) => {
      await openStoredNote(page, ['first', 'second', 'third']);
      await selectEntries(page, 'second', 'first');
      const {violations} = await new AxeBuilder({page}).analyze();
      expect(
        violations.filter(({impact}) => /serious|critical/.test(impact)),
      ).toEqual([]);
      await getButton(page, 'Copy').click();
      await expect(page.getByText('2 entries copied')).toBeVisible();
      expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
        'Thursday, 7 January 2027\n09:00  first\n09:01  second',
      );

      await selectEntries(page, 'first', 'third');
      await getButton(page.getByRole('main'), 'Delete').click();
      await expectRowTexts(page, ['second']);
      await getButton(page, 'Undo').click();
      await expectRowTexts(page, ['first', 'second', 'third']);

      await pressText(page, 'first', 3);
      await pressAt(page, {x: device.viewport.width - 100, y: 500});
      await page.keyboard.type('fourth');
      await expectRowTexts(page, ['first', 'second', 'third', 'fourth']);
    });
  });
}
