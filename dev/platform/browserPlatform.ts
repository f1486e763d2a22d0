import type { PlatformServices } from '../../src/platform/platformServices';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSharing } from './browserFileSharing';
import { browserKeychain } from './browserKeychain';
import { browserLocation } from './browserLocation';
import { browserNetworkStatus } from './browserNetworkStatus';
import { browserTextSharing } from './browserTextSharing';
import { browserPhotos } from './browserPhotos';
import { browserNotifications } from './browserNotifications';
import { BrowserWebView } from './BrowserWebView';

export const browserPlatform: PlatformServices = {
  defaultServerUrl: `${window.location.origin}/api`,
  storage: window.localStorage,
  keychain: browserKeychain,
  network: browserNetworkStatus,
  location: browserLocation,
  notifications: browserNotifications,
  textSharing: browserTextSharing,
  fileSharing: browserFileSharing,
  photos: browserPhotos,
  WebView: BrowserWebView,
  DatePicker: BrowserDatePicker,
};
