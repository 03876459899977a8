import {noop} from 'es-toolkit/function/noop';
import {mapValues} from 'es-toolkit/object/mapValues';
import {
  countSelectedNotes,
  deleteRecords,
  readSelectedEntries,
  readSelectedNotes,
} from '../../database/account_records';
import {RecoveryLog} from '../repository/RecoveryLog';
import {Repository} from '../repository/Repository';

const MOVE_BATCH_SIZE = 500;

const getIds = records => records.map(({id}) => id);

/** Opens `databaseName`, which must not be the app's open database, for `task(repository)`. */
export async function runWithRepository(services, databaseName, task) {
  const repository = new Repository(services);
  await repository.open(databaseName);
  try {
    return await task(repository);
  } finally {
    await repository.close();
  }
}

/**
 * Moves the notes of `selection` from the repository `source` to `target`. Nothing is deleted
 * until everything is copied, so an interrupted move can be repeated.
 */
export async function moveNotes({
  source,
  target,
  selection,
  onProgress = noop,
}) {
  const {database, imageFiles} = target;
  const storedPaths = new Set(await source.imageFiles.listImages());

  function saveRecords(records) {
    if (target.database !== database) {
      throw new Error('The database of target was closed during the move');
    }
    return target.saveChanges(records, {preserveUpdatedAt: true});
  }

  async function copyImageFile({id, localPath}) {
    return storedPaths.has(localPath)
      ? imageFiles.writeImage(id, await source.imageFiles.readImage(localPath))
      : null;
  }

  const {entryCount} = await countSelectedNotes(source.database, selection);
  let processedCount = 0;
  // Each entry is processed twice. `entryCount` omits tombstones.
  function reportProgress({entries}) {
    processedCount += entries.length;
    onProgress(Math.min(processedCount / (2 * entryCount), 1));
  }

  const notes = await readSelectedNotes(source.database, selection);
  await saveRecords({notes});
  const copiedBatches = [];
  let afterLocalId = 0;
  while (afterLocalId !== undefined) {
    const records = await readSelectedEntries(source.database, selection, {
      afterLocalId,
      limit: MOVE_BATCH_SIZE,
    });
    copiedBatches.push({
      ids: mapValues(records, getIds),
      localPaths: records.images.flatMap(({localPath}) => localPath ?? []),
    });
    for (const image of records.images) {
      image.localPath = await copyImageFile(image);
    }
    await saveRecords(records);
    reportProgress(records);
    afterLocalId = records.entries.at(-1)?.localId;
  }

  for (const {ids, localPaths} of copiedBatches) {
    await deleteRecords(source.database, ids);
    await source.imageFiles.removeImages(localPaths);
    reportProgress(ids);
  }
  await deleteRecords(source.database, {notes: getIds(notes)});
}

/** Deletes a closed database with its image files and recovery logs. */
export async function deleteUserDatabase(services, databaseName) {
  const {databases, imageFiles, recoveryStorage} = services;
  new RecoveryLog({storage: recoveryStorage, databaseName}).removeLogs();
  const imageStore = imageFiles.openImageStore(databaseName);
  await imageStore.removeImages(await imageStore.listImages());
  await databases.deleteDatabase(databaseName);
}
