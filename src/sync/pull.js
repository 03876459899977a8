import {
  applyStagedRows,
  commitStagedCursor,
  countStagedRows,
  readStagedRows,
  restartPull,
  stagePage,
} from '../database/sync_staging';
import {readSyncState} from '../database/sync_state';
import {countRecords} from './SyncApi';

// Bounds how long one transaction can delay autosave.
const APPLY_BATCH_SIZE = 500;
const MAX_EVENT_ENTRY_COUNT = 1000;

/** Stages the pages after the saved position, which survives an interruption, up to the last. */
async function stagePages(session, onProgress) {
  const {api, database} = session;
  let progress = null;
  for (;;) {
    const state = await readSyncState(database);
    const since = state.stagedCursor ?? state.cursor;
    const page = await api.pullPage(since, {count: progress === null});
    await session.verifyEpoch(page.epoch);
    if (page.nextCursor < since) {
      // A backup was restored without a new epoch.
      await session.handleServerReset();
    }
    const hasMissedTombstones =
      since > 0 &&
      since < page.purgeCursor &&
      page.purgeCursor !== state.stagedPurgeCursor;
    if (hasMissedTombstones) {
      await restartPull(database);
      progress = null;
      continue;
    }
    await stagePage(database, page, {
      isFullPull: since === 0 || state.stagedPurgeCursor !== null,
    });
    if (!page.hasMore) {
      return;
    }
    progress = {
      phase: 'pull',
      completedCount:
        (progress?.completedCount ?? 0) + countRecords(page.records),
      totalCount: progress?.totalCount ?? page.totalCount,
    };
    onProgress(progress);
  }
}

function listChangedEntryIds({tableName, recordId, record, ...row}) {
  if (tableName === 'entries') {
    return record?.versionId === row.localVersionId ? [] : [recordId];
  }
  return [record?.entryId, row.localEntryId].filter(Boolean);
}

/** Publishes and removes the changes of every note of `entryIdsByNote` but `incompleteNoteId`. */
function publishChanges(repository, entryIdsByNote, incompleteNoteId) {
  const noteIds = [...entryIdsByNote.keys()].filter(
    noteId => noteId !== incompleteNoteId,
  );
  const entryIds = noteIds.flatMap(noteId => [...entryIdsByNote.get(noteId)]);
  noteIds.forEach(noteId => entryIdsByNote.delete(noteId));
  if (noteIds.length > 0) {
    repository.publishChange({
      source: 'sync',
      noteIds,
      entryIds: entryIds.length > MAX_EVENT_ENTRY_COUNT ? null : entryIds,
    });
  }
}

/** Applies the staged rows in bounded transactions, and announces a note once it is complete. */
async function applyStagedPages(session, onProgress) {
  const {database, imageFiles, repository} = session;
  const totalCount = await countStagedRows(database);
  const entryIdsByNote = new Map();
  try {
    for (let index = 0; index < totalCount; index += APPLY_BATCH_SIZE) {
      if (totalCount > APPLY_BATCH_SIZE) {
        onProgress({phase: 'apply', completedCount: index, totalCount});
      }
      const rows = await readStagedRows(database, APPLY_BATCH_SIZE);
      if (!(await repository.flush())) {
        throw new Error('Pending autosave changes could not be written');
      }
      const releasedPaths = await applyStagedRows(database, rows);
      for (const row of rows) {
        const entryIds = entryIdsByNote.get(row.noteId) ?? new Set();
        listChangedEntryIds(row).forEach(entryId => entryIds.add(entryId));
        entryIdsByNote.set(row.noteId, entryIds);
      }
      if (releasedPaths.length > 0) {
        await imageFiles.removeImages(releasedPaths);
      }
      if (rows.length === APPLY_BATCH_SIZE) {
        publishChanges(repository, entryIdsByNote, rows.at(-1).noteId);
      }
    }
  } finally {
    publishChanges(repository, entryIdsByNote);
  }
}

/** Fetches and applies every change after the saved cursor. Resolves to the new cursor. */
export async function pullChanges(session, onProgress) {
  await stagePages(session, onProgress);
  await applyStagedPages(session, onProgress);
  return commitStagedCursor(session.database);
}
