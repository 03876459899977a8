import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import {Keyboard, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../app_text';
import {SectionLabel} from '../cells/section_label';
import {Button} from '../controls/button';
import {Touchable} from '../controls/touchable';
import {StatusView} from '../feedback/status_view';
import {useStore} from '../store_context';
import {PAGE_MARGIN, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {COLUMN_STYLE} from './column_style';

/** What Search shows before it has a query: `tags`, and a way into the Day view. */
export function RecentTags({tags}) {
  const styles = useStyles();
  const {clock} = useStore();
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();

  function openScreen(name, params) {
    Keyboard.dismiss();
    navigation.navigate(name, params);
  }

  const dayButton = (
    <Button
      variant="plain"
      icon={CalendarDays}
      label="Browse by day"
      onPress={() => openScreen('Day', {day: clock.today})}
    />
  );

  if (tags.length === 0) {
    return (
      <StatusView
        icon={Search}
        title="Find any line you wrote"
        message="Type two or more characters. The #tags you use will be listed here.">
        {dayButton}
      </StatusView>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        {paddingBottom: bottom + PAGE_MARGIN},
      ]}>
      <SectionLabel>Recent tags</SectionLabel>
      <View style={styles.tags}>
        {tags.map(tag => (
          <Touchable
            key={tag}
            testID="recent-tag"
            style={styles.tag}
            onPress={() => openScreen('TagFilter', {tag})}>
            <AppText color="chipText" numberOfLines={1}>{`#${tag}`}</AppText>
          </Touchable>
        ))}
      </View>
      <View style={styles.dayButton}>{dayButton}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(theme => ({
  column: {...COLUMN_STYLE, paddingHorizontal: PAGE_MARGIN},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tag: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    backgroundColor: theme.chipBackground,
  },
  dayButton: {alignSelf: 'flex-start', marginTop: 20, marginLeft: -12},
}));
