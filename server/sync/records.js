import {snakeCase, sumBy} from 'es-toolkit';
import {mapTables, SYNC_TABLES} from '../../common/sync_schemas.js';
import {buildRecordSizeSql} from './quota.js';

const SHARED_FIELD_TYPES = {
  id: 'uuid',
  createdAt: 'bigint',
  updatedAt: 'bigint',
  serverUpdatedAt: 'bigint',
  deletedAt: 'bigint',
  deletionReason: 'text',
  deletionBatchId: 'uuid',
  rev: 'bigint',
  versionId: 'text',
  baseVersionId: 'text',
};

/** The PostgreSQL type of each record field, by table. */
const FIELD_TYPES = {
  notes: SHARED_FIELD_TYPES,
  entries: {
    ...SHARED_FIELD_TYPES,
    noteId: 'uuid',
    text: 'text',
    tzOffsetMin: 'integer',
    sortKey: 'text',
    conflictSourceId: 'uuid',
  },
  images: {
    ...SHARED_FIELD_TYPES,
    entryId: 'uuid',
    width: 'integer',
    height: 'integer',
    bytes: 'integer',
  },
};

const mapFields = (table, format) =>
  Object.keys(FIELD_TYPES[table]).map(field => format(field, snakeCase(field)));

const DERIVED_IMAGE_COLUMNS = [
  `(SELECT note_id FROM entries WHERE user_id = images.user_id AND id = images.entry_id)
    AS "noteId"`,
  `(deleted_at IS NULL OR deletion_reason IS DISTINCT FROM 'permanent') AND (
    SELECT true FROM image_files WHERE user_id = images.user_id AND id = images.id
  ) IS NULL AS "uploadRequired"`,
];

const SELECT_SQL = mapTables(table => {
  const columns = [
    ...mapFields(table, (field, column) => `${column} AS "${field}"`),
    ...(table === 'images' ? DERIVED_IMAGE_COLUMNS : []),
  ];
  return `SELECT ${columns} FROM ${table} WHERE user_id = $1`;
});

const INSERT_SQL = mapTables(
  table => `
    INSERT INTO ${table} (user_id, ${mapFields(table, (field, column) => column)})
    SELECT $1, * FROM json_to_recordset($2)
      AS record (${mapFields(table, field => `"${field}" ${FIELD_TYPES[table][field]}`)})
    ON CONFLICT (user_id, id)`,
);

const UPSERT_SQL = mapTables(table => {
  const assignments = mapFields(table, (field, column) =>
    field === 'id' ? [] : `${column} = excluded.${column}`,
  );
  return `${INSERT_SQL[table]} DO UPDATE SET ${assignments.flat()}`;
});

/** Reads a `Map` from id to record for those of `ids` that the user has in `table`. */
export async function readRecordsByIds(client, userId, table, ids) {
  if (ids.length === 0) {
    return new Map();
  }
  // One index lookup per id. For `id = ANY`, stale statistics make the planner scan all rows of
  // the user, so a first upload would take quadratic time.
  const {rows} = await client.query(
    `SELECT record.* FROM unnest($2::uuid[]) AS requested_id,
       LATERAL (${SELECT_SQL[table]} AND id = requested_id LIMIT 1) AS record`,
    [userId, ids],
  );
  return new Map(rows.map(row => [row.id, row]));
}

export async function readChangedRecords(
  client,
  userId,
  table,
  {since, limit},
) {
  const {rows} = await client.query(
    `${SELECT_SQL[table]} AND server_updated_at > $2 ORDER BY server_updated_at LIMIT $3`,
    [userId, since, limit],
  );
  return rows;
}

export async function countChangedRecords(client, userId, since) {
  const counts = SYNC_TABLES.map(
    table =>
      `(SELECT count(*) FROM ${table} WHERE user_id = $1 AND server_updated_at > $2)`,
  );
  const {rows} = await client.query(
    `SELECT ${counts.join(' + ')} AS "recordCount"`,
    [userId, since],
  );
  return rows[0].recordCount;
}

async function writeRecords(client, userId, sql, records) {
  if (records.length === 0) {
    return [];
  }
  const {rows} = await client.query(sql, [userId, JSON.stringify(records)]);
  return rows;
}

export const upsertRecords = (client, userId, table, records) =>
  writeRecords(client, userId, UPSERT_SQL[table], records);

/** Resolves to the total size of the records that were absent. */
export async function insertAbsentRecords(client, userId, table, records) {
  const sql = `${INSERT_SQL[table]} DO NOTHING RETURNING ${buildRecordSizeSql(table)} AS size`;
  return sumBy(
    await writeRecords(client, userId, sql, records),
    ({size}) => size,
  );
}
