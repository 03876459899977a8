import {observable, runInAction} from 'mobx';

const YIELD_INTERVAL_MS = 50;
const ITEMS_PER_STEP = 100;

/** Browsers throttle the timers of a hidden tab, but not its messages. Phones have timers only. */
function yieldToEventLoop() {
  return new Promise(resolve => {
    if (!globalThis.MessageChannel) {
      setTimeout(resolve, 0);
      return;
    }
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

export class TaskCancelledError extends Error {
  name = 'TaskCancelledError';
}

/** The progress and cancellation state of work that runs in steps on the JavaScript thread. */
export class LongTask {
  #progress = observable.box({label: '', fraction: 0}, {deep: false});
  #phase = {label: '', total: 0, start: 0, end: 0};
  #completedAmount = 0;
  #isCancelled = false;
  #lastYieldTime = performance.now();

  /** Observable `{label, fraction}`. */
  get progress() {
    return this.#progress.get();
  }

  /** Starts a phase of `total` work units, during which the fraction rises to `end`. */
  startPhase(label, total, end = 1) {
    this.#phase = {label, total, start: this.#phase.end, end};
    this.#completedAmount = 0;
    this.#publishProgress();
  }

  /** Records `amount` units of work and lets input events run. Rejects after `cancel`. */
  async advance(amount = 0) {
    this.#completedAmount += amount;
    if (performance.now() - this.#lastYieldTime >= YIELD_INTERVAL_MS) {
      this.#publishProgress();
      await yieldToEventLoop();
      this.#lastYieldTime = performance.now();
    }
    if (this.#isCancelled) {
      throw new TaskCancelledError('The task was cancelled');
    }
  }

  /** Calls the synchronous `visitItem(item, index)` for `items`, which count one unit each. */
  async forEach(items, visitItem) {
    for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
      const end = Math.min(items.length, start + ITEMS_PER_STEP);
      for (let index = start; index < end; index++) {
        visitItem(items[index], index);
      }
      await this.advance(end - start);
    }
  }

  cancel() {
    this.#isCancelled = true;
  }

  #publishProgress() {
    const {label, total, start, end} = this.#phase;
    const phaseFraction = Math.min(1, this.#completedAmount / (total || 1));
    const fraction = start + (end - start) * phaseFraction;
    runInAction(() => this.#progress.set({label, fraction}));
  }
}
