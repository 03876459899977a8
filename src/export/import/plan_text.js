import {partition} from 'es-toolkit/array/partition';
import {uniq} from 'es-toolkit/array/uniq';
import {memoize} from 'es-toolkit/function/memoize';
import {sumBy} from 'es-toolkit/math/sumBy';
import {DAY_MS, MINUTE_MS} from '../../../common/time';
import {createAppendedSortKey, createSortKeys} from '../../utils/sort_keys';
import {getNoteTitle} from '../backup/format';
import {deriveId} from './derive_id';
import {ImportPlan} from './ImportPlan';
import {getContentKey, matchRows, readCandidateRows} from './match_rows';
import {readTextFiles} from './read_text_files';

// Leaves room for sort keys above an entry that is dated before 1970.
const MIN_SORT_TIME = DAY_MS;
// A text file does not say when a line was edited, so any other version of it counts as newer.
const UNKNOWN_UPDATE_TIME = 0;

/** Returns a function from a wall-clock time to the offset that the device's zone had then. */
function createOffsetResolver(getTzOffsetMin) {
  const getDayOffset = memoize(dayNumber => getTzOffsetMin(dayNumber * DAY_MS));
  return wallClockMs => {
    const dayNumber = Math.floor(wallClockMs / DAY_MS);
    const earlierOffset = getDayOffset(dayNumber - 1);
    return earlierOffset === getDayOffset(dayNumber + 2)
      ? earlierOffset
      : getTzOffsetMin(wallClockMs - earlierOffset * MINUTE_MS);
  };
}

/** Returns the id of the note of `document`, if that does not depend on its first line. */
function deriveNoteId({format, fileName, resultsHeader, entries}) {
  if (resultsHeader) {
    return deriveId(`results ${resultsHeader.title}`);
  }
  if (format === 'markdown') {
    // A second download of a file gets a number.
    const baseName = fileName.replace(/( ?\(\d+\))?\.\w+$/, '').normalize();
    const firstDayNumber = Math.floor(entries[0]?.wallClockMs / DAY_MS);
    return deriveId(`file ${firstDayNumber} ${baseName}`);
  }
}

/**
 * Resolves to `{entries, noteId, hasSeveralNotes}`. Ids derive from content, so a second import
 * recognizes an entry that was edited since.
 */
async function buildFileContent(document, resolveOffset, task) {
  const noteId = deriveNoteId(document);
  const occurrenceCounts = new Map();
  const entries = [];
  await task.forEach(document.entries, line => {
    const {text, wallClockMs, hasTime, hasStableTime} = line;
    const tzOffsetMin = line.tzOffsetMin ?? resolveOffset(wallClockMs);
    const createdAt = wallClockMs - tzOffsetMin * MINUTE_MS;
    // Without any time, equal lines of two files are no sign that they are the same entry.
    const scope = hasTime || hasStableTime ? '' : `${noteId} `;
    const contentKey = scope + getContentKey({createdAt, tzOffsetMin, text});
    const occurrence = (occurrenceCounts.get(contentKey) ?? 0) + 1;
    occurrenceCounts.set(contentKey, occurrence);
    entries.push({
      id: deriveId(`entry ${occurrence} ${contentKey}`),
      text,
      createdAt,
      tzOffsetMin,
      updatedAt: UNKNOWN_UPDATE_TIME,
      contentKey,
      occurrence,
      hasStableTime,
    });
  });
  return {
    entries,
    noteId: noteId ?? deriveId(`note ${entries[0]?.id}`),
    hasSeveralNotes: document.resultsHeader?.hasSeveralNotes,
  };
}

/** Positions `entries` between the stored entries `previous` and `next`; either may be absent. */
function positionRun(entries, {previous, next, defaultNoteId}) {
  const noteId = (previous ?? next)?.noteId ?? defaultNoteId;
  let lowerKey = previous?.sortKey ?? null;
  const sortKeys =
    next?.noteId === noteId && next.sortKey > (lowerKey ?? '')
      ? createSortKeys(lowerKey, next.sortKey, entries.length)
      : entries.map(
          ({createdAt}) =>
            (lowerKey = createAppendedSortKey(
              lowerKey,
              Math.max(createdAt, MIN_SORT_TIME),
            )),
        );
  entries.forEach((entry, index) =>
    Object.assign(entry, {noteId, sortKey: sortKeys[index]}),
  );
}

/**
 * Sets `noteId` and `sortKey`, so that new lines join the note that has the file's other lines.
 * Results from several notes get a note of their own, because a neighbouring line is unrelated.
 */
function positionEntries({entries, noteId, hasSeveralNotes}, findStoredEntry) {
  let previous;
  let runStart = 0;
  for (let index = 0; index <= entries.length; index++) {
    const stored = entries[index] && findStoredEntry(entries[index]);
    const next = hasSeveralNotes && stored?.noteId !== noteId ? null : stored;
    if ((next || index === entries.length) && runStart < index) {
      positionRun(entries.slice(runStart, index), {
        previous,
        next,
        defaultNoteId: noteId,
      });
    }
    if (next) {
      Object.assign(entries[index], {
        noteId: next.noteId,
        sortKey: next.sortKey,
      });
      previous = next;
      runStart = index + 1;
    }
  }
}

function describeSource(files, documents) {
  const collectLines = field =>
    documents.flatMap(({fileName, [field]: lines}) =>
      lines.map(line => ({...line, fileName})),
    );
  return {
    formats: uniq(documents.map(document => document.format)),
    titleLines: collectLines('titleLines'),
    emptyLines: collectLines('emptyLines'),
    untimedLineCount: sumBy(documents, document => document.untimedLineCount),
    midnightLineCount: sumBy(documents, document => document.midnightLineCount),
    emptyFileCount: files.length - documents.length,
  };
}

/** Parses the text `files`, each of which is one note, and compares them with the database. */
export async function planTextImport(
  files,
  {repository, getTzOffsetMin, includeTitles, task},
) {
  const documents = await readTextFiles(files, {includeTitles, task});

  task.startPhase(
    'Comparing with your notes',
    3 * sumBy(documents, document => document.entries.length),
  );
  const resolveOffset = createOffsetResolver(getTzOffsetMin);
  const contents = [];
  // Whole notes come first, so that an export of results does not take lines from them.
  for (const document of partition(
    documents,
    ({resultsHeader}) => !resultsHeader,
  ).flat()) {
    contents.push(await buildFileContent(document, resolveOffset, task));
  }
  const candidateRows = await readCandidateRows(
    repository.database,
    contents.flatMap(content => content.entries),
    task,
  );
  const {rowsById} = candidateRows;

  const plan = new ImportPlan();
  const plannedEntries = new Map();
  for (const content of contents) {
    const title = getNoteTitle(content.entries);
    const matches = matchRows(content, candidateRows);
    const findDuplicate = entry =>
      plannedEntries.get(entry.id) ?? matches.get(entry);
    positionEntries(
      content,
      entry => findDuplicate(entry) ?? rowsById.get(entry.id),
    );
    plan.startNote();
    await task.forEach(content.entries, entry => {
      if (findDuplicate(entry)) {
        plan.addDuplicate();
        return;
      }
      const row = rowsById.get(entry.id);
      const {createdAt, updatedAt} = entry;
      const record = {id: (row ?? entry).noteId, createdAt, updatedAt};
      plan.addEntry(entry, row, {note: {record, title}});
      plannedEntries.set(entry.id, entry);
    });
  }
  return {plan, source: describeSource(files, documents)};
}
