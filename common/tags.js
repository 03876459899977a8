import {MAX_TAG_LENGTH} from './limits.js';

// The first alternative consumes the rest of a URL, so that its fragment starts no tag.
const URL_OR_TAG_PATTERN =
  /(?::\/\/|www\.|\.[a-z]{2,24}\/)[^\s，。、；！？）]*|#([\p{L}\p{N}_-](?:[\p{L}\p{N}\p{M}_-]|\u200c|\u200d)*)/gu;
const WORD_END_PATTERN = /[\p{L}\p{N}_]\p{M}*$/u;
const UNSPACED_SCRIPT_END_PATTERN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}ー]\p{M}*$/u;
const LOOKBEHIND_LENGTH = 8;
// In code units: a character of a tag can be a surrogate pair or a decomposed sequence.
const MAX_TOKEN_LENGTH = 4 * MAX_TAG_LENGTH;

function isInsideWord(text, index) {
  const prefix = text.slice(Math.max(0, index - LOOKBEHIND_LENGTH), index);
  return (
    WORD_END_PATTERN.test(prefix) && !UNSPACED_SCRIPT_END_PATTERN.test(prefix)
  );
}

/** Returns the stored form of a tag `name` given without `#`. */
export function normalizeTag(name) {
  return name.toLowerCase().normalize('NFC');
}

/** Returns `{start, end, tag}` for each tag in `text`; the range includes `#`. */
export function findTagRanges(text) {
  if (!text.includes('#')) {
    return [];
  }
  return [...text.matchAll(URL_OR_TAG_PATTERN)]
    .filter(
      ({1: name, index}) =>
        name !== undefined &&
        [...name.normalize('NFC')].length <= MAX_TAG_LENGTH &&
        !isInsideWord(text, index),
    )
    .map(({0: token, 1: name, index}) => ({
      start: index,
      end: index + token.length,
      tag: normalizeTag(name),
    }));
}

/** Returns the distinct tags of `text`, in order of first occurrence. */
export function parseTags(text) {
  return [...new Set(findTagRanges(text).map(range => range.tag))];
}

/**
 * Returns `{start, end, prefix}` for the tag, or the lone `#`, that ends at `caret`; otherwise
 * null. `prefix` is in stored form.
 */
export function findTagQuery(text, caret) {
  const start = text.lastIndexOf('#', caret - 1);
  if (start < 0 || caret === 0 || caret - start > MAX_TOKEN_LENGTH) {
    return null;
  }
  const name = text.slice(start + 1, caret);
  if (name.includes(' ')) {
    return null;
  }
  const wordStart = text.lastIndexOf(' ', start) + 1;
  const findTagEnd = suffix =>
    findTagRanges(text.slice(wordStart, caret) + suffix).find(
      range => range.start === start - wordStart,
    )?.end;
  const tagEnd = findTagEnd(text.slice(caret, caret + 2));
  const isQuery = name
    ? tagEnd === caret - wordStart
    : tagEnd === undefined && findTagEnd('a') !== undefined;
  return isQuery ? {start, end: caret, prefix: normalizeTag(name)} : null;
}

/** Returns `{text, caret}` after replacing the range of `query` in `text` with `tag`. */
export function completeTag(text, {start, end}, tag) {
  const head = `${text.slice(0, start)}#${tag}`;
  const tail = text.slice(end) || ' ';
  return {text: head + tail, caret: head.length + (tail[0] === ' ' ? 1 : 0)};
}
