import {UNDO_TIMEOUT_MS} from '../../common/limits';
import {
  MAX_PUSH_RECORD_COUNTS,
  SYNC_TABLES,
  takeWithinTextLimit,
} from '../../common/sync_schemas';
import {
  acknowledgePush,
  countOutboxRows,
  incrementPushAttempts,
  readOutboxRecords,
  readParentRecords,
} from '../database/sync_outbox';
import {createId} from '../utils/ids';
import {countRecords} from './SyncApi';

/** Pushing a note's deletion revokes its share links, so it waits until Undo has expired. */
const NOTE_DELETION_DELAY_MS = UNDO_TIMEOUT_MS + 1000;

async function readBatch(database, cycleId) {
  const {records, firstDeferredAt} = await readOutboxRecords(database, {
    limits: MAX_PUSH_RECORD_COUNTS,
    cycleId,
    deferredRange: {
      start: Date.now() - NOTE_DELETION_DELAY_MS,
      end: Date.now() + NOTE_DELETION_DELAY_MS,
    },
  });
  const entries = takeWithinTextLimit(records.entries, ({text}) => text);
  return {
    records: {...records, entries},
    firstDeferredAt,
    hasMore:
      entries.length < records.entries.length ||
      SYNC_TABLES.some(
        table => records[table].length === MAX_PUSH_RECORD_COUNTS[table],
      ),
  };
}

/** Resolves to the saved cursor if no change remains to be pulled, otherwise to null. */
async function pushBatch(session, records, cycleId) {
  const {api, database} = session;
  const parents = await readParentRecords(database, records);
  let response;
  try {
    response = await api.pushRecords(records, parents);
  } catch (error) {
    await incrementPushAttempts(database, records);
    throw error;
  }
  await session.verifyEpoch(response.epoch);
  const {cursor} = await acknowledgePush(database, {
    records,
    response,
    cycleId,
  });
  if (cursor === response.latestCursor) {
    return cursor;
  }
  await session.verifyCursor(cursor, response.previousCursor);
  return null;
}

/**
 * Pushes the outbox in batches. Resolves to `currentCursor`, which is null unless the last
 * response shows that nothing remains to be pulled, and to `resumeAt`, the time at which a
 * deferred deletion becomes due, or null.
 */
export async function pushOutbox(session, onProgress) {
  const cycleId = createId();
  let completedCount = 0;
  let totalCount = null;
  let currentCursor = null;
  let batch;
  do {
    batch = await readBatch(session.database, cycleId);
    if (batch.hasMore) {
      totalCount ??= await countOutboxRows(session.database);
    }
    if (totalCount !== null) {
      onProgress({phase: 'push', completedCount, totalCount});
    }
    if (countRecords(batch.records) > 0) {
      currentCursor = await pushBatch(session, batch.records, cycleId);
      completedCount += countRecords(batch.records);
    }
  } while (batch.hasMore);
  const {firstDeferredAt} = batch;
  return {
    currentCursor,
    resumeAt: firstDeferredAt && firstDeferredAt + NOTE_DELETION_DELAY_MS,
  };
}
