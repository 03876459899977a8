import {parseTags} from '../../common/tags';
import {foldText} from '../utils/search_text';

const STORED_ENTRY_JOIN = `
  json_each(?) AS item CROSS JOIN entries
  ON entries.id = item.value ->> 'id' AND entries.versionId = item.value ->> 'versionId'`;

/**
 * Builds the statements that add tags and search rows for `entries`. They belong after the
 * entry upsert in the same batch, and skip entries whose `versionId` that upsert did not store.
 * Triggers remove the rows of the replaced text.
 */
export function buildIndexStatements(entries) {
  const items = entries
    .filter(entry => !entry.deletedAt)
    .map(({id, versionId, text}) => ({
      id,
      versionId,
      foldedText: foldText(text),
      tags: parseTags(text),
    }));
  if (items.length === 0) {
    return [];
  }
  return [
    {
      sql: `INSERT INTO search_texts (localId, foldedText)
        SELECT entries.localId, item.value ->> 'foldedText' FROM ${STORED_ENTRY_JOIN}
        WHERE true ON CONFLICT DO NOTHING`,
      params: [JSON.stringify(items)],
    },
    {
      sql: `INSERT INTO entry_tags (entryId, tag, createdAt)
        SELECT entries.id, tag.value, entries.createdAt
        FROM ${STORED_ENTRY_JOIN} CROSS JOIN json_each(item.value, '$.tags') AS tag
        WHERE true ON CONFLICT DO NOTHING`,
      params: [JSON.stringify(items.filter(item => item.tags.length > 0))],
    },
  ];
}
