import {Switch} from 'react-native';
import {useTheme} from '../theme/theme';

export function SwitchIndicator({isOn}) {
  const theme = useTheme();
  return (
    <Switch
      value={isOn}
      thumbColor={theme.onAccent}
      trackColor={{false: theme.secondaryText, true: theme.accent}}
      ios_backgroundColor={theme.secondaryText}
    />
  );
}
