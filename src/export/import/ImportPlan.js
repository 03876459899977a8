import {createId} from '../../utils/ids';
import {createTombstoneFields} from '../../utils/tombstones';

const SAMPLE_ENTRY_COUNT = 3;

const joinTexts = (upperText, lowerText) =>
  [upperText, lowerText].filter(Boolean).join(' ');

/** Tells whether the text of `entry` is already part of `upper`, the entry above it in the file. */
function isMergedUpward(entry, row, upper) {
  if (row?.deletionReason === 'merge') {
    return !upper?.takesFileText || upper.resultText.includes(entry.text);
  }
  // The tombstone of a merge can be purged or erased, which leaves only the joined text.
  return (
    (!row || row.deletionReason === 'permanent') &&
    entry.text !== '' &&
    Boolean(upper?.resultText.includes(joinTexts(upper.fileText, entry.text)))
  );
}

/** Decides what the import of `entry` does to its stored `row`; `record` is the entry to write. */
function resolveEntry(entry, row) {
  if (!row) {
    return {outcome: 'added', record: entry, takesFileText: true};
  }
  if (row.deletedAt === null) {
    if (row.text === entry.text) {
      return {outcome: 'unchanged'};
    }
    return entry.updatedAt > row.updatedAt
      ? {
          outcome: 'updated',
          record: {...entry, noteId: row.noteId},
          takesFileText: true,
        }
      : {outcome: 'kept'};
  }
  if (row.isVisible && entry.text === '') {
    return {outcome: 'unchanged'};
  }
  // A tombstone that still has text has the last edit made on this device.
  const {id, noteId, createdAt, tzOffsetMin, sortKey, text} = row;
  const takesFileText = text.trim() === '' || row.deletionReason === 'empty';
  return {
    outcome: 'restored',
    record: {
      id,
      noteId,
      createdAt,
      tzOffsetMin,
      sortKey,
      text: takesFileText ? entry.text : text,
      updatedAt: Date.now(),
    },
    takesFileText,
  };
}

const createConflictCopy = row => ({
  ...row,
  ...createTombstoneFields('conflict'),
  id: createId(),
  conflictSourceId: row.id,
  updatedAt: Date.now(),
});

/** What an import will write, and the figures that its preview shows. */
export class ImportPlan {
  /** Entries of the files by outcome. `kept` ones have a newer text on this device. */
  counts = {added: 0, restored: 0, updated: 0, kept: 0, unchanged: 0};
  imageCount = 0;
  /** `{note, entryId, readVersionId, entries, images}`; each is written atomically. */
  changes = [];
  /** By id, `{record, title, entryCount, imageCount, sampleEntries}` of each note that changes. */
  notes = new Map();

  #upper = null;

  /** The number of entries to write. */
  get entryCount() {
    return this.counts.added + this.counts.restored + this.counts.updated;
  }

  /** Call this before the first entry of each note in a file. */
  startNote() {
    this.#upper = null;
  }

  /** Counts an entry of the file that exists under another id. */
  addDuplicate() {
    this.counts.unchanged++;
    this.#upper = null;
  }

  /**
   * Plans `entry` against its stored `row`. `note` is the `{record, title}` of its note, and
   * `images` are the `{record, readBytes}` to store with it.
   */
  addEntry(entry, row, {note, images = []}) {
    const upper = this.#upper;
    if (isMergedUpward(entry, row, upper)) {
      this.counts.kept++;
      this.#addChange(
        note,
        upper?.target ?? {entryId: row.id, readVersionId: row.versionId},
        [],
        images,
      );
      this.#upper = upper && {
        ...upper,
        fileText: joinTexts(upper.fileText, entry.text),
      };
      return;
    }
    const {outcome, record, takesFileText} = resolveEntry(entry, row);
    const target = {entryId: entry.id, readVersionId: row?.versionId};
    const entries = record ? [{...record, versionId: row?.versionId}] : [];
    if (outcome === 'updated' && !record.text.includes(row.text)) {
      entries.push(createConflictCopy(row));
    }
    this.counts[outcome]++;
    this.#addChange(note, target, entries, images);
    this.#upper = {
      target,
      takesFileText,
      fileText: entry.text,
      resultText: (record ?? row).text,
    };
  }

  #addChange({record, title}, target, entries, images) {
    if (entries.length === 0 && images.length === 0) {
      return;
    }
    if (!this.notes.has(record.id)) {
      this.notes.set(record.id, {
        record,
        title,
        entryCount: 0,
        imageCount: 0,
        sampleEntries: [],
      });
    }
    const note = this.notes.get(record.id);
    if (entries.length > 0 && ++note.entryCount <= SAMPLE_ENTRY_COUNT) {
      note.sampleEntries.push({...entries[0], images: []});
    }
    note.imageCount += images.length;
    this.imageCount += images.length;
    this.changes.push({note, ...target, entries, images});
  }
}
