import {FeatureStore} from './models/FeatureStore';

export const Backup = FeatureStore.named('Backup');
