import {buildIndexStatements} from './search_index';
import {
  buildTableStatements,
  getSyncedColumns,
  WITH_RECORDS_SQL,
} from './sync_tables';

const selectField = name => `value ->> '${name}'`;

function buildUpsertSql(table, {localValues = {}, localAssignments = []} = {}) {
  const syncedColumns = [...getSyncedColumns(table), 'serverUpdatedAt'];
  const columns = [...syncedColumns, ...Object.keys(localValues)];
  const values = [
    ...syncedColumns.map(selectField),
    ...Object.values(localValues),
  ];
  const assignments = columns.map(name => `${name} = excluded.${name}`);
  return `
    ${WITH_RECORDS_SQL}
    INSERT INTO ${table} (id, ${columns}, dirty)
    SELECT ${selectField('id')}, ${values}, 0 FROM records WHERE true
    ON CONFLICT (id) DO UPDATE SET ${[...assignments, ...localAssignments]} WHERE NOT dirty`;
}

const UPSERT_SQL = {
  notes: buildUpsertSql('notes'),
  entries: buildUpsertSql('entries'),
  images: buildUpsertSql('images', {
    localValues: {
      remoteState: `iif(${selectField('uploadRequired')}, 'local', 'synced')`,
    },
    localAssignments: [
      "localPath = iif('permanent' IN (deletionReason, excluded.deletionReason), NULL, localPath)",
    ],
  }),
};

const buildDeleteSql = (table, childQueries = []) =>
  [
    `DELETE FROM ${table} WHERE NOT dirty AND id IN (SELECT value FROM json_each(?))`,
    ...childQueries.map(query => `id NOT IN (${query})`),
  ].join(' AND ');

// The ancestors of a dirty row stay, because its push sends them as parents.
const DIRTY_IMAGE_ENTRIES_SQL = 'SELECT entryId FROM images WHERE dirty';
const DELETE_SQL = {
  notes: buildDeleteSql('notes', [
    'SELECT noteId FROM entries WHERE dirty',
    `SELECT noteId FROM entries WHERE id IN (${DIRTY_IMAGE_ENTRIES_SQL})`,
  ]),
  entries: buildDeleteSql('entries', [DIRTY_IMAGE_ENTRIES_SQL]),
  images: buildDeleteSql('images'),
};

/**
 * Applies pulled `changes` (`{tableName, recordId, record}`; a null `record` was purged) and
 * `finalStatement` in one transaction. It overwrites clean rows, never dirty ones.
 *
 * Resolves to `previousRows`, a `Map` from id to the former `versionId` of an entry or `entryId`
 * of an image, and to `releasedPaths`, the image files that no row uses any more.
 */
export async function applyPulledChanges(database, changes, finalStatement) {
  const selectChanges = table =>
    changes.filter(({tableName}) => tableName === table);
  const selectRecords = table =>
    selectChanges(table).flatMap(({record}) => record ?? []);
  const selectPurgedIds = table =>
    selectChanges(table).flatMap(({record, recordId}) =>
      record ? [] : recordId,
    );
  const buildRowQuery = (table, columns) => ({
    sql: `SELECT id, ${columns} FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
    params: [
      JSON.stringify(selectChanges(table).map(({recordId}) => recordId)),
    ],
  });

  const [previousEntries, previousImages, ...results] =
    await database.executeBatch([
      buildRowQuery('entries', 'versionId'),
      buildRowQuery('images', 'entryId, localPath'),
      ...buildTableStatements(selectRecords, table => UPSERT_SQL[table]),
      ...buildIndexStatements(selectRecords('entries')),
      ...buildTableStatements(selectPurgedIds, table => DELETE_SQL[table]),
      finalStatement,
      buildRowQuery('images', 'localPath'),
    ]);
  const usedPaths = new Set(results.at(-1).map(({localPath}) => localPath));
  return {
    previousRows: new Map(
      [...previousEntries, ...previousImages].map(row => [row.id, row]),
    ),
    releasedPaths: previousImages
      .map(({localPath}) => localPath)
      .filter(localPath => localPath !== null && !usedPaths.has(localPath)),
  };
}
