import {readItemRecords, readMergedEntries} from '../../database/deleted_items';
import {createAdjacentSortKey} from '../../utils/sort_keys';
import {
  assignFields,
  createTombstoneFields,
  LIVE_FIELDS,
} from '../../utils/tombstones';
import {removeErasedImageFiles} from './purge';

// Autosave waits for at most one transaction of this many entries.
const BATCH_SIZE = 500;

/** Saves `buildChanges(records)` for each page of `item`, which removes that page from it. */
async function rewriteItem(repository, item, task, buildChanges) {
  let records;
  do {
    await repository.flush();
    records = await readItemRecords(repository.database, item, BATCH_SIZE);
    await repository.saveChanges(buildChanges(records));
    await task.advance(records.entries.length);
  } while (records.entries.length === BATCH_SIZE);
}

const filterByBatch = (records, item) =>
  records.filter(record => record.deletionBatchId === item.deletionBatchId);

/** Revives the entries of `item`, the images deleted with them, and their note. */
export function restoreItem(repository, item, task) {
  const positionEntry = entry =>
    item.kind === 'conflict'
      ? {...entry, sortKey: createAdjacentSortKey(entry.sortKey)}
      : entry;
  return rewriteItem(repository, item, task, ({notes, entries, images}) =>
    assignFields(
      {
        notes,
        entries: entries.map(positionEntry),
        images: filterByBatch(images, item),
      },
      LIVE_FIELDS,
    ),
  );
}

/**
 * Replaces `item` with tombstones that hold no text, and removes its image files. The tombstones
 * of entries that were merged into it hold parts of the same text, so they are erased too.
 */
export async function eraseItem(repository, item, task) {
  const fields = createTombstoneFields('permanent');
  const mergedEntries = new Set(
    item.kind === 'conflict'
      ? []
      : await readMergedEntries(repository.database, item.noteId),
  );

  function takeMergedEntries(entries) {
    const text = entries.map(entry => entry.text).join('\n');
    const matches = [...mergedEntries].filter(
      merged =>
        merged.deletedAt <= item.deletedAt &&
        (item.kind === 'note' || text.includes(merged.text)),
    );
    matches.forEach(merged => mergedEntries.delete(merged));
    return matches;
  }

  try {
    await rewriteItem(repository, item, task, ({notes, entries, images}) =>
      assignFields(
        {
          notes: filterByBatch(notes, item),
          entries: [...entries, ...takeMergedEntries(entries)].map(entry => ({
            ...entry,
            text: '',
            conflictSourceId: null,
          })),
          images,
        },
        fields,
      ),
    );
  } finally {
    await removeErasedImageFiles(repository);
  }
}
