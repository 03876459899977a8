import {test as baseTest, expect} from '@playwright/test';

export {expect};

/** Playwright's `test`, failing on any uncaught error in a page of the default context. */
export const test = baseTest.extend({
  async context({context}, runTest) {
    const errors = [];
    context.on('weberror', webError => errors.push(webError.error().stack));
    await runTest(context);
    expect(errors).toEqual([]);
  },
});

/** Opens `path` in the dev build and waits until its database is open. */
export async function openApp(page, path = '/') {
  await page.goto(path);
  await page.waitForFunction(() => globalThis.minuted?.store.databaseName);
}

/** Stores `{entries, images}` (see test/support/records.js) through the open app. */
export function saveRecords(page, records) {
  return page.evaluate(
    json => globalThis.minuted.store.repository.saveChanges(JSON.parse(json)),
    JSON.stringify(records),
  );
}

/** Stores `records` in a new profile, then opens `path`. */
export async function openAppWithRecords(page, records, path = '/') {
  await openApp(page, '/settings');
  await saveRecords(page, records);
  await openApp(page, path);
}

export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

/** Returns the text of the visible `testId` elements from top to bottom, whatever the DOM order. */
export function readVisibleTexts(page, testId) {
  return page
    .getByTestId(testId)
    .filter({visible: true})
    .evaluateAll(elements =>
      elements
        .map(element => [
          element.getBoundingClientRect().top,
          element.textContent,
        ])
        .sort(([top], [otherTop]) => top - otherTop)
        .map(([, text]) => text),
    );
}
