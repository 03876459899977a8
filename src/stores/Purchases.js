import {FeatureStore} from './models/FeatureStore';

export const Purchases = FeatureStore.named('Purchases');
