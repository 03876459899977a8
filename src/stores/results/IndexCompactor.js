import {runCompactionStep} from '../../database/search_compaction';
import {FeatureStore} from '../models/FeatureStore';

// A write adds a segment and restarts the merge, so compaction waits for a pause in writing.
const IDLE_DELAY_MS = 2000;

/** Removes the remains of permanently deleted text from the search index, in the background. */
export const IndexCompactor = FeatureStore.named('IndexCompactor').actions(
  self => {
    let timer = null;
    let lastRun = Promise.resolve();

    async function runSteps(runTimer) {
      let hasWork = true;
      while (hasWork && timer === runTimer) {
        hasWork = await runCompactionStep(self.repository.database);
      }
    }

    function scheduleRun() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        // The request is stored, so the next change or launch retries a failed run.
        lastRun = runSteps(timer).catch(() => {});
      }, IDLE_DELAY_MS);
    }

    return {
      start() {
        scheduleRun();
        self.addCleanup(self.repository.subscribe(scheduleRun));
        self.addCleanup(() => {
          clearTimeout(timer);
          timer = null;
          return lastRun;
        });
      },
    };
  },
);
