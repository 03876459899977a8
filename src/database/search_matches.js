import {HOUR_MS} from '../../common/time';
import {
  buildFirstKeySql,
  buildSearchKeySql,
  KEY_HOUR_SQL,
  KEY_LOCAL_ID_SQL,
  MAX_KEY_HOUR,
} from './search_key';
import {buildIndexQuery} from './search_trigrams';

// SQLite limits the depth of an expression, so further terms are passed as one JSON array.
const MAX_INLINE_TERM_COUNT = 8;

const LOCAL_IDS_SQL = `json_group_array(
  ${KEY_LOCAL_ID_SQL} ORDER BY createdAt DESC, sortKey DESC)`;

/** Builds the condition that `foldedText` contains all `terms`, as `{sql, params}`. */
function buildTermFilter(terms) {
  const params = terms.slice(0, MAX_INLINE_TERM_COUNT);
  const conditions = params.map(() => 'instr(foldedText, ?)');
  if (terms.length > MAX_INLINE_TERM_COUNT) {
    params.push(JSON.stringify(terms.slice(MAX_INLINE_TERM_COUNT)));
    conditions.push(
      'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(foldedText, value))',
    );
  }
  return {sql: conditions.join(' AND '), params};
}

/**
 * Reads the matches of `terms` in the whole hours before `beforeHour` that hold fewer than `limit`
 * of them. Resolves to `notes`, each `{noteId, localIds}` and newest first, and to the `beforeHour`
 * of the next call, which is null once no older match exists.
 */
export async function readNewestMatches(
  database,
  terms,
  {beforeHour = MAX_KEY_HOUR, limit},
) {
  const filter = buildTermFilter(terms);
  const [row] = await database.executeQuery(
    `WITH matches AS MATERIALIZED (
      SELECT searchKey, noteId, createdAt, sortKey
      FROM search_index(?) CROSS JOIN search_texts ON searchKey = +search_index.rowid
      WHERE ${filter.sql} AND search_index.rowid < ${buildFirstKeySql('?')}
      ORDER BY search_index.rowid DESC LIMIT ?
    ), bound AS MATERIALIZED (
      SELECT iif(count(*) < ?, NULL, min(${KEY_HOUR_SQL}) + 1) AS beforeHour FROM matches
    ), note_matches AS (
      SELECT noteId, max(createdAt) AS lastMatchAt, ${LOCAL_IDS_SQL} AS localIds
      FROM bound, matches WHERE beforeHour IS NULL OR ${KEY_HOUR_SQL} >= beforeHour
      GROUP BY noteId
    )
    SELECT (SELECT beforeHour FROM bound) AS beforeHour, json_group_array(
      json_object('noteId', noteId, 'localIds', json(localIds))
      ORDER BY lastMatchAt DESC, noteId DESC
    ) AS notes FROM note_matches`,
    [buildIndexQuery(terms), ...filter.params, beforeHour, limit, limit],
  );
  return {beforeHour: row.beforeHour, notes: JSON.parse(row.notes)};
}

/** Reads for each of `noteIds` the `localId` of its matches before `beforeHour`, newest first. */
export async function readOlderMatches(database, terms, {noteIds, beforeHour}) {
  const filter = buildTermFilter(terms);
  const rows = await database.executeQuery(
    `SELECT (
      SELECT ${LOCAL_IDS_SQL} FROM (
        SELECT search_texts.* FROM entries INDEXED BY entries_by_note_time
        CROSS JOIN search_texts ON searchKey = ${buildSearchKeySql('entries')}
        WHERE entries.noteId = note.value AND isVisible AND entries.createdAt <= ?
          AND ${KEY_HOUR_SQL} < ? AND ${filter.sql})
    ) AS localIds FROM json_each(?) AS note ORDER BY note.key`,
    [
      beforeHour * HOUR_MS,
      beforeHour,
      ...filter.params,
      JSON.stringify(noteIds),
    ],
  );
  return rows.map(row => JSON.parse(row.localIds));
}
