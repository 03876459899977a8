import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {mapTables, SYNC_TABLES} from '../../../common/sync_schemas.js';
import {BASE_TIME} from '../../support/records.js';

export const buildNote = fields => ({
  id: randomUUID(),
  createdAt: BASE_TIME,
  updatedAt: BASE_TIME,
  deletedAt: null,
  deletionReason: null,
  deletionBatchId: null,
  rev: 1,
  versionId: 'origin:1',
  baseVersionId: null,
  ...fields,
});

export const buildEntry = (note, fields) =>
  buildNote({
    noteId: note.id,
    text: 'original',
    tzOffsetMin: -480,
    sortKey: 'h0V7pQx3ka9Zt',
    conflictSourceId: null,
    ...fields,
  });

export const buildImage = (entry, fields) =>
  buildNote({entryId: entry.id, width: 64, height: 48, bytes: 300, ...fields});

/** Returns the version that the instance `instanceId` creates by editing `record`. */
export const editRecord = (record, instanceId, fields) => ({
  ...record,
  updatedAt: record.updatedAt + 1,
  rev: record.rev + 1,
  versionId: `${instanceId}:${record.rev + 1}`,
  baseVersionId: record.versionId,
  ...fields,
});

export const deleteRecord = (record, instanceId, fields) =>
  editRecord(record, instanceId, {
    deletedAt: BASE_TIME,
    deletionReason: 'user',
    deletionBatchId: randomUUID(),
    ...fields,
  });

/** Returns a sharp pipeline that produces a JPEG image. */
export const createJpeg = ({
  width = 64,
  height = 48,
  background = 'teal',
} = {}) => sharp({create: {width, height, channels: 3, background}}).jpeg();

/** Adds the sync and image calls to `user`, which has `sendRequest(method, path, options)`. */
export function addSyncCalls(user) {
  async function readBody(...request) {
    const {status, body} = await user.sendRequest(...request);
    assert.equal(status, 200, body?.message);
    return body;
  }

  const pushRecords = (records, parents) =>
    readBody('POST', '/sync/push', {json: {records, parents}});
  const pullPage = query =>
    readBody('GET', `/sync/pull?${new URLSearchParams(query)}`);

  return Object.assign(user, {
    pushRecords,
    pullPage,
    async pullRecords(since = 0) {
      const records = mapTables(() => []);
      for (let page = {nextCursor: since, hasMore: true}; page.hasMore;) {
        page = await pullPage({since: page.nextCursor});
        for (const table of SYNC_TABLES) {
          records[table].push(...page.records[table]);
        }
      }
      return records;
    },
    /** Pushes a note that has one entry with one image. */
    async pushNote() {
      const note = buildNote();
      const entry = buildEntry(note);
      const image = buildImage(entry);
      const response = await pushRecords({
        notes: [note],
        entries: [entry],
        images: [image],
      });
      return {note, entry, image, response, cursor: response.latestCursor};
    },
    uploadImage: (imageId, body) =>
      user.sendRequest('PUT', `/images/${imageId}`, {
        body,
        headers: {'content-type': 'image/jpeg'},
      }),
    downloadImage: imageId => user.sendRequest('GET', `/images/${imageId}`),
  });
}
