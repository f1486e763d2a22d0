import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context.js';
import { sharePhotos } from '../photos/photo-records.js';
import { hasOpenOrder, saveRequest } from '../repairs/request-records.js';
import { repairRequests } from '../repairs/tables.js';
import { addTimelineEntry } from '../repairs/timeline.js';
import { saveOrder } from './order-records.js';
import type { OrderRow } from './tables.js';

/** Closes the order, and its request if this was the last open order. Call it in a transaction. */
export function completeOrder(
  context: ServerContext,
  order: OrderRow,
  completedAt: number,
): OrderRow {
  const savedOrder = saveOrder(context.database, order.id, {
    closedAt: completedAt,
    followUpRequestId: openFollowUpRequest(context, order),
  });
  const { requestId } = order;
  if (requestId !== null && !hasOpenOrder(context, requestId)) {
    saveRequest(context.database, requestId, {
      status: 'closed',
      outcome: 'completed',
      closedAt: context.clock.now(),
    });
    addTimelineEntry(context, { requestId, type: 'closed' });
  }
  return savedOrder;
}

/** One request covers all failed checks. Returns null when none failed. */
function openFollowUpRequest(context: ServerContext, order: OrderRow): string | null {
  const { checklist, notes, photoKeys } = order.report;
  const failedItems = checklist.filter(({ ok }) => ok === false).map(({ item }) => item);
  if (failedItems.length === 0) return null;
  const requestId = randomUUID();
  context.database
    .insert(repairRequests)
    .values({
      id: requestId,
      stationId: order.stationId,
      organizationId: order.organizationId,
      unitId: order.unitId,
      kind: 'repair',
      status: 'open',
      severity: order.severity === 'critical' ? 'critical' : 'warning',
      note: notes,
      photoKeys,
      failedItems,
      createdAt: context.clock.now(),
    })
    .run();
  sharePhotos(context, photoKeys, requestId);
  addTimelineEntry(context, {
    requestId,
    type: 'created',
    orderId: order.id,
    personId: order.technicianId,
  });
  return requestId;
}
