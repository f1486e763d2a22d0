import type { ComponentType } from 'react';
import type { DatePickerProps } from './datePicker';
import type { FileSharing } from './fileSharing';
import type { Keychain } from './keychain';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationService } from './location';
import type { NetworkStatus } from './networkStatus';
import type { NotificationService } from './notifications';
import type { TextSharing } from './textSharing';
import type { PhotoService } from './photos';
import type { WebViewProps } from './webView';

/** Everything that needs native code. The entry point passes an implementation to `<App>`. */
export interface PlatformServices {
  /** The server's base URL, without a trailing slash, until the user sets another. Empty for none. */
  defaultServerUrl: string;
  storage: KeyValueStorage;
  keychain: Keychain;
  network: NetworkStatus;
  location: LocationService;
  notifications: NotificationService;
  textSharing: TextSharing;
  fileSharing: FileSharing;
  photos: PhotoService;
  WebView: ComponentType<WebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
