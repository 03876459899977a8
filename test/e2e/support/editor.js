import {buildEntries} from '../../support/records.js';
import {expect, openApp, openAppWithRecords} from './app.js';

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

/** Stores one note of `items` (see `buildEntries`), opens it and returns its entries. */
export async function openStoredNote(page, items) {
  const entries = buildEntries(items);
  await openAppWithRecords(page, {entries}, `/notes/${entries[0].noteId}`);
  await expect(getEntryRow(page, entries.at(-1).text)).toBeInViewport();
  await page.evaluate(() => document.fonts.ready);
  return entries;
}

/** Reads the text of every stored entry, rendered or not, in page order. */
export function readStoredTexts(page) {
  return page.evaluate(async () => {
    const {repository} = globalThis.minuted.store;
    await repository.flush();
    const rows = await repository.database.executeQuery(
      'SELECT text FROM entries WHERE isVisible ORDER BY sortKey, id',
    );
    return rows.map(({text}) => text);
  });
}

/** Holds back every database query. Resolves to the function that lets them run. */
export async function pauseReads(page) {
  await page.evaluate(() => {
    const {database} = globalThis.minuted.store.repository;
    const {executeQuery} = database;
    const {promise, resolve} = Promise.withResolvers();
    globalThis.resumeReads = resolve;
    database.executeQuery = (...args) =>
      promise.then(() => executeQuery(...args));
  });
  return () => page.evaluate(() => globalThis.resumeReads());
}

/** Reads the active entry with `|` at the caret, or at both ends of the selected text. */
export function readCaret(page) {
  return getEntryInput(page).evaluate(({value, selectionStart, selectionEnd}) =>
    [0, ...new Set([selectionStart, selectionEnd])]
      .map((start, index, starts) => value.slice(start, starts[index + 1]))
      .join('|'),
  );
}

export async function pressKeys(page, ...keys) {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

/** Returns the viewport point just inside the character at `offset` of the entry `text`. */
export function getCharacterPoint(page, text, offset = 0) {
  return getEntryRow(page, text)
    .getByTestId('entry-text')
    .evaluate((element, start) => {
      const range = new Range();
      range.setStart(element.firstChild, start);
      range.setEnd(element.firstChild, start + 1);
      const {left, top, height} = range.getBoundingClientRect();
      return {x: left + 1, y: top + height / 2};
    }, offset);
}
