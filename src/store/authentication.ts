import { create } from 'zustand';
import type { User } from '../api/types';
import type { PlatformServices } from '../platform/platformServices';
import { usePreferencesStore } from './preferences';

const SESSION_KEYCHAIN_KEY = 'session';
const USER_STORAGE_KEY = 'user';

/** A token and the only server that may receive it. */
export interface Session {
  token: string;
  serverUrl: string;
}

interface AuthenticationState {
  isRestored: boolean;
  session: Session | null;
  /** Null with a session until `GET /me` answers, when only the keychain survived a reinstall. */
  user: User | null;
}

export const useAuthenticationStore = create<AuthenticationState>(() => ({
  isRestored: false,
  session: null,
  user: null,
}));

let platform: Pick<PlatformServices, 'keychain' | 'storage'>;

/** Resolves to false when the keychain is unreadable, which does not mean that the user signed out. */
export async function restoreSession(services: PlatformServices): Promise<boolean> {
  platform = services;
  // An unreadable keychain leads to the sign-in screen, whose success overwrites the entry.
  const secret = await platform.keychain.getSecret(SESSION_KEYCHAIN_KEY).catch(() => undefined);
  const stored: Session | null = JSON.parse(secret ?? 'null');
  const session = stored?.serverUrl === usePreferencesStore.getState().serverUrl ? stored : null;
  const user: User | null = JSON.parse(platform.storage.getItem(USER_STORAGE_KEY) ?? 'null');
  useAuthenticationStore.setState({ isRestored: true, session, user: session && user });
  return secret !== undefined;
}

export async function startSession({ token, user }: { token: string; user: User }): Promise<void> {
  const session = { token, serverUrl: usePreferencesStore.getState().serverUrl };
  await platform.keychain.setSecret(SESSION_KEYCHAIN_KEY, JSON.stringify(session));
  platform.storage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
  useAuthenticationStore.setState({ session, user });
}

export function setUser(user: User): void {
  if (useAuthenticationStore.getState().session === null) return;
  platform.storage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
  useAuthenticationStore.setState({ user });
}

/** Deletes the session from this phone. `signOut` also revokes it on the server. */
export async function endSession(): Promise<void> {
  useAuthenticationStore.setState({ session: null, user: null });
  platform.storage.removeItem(USER_STORAGE_KEY);
  await platform.keychain.removeSecret(SESSION_KEYCHAIN_KEY);
}
