import {ApiError, NetworkError} from '../api/ApiClient';
import {clearUploadRejections} from '../database/sync_images';
import {ChangeStream} from './ChangeStream';
import {syncRecords} from './cycle';
import {transferImages} from './image_transfer';
import {RetryLoop} from './RetryLoop';
import {SyncSession} from './SyncSession';

// A shorter run is not reported, so the status does not flicker while the user types.
const SLOW_RUN_THRESHOLD_MS = 1000;

function classifyFailure(error) {
  const isServerUnavailable =
    error instanceof NetworkError ||
    (error instanceof ApiError &&
      (error.status >= 500 || error.status === 429));
  return isServerUnavailable ? 'offline' : 'error';
}

/**
 * Syncs one database with one user's account, from construction until `stop`. Records, image
 * uploads and image downloads each have a loop, so a photo never delays text.
 *
 * It calls `onActivity({isSyncing, progress, failure})` when one of them may have changed,
 * `onOutboxChange()` when the pending count may have, and `onForbidden()` on status 403.
 */
export class SyncEngine {
  #abortController = new AbortController();
  #states = {records: {}, upload: {}, download: {}};
  #loops;
  #session;
  #stream;
  #callbacks;
  #cursor = 0;
  #resumeTimer = null;
  #shouldRetryRejections = true;

  constructor({client, token, userId, repository, ...callbacks}) {
    const {signal} = this.#abortController;
    this.#callbacks = callbacks;
    this.#session = new SyncSession({client, userId, repository, signal});
    const createLoop = (name, task) =>
      new RetryLoop(() => this.#runReportedTask(name, task), signal);
    this.#loops = {
      records: createLoop('records', onProgress =>
        this.#syncRecords(onProgress),
      ),
      upload: createLoop('upload', onProgress =>
        this.#uploadImages(onProgress),
      ),
      download: createLoop('download', onProgress =>
        transferImages(this.#session, 'download', onProgress),
      ),
    };
    this.#stream = new ChangeStream({
      baseUrl: client.baseUrl,
      token,
      onChange: cursor => this.#handleRemoteChange(cursor),
      // The cycle finds the cause, and replaces the stream where a proxy blocks it.
      onDisconnect: () => this.requestSync(),
    });
    this.reconnect();
  }

  /** Starts a cycle, unless backoff is in progress. */
  requestSync() {
    this.#loops.records.requestRun();
  }

  /** Reopens the stream and starts a cycle, even during backoff. */
  reconnect() {
    this.#stream.connect();
    this.#forceRuns();
  }

  /** Also retries rejected images. Resolves to whether every request of the upload succeeded. */
  syncNow() {
    this.#shouldRetryRejections = true;
    return this.#forceRuns();
  }

  /** Aborts all requests. Resolves once nothing uses the database any more. */
  async stop() {
    this.#abortController.abort();
    this.#stream.close();
    await Promise.all(
      Object.values(this.#loops).map(loop => loop.waitUntilIdle()),
    );
    clearTimeout(this.#resumeTimer);
  }

  async #forceRuns() {
    const {records, upload, download} = this.#loops;
    if (!(await records.requestRun({force: true}))) {
      return false;
    }
    download.requestRun({force: true});
    return upload.requestRun({force: true});
  }

  async #handleRemoteChange(cursor) {
    const {records} = this.#loops;
    // The event of this device's own push can arrive before the response.
    await records.waitUntilIdle();
    if (cursor === null || cursor > this.#cursor) {
      // A new connection shows that the server is reachable again.
      records.requestRun({force: cursor === null});
    }
  }

  async #syncRecords(onProgress) {
    const hadFailed = Boolean(this.#states.records.failure);
    const {cursor, resumeAt} = await syncRecords(this.#session, onProgress);
    this.#cursor = cursor;
    clearTimeout(this.#resumeTimer);
    if (resumeAt !== null) {
      this.#resumeTimer = setTimeout(
        () => this.requestSync(),
        resumeAt - Date.now(),
      );
    }
    if (hadFailed) {
      this.#stream.skipBackoff();
    }
    this.#loops.upload.requestRun({force: hadFailed});
    this.#loops.download.requestRun({force: hadFailed});
  }

  async #uploadImages(onProgress) {
    if (this.#shouldRetryRejections) {
      this.#shouldRetryRejections = false;
      await clearUploadRejections(this.#session.database);
    }
    await transferImages(this.#session, 'upload', onProgress);
  }

  async #runReportedTask(name, task) {
    const timer = setTimeout(
      () => this.#updateState(name, {isSyncing: true}),
      SLOW_RUN_THRESHOLD_MS,
    );
    let failure = null;
    try {
      await task(progress => this.#updateState(name, {progress}));
    } catch (error) {
      failure = classifyFailure(error);
      if (error.status === 403) {
        this.#callbacks.onForbidden();
      }
      throw error;
    } finally {
      clearTimeout(timer);
      this.#updateState(name, {isSyncing: false, progress: null, failure});
    }
  }

  #updateState(name, changes) {
    if (this.#session.signal.aborted) {
      return;
    }
    const state = Object.assign(this.#states[name], changes);
    if (state.progress?.completedCount > 0) {
      state.failure = null;
    }
    const states = Object.values(this.#states);
    const slowStates = states.filter(({isSyncing}) => isSyncing);
    this.#callbacks.onActivity({
      isSyncing: slowStates.length > 0,
      progress: slowStates.find(({progress}) => progress)?.progress ?? null,
      failure: states.find(({failure}) => failure)?.failure ?? null,
    });
    if (name !== 'download') {
      this.#callbacks.onOutboxChange();
    }
  }
}
