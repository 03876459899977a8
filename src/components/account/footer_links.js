import {Fragment} from 'react';
import {Linking, Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';

/** Returns a function that opens `url`, which may be a path on the server, outside the app. */
export function useOpenUrl() {
  const {services, toasts} = useStore();
  return async url => {
    try {
      await Linking.openURL(new URL(url, services.config.apiUrl).href);
    } catch {
      toasts.showToast('The page could not be opened');
    }
  };
}

/** The Terms and Privacy links, after `actions`, each a `{label, onPress, disabled}`. */
export function FooterLinks({actions = []}) {
  const openUrl = useOpenUrl();
  // In a browser, only a real anchor opens on Enter.
  const buildLink = (label, path) => ({
    label,
    role: 'link',
    ...Platform.select({
      web: {href: path, hrefAttrs: {target: '_blank'}},
      default: {onPress: () => openUrl(path)},
    }),
  });
  const links = [
    ...actions,
    buildLink('Terms', '/terms'),
    buildLink('Privacy', '/privacy'),
  ];
  return (
    <View style={styles.links}>
      {links.map(({label, ...props}, index) => (
        <Fragment key={label}>
          {index > 0 && (
            <AppText aria-hidden variant="caption" color="secondaryText">
              ·
            </AppText>
          )}
          <Touchable style={styles.link} {...props}>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 4,
  },
  link: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 6,
  },
});
