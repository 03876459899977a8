import {createId} from '../../src/utils/ids';

/** Creates the `keychain`, `config` and `billing` services of one device that has no store. */
export function createAccountServices(apiUrl) {
  let storedCredentials = null;
  return {
    billing: {isAvailable: false},
    config: {apiUrl},
    keychain: {
      readCredentials: async () => storedCredentials,
      async saveCredentials(credentials) {
        storedCredentials = credentials;
      },
      async removeCredentials() {
        storedCredentials = null;
      },
    },
  };
}

/** Builds a response of `POST /auth/verify` for a Pro user, to pass to `account.startSession`. */
export function buildSession(overrides = {}) {
  return {
    token: createId(),
    userId: createId(),
    email: `pro-${createId()}@example.com`,
    proActive: true,
    proExpiresAt: null,
    ...overrides,
  };
}
