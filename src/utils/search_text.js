import {replaceUnstorableCharacters} from '../../common/text';

const MIN_QUERY_LENGTH = 2;

// A character with the marks or Hangul jamo that combine with it, or one character outside
// ASCII, the unified Han block and the Hangul syllables, which need no normalization.
const CLUSTER_PATTERN =
  /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]+|[^ -~\u4e00-\u9fff\uac00-\ud7a3]/gu;
const ACCENTED_LETTER_PATTERN =
  /([\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}])\p{M}+/gu;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

// Letters that Unicode does not decompose, and the punctuation that keyboards substitute.
const REPLACEMENTS = new Map(
  Object.entries({
    ae: 'æ',
    d: 'đð',
    h: 'ħ',
    l: 'ł',
    o: 'ø',
    oe: 'œ',
    t: 'ŧ',
    th: 'þ',
    "'": '‘’‚‛ʼ´′',
    '"': '“”„‟″',
    '-': '‐‑‒–—−',
    // The FTS5 tokenizer reads these noncharacters as U+FFFD.
    '\ufffd': '\ufffe\uffff',
  }).flatMap(([replacement, characters]) =>
    [...characters].map(character => [character, replacement]),
  ),
);

const MAX_CACHE_SIZE = 2000;
const foldedClusters = new Map();

const replaceCharacters = text =>
  [...text].map(character => REPLACEMENTS.get(character) ?? character).join('');

function foldCluster(cluster) {
  const caselessText = replaceCharacters(cluster)
    .normalize('NFKD')
    .replace(INVISIBLE_PATTERN, '')
    .replace(ACCENTED_LETTER_PATTERN, '$1')
    // The round trip maps ẞ and ß to ss, ς to σ, and ı to i.
    .toLowerCase()
    .toUpperCase()
    .toLowerCase();
  return replaceCharacters(caselessText).normalize('NFC');
}

function getFoldedCluster(cluster) {
  if (!foldedClusters.has(cluster)) {
    if (foldedClusters.size === MAX_CACHE_SIZE) {
      foldedClusters.clear();
    }
    foldedClusters.set(cluster, foldCluster(cluster));
  }
  return foldedClusters.get(cluster);
}

/**
 * Returns `text` without case, character width, invisible characters and Latin, Greek and
 * Cyrillic accents. Each grapheme folds independently of its neighbours. The search index stores
 * this form, so a change to it needs a migration that reindexes every entry.
 */
export function foldText(text) {
  return text.replace(CLUSTER_PATTERN, getFoldedCluster).toLowerCase();
}

/**
 * Returns the distinct folded terms of `query`, longest first, or none if `query` is too short.
 * White space separates terms; every other character is literal.
 */
export function parseQuery(query) {
  const text = replaceUnstorableCharacters(query).trim();
  if ([...text.normalize('NFC')].length < MIN_QUERY_LENGTH) {
    return [];
  }
  return [...new Set(foldText(text).match(/\S+/g))].sort(
    (left, right) => right.length - left.length,
  );
}
