import {ActivityIndicator, StyleSheet} from 'react-native';
import {AppText} from '../app_text';
import {Icon} from '../icon';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';
import {useTheme} from '../theme/theme';
import {Touchable} from './touchable';

const VARIANT_COLORS = {
  primary: {background: 'accent', foreground: 'onAccent'},
  secondary: {background: 'surface', foreground: 'text'},
  danger: {background: 'danger', foreground: 'onAccent'},
  plain: {foreground: 'accent'},
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  onPress,
  style,
  ...props
}) {
  const theme = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      // Disabling a busy button would drop the keyboard focus.
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        background && [styles.filled, {backgroundColor: theme[background]}],
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator color={theme[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={20} />}
      <AppText
        variant="strong"
        color={foreground}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  filled: {minHeight: 50, paddingHorizontal: 22},
  label: {flexShrink: 1},
});
