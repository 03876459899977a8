import {types} from 'mobx-state-tree';
import {THEMES} from '../../common/themes';
import {FeatureStore} from './models/FeatureStore';
import {persistStore} from './persistence';

export const Settings = FeatureStore.named('Settings')
  .props({
    theme: types.optional(
      types.enumeration(['system', ...Object.keys(THEMES)]),
      'system',
    ),
    includeTsText: true,
    includeTsImage: true,
    includeTsPdf: true,
    includeTsLink: true,
    hasLaunched: false,
  })
  .views(self => ({
    /** `theme`, or `light` while `theme` needs a subscription that is not active. */
    get effectiveTheme() {
      return self.isThemeLocked(self.theme) ? 'light' : self.theme;
    },
    isThemeLocked(themeName) {
      return Boolean(THEMES[themeName]?.isPro) && !self.root.account.isPro;
    },
  }))
  .actions(self => ({
    loadState: () => persistStore(self, 'settings'),
    updateValues(values) {
      Object.assign(self, values);
    },
  }));
