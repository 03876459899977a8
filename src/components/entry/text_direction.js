// The Unicode blocks of right-to-left scripts, and the right-to-left mark.
const RTL_PATTERN =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const STRONG_PATTERN = /[\p{L}\u200e\u200f]/u;
const LAST_STRONG_PATTERN = /([\p{L}\u200e\u200f])[^\p{L}\u200e\u200f]*$/u;
const STRONG_OR_DIGIT_PATTERN = /(\p{Nd})|[\p{L}\u200e\u200f]/u;
const LOOKBEHIND_LENGTH = 200;
// `direction` stops a right-to-left system language from mirroring `textAlign`.
const DIRECTION_STYLES = {
  ltr: {direction: 'ltr', writingDirection: 'ltr', textAlign: 'left'},
  rtl: {direction: 'ltr', writingDirection: 'rtl', textAlign: 'right'},
};

/** Tells whether the first strongly directional character of `text` is right-to-left. */
export function isRightToLeft(text) {
  return RTL_PATTERN.test(STRONG_PATTERN.exec(text)?.[0] ?? '');
}

/**
 * Tells whether `offset` is inside a run whose direction is opposite to that of `text`. The text
 * before such an offset is not drawn on one side of it.
 */
export function isInsideReversedRun(text, offset) {
  const isReversed = character =>
    RTL_PATTERN.test(character) !== isRightToLeft(text);
  const [next, nextDigit] =
    STRONG_OR_DIGIT_PATTERN.exec(text.slice(offset)) ?? [];
  if (!next || !(nextDigit || isReversed(next))) {
    return false;
  }
  const previous = LAST_STRONG_PATTERN.exec(
    text.slice(Math.max(0, offset - LOOKBEHIND_LENGTH), offset),
  )?.[1];
  return previous !== undefined && isReversed(previous);
}

export const hasRightToLeftText = text => RTL_PATTERN.test(text);

/** Returns the phone style that corresponds to `dir="auto"`, for a `Text` or `TextInput`. */
export const getDirectionStyle = text =>
  DIRECTION_STYLES[isRightToLeft(text) ? 'rtl' : 'ltr'];
