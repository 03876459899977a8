import {
  action,
  computed,
  makeObservable,
  observableRef,
  runInAction,
} from 'mobx';
import {formatEntriesAsText} from '../../../common/note_text';
import {formatEntryCount} from '../../../common/plural';
import {buildDeletion} from './edit_builders';
import {isBlank} from './entry_values';

const NO_IDS = new Set();

/** The entries selected in one editor, and the commands on them. Blank lines are never selected. */
export class EntrySelection {
  entryIds = NO_IDS;
  /** True if a long press started the selection, so that a press toggles an entry. */
  isToggling = false;
  /** The fixed and the moving end of the range that was selected last. */
  anchorRow = null;
  focusRow = null;
  /** While Select all reads the rest of the note, the promise of its success. */
  pendingLoad = null;

  #editor;

  constructor(editor) {
    this.#editor = editor;
    makeObservable(this, {
      entryIds: observableRef,
      isActive: computed,
      deselectEntries: action,
      selectRange: action,
      toggleRow: action,
    });
  }

  get isActive() {
    return this.entryIds.size > 0;
  }

  getEntries() {
    return this.#editor.window.rows
      .filter(({id}) => this.entryIds.has(id))
      .map(({entry}) => entry);
  }

  clear() {
    this.isToggling = false;
    this.pendingLoad = null;
    if (this.entryIds !== NO_IDS) {
      runInAction(() => (this.entryIds = NO_IDS));
    }
  }

  toggleRow(row) {
    if (this.entryIds.has(row.id)) {
      this.deselectEntries([row.id]);
    } else {
      this.selectRange(row, row, this.entryIds);
    }
  }

  /** Selects the rows from `anchorRow` to `focusRow`, in addition to `baseIds`. */
  selectRange(anchorRow, focusRow, baseIds = NO_IDS) {
    const {window} = this.#editor;
    const indices = [anchorRow, focusRow].map(row => window.getIndex(row));
    const entryIds = new Set(baseIds);
    window.rows
      .slice(Math.min(...indices), Math.max(...indices) + 1)
      .filter(({entry}) => !isBlank(entry))
      .forEach(({id}) => entryIds.add(id));
    Object.assign(this, {entryIds, anchorRow, focusRow, pendingLoad: null});
  }

  /** Moves the end of the selection to `row`. A new selection starts at the caret. */
  extendTo(row) {
    this.selectRange(
      this.isActive ? this.anchorRow : this.#editor.activeRow,
      row,
    );
  }

  deselectEntries(entryIds) {
    if (entryIds.some(id => this.entryIds.has(id))) {
      this.entryIds = new Set(this.entryIds);
      entryIds.forEach(id => this.entryIds.delete(id));
      this.isToggling &&= this.isActive;
    }
  }

  /** Selects the loaded entries at once, and the others when they have been read. */
  selectAll() {
    const {window, loader} = this.#editor;
    const selectWindow = () =>
      this.selectRange(window.rows[0], window.rows.at(-1));
    selectWindow();
    if (window.hasMore(-1) || window.hasMore(1)) {
      const load = loader.loadRemainder([-1, 1]).then(isLoaded => {
        const isCurrent = this.pendingLoad === load;
        if (isCurrent) {
          selectWindow();
        }
        return isCurrent && isLoaded;
      });
      this.pendingLoad = load;
    }
  }

  /** Calls `command(entries)` now or, during Select all, once the selection is complete. */
  runCommand(command) {
    const callCommand = () => this.isActive && command(this.getEntries());
    return (
      this.pendingLoad?.then(isLoaded => isLoaded && callCommand()) ??
      callCommand()
    );
  }

  /** Resolves to true if the selected entries are on the clipboard. */
  async copyEntries() {
    return this.runCommand(async entries => {
      const isCopied = await this.#writeClipboard(entries);
      if (isCopied) {
        const {toasts} = this.#editor.store;
        toasts.showToast(`${formatEntryCount(entries.length)} copied`);
      }
      return isCopied;
    });
  }

  async cutEntries() {
    await this.runCommand(async entries => {
      const {entryIds} = this;
      if ((await this.#writeClipboard(entries)) && this.entryIds === entryIds) {
        this.deleteEntries();
      }
    });
  }

  deleteEntries() {
    return this.runCommand(entries => {
      const editor = this.#editor;
      const edit = buildDeletion(editor.window, entries, editor.caret);
      editor.undoToasts.showDeletionToast(editor.applyEdit(edit), entries);
    });
  }

  async #writeClipboard(entries) {
    const {services, toasts} = this.#editor.store;
    try {
      await services.clipboard.writeText(formatEntriesAsText(entries));
      return true;
    } catch {
      toasts.showToast('Copy failed, try again');
      return false;
    }
  }
}
