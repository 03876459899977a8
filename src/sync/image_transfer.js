import {
  countImagesToTransfer,
  markUploadFinished,
  markUploadStarted,
  readImagesToTransfer,
  requeueImage,
  saveDownloadedPath,
} from '../database/sync_images';

// With both directions, the stream and the records, this stays within a browser's six connections.
const CONCURRENT_TRANSFER_COUNT = 2;
// Statuses that concern one image, so the others can proceed.
const REJECTION_STATUSES = [400, 413, 415, 422];

async function uploadImage({api, database, imageFiles}, {id, localPath}) {
  const finishUpload = (remoteState, rejection) =>
    markUploadFinished(database, id, {remoteState, rejection});

  await markUploadStarted(database, id);
  let bytes;
  try {
    bytes = await imageFiles.readImage(localPath);
  } catch {
    return finishUpload('failed', 'unreadable_file');
  }
  try {
    await api.uploadImage(id, bytes);
  } catch (error) {
    if (error.code === 'not_found') {
      return requeueImage(database, id);
    }
    if (REJECTION_STATUSES.includes(error.status)) {
      return finishUpload('failed', error.code ?? 'invalid_image');
    }
    await finishUpload('failed');
    throw error;
  }
  return finishUpload('synced');
}

async function downloadImage({api, database, imageFiles, repository}, {id}) {
  let bytes;
  try {
    bytes = await api.downloadImage(id);
  } catch (error) {
    if (error.code === 'not_found') {
      return requeueImage(database, id);
    }
    throw error;
  }
  const localPath = await imageFiles.writeImage(id, bytes);
  const image = await saveDownloadedPath(database, id, localPath);
  if (!image) {
    return imageFiles.removeImages([localPath]);
  }
  repository.publishChange({
    source: 'sync',
    noteIds: [image.noteId],
    entryIds: [image.entryId],
  });
}

const TRANSFER_FUNCTIONS = {upload: uploadImage, download: downloadImage};

/** Transfers every image that waits in `direction`, which is `upload` or `download`. */
export async function transferImages(session, direction, onProgress) {
  const {database} = session;
  let completedCount = 0;
  let totalCount = 0;
  for (;;) {
    const images = await readImagesToTransfer(
      database,
      direction,
      CONCURRENT_TRANSFER_COUNT,
    );
    if (images.length === 0) {
      return;
    }
    if (completedCount + images.length > totalCount) {
      totalCount =
        completedCount + (await countImagesToTransfer(database, direction));
    }
    onProgress({phase: direction, completedCount, totalCount});
    // No transfer may outlive this function, so a failure waits for the others.
    const results = await Promise.allSettled(
      images.map(image => TRANSFER_FUNCTIONS[direction](session, image)),
    );
    const failure = results.find(({status}) => status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    completedCount += images.length;
  }
}
