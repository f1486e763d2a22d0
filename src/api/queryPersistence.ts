// React Query's persisters serialize and write the whole cache on each save, and live updates cause
// a save every few seconds. This module serializes and writes only the queries that changed.
import {
  dehydrate,
  focusManager,
  hydrate,
  type DehydratedState,
  type InfiniteData,
} from '@tanstack/react-query';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';
import { createQueryStorage, type StoredQueries } from './queryStorage';

const SAVE_INTERVAL_MS = 5000;
export const MAX_CACHE_LENGTH = 2_000_000;
/** Bounds the cost of saving a long list, and of refetching it page by page after a restart. */
export const MAX_SAVED_PAGE_COUNT = 3;

type DehydratedQuery = DehydratedState['queries'][number];

/** The last JSON of each query and the state that it was made from, by query hash. */
type Serializations = Map<string, { state: DehydratedQuery['state']; json: string }>;

function limitPages(data: unknown): unknown {
  if (!(data instanceof Object && 'pageParams' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return {
    pages: pages.slice(0, MAX_SAVED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
  };
}

function serializeQuery(query: DehydratedQuery): string {
  const data = limitPages(query.state.data);
  // An axios error holds the request's Authorization header, so errors are never stored.
  const state = { ...query.state, data, status: 'success', error: null, fetchFailureReason: null };
  return JSON.stringify({ ...query, state });
}

/** The queries of mounted screens first, then the most recently fetched. */
function listQueriesByPriority(): DehydratedQuery[] {
  const { queries } = dehydrate(queryClient, {
    // Includes queries whose last refetch failed: those are the ones read offline.
    shouldDehydrateQuery: query => query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  });
  const getRank = ({ queryHash }: DehydratedQuery) =>
    queryClient.getQueryCache().get(queryHash)?.isActive() ? 0 : 1;
  return queries.sort(
    (first, second) =>
      getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
}

function serializeQueries(previous: Serializations): Serializations {
  return new Map(
    listQueriesByPriority().map(query => {
      const { queryHash, state } = query;
      const last = previous.get(queryHash);
      const isUnchanged =
        last && last.state.data === state.data && last.state.dataUpdatedAt === state.dataUpdatedAt;
      return [queryHash, isUnchanged ? last : { state, json: serializeQuery(query) }];
    }),
  );
}

function selectWithinLimit(serializations: Serializations): StoredQueries {
  const selected = new Map<string, string>();
  let remainingLength = MAX_CACHE_LENGTH;
  for (const [hash, { json }] of serializations) {
    if (json.length > remainingLength) continue;
    remainingLength -= json.length;
    selected.set(hash, json);
  }
  return selected;
}

function restoreQueries(storedQueries: StoredQueries): Serializations {
  const entries = [...storedQueries.values()]
    .map(json => ({ json, query: JSON.parse(json) as DehydratedQuery }))
    .filter(({ query }) => Date.now() - query.state.dataUpdatedAt <= CACHE_MAX_AGE_MS);
  hydrate(queryClient, { queries: entries.map(({ query }) => query), mutations: [] });
  return new Map(entries.map(({ query, json }) => [query.queryHash, { state: query.state, json }]));
}

/** Restores the cache if it belongs to `userId`, then keeps saving it. */
export function startQueryPersistence(storage: KeyValueStorage, userId: string) {
  const queryStorage = createQueryStorage(storage, userId);
  let serializations: Serializations = new Map();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  try {
    serializations = restoreQueries(queryStorage.readQueries());
  } catch {
    // An unreadable cache must not stop the app: the server has all of its data.
    queryStorage.eraseQueries();
  }

  function saveQueries(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    serializations = serializeQueries(serializations);
    try {
      queryStorage.writeQueries(selectWithinLimit(serializations));
    } catch {
      // The storage is full. The next save writes whatever is still missing.
    }
  }

  const unsubscribeCache = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type.startsWith('observer')) return;
    saveTimer ??= setTimeout(saveQueries, SAVE_INTERVAL_MS);
  });
  // The system can end a background process before the timer fires.
  const unsubscribeFocus = focusManager.subscribe(isFocused => {
    if (!isFocused) saveQueries();
  });

  return {
    erase: queryStorage.eraseQueries,
    stop() {
      unsubscribeCache();
      unsubscribeFocus();
      clearTimeout(saveTimer);
    },
  };
}
