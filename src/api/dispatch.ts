import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { MINUTE_MS } from '../format/times';
import { api } from './client';
import { fetchAllPages, flattenPages } from './pages';
import { invalidateFieldService } from './repairRequests';
import type { Schemas } from './types';

export type BoardItem = Schemas['BoardItem'];
export type BoardCounts = Schemas['BoardCounts'];
export type BoardFilter = keyof BoardCounts | 'all';
export type BoardSort = 'oldest' | 'newest';
export type Workload = Schemas['TechnicianWorkload'];

const PAGE_SIZE = 30;
/** An order becomes overdue at its station's midnight, which no message announces. */
const BOARD_REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

const flattenBoard = (board: InfiniteData<Schemas['DispatchBoard']>) => ({
  items: flattenPages(board),
  counts: board.pages[0]?.counts,
});

export function useBoard(filter: BoardFilter, sort: BoardSort, technicianId?: string) {
  return useInfiniteQuery({
    queryKey: ['work-order', 'board', filter, sort, technicianId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/dispatch-board', {
        query: {
          filter: filter === 'all' ? undefined : filter,
          sort,
          technicianId,
          cursor: pageParam,
          limit: PAGE_SIZE,
        },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenBoard,
    placeholderData: keepPreviousData,
    refetchInterval: BOARD_REFETCH_INTERVAL_MS,
  });
}

/** Every technician of the organization. Always refetches, because joining sends no message. */
export function useWorkloads() {
  return useQuery({
    queryKey: ['work-order', 'workloads'],
    queryFn: ({ signal }) =>
      fetchAllPages(cursor => api.get('/technicians', { query: { cursor }, signal })),
    refetchOnMount: 'always',
  });
}

export function useCreateOrder() {
  return useMutation({
    mutationFn: (body: Schemas['WorkOrderCreation']) => api.post('/work-orders', { body }),
    onSuccess: invalidateFieldService,
  });
}

export function useChangeOrder(id: string) {
  return useMutation({
    mutationFn: (body: Schemas['WorkOrderChange']) =>
      api.patch('/work-orders/{id}', { path: { id }, body }),
    onSuccess: invalidateFieldService,
  });
}

export function useCancelOrder(id: string) {
  return useMutation({
    mutationFn: (body: Schemas['WorkOrderCancellation']) =>
      api.post('/work-orders/{id}/cancel', { path: { id }, body }),
    onSuccess: invalidateFieldService,
  });
}
