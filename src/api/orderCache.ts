import { queryClient } from './queryClient';
import type { Schemas } from './types';

export type WorkOrder = Schemas['WorkOrder'];

export const orderKeys = {
  all: ['work-order'],
  assigned: ['work-order', 'assigned'],
  closed: ['work-order', 'closed'],
  detail: (orderId: string) => ['work-order', 'detail', orderId],
} as const;

export const isOrderOpen = ({ status }: Pick<WorkOrder, 'status'>) =>
  status !== 'completed' && status !== 'cancelled';

/** Stores the server's answer to an update. `order` is null when it belongs to someone else now. */
export function storeOrder(orderId: string, order: WorkOrder | null): void {
  // A fetch in flight may have read the order before the update.
  const wasFetching = queryClient.isFetching({ queryKey: orderKeys.all }) > 0;
  void queryClient.cancelQueries({ queryKey: orderKeys.all });
  if (order) queryClient.setQueryData(orderKeys.detail(orderId), order);
  queryClient.setQueryData<WorkOrder[]>(orderKeys.assigned, orders =>
    orders?.flatMap(listed => (listed.id === orderId ? (order ?? []) : listed)),
  );
  if (wasFetching || !order || !isOrderOpen(order)) {
    void queryClient.invalidateQueries({ queryKey: orderKeys.all });
  }
}
