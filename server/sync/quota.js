import {Buffer} from 'node:buffer';

/** Limit of one user's notes, entries and image records, tombstones included. */
export const RECORD_QUOTA_BYTES = 1_000_000_000;

// Approximates the fixed-size columns and the index rows of a record.
const RECORD_OVERHEAD_BYTES = 400;

/** Returns the bytes that `record` counts against the quota; 0 if it is undefined. */
export const getRecordSize = record =>
  record
    ? RECORD_OVERHEAD_BYTES +
      Buffer.byteLength(record.text ?? '') +
      (record.sortKey?.length ?? 0)
    : 0;

/** Builds the SQL equivalent of `getRecordSize` for a row of `table`. */
export const buildRecordSizeSql = table =>
  table === 'entries'
    ? `${RECORD_OVERHEAD_BYTES} + octet_length(text) + octet_length(sort_key)`
    : `${RECORD_OVERHEAD_BYTES}`;
