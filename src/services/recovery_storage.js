import Storage from 'expo-sqlite/kv-store';

export const getKeys = () => Storage.getAllKeysSync();
export const getItem = key => Storage.getItemSync(key);
export const setItem = (key, value) => Storage.setItemSync(key, value);
export const removeItem = key => Storage.removeItemSync(key);

/** A phone runs one app instance, so no other writer exists to report. */
export const subscribe = () => () => {};
