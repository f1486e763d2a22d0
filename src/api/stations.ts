import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../format/times';
import { api } from './client';
import { flattenPages } from './pages';
import { queryClient } from './queryClient';
import { useLiveStations } from './realtime/subscriptions';
import {
  findListedStation,
  invalidateStation,
  mergeLatestUpdate,
  patchStationLists,
  stationKeys,
} from './stationCache';
import type { Schemas, Station } from './types';

/** For the fields that no live update carries, such as the hourly output. */
const REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

/** The pages loaded so far as one array. Pass the visible ids to `useLiveStations`. */
export function useStations(search = '') {
  return useInfiniteQuery({
    queryKey: stationKeys.list(search),
    queryFn: async ({ pageParam, signal }) => {
      const query = { cursor: pageParam, search: search || undefined };
      const page = await api.get('/stations', { query, signal });
      return { ...page, items: page.items.map(mergeLatestUpdate) };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
    // Each keystroke makes a query, and every live update patches all cached lists.
    ...(search !== '' && { gcTime: 0 }),
  });
}

/** The station with live updates. It starts from the list's copy, which also works offline. */
export function useStation(stationId: string) {
  useLiveStations([stationId]);
  return useQuery<Station, Error, Station>({
    queryKey: stationKeys.detail(stationId),
    queryFn: async ({ signal }) =>
      mergeLatestUpdate(await api.get('/stations/{id}', { path: { id: stationId }, signal })),
    initialData: () => findListedStation(stationId),
    initialDataUpdatedAt: () => queryClient.getQueryState(stationKeys.list(''))?.dataUpdatedAt,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** `from` and `to` are inclusive dates in the station's time zone. */
export function useDailyGeneration(stationId: string, from: string, to: string) {
  return useQuery({
    queryKey: stationKeys.dailyGeneration(stationId, from, to),
    queryFn: async ({ signal }) => {
      const options = { path: { id: stationId }, query: { from, to }, signal };
      return (await api.get('/stations/{id}/daily-generation', options)).items;
    },
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function storeSavedStation(station: Station): void {
  queryClient.setQueryData(stationKeys.detail(station.id), mergeLatestUpdate(station));
  void invalidateStation(station.id);
}

export function useCreateStation() {
  return useMutation({
    mutationFn: (body: Schemas['StationCreation']) => api.post('/stations', { body }),
    onSuccess: storeSavedStation,
  });
}

export function useUpdateStation(stationId: string) {
  return useMutation({
    mutationFn: (body: Schemas['StationUpdate']) =>
      api.patch('/stations/{id}', { path: { id: stationId }, body }),
    onSuccess: storeSavedStation,
  });
}

/** The mutation takes the station's name as the user typed it. */
export function useDeleteStation(stationId: string) {
  return useMutation({
    mutationFn: (name: string) =>
      api.delete('/stations/{id}', { path: { id: stationId }, query: { name } }),
    onSuccess: () => {
      patchStationLists(stations => stations.filter(({ id }) => id !== stationId));
      queryClient.removeQueries({ queryKey: stationKeys.detail(stationId) });
      void queryClient.invalidateQueries({ queryKey: stationKeys.lists });
    },
  });
}

export function useDiscoverGateway() {
  return useMutation({
    mutationFn: (gatewaySerial: string) =>
      api.post('/stations/discovery', { body: { gatewaySerial } }),
  });
}

export async function fetchTimeZone(lat: number, lon: number): Promise<string> {
  return (await api.get('/time-zone', { query: { lat, lon } })).timeZone;
}
