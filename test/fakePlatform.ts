import { View } from 'react-native';
import { createFakeNotifications } from './fakeNotifications';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakePhotos } from './fakePhotos';

/** In-memory platform services. `setOnline` plays the phone's network status. */
export function createFakePlatform(overrides = {}) {
  const items = new Map<string, string>();
  const secrets = new Map<string, string>();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    defaultServerUrl: 'http://127.0.0.1',
    storage: {
      getItem: key => items.get(key) ?? null,
      setItem: (key, value) => void items.set(key, value),
      removeItem: key => void items.delete(key),
    },
    keychain: {
      getSecret: async key => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
      removeSecret: async key => void secrets.delete(key),
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => void networkListeners.delete(listener);
      },
    },
    location: { getCurrentPosition: async () => ({ status: 'denied' }) },
    textSharing: { copyText: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    fileSharing: { shareFile: jest.fn(async () => {}) },
    photos: createFakePhotos(),
    notifications: createFakeNotifications(),
    WebView: View,
    DatePicker: FakeDatePicker,
    items,
    secrets,
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach(listener => listener(value));
    },
    ...overrides,
  };
}
