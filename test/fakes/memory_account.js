import {randomUUID} from 'node:crypto';
import {cloneDeep} from 'es-toolkit';
import {isPermanentlyDeleted} from '../../common/conflicts.js';
import {TOMBSTONE_RETENTION_DAYS} from '../../common/limits.js';
import {mapTables, SYNC_TABLES} from '../../common/sync_schemas.js';
import {DAY_MS} from '../../common/time.js';
import {buildPullPage} from '../../server/sync/pull_page.js';
import {
  getNextCursor,
  parsePush,
  planPush,
} from '../../server/sync/push_plan.js';
import {createEmitter} from '../../src/utils/emitter.js';

/** One user's data in the in-memory server, which keeps no quota. */
export class MemoryAccount {
  userId = randomUUID();
  epoch = randomUUID();
  /** Emits the latest cursor after each change. */
  changes = createEmitter();
  data = {
    records: mapTables(() => new Map()),
    imageFiles: new Map(),
    latestCursor: 0,
    purgeCursor: 0,
  };

  constructor({email, isPro}) {
    Object.assign(this, {email, isPro});
  }

  getProfile() {
    const {userId, email, epoch, isPro} = this;
    return {userId, email, epoch, proActive: isPro, proExpiresAt: null};
  }

  storePush(body, now) {
    const {records, imageFiles, latestCursor} = this.data;
    const plan = planPush(parsePush(body), {
      storedRecords: records,
      previousCursor: latestCursor,
      recordByteCount: 0,
      now,
    });
    for (const table of SYNC_TABLES) {
      plan.records[table].forEach(item => records[table].set(item.id, item));
    }
    plan.copies
      .filter(({id}) => !records.entries.has(id))
      .forEach(copy => records.entries.set(copy.id, copy));
    plan.records.images
      .filter(isPermanentlyDeleted)
      .forEach(({id}) => imageFiles.delete(id));
    this.#publishCursor(plan.response.latestCursor);
    return {epoch: this.epoch, ...plan.response};
  }

  readPullPage({since, limit, count}) {
    const {records, latestCursor, purgeCursor} = this.data;
    const changes = mapTables(table =>
      [...records[table].values()]
        .filter(record => record.serverUpdatedAt > since)
        .sort((left, right) => left.serverUpdatedAt - right.serverUpdatedAt),
    );
    changes.images = changes.images.map(image => ({
      ...image,
      noteId: records.entries.get(image.entryId).noteId,
    }));
    const page = buildPullPage(changes, {limit, latestCursor});
    const totalCount =
      count && page.hasMore ? Object.values(changes).flat().length : undefined;
    return {epoch: this.epoch, purgeCursor, totalCount, ...page};
  }

  storeImageFile(image, bytes, now) {
    this.data.imageFiles.set(image.id, bytes);
    image.uploadRequired = false;
    image.serverUpdatedAt = getNextCursor(this.data.latestCursor, now);
    this.#publishCursor(image.serverUpdatedAt);
  }

  purgeTombstones(now) {
    const {notes, entries, images} = this.data.records;
    const purgeTable = (records, parentIds) => {
      for (const {id, ...record} of records.values()) {
        const isPurgeable =
          record.deletedAt !== null &&
          record.serverUpdatedAt <= now - TOMBSTONE_RETENTION_DAYS * DAY_MS &&
          !record.conflictSourceId &&
          !parentIds.includes(id);
        if (isPurgeable) {
          records.delete(id);
          this.data.imageFiles.delete(id);
          this.data.purgeCursor = Math.max(
            this.data.purgeCursor,
            record.serverUpdatedAt,
          );
        }
      }
    };
    const listValues = (records, field) =>
      [...records.values()].map(record => record[field]);
    purgeTable(images, []);
    purgeTable(entries, listValues(images, 'entryId'));
    purgeTable(notes, listValues(entries, 'noteId'));
  }

  createBackup() {
    return cloneDeep(this.data);
  }

  restoreBackup(backup, {renewEpoch = true} = {}) {
    this.data = cloneDeep(backup);
    this.epoch = renewEpoch ? randomUUID() : this.epoch;
  }

  #publishCursor(cursor) {
    if (cursor > this.data.latestCursor) {
      this.data.latestCursor = cursor;
      this.changes.emit(cursor);
    }
  }
}
