import {getTimeZone} from 'react-native-localize';
import {MINUTE_MS} from '../../common/time';

export {getCountry, uses24HourClock} from 'react-native-localize';

const formatters = new Map();

function getFormatter(timeZone) {
  if (!formatters.has(timeZone)) {
    formatters.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
      }),
    );
  }
  return formatters.get(timeZone);
}

/**
 * Returns the offset of the device's zone at `timeMs`, in minutes east of UTC. It is derived
 * from the zone name, because Hermes' `Date` keeps the previous offset after a zone change.
 */
export function getTzOffsetMin(timeMs) {
  try {
    const label = getFormatter(getTimeZone()).format(timeMs);
    const [month, day, year, hour, minute] = label.match(/\d+/g).map(Number);
    // The iOS 12-hour setting can override `hour12`.
    const hourOfDay = /[AP]M/.test(label)
      ? (hour % 12) + (label.includes('PM') ? 12 : 0)
      : hour % 24;
    const wallClockMs = Date.UTC(year, month - 1, day, hourOfDay, minute);
    return wallClockMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
  } catch {
    // `Intl` rejects zone names that it does not know, such as `GMT+05:30` on Android.
    return -new Date(timeMs).getTimezoneOffset();
  }
}
