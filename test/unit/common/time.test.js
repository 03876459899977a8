import {formatEntriesAsText} from '../../../common/note_text';
import {
  addDays,
  formatClockTime,
  formatDateHeading,
  formatDuration,
  formatElapsedTime,
  formatShortDate,
  getDay,
} from '../../../common/time';

const buildTimestamp = (isoTime, tzOffsetMin = 0) => ({
  createdAt: Date.parse(isoTime),
  tzOffsetMin,
});

test('shows the wall-clock time and date of the writer', () => {
  const timestamp = buildTimestamp('2027-01-06T23:59:30-08:00', -480);
  expect(getDay(timestamp)).toBe('2027-01-06');
  expect(formatClockTime(timestamp)).toBe('23:59');
  expect(formatClockTime(timestamp, {includeSeconds: true})).toBe('23:59:30');
});

test.each([
  ['00:05', '12:05 AM'],
  ['09:15', '9:15 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('formats %s on a 12-hour clock as %s', (time, expected) => {
  const timestamp = buildTimestamp(`2027-01-07T${time}Z`);
  expect(formatClockTime(timestamp, {uses24HourClock: false})).toBe(expected);
});

test('names today and adds the year to other years', () => {
  const today = '2027-01-07';
  expect(formatDateHeading(today, today)).toBe('Today · Thursday, 7 January');
  expect(formatDateHeading('2027-01-06', today)).toBe('Wednesday, 6 January');
  expect(formatDateHeading(addDays(today, -7), today)).toBe(
    'Thursday, 31 December 2026',
  );
  expect(formatShortDate('2027-01-06', today)).toBe('6 Jan');
  expect(formatShortDate('2026-12-09', today)).toBe('9 Dec 2026');
});

test('formats durations', () => {
  expect([45e3, 720e3, 3900e3, 3600e3, 183_660e3].map(formatDuration)).toEqual([
    '45 s',
    '12 min',
    '1 h 5 min',
    '1 h',
    '2 d 3 h',
  ]);
  expect([0, 249e3, 3600e3, -30e3].map(formatElapsedTime)).toEqual([
    '0:00:00',
    '0:04:09',
    '1:00:00',
    '-0:00:30',
  ]);
});

test('writes a date line above each day of copied text', () => {
  const entries = [
    {...buildTimestamp('2027-01-06T16:42Z'), text: 'first'},
    {...buildTimestamp('2027-01-06T16:40Z'), text: '  indented'},
    {...buildTimestamp('2027-01-07T09:02Z'), text: 'next day'},
  ];
  expect(formatEntriesAsText(entries).split('\n')).toEqual([
    'Wednesday, 6 January 2027',
    '16:42  first',
    '16:40    indented',
    '',
    'Thursday, 7 January 2027',
    '09:02  next day',
  ]);
  expect(formatEntriesAsText(entries.slice(2), {formatTime: null})).toBe(
    'Thursday, 7 January 2027\nnext day',
  );
});
