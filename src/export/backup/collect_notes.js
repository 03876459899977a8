import {groupBy} from 'es-toolkit/array/groupBy';
import {
  readBackupEntries,
  readBackupPage,
  readRowsById,
} from '../../database/backup';
import {compareEntries} from '../../utils/sort_keys';

const PAGE_SIZE = 2000;
const MAX_READ_ATTEMPTS = 3;

async function readAllEntries(database, task) {
  const entries = [];
  let page;
  do {
    page = await readBackupPage(database, {
      after: entries.at(-1),
      limit: PAGE_SIZE,
    });
    entries.push(...page);
    await task.advance(page.length);
  } while (page.length === PAGE_SIZE);
  return entries;
}

/**
 * Reading in pages lets autosave run, but a merge between two pages would lose the moved text.
 * Entries that change during the read are therefore read again, in one query.
 */
async function readConsistentEntries(repository, task) {
  const {database} = repository;
  let events;
  let entries;
  let attemptCount = 0;
  const unsubscribe = repository.subscribe(event => events.push(event));
  try {
    do {
      events = [];
      entries = await readAllEntries(database, task);
    } while (
      events.some(event => event.entryIds === null) &&
      ++attemptCount < MAX_READ_ATTEMPTS
    );
  } finally {
    unsubscribe();
  }
  const changedIds = new Set(events.flatMap(event => event.entryIds ?? []));
  return entries
    .filter(entry => !changedIds.has(entry.id))
    .concat(await readBackupEntries(database, [...changedIds]));
}

/** Reads every displayed note, oldest first, as `{id, createdAt, updatedAt, entries}`. */
export async function collectNotes(repository, task) {
  const entriesByNoteId = groupBy(
    await readConsistentEntries(repository, task),
    entry => entry.noteId,
  );
  const noteIds = Object.keys(entriesByNoteId);
  const noteRows = await readRowsById(repository.database, 'notes', noteIds);
  return noteIds
    .map(id => {
      const entries = entriesByNoteId[id].sort(compareEntries);
      const {createdAt, updatedAt} = noteRows.get(id) ?? entries[0];
      return {id, createdAt, updatedAt, entries};
    })
    .sort((left, right) => left.createdAt - right.createdAt);
}
