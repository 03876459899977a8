import {observable, runInAction} from 'mobx';
import {RECORD_TABLES} from '../../database/local_writes';

// Their sum stays below the 300 ms bound, which leaves room for a late timer.
const AUTOSAVE_DELAY_MS = 240;
const WRITE_DEADLINE_MS = 40;
const RETRY_DELAY_MS = 1000;

/**
 * Holds the latest unsaved version of each record and passes them to `writeChanges`, one call
 * at a time. A record stays pending until a write that contains it succeeds. `onOverdue` is
 * called when a write fails or waits behind other database work.
 */
export class Autosave {
  #pendingRecords = new Map();
  #hasFailed = observable.box(false);
  #lastWrite = Promise.resolve(true);
  #timer = null;
  #writeChanges;
  #onOverdue;

  constructor({writeChanges, onOverdue}) {
    this.#onOverdue = onOverdue;
    this.#writeChanges = writeChanges;
  }

  /** Observable: true from a failed write until the next successful one. */
  get hasFailed() {
    return this.#hasFailed.get();
  }

  get pendingCount() {
    return this.#pendingRecords.size;
  }

  isPending(recordId) {
    return this.#pendingRecords.has(recordId);
  }

  getPendingChanges() {
    const changes = {notes: [], entries: [], images: []};
    for (const {table, record} of this.#pendingRecords.values()) {
      changes[table].push(record);
    }
    return changes;
  }

  queueChanges(changes) {
    for (const table of RECORD_TABLES) {
      for (const record of changes[table]) {
        this.#pendingRecords.set(record.id, {table, record});
      }
    }
    this.#scheduleFlush(AUTOSAVE_DELAY_MS);
  }

  /** Writes everything queued so far. Resolves to false if the write failed; never rejects. */
  flush() {
    clearTimeout(this.#timer);
    this.#timer = null;
    const deadlineTimer =
      this.pendingCount > 0
        ? setTimeout(this.#onOverdue, WRITE_DEADLINE_MS)
        : null;
    this.#lastWrite = this.#lastWrite.then(async () => {
      const isSaved = await this.#writePendingChanges();
      if (isSaved) {
        clearTimeout(deadlineTimer);
      }
      return isSaved;
    });
    return this.#lastWrite;
  }

  #scheduleFlush(delayMs) {
    this.#timer ??= setTimeout(() => this.flush(), delayMs);
  }

  async #writePendingChanges() {
    const writtenItems = [...this.#pendingRecords.values()];
    const acknowledgeWrite = () => {
      for (const item of writtenItems) {
        if (this.#pendingRecords.get(item.record.id) === item) {
          this.#pendingRecords.delete(item.record.id);
        }
      }
    };
    let isSaved = true;
    try {
      await this.#writeChanges(this.getPendingChanges(), acknowledgeWrite);
    } catch {
      isSaved = false;
      this.#scheduleFlush(RETRY_DELAY_MS);
    }
    runInAction(() => this.#hasFailed.set(!isSaved));
    return isSaved;
  }
}
