import appConfig from '../../../app.json';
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

export const nativePlatform: PlatformServices = {
  defaultServerUrl: appConfig.serverUrl,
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
