import * as QuickActions from 'expo-quick-actions';
import {Linking, Platform} from 'react-native';

const URL_PREFIX = 'minuted://';

const selectIcon = ios => Platform.select({ios, android: 'ic_launcher'});

// Each `id` is a path that `screens/stacks/linking.js` resolves.
const SHORTCUTS = [
  {id: 'new', title: 'New note', icon: selectIcon('compose')},
  {id: 'continue', title: 'Continue last note', icon: selectIcon('time')},
];

/** Registers the launcher shortcuts. Returns the linking options that deliver them as URLs. */
export function createUrlSource() {
  let isLaunchUrlConsumed = false;
  return {
    prefixes: [URL_PREFIX],
    async getInitialURL() {
      // The navigator mounts again after an account switch or a render error.
      if (isLaunchUrlConsumed) {
        return URL_PREFIX;
      }
      isLaunchUrlConsumed = true;
      // Android rejects while the app has no activity; the next launch registers them.
      QuickActions.setItems(SHORTCUTS).catch(() => {});
      return (
        (await Linking.getInitialURL()) ??
        URL_PREFIX + (QuickActions.initial?.id ?? '')
      );
    },
    subscribe(listener) {
      const subscriptions = [
        Linking.addEventListener('url', ({url}) => listener(url)),
        QuickActions.addListener(({id}) => listener(URL_PREFIX + id)),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
