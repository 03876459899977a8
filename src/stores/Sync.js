import {FeatureStore} from './models/FeatureStore';

export const Sync = FeatureStore.named('Sync');
