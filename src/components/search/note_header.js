import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {View} from 'react-native';
import {formatCount} from '../../../common/plural';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {ROW_PADDING} from './column_style';

// From about a screen of matches, a note can be collapsed to reach the notes below it.
const MIN_COLLAPSIBLE_MATCH_COUNT = 10;

/** The heading above the matches of one note. */
export function NoteHeader({item, onToggle}) {
  const styles = useStyles();
  const {noteId, title, matchCount, isCollapsed} = item;
  const isCollapsible =
    isCollapsed || matchCount >= MIN_COLLAPSIBLE_MATCH_COUNT;
  const Container = isCollapsible ? Touchable : View;
  const roleProps = isCollapsible
    ? {'aria-expanded': !isCollapsed, onPress: () => onToggle(noteId)}
    : {role: 'heading', 'aria-level': 2, accessible: true};
  return (
    <>
      <Container testID="result-note" style={styles.header} {...roleProps}>
        <AppText variant="strong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.count}>
          {formatCount(matchCount, 'match', 'matches')}
        </AppText>
        {isCollapsible && (
          <Icon
            icon={isCollapsed ? ChevronDown : ChevronUp}
            color="secondaryText"
            size={16}
          />
        )}
      </Container>
      <View style={styles.rule} />
    </>
  );
}

const useStyles = createStylesHook(theme => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: 6,
    paddingHorizontal: ROW_PADDING,
  },
  title: {flexShrink: 1},
  count: {flexShrink: 0, marginLeft: 'auto', paddingLeft: 8},
  rule: {
    height: 1,
    marginHorizontal: ROW_PADDING,
    marginBottom: 4,
    backgroundColor: theme.border,
  },
}));
