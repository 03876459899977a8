// Decides what a push writes. It reads and writes no storage.
import {createHash} from 'node:crypto';
import {
  buildConflictCopy,
  isSameVersion,
  requiresConflictCopy,
  resolveConflict,
} from '../../common/conflicts.js';
import {
  mapTables,
  RECORD_SCHEMAS,
  SYNC_TABLES,
} from '../../common/sync_schemas.js';

const PARENT_REFERENCES = {
  entries: {table: 'notes', field: 'noteId'},
  images: {table: 'entries', field: 'entryId'},
};

export const isPermanentlyDeleted = record =>
  record.deletedAt !== null && record.deletionReason === 'permanent';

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

/** Lists, by table, the ids whose stored records `planPush` needs. */
export function listReferencedIds({records, parents}) {
  const ids = mapTables(() => new Set());
  for (const table of SYNC_TABLES) {
    const reference = PARENT_REFERENCES[table];
    for (const {record} of [...records[table], ...parents[table]]) {
      if (record) {
        ids[table].add(record.id);
        ids[reference?.table]?.add(record[reference.field]);
      }
    }
  }
  return mapTables(table => [...ids[table]]);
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

function resolveRecords({records, parents}, storedRecords, now) {
  // By table and id: `{record, isEcho}`. An echo is a version that the pushing device holds.
  const writes = mapTables(() => new Map());
  const copies = [];

  function hasParent(table, record) {
    const reference = PARENT_REFERENCES[table];
    return (
      !reference ||
      writes[reference.table].has(record[reference.field]) ||
      storedRecords[reference.table].has(record[reference.field])
    );
  }

  function addWrite(table, record, pushedRecord) {
    const write = {
      record: {...record},
      isEcho: isSameVersion(record, pushedRecord),
    };
    writes[table].set(record.id, write);
    return write;
  }

  function resolveRecord(table, record) {
    if (writes[table].has(record.id)) {
      return buildRejection(record.id, 'duplicate_id');
    }
    if (!hasParent(table, record)) {
      return buildRejection(record.id, 'missing_parent');
    }
    const storedRecord = storedRecords[table].get(record.id);
    if (!storedRecord) {
      return addWrite(table, record, record);
    }
    const {winner, loser} = resolveConflict(storedRecord, record);
    if (table === 'entries' && requiresConflictCopy({winner, loser})) {
      copies.push(buildConflictCopy(loser, {id: deriveCopyId(loser), now}));
    }
    return addWrite(table, winner, record);
  }

  // A stored tombstone is sent again, because other devices may have purged it locally.
  function resolveParent(table, record) {
    const storedRecord = storedRecords[table].get(record.id);
    const isRequired = !storedRecord || storedRecord.deletedAt !== null;
    if (
      isRequired &&
      !writes[table].has(record.id) &&
      hasParent(table, record)
    ) {
      addWrite(table, storedRecord ?? record, record);
    }
  }

  const outcomes = mapTables(table => {
    const tableOutcomes = records[table].map(item =>
      item.record ? resolveRecord(table, item.record) : item,
    );
    parents[table]
      .filter(item => item.record)
      .forEach(item => resolveParent(table, item.record));
    return tableOutcomes;
  });
  return {
    writes: mapTables(table => [...writes[table].values()]),
    copies,
    outcomes,
  };
}

/**
 * Resolves `push` (from `parsePush`) against `storedRecords`, a `Map` by id for each table, in
 * which an image also has `uploadRequired`. `previousCursor` is the user's highest
 * `serverUpdatedAt`. Returns the `records` to upsert, the `copies` to insert if absent, and the
 * `response` without its `epoch`.
 */
export function planPush(push, {storedRecords, previousCursor, now}) {
  const {writes, copies, outcomes} = resolveRecords(push, storedRecords, now);

  let cursor = previousCursor;
  function assignCursors(records) {
    for (const record of records) {
      cursor = getNextCursor(cursor, now);
      record.serverUpdatedAt = cursor;
    }
    return cursor;
  }
  const selectRecords = isEcho =>
    SYNC_TABLES.flatMap(table => writes[table])
      .filter(write => write.isEcho === isEcho)
      .map(write => write.record);
  const echoCursor = assignCursors(selectRecords(true));
  const latestCursor = assignCursors([...selectRecords(false), ...copies]);

  for (const {record} of writes.images) {
    const storedImage = storedRecords.images.get(record.id);
    record.uploadRequired =
      !isPermanentlyDeleted(record) &&
      (!storedImage ||
        storedImage.uploadRequired ||
        isPermanentlyDeleted(storedImage));
  }

  const buildResult = ({record, isEcho}) => ({
    id: record.id,
    status: isEcho ? 'stored' : 'superseded',
    serverUpdatedAt: record.serverUpdatedAt,
    uploadRequired: record.uploadRequired,
  });
  const results = mapTables(table =>
    outcomes[table].map(item => (item.record ? buildResult(item) : item)),
  );
  return {
    records: mapTables(table => writes[table].map(write => write.record)),
    copies,
    response: {results, previousCursor, echoCursor, latestCursor},
  };
}
