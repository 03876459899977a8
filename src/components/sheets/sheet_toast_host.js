import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ToastHost} from '../feedback/toast_host';

// The bottom offset of `ToastHost` plus the height of a toast of three lines.
const AREA_HEIGHT = 184;

/** Draws toasts at the top of the screen, where they cannot cover the buttons of a sheet. */
export function SheetToastHost() {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.area, {top, height: AREA_HEIGHT + bottom}]}>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none'},
});
