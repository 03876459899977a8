import {clamp} from 'es-toolkit/math/clamp';
import {action, makeObservable, observableRef, observableStruct} from 'mobx';
import {Platform} from 'react-native';
import {findPartitionIndex} from '../../utils/binary_search';
import {
  FOOTER_HEIGHT,
  getHeadingHeight,
  getLineHeight,
  ROW_PADDING_TOP,
} from './row_metrics';
import {ScrollAnchor} from './ScrollAnchor';

const CARET_BOTTOM_MARGIN = 48;
// The next page is read when fewer rows than this lie beyond the first visible one.
const MIN_PREFETCH_ROW_COUNT = 60;
const MAX_PREFETCH_ROW_COUNT = 500;

/**
 * The geometry of the entry list: places the text input over the active row, keeps the caret
 * visible while the user writes, and requests pages as the list scrolls.
 */
export class Viewport {
  /** The FlashList's ref. */
  list = null;
  /** `{row, getHeight(), getLineTop(offset)}` of the edited row, while it is rendered. */
  activeText = null;
  /** Passes a scroll offset to the list and to this viewport, as a scroll event does. */
  reportScroll = null;
  scrollOffset = 0;
  /** The input's `{top, height}` in the scrolled content. */
  inputFrame = {
    top: getHeadingHeight() + ROW_PADDING_TOP,
    height: getLineHeight(),
  };
  /** The day of the rows at the top edge; null while their own heading is in view. */
  pinnedDay = null;

  #editor;
  #isFollowingCaret;
  #previousHeight = 0;
  #revealedRow = null;
  // Unlike `scrollOffset`, this excludes a scroll that was requested but may not have happened.
  #reportedOffset = 0;

  constructor(editor) {
    this.#editor = editor;
    this.#isFollowingCaret = editor.hasCaret;
    this.anchor = new ScrollAnchor(editor.window, this);
    editor.subscribe(type => this.#handleEditorEvent(type));
    makeObservable(this, {
      inputFrame: observableStruct,
      pinnedDay: observableRef,
      handleCommit: action,
      handleScroll: action,
      updateLayout: action,
    });
  }

  get height() {
    return this.list.getWindowSize().height;
  }

  /** False until the list has laid out the editor's current rows. */
  get hasLayout() {
    const {list} = this;
    return (
      list?.props.data === this.#editor.window.rows &&
      list.getLayout(0) !== undefined
    );
  }

  #handleEditorEvent(type) {
    // A short row that was revealed whole stays in view until it or the list changes size.
    const isInView =
      type === 'edit' &&
      this.#isFollowingCaret &&
      this.#revealedRow === this.#editor.activeRow;
    this.#isFollowingCaret = type !== 'passive';
    if (!isInView) {
      this.scheduleUpdate();
    }
  }

  scheduleUpdate() {
    queueMicrotask(() => this.updateLayout());
  }

