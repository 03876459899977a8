import {once} from 'es-toolkit/function/once';
import {action, makeObservable, observableRef} from 'mobx';
import {createEmitter} from '../../utils/emitter';
import {createSortKeys} from '../../utils/sort_keys';
import {buildChangeRecords} from './change_records';
import {buildMerge, buildReplacement, getDraftAt} from './edit_builders';
import {createCaret, hasSameContent, isEmpty, isEndDraft} from './entry_values';
import {EntryLoader} from './EntryLoader';
import {EntrySelection} from './EntrySelection';
import {EntryWindow} from './EntryWindow';
import {History} from './History';
import {mapOffset} from './text_diff';
import {UndoToasts} from './UndoToasts';

/**
 * The state of one open note, and its edits. Listeners receive `edit` after a change at the caret,
 * `caret` after a caret move, and `passive` after any other change, which must not scroll.
 */
export class NoteEditor {
  window = new EntryWindow();
  history = new History();
  /** The row that holds the caret. */
  activeRow = null;
  /** `{entryId, start, end}`. It is not observable, because every keystroke changes it. */
  caret = null;
  /** False in a note that was opened for reading, until a caret is placed. */
  hasCaret = true;
  /** The promise of the read that `moveCaretToEdge` waits for; input must wait for it too. */
  pendingMove = null;
  highlightedEntryId = null;
  isOpen = false;

  #emitter = createEmitter();
  #unsubscribe = null;

  /** `isTouchDevice` enables the toasts that stand in for an undo key. */
  constructor(store, {noteId, targetEntryId, isTouchDevice = false}) {
    this.store = store;
    this.noteId = noteId;
    this.targetEntryId = targetEntryId;
    this.isTouchDevice = isTouchDevice;
    this.hasCaret = !targetEntryId;
    this.loader = new EntryLoader(this);
    this.selection = new EntrySelection(this);
    this.undoToasts = new UndoToasts(this);
    makeObservable(this, {
      activeRow: observableRef,
      hasCaret: observableRef,
      highlightedEntryId: observableRef,
      applyEdit: action,
      applyExternalChanges: action,
      clearHighlight: action,
      moveCaret: action,
      redo: action,
      showCaret: action,
      undo: action,
    });
    action(() => this.#setCaret(null))();
  }

  /** The row that the text input covers; null while reading or selecting entries. */
  get editedRow() {
    return this.hasCaret && !this.selection.isActive ? this.activeRow : null;
  }

  open() {
    this.isOpen = true;
    this.#unsubscribe = this.store.repository.subscribe(event =>
      this.loader.handleChange(event),
    );
    return this.loader.loadFirstPage();
  }

  /** Saves pending edits and removes blank records. Never rejects: autosave reports failures. */
  close() {
    this.isOpen = false;
    this.#unsubscribe();
    this.undoToasts.dismissStepToast();
    return this.loader.removeBlankRecords().catch(() => {});
  }

  subscribe(listener) {
    return this.#emitter.subscribe(listener);
  }

  /** Records the selection that the text input has inside the active entry. */
  trackCaret(start, end) {
    if (start !== this.caret.start || end !== this.caret.end) {
      this.caret = createCaret(this.activeRow, start, end);
      this.#emitter.emit('caret');
    }
  }

  /** Places the caret in `row`; a null `row` means the empty line that ends the window. */
  moveCaret(row, start, end = start) {
    this.pendingMove = null;
    this.#setCaret(row && createCaret(row, start, end));
    this.selection.clear();
    this.showCaret();
  }

  showCaret() {
    this.hasCaret = true;
    this.#emitter.emit('caret');
  }

  /** Moves the caret to the start of the note (`direction` -1) or to its empty last line (1). */
  async moveCaretToEdge(direction) {
    if (this.window.hasMore(direction)) {
      const move = (this.pendingMove = this.loader.loadRemainder([direction]));
      const isLoaded = await move;
      if (this.pendingMove !== move) {
        return;
      }
      this.pendingMove = null;
      if (!isLoaded) {
        return;
      }
    }
    this.moveCaret(direction < 0 ? this.window.rows[0] : null, 0);
  }

  /**
   * Replaces `start` to `end` of `row` with `text`, which may hold line breaks. `selection` is
   * where the input has put its caret, if not after `text`. `isPaste` makes it its own undo step,
   * and the edits of one `compositionId` share a step.
   */
  replaceText(
    replacement,
    {row = this.activeRow, selection, isPaste, compositionId} = {},
  ) {
    const getNow = once(() => this.store.clock.getTimestamp());
    const edit = buildReplacement(this.window, row, replacement, getNow);
    const typingKind = replacement.text === '' ? 'deletion' : 'insertion';
    if (typingKind === 'insertion') {
      this.undoToasts.dismissStepToast();
    }
    if (edit?.isWithinEntry) {
      Object.assign(edit.caret, selection);
      edit.typingKind = isPaste ? undefined : typingKind;
      edit.compositionId = compositionId;
    } else if (!edit && selection && replacement.text === '') {
      this.trackCaret(selection.start, selection.end);
    }
    return this.applyEdit(edit);
  }

