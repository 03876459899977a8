import {find} from 'linkifyjs';

// Ends where the tag parser ends a URL. linkifyjs then validates it and trims punctuation.
const CANDIDATE_PATTERN = /\bhttps?:\/\/[^\s，。、；！？）]+/gi;

/** Returns `{start, end, url}` for each http or https URL in `text`. */
export function findLinkRanges(text) {
  if (!text.includes('://')) {
    return [];
  }
  return [...text.matchAll(CANDIDATE_PATTERN)].flatMap(
    ({0: candidate, index}) =>
      find(candidate, 'url')
        .filter(({value}) => /^https?:\/\/./i.test(value))
        .map(({start, end, value}) => ({
          start: index + start,
          end: index + end,
          url: value,
        })),
  );
}
