import {AppState} from 'react-native';

/** Calls `listener` with `foreground` or `background`. The app switcher counts as background. */
export function subscribe(listener) {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active' ? 'foreground' : 'background'),
  );
  return () => subscription.remove();
}
