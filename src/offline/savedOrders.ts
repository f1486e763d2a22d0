import { QueryObserver } from '@tanstack/react-query';
import { getDiagnosisQuery } from '../api/diagnosis';
import { orderKeys, type WorkOrder } from '../api/orderCache';
import { assignedOrdersQuery, getOrderReadingsQuery } from '../api/orders';
import { queryClient } from '../api/queryClient';
import { submitDraft } from './orderDrafts';
import { loadPhotoUri } from './photoFiles';
import { createUserStore } from './userStore';

/** A technician's open orders. Unlike the query cache, this copy has no size or age limit. */
export const orderStore = createUserStore<{ orders?: WorkOrder[]; updatedAt?: number }>(
  'assignedOrders',
  1,
  {},
);

export function listSavedPhotoKeys(): string[] {
  const { orders = [] } = orderStore.useStore.getState();
  return orders.flatMap(order => [...(order.request?.photoKeys ?? []), ...order.photoKeys]);
}

async function downloadPhotos(signal: AbortSignal): Promise<void> {
  for (const key of listSavedPhotoKeys()) {
    // A failed download is repeated after the next fetch of the orders.
    if (!signal.aborted) await loadPhotoUri(key, 'full').catch(() => undefined);
  }
}

async function prefetchEvidence(orders: WorkOrder[], signal: AbortSignal): Promise<void> {
  for (const { id, request } of orders) {
    if (request && !signal.aborted) await queryClient.prefetchQuery(getOrderReadingsQuery(id));
    if (request?.eventId && !signal.aborted) {
      await queryClient.prefetchQuery(getDiagnosisQuery(request.eventId));
    }
  }
}

/** Keeps the open orders, their photos, readings and likely causes on the phone, whichever screen shows. Returns a stop function. */
export function startOrderSync(): () => void {
  const controller = new AbortController();
  const { orders, updatedAt } = orderStore.useStore.getState();
  if (orders) queryClient.setQueryData(orderKeys.assigned, orders, { updatedAt });

  const observer = new QueryObserver(queryClient, {
    ...assignedOrdersQuery,
    notifyOnChangeProps: ['data', 'dataUpdatedAt'],
  });
  const unsubscribe = observer.subscribe(({ data, dataUpdatedAt }) => {
    if (!data) return;
    // Text typed for an order that was cancelled or reassigned meanwhile still reaches the server.
    const previousOrders = orderStore.useStore.getState().orders ?? [];
    previousOrders.filter(({ id }) => !data.some(order => order.id === id)).forEach(submitDraft);
    orderStore.write({ orders: data, updatedAt: dataUpdatedAt });
    void downloadPhotos(controller.signal);
    void prefetchEvidence(data, controller.signal);
  });
  return () => {
    controller.abort();
    unsubscribe();
  };
}
