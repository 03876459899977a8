import {createId} from '../../src/utils/ids.js';
import {createSortKeys} from '../../src/utils/sort_keys.js';

export const BASE_TIME = Date.parse('2027-01-07T09:00:00Z');

/** Builds the entries of one note, a minute apart. An item is a text or a partial entry. */
export function buildEntries(items, {noteId = createId()} = {}) {
  const sortKeys = createSortKeys(null, null, items.length);
  return items.map((item, index) => ({
    id: createId(),
    noteId,
    createdAt: BASE_TIME + index * 60_000,
    tzOffsetMin: 0,
    sortKey: sortKeys[index],
    ...(typeof item === 'string' ? {text: item} : item),
  }));
}

export function buildImage(entry, overrides = {}) {
  const id = createId();
  return {
    id,
    entryId: entry.id,
    createdAt: entry.createdAt,
    width: 800,
    height: 600,
    bytes: 1234,
    localPath: `${id}.jpg`,
    ...overrides,
  };
}
