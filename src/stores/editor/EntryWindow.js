import {createAtom, makeObservable, observableRef} from 'mobx';
import {startsNewDay} from '../../../common/days';
import {getDay} from '../../../common/time';
import {findPartitionIndex} from '../../utils/binary_search';
import {compareEntries, createSortKeys} from '../../utils/sort_keys';
import {END_SORT_KEY, isDraft, isEmpty, isEndDraft} from './entry_values';

/** One line of the page. Its text is observed apart from the rest, which rarely changes. */
class Row {
  #textAtom = null;
  #metadataAtom = null;

  constructor(entry) {
    this.id = entry.id;
    /** The current value; reading it is not tracked. */
    this.entry = entry;
  }

  get text() {
    (this.#textAtom ??= createAtom('Row.text')).reportObserved();
    return this.entry.text;
  }

  /** The entry, tracked for changes of its time, images and emptiness only. */
  get metadata() {
    (this.#metadataAtom ??= createAtom('Row.metadata')).reportObserved();
    return this.entry;
  }

  setEntry(entry) {
    const previous = this.entry;
    this.entry = entry;
    if (entry.text !== previous.text) {
      this.#textAtom?.reportChanged();
    }
    if (
      entry.createdAt !== previous.createdAt ||
      entry.images !== previous.images ||
      isEmpty(entry) !== isEmpty(previous)
    ) {
      this.#metadataAtom?.reportChanged();
    }
  }
}

/** Returns the number of `rows` that sort before `entry`. */
function countRowsBefore(rows, entry) {
  return findPartitionIndex(
    rows.length,
    index => compareEntries(rows[index].entry, entry) < 0,
  );
}

function mergeRows(rows, addedRows) {
  addedRows.sort((left, right) => compareEntries(left.entry, right.entry));
  const merged = rows.concat(addedRows);
  let end = rows.length;
  for (let count = addedRows.length; count > 0; count--) {
    const index = countRowsBefore(rows, addedRows[count - 1].entry);
    for (; end > index; end--) {
      merged[end + count - 1] = rows[end - 1];
    }
    merged[index + count - 1] = addedRows[count - 1];
  }
  return merged;
}

/** The loaded part of a note: a contiguous range of rows in page order. */
export class EntryWindow {
  rows = [];
  /** The nearest entries outside the window; null where it reaches that end of the note. */
  earlierEntry = null;
  laterEntry = null;

  #rowsById = new Map();

  constructor() {
    makeObservable(this, {
      rows: observableRef,
      earlierEntry: observableRef,
      laterEntry: observableRef,
    });
  }

  getRow(entryId) {
    return this.#rowsById.get(entryId);
  }

  getIndex(row) {
    return countRowsBefore(this.rows, row.entry);
  }

  /** Returns the row above (`direction` -1) or below (1) `row`, if one is loaded. */
  getAdjacentRow(row, direction) {
    return this.rows[this.getIndex(row) + direction];
  }

  hasMore(direction) {
    return (direction < 0 ? this.earlierEntry : this.laterEntry) !== null;
  }

  containsPosition(entry) {
    return (
      (!this.earlierEntry || compareEntries(this.earlierEntry, entry) < 0) &&
      (!this.laterEntry || compareEntries(entry, this.laterEntry) < 0)
    );
  }

  /** Returns the day under which the row at `index` is listed; null if no row has a time. */
  getDayAt(index) {
    const entry =
      this.#findTimedEntry(index, -1) ?? this.#findTimedEntry(index, 1);
    return entry ? getDay(entry) : null;
  }

  hasDateHeading(index) {
    if (index === 0) {
      return !this.earlierEntry;
    }
    const entry = this.rows[index]?.metadata;
    if (!entry || isDraft(entry)) {
      return false;
    }
    const previous = this.#findTimedEntry(index - 1, -1);
    return previous !== undefined && startsNewDay(entry, previous);
  }

  /** Returns `count` sort keys for entries inserted above the row at `index`. */
  createSortKeysAt(index, count) {
    const lowerKey =
      (this.rows[index - 1]?.entry ?? this.earlierEntry)?.sortKey ?? null;
    let upperIndex = index;
    // No key lies between two equal keys.
    while (this.rows[upperIndex]?.entry.sortKey === lowerKey) {
      upperIndex++;
    }
    const upperKey = (this.rows[upperIndex]?.entry ?? this.laterEntry)?.sortKey;
    const isAppended = [undefined, END_SORT_KEY, lowerKey].includes(upperKey);
    return createSortKeys(lowerKey, isAppended ? null : upperKey, count);
  }

  /** Inserts or replaces `entries` and removes `removedIds`. Must run in an action. */
  applyChanges(entries, removedIds = []) {
    const detachedRows = new Set(removedIds.map(id => this.getRow(id)));
    const addedRows = [];
    for (const entry of entries) {
      const row = this.getRow(entry.id);
      if (!row) {
        addedRows.push(new Row(entry));
      } else if (!this.#keepsIndex(row, entry)) {
        detachedRows.add(row);
        addedRows.push(row);
      }
    }
    entries.forEach(entry => this.getRow(entry.id)?.setEntry(entry));
    removedIds.forEach(id => this.#rowsById.delete(id));
    addedRows.forEach(row => this.#rowsById.set(row.id, row));
    if (detachedRows.size > 0) {
      this.rows = this.rows.filter(row => !detachedRows.has(row));
    }
    if (addedRows.length > 0) {
      this.rows = mergeRows(this.rows, addedRows);
    }
  }

  /** Replaces the entries `before` with those `after`, and returns the values that it used. */
  replaceEntries(before, after) {
    const keptIds = new Set(after.map(({id}) => id));
    const lastEntry = this.rows.at(-1).entry;
    // Undo can bring back an end draft after a newer one was added.
    const replaced =
      isEndDraft(lastEntry) && after.some(isEndDraft)
        ? [...before, lastEntry]
        : before;
    // A value from the history predates later reads.
    const entries = after.map(entry => {
      const {versionId} = this.getRow(entry.id)?.entry ?? entry;
      return versionId === entry.versionId ? entry : {...entry, versionId};
    });
    this.applyChanges(
      entries,
      replaced.map(({id}) => id).filter(id => !keptIds.has(id)),
    );
    return entries;
  }

  #keepsIndex(row, entry) {
    return (
      entry.sortKey === row.entry.sortKey ||
      (isEndDraft(row.entry) &&
        countRowsBefore(this.rows, entry) === this.rows.length - 1)
    );
  }

  #findTimedEntry(startIndex, direction) {
    let index = startIndex;
    while (this.rows[index] && isDraft(this.rows[index].metadata)) {
      index += direction;
    }
    return this.rows[index]?.entry;
  }
}
