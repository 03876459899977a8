// Recognizes the lines of text files among the stored entries, whose ids the files do not have.
import {chunk} from 'es-toolkit/array/chunk';
import {groupBy} from 'es-toolkit/array/groupBy';
import {uniq} from 'es-toolkit/array/uniq';
import {memoize} from 'es-toolkit/function/memoize';
import {once} from 'es-toolkit/function/once';
import {DAY_MS, getDay, getDayNumber, MINUTE_MS} from '../../../common/time';
import {readEntriesOfDays} from '../../database/backup';
import {compareEntries} from '../../utils/sort_keys';
import {readStoredRows} from './stored_rows';

const DAYS_PER_QUERY = 20;

// Editors and messengers change the kind of spaces and the composition of accents.
const normalizeText = text =>
  text
    .trim()
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .normalize();

/** Identifies a line by what every text format keeps: its wall-clock minute and its text. */
export const getContentKey = ({createdAt, tzOffsetMin, text}) =>
  `${Math.floor(createdAt / MINUTE_MS) + tzOffsetMin} ${normalizeText(text)}`;

const getDayTextKey = entry =>
  `${getDayNumber(entry)} ${normalizeText(entry.text)}`;

/** Reads the rows that have the ids of `entries`, and the live rows on their days. */
export async function readCandidateRows(database, entries, task) {
  const rowsById = await readStoredRows(database, 'entries', entries, task);
  const days = uniq(entries.map(getDayNumber)).map(dayNumber =>
    getDay({createdAt: dayNumber * DAY_MS, tzOffsetMin: 0}),
  );
  const rowsByContent = new Map();
  for (const page of chunk(days, DAYS_PER_QUERY)) {
    const rows = await readEntriesOfDays(database, page);
    for (const row of rows.sort(compareEntries)) {
      const key = getContentKey(row);
      if (!rowsByContent.has(key)) {
        rowsByContent.set(key, []);
      }
      rowsByContent.get(key).push(row);
    }
    await task.advance();
  }
  const getRowsByDayText = once(() =>
    groupBy([...rowsByContent.values()].flat(), getDayTextKey),
  );
  return {rowsById, rowsByContent, getRowsByDayText};
}

/**
 * Returns a map from the `entries` of one file to the live rows with their content. An untimed
 * line gets another time when a timed one is inserted near it, so it also matches by day and text,
 * within the file's `noteId` and the notes that have the file's other lines.
 */
export function matchRows(
  {entries, noteId},
  {rowsById, rowsByContent, getRowsByDayText},
) {
  const matches = new Map();
  const noteIds = new Set([noteId]);
  const matchedIds = new Set();
  const unmatchedEntries = [];
  for (const entry of entries) {
    const match = rowsByContent.get(entry.contentKey)?.[entry.occurrence - 1];
    const row = match ?? rowsById.get(entry.id);
    if (row) {
      matches.set(entry, match);
      noteIds.add(row.noteId);
      matchedIds.add(row.id);
    } else if (!entry.hasStableTime) {
      unmatchedEntries.push(entry);
    }
  }

  const getUnmatchedRows = memoize(key =>
    (getRowsByDayText()[key] ?? [])
      .filter(row => noteIds.has(row.noteId) && !matchedIds.has(row.id))
      .reverse(),
  );
  for (const entry of unmatchedEntries) {
    matches.set(entry, getUnmatchedRows(getDayTextKey(entry)).pop());
  }
  return matches;
}
