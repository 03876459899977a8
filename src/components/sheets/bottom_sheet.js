import {useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../theme/theme';
import {SheetToastHost} from './sheet_toast_host';

const MIN_TOP_MARGIN = 40;
// The header has the Close button for keyboards and screen readers.
const BACKDROP_PROPS = {accessible: false, 'aria-hidden': true, tabIndex: -1};

export default function BottomSheet({
  title,
  header,
  footer,
  onClose,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const [resizeCount, setResizeCount] = useState(0);
  const sheetRef = useRef(null);
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    // The library's swipe handler keeps the callback of the first render.
    onCloseRef.current = onClose;
  });
  useEffect(() => {
    sheetRef.current.show();
  }, []);

  // The library has no prop for the name that its modal needs in a browser.
  const labelDialog = element =>
    element?.closest('[aria-modal]').setAttribute('aria-label', title);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      defaultOverlayOpacity={0.4}
      backdropProps={BACKDROP_PROPS}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={
        <View
          style={styles.overlay}
          onLayout={() => setResizeCount(count => count + 1)}>
          <SheetToastHost />
        </View>
      }
      onClose={() => onCloseRef.current()}>
      <View
        ref={Platform.OS === 'web' ? labelDialog : null}
        style={{
          maxHeight: height - insets.top - insets.bottom - MIN_TOP_MARGIN,
          // After a resize, the library moves the sheet only if the sheet's own height changes.
          marginBottom: resizeCount % 2,
        }}>
        {header}
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        {footer}
      </View>
    </ActionSheet>
  );
}

const useStyles = createStylesHook(theme => ({
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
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
