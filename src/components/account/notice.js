import {View} from 'react-native';
import {AppText} from '../app_text';
import {RADIUS} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {LiveText} from './live_text';

/** A panel that reports a state: an optional `title` and a `message`. */
export function Notice({title, message, isError}) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      {title && <AppText variant="strong">{title}</AppText>}
      <LiveText variant="detail" isError={isError}>
        {message}
      </LiveText>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  notice: {
    gap: 2,
    padding: 14,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
}));
