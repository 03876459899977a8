// Decides what a push writes. It reads and writes no storage.
import {createHash} from 'node:crypto';
import {sumBy, union} from 'es-toolkit';
import {
  buildConflictCopy,
  isPermanentlyDeleted,
  isSameVersion,
  requiresConflictCopy,
  resolveConflict,
} from '../../common/conflicts.js';
import {
  mapTables,
  RECORD_SCHEMAS,
  SYNC_TABLES,
} from '../../common/sync_schemas.js';
import {getRecordSize, RECORD_QUOTA_BYTES} from './quota.js';

const PARENT_REFERENCES = {
  entries: {table: 'notes', field: 'noteId'},
  images: {table: 'entries', field: 'entryId'},
};

/** Returns `{id, record}`, or a result with status `rejected`. */
function parseRecord(table, input) {
  const {success, data, error} = RECORD_SCHEMAS[table].safeParse(input);
  if (!success) {
    return buildRejection(input.id, `invalid_${error.issues[0].path[0]}`);
  }
  if (table === 'entries' && isPermanentlyDeleted(data)) {
    data.text = '';
  }
  return {id: data.id, record: data};
}

const buildRejection = (id, error) => ({id, status: 'rejected', error});

const listValidRecords = items => items.flatMap(({record}) => record ?? []);

/** Validates each record and parent of `body`, which has passed `pushRequestSchema`. */
export function parsePush(body) {
  const parseRecords = recordsByTable =>
    mapTables(table =>
      (recordsByTable[table] ?? []).map(input => parseRecord(table, input)),
    );
  return {
    records: parseRecords(body.records),
    parents: parseRecords(body.parents),
  };
}

/**
 * Reads the `storedRecords` that `planPush` needs: the pushed ids, and the ancestors of both
 * their pushed and their stored versions. `readRecords(table, ids)` resolves to a `Map` by id.
 */
export async function readReferencedRecords({records, parents}, readRecords) {
  const storedRecords = {};
  let parentIds = [];
  for (const table of [...SYNC_TABLES].reverse()) {
    const pushedRecords = listValidRecords([
      ...records[table],
      ...parents[table],
    ]);
    storedRecords[table] = await readRecords(
      table,
      union(
        parentIds,
        pushedRecords.map(({id}) => id),
      ),
    );
    parentIds = [...pushedRecords, ...storedRecords[table].values()].map(
      record => record[PARENT_REFERENCES[table]?.field],
    );
  }
  return storedRecords;
}

/** Derives a version 8 UUID, so a retried push produces the same copy. */
function deriveCopyId({id, versionId}) {
  return createHash('sha256')
    .update(`${id} ${versionId}`)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Returns the `serverUpdatedAt` that follows `cursor`. */
export const getNextCursor = (cursor, now) => Math.max(now, cursor + 1);

function resolveRecords(
  {records, parents},
  {storedRecords, recordByteCount, now},
) {
  const writes = mapTables(() => new Map());
  const copies = [];
  let hasUnseenWrite = false;
  let freeByteCount = RECORD_QUOTA_BYTES - recordByteCount;

  /** Returns false if the quota forbids a growth of `byteCount`. */
  function reserveBytes(byteCount) {
    if (byteCount > Math.max(freeByteCount, 0)) {
      return false;
    }
    freeByteCount -= byteCount;
    return true;
  }

  function hasParent(table, record) {
    const reference = PARENT_REFERENCES[table];
    return (
      !reference ||
      writes[reference.table].has(record[reference.field]) ||
      storedRecords[reference.table].has(record[reference.field])
    );
  }

  function resolveRecord(table, record) {
    const {id} = record;
    if (writes[table].has(id)) {
      return buildRejection(id, 'duplicate_id');
    }
    if (!hasParent(table, record)) {
      return buildRejection(id, 'missing_parent');
    }
    const storedRecord = storedRecords[table].get(id);
    const {winner, loser} = resolveConflict(storedRecord ?? record, record);
    const copy =
      table === 'entries' && requiresConflictCopy({winner, loser})
        ? buildConflictCopy(loser, {id: deriveCopyId(loser), now})
        : undefined;
    const byteCount =
      getRecordSize(winner) + getRecordSize(copy) - getRecordSize(storedRecord);
    if (!reserveBytes(byteCount)) {
      return buildRejection(id, 'record_quota_exceeded');
    }
    if (copy) {
      copies.push(copy);
    }
    writes[table].set(id, {...winner});
    const isStored = isSameVersion(winner, record);
    hasUnseenWrite ||= !isStored;
    return {id, status: isStored ? 'stored' : 'superseded'};
  }

  function insertAbsentParent(table, record) {
    const isPresent =
      writes[table].has(record.id) || storedRecords[table].has(record.id);
    if (
      !isPresent &&
      hasParent(table, record) &&
      reserveBytes(getRecordSize(record))
    ) {
      writes[table].set(record.id, record);
    }
  }

  // Devices purge tombstones by their own clocks, so one may lack the parent that it now needs.
  function resendDeletedParents(table) {
    const reference = PARENT_REFERENCES[table];
    for (const record of writes[table].values()) {
      const parentId = record[reference.field];
      const parent = storedRecords[reference.table].get(parentId);
      if (!writes[reference.table].has(parentId) && parent.deletedAt !== null) {
        writes[reference.table].set(parentId, {...parent});
        hasUnseenWrite = true;
      }
    }
  }

  const results = mapTables(table => {
    const tableResults = records[table].map(item =>
      item.record ? resolveRecord(table, item.record) : item,
    );
    for (const record of listValidRecords(parents[table])) {
      insertAbsentParent(table, record);
    }
    return tableResults;
  });
  resendDeletedParents('images');
  resendDeletedParents('entries');
  const pullRequired = hasUnseenWrite || copies.length > 0;
  return {writes, copies, results, pullRequired};
}

/**
 * Resolves `push` (from `parsePush`) against `storedRecords`, a `Map` by id for each table, in
 * which an image also has `uploadRequired`. `previousCursor` is the user's highest
 * `serverUpdatedAt`, and `recordByteCount` the quota in use. Returns the `records` to upsert,
 * their `addedByteCount`, the `copies` to insert if absent, and the `response` without its `epoch`.
 */
export function planPush(
  push,
  {storedRecords, previousCursor, recordByteCount, now},
) {
  const {writes, copies, results, pullRequired} = resolveRecords(push, {
    storedRecords,
    recordByteCount,
    now,
  });
  const records = mapTables(table => [...writes[table].values()]);

  let latestCursor = previousCursor;
  for (const record of [...Object.values(records).flat(), ...copies]) {
    latestCursor = getNextCursor(latestCursor, now);
    record.serverUpdatedAt = latestCursor;
  }

  for (const image of records.images) {
    const storedImage = storedRecords.images.get(image.id);
    image.uploadRequired =
      !isPermanentlyDeleted(image) &&
      (!storedImage ||
        storedImage.uploadRequired ||
        isPermanentlyDeleted(storedImage));
  }

  for (const table of SYNC_TABLES) {
    for (const result of results[table].filter(({error}) => !error)) {
      const {serverUpdatedAt, uploadRequired} = writes[table].get(result.id);
      Object.assign(result, {serverUpdatedAt, uploadRequired});
    }
  }
  const addedByteCount = sumBy(SYNC_TABLES, table =>
    sumBy(
      records[table],
      record =>
        getRecordSize(record) -
        getRecordSize(storedRecords[table].get(record.id)),
    ),
  );
  return {
    records,
    addedByteCount,
    copies,
    response: {results, previousCursor, latestCursor, pullRequired},
  };
}
