// Each parser turns one line into a token `{text, date, timeMs, ...}`. `timeMs` counts from
// midnight; `date` and `timeMs` are absent if the line has none.
import {HOUR_MS, MINUTE_MS} from '../../../common/time';
import {DATE_SOURCE, parseDateLine} from './dates';

const TIME_PATTERN =
  /^(\d{1,2})(?::(\d\d)(?::(\d\d)(?:[.,]\d{1,9})?)?|\.(\d\d))?(\s?([ap])\.?m\.?(?![\p{L}\p{N}'’]))?/iu;
const WORD_START_PATTERN = /^(?:[\p{L}\p{N}]|:\d)/u;
const HALF_DAY_MS = 12 * HOUR_MS;

/** Parses the time that starts `text` into `{timeMs, isValid, hasMeridiem, label, rest}`. */
function matchTime(text) {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [
    ,
    hours,
    colonMinutes,
    seconds = 0,
    dotMinutes,
    suffix = '',
    meridiem,
  ] = match;
  // In `14:00 PM review`, PM is the first word of the text.
  const hasMeridiem = Boolean(meridiem) && hours >= 1 && hours <= 12;
  if (!colonMinutes && !hasMeridiem) {
    return null;
  }
  const minutes = colonMinutes ?? dotMinutes ?? 0;
  const hourOfDay = hasMeridiem
    ? (hours % 12) + (/p/i.test(meridiem) ? 12 : 0)
    : hours;
  const length = match[0].length - (hasMeridiem ? 0 : suffix.length);
  return {
    timeMs: hourOfDay * HOUR_MS + minutes * MINUTE_MS + seconds * 1000,
    isValid: hours < 24 && minutes < 60 && seconds < 60,
    hasMeridiem,
    label: text.slice(0, length),
    rest: text.slice(length),
  };
}

function matchTimeWord(text) {
  const time = matchTime(text);
  return time && !WORD_START_PATTERN.test(time.rest) ? time : null;
}

const createTimedToken = (time, fields) => ({
  timeMs: time.timeMs,
  invalidTime: time.isValid ? undefined : time.label,
  ...fields,
});

// If a mistyped date were read as text, the entries below it would get the previous date.
const EXPORT_DATE_SHAPE =
  /^(\p{L}+, \d{1,2}\.? \p{L}+( \d{1,5})?|\d{1,2} \p{L}+ \d{4})$/u;
const JRNL_DATE_SHAPE =
  /^\[(?=[^\]]{0,30}\d{4})[^\]]{4,30}\s\d{1,2}:\d\d[^\]]{0,15}\](\s|$)/;

/** Parses a line of Minuted's text export: a date, `09:15  text` or `[Note title]`. */
export function parseExportLine(line) {
  const content = line.trimStart();
  const time = matchTimeWord(content);
  if (time) {
    return createTimedToken(time, {
      text: time.rest.replace(/^\s{1,2}/, ''),
      hasExportSeparator: /^(\s\s|\t)/.test(time.rest),
    });
  }
  const date = parseDateLine(content);
  return {
    text: line,
    date,
    hasUnreadableDate: !date && EXPORT_DATE_SHAPE.test(content),
    isNoteLabel: content.startsWith('[') && content.endsWith(']'),
    hasElapsedTime: /^[+-]\d+:\d\d:\d\d(\s|$)/.test(content),
  };
}

const JRNL_DATE_PATTERN = new RegExp(
  `^\\s*(\\[)?${DATE_SOURCE}(?:T|,?\\s+(?:at\\s)?)?`,
  'i',
);
const JRNL_ZONE_PATTERN =
  /^(?:\s?[ap]m)?\s?(?:(Z|UTC)|([+-])([01]\d):?([0-5]\d)|[A-Z]{3,5})?\]\s?/i;

function getZoneOffset([, utc, sign, hours, minutes]) {
  if (sign) {
    return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
  }
  return utc ? 0 : undefined;
}

// jrnl prints `| ` before each body line. A table row also ends with a bar.
const JRNL_INDENT_PATTERN = /^\|(?:$| (?!.*\|$))/;

const createJrnlBodyToken = text => ({
  text,
  hasUnreadableDate: JRNL_DATE_SHAPE.test(text),
});

