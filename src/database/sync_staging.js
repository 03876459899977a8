import {RECORD_TABLES} from './local_writes';
import {buildIndexStatements} from './search_index';
import {getSyncedColumns} from './sync_outbox';
import {DISCARD_STAGED_PULL_STATEMENTS} from './sync_state';

const STAGED_COLUMNS = 'tableName, recordId, noteId, isDeleted, record';

const buildStageSql = table => `
  INSERT OR REPLACE INTO staged_records (${STAGED_COLUMNS})
  SELECT '${table}', value ->> 'id', value ->> '${table === 'notes' ? 'id' : 'noteId'}',
    value ->> 'deletedAt' IS NOT NULL, value
  FROM json_each(?)`;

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
 * Stages a pulled `page` and the position after it. `isFullPull` tells that the pull started
 * from 0, so its final page also stages the removal of the clean rows that no page contained.
 */
export function stagePage(database, page, {isFullPull}) {
  const hasPurgedRows = isFullPull && !page.hasMore && page.purgeCursor > 0;
  return database.executeBatch([
    ...RECORD_TABLES.filter(table => page.records[table].length > 0).map(
      table => ({
        sql: buildStageSql(table),
        params: [JSON.stringify(page.records[table])],
      }),
    ),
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

/** Makes the position after the staged pages the saved cursor, and resolves to it. */
export async function commitStagedCursor(database) {
  const [[{cursor}]] = await database.executeBatch([
    {
      sql: `UPDATE sync_state SET cursor = coalesce(stagedCursor, cursor), stagedCursor = NULL
        RETURNING cursor`,
    },
  ]);
  return cursor;
}

export async function countStagedRows(database) {
  const [{rowCount}] = await database.executeQuery(
    'SELECT count(*) AS rowCount FROM staged_records',
  );
  return rowCount;
}

/**
 * Reads the next `limit` staged rows, note by note, live records first. `localVersionId` of an
 * entry, and `localEntryId` and `localPath` of an image, are its values on this device.
 */
export async function readStagedRows(database, limit) {
  const [{stagedRows}] = await database.executeQuery(
    `SELECT json_group_array(json_object(
        'stagedId', stagedId, 'tableName', tableName, 'recordId', recordId, 'noteId', noteId,
        'record', json(record), 'localEntryId', entryId, 'localPath', localPath,
        'localVersionId', (SELECT versionId FROM entries WHERE entries.id = recordId)
      ) ORDER BY noteId) AS stagedRows
      FROM (SELECT * FROM staged_records ORDER BY noteId, isDeleted, stagedId LIMIT ?)
      LEFT JOIN images ON tableName = 'images' AND images.id = recordId`,
    [limit],
  );
  return JSON.parse(stagedRows);
}

const selectField = name => `record ->> '${name}'`;

function buildApplySql(table, {localValues = {}, localAssignments = []} = {}) {
  const syncedColumns = [...getSyncedColumns(table), 'serverUpdatedAt'];
  const columns = [...syncedColumns, ...Object.keys(localValues)];
  const values = [
    ...syncedColumns.map(selectField),
    ...Object.values(localValues),
  ];
  const assignments = columns.map(name => `${name} = excluded.${name}`);
  return `
    INSERT INTO ${table} (id, ${columns}, dirty)
    SELECT recordId, ${values}, 0 FROM staged_records
    WHERE stagedId IN (SELECT value FROM json_each(?))
    ON CONFLICT (id) DO UPDATE SET ${[...assignments, ...localAssignments]} WHERE NOT dirty`;
}

const APPLY_SQL = {
  notes: buildApplySql('notes'),
  entries: buildApplySql('entries'),
  images: buildApplySql('images', {
    localValues: {
      remoteState: `iif(${selectField('uploadRequired')}, 'local', 'synced')`,
    },
    localAssignments: [
      "localPath = iif('permanent' IN (deletionReason, excluded.deletionReason), NULL, localPath)",
    ],
  }),
};

const buildRemoveSql = (table, childQueries = []) =>
  [
    `DELETE FROM ${table} WHERE NOT dirty AND id IN (
      SELECT recordId FROM staged_records WHERE stagedId IN (SELECT value FROM json_each(?)))`,
    ...childQueries.map(query => `id NOT IN (${query})`),
  ].join(' AND ');

// The ancestors of a dirty row stay, because its push sends them as parents.
const DIRTY_IMAGE_ENTRIES_SQL = 'SELECT entryId FROM images WHERE dirty';
const REMOVE_SQL = {
  notes: buildRemoveSql('notes', [
    'SELECT noteId FROM entries WHERE dirty',
    `SELECT noteId FROM entries WHERE id IN (${DIRTY_IMAGE_ENTRIES_SQL})`,
  ]),
  entries: buildRemoveSql('entries', [DIRTY_IMAGE_ENTRIES_SQL]),
  images: buildRemoveSql('images'),
};

function buildRowStatements(sql, rows) {
  const stagedIds = rows.map(({stagedId}) => stagedId);
  return rows.length === 0 ? [] : [{sql, params: [JSON.stringify(stagedIds)]}];
}

function buildTableStatements(sqlByTable, rows) {
  return RECORD_TABLES.flatMap(table =>
    buildRowStatements(
      sqlByTable[table],
      rows.filter(({tableName}) => tableName === table),
    ),
  );
}

/**
 * Applies and unstages `rows` in one transaction. It overwrites clean rows, never dirty ones.
 * Resolves to the `localPath` values that no image uses any more.
 */
export async function applyStagedRows(database, rows) {
  const pulledRows = rows.filter(({record}) => record !== null);
  const purgedRows = rows.filter(({record}) => record === null);
  const localPathsById = Object.fromEntries(
    rows.filter(row => row.localPath).map(row => [row.recordId, row.localPath]),
  );
  const results = await database.executeBatch([
    ...buildTableStatements(APPLY_SQL, pulledRows),
    ...buildIndexStatements(
      pulledRows
        .filter(({tableName}) => tableName === 'entries')
        .map(({record}) => record),
    ),
    ...buildTableStatements(REMOVE_SQL, purgedRows),
    ...buildRowStatements(
      'DELETE FROM staged_records WHERE stagedId IN (SELECT value FROM json_each(?))',
      rows,
    ),
    {
      sql: `SELECT item.value AS localPath FROM json_each(?) AS item
        WHERE (SELECT localPath FROM images WHERE images.id = item.key) IS NULL`,
      params: [JSON.stringify(localPathsById)],
    },
  ]);
  return results.at(-1).map(({localPath}) => localPath);
}
