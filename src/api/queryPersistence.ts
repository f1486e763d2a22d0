import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';

const STORAGE_KEY = 'queryCache';
const SAVE_INTERVAL_MS = 5000;
export const MAX_CACHE_LENGTH = 2_000_000;

/** Keeps the most recently fetched queries that fit in `MAX_CACHE_LENGTH` characters. */
export function serializeCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = client.clientState.queries
    // An axios error holds the request's Authorization header, so errors are never stored.
    .map(query => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(query => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the cache if it belongs to `userId`, then keeps saving it. */
export function startQueryPersistence(storage: KeyValueStorage, userId: string) {
  const persister = createAsyncStoragePersister({
    storage,
    key: STORAGE_KEY,
    throttleTime: SAVE_INTERVAL_MS,
    serialize: serializeCache,
  });
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister,
    buster: userId,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      // Includes queries whose last refetch failed: those are the ones read offline.
      shouldDehydrateQuery: query => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
  // The library has already discarded an unreadable cache when this rejects.
  restored.catch(() => undefined);
  return { stop, erase: () => void persister.removeClient() };
}
