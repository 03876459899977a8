import {expect, readVisibleTexts} from './app.js';

export const getSearchInput = page =>
  page.getByTestId('search-input').filter({visible: true});

export const getResultRow = (page, text) =>
  page.getByTestId('result-row').filter({hasText: text, visible: true});

/** Waits until the rows read `expectedTexts`: time, date if shown, text, note title if shown. */
export const expectResultRows = (page, expectedTexts) =>
  expect
    .poll(() => readVisibleTexts(page, 'result-row'))
    .toEqual(expectedTexts);

/** Scrolls the results down with the mouse wheel until the row with `text` is in view. */
export async function scrollToResult(page, text) {
  await page.getByTestId('result-list').filter({visible: true}).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getResultRow(page, text)).toBeInViewport({timeout: 300});
  }).toPass({intervals: [0]});
}
