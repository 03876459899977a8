import {Pressable, StyleSheet, View} from 'react-native';
import {RADIUS} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';

/** A `Pressable` with the app's hover, pressed and disabled states. Its default role is `button`. */
export function Touchable({
  children,
  style,
  disabled,
  radius = RADIUS,
  ...props
}) {
  const styles = useStyles();
  const shape = {borderRadius: radius};
  // react-native-web presses on Space only for the `button` role.
  const pressOnSpace = event => {
    if (
      event.key === ' ' &&
      props.role &&
      props.role !== 'button' &&
      !disabled
    ) {
      event.preventDefault();
      props.onPress?.(event);
    }
  };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onKeyDown={pressOnSpace}
      style={[shape, style, disabled && styles.disabled]}
      {...props}>
      {({pressed, hovered}) => (
        <>
          {children}
          {(pressed || hovered) && (
            <View style={[styles.overlay, shape, pressed && styles.pressed]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(theme => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    backgroundColor: theme.text,
    opacity: 0.06,
    pointerEvents: 'none',
  },
  pressed: {opacity: 0.14},
  disabled: {opacity: 0.45},
}));
