import {fireEvent, screen, within} from '@testing-library/react-native';
import {advanceTime} from './render_app';

export const getEntryInput = () => screen.getByTestId('entry-input');

/** Reports `text` as the whole content of the input, with the caret at `caretOffset`. */
export function changeInput(text, caretOffset = text.length) {
  fireEvent(getEntryInput(), 'change', {
    nativeEvent: {text, selection: {start: caretOffset, end: caretOffset}},
  });
}

/** Appends `text` to the active entry in one change. */
export async function typeText(text) {
  changeInput(getEntryInput().props.value + text);
  await advanceTime();
}

/** Types each of `lines` at the end of the active entry, followed by Enter. */
export async function typeLines(lines) {
  for (const line of lines) {
    await typeText(line);
    await typeText('\n');
  }
}

const readText = node =>
  typeof node === 'string' ? node : node.children.map(readText).join('');

// FlashList recycles its cells, so only their `index` gives the order.
const getCellIndex = node => node.props.index ?? getCellIndex(node.parent);

/** Returns the rendered `entry-row` elements from top to bottom. */
export function getEntryRows() {
  return screen
    .queryAllByTestId('entry-row')
    .sort((left, right) => getCellIndex(left) - getCellIndex(right));
}

/** Reads `{time, text, imageCount}` of the rendered entries, without empty lines. */
export function readRows() {
  return getEntryRows()
    .map(within)
    .filter(row => row.queryByTestId('entry-time'))
    .map(row => ({
      time: readText(row.getByTestId('entry-time')),
      text: readText(row.getByTestId('entry-text')).replace(/^ $/, ''),
      imageCount: row.queryAllByTestId('entry-image').length,
    }));
}

export const readRowTexts = () => readRows().map(({text}) => text);
