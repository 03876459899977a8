import {
  addDays,
  formatClockTime,
  formatShortDate,
  getDay,
  MONTH_NAMES,
  WEEKDAY_NAMES,
} from '../../common/time';

/** Returns the list `section` of a note summary and its last entry `time` within that section. */
export function getNoteLabels(note, {today, uses24HourClock}) {
  const timestamp = {
    createdAt: note.lastEntryAt,
    tzOffsetMin: note.lastEntryTzOffsetMin,
  };
  const day = getDay(timestamp);
  const date = new Date(day);
  const time = formatClockTime(timestamp, {uses24HourClock});
  if (day === today) {
    return {section: 'Today', time};
  }
  const monday = addDays(today, -((new Date(today).getUTCDay() + 6) % 7));
  if (day >= monday && day < today) {
    const weekday = WEEKDAY_NAMES[date.getUTCDay()].slice(0, 3);
    return {section: 'This week', time: `${weekday} ${time}`};
  }
  const year = day.slice(0, 4);
  const month = MONTH_NAMES[date.getUTCMonth()];
  return {
    section: today.startsWith(year) ? month : `${month} ${year}`,
    time: `${formatShortDate(day, day)} ${time}`,
  };
}
