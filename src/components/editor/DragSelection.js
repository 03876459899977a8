import {clamp} from 'es-toolkit/math/clamp';
import {action, makeObservable, observableRef} from 'mobx';

const EDGE_SIZE = 56;
// Pixels per frame, for each pixel that the pointer is inside or beyond an edge.
const SCROLL_GAIN = 0.4;
const MAX_SCROLL_STEP = 60;

/** Selects the entries that a finger or mouse passes over, and scrolls while it is at an edge. */
export class DragSelection {
  isActive = false;

  #editor;
  #viewport;
  #anchorRow = null;
  #focusRow = null;
  #baseIds;
  #pointerY = 0;
  #frameId = null;

  constructor(editor, viewport) {
    this.#editor = editor;
    this.#viewport = viewport;
    makeObservable(this, {
      isActive: observableRef,
      startAt: action,
      stop: action,
    });
  }

  /** Selects `row`. With `isToggling`, it joins the selected entries and presses toggle others. */
  startAt(row, {isToggling}) {
    const {selection} = this.#editor;
    this.#anchorRow = this.#focusRow = row;
    this.#baseIds = isToggling ? selection.entryIds : undefined;
    this.#viewport.stopFollowingCaret();
    selection.selectRange(row, row, this.#baseIds);
    selection.isToggling = isToggling;
    this.isActive = true;
  }

  /** `pointerY` is the distance from the top edge of the list. */
  moveTo(pointerY) {
    if (this.isActive) {
      this.#pointerY = pointerY;
      this.#extendSelection();
      // A finger that rests on an entry near an edge must not start to scroll.
      if (this.#focusRow !== this.#anchorRow) {
        this.#frameId ??= requestAnimationFrame(() => this.#scrollAtEdge());
      }
    }
  }

  stop() {
    cancelAnimationFrame(this.#frameId);
    this.#frameId = null;
    this.isActive = false;
  }

  #extendSelection() {
    const viewport = this.#viewport;
    const row =
      viewport.hasLayout &&
      viewport.getRowAt(
        viewport.scrollOffset + clamp(this.#pointerY, 0, viewport.height),
      );
    if (row && row !== this.#focusRow) {
      this.#focusRow = row;
      this.#editor.selection.selectRange(this.#anchorRow, row, this.#baseIds);
    }
  }

  #scrollAtEdge() {
    const viewport = this.#viewport;
    const depth =
      this.#pointerY -
      clamp(this.#pointerY, EDGE_SIZE, viewport.height - EDGE_SIZE);
    this.#frameId = null;
    if (depth !== 0) {
      viewport.scrollTo(
        viewport.scrollOffset +
          clamp(depth * SCROLL_GAIN, -MAX_SCROLL_STEP, MAX_SCROLL_STEP),
      );
      this.#extendSelection();
      this.#frameId = requestAnimationFrame(() => this.#scrollAtEdge());
    }
  }
}
