export const isScrolledToEnd = ({scrollTop, scrollHeight, clientHeight}) =>
  scrollTop + clientHeight >= scrollHeight - 1;

/**
 * Keeps the top row in place in a browser when the rows above it change. FlashList's own
 * correction ignores scroll events for 100 ms, in which a fast scroll outruns the rendered rows.
 */
export class ScrollAnchor {
  #window;
  #viewport;
  #row = null;
  #rowY = 0;
  #isAtStart = false;

  constructor(window, viewport) {
    this.#window = window;
    this.#viewport = viewport;
  }

  /** Anchors to `row`, by default the row at the top edge. */
  trackRow(row) {
    const viewport = this.#viewport;
    if (viewport.hasLayout) {
      const {scrollOffset} = viewport;
      this.#row = row ?? viewport.getRowAt(scrollOffset);
      this.#rowY = viewport.getLayout(this.#row).y;
      this.#isAtStart = scrollOffset === 0 && !this.#window.hasMore(-1);
    }
  }

  /** Scrolls `scrollElement` by as much as the anchored row has moved in the last commit. */
  restorePosition(scrollElement) {
    const viewport = this.#viewport;
    const {scrollTop} = scrollElement;
    // At the start of the note, a restored first entry must come into view.
    const row =
      this.#isAtStart && scrollTop === 0
        ? undefined
        : this.#window.getRow(this.#row?.id);
    const shift = row ? viewport.getLayout(row).y - this.#rowY : 0;
    if (shift !== 0) {
      // At the end of shrinking content, the browser has already applied part of the shift.
      const isClamped = isScrolledToEnd(scrollElement);
      scrollElement.scrollTop =
        shift + Math.max(scrollTop, isClamped ? viewport.scrollOffset : 0);
      viewport.expectCorrection(scrollElement.scrollTop);
    }
    if (Math.abs(shift) > viewport.height / 2) {
      viewport.reportScroll(scrollElement.scrollTop);
    } else {
      viewport.handleScroll(scrollElement.scrollTop);
    }
    // The same row stays anchored, because its neighbours may not have been measured yet.
    this.trackRow(row);
  }
}
