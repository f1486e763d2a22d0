import { endSession, setUser, useAuthenticationStore } from '../store/authentication';
import { api } from './client';

/** Reloads the signed-in user. A 401 ends the session. */
export async function refreshUser(): Promise<void> {
  const { session, user: previousUser } = useAuthenticationStore.getState();
  const user = await api.get('/me');
  const current = useAuthenticationStore.getState();
  if (current.session === session && current.user === previousUser) setUser(user);
}

/** Signs out at once, also without a connection; an unrevoked token expires on the server. */
export async function signOut(): Promise<void> {
  const revocation = api.post('/auth/sign-out').catch(() => undefined);
  await endSession();
  await revocation;
}
