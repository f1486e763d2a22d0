import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { nativeKeychain } from './nativeKeychain';
import { nativeStorage } from './nativeStorage';

// MMKV substitutes its own in-memory implementation under Jest.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(async () => ({ password: 'secret' })),
  setGenericPassword: jest.fn(async () => ({})),
  resetGenericPassword: jest.fn(),
}));

beforeEach(() => nativeStorage.removeItem('keychain.session'));

test('stores a secret that is readable on a locked phone and never leaves it', async () => {
  await nativeKeychain.setSecret('session', 'secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'secret', {
    service: 'headrace.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
  expect(await nativeKeychain.getSecret('session')).toBe('secret');
  expect(getGenericPassword).toHaveBeenLastCalledWith({ service: 'headrace.session' });
});

test('ignores the secret of an earlier installation', async () => {
  expect(await nativeKeychain.getSecret('session')).toBeNull();
});

test('rejects a failed write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(nativeKeychain.setSecret('session', 'secret')).rejects.toThrow('"session"');
});

test('a removed secret is unreadable even when the keychain fails to delete it', async () => {
  await nativeKeychain.setSecret('session', 'secret');
  resetGenericPassword.mockRejectedValueOnce(new Error('Keystore is unavailable'));

  await expect(nativeKeychain.removeSecret('session')).rejects.toThrow();
  expect(await nativeKeychain.getSecret('session')).toBeNull();
});
