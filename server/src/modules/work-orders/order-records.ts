import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { hasOpenOrder, saveRequest } from '../repairs/request-records.js';
import { addTimelineEntry, type TimelineEntryInput } from '../repairs/timeline.js';
import { createEmptyReport } from './order-rules.js';
import type { OrderStatus } from './report-schemas.js';
import { orderAssignments, type OrderRow, orderUpdates, workOrders } from './tables.js';

/** The payload of the domain event `work-order.changed`. */
export interface OrderChangeEvent {
  /** The order after the change. */
  order: OrderRow;
  change: OrderStatus | 'reassigned' | 'unassigned' | 'edited' | 'progress' | 'flagged_work';
  /** The technician who lost the order, for `reassigned` and `unassigned`. */
  previousTechnicianId?: string | null;
}

export function saveOrder(
  database: Database,
  orderId: string,
  changes: Partial<OrderRow>,
): OrderRow {
  return database
    .update(workOrders)
    .set(changes)
    .where(eq(workOrders.id, orderId))
    .returning()
    .get();
}

export function addOrderTimelineEntry(
  context: ServerContext,
  { id, requestId, technicianId }: OrderRow,
  entry: Pick<TimelineEntryInput, 'type' | 'ts' | 'personId'>,
): void {
  if (requestId === null) return;
  addTimelineEntry(context, { requestId, orderId: id, personId: technicianId, ...entry });
}

export function recordAssignment(database: Database, orderId: string, technicianId: string): void {
  database.insert(orderAssignments).values({ orderId, technicianId }).onConflictDoNothing().run();
}

/** The report starts empty: nobody should rely on a check, such as isolation, that another person made. */
export function replaceTechnician(
  context: ServerContext,
  order: OrderRow,
  technicianId: string | null,
): OrderRow {
  const { database } = context;
  database
    .update(orderUpdates)
    .set({ flag: 'reassigned' })
    .where(and(eq(orderUpdates.orderId, order.id), isNull(orderUpdates.flag)))
    .run();
  if (technicianId !== null) recordAssignment(database, order.id, technicianId);
  const report = createEmptyReport(order.type);
  const savedOrder = saveOrder(database, order.id, { technicianId, status: 'assigned', report });
  addOrderTimelineEntry(context, savedOrder, { type: technicianId ? 'reassigned' : 'unassigned' });
  return savedOrder;
}

/** Reopens the order's request, unless another order still serves it. */
export function markOrderCancelled(
  context: ServerContext,
  orderId: string,
  cancellation: Pick<OrderRow, 'cancellationCause' | 'cancellationNote'>,
  actorId: string | null,
): OrderRow {
  const { database, clock } = context;
  const order = saveOrder(database, orderId, {
    ...cancellation,
    status: 'cancelled',
    closedAt: clock.now(),
  });
  addOrderTimelineEntry(context, order, { type: 'cancelled', personId: actorId });
  if (order.requestId !== null && !hasOpenOrder(context, order.requestId)) {
    saveRequest(database, order.requestId, { status: 'open' });
  }
  return order;
}
