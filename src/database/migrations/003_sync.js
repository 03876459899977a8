export default [
  // Holds one row. `stagedCursor` is set while a pull is incomplete, and `stagedPurgeCursor`
  // while that pull, having started from 0, still has pages to fetch.
  `CREATE TABLE sync_state (
    userId TEXT,
    sessionId TEXT,
    epoch TEXT,
    cursor INTEGER NOT NULL DEFAULT 0,
    stagedCursor INTEGER,
    stagedPurgeCursor INTEGER,
    lastSyncAt INTEGER
  )`,
  'INSERT INTO sync_state DEFAULT VALUES',

  // Pulled records that are not applied yet. `record` is JSONB, or null if the server purged it.
  // The key starts with `noteId`, so a page of random ids changes few pages of the index.
  `CREATE TABLE staged_records (
    stagedId INTEGER PRIMARY KEY,
    tableName TEXT NOT NULL,
    recordId TEXT NOT NULL,
    noteId TEXT NOT NULL,
    isDeleted INTEGER NOT NULL,
    record BLOB,
    UNIQUE (noteId, recordId, tableName)
  )`,
  'CREATE INDEX staged_records_by_note ON staged_records (noteId, isDeleted)',
  // The note of an image is that of its entry, which can change.
  "CREATE UNIQUE INDEX staged_images ON staged_records (recordId) WHERE tableName = 'images'",

  'ALTER TABLE outbox ADD COLUMN rejection TEXT',
  'ALTER TABLE outbox ADD COLUMN rejectionCycleId TEXT',
  'CREATE INDEX outbox_rejections ON outbox (id) WHERE rejection IS NOT NULL',

  ...['notes', 'entries', 'images'].map(
    table => `CREATE INDEX ${table}_by_push_order ON ${table} (
      iif(deletionReason <> 'conflict', 2, baseVersionId IS NOT NULL)) WHERE dirty`,
  ),

  'ALTER TABLE images ADD COLUMN uploadRejection TEXT',
  `CREATE INDEX images_to_upload ON images (deletedAt, createdAt DESC)
    WHERE localPath IS NOT NULL AND remoteState <> 'synced' AND deletionReason IS NOT 'permanent'`,
  `CREATE INDEX images_to_download ON images (deletedAt, createdAt DESC)
    WHERE localPath IS NULL AND remoteState = 'synced' AND deletionReason IS NOT 'permanent'`,
];
