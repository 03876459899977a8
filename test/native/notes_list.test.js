import {fireEvent, screen} from '@testing-library/react-native';
import {uses24HourClock} from 'react-native-localize';
import {DAY_MS} from '../../common/time';
import {BASE_TIME, buildEntries} from '../support/records';
import {
  advanceTime,
  closeApp,
  pressButton,
  renderApp,
  seedRecords,
} from '../support/render_app';

const seedNotes = () =>
  seedRecords({
    entries: [
      ...buildEntries([{text: 'Journal', createdAt: BASE_TIME - 7 * DAY_MS}]),
      ...buildEntries(['Standup', 'second line']),
      ...buildEntries([{text: 'Lecture', createdAt: BASE_TIME - 2 * DAY_MS}]),
    ],
  });

function expectRows(expectedTexts) {
  const rows = screen.getAllByTestId('note-row');
  expect(rows).toHaveLength(expectedTexts.length);
  rows.forEach((row, index) =>
    expect(row).toHaveTextContent(expectedTexts[index]),
  );
}

async function swipeAndDelete(title) {
  fireEvent(await screen.findByText(title), 'swipeableOpenStartDrag');
  await pressButton('Delete');
}

test('lists notes by last entry time, in sections', async () => {
  await seedNotes();
  await renderApp();
  await screen.findByText('Today');
  expectRows([
    'Standup09:01 · 2 entries',
    'LectureTue 09:00 · 1 entry',
    'Journal31 Dec 09:00 · 1 entry',
  ]);
  expect(screen.getByText('This week')).toBeOnTheScreen();
  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

test('follows the 12-hour setting of the device', async () => {
  await seedNotes();
  uses24HourClock.mockReturnValueOnce(false);
  await renderApp();
  expect(await screen.findByText('9:01 AM · 2 entries')).toBeOnTheScreen();
});

test('restores a deleted note on Undo', async () => {
  await seedNotes();
  await renderApp();
  await swipeAndDelete('Standup');
  expect(screen.queryByText('Standup')).toBeNull();
  await pressButton('Undo');
  expect(screen.getByText('09:01 · 2 entries')).toBeOnTheScreen();
});

test('withdraws Undo after five seconds and keeps the note deleted', async () => {
  await seedRecords({entries: buildEntries(['Standup'])});
  await renderApp();
  await swipeAndDelete('Standup');
  await advanceTime(4800);
  expect(screen.getByText('Note deleted')).toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.queryByText('Undo')).toBeNull();
  await closeApp();
  await renderApp();
  expect(
    screen.getByText('Start typing — every line gets a time'),
  ).toBeOnTheScreen();
});

test('updates a title that changes after autosaves that left it unchanged', async () => {
  const [entry] = buildEntries(['a'.repeat(60)]);
  await seedRecords({entries: [entry]});
  const {repository} = await renderApp();
  for (const text of [`${entry.text}b`, `${entry.text}bc`, 'Renamed']) {
    repository.queueChanges({entries: [{...entry, text}]});
    await advanceTime(300);
  }
  await advanceTime(600);
  expectRows(['Renamed09:00 · 1 entry']);
});
