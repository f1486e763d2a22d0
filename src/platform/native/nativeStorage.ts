import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../keyValueStorage';

const mmkv = createMMKV();

export const nativeStorage: KeyValueStorage = {
  getItem: key => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: key => {
    mmkv.remove(key);
  },
};
