import {StyleSheet} from 'react-native';
import {Icon} from '../icon';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';
import {Touchable} from './touchable';

/** A round button that shows only `icon`; `label` is its accessible name. */
export function IconButton({icon, label, color, style, ...props}) {
  return (
    <Touchable
      aria-label={label}
      radius={TOUCH_TARGET_SIZE}
      style={[styles.button, style]}
      {...props}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
