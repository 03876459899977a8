// Both conditions equal those of the partial indexes on `images`.
export const AWAITS_UPLOAD_SQL =
  "localPath IS NOT NULL AND remoteState <> 'synced' AND deletionReason IS NOT 'permanent'";
const AWAITS_DOWNLOAD_SQL =
  "localPath IS NULL AND remoteState = 'synced' AND deletionReason IS NOT 'permanent'";

const TRANSFER_CONDITIONS = {
  // The server accepts bytes only after their record.
  upload: `${AWAITS_UPLOAD_SQL} AND serverUpdatedAt IS NOT NULL AND uploadRejection IS NULL`,
  download: AWAITS_DOWNLOAD_SQL,
};

const buildTransferSource = direction =>
  `images INDEXED BY images_to_${direction} WHERE ${TRANSFER_CONDITIONS[direction]}`;

/** Reads images to transfer in `direction` (`upload` or `download`): live first, newest first. */
export function readImagesToTransfer(database, direction, limit) {
  return database.executeQuery(
    `SELECT id, localPath FROM ${buildTransferSource(direction)}
      ORDER BY deletedAt, createdAt DESC LIMIT ?`,
    [limit],
  );
}

export async function countImagesToTransfer(database, direction) {
  const [{imageCount}] = await database.executeQuery(
    `SELECT count(*) AS imageCount FROM ${buildTransferSource(direction)}`,
  );
  return imageCount;
}

export function markUploadStarted(database, imageId) {
  return database.executeBatch([
    {
      sql: "UPDATE images SET remoteState = 'uploading' WHERE id = ?",
      params: [imageId],
    },
  ]);
}

/** Stores the outcome of an upload, unless a push or pull has set `remoteState` meanwhile. */
export function markUploadFinished(
  database,
  imageId,
  {remoteState, rejection = null},
) {
  return database.executeBatch([
    {
      sql: `UPDATE images SET remoteState = ?, uploadRejection = ?
        WHERE id = ? AND remoteState = 'uploading'`,
      params: [remoteState, rejection, imageId],
    },
  ]);
}

export function clearUploadRejections(database) {
  return database.executeBatch([
    {
      sql: `UPDATE images SET uploadRejection = NULL
        WHERE ${AWAITS_UPLOAD_SQL} AND uploadRejection IS NOT NULL`,
    },
  ]);
}

/** Queues the record again, so that its push result tells whether the server has the bytes. */
export function requeueImage(database, imageId) {
  return database.executeBatch([
    {
      sql: "UPDATE images SET dirty = 1, serverUpdatedAt = NULL, remoteState = 'local' WHERE id = ?",
      params: [imageId],
    },
  ]);
}

/** Resolves to `{entryId, noteId}`, or `undefined` if the image was deleted for good meanwhile. */
export async function saveDownloadedPath(database, imageId, localPath) {
  const [[row]] = await database.executeBatch([
    {
      sql: `UPDATE images SET localPath = ? WHERE id = ? AND deletionReason IS NOT 'permanent'
        RETURNING entryId, (SELECT noteId FROM entries WHERE entries.id = entryId) AS noteId`,
      params: [localPath, imageId],
    },
  ]);
  return row;
}
