import {parseTags} from '../../common/tags';
import {foldText} from '../utils/search_text';
import {buildHourSql, buildTextKeySql} from './search_key';
import {separateCharacters} from './search_trigrams';

const STORED_ENTRY_JOIN = `
  json_each(?) AS item CROSS JOIN entries
  ON entries.id = item.value ->> 'id' AND entries.versionId = item.value ->> 'versionId'`;

// Ordered because FTS5 starts a new segment whenever a rowid is lower than the previous one.
const INSERT_TEXTS_SQL = `
  INSERT INTO search_inputs (textKey, noteId, createdAt, sortKey, foldedText, separatedText)
  SELECT ${buildTextKeySql('entries')} AS textKey, noteId, createdAt, sortKey,
    item.value ->> 'foldedText', item.value ->> 'separatedText'
  FROM ${STORED_ENTRY_JOIN} ORDER BY ${buildHourSql('createdAt')}, textKey`;

const INSERT_TAGS_SQL = `
  INSERT INTO entry_tags (entryId, tag, createdAt)
  SELECT entries.id, tag.value, entries.createdAt
  FROM ${STORED_ENTRY_JOIN} CROSS JOIN json_each(item.value, '$.tags') AS tag
  WHERE true ON CONFLICT DO NOTHING`;

/**
 * Builds the statements that add tags and search rows for `entries`. They belong after the
 * entry upsert in the same batch, and skip entries whose `versionId` that upsert did not store.
 * Triggers remove the rows of the replaced text.
 */
export function buildIndexStatements(entries) {
  const liveEntries = entries.filter(entry => !entry.deletedAt);
  const textItems = liveEntries.map(({id, versionId, text}) => {
    const foldedText = foldText(text);
    const separatedText = separateCharacters(foldedText);
    return {id, versionId, foldedText, separatedText};
  });
  const tagItems = liveEntries
    .map(({id, versionId, text}) => ({id, versionId, tags: parseTags(text)}))
    .filter(item => item.tags.length > 0);
  return [
    {sql: INSERT_TEXTS_SQL, items: textItems},
    {sql: INSERT_TAGS_SQL, items: tagItems},
  ]
    .filter(({items}) => items.length > 0)
    .map(({sql, items}) => ({sql, params: [JSON.stringify(items)]}));
}
