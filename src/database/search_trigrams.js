// The trigram tokenizer cannot match fewer than three characters. Each text is therefore also
// indexed with a separator around every character: `|a|b|` has the trigram `a|b` for the term
// `ab` and `|a|` for the term `a`. The index yields candidates, which queries then verify, so a
// text that contains the separator gives no wrong result.

const SEPARATOR = '|';
const TRIGRAM_LENGTH = 3;
// Intersecting more posting lists costs more than verifying the few candidates that they remove.
const QUERY_TRIGRAM_COUNT = 8;

export const separateCharacters = text => ['', ...text, ''].join(SEPARATOR);

/** Returns up to `limit` trigrams of `term`, spread evenly from its first to its last. */
function sampleTrigrams(term, limit) {
  const characters = [...term];
  if (characters.length === 1) {
    return [separateCharacters(term)];
  }
  if (characters.length === 2) {
    return [characters.join(SEPARATOR)];
  }
  const lastStart = characters.length - TRIGRAM_LENGTH;
  return Array.from({length: limit}, (_, index) => {
    const start = Math.round((lastStart * index) / Math.max(1, limit - 1));
    return characters.slice(start, start + TRIGRAM_LENGTH).join('');
  });
}

/** Builds an FTS5 query that every text containing all `terms` satisfies. */
export function buildIndexQuery(terms) {
  const limit = Math.ceil(QUERY_TRIGRAM_COUNT / terms.length);
  const trigrams = terms
    .slice(0, QUERY_TRIGRAM_COUNT)
    .flatMap(term => sampleTrigrams(term, limit));
  return [...new Set(trigrams)]
    .map(trigram => `"${trigram.replaceAll('"', '""')}"`)
    .join(' ');
}
