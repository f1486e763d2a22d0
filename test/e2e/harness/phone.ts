import { randomInt } from 'node:crypto';
import type { Browser, BrowserContextOptions } from '@playwright/test';
import { getSecretStorageKey } from '../../../dev/platform/browserKeychain';
import type { Language } from '../../../src/i18n/i18n';

const SESSION_STORAGE_KEY = getSecretStorageKey('session');
const LOCALES: Record<Language, string> = { en: 'en-US', zh: 'zh-CN' };

export interface PhoneOptions {
  /** The phone starts signed out without an account. */
  account?: { token: string };
  theme?: 'light' | 'dark';
  language?: Language;
  width?: number;
  height?: number;
  /** Location permission is denied without a position. */
  position?: { lat: number; lon: number };
  /** Passed to Playwright last, for example `timezoneId` or `reducedMotion`. */
  contextOptions?: BrowserContextOptions;
}

/** Each phone has its own client address, so that tests share no sign-in rate limit. */
const createClientAddress = () => `10.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}`;

export function createPhoneContext(browser: Browser, options: PhoneOptions) {
  const { account, position, width = 390, height = 844 } = options;
  const origin = process.env.E2E_PREVIEW_URL!;
  const session = account && JSON.stringify({ token: account.token, serverUrl: `${origin}/api` });
  const localStorage = session ? [{ name: SESSION_STORAGE_KEY, value: session }] : [];
  return browser.newContext({
    baseURL: origin,
    viewport: { width, height },
    colorScheme: options.theme ?? 'light',
    // A software-rendered animation loop occupies a whole core.
    reducedMotion: 'reduce',
    locale: LOCALES[options.language ?? 'en'],
    // The server runs in UTC and the default station in Asia/Shanghai.
    timezoneId: 'America/Los_Angeles',
    extraHTTPHeaders: { 'X-Forwarded-For': createClientAddress() },
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    permissions: position ? ['geolocation'] : [],
    geolocation: position && { latitude: position.lat, longitude: position.lon, accuracy: 8 },
    ...options.contextOptions,
  });
}
