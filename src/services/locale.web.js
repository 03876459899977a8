export function uses24HourClock() {
  const formatter = new Intl.DateTimeFormat(undefined, {hour: 'numeric'});
  return ['h23', 'h24'].includes(formatter.resolvedOptions().hourCycle);
}

export const getTzOffsetMin = timeMs => -new Date(timeMs).getTimezoneOffset();

export const getCountry = () =>
  new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale).maximize()
    .region;
