import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {Platform, TextInput, View} from 'react-native';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';
import {
  EDITOR_MAX_WIDTH,
  PAGE_MARGIN,
  RADIUS,
  TOUCH_TARGET_SIZE,
} from '../theme/metrics';
import {createStylesHook, useTheme} from '../theme/theme';

export function SearchField({value, onClear, ...inputProps}) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <View style={styles.icon}>
          <Icon icon={Search} size={18} />
        </View>
        <TextInput
          testID="search-input"
          role="searchbox"
          aria-label="Search all notes"
          placeholder="Search all notes"
          placeholderTextColor={theme.secondaryText}
          cursorColor={theme.accent}
          selectionColor={Platform.select({ios: theme.accent})}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          enterKeyHint="search"
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          value={value}
          style={styles.input}
          {...inputProps}
        />
        {value !== '' && (
          <Touchable
            aria-label="Clear"
            style={styles.clearButton}
            onPress={() => onClear()}>
            <Icon icon={CircleX} color="secondaryText" size={18} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  container: {flex: 1, alignItems: 'center', paddingHorizontal: 2},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: EDITOR_MAX_WIDTH - 2 * PAGE_MARGIN,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
  icon: {position: 'absolute', left: 12, pointerEvents: 'none'},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 38,
    paddingVertical: 0,
    // No `lineHeight`, which misplaces the text of a single-line input on iOS.
    fontFamily: theme.typography.body.fontFamily,
    // Safari on iOS zooms the page for a smaller font.
    fontSize: 16,
    color: theme.text,
    caretColor: theme.accent,
  },
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  },
}));
