import {View} from 'react-native';
import {createStylesHook} from '../theme/theme';

// The `Switch` of react-native-web is an input, which would be a second focus stop in its cell.
export function SwitchIndicator({isOn}) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    backgroundColor: theme.secondaryText,
    transitionDuration: '120ms',
  },
  trackOn: {backgroundColor: theme.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: theme.onAccent,
    transitionDuration: '120ms',
  },
  thumbOn: {transform: [{translateX: 20}]},
}));
