// Edits at the editor's caret, for keys that a phone's input did not apply there itself.
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {removeStalePrefix} from './buffer_text';
import {diffText, findPreviousBoundary} from './text_diff';

/** Returns the offset one grapheme from a caret in `direction`, or that end of a range. */
export function findAdjacentOffset(text, {start, end}, direction) {
  if (start < end) {
    return direction < 0 ? start : end;
  }
  if (direction < 0) {
    return start > 0 ? findPreviousBoundary(text, start) : 0;
  }
  const [grapheme = ''] = splitGraphemes(text.slice(end));
  return end + grapheme.length;
}

/** Applies Backspace (`direction` -1) or forward Delete (1). */
export function deleteAtCaret(editor, direction) {
  const {activeRow, caret} = editor;
  const offset = findAdjacentOffset(activeRow.entry.text, caret, direction);
  const start = Math.min(offset, caret.start);
  const end = Math.max(offset, caret.end);
  if (editor.selection.isActive) {
    editor.selection.deleteEntries();
  } else if (start === end) {
    editor.mergeEntries(direction);
  } else {
    editor.replaceText({start, end, text: ''});
  }
}

/** Repeats at the caret the keystroke that changed `snapshot`, a `{text, selection}`, to `text`. */
export function replayAtCaret(editor, snapshot, text, caretOffset) {
  const {activeRow, caret} = editor;
  const {start, end} = snapshot.selection;
  const change = diffText(snapshot.text, text, caretOffset);
  const isInsertion = change.start === change.end && change.text !== '';
  // The difference omits typed text that equals the start of the range it replaced.
  const typedText =
    start < end && !isInsertion ? text.slice(start, caretOffset) : change.text;
  if (typedText !== '') {
    // An IME revises the text that it has just composed.
    const revisedText = snapshot.text.slice(change.start, start);
    const isRevision =
      !isInsertion && activeRow.entry.text.endsWith(revisedText, caret.start);
    editor.replaceText({
      start: caret.start - (isRevision ? revisedText.length : 0),
      end: caret.end,
      text: removeStalePrefix(typedText),
    });
  } else if (change.start < change.end) {
    deleteAtCaret(editor, start === end && change.start === end ? 1 : -1);
  }
}
