import {readNoteTitles} from './notes';
import {
  createEntryItem,
  queryResultEntries,
  TIME_ORDER_COLUMNS,
} from './result_entries';

const END_POSITION = {
  createdAt: Number.MAX_SAFE_INTEGER,
  noteId: '',
  sortKey: '',
  id: '',
};

/** Creates the result reader of `tag`: entries newest first, each with its `noteTitle`. */
export function createTagReader(database, tag) {
  let lastEntry = END_POSITION;
  return {
    async readPage(limit) {
      const entries = await queryResultEntries(
        database,
        `entry_tags CROSS JOIN entries ON id = entryId
        WHERE tag = ? AND (entry_tags.createdAt, noteId, sortKey, id) < (?, ?, ?, ?)
        ORDER BY entry_tags.createdAt DESC, noteId DESC, sortKey DESC, id DESC LIMIT ?`,
        [tag, ...TIME_ORDER_COLUMNS.map(name => lastEntry[name]), limit],
      );
      const titles = await readNoteTitles(
        database,
        entries.map(({noteId}) => noteId),
      );
      lastEntry = entries.at(-1);
      return {
        items: entries.map(entry =>
          createEntryItem(entry, {noteTitle: titles.get(entry.noteId)}),
        ),
        hasMore: entries.length === limit,
      };
    },
  };
}

export async function readTagSummary(database, tag) {
  const [summary] = await database.executeQuery(
    'SELECT count(*) AS entryCount FROM entry_tags WHERE tag = ?',
    [tag],
  );
  return summary;
}
