import {expect, openApp} from './app.js';

/** Returns the text input of the editor on top of the stack. */
export const getEntryInput = page =>
  page.getByTestId('entry-input').filter({visible: true});

export const getEntryRows = page =>
  page.getByTestId('entry-row').filter({visible: true});

export const getEntryRow = (page, text) =>
  getEntryRows(page).filter({has: page.getByText(text, {exact: true})});

export async function openNewNote(page) {
  await openApp(page, '/new');
  await expect(getEntryInput(page)).toBeFocused();
}

/** Types each of `lines` at the caret, followed by Enter. */
export async function typeLines(page, lines) {
  await getEntryInput(page).focus();
  await page.keyboard.type(`${lines.join('\n')}\n`);
}

/** Reads `{time, text, imageCount}` of the rendered entries in DOM order, without empty lines. */
export async function readRows(page) {
  const rows = await getEntryRows(page).evaluateAll(elements =>
    elements.map(element => {
      const findParts = testId =>
        element.querySelectorAll(`[data-testid="${testId}"]`);
      return {
        time: findParts('entry-time')[0]?.textContent ?? null,
        text: findParts('entry-text')[0].textContent,
        imageCount: findParts('entry-image').length,
      };
    }),
  );
  return rows.filter(({time, text}) => time !== null || text !== '');
}

export const readRowTexts = async page =>
  (await readRows(page)).map(({text}) => text);

/** Waits until the rendered entries have exactly `expectedTexts`. */
export function expectRowTexts(page, expectedTexts) {
  return expect.poll(() => readRowTexts(page)).toEqual(expectedTexts);
}
