import {buildIndexKeySql, buildTextKeySql} from '../search_key';

const OLD_TEXT_KEY = buildTextKeySql('OLD');

const REMOVE_INDEX_ROWS_SQL = `
  DELETE FROM entry_tags WHERE entryId = OLD.id;
  DELETE FROM search_texts WHERE textKey = ${OLD_TEXT_KEY};`;

const REQUEST_COMPACTION_SQL =
  'UPDATE search_compaction SET requestCount = requestCount + 1;';

export default [
  `CREATE TABLE entry_tags (
    entryId TEXT NOT NULL,
    tag TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (entryId, tag)
  ) WITHOUT ROWID`,
  'CREATE INDEX entry_tags_by_tag ON entry_tags (tag, createdAt)',

  // Repeats the columns that order matches, so a search reads `entries` only for displayed rows.
  `CREATE TABLE search_texts (
    textKey INTEGER PRIMARY KEY,
    noteId TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    sortKey TEXT NOT NULL,
    foldedText TEXT NOT NULL
  )`,
  `CREATE VIRTUAL TABLE search_index USING fts5 (
    indexedText,
    content = '',
    contentless_delete = 1,
    detail = none,
    tokenize = 'trigram case_sensitive 1'
  )`,
  // Fills both tables with one statement, which is idempotent and visits each entry once.
  "CREATE VIEW search_inputs AS SELECT *, '' AS separatedText FROM search_texts",
  `CREATE TRIGGER search_inputs_insert INSTEAD OF INSERT ON search_inputs
    WHEN NOT EXISTS (SELECT 1 FROM search_texts WHERE textKey = NEW.textKey) BEGIN
      INSERT INTO search_texts
      VALUES (NEW.textKey, NEW.noteId, NEW.createdAt, NEW.sortKey, NEW.foldedText);
      INSERT INTO search_index (rowid, indexedText)
      VALUES (${buildIndexKeySql('NEW')}, NEW.foldedText || ' ' || NEW.separatedText);
    END`,
  `CREATE TRIGGER search_texts_delete AFTER DELETE ON search_texts BEGIN
    DELETE FROM search_index WHERE rowid = ${buildIndexKeySql('OLD')};
  END`,

  `CREATE TRIGGER entries_unindex_update
    AFTER UPDATE OF text, createdAt, noteId, deletedAt ON entries
    WHEN (NEW.text, NEW.createdAt, NEW.noteId) <> (OLD.text, OLD.createdAt, OLD.noteId)
      OR NEW.deletedAt IS NOT NULL
    BEGIN ${REMOVE_INDEX_ROWS_SQL} END`,
  `CREATE TRIGGER entries_unindex_delete AFTER DELETE ON entries
    BEGIN ${REMOVE_INDEX_ROWS_SQL} END`,
  `CREATE TRIGGER entries_reindex_position AFTER UPDATE OF sortKey ON entries
    WHEN NEW.sortKey <> OLD.sortKey BEGIN
      UPDATE search_texts SET sortKey = NEW.sortKey WHERE textKey = ${OLD_TEXT_KEY};
    END`,

  // FTS5 keeps the trigrams of removed text until their segment is merged. These triggers
  // request that merge when an entry is deleted permanently, whichever code deletes it.
  'CREATE TABLE search_compaction AS SELECT 0 AS requestCount',
  `CREATE TRIGGER entries_compact_update AFTER UPDATE OF deletionReason ON entries
    WHEN NEW.deletionReason = 'permanent' AND OLD.deletionReason IS NOT 'permanent'
    BEGIN ${REQUEST_COMPACTION_SQL} END`,
  `CREATE TRIGGER entries_compact_delete AFTER DELETE ON entries
    WHEN OLD.deletionReason IS NOT 'permanent' BEGIN ${REQUEST_COMPACTION_SQL} END`,
];
