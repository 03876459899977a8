/** Returns a random UUID. On phones, `services/` installs the `crypto` global. */
export function createId() {
  return globalThis.crypto.randomUUID();
}

export function isId(value) {
  return /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(value);
}
