import { queryOptions, useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { MINUTE_MS } from '../format/times';
import { useAuthenticationStore } from '../store/authentication';
import { api } from './client';
import { orderKeys, type WorkOrder } from './orderCache';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

type OrderPages = InfiniteData<Schemas['WorkOrderPage']>;

const MAX_PAGE_SIZE = 100;

async function fetchAssignedOrders(signal: AbortSignal): Promise<WorkOrder[]> {
  const orders: WorkOrder[] = [];
  let cursor: string | undefined;
  do {
    const query = { state: 'open', limit: MAX_PAGE_SIZE, cursor } as const;
    const page = await api.get('/work-orders', { query, signal });
    orders.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return orders;
}

/** All of a technician's open orders, complete with their requests. */
export const assignedOrdersQuery = queryOptions({
  queryKey: orderKeys.assigned,
  queryFn: ({ signal }) => fetchAssignedOrders(signal),
  refetchInterval: 5 * MINUTE_MS,
});

export const useAssignedOrders = () => useQuery(assignedOrdersQuery);

const flattenPages = ({ pages }: OrderPages) => pages.flatMap(page => page.items);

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
