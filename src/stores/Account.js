import {FeatureStore} from './models/FeatureStore';

export const Account = FeatureStore.named('Account')
  .props({databaseName: 'minuted', isPro: false})
  .actions(() => ({async loadState() {}}));
