import {addDays, MONTH_NAMES} from '../../../common/time';

// A `month` is a `YYYY-MM` string. A `weekday` is 0 for Sunday to 6 for Saturday.

export const DAYS_PER_WEEK = 7;
// Every month gets six rows, so the buttons stay under the pointer when the month changes.
const WEEK_COUNT = 6;

// Hermes has no `Intl.Locale.getWeekInfo`; these are the regions that do not start on Monday.
const SUNDAY_COUNTRIES =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

export const getMonth = day => day.slice(0, 7);

export function getFirstWeekday(countryCode) {
  if (SUNDAY_COUNTRIES.split(' ').includes(countryCode)) {
    return 0;
  }
  return SATURDAY_COUNTRIES.split(' ').includes(countryCode) ? 6 : 1;
}

export function addMonths(month, monthCount) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** Formats `month` as `January 2027`. */
export function formatMonth(month) {
  return `${MONTH_NAMES[Number(month.slice(5)) - 1]} ${month.slice(0, 4)}`;
}

/** Returns the rows of `month`: seven days each, with null for the days of other months. */
export function buildMonthGrid(month, firstWeekday) {
  const firstDay = `${month}-01`;
  const leadingCount =
    (new Date(firstDay).getUTCDay() - firstWeekday + DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  return Array.from({length: WEEK_COUNT}, (_week, row) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, column) => {
      const day = addDays(
        firstDay,
        row * DAYS_PER_WEEK + column - leadingCount,
      );
      return getMonth(day) === month ? day : null;
    }),
  );
}
