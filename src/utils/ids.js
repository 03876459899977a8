/** Returns a random UUID. On phones, `services/` installs the `crypto` global. */
export function createId() {
  return globalThis.crypto.randomUUID();
}
