// A revoked link keeps its row, so that it is revoked again if the server still lists it.

/** Reads the stored copy of the account's links, revoked ones included, newest first. */
export const readShareLinks = database =>
  database.executeQuery(
    'SELECT * FROM share_links ORDER BY createdAt DESC',
    [],
  );

const buildInsertStatement = ({id, noteId, title, url, createdAt}) => ({
  sql: 'INSERT OR IGNORE INTO share_links (id, noteId, title, url, createdAt) VALUES (?, ?, ?, ?, ?)',
  params: [id, noteId, title, url, createdAt],
});

export const insertShareLink = (database, link) =>
  database.executeBatch([buildInsertStatement(link)]);

export const replaceActiveLinks = (database, links) =>
  database.executeBatch([
    {sql: 'DELETE FROM share_links WHERE revokedAt IS NULL', params: []},
    ...links.map(buildInsertStatement),
  ]);

const markRevoked = (database, condition, value) =>
  database.executeBatch([
    {
      sql: `UPDATE share_links SET revokedAt = ?, title = '' WHERE revokedAt IS NULL AND ${condition}`,
      params: [Date.now(), value],
    },
  ]);

export const markLinkRevoked = (database, linkId) =>
  markRevoked(database, 'id = ?', linkId);

/** Marks the links of notes whose deletion, made by `deletedBefore`, has not been pushed. */
export const markDeletedNoteLinksRevoked = (database, deletedBefore) =>
  markRevoked(
    database,
    'EXISTS (SELECT 1 FROM notes WHERE notes.id = noteId AND dirty AND deletedAt <= ?)',
    deletedBefore,
  );
