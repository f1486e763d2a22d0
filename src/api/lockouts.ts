import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './queryClient';
import { invalidateStation } from './stationCache';
import type { Schemas } from './types';

export type Lockout = Schemas['Lockout'];

const OWN_LOCKOUTS_KEY = ['lockout', 'own'] as const;

/** A successful mutation awaits it, so that its sheet closes on the new state. */
function refetchLockouts(stationId: string) {
  return Promise.all([
    invalidateStation(stationId),
    queryClient.invalidateQueries({ queryKey: OWN_LOCKOUTS_KEY }),
  ]);
}

export function useOwnLockouts() {
  return useQuery({
    queryKey: OWN_LOCKOUTS_KEY,
    queryFn: async ({ signal }) => (await api.get('/me/lockouts', { signal })).items,
  });
}

export function useCreateLockout(stationId: string, unitId: string) {
  return useMutation({
    mutationFn: (note: string) =>
      api.post('/units/{id}/lockouts', { path: { id: unitId }, body: { note } }),
    onSuccess: () => refetchLockouts(stationId),
    onError: () => void refetchLockouts(stationId),
  });
}

/** With a `reason` it is the station owner's override; without one, the lock owner's release. */
export function useRemoveLockout({ id, stationId }: Lockout) {
  return useMutation({
    mutationFn: (reason: string | undefined) =>
      reason === undefined
        ? api.delete('/lockouts/{id}', { path: { id } })
        : api.post('/lockouts/{id}/override', { path: { id }, body: { reason } }),
    onSuccess: () => refetchLockouts(stationId),
    onError: () => void refetchLockouts(stationId),
  });
}
