/**
 * Keeps the top row in place in a browser when the rows above it change. FlashList's own
 * correction ignores scroll events for 100 ms, in which a fast scroll outruns the rendered rows.
 */
export class ScrollAnchor {
  #window;
  #viewport;
  #row = null;
  #rowY = 0;
  #scrollOffset = 0;
  #isAtStart = false;

  constructor(window, viewport) {
    this.#window = window;
    this.#viewport = viewport;
  }

  get #hasRow() {
    return this.#window.getRow(this.#row?.id) === this.#row;
  }

  /** Anchors to the top row. Only scrolling changes the row, since new layouts are estimates. */
  trackTopRow() {
    const viewport = this.#viewport;
    if (!viewport.hasLayout) {
      return;
    }
    if (!this.#hasRow || viewport.scrollOffset !== this.#scrollOffset) {
      this.#scrollOffset = viewport.scrollOffset;
      this.#row = viewport.getRowAt(viewport.scrollOffset);
    }
    this.#isAtStart = !this.#window.hasMore(-1) && this.#scrollOffset === 0;
    this.#rowY = viewport.getLayout(this.#row).y;
  }

  /** Scrolls `scrollElement` by as much as the anchored row has moved in the last commit. */
  restorePosition(scrollElement) {
    const viewport = this.#viewport;
    // At the start of the note, a restored first entry must come into view.
    const isAtStart = this.#isAtStart && scrollElement.scrollTop === 0;
    const shift =
      this.#hasRow && !isAtStart
        ? viewport.getLayout(this.#row).y - this.#rowY
        : 0;
    if (shift !== 0) {
      const {scrollTop, scrollHeight, clientHeight} = scrollElement;
      // At the end of shrinking content, the browser has already applied part of the shift.
      const isClamped = scrollTop + clientHeight >= scrollHeight - 1;
      scrollElement.scrollTop =
        shift +
        (isClamped ? Math.max(scrollTop, viewport.scrollOffset) : scrollTop);
      this.#scrollOffset = scrollElement.scrollTop;
    }
    if (Math.abs(shift) > viewport.height / 2) {
      viewport.reportScroll(scrollElement.scrollTop);
    } else {
      viewport.handleScroll(scrollElement.scrollTop);
    }
    this.trackTopRow();
  }
}
