import Clipboard from '@react-native-clipboard/clipboard';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo, TextInput} from 'react-native';
import {DAY_MS, MINUTE_MS} from '../../common/time';
import {getLineHeight} from '../../src/components/editor/row_metrics';
import {
  changeInput,
  getEntryInput,
  getEntryRows,
  readRows,
  readRowTexts,
  typeLines,
  typeText,
} from '../support/native_editor';
import {BASE_TIME, buildEntries, buildImage} from '../support/records';
import {
  advanceTime,
  closeApp,
  pressButton,
  renderApp,
  seedRecords,
} from '../support/render_app';

async function openFirstNote() {
  await renderApp();
  fireEvent.press((await screen.findAllByText(/\d entr/))[0]);
  await advanceTime(200);
}

const getRowText = index =>
  within(getEntryRows()[index]).getByTestId('entry-text');

/** Taps the row at `index`, whose `text` is laid out as one line of 100 px, at `locationX`. */
async function tapText(index, text, locationX) {
  const lines = [{text, x: 0, y: 0, width: 100, height: 26}];
  fireEvent(getRowText(index), 'textLayout', {nativeEvent: {lines}});
  fireEvent.press(getRowText(index), {nativeEvent: {locationX, locationY: 9}});
  await advanceTime();
}

async function pressBackspaceAtStart() {
  const {value} = getEntryInput().props;
  const offset = value.lastIndexOf('\n');
  changeInput(value.slice(0, offset) + value.slice(offset + 1), offset);
  await advanceTime();
}

async function selectRows(firstIndex, secondIndex) {
  fireEvent(getEntryRows()[firstIndex], 'longPress');
  fireEvent(getEntryRows()[firstIndex], 'touchEnd');
  fireEvent.press(getEntryRows()[secondIndex]);
  await screen.findByText('2 selected');
}

test('the first launch opens a note, and typing gives its line the current time', async () => {
  await renderApp();
  expect(getEntryInput()).toHaveProp('autoFocus', true);
  await typeText('hello');
  expect(readRows()).toEqual([{time: '09:00', text: 'hello', imageCount: 0}]);
});

test('an edit keeps the time, in one input, and survives a restart', async () => {
  await renderApp();
  const input = getEntryInput();
  await typeLines(['hello']);
  jest.setSystemTime(BASE_TIME + 5 * MINUTE_MS);
  await tapText(0, 'hello', 150);
  await typeText(' again');
  await pressButton('New line');
  await typeText('next');
  expect(getEntryInput()).toBe(input);
  await closeApp();
  await openFirstNote();
  expect(readRows()).toMatchObject([
    {time: '09:00', text: 'hello again'},
    {time: '09:05', text: 'next'},
  ]);
});

test('a merge keeps the upper time and the image, and offers Undo', async () => {
  const entries = buildEntries(['A', 'B']);
  await seedRecords({entries, images: [buildImage(entries[1])]});
  await openFirstNote();
  await tapText(1, 'B', 0);
  await pressBackspaceAtStart();
  expect(readRows()).toEqual([{time: '09:00', text: 'A B', imageCount: 1}]);
  await pressButton('Undo');
  expect(readRows()).toEqual([
    {time: '09:00', text: 'A', imageCount: 0},
    {time: '09:01', text: 'B', imageCount: 1},
  ]);
});

test('selected entries are deleted together and return on Undo', async () => {
  await seedRecords({entries: buildEntries(['A', 'B', 'C'])});
  await openFirstNote();
  await selectRows(0, 2);
  await pressButton('Delete');
  expect(readRowTexts()).toEqual(['B']);
  await pressButton('Undo');
  expect(readRowTexts()).toEqual(['A', 'B', 'C']);
});

test('selected entries are copied with their times', async () => {
  await seedRecords({entries: buildEntries(['A', 'B'])});
  await openFirstNote();
  await selectRows(1, 0);
  await pressButton('Copy');
  expect(Clipboard.setString).toHaveBeenCalledWith(
    'Thursday, 7 January 2027\n09:00  A\n09:01  B',
  );
});

test('a caret that rests in a hidden line moves up, unless a change explains it', async () => {
  await renderApp();
  await typeLines(['one', 'two']);
  const moveCaretUp = () => {
    const offset = getEntryInput().props.value.lastIndexOf('\n');
    const selection = {start: offset, end: offset};
    fireEvent(getEntryInput(), 'selectionChange', {nativeEvent: {selection}});
  };
  moveCaretUp();
  await pressBackspaceAtStart();
  await advanceTime(200);
  expect(getEntryInput().props.value).toMatch(/\ntwo$/);
  moveCaretUp();
  await advanceTime(200);
  expect(getEntryInput().props.value).toMatch(/\none$/);
});

test('earlier lines leave the input when it is idle, and at once with a screen reader', async () => {
  await renderApp();
  await typeLines(['one']);
  expect(getEntryInput().props.value).toContain('one');
  await advanceTime(2500);
  expect(getEntryInput().props.value).not.toContain('one');
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await typeLines(['two']);
  expect(getEntryInput().props.value).not.toContain('two');
});

test('a tap moves the input before it takes the focus, so the system scrolls nowhere', async () => {
  await seedRecords({entries: buildEntries(['A'])});
  await openFirstNote();
  const {focus} = TextInput.prototype;
  focus.mockClear();
  fireEvent.press(getEntryRows()[0]);
  expect(focus).not.toHaveBeenCalled();
  await advanceTime(20);
  expect(focus).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('entry-list')).toHaveProp(
    'scrollsChildToFocus',
    false,
  );
});

test('the input shows no hidden line on the unmeasured row after a tall one', async () => {
  await renderApp();
  await typeText('three lines');
  fireEvent(getRowText(0), 'layout', {
    nativeEvent: {layout: {height: 3 * getLineHeight()}},
  });
  await typeText('\n');
  expect(screen.getByTestId('input-overlay')).toHaveStyle({
    height: getLineHeight(),
  });
});

test('a heading opens its day and a chip its tag', async () => {
  await seedRecords({
    entries: [
      ...buildEntries([
        {text: 'old #bug', createdAt: BASE_TIME - DAY_MS},
        'new',
      ]),
      ...buildEntries([{text: '#bug', createdAt: BASE_TIME - 2 * DAY_MS}]),
    ],
  });
  await openFirstNote();
  expect(screen.getAllByTestId('date-heading')).toHaveLength(2);
  fireEvent.press(screen.getByTestId('tag-chip'));
  expect(await screen.findAllByTestId('result-row')).toHaveLength(2);
  await pressButton('Back');
  await pressButton('Wednesday, 6 January');
  expect(await screen.findByTestId('result-row')).toHaveTextContent(/old #bug/);
});

test('a note that is left blank is removed', async () => {
  await renderApp();
  await typeLines(['  ']);
  await pressButton('Back');
  expect(
    screen.getByText('Start typing — every line gets a time'),
  ).toBeOnTheScreen();
});
