import {RECORD_TABLES} from './local_writes';
import {DISCARD_STAGED_PULL_STATEMENTS} from './sync_state';
import {buildTableStatements, WITH_RECORDS_SQL} from './sync_tables';

const STAGED_COLUMNS = 'tableName, recordId, noteId, isDeleted, record';

const buildStageSql = table => `
  ${WITH_RECORDS_SQL}
  INSERT OR REPLACE INTO staged_records (${STAGED_COLUMNS})
  SELECT '${table}', value ->> 'id', value ->> '${table === 'notes' ? 'id' : 'noteId'}',
    value ->> 'deletedAt' IS NOT NULL, value
  FROM records`;

const NOTE_ID_SQL = {
  notes: 'id',
  entries: 'noteId',
  images:
    "coalesce((SELECT noteId FROM entries WHERE entries.id = entryId), '')",
};

const STAGE_PURGED_ROWS_STATEMENTS = RECORD_TABLES.map(table => ({
  sql: `INSERT OR IGNORE INTO staged_records (${STAGED_COLUMNS})
    SELECT '${table}', id, ${NOTE_ID_SQL[table]}, 1, NULL FROM ${table} WHERE NOT dirty`,
}));

/**
 * Stages a pulled `page` and the position after it. `page.isFullPull` tells that the pull began
 * at 0, so its final page also stages the removal of the clean rows that no page contained.
 */
export function stagePage(database, page) {
  const {isFullPull} = page;
  const hasPurgedRows = isFullPull && !page.hasMore && page.purgeCursor > 0;
  return database.executeBatch([
    ...buildTableStatements(table => page.records[table], buildStageSql),
    ...(hasPurgedRows ? STAGE_PURGED_ROWS_STATEMENTS : []),
    {
      sql: 'UPDATE sync_state SET stagedCursor = ?, stagedPurgeCursor = ?',
      params: [
        page.nextCursor,
        isFullPull && page.hasMore ? page.purgeCursor : null,
      ],
    },
  ]);
}

/** Discards the staged pages and makes the next pull start from 0. */
export function restartPull(database) {
  return database.executeBatch([
    ...DISCARD_STAGED_PULL_STATEMENTS,
    {sql: 'UPDATE sync_state SET stagedCursor = 0'},
  ]);
}

/** Builds the statement that completes a pull. */
export const buildCursorStatement = cursor => ({
  sql: 'UPDATE sync_state SET cursor = ?, stagedCursor = NULL',
  params: [cursor],
});

export const buildUnstageStatement = changes => ({
  sql: 'DELETE FROM staged_records WHERE stagedId IN (SELECT value FROM json_each(?))',
  params: [JSON.stringify(changes.map(({stagedId}) => stagedId))],
});

export async function countStagedChanges(database) {
  const [{rowCount}] = await database.executeQuery(
    'SELECT count(*) AS rowCount FROM staged_records',
  );
  return rowCount;
}

/**
 * Reads the next staged changes, note by note, with live records before tombstones. They end at
 * `maxCount` records or `maxBytes`, which must exceed the size of any one record.
 */
export async function readStagedChanges(database, {maxCount, maxBytes}) {
  const [{changes}] = await database.executeQuery(
    `SELECT json_group_array(json_object(
        'stagedId', stagedId, 'tableName', tableName, 'recordId', recordId, 'noteId', noteId,
        'record', json(record)
      )) AS changes
      FROM (
        SELECT stagedId, sum(byteCount) OVER (ROWS UNBOUNDED PRECEDING) AS totalBytes
        FROM (
          SELECT stagedId, coalesce(octet_length(record), 0) AS byteCount FROM staged_records
          ORDER BY noteId, isDeleted, stagedId LIMIT ?)
      ) CROSS JOIN staged_records USING (stagedId) WHERE totalBytes <= ?`,
    [maxCount, maxBytes],
  );
  return JSON.parse(changes);
}
