import {HttpError} from '../http/HttpError.js';
import {lockCursors, publishCursor} from '../sync/cursors.js';
import {getNextCursor} from '../sync/push_plan.js';
import {readRecordsByIds} from '../sync/records.js';

export const IMAGE_QUOTA_BYTES = 10_000_000_000;

const createNotFoundError = () =>
  new HttpError(404, 'not_found', 'No image has this id');

/** Tells whether the server lacks the bytes of an image. Fails with 404 if it has no record. */
export async function isUploadRequired(client, userId, imageId) {
  const images = await readRecordsByIds(client, userId, 'images', [imageId]);
  if (!images.has(imageId)) {
    throw createNotFoundError();
  }
  return images.get(imageId).uploadRequired;
}

/** Stores `data` unless the image already has bytes, and makes other devices pull its record. */
export function storeImageFile(server, userId, imageId, data) {
  return server.runTransaction(async client => {
    const {latestCursor, imageByteCount} = await lockCursors(client, userId);
    if (!(await isUploadRequired(client, userId, imageId))) {
      return;
    }
    if (imageByteCount + data.length > IMAGE_QUOTA_BYTES) {
      throw new HttpError(
        413,
        'quota_exceeded',
        `The account's images would exceed ${IMAGE_QUOTA_BYTES} bytes`,
      );
    }
    const cursor = getNextCursor(latestCursor, Date.now());
    await client.query('INSERT INTO image_files VALUES ($1, $2, $3)', [
      userId,
      imageId,
      data,
    ]);
    await client.query(
      'UPDATE images SET server_updated_at = $3 WHERE user_id = $1 AND id = $2',
      [userId, imageId, cursor],
    );
    await publishCursor(server, client, userId, cursor);
  });
}

export async function readImageFile(client, userId, imageId) {
  const {rows} = await client.query(
    'SELECT data FROM image_files WHERE user_id = $1 AND id = $2',
    [userId, imageId],
  );
  if (rows.length === 0) {
    throw createNotFoundError();
  }
  return rows[0].data;
}

export async function deleteImageFiles(client, userId, imageIds) {
  if (imageIds.length > 0) {
    await client.query(
      'DELETE FROM image_files WHERE user_id = $1 AND id = ANY($2)',
      [userId, imageIds],
    );
  }
}
