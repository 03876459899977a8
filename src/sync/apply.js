import {applyPulledChanges} from '../database/sync_apply';
import {
  buildCursorStatement,
  buildUnstageStatement,
  countStagedChanges,
  readStagedChanges,
} from '../database/sync_staging';

// These bound how long one transaction can delay autosave. Smaller batches take longer in total,
// because each commit rewrites most pages of the index of random ids.
const APPLY_BATCH_LIMITS = {maxCount: 1000, maxBytes: 600_000};
const MAX_EVENT_ENTRY_COUNT = 1000;

function listChangedEntryIds({tableName, recordId, record}, previousRow) {
  if (tableName === 'entries') {
    return record?.versionId === previousRow?.versionId ? [] : [recordId];
  }
  return [record?.entryId, previousRow?.entryId].filter(Boolean);
}

/** Applies batches of pulled changes, and collects the entries that they change by note. */
class ChangeApplier {
  #entryIdsByNote = new Map();
  #session;

  constructor(session) {
    this.#session = session;
  }

  async applyBatch(changes, finalStatement) {
    const {database, imageFiles, repository} = this.#session;
    if (!(await repository.flush())) {
      throw new Error('Pending autosave changes could not be written');
    }
    const {previousRows, releasedPaths} = await applyPulledChanges(
      database,
      changes,
      finalStatement,
    );
    for (const change of changes) {
      const entryIds = this.#entryIdsByNote.get(change.noteId) ?? [];
      entryIds.push(
        ...listChangedEntryIds(change, previousRows.get(change.recordId)),
      );
      this.#entryIdsByNote.set(change.noteId, entryIds);
    }
    if (releasedPaths.length > 0) {
      await imageFiles.removeImages(releasedPaths);
    }
  }

  /** Announces the collected changes of every note but `incompleteNoteId`. */
  publishChanges(incompleteNoteId) {
    const noteIds = [...this.#entryIdsByNote.keys()].filter(
      noteId => noteId !== incompleteNoteId,
    );
    const entryIds = new Set(
      noteIds.flatMap(id => this.#entryIdsByNote.get(id)),
    );
    noteIds.forEach(noteId => this.#entryIdsByNote.delete(noteId));
    if (noteIds.length > 0) {
      this.#session.repository.publishChange({
        source: 'sync',
        noteIds,
        entryIds: entryIds.size > MAX_EVENT_ENTRY_COUNT ? null : [...entryIds],
      });
    }
  }
}

/** Applies all `changes` of a pull and saves `cursor`, in one transaction. */
export async function applyChanges(session, changes, cursor) {
  const applier = new ChangeApplier(session);
  try {
    await applier.applyBatch(changes, buildCursorStatement(cursor));
  } finally {
    applier.publishChanges();
  }
}

/** Applies the staged changes in batches, announces each note once, and saves `cursor` last. */
export async function applyStagedChanges(session, cursor, onProgress) {
  const {database} = session;
  const applier = new ChangeApplier(session);
  const totalCount = await countStagedChanges(database);
  try {
    let completedCount = 0;
    while (completedCount < totalCount) {
      onProgress({phase: 'apply', completedCount, totalCount});
      const changes = await readStagedChanges(database, APPLY_BATCH_LIMITS);
      await applier.applyBatch(changes, buildUnstageStatement(changes));
      applier.publishChanges(changes.at(-1).noteId);
      completedCount += changes.length;
    }
  } finally {
    applier.publishChanges();
  }
  await database.executeBatch([buildCursorStatement(cursor)]);
}
