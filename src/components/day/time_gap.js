import {View} from 'react-native';
import {formatDuration, MINUTE_MS} from '../../../common/time';
import {AppText} from '../app_text';
import {useGutterWidth} from '../entry/entry_time';
import {ROW_PADDING} from '../search/column_style';
import {createStylesHook} from '../theme/theme';

const BASE_HEIGHT = 16;
const MAX_HEIGHT = 64;
const LONG_DURATION_MS = 30 * MINUTE_MS;

/** The time between two entries, as a line that grows with `durationMs`. */
export function TimeGap({durationMs}) {
  const styles = useStyles();
  const gutterWidth = useGutterWidth();
  const isLong = durationMs >= LONG_DURATION_MS;
  const minHeight = Math.min(
    MAX_HEIGHT,
    BASE_HEIGHT + Math.round(3 * Math.sqrt(durationMs / MINUTE_MS)),
  );
  return (
    <View style={[styles.gap, {minHeight}]}>
      <View style={[styles.gutter, {width: gutterWidth}]}>
        <View style={[styles.line, isLong && styles.longLine]} />
      </View>
      <AppText
        testID="time-gap"
        variant={isLong ? 'label' : 'caption'}
        color={isLong ? 'accent' : 'secondaryText'}>
        {formatDuration(durationMs)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  gap: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: ROW_PADDING,
  },
  gutter: {alignSelf: 'stretch', paddingLeft: 17},
  line: {flex: 1, width: 2, borderRadius: 1, backgroundColor: theme.border},
  longLine: {backgroundColor: theme.accent, opacity: 0.55},
}));
