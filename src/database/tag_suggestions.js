const MAX_CODE_POINT = '\u{10FFFF}';

// A loose index scan: two seeks per distinct tag, however many entries have that tag.
const RECENT_TAGS_SQL = `
  WITH RECURSIVE candidates (tag) AS (
    SELECT min(tag) FROM entry_tags WHERE tag >= ?1 AND tag < ?2
    UNION ALL
    SELECT (SELECT min(tag) FROM entry_tags WHERE tag > candidates.tag AND tag < ?2)
    FROM candidates WHERE tag IS NOT NULL
  ), usages AS MATERIALIZED (
    SELECT tag, (
      SELECT createdAt FROM entry_tags WHERE tag = candidates.tag AND entryId <> ?3
      ORDER BY createdAt DESC LIMIT 1
    ) AS lastUsedAt FROM candidates
  )
  SELECT tag FROM usages WHERE lastUsedAt IS NOT NULL
  ORDER BY tag = ?1 DESC, lastUsedAt DESC, tag LIMIT ?4`;

/**
 * Reads up to `limit` tag names that start with `prefix` (in stored form): an exact match, then
 * the most recently used. Uses in the entry `excludedEntryId` do not count.
 */
export async function readRecentTags(
  database,
  {prefix = '', limit, excludedEntryId = ''},
) {
  const rows = await database.executeQuery(RECENT_TAGS_SQL, [
    prefix,
    prefix + MAX_CODE_POINT,
    excludedEntryId,
    limit,
  ]);
  return rows.map(row => row.tag);
}
