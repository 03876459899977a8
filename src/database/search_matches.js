import {
  buildFirstIndexKeySql,
  buildFirstTextKeySql,
  buildHourSql,
  END_HOUR,
  LOCAL_ID_MASK,
  TEXT_KEY_MASK,
} from './search_key';
import {buildIndexQuery} from './search_trigrams';

// SQLite limits the depth of an expression, so further terms are passed as one JSON array.
const MAX_INLINE_TERM_COUNT = 8;

const HOUR_SQL = buildHourSql('createdAt');
const LOCAL_ID_SQL = `textKey & ${LOCAL_ID_MASK} AS localId`;
const MATCH_ORDER_SQL = 'ORDER BY createdAt DESC, sortKey DESC';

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
  {beforeHour = END_HOUR, limit},
) {
  const filter = buildTermFilter(terms);
  const [row] = await database.executeQuery(
    `WITH matches AS MATERIALIZED (
      SELECT ${LOCAL_ID_SQL}, noteId, createdAt, sortKey
      FROM search_index(?) CROSS JOIN search_texts ON textKey = search_index.rowid & ${TEXT_KEY_MASK}
      WHERE ${filter.sql} AND search_index.rowid < ${buildFirstIndexKeySql('?')}
      ORDER BY search_index.rowid DESC LIMIT ?
    ), bound AS MATERIALIZED (
      SELECT iif(count(*) < ?, NULL, min(${HOUR_SQL}) + 1) AS beforeHour FROM matches
    ), note_matches AS (
      SELECT noteId, max(createdAt) AS lastMatchAt,
        json_group_array(localId ${MATCH_ORDER_SQL}) AS localIds
      FROM bound, matches WHERE beforeHour IS NULL OR ${HOUR_SQL} >= beforeHour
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
  const firstKeySql = buildFirstTextKeySql('note.value');
  const rows = await database.executeQuery(
    // Ordering in the subquery takes half the time of ordering in the aggregate.
    `SELECT (SELECT json_group_array(localId) FROM (
      SELECT ${LOCAL_ID_SQL} FROM search_texts
      WHERE textKey BETWEEN ${firstKeySql} AND ${firstKeySql} + ${LOCAL_ID_MASK}
        AND ${filter.sql} AND noteId = note.value AND ${HOUR_SQL} < ?
      ${MATCH_ORDER_SQL}
    )) AS localIds FROM json_each(?) AS note ORDER BY note.key`,
    [...filter.params, beforeHour, JSON.stringify(noteIds)],
  );
  return rows.map(row => JSON.parse(row.localIds));
}
