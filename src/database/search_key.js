import {HOUR_MS} from '../../common/time';

// A search key is the rowid of an entry in `search_texts` and `search_index`: the hour of its
// `createdAt` in the high bits and its `localId` in the low bits. Rowid order is therefore time
// order to the hour, and a search reads the newest matches without visiting the others.
// Keys can exceed 2^53, so they never leave SQL.

const LOCAL_ID_BIT_COUNT = 32;

export const MAX_KEY_HOUR = 2 ** (63 - LOCAL_ID_BIT_COUNT) - 1;

/** Builds the expression for the smallest key in the hour `hourSql`. */
export const buildFirstKeySql = hourSql =>
  `((${hourSql}) << ${LOCAL_ID_BIT_COUNT})`;

/** Builds the expression for the key of the `entries` row named `rowName`. */
export const buildSearchKeySql = rowName =>
  `(${buildFirstKeySql(`${rowName}.createdAt / ${HOUR_MS}`)} | ${rowName}.localId)`;

export const KEY_HOUR_SQL = `(searchKey >> ${LOCAL_ID_BIT_COUNT})`;
export const KEY_LOCAL_ID_SQL = `(searchKey & ${2 ** LOCAL_ID_BIT_COUNT - 1})`;
