import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../app_text';
import {Icon} from '../icon';
import {useStore} from '../store_context';
import {PAGE_MARGIN} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';

/** Stays below every screen while autosave is retrying. */
export const SaveFailureBanner = observer(() => {
  const {repository} = useStore();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  if (!repository.hasSaveFailed) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, {paddingBottom: bottom}]}>
      <Icon icon={CircleAlert} color="onAccent" />
      <AppText variant="label" color="onAccent" style={styles.message}>
        Your latest changes aren’t saved yet. Keep Minuted open and free up some
        storage. It will keep trying.
      </AppText>
    </View>
  );
});

const useStyles = createStylesHook(theme => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    backgroundColor: theme.danger,
  },
  message: {flexShrink: 1, paddingVertical: 12},
}));
