import {
  formatMarker,
  getActiveStart,
  getMarker,
  MARKER_LENGTH,
  removeStalePrefix,
  SENTINELS,
} from './buffer_text';
import {deleteAtCaret, replayAtCaret} from './caret_edits';
import {diffText, mapOffset} from './text_diff';

const MAX_HIDDEN_LENGTH = 10_000;

const countLineBreaks = text => text.split('\n').length - 1;

/** Translates the text of a phone's input into edits of a `NoteEditor`, and back. */
export class InputBuffer {
  /** The text that the input has, or will have once the last write lands. */
  text = '';

  #editor;
  #onWrite;
  #generation = 0;
  /** By marker, each `{text, selection, entryId, entryText, isDetached}` that the input may hold. */
  #snapshots = new Map();
  #entryId = null;
  #caret = null;
  #isApplyingChange = false;

  /** `onWrite({text, selection})` must pass both to the input; `selection` may be absent. */
  constructor(editor, onWrite) {
    this.#editor = editor;
    this.#onWrite = onWrite;
    this.#startGeneration();
  }

  /** True if the text holds earlier lines, which a write would remove. */
  get hasHiddenLines() {
    return getActiveStart(this.text) > MARKER_LENGTH + SENTINELS.length;
  }

  /** Replaces the input's text with a new generation for the active entry. */
  writeGeneration() {
    this.#startGeneration();
    this.#writeSelection();
  }

  /** Brings the input up to date after the editor changed for another reason than typing. */
  synchronize() {
    if (this.#isApplyingChange) {
      return;
    }
    if (!this.#matchesEditor()) {
      this.writeGeneration();
    } else if (
      this.#caret.start !== this.#editor.caret.start ||
      this.#caret.end !== this.#editor.caret.end
    ) {
      this.#writeSelection();
    }
  }

  /** Applies a change event, which reports the input's whole `text` and its `caretOffset`. */
  applyChange(text, caretOffset) {
    const editor = this.#editor;
    const snapshot = this.#findSnapshot(text);
    const {activeRow, caret} = editor;
    const row = editor.window.getRow(snapshot?.entryId) ?? activeRow;
    this.#isApplyingChange = true;
    const isDetached = snapshot?.isDetached;
    if (isDetached) {
      replayAtCaret(editor, snapshot, text, caretOffset);
    } else if (snapshot) {
      this.#applyDifference(snapshot, row, text, caretOffset);
    } else {
      // Typing after Select All replaced the marker too.
      this.#replaceText(row, 0, row.entry.text.length, text);
    }
    const entryId = editor.activeRow.id;
    // The change is older than the caret's move to another entry.
    if (
      !isDetached &&
      row !== activeRow &&
      editor.window.getRow(activeRow.id)
    ) {
      editor.moveCaret(activeRow, caret.start, caret.end);
    }
    this.#isApplyingChange = false;

    // This event has made the input drop every write that it had not applied yet.
    const isCurrent = getMarker(text) === getMarker(this.text);
    this.#snapshots.clear();
    const selection = {start: caretOffset, end: caretOffset};
    this.#setText(text, entryId, selection, isDetached);
    if (
      isCurrent &&
      text.startsWith(SENTINELS, MARKER_LENGTH) &&
      getActiveStart(text) <= MAX_HIDDEN_LENGTH &&
      this.#matchesEditor()
    ) {
      this.#onWrite({text});
      this.#trackCaret(caretOffset, caretOffset);
    } else {
      this.writeGeneration();
    }
  }

  /**
   * Calls `handleKey(event)` for a key that was withheld from the input; `event` reports the
   * input's `text`, `start` and `end`. If the key moves the caret or selects entries, the earlier
   * generations are detached: what is typed into them is replayed at the editor's caret.
   */
  applyKeyCommand(event, handleKey) {
    const {text, start, end} = event;
    if (text === this.text) {
      this.#trackCaret(start, end);
    }
    const {caret, selection} = this.#editor;
    this.#isApplyingChange = true;
    handleKey(event);
    this.#isApplyingChange = false;
    const hasMoved = caret !== this.#editor.caret || !this.#matchesEditor();
    if (hasMoved || selection.isActive) {
      for (const snapshot of this.#snapshots.values()) {
        snapshot.isDetached = true;
        if (snapshot.text === text) {
          snapshot.selection = {start, end};
        }
      }
      this.writeGeneration();
    }
  }

  /** Applies a selection that has come to rest in the current generation. */
  applySelection({start, end}) {
    const editor = this.#editor;
    if (start >= getActiveStart(this.text)) {
      this.#trackCaret(start, end);
      return;
    }
    const previousRow = editor.window.getAdjacentRow(editor.activeRow, -1);
    if (start === end && previousRow) {
      editor.moveCaret(previousRow, previousRow.entry.text.length);
    } else {
      this.#trackCaret(start, end);
      this.#writeSelection();
    }
  }

