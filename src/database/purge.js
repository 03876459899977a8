// Parameters: the cutoff time, whether a user is signed in, and the row limit. A dirty tombstone
// stays while an account may still need it, also after a sign-out.
const buildPurgeSql = (table, condition, returnedColumn = 'NULL') => `
  DELETE FROM ${table} WHERE rowid IN (
    SELECT rowid FROM ${table}
    WHERE deletionReason IN ('user', 'merge', 'empty', 'permanent') AND deletedAt < ?
      AND NOT (dirty AND (? OR (SELECT userId IS NOT NULL FROM sync_state)))
      AND ${condition}
    LIMIT ?)
  RETURNING ${returnedColumn} AS localPath`;

// Children come first, because a row that still has children stays.
const PURGE_STATEMENTS = [
  buildPurgeSql('images', 'true', 'localPath'),
  buildPurgeSql(
    'entries',
    `conflictSourceId IS NULL
      AND NOT EXISTS (SELECT 1 FROM images WHERE entryId = entries.id)`,
  ),
  buildPurgeSql(
    'notes',
    `NOT EXISTS (SELECT 1 FROM note_summaries WHERE noteId = notes.id)
      AND NOT EXISTS (
        SELECT 1 FROM entries WHERE noteId = notes.id AND entries.deletedAt IS NOT NULL)`,
  ),
];

/**
 * Removes up to `limit` tombstones per table that are older than `cutoffTime`. Resolves to the
 * `localPaths` of the removed images, and to whether more rows may be due.
 */
export async function purgeTombstones(
  database,
  {cutoffTime, isSignedIn, limit},
) {
  const results = await database.executeBatch(
    PURGE_STATEMENTS.map(sql => ({
      sql,
      params: [cutoffTime, Number(isSignedIn), limit],
    })),
  );
  return {
    localPaths: results[0].map(row => row.localPath).filter(Boolean),
    hasMore: results.some(rows => rows.length === limit),
  };
}

/** Clears `localPath` in permanently deleted images, and resolves to the previous values. */
export async function detachErasedImageFiles(database) {
  const condition = `deletionReason = 'permanent' AND deletedAt IS NOT NULL
    AND +localPath IS NOT NULL`;
  const [rows] = await database.executeBatch([
    {sql: `SELECT localPath FROM images WHERE ${condition}`},
    {sql: `UPDATE images SET localPath = NULL WHERE ${condition}`},
  ]);
  return rows.map(row => row.localPath);
}

/**
 * Returns those of `localPaths` that no image row needs. Sync stores a download as `<id>.jpg`
 * before it sets `localPath`, so the id of a row also counts as a reference.
 */
export async function findUnreferencedPaths(database, localPaths) {
  const rows = await database.executeQuery(
    `SELECT value FROM json_each(?)
      WHERE NOT EXISTS (SELECT 1 FROM images WHERE localPath = value)
        AND NOT EXISTS (SELECT 1 FROM images
          WHERE images.id = replace(value, '.jpg', '') AND deletionReason IS NOT 'permanent')`,
    [JSON.stringify(localPaths)],
  );
  return rows.map(row => row.value);
}
