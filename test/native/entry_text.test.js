import {fireEvent, render, screen} from '@testing-library/react-native';
import {Linking, StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {THEMES} from '../../common/themes';
import {EntryText} from '../../src/components/entry/entry_text';

const HIDDEN = {includeHiddenElements: true};

/** Reports `lineTexts` as the platforms do, in a font whose characters are `10 * scale` wide. */
function reportLines(element, lineTexts, scale) {
  const lines = lineTexts.map((text, index) => ({
    text,
    y: index * 26 * scale,
    width: text.replace('\n', '').length * 10 * scale,
    height: 26 * scale,
  }));
  fireEvent(element, 'textLayout', {nativeEvent: {lines}});
}

function layOutText(lineTexts, scale = 1) {
  reportLines(screen.getByTestId('entry-text'), lineTexts, scale);
  const measurement = screen.getByTestId('chip-measurement', HIDDEN);
  reportLines(measurement, measurement.props.children.split(/(?<=\n)/), scale);
}

const readChipFrames = () =>
  screen.UNSAFE_queryAllByType(Svg).map(({props}) => {
    const {left, right, top} = StyleSheet.flatten(props.style);
    return {left, right, top, width: props.width, height: props.height};
  });

test('a chip is drawn behind its characters, on every line that it spans', () => {
  render(<EntryText text="fix #bug #follow-up now" />);
  layOutText(['fix #bug #follow-', 'up now']);
  expect(readChipFrames()).toEqual([
    {left: 38.25, top: 2, width: 44, height: 22},
    {left: 88.25, top: 2, width: 84, height: 22},
    {left: -1.75, top: 28, width: 24, height: 22},
  ]);
  expect(screen.getByTestId('entry-text').findAllByType('View')).toEqual([]);
});

test('no chip is drawn for a tag that an ellipsis can hide', () => {
  render(<EntryText text="#bug and much more #todo" numberOfLines={2} />);
  layOutText(['#bug and ', 'much more #todo']);
  expect(readChipFrames()).toEqual([
    {left: -1.75, top: 2, width: 44, height: 22},
  ]);
});

test('a chip grows with the font scale', () => {
  render(<EntryText text="fix #bug" />);
  layOutText(['fix #bug'], 2);
  expect(readChipFrames()).toEqual([
    {left: 76.5, top: 4, width: 87, height: 44},
  ]);
});

test('a right-to-left entry and its chips start at the right edge', () => {
  render(<EntryText text="12 שלום #bug עולם" />);
  layOutText(['12 שלום #bug עולם']);
  expect(screen.getByTestId('entry-text')).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'right',
  });
  expect(readChipFrames()).toEqual([
    {right: 78.25, top: 2, width: 44, height: 22},
  ]);
});

test('a tag inside a run of the opposite direction paints its own background', () => {
  render(<EntryText text="said שלום #עולם today" />);
  layOutText(['said שלום #עולם today']);
  expect(readChipFrames()).toEqual([]);
  expect(screen.getByTestId('tag-chip')).toHaveStyle({
    backgroundColor: THEMES.light.chipBackground,
  });
});

test('chips stay while the active text is laid out again, and go when a row is recycled', () => {
  render(<EntryText text="fix #bug" isActive />);
  layOutText(['fix #bug']);
  screen.rerender(<EntryText text="fix #bu" isActive />);
  expect(readChipFrames()).toHaveLength(1);
  reportLines(screen.getByTestId('entry-text'), ['fix #bu'], 1);
  expect(readChipFrames()).toHaveLength(1);
  screen.rerender(<EntryText text="#other entry" />);
  expect(readChipFrames()).toEqual([]);
});

test('tags and links respond to presses, except in the active entry', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const props = {text: 'https://example.com/#a #Docs', onPressTag: jest.fn()};
  render(<EntryText {...props} />);
  screen.getAllByRole('link').forEach(link => fireEvent.press(link));
  expect(openURL.mock.calls).toEqual([['https://example.com/#a']]);
  expect(props.onPressTag.mock.calls).toEqual([['docs']]);

  screen.rerender(<EntryText {...props} isActive />);
  expect(screen.queryByRole('link')).toBeNull();
});

test('a highlight that crosses the edge of a tag leaves the tag whole', () => {
  render(<EntryText text="fix #bug" highlightRanges={[{start: 2, end: 6}]} />);
  const highlights = screen.getAllByTestId('search-highlight');
  expect(highlights.map(({props}) => props.children)).toEqual(['x ', '#b']);
  expect(screen.getByTestId('tag-chip')).toHaveTextContent('#bug');
});
