import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {addDays, WEEKDAY_NAMES} from '../../../common/time';
import {isValidDay} from '../../utils/day_validation';
import {AppText} from '../app_text';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../store_context';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';
import {CalendarDay} from './calendar_day';
import {
  addMonths,
  buildMonthGrid,
  DAYS_PER_WEEK,
  formatMonth,
  getFirstWeekday,
  getMonth,
} from './month_grid';

const DAY_OFFSETS_BY_KEY = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -DAYS_PER_WEEK,
  ArrowDown: DAYS_PER_WEEK,
};

function MonthHeader({month, onMoveToDay}) {
  const renderButton = (icon, label, monthCount) => (
    <IconButton
      icon={icon}
      label={label}
      color="secondaryText"
      onPress={() => onMoveToDay(`${addMonths(month, monthCount)}-01`)}
    />
  );
  return (
    <View style={styles.row}>
      {renderButton(ChevronsLeft, 'Previous year', -12)}
      {renderButton(ChevronLeft, 'Previous month', -1)}
      <AppText
        aria-live="polite"
        variant="strong"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.cell}>
        {formatMonth(month)}
      </AppText>
      {renderButton(ChevronRight, 'Next month', 1)}
      {renderButton(ChevronsRight, 'Next year', 12)}
    </View>
  );
}

function WeekdayLabels({firstWeekday}) {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_NAMES.map((_, index) => (
        <AppText
          key={index}
          variant="caption"
          color="secondaryText"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.cell}>
          {WEEKDAY_NAMES[(firstWeekday + index) % DAYS_PER_WEEK].slice(0, 3)}
        </AppText>
      ))}
    </View>
  );
}

/**
 * One month of days, starting on the month of `initialDay` (default: today). `markedDays` and
 * `selectedDays` are arrays or sets of `YYYY-MM-DD`. `onChangeMonth` receives `YYYY-MM`.
 * The days are one tab stop, and arrow keys move between them.
 */
export const Calendar = observer(
  ({markedDays, selectedDays, initialDay, onSelectDay, onChangeMonth}) => {
    const {clock, services} = useStore();
    const [firstWeekday] = useState(() =>
      getFirstWeekday(services.locale.getCountry()),
    );
    const [cursor, setCursor] = useState({day: initialDay ?? clock.today});
    const cursorRef = useRef(null);
    const month = getMonth(cursor.day);
    const markedSet = new Set(markedDays);
    const selectedSet = new Set(selectedDays);

    useEffect(() => {
      if (cursor.takesFocus) {
        cursorRef.current.focus();
      }
    }, [cursor]);

    function moveToDay(day, takesFocus = false) {
      if (!isValidDay(day)) {
        return;
      }
      setCursor({day, takesFocus});
      if (getMonth(day) !== month) {
        onChangeMonth?.(getMonth(day));
      }
    }

    function handleKeyDown(event) {
      const dayOffset = DAY_OFFSETS_BY_KEY[event.key];
      if (dayOffset) {
        event.preventDefault();
        moveToDay(addDays(cursor.day, dayOffset), true);
      }
    }

    const renderDay = (day, index) =>
      day ? (
        <CalendarDay
          key={day}
          ref={day === cursor.day ? cursorRef : null}
          day={day}
          // A negative `tabIndex` would hide the day from Android's keyboard navigation.
          tabIndex={Platform.OS === 'web' && day !== cursor.day ? -1 : 0}
          isMarked={markedSet.has(day)}
          isSelected={selectedSet.has(day)}
          isToday={day === clock.today}
          onPress={() => {
            moveToDay(day);
            onSelectDay(day);
          }}
        />
      ) : (
        <View key={index} style={styles.cell} />
      );

    return (
      <View>
        <MonthHeader month={month} onMoveToDay={moveToDay} />
        <WeekdayLabels firstWeekday={firstWeekday} />
        <View style={styles.grid} onKeyDown={handleKeyDown}>
          {buildMonthGrid(month, firstWeekday).map((week, index) => (
            <View key={index} style={[styles.row, styles.grid]}>
              {week.map(renderDay)}
            </View>
          ))}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
  weekdays: {flexDirection: 'row', gap: 2, paddingVertical: 8},
  grid: {gap: 2},
  cell: {flex: 1},
});
