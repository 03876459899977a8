// Browsers have no keychain. The server's Content Security Policy keeps other scripts away
// from origin storage.
const STORAGE_KEY = 'credentials';

export async function readCredentials() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY));
}

export async function saveCredentials({userId, token}) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({userId, token}));
}

export async function removeCredentials() {
  localStorage.removeItem(STORAGE_KEY);
}
