import { useInfiniteQuery, useMutation, useQuery, type InfiniteData } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../format/times';
import { api } from './client';
import { queryClient } from './queryClient';
import { invalidateStation } from './stationCache';
import type { Schemas } from './types';

export type StationEvent = Schemas['Event'];
export type EventLevel = Schemas['EventLevel'];
type EventPages = InfiniteData<Schemas['EventPage']>;

export interface EventFilter {
  /** Absent for every station of the user. */
  stationId?: string;
  unitId?: string;
  level?: EventLevel;
  state?: 'active' | 'cleared' | 'unacknowledged';
}

const PAGE_SIZE = 40;
const READINGS_REFETCH_INTERVAL_MS = 15 * SECOND_MS;
/** The server's window of readings ends this long after the event. */
const READINGS_WINDOW_AFTER_MS = 15 * MINUTE_MS;

const eventKeys = {
  all: ['event'] as const,
  lists: ['event', 'list'] as const,
  list: (filter: EventFilter) => ['event', 'list', filter] as const,
  summary: (stationId?: string) => ['event', 'summary', stationId ?? null] as const,
  detail: (eventId: string) => ['event', 'detail', eventId] as const,
  readings: (eventId: string) => ['eventReadings', eventId] as const,
};

const flattenPages = ({ pages }: EventPages) => pages.flatMap(page => page.items);

export function invalidateEvents(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: eventKeys.all });
}

/** The pages loaded so far as one array, newest first. */
export function useEvents(filter: EventFilter, enabled = true) {
  const { stationId, ...conditions } = filter;
  return useInfiniteQuery({
    enabled,
    queryKey: eventKeys.list(filter),
    queryFn: ({ pageParam, signal }) => {
      const query = { ...conditions, cursor: pageParam, limit: PAGE_SIZE };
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

function findListedEvent(eventId: string) {
  for (const [key, list] of queryClient.getQueriesData<EventPages>({ queryKey: eventKeys.lists })) {
    const event = list && flattenPages(list).find(({ id }) => id === eventId);
    if (event) return { event, updatedAt: queryClient.getQueryState(key)?.dataUpdatedAt };
  }
  return undefined;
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
    onSuccess: async event => {
      queryClient.setQueryData(eventKeys.detail(event.id), event);
      void invalidateStation(event.stationId);
      await invalidateEvents();
    },
  });
}
