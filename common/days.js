import {getDay, getDayNumber} from './time.js';

/** Tells whether `entry` needs a date heading below `previousEntry` (absent for the first). */
export function startsNewDay(entry, previousEntry) {
  return !previousEntry || getDayNumber(entry) !== getDayNumber(previousEntry);
}

/** Groups consecutive `entries` of one wall-clock date into `{day, entries}`. */
export function groupEntriesByDay(entries) {
  const groups = [];
  entries.forEach((entry, index) => {
    if (startsNewDay(entry, entries[index - 1])) {
      groups.push({day: getDay(entry), entries: []});
    }
    groups.at(-1).entries.push(entry);
  });
  return groups;
}
