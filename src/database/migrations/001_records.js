const VERSION_COLUMNS = `
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  deletionReason TEXT,
  deletionBatchId TEXT,
  rev INTEGER NOT NULL,
  dirty INTEGER NOT NULL,
  versionId TEXT NOT NULL,
  baseVersionId TEXT,
  serverUpdatedAt INTEGER`;

/** Builds the triggers that keep exactly one outbox row per dirty row of `table`. */
function buildOutboxTriggers(table, entity) {
  const enqueueSql = `
    INSERT INTO outbox (entity, entityId, op, queuedAt)
    VALUES ('${entity}', NEW.id, iif(NEW.deletedAt IS NULL, 'upsert', 'delete'), NEW.updatedAt)
    ON CONFLICT (entity, entityId) DO UPDATE SET op = excluded.op;`;
  const dequeueSql = `DELETE FROM outbox WHERE entity = '${entity}' AND entityId = OLD.id;`;
  return [
    `CREATE TRIGGER ${table}_enqueue_insert AFTER INSERT ON ${table}
      WHEN NEW.dirty BEGIN ${enqueueSql} END`,
    `CREATE TRIGGER ${table}_enqueue_update AFTER UPDATE OF dirty ON ${table}
      WHEN NEW.dirty BEGIN ${enqueueSql} END`,
    `CREATE TRIGGER ${table}_dequeue_update AFTER UPDATE OF dirty ON ${table}
      WHEN OLD.dirty AND NOT NEW.dirty BEGIN ${dequeueSql} END`,
    `CREATE TRIGGER ${table}_dequeue_delete AFTER DELETE ON ${table}
      WHEN OLD.dirty BEGIN ${dequeueSql} END`,
  ];
}

const ADD_TO_SUMMARY_SQL = `
  INSERT INTO note_summaries (noteId, entryCount, lastEntryAt)
  VALUES (NEW.noteId, 1, NEW.createdAt)
  ON CONFLICT (noteId) DO UPDATE
  SET entryCount = entryCount + 1, lastEntryAt = max(lastEntryAt, excluded.lastEntryAt);`;

const LAST_ENTRY_AT_SQL = `coalesce(
  (SELECT max(createdAt) FROM entries WHERE noteId = OLD.noteId AND isVisible), 0)`;

const REMOVE_FROM_SUMMARY_SQL = `
  DELETE FROM note_summaries WHERE noteId = OLD.noteId AND entryCount = 1;
  UPDATE note_summaries SET entryCount = entryCount - 1, lastEntryAt = ${LAST_ENTRY_AT_SQL}
  WHERE noteId = OLD.noteId;`;

const buildImageCountUpdate = entryIdsSql => `
  UPDATE entries
  SET imageCount = (SELECT count(*) FROM images WHERE entryId = entries.id AND deletedAt IS NULL)
  WHERE id IN (${entryIdsSql});`;

