import {StyleSheet, View} from 'react-native';
import {AppText} from '../app_text';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';
import {BackButton} from './back_button';

/** The bar at the top of a screen. `children` replace the centred `title` and fill the bar. */
export function ScreenHeader({title, left = <BackButton />, right, children}) {
  const sideStyle = [styles.side, !children && styles.balancedSide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>{left}</View>
      {children}
      {title && (
        <AppText
          role="heading"
          aria-level={1}
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[sideStyle, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 5,
  },
  side: {flexDirection: 'row', alignItems: 'center', gap: 2},
  balancedSide: {flex: 1, minWidth: TOUCH_TARGET_SIZE},
  right: {justifyContent: 'flex-end'},
  title: {flexShrink: 1},
});
