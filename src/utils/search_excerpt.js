import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {foldText} from './search_text';

// Lengths are in UTF-16 code units.
const MAX_UNCUT_LENGTH = 200;
const LEADING_CONTEXT_LENGTH = 40;
const TRAILING_CONTEXT_LENGTH = 100;
const MAX_WORD_LENGTH = 24;
const MAX_PASSAGE_COUNT = 3;
const ELLIPSIS = '…';

/** Sorts `ranges` and joins those that overlap or lie within `maxDistance` of each other. */
function mergeRanges(ranges, maxDistance = 0) {
  const mergedRanges = [];
  for (const {start, end} of [...ranges].sort(
    (left, right) => left.start - right.start,
  )) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && start <= lastRange.end + maxDistance) {
      lastRange.end = Math.max(lastRange.end, end);
    } else {
      mergedRanges.push({start, end});
    }
  }
  return mergedRanges;
}

/** Returns, for each code unit of `foldText(word)`, the range of the grapheme that it came from. */
function mapFoldedOffsets(word, wordStart) {
  const ranges = [];
  let start = wordStart;
  for (const grapheme of splitGraphemes(word)) {
    const range = {start, end: start + grapheme.length};
    for (let count = foldText(grapheme).length; count > 0; count--) {
      ranges.push(range);
    }
    start = range.end;
  }
  return ranges;
}

/** Returns `{start, end, term}` for each occurrence of `terms`, extended to whole graphemes. */
function findOccurrences(text, terms) {
  const occurrences = [];
  // A term holds no space, so only the words that contain one need segmenting.
  for (const {0: word, index} of text.matchAll(/[^ ]+/g)) {
    const foldedWord = foldText(word);
    let ranges;
    for (const term of terms) {
      let offset = foldedWord.indexOf(term);
      for (; offset >= 0; offset = foldedWord.indexOf(term, offset + 1)) {
        ranges ??= mapFoldedOffsets(word, index);
        const {start} = ranges[offset] ?? ranges.at(-1);
        const {end} = ranges[offset + term.length - 1] ?? ranges.at(-1);
        occurrences.push({start, end, term});
      }
    }
  }
  return occurrences;
}

/** Moves `offset` back to the start of its word or, inside a long word, of its grapheme. */
function findCutOffset(text, offset) {
  if (offset <= 0 || offset >= text.length) {
    return offset <= 0 ? 0 : text.length;
  }
  let cutOffset = text.lastIndexOf(' ', offset - 1) + 1;
  if (offset - cutOffset > MAX_WORD_LENGTH) {
    for (const grapheme of splitGraphemes(text.slice(cutOffset))) {
      if (cutOffset + grapheme.length > offset) {
        break;
      }
      cutOffset += grapheme.length;
    }
  }
  return cutOffset;
}

/** Returns the ranges of `text` around the first occurrence of each of the first terms. */
function selectPassages(text, terms, occurrences) {
  const anchors = terms
    .slice(0, MAX_PASSAGE_COUNT)
    .map(term => occurrences.find(occurrence => occurrence.term === term));
  return mergeRanges(
    // An entry can change between the search and the read of its text.
    anchors.map(({start, end} = {start: 0, end: 0}) => ({
      start: findCutOffset(text, start - LEADING_CONTEXT_LENGTH),
      end: findCutOffset(text, end + TRAILING_CONTEXT_LENGTH),
    })),
    MAX_WORD_LENGTH,
  );
}

/**
 * Returns the `text` that a search result displays and the sorted `highlightRanges` of `terms` in
 * it. A long text is cut to the passages around its matches, with an ellipsis at each cut.
 */
export function buildExcerpt(text, terms) {
  const occurrences = findOccurrences(text, terms);
  const matchRanges = mergeRanges(occurrences);
  if (text.length <= MAX_UNCUT_LENGTH) {
    return {text, highlightRanges: matchRanges};
  }
  const passages = selectPassages(text, terms, occurrences);
  const highlightRanges = [];
  let excerpt = passages[0].start > 0 ? ELLIPSIS : '';
  for (const passage of passages) {
    const shift = excerpt.length - passage.start;
    for (const range of matchRanges) {
      const start = Math.max(range.start, passage.start);
      const end = Math.min(range.end, passage.end);
      if (start < end) {
        highlightRanges.push({start: start + shift, end: end + shift});
      }
    }
    excerpt += text.slice(passage.start, passage.end);
    if (passage.end < text.length) {
      excerpt = `${excerpt.trimEnd()}${ELLIPSIS} `;
    }
  }
  return {text: excerpt.trimEnd(), highlightRanges};
}