/** Parses `[2027-01-07 09:15] text`, or with `allowsBareDate` the form that jrnl prints. */
export function parseJrnlLine(line, {parseDate, allowsBareDate}) {
  const [prefix, bracket, dateText] = JRNL_DATE_PATTERN.exec(line) ?? [];
  if (!prefix || !(bracket || allowsBareDate)) {
    return createJrnlBodyToken(
      allowsBareDate ? line.replace(JRNL_INDENT_PATTERN, '') : line,
    );
  }
  const date = parseDate(dateText);
  const rest = line.slice(prefix.length);
  if (bracket && /^\](\s|$)/.test(rest)) {
    return {date, text: rest.slice(2), hasTextAfterDate: true};
  }
  const time = bracket ? matchTime(rest) : matchTimeWord(rest);
  if (time && !bracket) {
    return createTimedToken(time, {date, text: time.rest.trimStart()});
  }
  const zone = time && JRNL_ZONE_PATTERN.exec(time.rest);
  return zone
    ? createTimedToken(time, {
        date,
        tzOffsetMin: getZoneOffset(zone),
        text: time.rest.slice(zone[0].length).trimStart(),
      })
    : createJrnlBodyToken(line);
}

const MARKDOWN_PREFIX_PATTERN =
  /^(\s*)(?:([-*+•–—]|\d{1,3}[.)])(?:\s+|$))?(?:(#{1,6})\s+)?((?:\[[^\]\d]\]|TODO|DOING|DONE|LATER|NOW)\s+)?(\*{1,2}|_{1,2}|==|`|\[|\()?/;
// Logseq writes these lines itself and never displays them.
const LOGSEQ_PROPERTY_PATTERN =
  /^\s*(?:(?:id|collapsed|heading|background-color|logseq\.[\w.-]+):: |:LOGBOOK:$|CLOCK: \[|:END:$)/;
const CLOSING_MARKERS = {'[': ']', '(': ')'};
const RANGE_SEPARATOR_PATTERN = /^\s?[-–—]\s?/;

/** In `9:30-10:00 PM`, the start is the last 9:30 before the end. */
function getRangeStartTime(start, end) {
  if (start.hasMeridiem || !end.hasMeridiem) {
    return start.timeMs;
  }
  const morningTime = start.timeMs % HALF_DAY_MS;
  return morningTime + HALF_DAY_MS <= end.timeMs || morningTime > end.timeMs
    ? morningTime + HALF_DAY_MS
    : morningTime;
}

/** Parses `- 09:15 text`. The marker is optional, and the time may be emphasized or a range. */
export function parseMarkdownLine(line) {
  const [prefix, indent, bullet, heading, checkbox = '', marker = ''] =
    MARKDOWN_PREFIX_PATTERN.exec(line);
  const content = line.slice(prefix.length - checkbox.length - marker.length);
  const time = matchTimeWord(line.slice(prefix.length));
  if (!time?.isValid) {
    // Nested and numbered items keep their markers, which carry structure.
    const omitsMarker = bullet
      ? bullet.length === 1 && (!indent || !content)
      : heading;
    // Outside a heading, a link to a day is navigation.
    const markupPattern = heading ? /[*[\]]/g : /\*/g;
    return {
      text: omitsMarker ? content : line.replace(/^\s*[-*_=]{3,}$/, ''),
      date: bullet ? null : parseDateLine(content.replace(markupPattern, '')),
      headingLevel: bullet ? undefined : heading?.length,
      isTitle: LOGSEQ_PROPERTY_PATTERN.test(line),
      isListItem: Boolean(bullet),
    };
  }
  const end =
    RANGE_SEPARATOR_PATTERN.test(time.rest) &&
    matchTimeWord(time.rest.replace(RANGE_SEPARATOR_PATTERN, ''));
  if (end) {
    return {timeMs: getRangeStartTime(time, end), text: content};
  }
  const closingMarker = CLOSING_MARKERS[marker] ?? marker;
  const rest = time.rest.replace(/^[:：]/, '');
  const isMarkerClosed = rest.startsWith(closingMarker);
  const text = rest
    .slice(isMarkerClosed ? closingMarker.length : 0)
    .trimStart()
    .replace(/^[-–—:|,](\s+|$)/, '');
  return {
    timeMs: time.timeMs,
    text: checkbox + (isMarkerClosed ? '' : marker) + text,
  };
}
