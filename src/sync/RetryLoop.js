import {createTaskQueue} from '../utils/task_queue';

const MAX_BACKOFF_MS = 300_000;

/** Returns 2, 4, 8 ... 300 seconds, in milliseconds, for `failureCount` 1, 2, 3 ... */
export function getBackoffDelay(failureCount) {
  return Math.min(1000 * 2 ** failureCount, MAX_BACKOFF_MS);
}

/** Runs `runTask` on request, never overlapping, and repeats it with backoff while it fails. */
export class RetryLoop {
  #enqueueTask = createTaskQueue();
  #runTask;
  #signal;
  #queuedRun = null;
  #isForced = false;
  #failureCount = 0;
  #retryTimer = null;

  constructor(runTask, signal) {
    this.#runTask = runTask;
    this.#signal = signal;
    signal.addEventListener('abort', () => clearTimeout(this.#retryTimer));
  }

  /**
   * Requests a run that starts after this call, and resolves to whether it succeeded. During
   * backoff, only a request with `force` runs.
   */
  requestRun({force = false} = {}) {
    this.#isForced ||= force;
    this.#queuedRun ??= this.#enqueueTask(() => this.#executeRun());
    return this.#queuedRun;
  }

  /** Resolves once the runs requested so far have ended. */
  waitUntilIdle() {
    return this.#enqueueTask(() => {});
  }

  async #executeRun() {
    const isInBackoff = this.#failureCount > 0 && !this.#isForced;
    this.#queuedRun = null;
    this.#isForced = false;
    if (isInBackoff || this.#signal.aborted) {
      return false;
    }
    clearTimeout(this.#retryTimer);
    try {
      await this.#runTask();
      this.#failureCount = 0;
      return true;
    } catch (error) {
      this.#scheduleRetry(error.retryAfterMs ?? 0);
      return false;
    }
  }

  #scheduleRetry(retryAfterMs) {
    const delayMs = Math.max(
      getBackoffDelay(++this.#failureCount),
      Math.min(retryAfterMs, MAX_BACKOFF_MS),
    );
    if (!this.#signal.aborted) {
      this.#retryTimer = setTimeout(
        () => this.requestRun({force: true}),
        delayMs,
      );
    }
  }
}
