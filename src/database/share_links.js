/** Reads the stored copy of the account's active links, newest first. */
export const readShareLinks = database =>
  database.executeQuery(
    `SELECT id, noteId, title, url, createdAt FROM share_links
      WHERE revokedAt IS NULL ORDER BY createdAt DESC`,
    [],
  );

export const replaceShareLinks = (database, links) =>
  database.executeBatch([
    {sql: 'DELETE FROM share_links', params: []},
    ...links.map(({id, noteId, title, url, createdAt}) => ({
      sql: 'INSERT INTO share_links (id, noteId, title, url, createdAt) VALUES (?, ?, ?, ?, ?)',
      params: [id, noteId, title, url, createdAt],
    })),
  ]);
