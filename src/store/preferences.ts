import { create } from 'zustand';
import { getDeviceLanguage, i18n, type Language } from '../i18n/i18n';
import type { PlatformServices } from '../platform/platformServices';

const STORAGE_KEY = 'preferences';

export const THEME_PREFERENCES = ['system', 'dark', 'light'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Preferences {
  theme: ThemePreference;
  language: Language;
  /** Without a trailing slash. Empty until the user enters one, in a build without a default. */
  serverUrl: string;
}

export const usePreferencesStore = create<Preferences>(() => ({
  theme: 'system',
  language: getDeviceLanguage(),
  serverUrl: '',
}));

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

let storage: PlatformServices['storage'];

/** Only the user's own choices are stored, so a changed default still reaches everyone else. */
function readStoredChoices(): Partial<Preferences> {
  return JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}');
}

export function loadPreferences(platform: PlatformServices): void {
  storage = platform.storage;
  usePreferencesStore.setState({
    ...usePreferencesStore.getInitialState(),
    serverUrl: platform.defaultServerUrl,
    ...readStoredChoices(),
  });
}

export function updatePreferences(changes: Partial<Preferences>): void {
  storage.setItem(STORAGE_KEY, JSON.stringify({ ...readStoredChoices(), ...changes }));
  usePreferencesStore.setState(changes);
}
