import {isEqual} from 'es-toolkit/predicate/isEqual';
import {partition} from 'es-toolkit/array/partition';
import {uniq} from 'es-toolkit/array/uniq';
import {makeObservable, observableRef, runInAction} from 'mobx';
import {readEntriesByIds, readNoteEntries} from '../../database/entries';
import {createTaskQueue} from '../../utils/task_queue';
import {assignFields, createTombstoneFields} from '../../utils/tombstones';
import {reconcileNoteRow} from '../repository/note_deletion';
import {overlayPendingChanges} from './change_records';
import {isBlank} from './entry_values';

const FIRST_PAGE_SIZE = 100;
const PAGE_SIZE = 1000;

/**
 * Connects an `EntryWindow` to the repository: reads pages into it, follows changes made
 * elsewhere, and queues its edits. A read never replaces an entry that was edited meanwhile.
 */
export class EntryLoader {
  /** `loading`, `ready`, or `failed` if the first page could not be read. */
  status = 'loading';
  /** Counts the repository events that may have changed this note from outside. */
  externalChangeCount = 0;

  #editor;
  #repository;
  #database;
  #enqueueTask = createTaskQueue();
  #pageRequests = new Map();
  #idsEditedDuringRead = new Set();
  #unsavedIds = new Set();
  #unreadIdLists = [];
  #storedBlankIds = new Set();

  constructor(editor) {
    this.#editor = editor;
    this.#repository = editor.store.repository;
    this.#database = this.#repository.database;
    makeObservable(this, {status: observableRef});
  }

