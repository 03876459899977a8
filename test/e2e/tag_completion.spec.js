import {PHONE} from '../support/chromium.js';
import {buildEntries} from '../support/records.js';
import {expect, openAppWithRecords, test} from './support/app.js';
import {expectRowTexts, getEntryInput} from './support/editor.js';

const getSuggestions = page => page.getByTestId('tag-suggestion');

test.beforeEach(async ({page}) => {
  const entries = buildEntries(['#budget', '#todo', '#bug']);
  await openAppWithRecords(page, {entries}, '/new');
  await expect(getEntryInput(page)).toBeFocused();
});

test('recent tags are offered below the caret, and Tab accepts the first', async ({
  page,
}) => {
  await page.keyboard.type('fix #');
  await expect(getSuggestions(page)).toHaveText(['#bug', '#todo', '#budget']);
  await page.keyboard.type('BUD');
  await expect(getSuggestions(page)).toHaveText(['#budget']);
  const chipBox = await page.getByTestId('tag-chip').boundingBox();
  const suggestionBox = await getSuggestions(page).boundingBox();
  expect(suggestionBox.x).toBeCloseTo(chipBox.x, 0);
  expect(suggestionBox.y - chipBox.y).toBeCloseTo(37, -1);

  await page.keyboard.press('Tab');
  await page.keyboard.type('now');
  await expectRowTexts(page, ['fix #budget now']);
  await expect(getSuggestions(page)).toHaveCount(0);
});

test('the menu follows its line when the text above wraps', async ({page}) => {
  await page.keyboard.insertText(`${'above '.repeat(10)}\n#bud`);
  await expect(getSuggestions(page)).toHaveText(['#budget']);
  const readTop = async locator => (await locator.boundingBox()).y;
  const chip = page.getByTestId('tag-chip');
  const oldTop = await readTop(chip);
  await page.setViewportSize(PHONE.viewport);
  await expect.poll(() => readTop(chip)).toBeGreaterThan(oldTop);
  expect(await readTop(getSuggestions(page))).toBeCloseTo(
    (await readTop(chip)) + 37,
    -1,
  );
});

test('arrow keys choose the suggestion that Tab accepts', async ({page}) => {
  await page.keyboard.type('above\n#');
  await expect(getSuggestions(page)).toHaveCount(3);
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Tab');
  await expectRowTexts(page, ['above', '#budget ']);
});

test('Enter and Space keep a new tag as it was typed', async ({page}) => {
  await page.keyboard.type('#bu');
  await expect(getSuggestions(page)).toHaveCount(2);
  await page.keyboard.type('\n#to');
  await expect(getSuggestions(page)).toHaveText(['#todo']);
  await page.keyboard.type(' be');
  await expectRowTexts(page, ['#bu', '#to be']);
});

test('a partial tag that autosave stored is not offered', async ({page}) => {
  await page.keyboard.type('#bui');
  await page.evaluate(() => globalThis.minuted.store.repository.flush());
  await page.keyboard.press('Backspace');
  await expect(getSuggestions(page)).toHaveText(['#bug', '#budget']);
  await page.keyboard.press('Escape');
  await expect(getSuggestions(page)).toHaveCount(0);
});

test.describe('with touch', () => {
  test.use(PHONE);

  test('a tap accepts a suggestion and typing continues', async ({page}) => {
    await page.keyboard.type('call #');
    await getSuggestions(page).filter({hasText: '#todo'}).tap();
    await expectRowTexts(page, ['call #todo ']);
    await page.keyboard.type('today');
    await expectRowTexts(page, ['call #todo today']);
  });
});
