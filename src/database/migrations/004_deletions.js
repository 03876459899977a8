export default [
  `CREATE INDEX entries_by_deletion
    ON entries (deletionReason, deletedAt, deletionBatchId, sortKey, id)
    WHERE deletedAt IS NOT NULL`,
  `CREATE INDEX images_by_deletion ON images (deletionReason, deletionBatchId)
    WHERE deletedAt IS NOT NULL`,
  'CREATE INDEX images_by_path ON images (localPath)',
];
