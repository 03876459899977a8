import {once} from 'es-toolkit/function/once';
import {compareImages} from '../../utils/sort_keys';
import {createTombstoneFields} from '../../utils/tombstones';
import {hasSameColumns, isBlank} from './entry_values';

// A blank entry is stored as a tombstone from the start, so that it is also removed when the
// app ends without closing the editor.
const isStoredLive = entry =>
  entry !== undefined && entry.deletedAt === null && !isBlank(entry);

/** Recognizes a keystroke, which needs none of the comparisons of a general edit. */
const isTextEdit = (before, after) =>
  before.length === 1 &&
  after.length === 1 &&
  before[0].images === after[0].images &&
  isStoredLive(after[0]);

const indexById = records =>
  new Map(records.map(record => [record.id, record]));

const indexImages = entries => indexById(entries.flatMap(({images}) => images));

/** Returns the `{entries, images}` to store when the entries `before` become those `after`. */
export function buildChangeRecords(before, after, deletionReason) {
  if (isTextEdit(before, after)) {
    return {entries: after, images: []};
  }
  const getTombstoneFields = once(() => createTombstoneFields(deletionReason));
  const oldEntries = indexById(before);
  const newEntries = indexById(after);
  const entries = after.filter(entry => {
    const oldEntry = oldEntries.get(entry.id);
    return (
      isStoredLive(entry) &&
      !(isStoredLive(oldEntry) && hasSameColumns(oldEntry, entry))
    );
  });
  for (const entry of before) {
    if (isStoredLive(entry) && !isStoredLive(newEntries.get(entry.id))) {
      const isEmptied = newEntries.has(entry.id) || deletionReason === 'empty';
      entries.push({
        ...entry,
        ...getTombstoneFields(),
        ...(isEmptied && {text: '', deletionReason: 'empty'}),
      });
    }
  }

  const oldImages = indexImages(before);
  const newImages = indexImages(after);
  const images = [...newImages.values()].filter(
    image => oldImages.get(image.id)?.entryId !== image.entryId,
  );
  for (const image of oldImages.values()) {
    if (!newImages.has(image.id)) {
      images.push({...image, ...getTombstoneFields()});
    }
  }
  return {entries, images};
}

/** Returns the displayed entries that `storedEntries` become once `pending` is written. */
export function overlayPendingChanges(storedEntries, pending, noteId) {
  if (pending.entries.length === 0 && pending.images.length === 0) {
    return storedEntries;
  }
  const entries = indexById(storedEntries);
  for (const record of pending.entries) {
    if (record.noteId === noteId) {
      const {id, createdAt, tzOffsetMin, sortKey, deletedAt = null} = record;
      entries.set(id, {
        id,
        noteId,
        text: deletedAt === null ? record.text : '',
        createdAt,
        tzOffsetMin,
        sortKey,
        versionId: record.readVersionId,
        deletedAt,
        images: entries.get(id)?.images ?? [],
      });
    }
  }
  const pendingImages = indexById(pending.images);
  return [...entries.values()]
    .map(entry => ({
      ...entry,
      images: [
        ...entry.images.filter(image => !pendingImages.has(image.id)),
        ...pending.images.filter(
          image => image.entryId === entry.id && !image.deletedAt,
        ),
      ].sort(compareImages),
    }))
    .filter(entry => entry.deletedAt === null || entry.images.length > 0);
}
