import {View} from 'react-native';
import {ICON_SIZE} from './theme/metrics';
import {useTheme} from './theme/theme';

/** Draws a decorative `icon` from `lucide-react-native/icons/*`; `color` names a colour token. */
export function Icon({icon: Glyph, color = 'text', size = ICON_SIZE}) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={theme[color]} size={size} strokeWidth={1.8} />
    </View>
  );
}
