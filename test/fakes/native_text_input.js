/**
 * The native side of a `TextInput`. As on iOS and Android, a write carries the number of changes
 * that JavaScript has seen, and is dropped if the user has made another one since.
 */
export class FakeNativeInput {
  text = '';
  selection = {start: 0, end: 0};
  droppedWriteCount = 0;

  #eventCount = 0;
  #seenEventCount = 0;
  #queuedEvents = [];
  #queuedWrites = [];
  #onChange;

  /** `onChange(text, caretOffset)` is the JavaScript listener. */
  constructor(onChange) {
    this.#onChange = onChange;
  }

  /** Replaces `start` to `end`, by default the selection, as the keyboard would. */
  replaceText(text, {start, end} = this.selection) {
    const caretOffset = start + text.length;
    this.text = this.text.slice(0, start) + text + this.text.slice(end);
    this.selection = {start: caretOffset, end: caretOffset};
    this.#queuedEvents.push([this.text, caretOffset, ++this.#eventCount]);
  }

  /** Replaces the `length` characters before the caret, as an IME or autocorrection would. */
  replaceBeforeCaret(length, text) {
    const {end} = this.selection;
    this.replaceText(text, {start: end - length, end});
  }

  pressBackspace() {
    if (this.selection.end > 0) {
      this.replaceBeforeCaret(1, '');
    }
  }

  /** Receives `value` and `selection` from JavaScript. An echo has no `selection`. */
  queueWrite({text, selection}) {
    if (selection) {
      this.#queuedWrites.push({text, selection, count: this.#seenEventCount});
    }
  }

  deliverEvents() {
    for (const [text, caretOffset, count] of this.#queuedEvents.splice(0)) {
      this.#seenEventCount = count;
      this.#onChange(text, caretOffset);
    }
  }

  deliverWrites() {
    for (const {text, selection, count} of this.#queuedWrites.splice(0)) {
      if (count === this.#eventCount) {
        Object.assign(this, {text, selection});
      } else {
        this.droppedWriteCount++;
      }
    }
  }
}
