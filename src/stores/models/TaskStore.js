import {LongTask} from '../../utils/LongTask';
import {FeatureStore} from './FeatureStore';

/** A feature store with long tasks, which it cancels and awaits before the database closes. */
export const TaskStore = FeatureStore.actions(self => {
  const runningTasks = new Map();
  const stopFeatureStore = self.stop;
  return {
    setState(state) {
      Object.assign(self, state);
    },
    /** Calls the asynchronous `action(task)` with a new `LongTask` and returns its promise. */
    runTask(action) {
      const task = new LongTask();
      const promise = action(task).finally(() => runningTasks.delete(task));
      runningTasks.set(task, promise);
      return promise;
    },
    stop() {
      runningTasks.forEach((_promise, task) => task.cancel());
      return Promise.all([
        stopFeatureStore(),
        Promise.allSettled([...runningTasks.values()]),
      ]);
    },
  };
});
