import {useEffect, useLayoutEffect, useRef} from 'react';
import {Platform} from 'react-native';

// Safari reports the key that ends a composition with this code and without `isComposing`.
const COMPOSITION_KEY_CODE = 229;

/** In a browser, calls `onKeyDown` for every key pressed outside a composition and a modal. */
export function useKeyListener(onKeyDown, isEnabled = true) {
  const handlerRef = useRef(onKeyDown);
  useLayoutEffect(() => {
    handlerRef.current = onKeyDown;
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) {
      return;
    }
    const {document} = globalThis;
    const listener = event => {
      if (
        // Autofill dispatches `keydown` events without a key.
        event.key &&
        !event.isComposing &&
        event.keyCode !== COMPOSITION_KEY_CODE &&
        !document.querySelector('[aria-modal="true"]')
      ) {
        handlerRef.current(event);
      }
    };
    // Text inputs stop the propagation of key events, so this listens in the capture phase.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isEnabled]);
}

export const hasCommandModifier = event =>
  event.ctrlKey || event.metaKey || event.altKey;

// `keyCode` names the Latin letter in other layouts too, such as the Cyrillic ones.
export const isSearchShortcut = event =>
  (event.ctrlKey || event.metaKey) &&
  !event.altKey &&
  !event.shiftKey &&
  event.keyCode === 'K'.charCodeAt(0);
