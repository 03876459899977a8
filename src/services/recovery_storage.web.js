export const getKeys = () => Object.keys(localStorage);
export const getItem = key => localStorage.getItem(key);
export const setItem = (key, value) => localStorage.setItem(key, value);
export const removeItem = key => localStorage.removeItem(key);

/** Calls `listener` when another tab changes the storage. */
export function subscribe(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
