import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';
import { nativeStorage } from './nativeStorage';

const getServiceName = (key: string) => `headrace.${key}`;

// The iOS keychain outlives an uninstall and MMKV does not. Without this marker a new installation
// would send the previous installation's token to the default server.
const getMarkerKey = (key: string) => `keychain.${key}`;

export const nativeKeychain: Keychain = {
  async getSecret(key) {
    if (nativeStorage.getItem(getMarkerKey(key)) === null) return null;
    const credentials = await getGenericPassword({ service: getServiceName(key) });
    return credentials ? credentials.password : null;
  },

  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      // Readable while the screen is locked, and excluded from restores to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) throw new Error(`Keychain write failed for key "${key}"`);
    nativeStorage.setItem(getMarkerKey(key), 'stored');
  },

  async removeSecret(key) {
    nativeStorage.removeItem(getMarkerKey(key));
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
