import {restartPull, stagePage} from '../database/sync_staging';
import {readSyncState} from '../database/sync_state';
import {applyChanges, applyStagedChanges} from './apply';

function listChanges(records) {
  return Object.entries(records).flatMap(([tableName, tableRecords]) =>
    tableRecords.map(record => ({
      tableName,
      recordId: record.id,
      noteId: record.noteId ?? record.id,
      record,
    })),
  );
}

/** Fetches the page after the saved position. If tombstones were purged before it, restarts at 0. */
async function fetchNextPage(session, {count}) {
  const {api, database} = session;
  const {cursor, stagedCursor, stagedPurgeCursor} =
    await readSyncState(database);
  const since = stagedCursor ?? cursor;
  const page = await api.pullPage(since, {count});
  await session.verifyEpoch(page.epoch);
  await session.verifyCursor(since, page.nextCursor);
  const hasMissedTombstones =
    since > 0 &&
    since < page.purgeCursor &&
    page.purgeCursor !== stagedPurgeCursor;
  if (hasMissedTombstones) {
    await restartPull(database);
    return fetchNextPage(session, {count: true});
  }
  return {
    ...page,
    changes: listChanges(page.records),
    isFirstPage: stagedCursor === null,
    isFullPull: since === 0 || stagedPurgeCursor !== null,
  };
}

/**
 * Fetches and applies every change after the saved cursor, and resolves to the new cursor. A
 * merge can span pages, so a pull of several pages is staged in full first.
 */
export async function pullChanges(session, onProgress) {
  let page = await fetchNextPage(session, {count: true});
  const fitsOneTransaction =
    page.isFirstPage && !page.isFullPull && !page.hasMore;
  if (fitsOneTransaction) {
    await applyChanges(session, page.changes, page.nextCursor);
    return page.nextCursor;
  }

  let progress;
  await stagePage(session.database, page);
  while (page.hasMore) {
    if (page.totalCount !== undefined) {
      progress = {
        phase: 'pull',
        completedCount: 0,
        totalCount: page.totalCount,
      };
    }
    progress.completedCount += page.changes.length;
    onProgress({...progress});
    page = await fetchNextPage(session, {count: false});
    await stagePage(session.database, page);
  }
  await applyStagedChanges(session, page.nextCursor, onProgress);
  return page.nextCursor;
}
