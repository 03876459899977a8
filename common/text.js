import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {MAX_ENTRY_LENGTH, MAX_TITLE_LENGTH} from './limits.js';

/** Returns the title of a note whose first entry has `text` (null if no entry has text). */
export function formatNoteTitle(text) {
  const graphemes = [];
  for (const grapheme of splitGraphemes((text ?? '').trim())) {
    if (graphemes.push(grapheme) === MAX_TITLE_LENGTH) {
      break;
    }
  }
  return graphemes.join('').trimEnd() || 'Untitled';
}

/** Splits `text` into parts of at most `MAX_ENTRY_LENGTH` code units, between graphemes. */
export function splitAtEntryLimit(text) {
  if (text.length <= MAX_ENTRY_LENGTH) {
    return [text];
  }
  const parts = [''];
  for (const grapheme of splitGraphemes(text)) {
    // A grapheme that exceeds the limit on its own is iterated by code point.
    const units = grapheme.length > MAX_ENTRY_LENGTH ? grapheme : [grapheme];
    for (const unit of units) {
      if (parts.at(-1).length + unit.length > MAX_ENTRY_LENGTH) {
        parts.push('');
      }
      parts[parts.length - 1] += unit;
    }
  }
  return parts;
}

/** Replaces NUL and unpaired surrogates, which SQLite and PostgreSQL cannot store, with U+FFFD. */
export function replaceUnstorableCharacters(text) {
  return text
    .replaceAll('\0', '\ufffd')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, match =>
      match.length === 2 ? match : '\ufffd',
    );
}
