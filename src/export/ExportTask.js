import {delay} from 'es-toolkit/promise/delay';

/** One cancellable run of an export, and the owner of the resources that it acquires. */
export class ExportTask {
  isCancelled = false;
  #cleanups = [];
  #onProgress;

  constructor(onProgress) {
    this.#onProgress = onProgress;
  }

  /** Reports progress and lets the interface run. Rejects if the task has been cancelled. */
  async reportProgress(label, fraction) {
    this.throwIfCancelled();
    this.#onProgress({label, fraction});
    await delay(0);
    this.throwIfCancelled();
  }

  throwIfCancelled() {
    if (this.isCancelled) {
      throw new Error('The export task was cancelled');
    }
  }

  /** Runs `cleanup` on `cancel`, or at once if that has already been called. */
  addCleanup(cleanup) {
    this.#cleanups.push(cleanup);
    if (this.isCancelled) {
      this.cancel();
    }
  }

  cancel() {
    this.isCancelled = true;
    this.#cleanups.splice(0).forEach(cleanup => cleanup());
  }
}
