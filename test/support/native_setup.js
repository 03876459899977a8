import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
// The library's mock omits the listener methods, which react-native-actions-sheet calls.
jest.mock('react-native-reanimated', () => {
  const mock = require('react-native-reanimated/mock');
  const {useState} = require('react');
  const useSharedValue = initialValue => {
    const sharedValue = mock.useSharedValue(initialValue);
    const handler = {
      get: (target, key) =>
        ['addListener', 'removeListener'].includes(key)
          ? () => {}
          : target[key],
    };
    return useState(() => new Proxy(sharedValue, handler))[0];
  };
  return {...mock, useSharedValue};
});
