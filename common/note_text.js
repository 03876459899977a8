import {groupEntriesByDay} from './days.js';
import {formatClockTime, formatLongDate} from './time.js';

/**
 * Formats `entries` for the clipboard and the text export: a date line above each day, then
 * `HH:mm  text` per entry. `formatTime(entry)` replaces the time label; `null` omits it.
 * `noteTitles`, a map from note id to title, adds a `[title]` line where the note changes.
 */
export function formatEntriesAsText(
  entries,
  {formatTime = formatClockTime, noteTitles} = {},
) {
  function formatLine(entry, index, dayEntries) {
    const line = formatTime
      ? `${formatTime(entry)}  ${entry.text}`
      : entry.text;
    return noteTitles && entry.noteId !== dayEntries[index - 1]?.noteId
      ? `[${noteTitles.get(entry.noteId)}]\n${line}`
      : line;
  }
  return groupEntriesByDay(entries)
    .map(group =>
      [formatLongDate(group.day), ...group.entries.map(formatLine)].join('\n'),
    )
    .join('\n\n');
}
