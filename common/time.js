// A `timestamp` is any object with `createdAt` (UTC milliseconds) and `tzOffsetMin` (minutes
// east of UTC). A `day` is a `YYYY-MM-DD` string. Formatting uses UTC arithmetic only, so
// results do not depend on the time zone of the reading device.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const WEEKDAY_NAMES =
  'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const padNumber = number => String(number).padStart(2, '0');

function getWallClockDate({createdAt, tzOffsetMin}) {
  return new Date(createdAt + tzOffsetMin * MINUTE_MS);
}

/** Returns the number of days from 1970-01-01 to the wall-clock date of `timestamp`. */
export function getDayNumber({createdAt, tzOffsetMin}) {
  return Math.floor((createdAt + tzOffsetMin * MINUTE_MS) / DAY_MS);
}

export function getDay(timestamp) {
  return getWallClockDate(timestamp).toISOString().slice(0, 10);
}

export function addDays(day, dayCount) {
  return getDay({
    createdAt: Date.parse(day) + dayCount * DAY_MS,
    tzOffsetMin: 0,
  });
}

/** Formats `timestamp` as `09:05`, `09:05:30`, `9:05 AM` or `9:05:30 AM`. */
export function formatClockTime(
  timestamp,
  {uses24HourClock = true, includeSeconds = false} = {},
) {
  const date = getWallClockDate(timestamp);
  const hours = date.getUTCHours();
  const seconds = includeSeconds ? `:${padNumber(date.getUTCSeconds())}` : '';
  const suffix = `${padNumber(date.getUTCMinutes())}${seconds}`;
  return uses24HourClock
    ? `${padNumber(hours)}:${suffix}`
    : `${hours % 12 || 12}:${suffix} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Formats `day` as `Wednesday, 6 January 2027`. */
export function formatLongDate(day, {includeYear = true} = {}) {
  const date = new Date(day);
  const label = `${WEEKDAY_NAMES[date.getUTCDay()]}, ${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()]}`;
  return includeYear ? `${label} ${date.getUTCFullYear()}` : label;
}

const isSameYear = (day, otherDay) => day.slice(0, 4) === otherDay.slice(0, 4);

/** Formats `day` as `6 Jan`, with the year if it differs from that of `today`. */
export function formatShortDate(day, today) {
  const date = new Date(day);
  const label = `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()].slice(0, 3)}`;
  return isSameYear(day, today) ? label : `${label} ${date.getUTCFullYear()}`;
}

/** Formats an on-screen date heading, such as `Today · Thursday, 7 January`. */
export function formatDateHeading(day, today) {
  const label = formatLongDate(day, {includeYear: !isSameYear(day, today)});
  return day === today ? `Today · ${label}` : label;
}

/** Formats `durationMs` as a recording position, such as `0:04:09` or `-0:00:30`. */
export function formatElapsedTime(durationMs) {
  const totalSeconds = Math.floor(Math.abs(durationMs) / 1000);
  const sign = durationMs <= -1000 ? '-' : '';
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return `${sign}${Math.floor(totalSeconds / 3600)}:${padNumber(minutes)}:${padNumber(totalSeconds % 60)}`;
}

/** Formats a non-negative `durationMs` as `45 s`, `12 min`, `1 h 5 min` or `2 d 3 h`. */
export function formatDuration(durationMs) {
  if (durationMs < MINUTE_MS) {
    return `${Math.floor(durationMs / 1000)} s`;
  }
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor(durationMs / HOUR_MS) % 24;
  const minutes = days > 0 ? 0 : Math.floor(durationMs / MINUTE_MS) % 60;
  return [
    days && `${days} d`,
    hours && `${hours} h`,
    minutes && `${minutes} min`,
  ]
    .filter(Boolean)
    .join(' ');
}
