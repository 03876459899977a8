import {DAY_MS, HOUR_MS} from '../../common/time.js';
import {PHONE} from '../support/chromium.js';
import {BASE_TIME} from '../support/records.js';
import {expect, getButton, saveRecords, test} from './support/app.js';
import {
  getCharacterPoint,
  getEntryInput,
  getEntryRow,
  openNewNote,
  openStoredNote,
  pauseReads,
  pressKeys,
  readRowTexts,
  readStoredTexts,
} from './support/editor.js';
import {dragFinger} from './support/touch.js';

// The list settles its rendered rows 100 ms after the last scroll event.
const SCROLL_SETTLE_MS = 300;

/** Opens a note with one entry per hour, the last at the end of 6 January 2027. */
function openLongNote(page, entryCount) {
  const endTime = BASE_TIME - (BASE_TIME % DAY_MS);
  return openStoredNote(
    page,
    Array.from({length: entryCount}, (_, index) => ({
      text: `line ${index}${index % 7 === 5 ? ' is long'.repeat(20) : ''}`,
      createdAt: endTime - (entryCount - index) * HOUR_MS,
    })),
  );
}

const scrollBy = (page, distance) =>
  page
    .getByTestId('entry-list')
    .filter({visible: true})
    .evaluate((list, top) => (list.scrollTop += top), distance);

async function readLineNumbers(page) {
  const texts = await readRowTexts(page);
  return texts.map(text => Number(text.split(' ')[1]));
}

test('a note of 10,000 entries opens at a search result, above its own covered editor', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openLongNote(page, 10_000);
  await getButton(page.getByRole('main'), 'Search').click();
  await page.getByTestId('search-input').fill('line 1000');
  await page.getByTestId('result-row').click();
  const targetRow = getEntryRow(page, 'line 1000');
  await expect(targetRow).toHaveAttribute('data-highlighted', 'true');
  await expect(targetRow).toHaveAttribute('data-highlighted', 'false');
  await expect(targetRow).toBeInViewport();
  await expect(getEntryInput(page)).not.toBeFocused();
  // A list on a covered screen must not render all of its rows.
  expect(await page.getByTestId('entry-row').count()).toBeLessThan(130);

  await targetRow.click();
  await pressKeys(page, 'Control+A', 'Control+A', 'Control+C');
  await expect(page.getByText('10,000 entries copied')).toBeVisible();
  await expect(targetRow).toBeInViewport();
  await page.keyboard.press('Control+End');
  await page.keyboard.type('added above');
  await expect(getEntryRow(page, 'added above')).toBeInViewport();
  await page.goBack();
  await page.goBack();
  await expect(page.getByTestId('entry-input')).toHaveCount(1);
  await expect(getEntryRow(page, 'added above')).toBeInViewport();
});

test('scrolling back keeps the day in view and the rows in order and in place', async ({
  page,
}) => {
  const entries = await openLongNote(page, 400);
  const pinnedHeading = page.getByTestId('pinned-date-heading');
  await expect(pinnedHeading).toContainText('Wednesday, 6 January');
  await expect
    .poll(
      async () => {
        await scrollBy(page, -600);
        return (await readLineNumbers(page))[0];
      },
      {intervals: [50]},
    )
    .toBeLessThan(280);
  await page.waitForTimeout(SCROLL_SETTLE_MS);
  const numbers = await readLineNumbers(page);
  expect(numbers[0]).toBeGreaterThan(235);
  expect(numbers).toEqual(numbers.map((_, index) => numbers[0] + index));

  const visibleRow = getEntryRow(page, entries[numbers[20]].text);
  const box = await visibleRow.boundingBox();
  const changedText = `changed ${'elsewhere '.repeat(50)}`.trim();
  await saveRecords(page, {
    entries: [{...entries[numbers[3]], text: changedText}],
  });
  await expect(getEntryRow(page, changedText)).toBeAttached();
  await page.waitForTimeout(SCROLL_SETTLE_MS);
  expect(await visibleRow.boundingBox()).toEqual(box);

  await page.keyboard.type('back at the caret');
  await expect(getEntryRow(page, 'back at the caret')).toBeInViewport();
  await page.keyboard.press('Control+Home');
  await expect(getEntryRow(page, 'line 0')).toBeInViewport();
  await expect(pinnedHeading).toBeHidden();
  await page.keyboard.press('Control+Z');
  await expect(getEntryRow(page, 'line 399')).toBeInViewport();
  await page.keyboard.insertText(
    `${'pasted\n'.repeat(2000)}${'long '.repeat(1500)}`,
  );
  await expect
    .poll(async () => {
      const {y, height} = await getEntryInput(page).boundingBox();
      return height > 800 && y + height > 600 && y + height < 800;
    })
    .toBe(true);
  await pressKeys(page, 'Control+Z');
  await expect(getEntryRow(page, 'line 399')).toBeInViewport();
  await pinnedHeading.click();
  await expect(page).toHaveURL('/days/2027-01-06');
});

