import {readNoteRow} from '../../database/notes';
import {readLiveNoteRecords, readStoredRecords} from '../../database/records';
import {createId} from '../../utils/ids';
import {createAdjacentSortKey} from '../../utils/sort_keys';
import {
  assignFields,
  createTombstoneFields,
  LIVE_FIELDS,
} from '../../utils/tombstones';

/** Tombstones a note with its live descendants. Resolves to the argument of `undoNoteDeletion`. */
export async function deleteNote(repository, noteId) {
  await repository.flush();
  const records = await readLiveNoteRecords(repository.database, noteId);
  await repository.saveChanges(
    assignFields(records, createTombstoneFields('user')),
  );
  return records;
}

const isRestorable = row =>
  row.deletedAt !== null && row.deletionReason !== 'permanent';

/** Revives `deletedRecords`. Text that a pull has replaced meanwhile returns as a new entry. */
export async function undoNoteDeletion(repository, deletedRecords) {
  const stored = await readStoredRecords(repository.database, deletedRecords);
  const storedEntries = new Map(stored.entries.map(row => [row.id, row]));
  const entries = deletedRecords.entries.flatMap(entry => {
    const row = storedEntries.get(entry.id);
    if (!row?.text.includes(entry.text)) {
      return [
        {
          ...entry,
          id: createId(),
          sortKey: createAdjacentSortKey(entry.sortKey),
        },
      ];
    }
    return isRestorable(row) ? [row] : [];
  });
  const notes = stored.notes.filter(isRestorable);
  const images = stored.images.filter(isRestorable);
  await repository.saveChanges(
    assignFields({notes, entries, images}, LIVE_FIELDS),
  );
}

/** Makes the note row a tombstone if the note has no displayed entry, and live if it has one. */
export async function reconcileNoteRow(repository, noteId) {
  await repository.flush();
  const note = await readNoteRow(repository.database, noteId);
  if (note && (note.deletedAt === null) !== Boolean(note.hasEntries)) {
    const fields = note.hasEntries
      ? LIVE_FIELDS
      : createTombstoneFields('empty');
    await repository.saveChanges({notes: [{...note, ...fields}]});
  }
}
