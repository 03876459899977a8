import {reaction} from 'mobx';
import {useCallback, useContext, useRef, useSyncExternalStore} from 'react';
import {Platform, Text, useWindowDimensions} from 'react-native';
import {formatClockTime} from '../../../common/time';
import {useStore} from '../store_context';
import {createStylesHook, useTheme} from '../theme/theme';
import {TimeDetailsContext} from './time_details_area';
import {getTriggerProps} from './time_details_events';

// Upper bounds for `00:00` and `10:00 AM` in the semibold weight of every theme's time font.
const TIME_WIDTH_24_HOUR = 42;
const TIME_WIDTH_12_HOUR = 64;
const GUTTER_GAP = 14;
// Distance from the centre of a line to its baseline; 0.35 to 0.36 em in the bundled fonts.
const BASELINE_OFFSET_EM = 0.36;

/** Subscribes to the 12/24-hour setting, so that the caller need not be an observer. */
function useIs24HourClock() {
  const {clock} = useStore();
  const subscribe = useCallback(
    onChange => reaction(() => clock.uses24HourClock, onChange),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => clock.uses24HourClock);
}

function getTimeWidth(uses24HourClock, fontScale) {
  const timeWidth = uses24HourClock ? TIME_WIDTH_24_HOUR : TIME_WIDTH_12_HOUR;
  return Math.ceil(timeWidth * fontScale);
}

/** Returns the width of the time gutter, including its gap to the text. */
export function useGutterWidth() {
  const {fontScale} = useWindowDimensions();
  return getTimeWidth(useIs24HourClock(), fontScale) + GUTTER_GAP;
}

/**
 * The gutter of a row: the time of `entry` on the baseline of its first line. Inside a
 * `TimeDetailsArea`, a tap or hover shows the time details.
 */
export function EntryTime({entry, isActive, ...textProps}) {
  const styles = useStyles();
  const {typography} = useTheme();
  const uses24HourClock = useIs24HourClock();
  const {fontScale} = useWindowDimensions();
  const timeDetails = useContext(TimeDetailsContext);
  const anchorRef = useRef(null);
  // A browser aligns the nested text with the outer font's baseline; phones centre it in the line.
  const top =
    Platform.OS === 'web'
      ? 0
      : (typography.entry.fontSize - typography.time.fontSize) *
        BASELINE_OFFSET_EM *
        fontScale;
  const triggerProps =
    timeDetails &&
    getTriggerProps({
      isActive,
      showDetails: () => timeDetails.showDetails(entry, anchorRef.current),
      hideDetails: timeDetails.hideDetails,
    });
  return (
    <Text
      ref={anchorRef}
      style={[
        styles.gutter,
        {top, width: getTimeWidth(uses24HourClock, fontScale)},
      ]}
      {...triggerProps}
      {...textProps}>
      <Text
        testID="entry-time"
        style={[styles.time, isActive && styles.activeTime]}>
        {formatClockTime(entry, {uses24HourClock})}
      </Text>
    </Text>
  );
}

const useStyles = createStylesHook(theme => ({
  gutter: {
    ...theme.typography.entry,
    alignSelf: 'flex-start',
    flexShrink: 0,
    // A tap in the gap belongs to the row, which puts the caret before the first character.
    marginEnd: GUTTER_GAP,
    // Extends the touch target over the row's padding.
    marginVertical: -5,
    paddingVertical: 5,
    userSelect: 'none',
  },
  time: {
    ...theme.typography.time,
    lineHeight: Platform.select({
      web: theme.typography.time.lineHeight,
      default: theme.typography.entry.lineHeight,
    }),
    color: theme.secondaryText,
  },
  activeTime: {fontWeight: '600', color: theme.accent},
}));
