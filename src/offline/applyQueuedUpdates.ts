import { isOrderOpen, type WorkOrder } from '../api/orderCache';
import { isUnsent, type OrderUpdate, type QueueItem } from './queueItems';

/** Idempotent, because a fetched order can already contain an update whose response was lost. */
function applyUpdate(order: WorkOrder, update: OrderUpdate): WorkOrder {
  switch (update.type) {
    case 'start_trip':
      if (order.status !== 'assigned') return order;
      return { ...order, status: 'en_route', tripStartedAt: update.occurredAt };
    case 'arrive':
      return {
        ...order,
        status: 'on_site',
        arrivedAt: update.occurredAt,
        arriveLat: update.location?.lat ?? null,
        arriveLon: update.location?.lon ?? null,
        arriveAccuracyM: update.location?.accuracyM ?? null,
      };
    case 'checklist':
      return {
        ...order,
        checklist: order.checklist.map(entry =>
          entry.item === update.item ? { ...entry, ok: update.ok } : entry,
        ),
      };
    case 'reading': {
      const { code, value } = update;
      const readings = order.readings.filter(reading => reading.code !== code);
      return { ...order, readings: value === null ? readings : [...readings, { code, value }] };
    }
    case 'add_photo':
      return { ...order, photoKeys: [...new Set([...order.photoKeys, update.photoKey])] };
    case 'remove_photo':
      return { ...order, photoKeys: order.photoKeys.filter(key => key !== update.photoKey) };
    case 'note':
      return { ...order, notes: update.notes };
    case 'complete':
      return {
        ...order,
        status: 'completed',
        notes: update.notes ?? order.notes,
        completedAt: update.occurredAt,
        closedAt: update.occurredAt,
      };
  }
}

export function listUnsentUpdates(orderId: string, items: QueueItem[]): OrderUpdate[] {
  return items.flatMap(item =>
    item.kind === 'orderUpdate' && item.orderId === orderId && isUnsent(item) && !item.refusal
      ? [item.body]
      : [],
  );
}

/** The order as the server will have it once the queue is sent. A closed order no longer changes. */
export function applyQueuedUpdates(order: WorkOrder, items: QueueItem[]): WorkOrder {
  return isOrderOpen(order) ? listUnsentUpdates(order.id, items).reduce(applyUpdate, order) : order;
}
