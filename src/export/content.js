// `options` is `{timeStyle, uses24HourClock, theme, includesNoteTitles}`. `timeStyle` is `clock`,
// `seconds`, `elapsed`, or null for no timestamps.
import {formatEntriesAsText} from '../../common/note_text';
import {formatCount, formatEntryCount} from '../../common/plural';
import {formatClockTime, formatElapsedTime, getDay} from '../../common/time';

function createTimeFormatter({dayStartTimes}, {timeStyle, uses24HourClock}) {
  if (timeStyle === 'elapsed') {
    return entry => {
      // An entry can be deleted between the reads of the entries and of the start times.
      const startTime = Math.min(
        dayStartTimes.get(entry.noteId).get(getDay(entry)) ?? Infinity,
        entry.createdAt,
      );
      return `+${formatElapsedTime(entry.createdAt - startTime)}`;
    };
  }
  const clockOptions = {
    uses24HourClock,
    includeSeconds: timeStyle === 'seconds',
  };
  return timeStyle && (entry => formatClockTime(entry, clockOptions));
}

function buildHeader({title, entries}) {
  const noteCount = new Set(entries.map(entry => entry.noteId)).size;
  return {
    title,
    subtitle: `${formatEntryCount(entries.length)} from ${formatCount(noteCount, 'note')}`,
  };
}

/** Builds the text export of `source`, up to `entryLimit` entries. Clock times are 24-hour. */
export function buildText(source, {timeStyle, includesNoteTitles}, entryLimit) {
  const {entries, noteTitles} = source;
  const body = formatEntriesAsText(entries.slice(0, entryLimit), {
    formatTime: createTimeFormatter(source, {timeStyle, uses24HourClock: true}),
    noteTitles: includesNoteTitles && noteTitles,
  });
  if (!source.title) {
    return body;
  }
  const {title, subtitle} = buildHeader(source);
  return `${title} (${subtitle})\n\n${body}`;
}

/** Builds the snapshot of `source`, up to `entryLimit` entries. Images keep their `localPath`. */
export function buildSnapshot(source, options, entryLimit) {
  const {entries, noteTitles} = source;
  const formatTime = createTimeFormatter(source, options);
  return {
    theme: options.theme,
    header: source.title && buildHeader(source),
    entries: entries.slice(0, entryLimit).map(entry => ({
      day: getDay(entry),
      time: formatTime && formatTime(entry),
      text: entry.text,
      images: entry.images,
      source: options.includesNoteTitles
        ? {id: entry.noteId, title: noteTitles.get(entry.noteId)}
        : undefined,
    })),
  };
}
