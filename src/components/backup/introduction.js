import {Platform, View} from 'react-native';
import {AppText} from '../app_text';
import {Icon} from '../icon';
import {createStylesHook} from '../theme/theme';

/** The icon, heading and explanation at the top of a screen, with `children` spaced below. */
export function Introduction({icon, title, message, children}) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View aria-live={Platform.select({web: 'polite'})} style={styles.header}>
        <View style={styles.illustration}>
          <Icon icon={icon} color="chipText" size={28} />
        </View>
        <AppText role="heading" aria-level={2} variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  column: {gap: 16},
  header: {gap: 6, paddingHorizontal: 8, paddingTop: 20, paddingBottom: 8},
  illustration: {
    alignSelf: 'center',
    marginBottom: 10,
    padding: 16,
    borderRadius: 16,
    backgroundColor: theme.chipBackground,
  },
}));