test('dragging the mouse beyond the edge scrolls and extends the selection', async ({
  page,
}) => {
  await openLongNote(page, 150);
  const {x, y} = await getCharacterPoint(page, 'line 149');
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, 0, {steps: 3});
  await expect(page.getByText('150 selected')).toBeVisible({timeout: 60_000});
});

test('deleting and restoring an entry far above the caret does not scroll to the caret', async ({
  page,
}) => {
  await openLongNote(page, 90);
  await scrollBy(page, -100_000);
  await getEntryRow(page, 'line 0').click({modifiers: ['Control']});
  await page.keyboard.press('Backspace');
  await expect(getEntryRow(page, 'line 0')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getEntryInput(page)).toBeFocused();
  await expect(getEntryRow(page, 'line 0')).toBeInViewport();
});

test('text typed during a jump to the unloaded start arrives there', async ({
  page,
}) => {
  await openLongNote(page, 150);
  const resumeReads = await pauseReads(page);
  await page.keyboard.press('Control+Home');
  await page.keyboard.type('title\nfirst ');
  await resumeReads();
  await expect(getEntryRow(page, 'first line 0')).toBeInViewport();
  const texts = await readStoredTexts(page);
  expect([texts[0], texts.at(-1)]).toEqual(['title', 'line 149']);
});

test('closing a dialog returns the focus without scrolling to the caret', async ({
  page,
}) => {
  await openLongNote(page, 60);
  await scrollBy(page, -100_000);
  await getButton(page, 'Export').click();
  await expect(page.getByTestId('export-submit')).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(getEntryInput(page)).toBeFocused();
  await expect(getEntryRow(page, 'line 0')).toBeInViewport();
});

test('the page follows the caret and the scroll position under a paused clock', async ({
  page,
}) => {
  await page.clock.install({time: BASE_TIME - HOUR_MS});
  await page.clock.pauseAt(BASE_TIME);
  await openNewNote(page);
  await page.keyboard.insertText(`first\n${'middle\n'.repeat(60)}last`);
  await expect(getEntryRow(page, 'last')).toBeInViewport();
  await scrollBy(page, -100_000);
  await getEntryRow(page, 'first').click();
  await page.keyboard.type('\nsecond');
  await expect(getEntryRow(page, 'second')).toBeInViewport();
  await scrollBy(page, 100_000);
  await page.clock.runFor(1000);
  await expect(getEntryRow(page, 'last')).toBeInViewport();
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('the caret stays in view when the screen rotates', async ({page}) => {
    await openLongNote(page, 60);
    for (const [width, height] of [
      [844, 170],
      [390, 844],
    ]) {
      await page.setViewportSize({width, height});
      await page.waitForTimeout(SCROLL_SETTLE_MS);
      await expect(getEntryInput(page)).toBeInViewport({ratio: 1});
    }
  });

  test('the caret stays above the keyboard, and a held finger extends the selection', async ({
    page,
  }) => {
    await openLongNote(page, 60);
    await page.setViewportSize({width: 390, height: 450});
    await expect(getEntryInput(page)).toBeInViewport({ratio: 1});
    await dragFinger(
      page,
      await getCharacterPoint(page, 'line 59', 3),
      await getCharacterPoint(page, 'line 56', 3),
      {holdMs: 800},
    );
    await expect(page.getByText('4 selected')).toBeVisible();
  });
});
