import NetInfo from '@react-native-community/netinfo';

// By default, NetInfo on iOS polls a third-party URL.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls `listener` when the device loses, gains or changes its network connection. */
export function subscribe(listener) {
  let previousConnection = null;
  return NetInfo.addEventListener(({isConnected, type}) => {
    const connection = `${isConnected} ${type}`;
    // NetInfo also reports the initial state and changes of signal strength.
    const hasChanged = (previousConnection ?? connection) !== connection;
    previousConnection = connection;
    if (hasChanged) {
      listener();
    }
  });
}
