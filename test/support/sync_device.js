import {ApiClient} from '../../src/api/ApiClient';
import {readNoteEntries} from '../../src/database/entries';
import {readSyncSummary} from '../../src/database/sync_summary';
import {syncRecords} from '../../src/sync/cycle';
import {transferImages} from '../../src/sync/image_transfer';
import {SyncSession} from '../../src/sync/SyncSession';
import {createMemoryDevice} from '../fakes/memory_device';
import {MEMORY_SERVER_URL} from '../fakes/memory_server';
import {buildImage} from './records';

/** Returns bytes that start like a JPEG image and are unique to `imageId`. */
export const buildImageBytes = imageId =>
  Uint8Array.from([0xff, 0xd8, ...Buffer.from(imageId)]);

/** A device on the real repository and sync functions, which syncs only when a test tells it to. */
export class SyncDevice {
  #storage = createMemoryDevice();

  /** `account` is a response of `POST /auth/verify`. */
  static async open(account) {
    const device = Object.assign(new SyncDevice(), {account});
    await device.restart();
    return device;
  }

  /** Starts a new app instance on the same storage. */
  async restart() {
    const {repository, database} = await this.#storage.openRepository();
    const {token, userId} = this.account;
    this.abortController?.abort();
    this.abortController = new AbortController();
    this.repository = repository;
    this.database = database;
    this.session = new SyncSession({
      client: new ApiClient({baseUrl: MEMORY_SERVER_URL, token}),
      userId,
      repository,
      signal: this.abortController.signal,
    });
  }

  syncRecords(onProgress = () => {}) {
    return syncRecords(this.session, onProgress);
  }

  transferImages(direction) {
    return transferImages(this.session, direction, () => {});
  }

  async syncAll() {
    await this.syncRecords();
    await this.transferImages('upload');
    await this.transferImages('download');
  }

  readEntries(noteId) {
    return readNoteEntries(this.database, noteId);
  }

  async readTexts(noteId) {
    return (await this.readEntries(noteId)).map(({text}) => text);
  }

  readRows(table, condition = 'true') {
    return this.database.executeQuery(
      `SELECT * FROM ${table} WHERE ${condition}`,
    );
  }

  readSummary() {
    return readSyncSummary(this.database);
  }

  /** Saves the stored version of the record `id` with `fields` replaced. */
  async updateRecord(table, id, fields) {
    const [row] = await this.readRows(table, `id = '${id}'`);
    await this.repository.saveChanges({[table]: [{...row, ...fields}]});
  }

  async attachImage(entry) {
    const image = buildImage(entry);
    await this.repository.imageFiles.writeImage(
      image.id,
      buildImageBytes(image.id),
    );
    await this.repository.saveChanges({images: [image]});
    return image;
  }
}
