export const {ACCESSIBLE, STORAGE_TYPE} = jest.requireActual(
  'react-native-keychain',
);

/** Items by service. As on iOS, they outlive the app's other storage. */
export const mockKeychainItems = new Map();

export const setGenericPassword = jest.fn(
  async (username, password, {service, storage}) => {
    mockKeychainItems.set(service, {username, password, service, storage});
    return {service, storage};
  },
);

export const getGenericPassword = jest.fn(
  async ({service}) => mockKeychainItems.get(service) ?? false,
);

export const resetGenericPassword = jest.fn(async ({service}) => {
  mockKeychainItems.delete(service);
  return true;
});
