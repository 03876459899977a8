import {CONTENT_COLUMNS, RECORD_TABLES} from './local_writes';

// Unless it is materialized, `value` is serialized again for every field that is read from it.
export const WITH_RECORDS_SQL =
  'WITH records (value) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))';

/** Returns the columns of `table` that a push sends and a pull overwrites. */
export function getSyncedColumns(table) {
  return [
    ...CONTENT_COLUMNS[table],
    'updatedAt',
    'rev',
    'versionId',
    'baseVersionId',
  ];
}

/** Builds `buildSql(table)` for each table whose `getItems(table)`, its parameter, is not empty. */
export function buildTableStatements(getItems, buildSql) {
  return RECORD_TABLES.flatMap(table => {
    const items = getItems(table);
    return items.length === 0
      ? []
      : [{sql: buildSql(table), params: [JSON.stringify(items)]}];
  });
}
