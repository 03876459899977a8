import {readNoteTitles} from './notes';
import {createEntryItem, queryResultEntries} from './result_entries';
import {readNewestMatches, readOlderMatches} from './search_matches';

const FIRST_WINDOW_SIZE = 160;
const WINDOW_GROWTH_FACTOR = 4;

/**
 * The result reader of a search. Notes are ordered by their newest match, and each has a `note`
 * item with `title`, `matchCount` and `isCollapsed`, then its matches, newest first.
 *
 * It finds notes in windows of the newest matches, and looks for a note's older matches only when
 * that note reaches a page. The cost of a page thus depends on its notes, not on all matches.
 */
export class SearchReader {
  #database;
  #terms;
  #collapsedNoteIds;
  #windowSize;
  /** Exclusive upper bound of the next window; null after the last window. */
  #beforeHour = undefined;
  #foundNoteIds = new Set();
  /** Notes of the last window whose `localIds` lack the matches before that window. */
  #partialNotes = [];
  /** Notes with all their `localIds`, of which `position` are on earlier pages. */
  #completeNotes = [];

  constructor(
    database,
    terms,
    {collapsedNoteIds = new Set(), windowSize = FIRST_WINDOW_SIZE} = {},
  ) {
    this.#database = database;
    this.#terms = terms;
    this.#collapsedNoteIds = new Set(collapsedNoteIds);
    this.#windowSize = windowSize;
  }

  async readPage(limit) {
    const sections = [];
    let remainingCount = limit;
    while (remainingCount > 0 && (await this.#prepareNotes(remainingCount))) {
      const section = this.#takeSection(remainingCount);
      sections.push(section);
      remainingCount -= section.localIds.length + Number(section.hasHeader);
    }
    return {
      items: await this.#readItems(sections),
      hasMore:
        this.#completeNotes.length + this.#partialNotes.length > 0 ||
        this.#beforeHour !== null,
    };
  }

  /** Makes `#completeNotes` non-empty, or resolves to false if no note is left. */
  async #prepareNotes(itemCount) {
    while (this.#completeNotes.length === 0) {
      if (this.#partialNotes.length > 0) {
        await this.#completePartialNotes(itemCount);
      } else if (this.#beforeHour !== null) {
        await this.#readWindow();
      } else {
        return false;
      }
    }
    return true;
  }

  async #readWindow() {
    const {notes, beforeHour} = await readNewestMatches(
      this.#database,
      this.#terms,
      {beforeHour: this.#beforeHour, limit: this.#windowSize},
    );
    this.#beforeHour = beforeHour;
    this.#windowSize *= WINDOW_GROWTH_FACTOR;
    this.#partialNotes = notes.filter(
      ({noteId}) => !this.#foundNoteIds.has(noteId),
    );
    notes.forEach(({noteId}) => this.#foundNoteIds.add(noteId));
  }

  /** Completes the fewest notes that are known to hold `itemCount` items. */
  async #completePartialNotes(itemCount) {
    let knownCount = 0;
    const lastIndex = this.#partialNotes.findIndex(
      ({localIds}) => (knownCount += localIds.length + 1) >= itemCount,
    );
    const notes = this.#partialNotes.splice(
      0,
      lastIndex === -1 ? Infinity : lastIndex + 1,
    );
    const olderLocalIds =
      this.#beforeHour === null
        ? []
        : await readOlderMatches(this.#database, this.#terms, {
            noteIds: notes.map(({noteId}) => noteId),
            beforeHour: this.#beforeHour,
          });
    this.#completeNotes = notes.map(({noteId, localIds}, index) => ({
      noteId,
      localIds: localIds.concat(olderLocalIds[index] ?? []),
      position: 0,
    }));
  }

  /** Takes the next items of the first complete note. A header always brings one match. */
  #takeSection(itemCount) {
    const [note] = this.#completeNotes;
    const {noteId, position} = note;
    const matchCount = note.localIds.length;
    const hasHeader = position === 0;
    const isCollapsed = this.#collapsedNoteIds.has(noteId);
    note.position += Math.max(1, itemCount - Number(hasHeader));
    if (isCollapsed || note.position >= matchCount) {
      this.#completeNotes.shift();
    }
    const localIds = isCollapsed
      ? []
      : note.localIds.slice(position, note.position);
    return {noteId, matchCount, hasHeader, isCollapsed, localIds};
  }

  async #readItems(sections) {
    if (sections.length === 0) {
      return [];
    }
    const [entries, titles] = await Promise.all([
      queryResultEntries(
        this.#database,
        `json_each(?) AS item CROSS JOIN entries ON localId = item.value
        WHERE entries.deletedAt IS NULL ORDER BY item.key`,
        [JSON.stringify(sections.flatMap(({localIds}) => localIds))],
      ),
      readNoteTitles(
        this.#database,
        sections.map(({noteId}) => noteId),
      ),
    ]);
    const itemsByNoteId = new Map();
    for (const {noteId, matchCount, hasHeader, isCollapsed} of sections) {
      const title = titles.get(noteId);
      itemsByNoteId.set(
        noteId,
        hasHeader
          ? [
              {
                type: 'note',
                key: noteId,
                noteId,
                title,
                matchCount,
                isCollapsed,
              },
            ]
          : [],
      );
    }
    for (const entry of entries) {
      itemsByNoteId
        .get(entry.noteId)
        ?.push(createEntryItem(entry, {terms: this.#terms}));
    }
    return [...itemsByNoteId.values()].flat();
  }
}
