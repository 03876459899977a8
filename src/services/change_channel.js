// Carries messages between app instances. A phone runs one instance, so it has no peers.
export const postMessage = () => {};
export const subscribe = () => () => {};
