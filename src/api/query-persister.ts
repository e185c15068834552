import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydratedState, type InfiniteData, partialMatchKey } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import { queryKeys } from '@/api/query-keys';
import { keepRecentPages } from '@/api/scan-cache';
import type { KeyValueStorage } from '@/services';

export const QUERY_CACHE_STORAGE_KEY = 'query-cache';

// Android cannot read a storage entry over 2 MB, so saved scans and History pages are limited.
const MAX_SAVED_SCAN_COUNT = 20;

type SavedQuery = DehydratedState['queries'][number];

/** Writes are throttled, so one can be due after sign-out; `isSessionActive` suppresses it. */
export function createQueryPersister(
  storage: KeyValueStorage,
  isSessionActive: () => boolean,
): Persister {
  return createAsyncStoragePersister({
    key: QUERY_CACHE_STORAGE_KEY,
    serialize: serializeCache,
    storage: {
      getItem: (key) => storage.getItem(key),
      setItem: (key, value) => (isSessionActive() ? storage.setItem(key, value) : undefined),
      removeItem: (key) => storage.removeItem(key),
    },
  });
}

function serializeCache(cache: PersistedClient): string {
  const serverQueries = cache.clientState.queries.filter(
    (query) => !partialMatchKey(query.queryKey, queryKeys.permissions),
  );
  const evictedQueries = serverQueries
    .filter((query) => partialMatchKey(query.queryKey, queryKeys.scans))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_SAVED_SCAN_COUNT);
  const queries = serverQueries.filter((query) => !evictedQueries.includes(query)).map(trimQuery);
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Keeps the query's last data without any later error, marked to be fetched again at launch. */
function trimQuery(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data) ? keepRecentPages(data) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
