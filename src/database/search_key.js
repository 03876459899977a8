import {HOUR_MS} from '../../common/time';

// The rowid of an entry in `search_index` packs, from the high bits down, the hour of its
// `createdAt`, a hash of its `noteId` and its `localId`. Rowid order is thus time order to the
// hour, and a search reads the newest matches without visiting the others. The rowid in
// `search_texts`, `textKey`, omits the hour, which stores the texts of a note side by side.
// Index keys exceed 2^53, so they never leave SQL.

const LOCAL_ID_BIT_COUNT = 28;
const NOTE_HASH_DIGIT_COUNT = 3;
const TEXT_KEY_BIT_COUNT = LOCAL_ID_BIT_COUNT + 4 * NOTE_HASH_DIGIT_COUNT;

export const LOCAL_ID_MASK = 2 ** LOCAL_ID_BIT_COUNT - 1;
export const TEXT_KEY_MASK = 2 ** TEXT_KEY_BIT_COUNT - 1;
/** Exceeds the hour of every key. Dates more than 950 years from 1970 share the outermost hours. */
export const END_HOUR = 2 ** (63 - TEXT_KEY_BIT_COUNT) - 1;

export const buildHourSql = createdAtSql =>
  `max(-${END_HOUR}, min(${END_HOUR - 1}, ${createdAtSql} / ${HOUR_MS}))`;

/** Builds the expression for the smallest index key in the hour `hourSql`. */
export const buildFirstIndexKeySql = hourSql =>
  `(${hourSql} << ${TEXT_KEY_BIT_COUNT})`;

/** Builds the expression for the smallest text key that the note `noteIdSql` can have. */
export function buildFirstTextKeySql(noteIdSql) {
  const digits = Array.from(
    {length: NOTE_HASH_DIGIT_COUNT},
    (_, index) =>
      `(instr('123456789abcdef', substr(${noteIdSql}, -${index + 1}, 1))
        << ${LOCAL_ID_BIT_COUNT + 4 * index})`,
  );
  return `(${digits.join(' | ')})`;
}

/** Builds the expression for the text key of the `entries` row named `rowName`. */
export const buildTextKeySql = rowName =>
  `(${buildFirstTextKeySql(`${rowName}.noteId`)} | ${rowName}.localId)`;

/** Builds the expression for the index key of the `search_texts` row named `rowName`. */
export const buildIndexKeySql = rowName =>
  `(${buildFirstIndexKeySql(buildHourSql(`${rowName}.createdAt`))} | ${rowName}.textKey)`;
