import {
  addMonths,
  buildMonthGrid,
  getFirstWeekday,
} from '../../../src/components/calendar/month_grid';
import {isValidDay} from '../../../src/utils/day_validation';

test.each([
  ['GB', 4],
  ['US', 5],
  ['EG', 6],
])('in %s, Friday 1 January 2027 is in column %i', (countryCode, column) => {
  const [firstWeek] = buildMonthGrid('2027-01', getFirstWeekday(countryCode));
  expect(firstWeek.indexOf('2027-01-01')).toBe(column);
});

test.each([
  ['2027-02', 28],
  ['2028-02', 29],
  ['2027-08', 31],
])('the grid of %s holds %i days', (month, dayCount) => {
  expect(buildMonthGrid(month, 1).flat().filter(Boolean)).toHaveLength(
    dayCount,
  );
});

test('months are added across years', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
  expect(addMonths('2027-12', 13)).toBe('2029-01');
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-7', false],
  ['2027-01-07T09:00', false],
  [undefined, false],
])('isValidDay(%j) is %j', (value, expected) => {
  expect(isValidDay(value)).toBe(expected);
});
