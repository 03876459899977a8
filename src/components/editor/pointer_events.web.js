import {LONG_PRESS_DELAY_MS} from './row_metrics';
import {findOffsetAtPoint} from './text_geometry';

const CONTROL_SELECTOR = 'a, [role="link"], [role="button"]';
const HEADING_SELECTOR = '[data-testid$="date-heading"]';
const MOVE_TOLERANCE_PX = {mouse: 3, pen: 10, touch: 10};

// Browsers retarget a touch to a control near it, which would make text beside one unreachable.
const getExactTarget = event =>
  document.elementFromPoint(event.clientX, event.clientY) ?? event.target;

/**
 * Places the caret and selects text or entries for presses in `area`, the element around the
 * list. Returns the function that removes the listeners.
 */
export function listenToPointer({editor, viewport, drag, inputRef}, area) {
  const {selection} = editor;
  const input = inputRef.current;
  /** The pointer that is down: `{row, x, y, hasMoved, isOnInput, anchorOffset}`. */
  let press = null;
  let longPressTimer;
  let isTouch = false;
  let pointerDownEvent = null;
  let isClickSuppressed = false;

  const getPointerY = event => event.clientY - area.getBoundingClientRect().top;
  const getContentY = event =>
    getPointerY(event) + viewport.list.getScrollableNode().scrollTop;
  const isBelowEntries = event =>
    getContentY(event) > viewport.getContentHeight();

  function isOnPage(event) {
    const {target, offsetX, button} = event;
    const isOnScrollbar =
      target === viewport.list.getScrollableNode() &&
      offsetX >= target.clientWidth;
    return (
      button === 0 &&
      viewport.hasLayout &&
      !isOnScrollbar &&
      !getExactTarget(event).closest(HEADING_SELECTOR)
    );
  }

  function findOffset(row, event) {
    return findOffsetAtPoint(input, row.entry.text, {
      x: event.clientX - input.getBoundingClientRect().left,
      y: getContentY(event) - viewport.getTextTop(row),
    });
  }

  function endPress() {
    clearTimeout(longPressTimer);
    press = null;
    drag.stop();
  }

  function handlePointerDown(event) {
    endPress();
    isClickSuppressed = false;
    isTouch = event.pointerType !== 'mouse';
    pointerDownEvent = event;
    const isOnInput = getExactTarget(event) === input;
    // A long touch in the active entry opens the system's text selection and Paste.
    if (!isOnPage(event) || !event.isPrimary || (isTouch && isOnInput)) {
      return;
    }
    const row = viewport.getRowAt(getContentY(event));
    press = {row, x: event.clientX, y: event.clientY, isOnInput};
    if (!isBelowEntries(event)) {
      longPressTimer = setTimeout(() => {
        isClickSuppressed = true;
        drag.startAt(row, {isToggling: true});
      }, LONG_PRESS_DELAY_MS);
    }
  }

  function dragMouse(event) {
    const {row, anchorOffset, isOnInput} = press;
    if (viewport.getRowAt(getContentY(event)) !== row) {
      isClickSuppressed = true;
      if (!drag.isActive) {
        drag.startAt(row, {isToggling: selection.isToggling});
      }
    } else if (isOnInput) {
      drag.stop();
      selection.clear();
    } else if (anchorOffset !== undefined) {
      const offsets = [anchorOffset, findOffset(row, event)];
      drag.stop();
      editor.moveCaret(row, Math.min(...offsets), Math.max(...offsets));
    }
  }

  function handlePointerMove(event) {
    if (!press || !viewport.hasLayout) {
      return;
    }
    press.hasMoved ||=
      Math.hypot(event.clientX - press.x, event.clientY - press.y) >
      MOVE_TOLERANCE_PX[event.pointerType];
    if (press.hasMoved) {
      clearTimeout(longPressTimer);
      if (!isTouch) {
        dragMouse(event);
      }
      drag.moveTo(getPointerY(event));
    }
  }

  function pressRow(row, event) {
    if (event.shiftKey && (selection.isActive || row !== editor.activeRow)) {
      selection.extendTo(row);
    } else if (
      event.ctrlKey ||
      event.metaKey ||
      (selection.isActive && (selection.isToggling || isTouch))
    ) {
      selection.toggleRow(row);
    } else {
      const offset = findOffset(row, event);
      editor.moveCaret(row, offset);
      if (press) {
        press.anchorOffset = offset;
        // Scrolling now would move another row under the pressed button.
        viewport.stopFollowingCaret();
      }
    }
  }

  // A tap also ends in `mousedown`, which is where a browser lets a script raise the keyboard.
  function handleMouseDown(mouseEvent) {
    const event = isTouch ? pointerDownEvent : mouseEvent;
    const target = isTouch ? getExactTarget(event) : event.target;
    const isOnControl = !selection.isActive && target.closest(CONTROL_SELECTOR);
    if (target === input || !isOnPage(event)) {
      return;
    }
    mouseEvent.preventDefault();
    if (isOnControl || isClickSuppressed) {
      return;
    }
    isClickSuppressed = true;
    const isTouchSelection = isTouch && selection.isActive;
    if (!isBelowEntries(event)) {
      pressRow(viewport.getRowAt(getContentY(event)), event);
    } else if (!isTouchSelection) {
      editor.moveCaretToEdge(1);
    }
    if (!isTouchSelection) {
      input.focus();
    }
  }

  function handleClick(event) {
    if (isClickSuppressed) {
      isClickSuppressed = false;
      event.preventDefault();
      event.stopPropagation();
    }
  }

  const preventDuringDrag = event => drag.isActive && event.preventDefault();

  const controller = new AbortController();
  const options = {capture: true, passive: false, signal: controller.signal};
  area.addEventListener('pointerdown', handlePointerDown, options);
  area.addEventListener('mousedown', handleMouseDown, options);
  area.addEventListener('click', handleClick, options);
  area.addEventListener('touchmove', preventDuringDrag, options);
  area.addEventListener('contextmenu', preventDuringDrag, options);
  window.addEventListener('pointermove', handlePointerMove, options);
  window.addEventListener('pointerup', endPress, options);
  window.addEventListener('pointercancel', endPress, options);
  return () => {
    endPress();
    controller.abort();
  };
}
