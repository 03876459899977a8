import {saveLastSyncAt} from '../database/sync_state';
import {pullChanges} from './pull';
import {pushOutbox} from './push';
import {ServerResetError} from './SyncSession';

async function pushAndPull(session, onProgress) {
  await session.claimDatabase();
  const {currentCursor, resumeAt} = await pushOutbox(session, onProgress);
  const cursor = currentCursor ?? (await pullChanges(session, onProgress));
  await saveLastSyncAt(session.database, Date.now());
  return {cursor, resumeAt};
}

/**
 * Pushes, then pulls. Work of several batches calls `onProgress({phase, completedCount,
 * totalCount})`. Resolves to the saved `cursor` and to the `resumeAt` of `pushOutbox`.
 */
export async function syncRecords(session, onProgress) {
  try {
    return await pushAndPull(session, onProgress);
  } catch (error) {
    if (error instanceof ServerResetError) {
      return pushAndPull(session, onProgress);
    }
    throw error;
  }
}
