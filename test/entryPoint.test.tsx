import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { URL, URLSearchParams } from 'react-native/Libraries/Blob/URL';
import { addCleanup } from './cleanups';

jest.mock('../app.json', () => ({ name: 'Headrace', serverUrl: 'https://headrace.example.com' }));

// Metro bundles these builds instead of the ones for Node.
jest.mock('joi', () => jest.requireActual('joi/dist/joi-browser.min.js'));
jest.mock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
  },
}));
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-date-picker', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));

const MISSING_IN_HERMES = [
  [globalThis, ['crypto', 'structuredClone', 'TextDecoder', 'ReadableStream']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Array.prototype, ['toSorted']],
];

function installHermesGlobals() {
  for (const [owner, names] of MISSING_IN_HERMES) {
    for (const name of names) {
      Object.defineProperty(owner, name, { value: undefined, configurable: true, writable: true });
    }
  }
  Object.assign(globalThis, { self: globalThis, URL, URLSearchParams });
}

test("index.js registers an app that starts with only Hermes's built-ins", async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  installHermesGlobals();
  // The test set-up has already loaded the translations and their polyfill with Node's built-ins.
  jest.isolateModules(() => {
    const { i18n } = jest.requireActual('../src/i18n/i18n');
    expect(new Intl.PluralRules('zh').select(1)).toBe('other');
    expect(i18n.t('format.duration.days', { count: 2, lng: 'en' })).toBe('2 days');
  });
  jest.requireActual('../index');

  const [appName, getComponent] = registerComponent.mock.lastCall;
  const Root = getComponent();
  addCleanup(render(<Root />).unmount);

  expect(appName).toBe('Headrace');
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
