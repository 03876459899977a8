import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.minuted.session';

/** Resolves to the stored `{userId, token}`, or to null. */
export async function readCredentials() {
  const item = await getGenericPassword({service});
  return item ? {userId: item.username, token: item.password} : null;
}

export async function saveCredentials({userId, token}) {
  await setGenericPassword(userId, token, {
    service,
    // iOS: the item is not restored to another device.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // Android: a Keystore key that needs no biometric prompt.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function removeCredentials() {
  await resetGenericPassword({service});
}
