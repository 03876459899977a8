import {FeatureStore} from './models/FeatureStore';

export const Exporter = FeatureStore.named('Exporter').actions(() => ({
  openSheet() {},
}));
