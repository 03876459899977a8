import {useId, useState} from 'react';
import {TextInput, View} from 'react-native';
import {LiveText} from '../account/live_text';
import {AppText} from '../app_text';
import {RADIUS} from '../theme/metrics';
import {createStylesHook, useTheme} from '../theme/theme';

/** A single-line input with its `label` above and its `error` below. Other props reach the input. */
export function TextField({label, error, style, ...inputProps}) {
  const styles = useStyles();
  const theme = useTheme();
  const errorId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const stateColor = error ? theme.danger : theme.accent;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        cursorColor={theme.accent}
        placeholderTextColor={theme.secondaryText}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        submitBehavior="submit"
        // react-native-web does not read `submitBehavior`.
        blurOnSubmit={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          (isFocused || error) && {borderColor: stateColor},
          isFocused && {boxShadow: `0 0 0 1px ${stateColor}`},
          style,
        ]}
        {...inputProps}
      />
      {Boolean(error) && (
        <LiveText id={errorId} variant="detail" isError>
          {error}
        </LiveText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  field: {gap: 8},
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: theme.secondaryText,
    borderRadius: RADIUS,
    color: theme.text,
    fontFamily: theme.typography.body.fontFamily,
    // Safari on iOS zooms in on a smaller font.
    fontSize: 17,
  },
}));
