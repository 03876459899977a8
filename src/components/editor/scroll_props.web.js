import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {useEditorContext} from './editor_context';
import {isScrolledToEnd} from './ScrollAnchor';

/**
 * Returns the scroll view as FlashList sees it. The list repeats its initial scroll on timers,
 * which would undo a scroll or caret move made meanwhile, so only its first commits may scroll.
 */
function createListHandle(scrollElement) {
  let isOpening = true;
  return {
    getScrollableNode: () => scrollElement,
    scrollTo({y}) {
      if (isOpening) {
        scrollElement.scrollTop = y;
        queueMicrotask(() => (isOpening = false));
      }
    },
  };
}

/** Returns the props that connect the page's `ScrollView` to FlashList's `ref` and the viewport. */
export function useScrollProps(ref) {
  const {viewport} = useEditorContext();
  const elementRef = useRef(null);
  // Each render brings a new `ref`, and reattaching would leave it null in the list's effects.
  const [firstRef] = useState(() => ref);
  useImperativeHandle(firstRef, () => createListHandle(elementRef.current), []);

  // react-native-web drops an `onScroll` event unless `Date.now()` has advanced since the last.
  useEffect(() => {
    const element = elementRef.current;
    const reportScroll = () => {
      const {scrollTop} = element;
      // The browser has clamped the offset of a list that became taller.
      if (scrollTop < viewport.scrollOffset && isScrolledToEnd(element)) {
        viewport.expectCorrection(scrollTop);
      }
      viewport.reportScroll(scrollTop);
    };
    element.addEventListener('scroll', reportScroll);
    return () => element.removeEventListener('scroll', reportScroll);
  }, [viewport]);

  return {ref: elementRef};
}
