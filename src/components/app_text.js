import {Text} from 'react-native';
import {createStylesHook, useTheme} from './theme/theme';

/** Text in the current theme. `variant` names a typography style, `color` a colour token. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Text
      style={[
        styles[variant],
        {color: theme[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(theme => ({
  ...theme.typography,
  centered: {textAlign: 'center'},
}));