  /** False once another account's database has replaced that of this note. */
  get #isDatabaseOpen() {
    return this.#repository.database === this.#database;
  }

  /** Reads the last page, or the pages around the editor's target entry if that is displayed. */
  async loadFirstPage() {
    const {targetEntryId} = this.#editor;
    try {
      await this.#runRead(async database => {
        let [target] = targetEntryId
          ? await readEntriesByIds(database, [targetEntryId])
          : [];
        let pages = await Promise.all(
          (target ? [-1, 1] : [-1]).map(direction =>
            this.#readPage(direction, target, FIRST_PAGE_SIZE),
          ),
        );
        // Text typed meanwhile is at the end of the note, so the window must be there too.
        if (target && this.#editor.hasCaret) {
          target = undefined;
          pages = [await this.#readPage(-1, target, FIRST_PAGE_SIZE)];
        }
        const entries = pages.flatMap(page => page.entries);
        runInAction(() => {
          this.#editor.placeTypedRowsAfter(entries);
          this.#applyPages(pages, target ? [target, ...entries] : entries);
          this.#editor.showTargetEntry();
          this.status = 'ready';
        });
      });
    } catch {
      runInAction(() => (this.status = 'failed'));
    }
  }

  /** Reads the page above (`direction` -1) or below (1) the window. Resolves to its success. */
  loadPage(direction) {
    if (!this.#pageRequests.has(direction)) {
      const request = this.#extendWindow([direction], PAGE_SIZE);
      this.#pageRequests.set(direction, request);
      request.then(() => this.#pageRequests.delete(direction));
    }
    return this.#pageRequests.get(direction);
  }

  /** Reads the rest of the note in each of `directions`. Resolves to its success. */
  loadRemainder(directions) {
    return this.#extendWindow(directions, Infinity);
  }

  /** Queues `records` for autosave. `entryIds` are all entries that the edit affects. */
  queueChanges(records, entryIds) {
    entryIds.forEach(id => this.#idsEditedDuringRead.add(id));
    records.entries.forEach(({id}) => this.#unsavedIds.add(id));
    records.images.forEach(({entryId}) => this.#unsavedIds.add(entryId));
    if (this.#isDatabaseOpen) {
      this.#repository.queueChanges(records);
    }
  }

  handleChange({source, noteIds, entryIds}) {
    let changedIds = entryIds;
    if (source === 'autosave') {
      changedIds = entryIds.filter(id => !this.#unsavedIds.has(id));
      entryIds
        .filter(id => !this.#repository.isPending(id))
        .forEach(id => this.#unsavedIds.delete(id));
    }
    if (
      changedIds?.length === 0 ||
      (noteIds && !noteIds.includes(this.#editor.noteId))
    ) {
      return;
    }
    this.externalChangeCount++;
    // One read serves all the events that arrive before it starts.
    if (this.#unreadIdLists.push(changedIds) === 1) {
      this.#runRead(() => {
        const idLists = this.#unreadIdLists.splice(0);
        return this.#refreshEntries(
          idLists.includes(null) ? null : uniq(idLists.flat()),
        );
      }).catch(() => this.#reportReadFailure());
    }
  }

  /** Tombstones the blank entries that reads came across, and the note if it has no others. */
  async removeBlankRecords() {
    if (!this.#isDatabaseOpen) {
      return;
    }
    await this.#runRead(async database => {
      if (this.#storedBlankIds.size > 0) {
        const stored = await readEntriesByIds(database, [
          ...this.#storedBlankIds,
        ]);
        await this.#repository.saveChanges(
          assignFields(
            {entries: stored.filter(isBlank)},
            createTombstoneFields('empty'),
          ),
        );
      }
    });
    await reconcileNoteRow(this.#repository, this.#editor.noteId);
  }

  /** Resolves once the reads requested so far are applied. */
  waitForReads() {
    return this.#enqueueTask(() => {});
  }

  #runRead(read) {
    return this.#enqueueTask(async () => {
      this.#idsEditedDuringRead.clear();
      await this.#repository.flush();
      await read(this.#repository.database);
    });
  }

  #reportReadFailure() {
    if (this.#editor.isOpen) {
      this.#editor.store.toasts.showToast(
        'Part of this note could not be read',
      );
    }
  }

  /** Reads `size` entries beyond `position`, and one more as the window's new bound. */
  async #readPage(direction, position, size) {
    const isEarlier = direction < 0;
    const entries = await readNoteEntries(
      this.#repository.database,
      this.#editor.noteId,
      {
        [isEarlier ? 'before' : 'after']: position,
        limit: size === Infinity ? -1 : size + 1,
        fromEnd: isEarlier,
      },
    );
    const [bound = null] =
      entries.length > size ? entries.splice(isEarlier ? 0 : size, 1) : [];
    return {
      entries,
      bounds: isEarlier ? {earlierEntry: bound} : {laterEntry: bound},
    };
  }

  async #extendWindow(directions, size) {
    const {window} = this.#editor;
    try {
      await this.#runRead(async () => {
        const pages = await Promise.all(
          directions
            .filter(direction => window.hasMore(direction))
            .map(direction =>
              this.#readPage(
                direction,
                window.rows.at(direction < 0 ? 0 : -1).entry,
                size,
              ),
            ),
        );
        const entries = pages.flatMap(page => page.entries);
        runInAction(() => this.#applyPages(pages, entries));
      });
      return true;
    } catch {
      this.#reportReadFailure();
      return false;
    }
  }

  #applyPages(pages, entries) {
    pages.forEach(({bounds}) => Object.assign(this.#editor.window, bounds));
    this.#editor.window.applyChanges(
      this.#selectDisplayedEntries(entries).filter(
        ({id}) => !this.#editor.window.getRow(id),
      ),
    );
  }

  /** Reads `changedIds` again; null reads the whole window. */
  async #refreshEntries(changedIds) {
    const {window, noteId} = this.#editor;
    const {database} = this.#repository;
    // An event does not name the entry that an image was moved from.
    const comparedIds = window.rows
      .filter(row => !changedIds || row.entry.images.length > 0)
      .map(({id}) => id)
      .concat(changedIds ?? []);
    const stored = changedIds
      ? await readEntriesByIds(database, comparedIds)
      : await readNoteEntries(database, noteId, {
          after: window.earlierEntry ?? undefined,
          before: window.laterEntry ?? undefined,
        });
    const entries = this.#selectDisplayedEntries(stored);
    const displayedIds = new Set(entries.map(({id}) => id));
    const removedIds = comparedIds.filter(
      id =>
        window.getRow(id) &&
        !isBlank(window.getRow(id).entry) &&
        !displayedIds.has(id) &&
        !this.#idsEditedDuringRead.has(id),
    );
    this.#editor.applyExternalChanges(
      entries.filter(entry => !isEqual(entry, window.getRow(entry.id)?.entry)),
      removedIds,
    );
  }

  #selectDisplayedEntries(storedEntries) {
    const {window, noteId} = this.#editor;
    const pending = this.#repository.getPendingChanges();
    const [blankEntries, entries] = partition(
      overlayPendingChanges(storedEntries, pending, noteId).filter(
        entry =>
          entry.noteId === noteId &&
          !this.#idsEditedDuringRead.has(entry.id) &&
          window.containsPosition(entry),
      ),
      isBlank,
    );
    blankEntries.forEach(({id}) => this.#storedBlankIds.add(id));
    return entries;
  }
}
