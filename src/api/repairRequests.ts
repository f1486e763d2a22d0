import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { flattenPages } from './pages';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

export type RepairRequest = Schemas['RepairRequest'];
export type RequestDetail = Schemas['RepairRequestDetail'];

export interface RequestFilter {
  stationId?: string;
  eventId?: string;
  status?: 'active' | 'closed';
}

const PAGE_SIZE = 30;

const requestKeys = {
  list: (filter: RequestFilter) => ['repair-request', 'list', filter] as const,
  detail: (requestId: string) => ['repair-request', 'detail', requestId] as const,
};

/** Requests embed orders, orders embed requests, and the board lists both. */
export async function invalidateFieldService(): Promise<void> {
  await queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] === 'repair-request' || queryKey[0] === 'work-order',
  });
}

/** The pages loaded so far as one array, newest first. */
export function useRequests(filter: RequestFilter) {
  return useInfiniteQuery({
    queryKey: requestKeys.list(filter),
    queryFn: ({ pageParam, signal }) =>
      api.get('/repair-requests', {
        query: { ...filter, cursor: pageParam, limit: PAGE_SIZE },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

export function useRequest(id: string) {
  return useQuery({
    queryKey: requestKeys.detail(id),
    queryFn: ({ signal }) => api.get('/repair-requests/{id}', { path: { id }, signal }),
    refetchOnMount: 'always',
  });
}

export function useDiagnoseRequest(id: string) {
  return useMutation({
    mutationFn: (body: Schemas['DiagnosisNote']) =>
      api.put('/repair-requests/{id}/diagnosis', { path: { id }, body }),
    onSuccess: invalidateFieldService,
  });
}

export function useCloseRequest(id: string) {
  return useMutation({
    mutationFn: () => api.post('/repair-requests/{id}/close', { path: { id } }),
    onSuccess: invalidateFieldService,
  });
}
