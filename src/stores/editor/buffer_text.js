// A phone's text input drops a write from JavaScript if the user typed meanwhile, and it has no
// dependable Backspace event. Its text is therefore a generation marker, sentinel newlines, the
// lines typed since the last write, and the active entry. Only the last line is visible.

const MARKER_DIGITS = '\u2061\u2062\u2063\u2064';
export const MARKER_LENGTH = 6;
const MARKER_PATTERN = /^[\u2061-\u2064]*/;
export const SENTINELS = '\n'.repeat(8);
// The system's own undo, or a copy of the whole input, can bring back an earlier generation.
const STALE_PREFIX_PATTERN = /[\u2061-\u2064]{6}[^]*\n/;

export function formatMarker(generation) {
  const digits = generation.toString(4).padStart(MARKER_LENGTH, '0');
  return digits
    .slice(-MARKER_LENGTH)
    .replace(/\d/g, digit => MARKER_DIGITS[digit]);
}

export const getMarker = text => MARKER_PATTERN.exec(text)[0];

export const getActiveStart = text =>
  Math.max(text.lastIndexOf('\n') + 1, getMarker(text).length);

export const removeStalePrefix = text => text.replace(STALE_PREFIX_PATTERN, '');
