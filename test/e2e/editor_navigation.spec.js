import {expect, test} from './support/app.js';
import {
  expectRowTexts,
  getCharacterPoint,
  openStoredNote,
  pressKeys,
  readCaret,
} from './support/editor.js';

const getSelectedTexts = page =>
  page.locator('[data-selected="true"]').getByTestId('entry-text');

async function expectCarets(page, steps) {
  for (const [key, expectedCaret] of steps) {
    await page.keyboard.press(key);
    expect(await readCaret(page)).toBe(expectedCaret);
  }
}

async function dragMouse(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, {steps: 3});
  await page.mouse.up();
}

test('arrow keys cross entries as in one text', async ({page}) => {
  const wrappedText = `${'0'.repeat(40)} ${'0'.repeat(40)}`;
  await openStoredNote(page, ['000000', '00', wrappedText, 'שלום']);
  await expectCarets(page, [
    ['ArrowLeft', 'שלום|'],
    ['Home', '|שלום'],
    ['ArrowRight', `${wrappedText}|`],
    ['Control+Home', '|000000'],
    ['End', '000000|'],
    ['ArrowLeft', '00000|0'],
    ['ArrowDown', '00|'],
    ['ArrowDown', `00000|${wrappedText.slice(5)}`],
    ['ArrowDown', `${wrappedText.slice(0, 46)}|${wrappedText.slice(46)}`],
    ['Home', `${wrappedText.slice(0, 41)}|${wrappedText.slice(41)}`],
    ['ArrowUp', `|${wrappedText}`],
    ['End', `${wrappedText.slice(0, 41)}|${wrappedText.slice(41)}`],
    ['ArrowDown', `${wrappedText}|`],
    ['PageUp', '000000|'],
    ['Delete', '000000| 00'],
    ['Control+End', '|'],
  ]);
});

test('the keyboard selects, cuts and deletes entries', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openStoredNote(page, ['one', 'two', 'three']);
  await pressKeys(
    page,
    'Shift+ArrowUp',
    'Shift+ArrowUp',
    'Shift+ArrowUp',
    'Shift+ArrowDown',
  );
  await expect(getSelectedTexts(page)).toHaveText(['two', 'three']);
  await page.keyboard.press('Control+X');
  await expectRowTexts(page, ['one']);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    '09:01  two\n09:02  three',
  );

  await pressKeys(page, 'Control+Z', 'ArrowUp', 'Control+A');
  expect(await readCaret(page)).toBe('|three|');
  await page.keyboard.press('Control+A');
  await expect(getSelectedTexts(page)).toHaveCount(3);
  await page.keyboard.press('Escape');
  await expect(getSelectedTexts(page)).toHaveCount(0);
  await pressKeys(page, 'Control+A', 'Control+A', 'Backspace', 'x');
  await expectRowTexts(page, ['x']);
});

test('the mouse selects text inside an entry, and entries across them', async ({
  page,
}) => {
  await openStoredNote(page, ['one two three', 'second', 'third', 'fourth']);
  const getPoint = (text, offset) => getCharacterPoint(page, text, offset);
  await dragMouse(
    page,
    await getPoint('second', 1),
    await getPoint('second', 4),
  );
  expect(await readCaret(page)).toBe('s|eco|nd');

  const wordPoint = await getPoint('one two three', 5);
  await page.mouse.dblclick(wordPoint.x, wordPoint.y);
  expect(await readCaret(page)).toBe('one |two| three');

  await dragMouse(
    page,
    await getPoint('one two three', 1),
    await getPoint('second', 4),
  );
  await expect(getSelectedTexts(page)).toHaveCount(2);
  await page.getByText('fourth').click({modifiers: ['Shift']});
  await page.getByText('second').click({modifiers: ['Control']});
  await expect(getSelectedTexts(page)).toHaveText([
    'one two three',
    'third',
    'fourth',
  ]);
  await page.getByText('third').click();
  await expect(getSelectedTexts(page)).toHaveCount(0);
  expect(await readCaret(page)).toBe('third|');
});

test('typing reaches the note after a click beside it', async ({page}) => {
  await openStoredNote(page, ['one']);
  await page.mouse.click(600, 20);
  await page.keyboard.type('two');
  await expectRowTexts(page, ['one', 'two']);
});
