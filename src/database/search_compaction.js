// About 1 MB of the index, so that autosave and reads never wait long for a step.
const STEP_PAGE_COUNT = 250;

const CHANGE_COUNT_STATEMENT = {sql: 'SELECT total_changes() AS changeCount'};

/**
 * Does one step of merging the search index into a single segment, which drops the trigrams of
 * removed text. Resolves to false once no permanent deletion awaits that merge.
 */
export async function runCompactionStep(database) {
  const [{requestCount}] = await database.executeQuery(
    'SELECT requestCount FROM search_compaction',
  );
  if (requestCount === 0) {
    return false;
  }
  const [[before], , [after]] = await database.executeBatch([
    CHANGE_COUNT_STATEMENT,
    {
      sql: `INSERT INTO search_index (search_index, rank) VALUES ('merge', -${STEP_PAGE_COUNT})`,
    },
    CHANGE_COUNT_STATEMENT,
  ]);
  // FTS5 documents fewer than two changes as the sign that nothing was left to merge.
  if (after.changeCount - before.changeCount < 2) {
    await database.executeQuery(
      'UPDATE search_compaction SET requestCount = 0 WHERE requestCount = ?',
      [requestCount],
    );
  }
  return true;
}
