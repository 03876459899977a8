import {addDays} from '../../common/time';

/** Tells whether `value` is a `YYYY-MM-DD` string that names an existing date. */
export function isValidDay(value) {
  return (
    /^\d{4}-\d\d-\d\d$/.test(value) &&
    !Number.isNaN(Date.parse(value)) &&
    // `Date.parse` turns 30 February into a date in March.
    addDays(value, 0) === value
  );
}
