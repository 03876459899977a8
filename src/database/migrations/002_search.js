const REMOVE_INDEX_ROWS_SQL = `
  DELETE FROM entry_tags WHERE entryId = OLD.id;
  DELETE FROM search_texts WHERE localId = OLD.localId;`;

export default [
  `CREATE TABLE entry_tags (
    entryId TEXT NOT NULL,
    tag TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (entryId, tag)
  ) WITHOUT ROWID`,
  'CREATE INDEX entry_tags_by_tag ON entry_tags (tag, createdAt)',

  `CREATE TABLE search_texts (
    localId INTEGER PRIMARY KEY,
    foldedText TEXT NOT NULL
  )`,
  `CREATE VIRTUAL TABLE search_index USING fts5 (
    foldedText,
    content = 'search_texts',
    content_rowid = 'localId',
    tokenize = 'trigram case_sensitive 1'
  )`,
  `CREATE TRIGGER search_texts_insert AFTER INSERT ON search_texts BEGIN
    INSERT INTO search_index (rowid, foldedText) VALUES (NEW.localId, NEW.foldedText);
  END`,
  `CREATE TRIGGER search_texts_delete AFTER DELETE ON search_texts BEGIN
    INSERT INTO search_index (search_index, rowid, foldedText)
    VALUES ('delete', OLD.localId, OLD.foldedText);
  END`,

  `CREATE TRIGGER entries_unindex_update AFTER UPDATE OF text, deletedAt, createdAt ON entries
    WHEN NEW.text <> OLD.text OR NEW.createdAt <> OLD.createdAt OR NEW.deletedAt IS NOT NULL
    BEGIN ${REMOVE_INDEX_ROWS_SQL} END`,
  `CREATE TRIGGER entries_unindex_delete AFTER DELETE ON entries
    BEGIN ${REMOVE_INDEX_ROWS_SQL} END`,
];
