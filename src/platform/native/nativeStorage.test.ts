import { nativeStorage } from './nativeStorage';

// MMKV substitutes its own in-memory implementation under Jest.
jest.mock('react-native-nitro-modules', () => ({}));

test('returns a stored value, and null after its removal', () => {
  nativeStorage.setItem('theme', 'dark');
  expect(nativeStorage.getItem('theme')).toBe('dark');

  nativeStorage.removeItem('theme');
  expect(nativeStorage.getItem('theme')).toBeNull();
});
