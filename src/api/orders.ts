import { queryOptions, useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { MINUTE_MS } from '../format/times';
import { useAuthenticationStore } from '../store/authentication';
import { api } from './client';
import { fetchAllPages, flattenPages } from './pages';
import { orderKeys, type WorkOrder } from './orderCache';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

type OrderPages = InfiniteData<Schemas['WorkOrderPage']>;

const MAX_PAGE_SIZE = 100;

/** All of a technician's open orders, complete with their requests. */
export const assignedOrdersQuery = queryOptions({
  queryKey: orderKeys.assigned,
  queryFn: ({ signal }) =>
    fetchAllPages(cursor =>
      api.get('/work-orders', { query: { state: 'open', limit: MAX_PAGE_SIZE, cursor }, signal }),
    ),
  refetchInterval: 5 * MINUTE_MS,
});

export const useAssignedOrders = () => useQuery(assignedOrdersQuery);

/** Outside `orderKeys.all`, because the readings are large and no order update changes them. */
export const getOrderReadingsQuery = (orderId: string) =>
  queryOptions({
    queryKey: ['orderReadings', orderId],
    queryFn: ({ signal }) =>
      api.get('/work-orders/{id}/readings', { path: { id: orderId }, signal }),
    staleTime: 15 * MINUTE_MS,
  });

export const useOrderReadings = (orderId: string) => useQuery(getOrderReadingsQuery(orderId));

export function useClosedOrders() {
  return useInfiniteQuery({
    queryKey: orderKeys.closed,
    queryFn: ({ pageParam, signal }) =>
      api.get('/work-orders', { query: { state: 'closed', cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

function findClosedOrder(orderId: string): WorkOrder | undefined {
  const closedPages = queryClient.getQueryData<OrderPages>(orderKeys.closed);
  return closedPages && flattenPages(closedPages).find(order => order.id === orderId);
}

export const refetchOrders = () => queryClient.invalidateQueries({ queryKey: orderKeys.all });

/** The order as the server last reported it. A technician's open order comes from the saved list. */
export function useOrder(orderId: string) {
  const isTechnician = useAuthenticationStore(state => state.user?.role === 'technician');
  const assigned = useQuery({
    ...assignedOrdersQuery,
    enabled: isTechnician,
    select: orders => orders.find(order => order.id === orderId),
  });
  const detail = useQuery<WorkOrder | undefined>({
    queryKey: orderKeys.detail(orderId),
    queryFn: ({ signal }) => api.get('/work-orders/{id}', { path: { id: orderId }, signal }),
    initialData: () => findClosedOrder(orderId),
    initialDataUpdatedAt: () => queryClient.getQueryState(orderKeys.closed)?.dataUpdatedAt,
  });
  return assigned.data ? assigned : detail;
}
