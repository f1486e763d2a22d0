import type { InfiniteData } from '@tanstack/react-query';
import { mergeEvent, type EventFilter } from './eventLists';
import { flattenPages } from './pages';
import { queryClient } from './queryClient';
import { invalidateStation } from './stationCache';
import type { Schemas } from './types';

type EventPages = InfiniteData<Schemas['EventPage']>;

export const eventKeys = {
  all: ['event'] as const,
  lists: ['event', 'list'] as const,
  list: (filter: EventFilter) => ['event', 'list', filter] as const,
  summary: (stationId?: string) => ['event', 'summary', stationId ?? null] as const,
  detail: (eventId: string) => ['event', 'detail', eventId] as const,
  readings: (eventId: string) => ['eventReadings', eventId] as const,
};

/** The loaded event lists, each with the time of its last fetch. */
function listCachedLists() {
  return queryClient
    .getQueriesData<EventPages>({ queryKey: eventKeys.lists })
    .flatMap(([key, list]) => {
      const updatedAt = queryClient.getQueryState(key)?.dataUpdatedAt;
      return list ? [{ filter: key[2] as EventFilter, list, updatedAt }] : [];
    });
}

export function findListedEvent(eventId: string) {
  for (const { list, updatedAt } of listCachedLists()) {
    const event = flattenPages(list).find(({ id }) => id === eventId);
    if (event) return { event, updatedAt };
  }
  return undefined;
}

/** Shows a new or changed event at once, because a list refetches its pages one after another. */
export function applyEvent(event: Schemas['Event']): void {
  queryClient.setQueryData(eventKeys.detail(event.id), (cached: unknown) => cached && event);
  for (const { filter, list, updatedAt } of listCachedLists()) {
    const pages = mergeEvent(list.pages, event, filter);
    queryClient.setQueryData(eventKeys.list(filter), { ...list, pages }, { updatedAt });
  }
  // A station includes its worst alarm level.
  void invalidateStation(event.stationId);
  void queryClient.invalidateQueries({ queryKey: eventKeys.all });
}

/** Makes the list's next refetch one request, however far it was scrolled. */
export function dropLaterPages(filter: EventFilter): void {
  const queryKey = eventKeys.list(filter);
  const { data, dataUpdatedAt, isInvalidated } =
    queryClient.getQueryState<EventPages>(queryKey) ?? {};
  if (!data || data.pages.length === 1) return;
  const firstPage = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  queryClient.setQueryData(queryKey, firstPage, { updatedAt: dataUpdatedAt });
  // `setQueryData` resets `isInvalidated`, which would leave a cleared alarm listed as active.
  if (isInvalidated)
    void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}

export function refreshEvents(filter: EventFilter): Promise<void> {
  dropLaterPages(filter);
  return queryClient.invalidateQueries({ queryKey: eventKeys.all });
}
