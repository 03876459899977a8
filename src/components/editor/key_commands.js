import {FONTS} from '../../../common/fonts';
import {
  deleteAtCaret,
  findAdjacentOffset,
} from '../../stores/editor/caret_edits';
import {
  createKeyRules,
  DELETE_DIRECTIONS,
  getLogicalDirection,
  HORIZONTAL_DIRECTIONS,
  VERTICAL_DIRECTIONS,
} from './key_rules';
import {
  estimateCaretPosition,
  estimateOffsetAtPoint,
  getRowLines,
} from './text_lines';

/** Does what the input would have done with a key that was withheld from it. */
function applyDefaultAction(editor, {key, shiftKey}) {
  const {activeRow, caret} = editor;
  const {text} = activeRow.entry;
  const moveCaret = offset =>
    editor.moveCaret(
      activeRow,
      shiftKey ? Math.min(offset, caret.start) : offset,
      shiftKey ? Math.max(offset, caret.end) : offset,
    );
  if (key in DELETE_DIRECTIONS) {
    deleteAtCaret(editor, DELETE_DIRECTIONS[key]);
  } else if (key in HORIZONTAL_DIRECTIONS) {
    moveCaret(findAdjacentOffset(text, caret, getLogicalDirection(key, text)));
  } else if (key in VERTICAL_DIRECTIONS) {
    moveCaret(VERTICAL_DIRECTIONS[key] < 0 ? 0 : text.length);
  } else if (key === 'a') {
    editor.moveCaret(activeRow, 0, text.length);
  }
}

/** Returns the handler of a phone's key commands. `textFont` is a key of `FONTS`. */
export function createKeyHandler(context, textFont) {
  const {editor} = context;
  const font = FONTS[textFont];
  const input = {};
  const handleKey = createKeyRules(context, input, {
    measureCaret: offset =>
      estimateCaretPosition(getRowLines(editor.activeRow), offset, font),
    findOffset: (row, point) =>
      estimateOffsetAtPoint(getRowLines(row), point, font),
  });
  return event => {
    Object.assign(input, {
      value: editor.activeRow.entry.text,
      selectionStart: editor.caret.start,
      selectionEnd: editor.caret.end,
      selectionDirection: event.key === 'ArrowUp' ? 'backward' : 'forward',
    });
    if (!handleKey(event)) {
      applyDefaultAction(editor, event);
    }
    // Otherwise typing would replace text whose selection is hidden.
    if (editor.selection.isActive) {
      editor.trackCaret(editor.caret.end, editor.caret.end);
    }
  };
}
