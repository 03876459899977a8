import {FeatureStore} from './models/FeatureStore';

export const Sync = FeatureStore.named('Sync')
  .volatile(() => ({pendingCount: 0, lastSyncAt: null}))
  .actions(() => ({syncNow: async () => false}));
