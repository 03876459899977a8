import {getEnv, getRoot, types} from 'mobx-state-tree';

/**
 * Base of the root store's children. The root calls `start` after a database opens and `stop`
 * before it closes; `stop` runs the functions passed to `addCleanup`.
 */
export const FeatureStore = types
  .model()
  .views(self => ({
    get root() {
      return getRoot(self);
    },
    get services() {
      return getEnv(self).services;
    },
    get repository() {
      return getEnv(self).repository;
    },
  }))
  .actions(self => {
    const cleanups = [];
    return {
      start() {},
      addCleanup(cleanup) {
        cleanups.push(cleanup);
      },
      stop: () => Promise.all(cleanups.splice(0).map(cleanup => cleanup())),
      beforeDestroy() {
        self.stop();
      },
    };
  });
