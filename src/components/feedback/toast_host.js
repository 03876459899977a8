import {observer} from 'mobx-react';
import {useEffect, useId} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';
import {FORM_MAX_WIDTH, PAGE_MARGIN, RADIUS} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';

// Clears the New note button and the selection bar.
const BOTTOM_OFFSET = 88;

/** Draws the current toast. A modal mounts its own host, and only the latest host draws. */
export const ToastHost = observer(() => {
  const {toasts} = useStore();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const hostId = useId();
  const toast = toasts.hostIds.at(-1) === hostId ? toasts.toast : null;

  useEffect(() => {
    toasts.addHost(hostId);
    return () => toasts.removeHost(hostId);
  }, [toasts, hostId]);

  useEffect(() => {
    // iOS has no live regions.
    if (toast && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  const runAction = () => {
    toasts.dismissToast();
    toast.action.onPress();
  };

  return (
    <View
      aria-live="polite"
      style={[styles.host, {bottom: bottom + BOTTOM_OFFSET}]}>
      {toast && (
        <View testID="toast" style={styles.toast}>
          <AppText color="background" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <AppText variant="strong" color="background">
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook(theme => ({
  host: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    borderRadius: RADIUS,
    backgroundColor: theme.text,
  },
  message: {flex: 1, minWidth: 0, paddingHorizontal: 16, paddingVertical: 14},
  action: {justifyContent: 'center', paddingHorizontal: 16},
}));
