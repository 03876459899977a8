/** Statements that read everything a backup must restore, in a stable order. */
export const CONTENT_STATEMENTS = [
  'SELECT id, createdAt, updatedAt FROM notes WHERE deletedAt IS NULL ORDER BY id',
  `SELECT id, noteId, text, createdAt, tzOffsetMin, sortKey, updatedAt
    FROM entries WHERE deletedAt IS NULL ORDER BY id`,
  `SELECT id, entryId, createdAt, updatedAt, width, height, bytes, localPath
    FROM images WHERE deletedAt IS NULL ORDER BY id`,
  'SELECT entryId, tag FROM entry_tags ORDER BY entryId, tag',
].map(sql => ({sql}));
