import {TOMBSTONE_RETENTION_DAYS} from '../../../common/limits';
import {DAY_MS} from '../../../common/time';
import {
  detachErasedImageFiles,
  findUnreferencedPaths,
  purgeTombstones,
} from '../../database/purge';

const PURGE_BATCH_SIZE = 500;
const ORPHAN_GRACE_PERIOD_MS = DAY_MS;

/** Returns the earliest `deletedAt` that is still restorable. */
export const getCutoffTime = () =>
  Date.now() - TOMBSTONE_RETENTION_DAYS * DAY_MS;

async function removeUnreferencedFiles({database, imageFiles}, localPaths) {
  if (localPaths.length > 0) {
    await imageFiles.removeImages(
      await findUnreferencedPaths(database, localPaths),
    );
  }
}

/** Removes the files of permanently deleted images. */
export async function removeErasedImageFiles(repository) {
  const localPaths = await detachErasedImageFiles(repository.database);
  await removeUnreferencedFiles(repository, localPaths);
}

/** Removes expired tombstones and their image files. */
export async function purgeExpiredRecords(repository, {isSignedIn, task}) {
  let result;
  do {
    await task.advance();
    result = await purgeTombstones(repository.database, {
      cutoffTime: getCutoffTime(),
      isSignedIn,
      limit: PURGE_BATCH_SIZE,
    });
    await removeUnreferencedFiles(repository, result.localPaths);
  } while (result.hasMore);
}

/**
 * Removes image files that have no row. A file is written before its row, possibly by another
 * tab, so it goes only if it was already unreferenced `ORPHAN_GRACE_PERIOD_MS` ago.
 * `firstSeenTimes` maps paths to that time; the result is its value for the next call.
 */
export async function sweepOrphanedFiles(repository, firstSeenTimes) {
  const now = Date.now();
  const orphanPaths = await findUnreferencedPaths(
    repository.database,
    await repository.imageFiles.listImages(),
  );
  const pendingPaths = repository
    .getPendingChanges()
    .images.map(image => image.localPath);
  const isDue = path =>
    firstSeenTimes[path] <= now - ORPHAN_GRACE_PERIOD_MS &&
    !pendingPaths.includes(path);
  await repository.imageFiles.removeImages(orphanPaths.filter(isDue));
  return Object.fromEntries(
    orphanPaths
      .filter(path => !isDue(path))
      .map(path => [path, firstSeenTimes[path] ?? now]),
  );
}
