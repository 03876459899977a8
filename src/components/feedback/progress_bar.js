import {View} from 'react-native';
import {AppText} from '../app_text';
import {createStylesHook} from '../theme/theme';

/** Shows `label` above a bar that is filled to `fraction`, from 0 to 1. */
export function ProgressBar({label, fraction, style}) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.container, style]}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percentage}%`}]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  container: {gap: 8},
  track: {
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: theme.border,
  },
  fill: {height: '100%', backgroundColor: theme.accent},
}));
