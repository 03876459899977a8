import {chunk} from 'es-toolkit/array/chunk';
import {uniq} from 'es-toolkit/array/uniq';
import {memoize} from 'es-toolkit/function/memoize';
import {sumBy} from 'es-toolkit/math/sumBy';
import {DAY_MS, getDay, getDayNumber, MINUTE_MS} from '../../../common/time';
import {readEntriesOfDays} from '../../database/backup';
import {
  compareEntries,
  createAppendedSortKey,
  createSortKeys,
} from '../../utils/sort_keys';
import {getNoteTitle} from '../backup/format';
import {deriveId} from './derive_id';
import {ImportPlan} from './ImportPlan';
import {readTextFiles} from './read_text_files';
import {readStoredRows} from './stored_rows';

const DAYS_PER_QUERY = 20;
// Leaves room for sort keys above an entry that is dated before 1970.
const MIN_SORT_TIME = DAY_MS;
// A text file does not say when a line was edited, so any other version of it counts as newer.
const UNKNOWN_UPDATE_TIME = 0;

// Editors and messengers change the kind of spaces and the composition of accents.
const normalizeText = text =>
  text
    .trim()
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .normalize();

/** Identifies a line by what every text format keeps: its wall-clock minute and its text. */
const getContentKey = ({createdAt, tzOffsetMin, text}) =>
  `${Math.floor(createdAt / MINUTE_MS) + tzOffsetMin} ${normalizeText(text)}`;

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

/** Ids derive from content, so a second import recognizes an entry that was edited since. */
async function buildEntries(document, resolveOffset, task) {
  const occurrenceCounts = new Map();
  const entries = [];
  await task.forEach(document.entries, ({text, wallClockMs, ...line}) => {
    const tzOffsetMin = line.tzOffsetMin ?? resolveOffset(wallClockMs);
    const createdAt = wallClockMs - tzOffsetMin * MINUTE_MS;
    const contentKey = getContentKey({createdAt, tzOffsetMin, text});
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
    });
  });
  return entries;
}

/** Reads a map from content keys to the live entries that have them, on the days of `entries`. */
async function readRowsByContent(database, entries, task) {
  const days = uniq(entries.map(getDayNumber)).map(dayNumber =>
    getDay({createdAt: dayNumber * DAY_MS, tzOffsetMin: 0}),
  );
  const rowsByContent = new Map();
  for (const page of chunk(days, DAYS_PER_QUERY)) {
    for (const row of (await readEntriesOfDays(database, page)).sort(
      compareEntries,
    )) {
      const key = getContentKey(row);
      if (!rowsByContent.has(key)) {
        rowsByContent.set(key, []);
      }
      rowsByContent.get(key).push(row);
    }
    await task.advance();
  }
  return rowsByContent;
}

/** Positions `entries` between the stored entries `previous` and `next`; either may be absent. */
function positionRun(entries, previous, next) {
  const noteId =
    (previous ?? next)?.noteId ?? deriveId(`note ${entries[0].id}`);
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

/** Sets `noteId` and `sortKey`, so that new lines join the note that has the file's other lines. */
function positionEntries(entries, findStoredEntry) {
  let previous;
  let runStart = 0;
  for (let index = 0; index <= entries.length; index++) {
    const next = entries[index] && findStoredEntry(entries[index]);
    if ((next || index === entries.length) && runStart < index) {
      positionRun(entries.slice(runStart, index), previous, next);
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
  const {database} = repository;

  task.startPhase(
    'Comparing with your notes',
    3 * sumBy(documents, document => document.entries.length),
  );
  const resolveOffset = createOffsetResolver(getTzOffsetMin);
  const entryLists = [];
  for (const document of documents) {
    entryLists.push(await buildEntries(document, resolveOffset, task));
  }
  const rowsById = await readStoredRows(
    database,
    'entries',
    entryLists.flat(),
    task,
  );
  const rowsByContent = await readRowsByContent(
    database,
    entryLists.flat(),
    task,
  );
  const plannedEntries = new Map();
  const findDuplicate = entry =>
    plannedEntries.get(entry.id) ??
    rowsByContent.get(entry.contentKey)?.[entry.occurrence - 1];

  const plan = new ImportPlan();
  for (const entries of entryLists) {
    const title = getNoteTitle(entries);
    positionEntries(
      entries,
      entry => findDuplicate(entry) ?? rowsById.get(entry.id),
    );
    plan.startNote();
    await task.forEach(entries, entry => {
      if (findDuplicate(entry)) {
        plan.addDuplicate();
        return;
      }
      const {noteId: id, createdAt, updatedAt} = entry;
      plan.addEntry(entry, rowsById.get(entry.id), {
        note: {record: {id, createdAt, updatedAt}, title},
      });
      plannedEntries.set(entry.id, entry);
    });
  }
  return {plan, source: describeSource(files, documents)};
}
