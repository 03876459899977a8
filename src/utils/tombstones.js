import {createId} from './ids';

/** Fields that turn a tombstone back into a live record. */
export const LIVE_FIELDS = {
  deletedAt: null,
  deletionReason: null,
  deletionBatchId: null,
  conflictSourceId: null,
};

/**
 * Returns the fields that all tombstones of one action share.
 * `deletionReason` is `user`, `merge`, `empty`, `conflict` or `permanent`.
 */
export function createTombstoneFields(deletionReason) {
  return {deletedAt: Date.now(), deletionReason, deletionBatchId: createId()};
}

/** Returns a copy of `{notes, entries, images}` with `fields` assigned to every record. */
export function assignFields(recordsByTable, fields) {
  return Object.fromEntries(
    Object.entries(recordsByTable).map(([table, records]) => [
      table,
      records.map(record => ({...record, ...fields})),
    ]),
  );
}
