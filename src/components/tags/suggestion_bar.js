import {memo} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {PAGE_MARGIN, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';

export const LIST_PROPS = {
  testID: 'tag-suggestions',
  role: 'group',
  'aria-label': 'Tag suggestions',
  // Keeps the focus in the text input on the web.
  onMouseDown: event => event.preventDefault(),
};

const BarItem = memo(({tag, onAccept}) => {
  const styles = useStyles();
  return (
    <Touchable
      testID="tag-suggestion"
      onPress={() => onAccept(tag)}
      style={styles.suggestion}>
      <View style={styles.chip}>
        <AppText color="chipText">#{tag}</AppText>
      </View>
    </Touchable>
  );
});

/** A row of `tags` above the on-screen keyboard. */
export function SuggestionBar({tags, onAccept}) {
  const styles = useStyles();
  return (
    <View style={styles.bar} {...LIST_PROPS}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}>
        {tags.map(tag => (
          <BarItem key={tag} tag={tag} onAccept={onAccept} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  bar: {
    borderTopWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.background,
  },
  content: {paddingHorizontal: PAGE_MARGIN - 4},
  suggestion: {
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 4,
  },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: theme.chipBackground,
  },
}));
