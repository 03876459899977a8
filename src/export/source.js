// A source is everything that the Export sheet can export: `{title?, entries, noteTitles,
// dayStartTimes}`. Only results have a `title`. `dayStartTimes` maps note id, then day, to time.
import {readDayStartTimes, readNoteEntries} from '../database/entries';
import {readNoteTitles} from '../database/notes';

// Bounds each query, because autosave waits behind it.
const READ_PAGE_SIZE = 5000;

const hasContent = entry => entry.text.trim() !== '' || entry.images.length > 0;

async function readAllEntries(database, noteId) {
  const entries = [];
  let page;
  do {
    page = await readNoteEntries(database, noteId, {
      after: entries.at(-1),
      limit: READ_PAGE_SIZE,
    });
    entries.push(...page);
  } while (page.length === READ_PAGE_SIZE);
  return entries;
}

/** Loads the source for a note (`{noteId}`) or for results (`{title, loadEntries}`). */
export async function loadSource(repository, {noteId, title, loadEntries}) {
  // Without the unsaved text, the output would be incomplete and look complete.
  if (!(await repository.flush())) {
    throw new Error('Pending autosave changes could not be written');
  }
  const {database} = repository;
  const entries = await (noteId
    ? readAllEntries(database, noteId)
    : loadEntries());
  const noteIds = noteId
    ? [noteId]
    : [...new Set(entries.map(entry => entry.noteId))];
  const [noteTitles, ...startTimes] = await Promise.all([
    readNoteTitles(database, noteIds),
    ...noteIds.map(async id => [id, await readDayStartTimes(database, id)]),
  ]);
  return {
    title,
    noteTitles,
    entries: entries.filter(hasContent),
    dayStartTimes: new Map(startTimes),
  };
}