export default [
  // `insertionId` is never reused, so it tells which notes were stored after a sign-out.
  `CREATE TABLE notes (
    insertionId INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    createdAt INTEGER NOT NULL,
    ${VERSION_COLUMNS}
  )`,

  // A deleted entry stays visible, without its text, while it has a live image.
  `CREATE TABLE entries (
    localId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    noteId TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    tzOffsetMin INTEGER NOT NULL,
    sortKey TEXT NOT NULL,
    conflictSourceId TEXT,
    ${VERSION_COLUMNS},
    imageCount INTEGER NOT NULL DEFAULT 0,
    text TEXT NOT NULL,
    isVisible INTEGER AS (deletedAt IS NULL OR imageCount > 0),
    day TEXT AS (date((createdAt + tzOffsetMin * 60000) / 1000.0, 'unixepoch'))
  )`,
  'CREATE INDEX entries_by_position ON entries (noteId, sortKey, id) WHERE isVisible',
  'CREATE INDEX entries_by_note_time ON entries (noteId, createdAt) WHERE isVisible',
  'CREATE INDEX entries_by_day ON entries (day, createdAt) WHERE isVisible',
  'CREATE INDEX entry_tombstones ON entries (noteId, deletedAt) WHERE deletedAt IS NOT NULL',

  `CREATE TABLE images (
    id TEXT PRIMARY KEY NOT NULL,
    entryId TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    localPath TEXT,
    remoteState TEXT NOT NULL DEFAULT 'local',
    ${VERSION_COLUMNS}
  )`,
  'CREATE INDEX images_by_entry ON images (entryId)',

  `CREATE TABLE outbox (
    id INTEGER PRIMARY KEY,
    entity TEXT NOT NULL,
    entityId TEXT NOT NULL,
    op TEXT NOT NULL,
    queuedAt INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    UNIQUE (entity, entityId)
  )`,
  ...buildOutboxTriggers('notes', 'note'),
  ...buildOutboxTriggers('entries', 'entry'),
  ...buildOutboxTriggers('images', 'image'),

  // The highest version counter that the autosave of each app instance has committed.
  `CREATE TABLE autosave_versions (
    instanceId TEXT PRIMARY KEY NOT NULL,
    versionCounter INTEGER NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE share_links (
    id TEXT PRIMARY KEY NOT NULL,
    noteId TEXT NOT NULL,
    title TEXT NOT NULL,
    url TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    revokedAt INTEGER
  )`,

  // One row per note that has a visible entry, whether or not the note row is a tombstone.
  `CREATE TABLE note_summaries (
    noteId TEXT PRIMARY KEY NOT NULL,
    entryCount INTEGER NOT NULL,
    lastEntryAt INTEGER NOT NULL
  ) WITHOUT ROWID`,
  'CREATE INDEX note_summaries_by_time ON note_summaries (lastEntryAt, noteId)',
  `CREATE TRIGGER entries_summarize_insert AFTER INSERT ON entries
    WHEN NEW.isVisible BEGIN ${ADD_TO_SUMMARY_SQL} END`,
  `CREATE TRIGGER entries_summarize_show AFTER UPDATE OF deletedAt, imageCount ON entries
    WHEN NEW.isVisible AND NOT OLD.isVisible BEGIN ${ADD_TO_SUMMARY_SQL} END`,
  `CREATE TRIGGER entries_summarize_hide AFTER UPDATE OF deletedAt, imageCount ON entries
    WHEN OLD.isVisible AND NOT NEW.isVisible BEGIN ${REMOVE_FROM_SUMMARY_SQL} END`,
  `CREATE TRIGGER entries_summarize_delete AFTER DELETE ON entries
    WHEN OLD.isVisible BEGIN ${REMOVE_FROM_SUMMARY_SQL} END`,
  `CREATE TRIGGER entries_summarize_time AFTER UPDATE OF createdAt ON entries
    WHEN NEW.createdAt <> OLD.createdAt BEGIN
      UPDATE note_summaries SET lastEntryAt = ${LAST_ENTRY_AT_SQL} WHERE noteId = OLD.noteId;
    END`,

  `CREATE TRIGGER images_count_insert AFTER INSERT ON images
    BEGIN ${buildImageCountUpdate('NEW.entryId')} END`,
  `CREATE TRIGGER images_count_update AFTER UPDATE OF entryId, deletedAt ON images
    BEGIN ${buildImageCountUpdate('OLD.entryId, NEW.entryId')} END`,
  `CREATE TRIGGER images_count_delete AFTER DELETE ON images
    BEGIN ${buildImageCountUpdate('OLD.entryId')} END`,
  `CREATE TRIGGER entries_count_images AFTER INSERT ON entries
    WHEN EXISTS (SELECT 1 FROM images WHERE entryId = NEW.id)
    BEGIN ${buildImageCountUpdate('NEW.id')} END`,
];