  #startGeneration() {
    const {id, text} = this.#editor.activeRow.entry;
    this.#setText(formatMarker(++this.#generation) + SENTINELS + text, id);
  }

  #setText(text, entryId, selection, isDetached) {
    this.text = text;
    this.#entryId = entryId;
    this.#caret = this.#editor.caret;
    const entryText = this.#editor.window.getRow(entryId).entry.text;
    const snapshot = {text, selection, entryId, entryText, isDetached};
    this.#snapshots.set(getMarker(text), snapshot);
  }

  #writeSelection() {
    const offset = getActiveStart(this.text);
    this.#caret = this.#editor.caret;
    const {start, end} = this.#caret;
    const selection = {start: offset + start, end: offset + end};
    this.#snapshots.get(getMarker(this.text)).selection = selection;
    this.#onWrite({text: this.text, selection});
  }

  #trackCaret(...bufferOffsets) {
    const activeStart = getActiveStart(this.text);
    const [start, end] = bufferOffsets.map(offset =>
      Math.max(0, Math.min(offset, this.text.length) - activeStart),
    );
    this.#caret = {start, end};
    this.#editor.trackCaret(start, end);
  }

  #matchesEditor() {
    const {id, text} = this.#editor.activeRow.entry;
    return (
      id === this.#entryId &&
      text === this.text.slice(getActiveStart(this.text))
    );
  }

  #findSnapshot(text) {
    const marker = getMarker(text);
    // Once Backspace has used up the sentinels, it shortens the marker.
    const hasLostDigit = snapshot =>
      getMarker(snapshot.text).length === marker.length + 1 &&
      marker + snapshot.text.slice(marker.length + 1) === text &&
      snapshot.text.startsWith(marker);
    return (
      this.#snapshots.get(marker) ??
      [...this.#snapshots.values()].find(
        snapshot => hasLostDigit(snapshot) || text.endsWith(snapshot.text),
      )
    );
  }

  #applyDifference(snapshot, row, text, caretOffset) {
    const activeStart = getActiveStart(snapshot.text);
    const change = diffText(snapshot.text, text, caretOffset);
    // After a merge whose write was dropped, the input and the entry agree only in their ends.
    const toEntryOffset = bufferOffset => {
      const {entryId, entryText} = snapshot;
      const distance =
        snapshot.text.length - Math.max(bufferOffset, activeStart);
      const offset = Math.max(0, entryText.length - distance);
      return row.id === entryId
        ? mapOffset(entryText, row.entry.text, offset)
        : this.#editor.caret.start;
    };

    if (change.start < activeStart && change.text !== '') {
      Object.assign(change, this.#reviseHiddenLines(snapshot, row, change));
    } else if (
      change.start < change.end &&
      change.text === '' &&
      (change.end <= activeStart || toEntryOffset(change.end) === 0)
    ) {
      this.#editor.moveCaret(row, toEntryOffset(change.end));
      deleteAtCaret(this.#editor, -1);
      return;
    }
    const [start, end] = [change.start, change.end].map(toEntryOffset);
    this.#replaceText(row, start, end, change.text);
  }

  #replaceText(row, start, end, bufferText) {
    const text = removeStalePrefix(bufferText);
    this.#editor.moveCaret(row, end);
    this.#editor.replaceText({start, end, text});
  }

  /**
   * Applies a revision by dictation or autocorrection to the entries of the hidden lines, line
   * by line. Returns the rest of `change`, which belongs to the active entry.
   */
  #reviseHiddenLines(snapshot, activeRow, change) {
    const activeStart = getActiveStart(snapshot.text);
    const lineStart = snapshot.text.lastIndexOf('\n', change.start - 1) + 1;
    const oldLines = snapshot.text.slice(lineStart).split('\n');
    const activeLine = oldLines.pop();
    const rows = this.#findRowsOfLines(oldLines, activeRow);
    const replacedText = snapshot.text.slice(change.start, change.end);
    const newLines = (
      snapshot.text.slice(lineStart, change.start) +
      change.text +
      snapshot.text.slice(change.end)
    ).split('\n');
    if (
      countLineBreaks(change.text) < countLineBreaks(replacedText) ||
      rows.some((row, index) => !row && oldLines[index] !== newLines[index])
    ) {
      return change;
    }
    rows.forEach((row, index) => {
      if (row) {
        const revision = diffText(oldLines[index], newLines[index], 0);
        this.#editor.replaceText(revision, {row});
      }
    });
    const rest = diffText(
      activeLine,
      newLines.slice(rows.length).join('\n'),
      0,
    );
    return {
      start: activeStart + rest.start,
      end: activeStart + rest.end,
      text: rest.text,
    };
  }

  /** Returns the row that shows each of `lines`, or null; the lines end above `activeRow`. */
  #findRowsOfLines(lines, activeRow) {
    const {window} = this.#editor;
    let index = window.getIndex(activeRow) - 1;
    return [...lines]
      .reverse()
      .map(line =>
        window.rows[index]?.entry.text === line ? window.rows[index--] : null,
      )
      .reverse();
  }
}
