import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';
import {PAGE_MARGIN, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {describeConflicts} from './labels';

/** Leads to the conflict copies, until each one is restored or discarded. */
export const ConflictNotice = observer(() => {
  const navigation = useNavigation();
  const styles = useStyles();
  const {conflictCount} = useStore().recentlyDeleted;
  if (conflictCount === 0) {
    return null;
  }
  return (
    <Touchable
      style={styles.notice}
      onPress={() => navigation.navigate('RecentlyDeleted')}>
      <AppText variant="caption" color="chipText" style={styles.message}>
        {describeConflicts(conflictCount)}
      </AppText>
      <AppText variant="label" color="chipText">
        Review
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook(theme => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET_SIZE,
    marginHorizontal: PAGE_MARGIN,
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    backgroundColor: theme.chipBackground,
  },
  message: {flex: 1},
}));
