import { focusManager, useMutation } from '@tanstack/react-query';
import { getDeviceZone } from '../format/times';
import { eraseOfflineData } from '../offline/offlineServices';
import { usePlatform } from '../platform/PlatformContext';
import type { PlatformServices } from '../platform/platformServices';
import { endSession, setUser, useAuthenticationStore } from '../store/authentication';
import { usePreferencesStore } from '../store/preferences';
import { api } from './client';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

async function updateUser(body: Schemas['UserUpdate']): Promise<void> {
  const { session } = useAuthenticationStore.getState();
  const user = await api.patch('/me', { body });
  if (useAuthenticationStore.getState().session === session) setUser(user);
}

/**
 * The server writes notifications in the user's language and applies quiet hours in the user's
 * zone. Both follow the phone that was in the foreground last. Returns a stop function.
 */
export function startLocaleSync(): () => void {
  let isSending = false;

  async function sendLocale(): Promise<void> {
    const { user } = useAuthenticationStore.getState();
    const { language } = usePreferencesStore.getState();
    const { timeZone } = getDeviceZone();
    if (!user || isSending || !focusManager.isFocused()) return;
    isSending = true;
    // Two requests, so that a zone which the server refuses does not hold the language back.
    // A failure needs no handling: the next connection reloads the user, which tries again.
    if (user.language !== language) await updateUser({ language }).catch(() => undefined);
    if (user.timeZone !== timeZone) await updateUser({ timeZone }).catch(() => undefined);
    isSending = false;
    if (usePreferencesStore.getState().language !== language) await sendLocale();
  }

  const handleChange = () => void sendLocale();
  const unsubscribers = [
    useAuthenticationStore.subscribe(handleChange),
    usePreferencesStore.subscribe(handleChange),
    focusManager.subscribe(handleChange),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

export function useUpdateDisplayName() {
  return useMutation({ mutationFn: (displayName: string) => updateUser({ displayName }) });
}

export function useJoinOrganization() {
  return useMutation({
    mutationFn: (invitationCode: string) =>
      api.post('/me/organization', { body: { invitationCode } }),
    onSuccess(user) {
      setUser(user);
      void queryClient.invalidateQueries();
    },
  });
}

async function deleteAccount(platform: PlatformServices): Promise<void> {
  const { session, user } = useAuthenticationStore.getState();
  await api.delete('/me');
  // The closed socket can have ended the session already.
  const isCurrentSession = useAuthenticationStore.getState().session === session;
  await Promise.all([
    isCurrentSession && endSession(),
    user && eraseOfflineData(platform, user.id),
  ]);
}

export function useDeleteAccount() {
  const platform = usePlatform();
  return useMutation({ mutationFn: () => deleteAccount(platform) });
}
