import {ENTRY_COLUMNS, parseEntryRow} from './entries';

// A result reader is an object whose `readPage(limit)` resolves to the next `{items, hasMore}`.
// An item is `{type: 'entry', key, entry}` or `{type: 'note', key, noteId}`, with further fields
// that depend on the reader. One page is read at a time.

/** Reads entries; `clauses` is the text after FROM, and must include the table `entries`. */
export async function queryResultEntries(database, clauses, params) {
  const rows = await database.executeQuery(
    `SELECT ${ENTRY_COLUMNS} FROM ${clauses}`,
    params,
  );
  return rows.map(parseEntryRow);
}

export const createEntryItem = (entry, fields) => ({
  type: 'entry',
  key: entry.id,
  entry,
  ...fields,
});

/** Columns that order entries in time; lines of one paste or split keep their page order. */
export const TIME_ORDER_COLUMNS = ['createdAt', 'noteId', 'sortKey', 'id'];

function compareByTime(left, right) {
  const column = TIME_ORDER_COLUMNS.find(name => left[name] !== right[name]);
  return left[column] < right[column] ? -1 : 1;
}

// Bounds how long one query keeps autosave waiting.
const BULK_PAGE_SIZE = 2000;

/** Reads every entry of an unused `reader`, oldest first. */
export async function readAllEntries(reader) {
  const entries = [];
  let page;
  do {
    page = await reader.readPage(BULK_PAGE_SIZE);
    entries.push(...page.items.flatMap(item => item.entry ?? []));
  } while (page.hasMore);
  return entries.sort(compareByTime);
}
