import {FeatureStore} from './models/FeatureStore';

export const RecentlyDeleted = FeatureStore.named('RecentlyDeleted');
