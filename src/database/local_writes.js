import {maxBy} from 'es-toolkit/array/maxBy';
import {replaceUnstorableCharacters} from '../../common/text';
import {buildIndexStatements} from './search_index';

const DELETION_COLUMNS = ['deletedAt', 'deletionReason', 'deletionBatchId'];

/** Columns that a writer supplies and that sync, by table; `id` and version columns aside. */
export const CONTENT_COLUMNS = {
  notes: ['createdAt', ...DELETION_COLUMNS],
  entries: [
    'noteId',
    'text',
    'createdAt',
    'tzOffsetMin',
    'sortKey',
    'conflictSourceId',
    ...DELETION_COLUMNS,
  ],
  images: [
    'entryId',
    'createdAt',
    'width',
    'height',
    'bytes',
    ...DELETION_COLUMNS,
  ],
};

export const RECORD_TABLES = Object.keys(CONTENT_COLUMNS);

const selectField = name => `(item.value ->> '${name}')`;
const selectInstanceId = versionId =>
  `substr(${versionId}, 1, instr(${versionId}, ':'))`;
const selectCounter = versionId =>
  `CAST(substr(${versionId}, instr(${versionId}, ':') + 1) AS INTEGER)`;

// An autosaved version can arrive from its instance and from a recovery log, with edits of
// another tab in between. The parameter is the instance's id, or null for other writes.
const IS_UNCOMMITTED_SQL = `${selectCounter(selectField('versionId'))} > coalesce(
  (SELECT versionCounter FROM autosave_versions WHERE instanceId = ?), 0)`;

const SAVE_AUTOSAVE_VERSION_SQL = `
  INSERT INTO autosave_versions VALUES (?, ?)
  ON CONFLICT DO UPDATE SET versionCounter = max(versionCounter, excluded.versionCounter)`;

// The last WHERE clause skips a version that its own instance has already stored or superseded,
// which makes resent writes idempotent, and keeps the tombstones of other instances.
function buildUpsertSql(table, localColumns = []) {
  const replacedColumns = [...CONTENT_COLUMNS[table], 'versionId'];
  const columns = ['id', 'updatedAt', ...replacedColumns, ...localColumns];
  const assignments = [
    ...replacedColumns.map(name => `${name} = excluded.${name}`),
    ...localColumns.map(
      name => `${name} = coalesce(excluded.${name}, ${name})`,
    ),
  ];
  return `
    INSERT INTO ${table} (${columns}, rev, dirty)
    SELECT ${columns.map(selectField)}, 1, 1
    FROM json_each(?) AS item WHERE ${IS_UNCOMMITTED_SQL}
    ON CONFLICT (id) DO UPDATE SET
      ${assignments},
      updatedAt = max(excluded.updatedAt, updatedAt + 1),
      baseVersionId = iif(dirty, baseVersionId, versionId),
      rev = rev + 1,
      dirty = 1
    WHERE iif(
      ${selectInstanceId('versionId')} = ${selectInstanceId('excluded.versionId')},
      ${selectCounter('versionId')} < ${selectCounter('excluded.versionId')},
      deletedAt IS NULL OR excluded.deletedAt IS NULL OR excluded.deletionReason = 'permanent')`;
}

const UPSERT_NOTES_SQL = buildUpsertSql('notes');
const UPSERT_ENTRIES_SQL = buildUpsertSql('entries');
const UPSERT_IMAGES_SQL = buildUpsertSql('images', ['localPath']);

const INSERT_PARENT_NOTES_SQL = `
  INSERT INTO notes (id, createdAt, updatedAt, versionId, rev, dirty)
  SELECT ${['noteId', 'createdAt', 'updatedAt', 'versionId'].map(selectField)}, 1, 1
  FROM json_each(?) AS item WHERE ${selectField('noteId')} NOT IN (SELECT id FROM notes)
  ON CONFLICT (id) DO NOTHING`;

const RANDOM_UUID_SQL = `lower(format('%s-%s-4%.3s-8%.3s-%s', ${[
  4, 2, 2, 2, 6,
].map(byteCount => `hex(randomblob(${byteCount}))`)}))`;

// Another tab or a pull can store a version between the writer's read and its write.
// That text is kept as a conflict copy before it is overwritten.
const INSERT_CONFLICT_COPIES_SQL = `
  INSERT INTO entries (
    id, noteId, text, createdAt, tzOffsetMin, sortKey, conflictSourceId,
    updatedAt, deletedAt, deletionReason, deletionBatchId, versionId, rev, dirty)
  SELECT
    ${RANDOM_UUID_SQL}, noteId, text, createdAt, tzOffsetMin, sortKey, entries.id,
    ${selectField('updatedAt')}, ${selectField('updatedAt')}, 'conflict', ${RANDOM_UUID_SQL},
    ${selectField('versionId')}, 1, 1
  FROM json_each(?) AS item CROSS JOIN entries ON entries.id = ${selectField('id')}
  WHERE deletedAt IS NULL AND ${IS_UNCOMMITTED_SQL}
    AND versionId IS NOT ${selectField('readVersionId')}
    AND ${selectInstanceId('versionId')} <> ${selectInstanceId(selectField('versionId'))}
    AND instr(${selectField('text')}, text) = 0
  RETURNING id`;

function buildStatements(sqlList, records, ...otherParams) {
  if (records.length === 0) {
    return [];
  }
  const params = [JSON.stringify(records), ...otherParams];
  return sqlList.map(sql => ({sql, params}));
}

/**
 * Builds one batch that stores local changes with their tags, search rows and outbox rows.
 * Each record holds `id`, its `CONTENT_COLUMNS` (absent means null), `updatedAt`, a new
 * `versionId`, and in `readVersionId` the version that its writer last read. An entry creates
 * its note row if that is absent, and never updates it. The only result rows are the ids of the
 * conflict copies that the batch creates.
 */
export function buildLocalWriteStatements(
  {notes, entries, images},
  autosaveInstanceId = null,
) {
  const storableEntries = entries.map(entry => ({
    ...entry,
    text: replaceUnstorableCharacters(entry.text),
  }));
  const firstEntriesOfNotes = storableEntries.filter(
    (entry, index) => entry.noteId !== entries[index - 1]?.noteId,
  );
  return [
    ...buildStatements([UPSERT_NOTES_SQL], notes, autosaveInstanceId),
    ...buildStatements([INSERT_PARENT_NOTES_SQL], firstEntriesOfNotes),
    ...buildStatements(
      [INSERT_CONFLICT_COPIES_SQL, UPSERT_ENTRIES_SQL],
      storableEntries,
      autosaveInstanceId,
    ),
    ...buildIndexStatements(storableEntries),
    ...buildStatements([UPSERT_IMAGES_SQL], images, autosaveInstanceId),
  ];
}

/**
 * Like `buildLocalWriteStatements`, but stores each version at most once. `changes` must be all
 * the records that were pending in one instance at one time.
 */
export function buildAutosaveStatements(changes) {
  const versions = RECORD_TABLES.flatMap(table =>
    changes[table].map(({versionId}) => versionId.split(':')),
  );
  if (versions.length === 0) {
    return [];
  }
  const [instanceId, versionCounter] = maxBy(versions, ([, counter]) =>
    Number(counter),
  );
  return [
    ...buildLocalWriteStatements(changes, instanceId),
    {
      sql: SAVE_AUTOSAVE_VERSION_SQL,
      params: [instanceId, Number(versionCounter)],
    },
  ];
}
