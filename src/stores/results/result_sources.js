import {formatNoteTitle} from '../../../common/text';
import {formatLongDate} from '../../../common/time';
import {
  createDayReader,
  readDaySummary,
  readDaysWithEntries,
} from '../../database/day_entries';
import {SearchReader} from '../../database/SearchReader';
import {createTagReader, readTagSummary} from '../../database/tag_entries';
import {readRecentTags} from '../../database/tag_suggestions';
import {parseQuery} from '../../utils/search_text';

// Sources of a `ResultList`. A source's `key` identifies its results, and its `title` heads
// their export.

const RECENT_TAG_COUNT = 30;

export const RECENT_TAGS_SOURCE = {
  readSummary: database => readRecentTags(database, {limit: RECENT_TAG_COUNT}),
};

/** Returns the source of the matches of `query`, or `RECENT_TAGS_SOURCE` if it is too short. */
export function createSearchSource(query) {
  const terms = parseQuery(query);
  if (terms.length === 0) {
    return RECENT_TAGS_SOURCE;
  }
  const collapsedNoteIds = new Set();
  return {
    key: query,
    title: `Search: “${formatNoteTitle(query)}”`,
    createReader: database =>
      new SearchReader(database, terms, {collapsedNoteIds}),
    /** Hides or shows the matches of `noteId` in the list. An export includes them either way. */
    toggleNote(noteId) {
      if (!collapsedNoteIds.delete(noteId)) {
        collapsedNoteIds.add(noteId);
      }
    },
    createExportReader: database => new SearchReader(database, terms),
  };
}

export const createTagSource = tag => ({
  key: tag,
  title: `#${tag}`,
  createReader: database => createTagReader(database, tag),
  readSummary: database => readTagSummary(database, tag),
});

export const createDaySource = day => ({
  key: day,
  title: formatLongDate(day),
  createReader: database => createDayReader(database, day),
  readSummary: database => readDaySummary(database, day),
});

export const createMonthSource = month => ({
  readSummary: database => readDaysWithEntries(database, month),
});