  /** Merges `row` with the entry above (`direction` -1) or below (1). */
  mergeEntries(direction, row = this.activeRow) {
    const other = this.window.getAdjacentRow(row, direction);
    if (!other) {
      return this.applyEdit(null);
    }
    const [upper, lower] = (direction < 0 ? [other, row] : [row, other]).map(
      ({entry}) => entry,
    );
    const step = this.applyEdit(buildMerge(upper, lower, direction));
    if (step && this.isTouchDevice) {
      this.undoToasts.showMergeToast(step, upper, lower);
    }
    return step;
  }

  /** Applies the result of an edit builder. Returns its history step, or null if it has none. */
  applyEdit(edit) {
    if (!edit?.entries) {
      if (edit) {
        this.store.toasts.showToast(edit.refusal);
      }
      this.#emitter.emit('edit');
      return null;
    }
    const {entries, removedIds = [], deletionReason = 'empty'} = edit;
    const step = {
      before: [...entries.map(({id}) => id), ...removedIds].flatMap(
        id => this.window.getRow(id)?.entry ?? [],
      ),
      after: entries,
      caretBefore: this.caret,
      caretAfter: edit.caret,
      deletionReason,
      typingKind: edit.typingKind,
      compositionId: edit.compositionId,
      timeMs: Date.now(),
    };
    this.hasCaret = true;
    this.history.addStep(step);
    this.#replaceEntries(step.before, entries, edit.caret, deletionReason);
    return step;
  }

  undo() {
    const step = this.history.takeUndoStep();
    if (step) {
      this.undoToasts.dismissToastOf(step);
      this.#replaceEntries(step.after, step.before, step.caretBefore, 'empty');
    }
  }

  redo() {
    const step = this.history.takeRedoStep();
    if (step) {
      const {before, after, caretAfter, deletionReason} = step;
      this.#replaceEntries(before, after, caretAfter, deletionReason);
    }
  }

  /** Shows `entries` and removes `removedIds`, as changed by another tab, device or editor. */
  applyExternalChanges(entries, removedIds) {
    const {window, activeRow, caret} = this;
    const changedIds = entries
      .filter(entry => !hasSameContent(entry, window.getRow(entry.id)?.entry))
      .map(({id}) => id)
      .concat(removedIds);
    const oldEntry = activeRow.entry;
    window.applyChanges(entries, removedIds);
    if (changedIds.length === 0) {
      return;
    }
    this.history.discardSteps(changedIds);
    if (window.getRow(activeRow.id)) {
      const [start, end] = [caret.start, caret.end].map(offset =>
        mapOffset(oldEntry.text, activeRow.entry.text, offset),
      );
      this.caret = createCaret(activeRow, start, end);
    } else {
      // An empty line takes the place of the removed entry, so typing cannot enter another one.
      const draft = getDraftAt(window, window.getIndex(activeRow), this.noteId);
      window.applyChanges([draft]);
      this.#setCaret(createCaret(draft, 0));
    }
    this.selection.deselectEntries(removedIds);
    this.#emitter.emit('passive');
  }

  /** Keeps the rows typed before the first page arrived below its `entries`, on any clock. */
  placeTypedRowsAfter(entries) {
    const typed = this.window.rows.map(row => row.entry);
    const lastKey = entries.findLast(
      ({id}) => !this.window.getRow(id),
    )?.sortKey;
    if (lastKey === undefined || lastKey < typed[0].sortKey) {
      return;
    }
    const sortKeys = createSortKeys(lastKey, null, typed.length);
    const moved = typed.map((entry, index) =>
      isEndDraft(entry) ? entry : {...entry, sortKey: sortKeys[index]},
    );
    this.history.discardSteps(typed.map(({id}) => id));
    this.#replaceEntries(typed, moved, this.caret, 'empty');
  }

  /** Highlights the entry at which the note was opened; focusing the input then edits it. */
  showTargetEntry() {
    const row = this.window.getRow(this.targetEntryId);
    if (row && !this.hasCaret) {
      this.window.applyChanges([], [this.activeRow.id]);
      this.#setCaret(createCaret(row, row.entry.text.length));
      this.highlightedEntryId = row.id;
      this.#emitter.emit('passive');
    }
  }

  clearHighlight() {
    this.highlightedEntryId = null;
  }

  #replaceEntries(before, after, caret, deletionReason) {
    const entries = this.window.replaceEntries(before, after);
    const entryIds = before.concat(after).map(({id}) => id);
    const records = buildChangeRecords(before, entries, deletionReason);
    const isAtCaret =
      caret.entryId !== this.caret.entryId || entryIds.includes(caret.entryId);
    this.loader.queueChanges(records, entryIds);
    this.#setCaret(caret);
    this.selection.clear();
    this.#emitter.emit(isAtCaret ? 'edit' : 'passive');
  }

  #setCaret(caret) {
    const {window} = this;
    let row = window.getRow(caret?.entryId);
    this.caret = caret;
    if (!row) {
      if (window.rows.length === 0 || !isEmpty(window.rows.at(-1).entry)) {
        window.applyChanges([
          getDraftAt(window, window.rows.length, this.noteId),
        ]);
      }
      row = window.rows.at(-1);
      this.caret = createCaret(row, 0);
    }
    this.activeRow = row;
  }
}
