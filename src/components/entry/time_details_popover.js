import {useEffect} from 'react';
import {AccessibilityInfo, PixelRatio, Platform, View} from 'react-native';
import {
  formatClockTime,
  formatDuration,
  formatElapsedTime,
} from '../../../common/time';
import {AppText} from '../app_text';
import {useStore} from '../store_context';
import {PAGE_MARGIN} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {getPopoverStyle} from './popover_style';

// With both rows wrapped, at a font scale of 1.
const MAX_POPOVER_HEIGHT = 130;

function formatNextEntry(createdAt, nextTime) {
  if (nextTime === null) {
    return 'None yet';
  }
  const duration = formatDuration(Math.abs(nextTime - createdAt));
  return `${duration} ${nextTime < createdAt ? 'earlier' : 'later'}`;
}

function buildRows({createdAt}, {dayStartTime, nextTime}) {
  return [
    [
      'Since the day’s first entry',
      formatElapsedTime(createdAt - dayStartTime),
    ],
    ['Next entry', formatNextEntry(createdAt, nextTime)],
  ];
}

/** Positions the popover above the anchor if it fits, where it leaves the entry readable. */
function getPosition(areaFrame, anchorFrame) {
  const left = anchorFrame.x - areaFrame.x;
  const anchorTop = anchorFrame.y - areaFrame.y;
  return anchorTop >
    Math.min(
      MAX_POPOVER_HEIGHT * PixelRatio.getFontScale(),
      areaFrame.height / 2,
    )
    ? {left, bottom: areaFrame.height - anchorTop}
    : {left, top: anchorTop + anchorFrame.height};
}

/** Shows `timestamp` with seconds and, if given, the result of `readTimeDetails`. */
export function TimeDetailsPopover({
  timestamp,
  details,
  areaFrame,
  anchorFrame,
}) {
  const {uses24HourClock} = useStore().clock;
  const styles = useStyles();
  const time = formatClockTime(timestamp, {
    uses24HourClock,
    includeSeconds: true,
  });
  const rows = details ? buildRows(timestamp, details) : [];
  const announcement = [time, ...rows.map(row => row.join(': '))].join('. ');

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  return (
    <View style={[styles.frame, getPosition(areaFrame, anchorFrame)]}>
      <View testID="time-details" role="tooltip" style={styles.popover}>
        <AppText variant="heading" style={styles.value}>
          {time}
        </AppText>
        {rows.map(([label, value]) => (
          <View key={label} style={styles.row}>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
            <AppText variant="label" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  frame: {position: 'absolute', right: PAGE_MARGIN, alignItems: 'flex-start'},
  popover: {
    ...getPopoverStyle(theme),
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 20,
  },
  value: {fontVariant: ['tabular-nums']},
}));
