import type { PlatformServices } from '../platformServices';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFileSharing } from './nativeFileSharing';
import { nativeKeychain } from './nativeKeychain';
import { nativeLocation } from './nativeLocation';
import { nativeNetworkStatus } from './nativeNetworkStatus';
import { nativePhotos } from './nativePhotos';
import { nativeNotifications } from './nativeNotifications';
import { nativeStorage } from './nativeStorage';
import { nativeTextSharing } from './nativeTextSharing';
import { NativeWebView } from './NativeWebView';

export const nativeServices: Omit<PlatformServices, 'defaultServerUrl'> = {
  storage: nativeStorage,
  keychain: nativeKeychain,
  network: nativeNetworkStatus,
  location: nativeLocation,
  notifications: nativeNotifications,
  textSharing: nativeTextSharing,
  fileSharing: nativeFileSharing,
  photos: nativePhotos,
  WebView: NativeWebView,
  DatePicker: NativeDatePicker,
};
