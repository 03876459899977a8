import {groupEntriesByDay} from './days.js';
import {formatClockTime, formatLongDate} from './time.js';

/**
 * Formats `entries` for the clipboard and the text export: a date line above each day, then
 * `HH:mm  text` per entry. `formatTime(entry)` replaces the time label; `null` omits it.
 */
export function formatEntriesAsText(
  entries,
  {formatTime = formatClockTime} = {},
) {
  const formatLine = entry =>
    formatTime ? `${formatTime(entry)}  ${entry.text}` : entry.text;
  return groupEntriesByDay(entries)
    .map(group =>
      [formatLongDate(group.day), ...group.entries.map(formatLine)].join('\n'),
    )
    .join('\n\n');
}
