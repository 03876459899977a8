import {BASE_62_DIGITS, generateNKeysBetween} from 'fractional-indexing';

// `h` announces an eight-digit integer part in a `fractional-indexing` key.
const INTEGER_HEAD = 'h';
const INTEGER_DIGIT_COUNT = 8;
const SUFFIX_LENGTH = 4;
const RADIX = BASE_62_DIGITS.length;

/** Returns random non-zero digits; a valid key does not end in `0`. */
function createSuffix() {
  let suffix = '';
  while (suffix.length < SUFFIX_LENGTH) {
    suffix += BASE_62_DIGITS[1 + Math.floor(Math.random() * (RADIX - 1))];
  }
  return suffix;
}

function encodeInteger(integer) {
  let digits = '';
  for (let rest = integer; rest > 0; rest = Math.floor(rest / RADIX)) {
    digits = BASE_62_DIGITS[rest % RADIX] + digits;
  }
  return INTEGER_HEAD + digits.padStart(INTEGER_DIGIT_COUNT, '0');
}

function decodeInteger(sortKey) {
  return [...sortKey.slice(1, 1 + INTEGER_DIGIT_COUNT)].reduce(
    (integer, digit) => integer * RADIX + BASE_62_DIGITS.indexOf(digit),
    0,
  );
}

/**
 * Returns a key above `lastKey` (null in an empty note). The key encodes `timeMs`, so entries
 * that offline devices append to one note sort chronologically.
 */
export function createAppendedSortKey(lastKey, timeMs) {
  const minimum = lastKey === null ? 1 : decodeInteger(lastKey) + 1;
  return encodeInteger(Math.max(timeMs, minimum)) + createSuffix();
}

/** Returns a key just above `sortKey`, for a copy of the entry that has `sortKey`. */
export function createAdjacentSortKey(sortKey) {
  return `${sortKey}0${createSuffix()}`;
}

/** Returns `count` ascending keys between `lowerKey` and `upperKey`; either may be null. */
export function createSortKeys(lowerKey, upperKey, count) {
  if (upperKey === null) {
    let lastKey = lowerKey;
    return Array.from({length: count}, () => {
      lastKey = createAppendedSortKey(lastKey, Date.now());
      return lastKey;
    });
  }
  return generateNKeysBetween(lowerKey, upperKey, count).map(
    (midpoint, index, midpoints) => {
      const nextKey = midpoints[index + 1] ?? upperKey;
      let prefix = midpoint;
      // A midpoint can be a prefix of `nextKey`; zeros keep the suffixed key below it.
      while (nextKey.startsWith(prefix)) {
        prefix += '0';
      }
      return prefix + createSuffix();
    },
  );
}

const compareStrings = (left, right) =>
  Number(left > right) - Number(left < right);

/** Orders the entries of a note bytewise by `(sortKey, id)`, as SQLite does. */
export function compareEntries(left, right) {
  return (
    compareStrings(left.sortKey, right.sortKey) ||
    compareStrings(left.id, right.id)
  );
}

/** Orders the images of an entry by `(createdAt, id)`. */
export function compareImages(left, right) {
  return left.createdAt - right.createdAt || compareStrings(left.id, right.id);
}
