import {splitGraphemes} from 'unicode-segmenter/grapheme';

/**
 * Returns `{start, end, text}`: replacing that range of `oldText` with `text` gives `newText`.
 * The replacement ends at or after `caretOffset` in `newText`, which locates an edit among
 * repeated characters.
 */
export function diffText(oldText, newText, caretOffset) {
  const maxSuffixLength = Math.min(
    oldText.length,
    newText.length - caretOffset,
  );
  let suffixLength = 0;
  while (
    suffixLength < maxSuffixLength &&
    oldText[oldText.length - suffixLength - 1] ===
      newText[newText.length - suffixLength - 1]
  ) {
    suffixLength++;
  }
  const end = oldText.length - suffixLength;
  const newEnd = newText.length - suffixLength;
  let start = 0;
  while (start < end && start < newEnd && oldText[start] === newText[start]) {
    start++;
  }
  return {start, end, text: newText.slice(start, newEnd)};
}

/** Returns the offset in `newText` that corresponds to `offset` in `oldText`. */
export function mapOffset(oldText, newText, offset) {
  if (newText.startsWith(oldText.slice(0, offset))) {
    return offset;
  }
  const {end} = diffText(oldText, newText, 0);
  return Math.max(offset, end) + newText.length - oldText.length;
}

/** Returns the start of the grapheme that ends at `offset`, which must be positive. */
export function findPreviousBoundary(text, offset) {
  return offset - [...splitGraphemes(text.slice(0, offset))].at(-1).length;
}
