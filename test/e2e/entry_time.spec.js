import {THEMES} from '../../common/themes.js';
import {PHONE} from '../support/chromium.js';
import {BASE_TIME, buildEntries} from '../support/records.js';
import {createEmail, signIn} from './support/account.js';
import {
  expect,
  getButton,
  openApp,
  openAppWithRecords,
  test,
} from './support/app.js';
import {
  expectRowTexts,
  getEntryInput,
  getEntryRow,
  openNewNote,
} from './support/editor.js';

const getDetails = page => page.getByTestId('time-details');
const getTime = (page, text) =>
  getEntryRow(page, text).getByTestId('entry-time');

test('hovering over a time shows details from the whole note, loaded or not', async ({
  page,
}) => {
  const entries = buildEntries([
    {text: 'the day before', createdAt: BASE_TIME - 12 * 3_600_000},
    ...Array.from({length: 1500}, (_, index) => ({
      text: `line ${index}`,
      createdAt: BASE_TIME + index * 7000,
    })),
  ]);
  await openAppWithRecords(page, {entries}, `/notes/${entries[0].noteId}`);
  await expect(getEntryInput(page)).toBeFocused();
  await getTime(page, 'line 1498').hover();
  await expect(getDetails(page)).toHaveText(
    '11:54:46Since the day’s first entry2:54:46Next entry7 s later',
  );
  await getTime(page, 'line 1499').hover();
  await expect(getDetails(page)).toContainText('None yet');
  await page.mouse.move(900, 20);
  await expect(getDetails(page)).toBeHidden();
});

test.describe('with touch', () => {
  test.use(PHONE);

  test('tapping a time keeps the focus, and the next keystroke is typed and closes the details', async ({
    page,
  }) => {
    await page.clock.setFixedTime(BASE_TIME + 42_000);
    await openNewNote(page);
    await page.keyboard.type('hel');
    await page.getByTestId('entry-time').tap();
    await expect(getDetails(page)).toContainText('09:00:42');
    await expect(getDetails(page)).toContainText('0:00:00');
    await expect(getDetails(page)).toBeInViewport({ratio: 1});
    await page.keyboard.type('lo');
    await expectRowTexts(page, ['hello']);
    await expect(getDetails(page)).toBeHidden();
  });

  test('a second tap, or a tap on the toolbar, closes the details', async ({
    page,
  }) => {
    const entries = buildEntries(['hello']);
    await openAppWithRecords(page, {entries}, `/notes/${entries[0].noteId}`);
    for (const target of [getTime(page, 'hello'), getButton(page, 'Export')]) {
      await getTime(page, 'hello').tap();
      await expect(getDetails(page)).toBeVisible();
      await target.tap();
      await expect(getDetails(page)).toBeHidden();
    }
  });
});

/** Measures a row with an empty inline block, whose bottom edge lies on the baseline. */
async function measureGutter(row) {
  await document.fonts.ready;
  const [time, text] = ['entry-time', 'entry-text'].map(testId => {
    const element = row.querySelector(`[data-testid="${testId}"]`);
    const marker = document.createElement('span');
    marker.style.display = 'inline-block';
    element.append(marker);
    const baseline = marker.getBoundingClientRect().bottom;
    marker.remove();
    return {baseline, box: element.getBoundingClientRect()};
  });
  return {
    baselineOffset: time.baseline - text.baseline,
    hasGap: text.box.left - time.box.right >= 12,
    height: row.offsetHeight,
  };
}

for (const [locale, expectedTime] of [
  ['en-GB', '10:00'],
  ['en-US', '10:00 AM'],
]) {
  test.describe(locale, () => {
    test.use({locale});

    test('the time fits its gutter, on the baseline, in every theme', async ({
      page,
    }) => {
      await openApp(page, '/settings');
      await signIn(page, createEmail());
      await page.clock.setFixedTime(BASE_TIME + 3_600_000);
      await openNewNote(page);
      await page.keyboard.type('text');
      await expect(getTime(page, 'text')).toHaveText(expectedTime);
      for (const [theme, {textFont}] of Object.entries(THEMES)) {
        await page.evaluate(
          values => globalThis.minuted.store.settings.updateValues(values),
          {theme},
        );
        await expect(getEntryInput(page)).toHaveCSS(
          'font-family',
          new RegExp(textFont),
        );
        await expect
          .poll(() => getEntryRow(page, 'text').evaluate(measureGutter), theme)
          .toEqual({baselineOffset: 0, hasGap: true, height: 37});
      }
    });
  });
}
