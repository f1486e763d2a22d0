import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../format/times';
import { api } from './client';
import { applyEvent, eventKeys, findListedEvent } from './eventCache';
import { getEventOrder, type EventFilter } from './eventLists';
import { flattenPages } from './pages';
import type { Schemas } from './types';

export type StationEvent = Schemas['Event'];
export type EventLevel = Schemas['EventLevel'];

const PAGE_SIZE = 40;
const READINGS_REFETCH_INTERVAL_MS = 15 * SECOND_MS;
/** The server's window of readings ends this long after the event. */
const READINGS_WINDOW_AFTER_MS = 15 * MINUTE_MS;

/** The pages loaded so far as one array, in the order of `getEventOrder`. */
export function useEvents(filter: EventFilter, enabled = true) {
  const { stationId, ...conditions } = filter;
  return useInfiniteQuery({
    enabled,
    queryKey: eventKeys.list(filter),
    queryFn: ({ pageParam, signal }) => {
      const query = {
        ...conditions,
        order: getEventOrder(filter),
        cursor: pageParam,
        limit: PAGE_SIZE,
      };
      return stationId === undefined
        ? api.get('/events', { query, signal })
        : api.get('/stations/{id}/events', { path: { id: stationId }, query, signal });
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

export function useAlarmSummary(stationId?: string, enabled = true) {
  return useQuery({
    enabled,
    queryKey: eventKeys.summary(stationId),
    queryFn: ({ signal }) => api.get('/alarm-summary', { query: { stationId }, signal }),
  });
}

/** Starts from a list's copy, which also works offline, and always refetches it. */
export function useEvent(eventId: string) {
  return useQuery<StationEvent, Error, StationEvent>({
    queryKey: eventKeys.detail(eventId),
    queryFn: ({ signal }) => api.get('/events/{id}', { path: { id: eventId }, signal }),
    initialData: () => findListedEvent(eventId)?.event,
    initialDataUpdatedAt: () => findListedEvent(eventId)?.updatedAt,
    refetchOnMount: 'always',
  });
}

export function useEventReadings({ id, ts }: StationEvent) {
  return useQuery({
    queryKey: eventKeys.readings(id),
    queryFn: ({ signal }) => api.get('/events/{id}/readings', { path: { id }, signal }),
    refetchInterval: ({ state }) =>
      state.dataUpdatedAt < Date.parse(ts) + READINGS_WINDOW_AFTER_MS &&
      READINGS_REFETCH_INTERVAL_MS,
  });
}

export function useAcknowledgeEvent() {
  return useMutation({
    mutationFn: (id: string) => api.post('/events/{id}/acknowledgement', { path: { id } }),
    onSuccess: applyEvent,
  });
}
