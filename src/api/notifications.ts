import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

export type NotificationPreferences = Schemas['NotificationPreferences'];

const PREFERENCES_KEY = ['notificationPreferences'];

export function useNotificationPreferences() {
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: ({ signal }) => api.get('/me/notification-preferences', { signal }),
  });
}

/** Requests run in order, so that the last response holds every change. */
export function useUpdateNotificationPreferences() {
  return useMutation({
    mutationKey: PREFERENCES_KEY,
    scope: { id: 'notificationPreferences' },
    mutationFn: (body: Schemas['NotificationPreferencesUpdate']) =>
      api.patch('/me/notification-preferences', { body }),
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
      queryClient.setQueryData(PREFERENCES_KEY, preferences);
    },
  });
}

/** The changes that are still being saved, for showing them at once. */
export function usePendingPreferenceChanges(): Schemas['NotificationPreferencesUpdate'] {
  const changes = useMutationState({
    filters: { mutationKey: PREFERENCES_KEY, status: 'pending' },
    select: mutation => mutation.state.variables,
  });
  return Object.assign({}, ...changes);
}

export function useSendTestNotification() {
  return useMutation({ mutationFn: () => api.post('/me/test-notification') });
}
