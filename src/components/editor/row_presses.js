import {useRef} from 'react';
import {Pressable} from 'react-native';
import {FONTS} from '../../../common/fonts';
import {useTheme} from '../theme/theme';
import {useEditorContext} from './editor_context';
import {LONG_PRESS_DELAY_MS} from './row_metrics';
import {estimateOffsetAtPoint} from './text_lines';

export const RowContainer = Pressable;

const ACCESSIBILITY_ACTIONS = [
  {name: 'activate'},
  {name: 'longpress', label: 'Select entry'},
];

/** Returns the props by which the parts of `row` place the caret and select entries. */
export function useRowPresses(row, {isSelected, isSelecting}) {
  const {editor, drag, inputRef} = useEditorContext();
  const theme = useTheme();
  const linesRef = useRef([]);

  const pressRow = (offset = Infinity) => {
    if (editor.selection.isActive) {
      editor.selection.toggleRow(row);
    } else {
      editor.moveCaret(row, Math.min(offset, row.entry.text.length));
      inputRef.current.focus();
    }
  };
  const pressText = ({nativeEvent: {locationX: x, locationY: y}}) =>
    pressRow(
      linesRef.current.length > 0
        ? estimateOffsetAtPoint(linesRef.current, {x, y}, FONTS[theme.textFont])
        : Infinity,
    );
  const onPress = () => pressRow();
  const onLongPress = () => drag.startAt(row, {isToggling: true});

  return {
    containerProps: {
      accessible: false,
      delayLongPress: LONG_PRESS_DELAY_MS,
      onPress,
      onLongPress,
    },
    textProps: {
      linesRef,
      // `Text` with `onPress` is announced as a link by default.
      accessibilityRole: 'text',
      'aria-selected': isSelected,
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: ({nativeEvent}) =>
        nativeEvent.actionName === 'activate'
          ? pressRow()
          : editor.selection.toggleRow(row),
      onPress: pressText,
      onLongPress,
    },
    timeProps: {onLongPress, ...(isSelecting && {onPress})},
    imageProps: {onLongPress, ...(isSelecting && {onPress})},
  };
}
