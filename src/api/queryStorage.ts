import type { KeyValueStorage } from '../platform/keyValueStorage';

const INDEX_KEY = 'queryCache';

/** Each query's JSON by query hash. */
export type StoredQueries = ReadonlyMap<string, string>;

interface CacheIndex {
  userId?: string;
  queryHashes?: string[];
}

const getItemKey = (queryHash: string) => `${INDEX_KEY}:${queryHash}`;

/** Stores one item per query and an index of them, so that a save writes only what changed. */
export function createQueryStorage(storage: KeyValueStorage, userId: string) {
  const storedQueries = new Map<string, string>();

  function readIndex(): CacheIndex {
    try {
      return JSON.parse(storage.getItem(INDEX_KEY) ?? '{}');
    } catch {
      return {};
    }
  }

  function eraseQueries(): void {
    readIndex().queryHashes?.forEach(hash => storage.removeItem(getItemKey(hash)));
    storage.removeItem(INDEX_KEY);
    storedQueries.clear();
  }

  /** Erases the queries of any other user. */
  function readQueries(): StoredQueries {
    if (readIndex().userId !== userId) eraseQueries();
    for (const hash of readIndex().queryHashes ?? []) {
      const json = storage.getItem(getItemKey(hash));
      if (json !== null) storedQueries.set(hash, json);
    }
    return storedQueries;
  }

  /** In this order, an interrupted save leaves no item that `eraseQueries` would miss. */
  function writeQueries(queries: StoredQueries): void {
    for (const hash of storedQueries.keys()) {
      if (queries.has(hash)) continue;
      storage.removeItem(getItemKey(hash));
      storedQueries.delete(hash);
    }
    // The index may keep the hash of a removed item, so only an added query rewrites it.
    if (queries.size > storedQueries.size) {
      storage.setItem(INDEX_KEY, JSON.stringify({ userId, queryHashes: [...queries.keys()] }));
    }
    for (const [hash, json] of queries) {
      if (storedQueries.get(hash) === json) continue;
      storage.setItem(getItemKey(hash), json);
      storedQueries.set(hash, json);
    }
  }

  return { readQueries, writeQueries, eraseQueries };
}
