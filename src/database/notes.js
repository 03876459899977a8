import {formatNoteTitle} from '../../common/text';

// Enough code points for a title of emoji sequences.
const TITLE_SOURCE_LENGTH = 1000;

/** Builds a subquery for the text that `formatNoteTitle` turns into the title of `noteIdSql`. */
export function buildTitleSubquery(noteIdSql) {
  return `(
    SELECT substr(ltrim(title_entry.text), 1, ${TITLE_SOURCE_LENGTH}) FROM entries AS title_entry
    WHERE title_entry.noteId = ${noteIdSql} AND title_entry.isVisible
      AND title_entry.deletedAt IS NULL AND trim(title_entry.text) <> ''
    ORDER BY title_entry.sortKey, title_entry.id LIMIT 1)`;
}

async function querySummaries(database, clauses, params) {
  const rows = await database.executeQuery(
    `SELECT noteId AS id, entryCount, lastEntryAt,
      ${buildTitleSubquery('note_summaries.noteId')} AS title,
      (SELECT tzOffsetMin FROM entries
        WHERE noteId = note_summaries.noteId AND createdAt = lastEntryAt AND isVisible
      ) AS lastEntryTzOffsetMin
    FROM note_summaries WHERE ${clauses}`,
    params,
  );
  return rows.map(row => ({...row, title: formatNoteTitle(row.title)}));
}

const FIRST_POSITION = {lastEntryAt: Number.MAX_SAFE_INTEGER, id: ''};

/** Reads up to `limit` displayed notes that follow the summary `after`, newest entry first. */
export function readNoteSummaries(
  database,
  {after = FIRST_POSITION, limit = -1} = {},
) {
  return querySummaries(
    database,
    '(lastEntryAt, noteId) < (?, ?) ORDER BY lastEntryAt DESC, noteId DESC LIMIT ?',
    [after.lastEntryAt, after.id, limit],
  );
}

/** Reads the summary of `noteId`, or `undefined` if the note has no displayed entry. */
export async function readNoteSummary(database, noteId) {
  const [summary] = await querySummaries(database, 'noteId = ?', [noteId]);
  return summary;
}

/** Reads the stored row of `noteId`, if any, and in `hasEntries` whether the note is displayed. */
export async function readNoteRow(database, noteId) {
  const [row] = await database.executeQuery(
    `SELECT *, EXISTS (SELECT 1 FROM note_summaries WHERE noteId = notes.id) AS hasEntries
      FROM notes WHERE id = ?`,
    [noteId],
  );
  return row;
}

/** Reads a map from each of `noteIds` to the title of that note. */
export async function readNoteTitles(database, noteIds) {
  const rows = await database.executeQuery(
    `SELECT ids.value AS noteId, ${buildTitleSubquery('ids.value')} AS title
      FROM json_each(?) AS ids`,
    [JSON.stringify([...new Set(noteIds)])],
  );
  return new Map(rows.map(row => [row.noteId, formatNoteTitle(row.title)]));
}
