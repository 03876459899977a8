import {fireEvent, screen, within} from '@testing-library/react-native';
import {mockShareSheet} from 'react-native-share';
import {DAY_MS, MINUTE_MS} from '../../common/time';
import {readRowTexts, typeText} from '../support/native_editor';
import {BASE_TIME, buildEntries} from '../support/records';
import {
  advanceTime,
  pressButton,
  renderApp,
  seedRecords,
} from '../support/render_app';

const buildNote = (...items) =>
  buildEntries(
    items.map(([text, offsetMs]) => ({text, createdAt: BASE_TIME + offsetMs})),
  );

async function renderSeededApp() {
  await seedRecords({
    entries: [
      ...buildNote(
        ['Checkout', -DAY_MS],
        ['timeout #bug', MINUTE_MS - DAY_MS],
        ['call dentist', -20 * MINUTE_MS],
      ),
      ...buildNote(['Standup', -60 * MINUTE_MS], ['crash #Bug', 0]),
    ],
  });
  return renderApp();
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(100);
}

async function enterQuery(query, durationMs = 200) {
  fireEvent.changeText(screen.getByTestId('search-input'), query);
  await advanceTime(durationMs);
  await advanceTime();
}

function expectTexts(testId, expectedTexts) {
  const elements = screen.queryAllByTestId(testId);
  expect(elements).toHaveLength(expectedTexts.length);
  elements.forEach((element, index) =>
    expect(element).toHaveTextContent(expectedTexts[index]),
  );
}

test('lists a tag across notes, newest first, from its chip', async () => {
  await renderSeededApp();
  await pressElement(await screen.findByText('Checkout'));
  await pressElement(await screen.findByTestId('tag-chip'));
  expectTexts('result-row', [
    '09:00Todaycrash #BugStandup',
    '09:016 Jantimeout #bugCheckout',
  ]);
});

test('highlights a match, opens it, and keeps the query on Back', async () => {
  await renderSeededApp();
  await pressButton('Search');
  await enterQuery('dent');
  expectTexts('result-note', ['Checkout1 match']);
  expectTexts('result-row', ['08:40Todaycall dentist']);
  expectTexts('search-highlight', ['dent']);
  await pressElement(screen.getByTestId('result-row'));
  expect(readRowTexts()).toContain('call dentist');
  await pressButton('Back');
  expect(screen.getByTestId('search-input')).toHaveDisplayValue('dent');
  expectTexts('search-highlight', ['dent']);
});

test('searches 200 ms after the last keystroke, from two characters', async () => {
  await renderSeededApp();
  await pressButton('Search');
  await enterQuery('z');
  await enterQuery('zz', 150);
  await enterQuery('zzz', 199);
  expectTexts('recent-tag', ['#bug']);
  await enterQuery('zzz', 1);
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  await pressButton('Clear');
  expectTexts('recent-tag', ['#bug']);
});

test('finds text typed a moment ago', async () => {
  await renderApp();
  await typeText('buy stamps');
  await pressButton('Search');
  await enterQuery('stamp');
  expectTexts('result-row', ['09:00Todaybuy stamps']);
});

test('offers a retry when a search fails', async () => {
  const {repository} = await renderSeededApp();
  await pressButton('Search');
  jest
    .spyOn(repository.database, 'executeQuery')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await enterQuery('dent');
  await pressButton('Try again');
  expectTexts('search-highlight', ['dent']);
});

test('shows a day with its gaps, and moves to other days', async () => {
  await renderSeededApp();
  await pressElement(await screen.findByText('Standup'));
  await pressElement(await screen.findByTestId('date-heading'));
  expectTexts('result-row', [/^08:00Standup/, /^08:40call/, /^09:00crash/]);
  expectTexts('time-gap', ['40 min', '20 min']);
  await pressButton('Previous day');
  expectTexts('result-row', [/^09:00Checkout/, '09:01timeout #bug']);
  await pressButton('Calendar');
  await pressButton('Thursday, 7 January 2027, has entries');
  const [firstRow] = screen.getAllByTestId('result-row');
  expect(within(firstRow).getByTestId('entry-text')).toHaveTextContent(
    'Standup',
  );
});

test('shares a day from all notes as text', async () => {
  await renderSeededApp();
  await pressButton('Search');
  await pressButton('Browse by day');
  await pressButton('Export');
  await screen.findByTestId('export-preview');
  await pressElement(screen.getByRole('radio', {name: 'Text'}));
  await pressElement(screen.getByTestId('export-submit'));
  expect(mockShareSheet.mock.lastCall[0].message).toContain(
    '08:00  Standup\n08:40  call dentist\n09:00  crash #Bug',
  );
});
