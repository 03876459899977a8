import {isRightToLeft} from '../entry/text_direction';

const PAGE_FRACTION = 0.8;
export const VERTICAL_DIRECTIONS = {ArrowUp: -1, ArrowDown: 1};
export const HORIZONTAL_DIRECTIONS = {ArrowLeft: -1, ArrowRight: 1};
const PAGE_DIRECTIONS = {PageUp: -1, PageDown: 1};
const EDGE_DIRECTIONS = {Home: -1, End: 1};
export const DELETE_DIRECTIONS = {Backspace: -1, Delete: 1};

/** Returns the letter of a shortcut; on a layout without Latin letters, that of the key's `code`. */
const getShortcutLetter = ({key, code}) =>
  (/^[ -~]+$/.test(key) ? key : code.replace('Key', '')).toLowerCase();

/** Returns -1 if the horizontal arrow `key` moves toward the start of `text`, or else 1. */
export const getLogicalDirection = (key, text) =>
  HORIZONTAL_DIRECTIONS[key] * (isRightToLeft(text) ? -1 : 1);

/** Merges entries if the caret of `input` is at the edge that `direction` deletes beyond. */
export function mergeAtEdge(editor, input, direction) {
  const edge = direction < 0 ? 0 : input.value.length;
  const isAtEdge = input.selectionStart === edge && input.selectionEnd === edge;
  if (isAtEdge) {
    editor.mergeEntries(direction);
  }
  return isAtEdge;
}

/**
 * Returns the handler of the keys that reach beyond the entry in `input`. The handler returns
 * true if it has consumed the key. `input` has the value and selection properties of a textarea,
 * and `geometry` is the platform's `{measureCaret(offset, isUpstream), findOffset(row, point)}`.
 */
export function createKeyRules(
  {editor, viewport, suggestionsRef},
  input,
  geometry,
) {
  const {window, selection} = editor;
  // The column that vertical moves aim for, while the caret stays where the last one left it.
  let goal = null;
  // The text in which End was pressed last; its caret is drawn before a line wrap, not after it.
  let upstreamText = null;

  const getFocusOffset = () =>
    input.selectionDirection === 'backward'
      ? input.selectionStart
      : input.selectionEnd;

  const measureInputCaret = () =>
    geometry.measureCaret(getFocusOffset(), input.value === upstreamText);

  function moveToLine(row, y, caretX) {
    const x = goal?.caret === editor.caret ? goal.x : caretX;
    editor.moveCaret(row, geometry.findOffset(row, {x, y}));
    goal = {x, caret: editor.caret};
    return true;
  }

  function extendSelection(row) {
    if (row) {
      selection.extendTo(row);
      viewport.revealRow(row);
    }
    return true;
  }

  function moveVertically(direction, isExtending) {
    const {x, y, lineHeight, height} = measureInputCaret();
    const targetY = y + (direction + 0.5) * lineHeight;
    if (targetY > 0 && targetY < height) {
      return !isExtending && moveToLine(editor.activeRow, targetY, x);
    }
    const row = window.getAdjacentRow(editor.activeRow, direction);
    if (!row) {
      return false;
    }
    return isExtending
      ? extendSelection(row)
      : moveToLine(row, direction < 0 ? Infinity : 0, x);
  }

  function moveByPage(direction) {
    const {x, y} = measureInputCaret();
    const distance = direction * viewport.height * PAGE_FRACTION;
    const contentY = viewport.getTextTop(editor.activeRow) + y + distance;
    const row = viewport.getRowAt(contentY);
    viewport.scrollTo(viewport.scrollOffset + distance);
    return moveToLine(row, contentY - viewport.getTextTop(row), x);
  }

  function moveHorizontally(direction) {
    const edge = direction < 0 ? 0 : input.value.length;
    const row =
      input.selectionStart === edge &&
      input.selectionEnd === edge &&
      window.getAdjacentRow(editor.activeRow, direction);
    if (row) {
      editor.moveCaret(row, direction < 0 ? row.entry.text.length : 0);
    }
    return Boolean(row);
  }

  function collapseSelection(direction) {
    const entry = selection.getEntries().at(direction < 0 ? 0 : -1);
    const offset = direction < 0 ? 0 : entry.text.length;
    editor.moveCaret(window.getRow(entry.id), offset);
  }

  function findShortcutCommand(event) {
    const edgeDirection =
      EDGE_DIRECTIONS[event.key] ??
      (event.metaKey ? VERTICAL_DIRECTIONS[event.key] : undefined);
    if (edgeDirection && !event.shiftKey) {
      return () => editor.moveCaretToEdge(edgeDirection);
    }
    const isEntrySelected =
      input.selectionEnd - input.selectionStart === input.value.length;
    return {
      a:
        (selection.isActive || isEntrySelected) &&
        (() => selection.selectAll()),
      c: selection.isActive && (() => selection.copyEntries()),
      x: selection.isActive && (() => selection.cutEntries()),
      y: event.ctrlKey && (() => editor.redo()),
      z: () => (event.shiftKey ? editor.redo() : editor.undo()),
    }[getShortcutLetter(event)];
  }

  function findSelectionCommand({key, shiftKey}) {
    const direction = VERTICAL_DIRECTIONS[key] ?? HORIZONTAL_DIRECTIONS[key];
    if (direction) {
      return shiftKey
        ? () =>
            extendSelection(
              window.getAdjacentRow(selection.focusRow, direction),
            )
        : () => collapseSelection(direction);
    }
    if (key in DELETE_DIRECTIONS) {
      return () => selection.deleteEntries();
    }
    return key === 'Escape' && (() => selection.clear());
  }

  function handleCaretKey({key, shiftKey, altKey, metaKey}) {
    if (key in DELETE_DIRECTIONS) {
      return mergeAtEdge(editor, input, DELETE_DIRECTIONS[key]);
    }
    if (key in VERTICAL_DIRECTIONS) {
      return (
        !altKey &&
        !metaKey &&
        moveVertically(VERTICAL_DIRECTIONS[key], shiftKey)
      );
    }
    if (shiftKey || metaKey) {
      return false;
    }
    if (key in HORIZONTAL_DIRECTIONS) {
      return moveHorizontally(getLogicalDirection(key, input.value));
    }
    if (key in PAGE_DIRECTIONS) {
      return viewport.hasLayout && moveByPage(PAGE_DIRECTIONS[key]);
    }
    return (
      (key === 'Tab' && suggestionsRef.current.acceptFirst()) ||
      (key === 'Escape' && suggestionsRef.current.dismiss())
    );
  }

  return function handleKey(event) {
    const command =
      ((event.ctrlKey || event.metaKey) &&
        !event.altKey &&
        findShortcutCommand(event)) ||
      (selection.isActive && findSelectionCommand(event));
    if (command) {
      command();
      return true;
    }
    const isHandled = !selection.isActive && handleCaretKey(event);
    const isLineEndKey =
      event.key === 'End' || (event.metaKey && event.key === 'ArrowRight');
    upstreamText = isLineEndKey ? input.value : null;
    return isHandled;
  };
}
