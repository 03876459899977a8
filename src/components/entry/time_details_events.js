import {Keyboard} from 'react-native';

/** Returns the props that make a `Text` show the time details. */
export function getTriggerProps({showDetails}) {
  return {
    role: 'button',
    accessibilityHint: 'Shows time details',
    onPress: showDetails,
  };
}

/** Calls `listener` on events, touches aside, that can move the time under the popover. */
export function subscribeToDismissal(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(type =>
    Keyboard.addListener(type, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}