  handleScroll(offset) {
    // Less than a pixel is the rounding of a requested offset.
    const distance = Math.trunc(offset - this.#reportedOffset);
    this.scrollOffset = this.#reportedOffset = offset;
    if (!this.hasLayout) {
      return;
    }
    if (this.#isFollowingCaret && distance !== 0) {
      const isLeavingCaret = (this.#findCaretOffset() - offset) * distance < -1;
      this.#isFollowingCaret = !isLeavingCaret;
    }
    this.#updateTopRow();
  }

  /** Announces a scroll to `offset` that only compensates for a layout change. */
  expectCorrection(offset) {
    this.#reportedOffset = offset;
  }

  stopFollowingCaret() {
    this.#isFollowingCaret = false;
  }

  updateLayout() {
    if (!this.hasLayout) {
      return;
    }
    const {activeRow, editedRow} = this.#editor;
    // An input that was in view stays in view when the keyboard takes its place.
    if (editedRow && this.height < this.#previousHeight) {
      const inputY = this.inputFrame.top - this.scrollOffset;
      this.#isFollowingCaret ||=
        inputY < this.#previousHeight && inputY > -this.inputFrame.height;
    }
    this.#previousHeight = this.height;
    this.inputFrame = {
      top: this.getTextTop(activeRow),
      height: this.#getActiveText()?.getHeight() || this.inputFrame.height,
    };
    this.#revealedRow = null;
    if (editedRow && this.#isFollowingCaret) {
      this.scrollTo(this.#findCaretOffset());
      this.#revealedRow = this.#isShort(editedRow) ? editedRow : null;
    }
  }

  handleCommit() {
    this.updateLayout();
    this.#updateTopRow();
  }

  /** Repeats a scroll that a phone cut short because the content had not grown yet. */
  handleContentResize() {
    this.scrollOffset = this.#reportedOffset;
    this.updateLayout();
  }

  getTextTop(row) {
    const {window} = this.#editor;
    const index = window.getIndex(row);
    const headingHeight = window.hasDateHeading(index) ? getHeadingHeight() : 0;
    return this.list.getLayout(index).y + headingHeight + ROW_PADDING_TOP;
  }

  getContentHeight() {
    return this.list.getChildContainerDimensions().height;
  }

  /** Returns the index of the row at `contentY`, or of the nearest one. */
  getIndexAt(contentY) {
    return findPartitionIndex(
      this.#editor.window.rows.length - 1,
      index => this.list.getLayout(index + 1).y <= contentY,
    );
  }

  getRowAt(contentY) {
    return this.#editor.window.rows[this.getIndexAt(contentY)];
  }

  clampOffset(offset) {
    const maxOffset = this.getContentHeight() + FOOTER_HEIGHT - this.height;
    return Math.max(0, Math.min(offset, maxOffset));
  }

  scrollTo(offset) {
    const distance = Math.abs(offset - this.scrollOffset);
    if (distance < 1) {
      return;
    }
    this.scrollOffset = this.clampOffset(offset);
    if (Platform.OS !== 'web') {
      this.list.scrollToOffset({offset: this.scrollOffset, animated: false});
      return;
    }
    this.list.getScrollableNode().scrollTop = this.scrollOffset;
    this.#reportedOffset = this.scrollOffset;
    // The browser would paint once before its scroll event tells the list.
    if (distance > this.height / 2) {
      this.reportScroll(this.scrollOffset);
    }
  }

  revealRow(row) {
    const {y, height} = this.getLayout(row);
    this.scrollTo(this.#findOffsetShowing(y, y + height));
  }

  getLayout(row) {
    return this.list.getLayout(this.#editor.window.getIndex(row));
  }

  #isShort(row) {
    return this.getLayout(row).height < this.height / 2;
  }

  #getActiveText() {
    return this.activeText?.row === this.#editor.activeRow
      ? this.activeText
      : null;
  }

  /** Returns the scroll offset nearest to the current one that shows `top` to `bottom`. */
  #findOffsetShowing(top, bottom) {
    const margin = Math.min(CARET_BOTTOM_MARGIN, this.height / 8);
    return Math.max(
      0,
      bottom + margin - this.height,
      Math.min(this.scrollOffset, top - getHeadingHeight() - ROW_PADDING_TOP),
    );
  }

  #findCaretOffset() {
    const {activeRow, caret} = this.#editor;
    const top = this.getTextTop(activeRow);
    const {y, height} = this.getLayout(activeRow);
    const rowOffset = this.#findOffsetShowing(top, y + height);
    if (rowOffset === this.scrollOffset || this.#isShort(activeRow)) {
      return rowOffset;
    }
    // The input scrolls to the moving end of a text selection by itself.
    if (caret.start !== caret.end) {
      return this.scrollOffset;
    }
    const lineTop = top + (this.#getActiveText()?.getLineTop(caret.end) ?? 0);
    return this.#findOffsetShowing(lineTop, lineTop + getLineHeight());
  }

  #updateTopRow() {
    const {window, loader} = this.#editor;
    const rowCount = window.rows.length;
    const index = this.getIndexAt(this.scrollOffset + getHeadingHeight() / 2);
    const isPinned = this.scrollOffset > 0 || window.hasMore(-1);
    this.pinnedDay = isPinned ? window.getDayAt(index) : null;

    const prefetchRowCount = clamp(
      rowCount / 3,
      MIN_PREFETCH_ROW_COUNT,
      MAX_PREFETCH_ROW_COUNT,
    );
    if (window.hasMore(-1) && index < prefetchRowCount) {
      loader.loadPage(-1);
    }
    if (window.hasMore(1) && rowCount - index < prefetchRowCount) {
      loader.loadPage(1);
    }
  }
}
