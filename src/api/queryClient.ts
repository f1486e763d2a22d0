import { QueryClient } from '@tanstack/react-query';
import { DAY_MS, SECOND_MS } from '../format/times';
import { isRefusal } from './errors';

export const CACHE_MAX_AGE_MS = 14 * DAY_MS;
const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5 * SECOND_MS,
      gcTime: CACHE_MAX_AGE_MS,
      // Without a network a query fails and shows Retry, instead of pausing behind a skeleton.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isRefusal(error),
    },
    // By default an offline mutation would run on reconnect and start a turbine minutes later.
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
});
