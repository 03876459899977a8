import {randomBytes} from 'node:crypto';
import {getRangeTitle} from '../../common/snapshot.js';
import {HttpError} from '../http/HttpError.js';

/** Limits per account. Bytes count the snapshots and photos of all its links. */
const MAX_LINK_COUNT = 200;
export const MAX_LINK_BYTES = 500_000_000;

const LINK_ID_BYTES = 16;
const LINK_COLUMNS =
  'id, note_id AS "noteId", title, created_at AS "createdAt"';

async function queryRow(client, sql, params) {
  return (await client.query(sql, params)).rows[0];
}

async function requireLiveNote(client, userId, noteId) {
  const note = await queryRow(
    client,
    'SELECT FROM notes WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL',
    [userId, noteId],
  );
  if (!note) {
    throw new HttpError(
      404,
      'note_not_found',
      'body.noteId: The note is deleted or has not been pushed',
    );
  }
}

async function readImageByteCount(client, userId, imageIds) {
  const {imageCount, byteCount} = await queryRow(
    client,
    `SELECT count(*) AS "imageCount", coalesce(sum(octet_length(data)), 0) AS "byteCount"
     FROM image_files WHERE user_id = $1 AND id = ANY($2)`,
    [userId, imageIds],
  );
  if (imageCount < imageIds.length) {
    throw new HttpError(
      409,
      'images_not_uploaded',
      `body.snapshot: ${imageIds.length - imageCount} of ${imageIds.length} images have not been uploaded`,
    );
  }
  return byteCount;
}

async function requireQuota(client, userId, addedByteCount) {
  const {linkCount, byteCount} = await queryRow(
    client,
    `SELECT count(*) AS "linkCount", coalesce(sum(byte_count), 0)::bigint AS "byteCount"
     FROM share_links WHERE user_id = $1`,
    [userId],
  );
  if (
    linkCount >= MAX_LINK_COUNT ||
    byteCount + addedByteCount > MAX_LINK_BYTES
  ) {
    throw new HttpError(
      409,
      'link_quota_exceeded',
      `An account holds at most ${MAX_LINK_COUNT} links and ${MAX_LINK_BYTES} bytes in them`,
    );
  }
}

/** Stores `snapshot` and copies of its photos under a new id. `client` must be in a transaction. */
export async function insertLink(client, userId, {noteId, snapshot}) {
  // A push takes the same lock, so the note cannot be deleted before this transaction commits.
  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
  await requireLiveNote(client, userId, noteId);
  const imageIds = [
    ...new Set(
      snapshot.entries.flatMap(({images}) => images.map(({id}) => id)),
    ),
  ];
  const json = JSON.stringify(snapshot);
  const byteCount =
    Buffer.byteLength(json) +
    (await readImageByteCount(client, userId, imageIds));
  await requireQuota(client, userId, byteCount);

  const title = getRangeTitle(snapshot.entries);
  const linkId = randomBytes(LINK_ID_BYTES).toString('base64url');
  const link = await queryRow(
    client,
    `INSERT INTO share_links (id, user_id, note_id, title, snapshot, byte_count, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${LINK_COLUMNS}`,
    [linkId, userId, noteId, title, json, byteCount, Date.now()],
  );
  await client.query(
    `INSERT INTO share_link_images (link_id, image_id, data)
     SELECT $1, id, data FROM image_files WHERE user_id = $2 AND id = ANY($3)`,
    [linkId, userId, imageIds],
  );
  return link;
}

export async function listLinks(client, userId) {
  const {rows} = await client.query(
    `SELECT ${LINK_COLUMNS} FROM share_links WHERE user_id = $1 ORDER BY created_at DESC, id`,
    [userId],
  );
  return rows;
}

export const deleteLink = (client, userId, linkId) =>
  client.query('DELETE FROM share_links WHERE user_id = $1 AND id = $2', [
    userId,
    linkId,
  ]);

/** Reads `{userId, title, snapshot}`, or undefined. */
export const readLink = (client, {id}) =>
  queryRow(
    client,
    'SELECT user_id AS "userId", title, snapshot FROM share_links WHERE id = $1',
    [id],
  );

/** Reads `{userId, data}`, or undefined. */
export const readLinkImage = (client, {id, imageId}) =>
  queryRow(
    client,
    `SELECT user_id AS "userId", data FROM share_links JOIN share_link_images ON link_id = id
     WHERE id = $1 AND image_id = $2`,
    [id, imageId],
  );
