// A `date` is `{text, daysByOrder}`: its spelling, and the day that it means in each field order
// in which it is valid. `01/02/2027` has two days; `7 January 2027` has one day in every order.
import {uniq} from 'es-toolkit/array/uniq';
import {mapValues} from 'es-toolkit/object/mapValues';
import {pickBy} from 'es-toolkit/object/pickBy';
import {formatLongDate, MONTH_NAMES} from '../../../common/time';
import {isValidDay} from '../../utils/day_validation';
import {FileError} from '../backup/FileError';

// Indexes of the year, the month and the day.
const FIELD_ORDERS = {dmy: [2, 1, 0], mdy: [2, 0, 1], ymd: [0, 1, 2]};
const SUPPORTED_YEAR_PATTERN = /^(19|20)/;

const MONTH_PREFIXES = MONTH_NAMES.map(name => name.slice(0, 3).toLowerCase());
const MONTH = `(?:${[...MONTH_NAMES, 'sept', ...MONTH_PREFIXES].join('|')})\\.?`;
const WEEKDAY =
  '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\\.?';
const DAY = '\\d{1,2}(?:st|nd|rd|th|\\.)?';
const GAP = '[\\s,_-]{1,3}';

/** Source of a case-insensitive pattern for a date; its one group leaves out the weekday. */
export const DATE_SOURCE = `(?:${WEEKDAY}${GAP})?(${[
  '\\d{4}[-/._]\\d{1,2}[-/._]\\d{1,2}',
  '\\d{1,2}[-/._]\\d{1,2}[-/._]\\d{4}',
  '\\d{1,2}/\\d{1,2}/\\d\\d',
  '\\d\\d[-._]\\d\\d[-._]\\d\\d',
  '(?:19|20)\\d\\d[01]\\d[0-3]\\d',
  `${DAY}${GAP}${MONTH}${GAP}\\d{4}`,
  `${MONTH}${GAP}${DAY}${GAP}\\d{4}`,
].join('|')})(?!\\d)(?:${GAP}${WEEKDAY}(?![a-z]))?`;

const EMBEDDED_DATE_PATTERN = new RegExp(`(?:^|\\D)${DATE_SOURCE}`, 'i');
const WHOLE_DATE_PATTERN = new RegExp(`^${DATE_SOURCE}:?$`, 'i');

function buildDay([year, month, dayOfMonth]) {
  const century = year < 70 ? '20' : '19';
  const day = [
    year.length === 2 ? century + year : year,
    month.padStart(2, '0'),
    dayOfMonth.padStart(2, '0'),
  ].join('-');
  return isValidDay(day) ? day : null;
}

/** Parses `text`, which is the group of a `DATE_SOURCE` match. */
export function parseDate(text) {
  const fields = text.match(/\d+/g);
  const monthIndex = MONTH_PREFIXES.findIndex(prefix =>
    text.toLowerCase().includes(prefix),
  );
  let orderedFields;
  if (monthIndex >= 0) {
    orderedFields = [fields[1], String(monthIndex + 1), fields[0]];
  } else if (fields[0].length >= 4) {
    orderedFields = text.match(/(\d{4})\D?(\d\d?)\D?(\d\d?)/).slice(1);
  }
  const days = mapValues(FIELD_ORDERS, indexes =>
    buildDay(orderedFields ?? indexes.map(index => fields[index])),
  );
  return {text, daysByOrder: pickBy(days, Boolean)};
}

function matchDate(pattern, text) {
  const match = pattern.exec(text);
  return match && parseDate(match[1]);
}

/** Returns the first date in `text`, or null. */
export const findDate = text => matchDate(EMBEDDED_DATE_PATTERN, text);

/** Returns the date that is the whole of `text`, or null. */
export const parseDateLine = text => matchDate(WHOLE_DATE_PATTERN, text);

/** Returns the field orders that fit all valid `dates`; every order if they contradict each other. */
export function inferFieldOrders(dates) {
  const orders = Object.keys(FIELD_ORDERS);
  const validDates = uniq(dates).filter(
    date => getPossibleDays(date, orders).length > 0,
  );
  const fittingOrders = orders.filter(order =>
    validDates.every(date => date.daysByOrder[order]),
  );
  return fittingOrders.length > 0 ? fittingOrders : orders;
}

export function getPossibleDays(date, orders) {
  return uniq(orders.map(order => date.daysByOrder[order]).filter(Boolean));
}

/** Returns the only one of the possible `days` of `dateText`, or throws a `FileError`. */
export function requireOneDay(days, dateText, lineNumber) {
  const createError = problem =>
    new FileError(`“${dateText}” ${problem}`, {lineNumber});
  if (days.length === 0) {
    throw createError('is not a real date. Correct it and try again.');
  }
  if (days.length > 1) {
    const labels = days.map(day => formatLongDate(day).replace(/^\w+, /, ''));
    throw createError(
      `is ambiguous: it could be ${labels.join(' or ')}. Write dates with the year first, like ${days[0]}, and try again.`,
    );
  }
  if (!SUPPORTED_YEAR_PATTERN.test(days[0])) {
    throw createError(
      'is not between 1900 and 2099. Correct it and try again.',
    );
  }
  return days[0];
}
