import type { Keychain } from '../../src/platform/keychain';

export const getSecretStorageKey = (key: string) => `keychain.${key}`;

export const browserKeychain: Keychain = {
  getSecret: async key => localStorage.getItem(getSecretStorageKey(key)),
  setSecret: async (key, value) => localStorage.setItem(getSecretStorageKey(key), value),
  removeSecret: async key => localStorage.removeItem(getSecretStorageKey(key)),
};
