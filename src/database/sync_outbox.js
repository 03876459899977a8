import {RECORD_TABLES} from './local_writes';
import {buildTableStatements, getSyncedColumns} from './sync_tables';

const ENTITIES = {notes: 'note', entries: 'entry', images: 'image'};

// New rows and conflict copies, then edited rows, then tombstones, so moved text reaches the
// server before its source is overwritten. It equals the expression of the push order indexes.
const PUSH_ORDER_SQL =
  "iif(deletionReason <> 'conflict', 2, baseVersionId IS NOT NULL)";

// One JSON value crosses the driver several times faster than the rows that it holds.
function buildRecordsQuery(table, clauses, params) {
  const fields = ['id', ...getSyncedColumns(table)].map(
    name => `'${name}', ${name}`,
  );
  return {
    sql: `SELECT json_group_array(json_object(${fields})) AS records
      FROM (SELECT ${table}.* FROM ${table} ${clauses})`,
    params,
  };
}

const parseRecords = ([row]) => JSON.parse(row.records);

export async function countOutboxRows(database) {
  const [{rowCount}] = await database.executeQuery(
    'SELECT count(*) AS rowCount FROM outbox',
  );
  return rowCount;
}

const DEFERRED_NOTES_SQL = `FROM notes WHERE dirty AND ${PUSH_ORDER_SQL} = 2 AND deletedAt > ? AND deletedAt < ?`;

/**
 * Reads up to `limits[table]` queued `records` of each table, in push order, from one snapshot.
 * It skips the rows rejected during `cycleId`, and every tombstone of a note deletion whose time
 * is inside `deferredRange`. `firstDeferredAt` is the earliest such time, or null.
 */
export async function readOutboxRecords(
  database,
  {limits, cycleId, deferredRange: {start, end}},
) {
  const [[{firstDeferredAt}], ...results] = await database.executeBatch([
    {
      sql: `SELECT min(deletedAt) AS firstDeferredAt ${DEFERRED_NOTES_SQL}`,
      params: [start, end],
    },
    ...RECORD_TABLES.map(table =>
      buildRecordsQuery(
        table,
        `CROSS JOIN outbox ON entity = '${ENTITIES[table]}' AND entityId = ${table}.id
          WHERE dirty AND rejectionCycleId IS NOT ?
            AND (deletionBatchId IN (SELECT deletionBatchId ${DEFERRED_NOTES_SQL})) IS NOT true
          ORDER BY ${PUSH_ORDER_SQL} LIMIT ?`,
        [cycleId, start, end, limits[table]],
      ),
    ),
  ]);
  const [notes, entries, images] = results.map(parseRecords);
  return {records: {notes, entries, images}, firstDeferredAt};
}

async function readOtherRecords(database, table, ids, knownRecords) {
  const missingIds = new Set(ids);
  knownRecords.forEach(({id}) => missingIds.delete(id));
  if (missingIds.size === 0) {
    return [];
  }
  const [rows] = await database.executeBatch([
    buildRecordsQuery(table, 'WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify([...missingIds]),
    ]),
  ]);
  return parseRecords(rows);
}

/** Reads the ancestors of `records` that `records` does not contain. */
export async function readParentRecords(database, records) {
  const entries = await readOtherRecords(
    database,
    'entries',
    records.images.map(({entryId}) => entryId),
    records.entries,
  );
  const notes = await readOtherRecords(
    database,
    'notes',
    [...records.entries, ...entries].map(({noteId}) => noteId),
    records.notes,
  );
  return {notes, entries};
}

export function incrementPushAttempts(database, records) {
  return database.executeBatch(
    buildTableStatements(
      table => records[table].map(({id}) => id),
      table => `UPDATE outbox SET attempts = attempts + 1
        WHERE entity = '${ENTITIES[table]}' AND entityId IN (SELECT value FROM json_each(?))`,
    ),
  );
}

// A row that was edited during the request stays dirty, and now descends from the pushed version.
function buildAcknowledgementSql(table) {
  const isEditedSql =
    "(versionId <> item.value ->> 'versionId' OR rev <> item.value ->> 'rev')";
  const remoteStateSql =
    table === 'images'
      ? ", remoteState = iif(item.value ->> 'uploadRequired', 'local', 'synced')"
      : '';
  return `UPDATE ${table} SET
      dirty = ${isEditedSql},
      baseVersionId = iif(${isEditedSql}, item.value ->> 'versionId', baseVersionId),
      serverUpdatedAt = item.value ->> 'serverUpdatedAt' ${remoteStateSql}
    FROM json_each(?) AS item WHERE ${table}.id = item.value ->> 'id'`;
}

// With a constant `entity`, the planner would scan the results once per outbox row.
const REJECTION_SQL = `
  UPDATE outbox
  SET rejection = item.value ->> 'error', rejectionCycleId = item.value ->> 'cycleId',
    attempts = attempts + 1
  FROM json_each(?) AS item
  WHERE entity = item.value ->> 'entity' AND entityId = item.value ->> 'id'`;

/**
 * Stores the server's `response` to a push of `records`, and moves the cursor past them if a pull
 * would return nothing else. Resolves to the saved `{cursor}`.
 */
export async function acknowledgePush(database, {records, response, cycleId}) {
  const {previousCursor, latestCursor, pullRequired} = response;
  const selectResults = isRejected => table =>
    response.results[table]
      .map((result, index) => {
        const {versionId, rev} = records[table][index];
        return isRejected
          ? {...result, cycleId, entity: ENTITIES[table]}
          : {...result, versionId, rev};
      })
      .filter(({status}) => (status === 'rejected') === isRejected);
  const results = await database.executeBatch([
    ...buildTableStatements(selectResults(false), buildAcknowledgementSql),
    ...buildTableStatements(selectResults(true), () => REJECTION_SQL),
    {
      sql: 'UPDATE sync_state SET cursor = ? WHERE cursor = ? AND NOT ? AND stagedCursor IS NULL',
      params: [latestCursor, previousCursor, Number(pullRequired)],
    },
    {sql: 'SELECT cursor FROM sync_state'},
  ]);
  return results.at(-1)[0];
}
