const HOVER_DELAY_MS = 250;

let hoverTimer;

/** Returns the props that make a `Text` show the time details without taking the focus. */
export function getTriggerProps({isActive, showDetails, hideDetails}) {
  return {
    role: 'button',
    tabIndex: isActive ? 0 : -1,
    onPress: showDetails,
    onBlur: hideDetails,
    onMouseDown(event) {
      clearTimeout(hoverTimer);
      event.preventDefault();
    },
    // Unlike `pointerenter`, this does not fire when typing scrolls a row under a resting mouse.
    onPointerMove({pointerType, buttons}) {
      if (pointerType === 'mouse' && buttons === 0) {
        clearTimeout(hoverTimer);
        hoverTimer = setTimeout(showDetails, HOVER_DELAY_MS);
      }
    },
    onPointerLeave({pointerType}) {
      if (pointerType === 'mouse') {
        clearTimeout(hoverTimer);
        hideDetails();
      }
    },
  };
}

/** Calls `listener` on any key, touch, scroll or resize, and leaves the event unhandled. */
export function subscribeToDismissal(listener) {
  const controller = new AbortController();
  for (const type of ['keydown', 'input', 'scroll', 'resize']) {
    window.addEventListener(type, listener, {
      capture: true,
      signal: controller.signal,
    });
  }
  // Not captured, so that `TimeDetailsArea` sees a touch inside it first.
  window.addEventListener('touchstart', listener, controller);
  return () => controller.abort();
}
