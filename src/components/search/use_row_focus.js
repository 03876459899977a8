import {useIsFocused} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {hasCommandModifier, useKeyListener} from './use_key_listener';

const STEPS_BY_KEY = {ArrowDown: 1, ArrowUp: -1};
// Rows this close to the viewport are rendered, and scroll themselves into view on focus.
const RENDERED_MARGIN_COUNT = 1;

function findEntryIndex(items, startIndex, step) {
  let index = startIndex;
  while (items[index] && !items[index].entry) {
    index += step;
  }
  return items[index] ? index : null;
}

/**
 * Moves the keyboard focus between the entry rows of `items` on Up and Down. Recycled rows are out
 * of order in the DOM, so the position is tracked by key. The row with `requestedKey` must take
 * the focus, and every row reports its focus to `onRowFocus`. Up on the first calls `onExitTop`.
 */
export function useRowFocus(items, onExitTop) {
  const listRef = useRef(null);
  const [requestedKey, setRequestedKey] = useState(null);
  const currentKeyRef = useRef(null);

  useKeyListener(event => {
    const step = STEPS_BY_KEY[event.key];
    if (!step || event.shiftKey || hasCommandModifier(event)) {
      return;
    }
    event.preventDefault();
    const {startIndex, endIndex} = listRef.current.computeVisibleIndices();
    const currentIndex = items.findIndex(
      item => item.key === currentKeyRef.current,
    );
    const isEntering = currentIndex < 0 || event.target.tagName === 'INPUT';
    const index = findEntryIndex(
      items,
      isEntering ? Math.max(0, startIndex) : currentIndex + step,
      step,
    );
    if (index === null) {
      if (step < 0) {
        listRef.current.scrollToOffset({offset: 0, animated: false});
        onExitTop?.();
      }
      return;
    }
    if (
      Math.max(startIndex - index, index - endIndex) > RENDERED_MARGIN_COUNT
    ) {
      listRef.current.scrollToIndex({
        index,
        viewPosition: step > 0 ? 1 : 0,
        animated: false,
      });
    }
    currentKeyRef.current = items[index].key;
    setRequestedKey(items[index].key);
  }, useIsFocused());

  const onRowFocus = useCallback(key => {
    currentKeyRef.current = key;
    setRequestedKey(null);
  }, []);

  return {listRef, requestedKey, onRowFocus};
}
