import {View} from 'react-native';
import {formatLongDate} from '../../../common/time';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';

function getTextColor({isMarked, isSelected, isToday}) {
  if (isSelected) {
    return 'onAccent';
  }
  if (isToday) {
    return 'accent';
  }
  return isMarked ? 'text' : 'secondaryText';
}

export function CalendarDay({day, isMarked, isSelected, isToday, ...props}) {
  const styles = useStyles();
  return (
    <Touchable
      testID="calendar-day"
      aria-label={`${formatLongDate(day)}${isMarked ? ', has entries' : ''}`}
      aria-current={isToday ? 'date' : undefined}
      aria-pressed={isSelected}
      accessibilityState={{selected: isSelected}}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selectedDay,
      ]}
      {...props}>
      <AppText
        variant={isMarked || isSelected ? 'strong' : 'body'}
        color={getTextColor({isMarked, isSelected, isToday})}
        maxFontSizeMultiplier={1.4}>
        {Number(day.slice(8))}
      </AppText>
      {isMarked && (
        <View style={[styles.dot, isSelected && styles.selectedDot]} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(theme => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET_SIZE,
  },
  today: {boxShadow: `inset 0 0 0 1px ${theme.accent}`},
  selectedDay: {backgroundColor: theme.accent},
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: theme.accent,
  },
  selectedDot: {backgroundColor: theme.onAccent},
}));
