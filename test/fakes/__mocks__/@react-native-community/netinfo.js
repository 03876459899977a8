const listeners = new Set();
let state = {type: 'wifi', isConnected: true};

/** Reports a change of connectivity, as airplane mode does. */
export function mockSetConnected(isConnected) {
  state = {type: isConnected ? 'wifi' : 'none', isConnected};
  listeners.forEach(listener => listener(state));
}

export default {
  // The library discards its listeners when it is configured.
  configure: jest.fn(() => listeners.clear()),
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
