import {useEffect, useRef} from 'react';
import {useWindowDimensions, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ToastHost} from '../feedback/toast_host';
import {createStylesHook} from '../theme/theme';

const MIN_TOP_MARGIN = 40;

export default function BottomSheet({header, footer, onClose, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const sheetRef = useRef(null);
  useEffect(() => {
    sheetRef.current.show();
  }, []);
  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      defaultOverlayOpacity={0.4}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={<ToastHost />}
      onClose={() => onClose()}>
      <View
        style={{
          maxHeight: height - insets.top - insets.bottom - MIN_TOP_MARGIN,
        }}>
        {header}
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        {footer}
      </View>
    </ActionSheet>
  );
}

const useStyles = createStylesHook(theme => ({
  sheet: {
    maxWidth: 560,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderTopWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.background,
  },
  indicator: {
    width: 36,
    height: 4,
    marginTop: 8,
    marginBottom: 0,
    backgroundColor: theme.border,
  },
}));
