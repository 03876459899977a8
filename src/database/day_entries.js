import {MINUTE_MS} from '../../common/time';
import {readNoteTitles} from './notes';
import {
  createEntryItem,
  queryResultEntries,
  TIME_ORDER_COLUMNS,
} from './result_entries';

const START_POSITION = {
  createdAt: Number.MIN_SAFE_INTEGER,
  noteId: '',
  sortKey: '',
  id: '',
};

// Ignores seconds, so that a duration equals the difference of the displayed times.
const getDurationMs = (startMs, endMs) =>
  (Math.floor(endMs / MINUTE_MS) - Math.floor(startMs / MINUTE_MS)) * MINUTE_MS;

/**
 * Creates the result reader of `day`: the entries of all notes, oldest first. Each item has
 * `gapMs`, the time since the entry above, and `noteTitle` is set where the note changes.
 */
export function createDayReader(database, day) {
  let lastEntry = null;
  return {
    async readPage(limit) {
      const position = lastEntry ?? START_POSITION;
      const entries = await queryResultEntries(
        database,
        `entries WHERE day = ? AND isVisible
          AND (${TIME_ORDER_COLUMNS}) > (?, ?, ?, ?)
        ORDER BY ${TIME_ORDER_COLUMNS} LIMIT ?`,
        [day, ...TIME_ORDER_COLUMNS.map(name => position[name]), limit],
      );
      const titles = await readNoteTitles(
        database,
        entries.map(({noteId}) => noteId),
      );
      const items = entries.map((entry, index) => {
        const previous = entries[index - 1] ?? lastEntry;
        return createEntryItem(entry, {
          gapMs: getDurationMs((previous ?? entry).createdAt, entry.createdAt),
          noteTitle:
            entry.noteId === previous?.noteId ? null : titles.get(entry.noteId),
        });
      });
      lastEntry = entries.at(-1);
      return {items, hasMore: entries.length === limit};
    },
  };
}

/** Reads the counts and `durationMs` of `day`, and the nearest days with entries (or null). */
export async function readDaySummary(database, day) {
  const [{startMs, endMs, ...summary}] = await database.executeQuery(
    `SELECT count(*) AS entryCount, count(DISTINCT noteId) AS noteCount,
      min(createdAt) AS startMs, max(createdAt) AS endMs,
      (SELECT day FROM entries WHERE day < ? AND isVisible
        ORDER BY day DESC LIMIT 1) AS previousDay,
      (SELECT day FROM entries WHERE day > ? AND isVisible
        ORDER BY day LIMIT 1) AS nextDay
    FROM entries WHERE day = ? AND isVisible`,
    [day, day, day],
  );
  return {...summary, durationMs: getDurationMs(startMs, endMs)};
}

/** Reads the days of `month` (`YYYY-MM`) that have an entry, with one index seek per day. */
export async function readDaysWithEntries(database, month) {
  const rows = await database.executeQuery(
    `WITH RECURSIVE numbers (value) AS (
      SELECT 1 UNION ALL SELECT value + 1 FROM numbers WHERE value < 31)
    SELECT format('%s-%02d', ?, value) AS monthDay FROM numbers
    WHERE EXISTS (SELECT 1 FROM entries WHERE day = monthDay AND isVisible)`,
    [month],
  );
  return rows.map(row => row.monthDay);
}
