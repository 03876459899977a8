import {formatEntryCount} from '../../../common/plural';
import {formatClockTime, getDay} from '../../../common/time';
import {reconcileNoteRow, undoNoteDeletion} from '../repository/note_deletion';
import {isEmpty} from './entry_values';

const getDisplayedTime = entry => `${getDay(entry)} ${formatClockTime(entry)}`;

/** Offers Undo in a toast for the edits of one editor that remove something from the page. */
export class UndoToasts {
  #editor;
  #toasts;
  /** `{toast, step, isStepToast}` of the latest toast shown here. */
  #offer = null;

  constructor(editor) {
    this.#editor = editor;
    this.#toasts = editor.store.toasts;
  }

  showMergeToast(step, upper, lower) {
    if (
      !isEmpty(upper) &&
      !isEmpty(lower) &&
      getDisplayedTime(upper) !== getDisplayedTime(lower)
    ) {
      this.showStepToast('Entries merged', step);
    }
  }

  /** Offers to undo `step` with the steps after it, such as the rest of a held Backspace. */
  showStepToast(message, step) {
    this.#showToast(message, {step, isStepToast: true}, () => {
      while (this.#editor.history.includesStep(step)) {
        this.#editor.undo();
      }
    });
  }

  /** Offers to restore the entries that `step` deleted, whatever happens to the note meanwhile. */
  showDeletionToast(step, entries) {
    const {history, loader} = this.#editor;
    const {externalChangeCount} = loader;
    const message = `${formatEntryCount(entries.length)} deleted`;
    this.#showToast(message, {step}, () =>
      this.#editor.isOpen &&
      history.lastStep === step &&
      loader.externalChangeCount === externalChangeCount
        ? this.#editor.undo()
        : this.#restoreEntries(entries),
    );
  }

  /** Withdraws a step toast, because its Undo would now also remove newer text. */
  dismissStepToast() {
    if (this.#offer?.isStepToast) {
      this.dismissToastOf(this.#offer.step);
    }
  }

  dismissToastOf(step) {
    if (this.#offer?.step === step) {
      if (this.#toasts.toast === this.#offer.toast) {
        this.#toasts.dismissToast();
      }
      this.#offer = null;
    }
  }

  #showToast(message, offer, onUndo) {
    this.#toasts.showUndoToast(message, onUndo);
    this.#offer = {...offer, toast: this.#toasts.toast};
  }

  async #restoreEntries(entries) {
    const {repository} = this.#editor.store;
    try {
      await repository.flush();
      await undoNoteDeletion(repository, {
        entries: entries.filter(({deletedAt}) => deletedAt === null),
        images: entries.flatMap(({images}) => images),
      });
      await reconcileNoteRow(repository, this.#editor.noteId);
    } catch {
      this.#toasts.showToast(
        'Undo failed. The entries are in Recently deleted',
      );
    }
  }
}
