import {FeatureStore} from './models/FeatureStore';

export const ShareLinks = FeatureStore.named('ShareLinks').views(() => ({
  hasActiveLink: () => false,
}));
