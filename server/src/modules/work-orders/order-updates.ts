import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { createFieldProblem, ProblemError } from '../../http/problem.js';
import { toIsoTime } from '../../time/iso-time.js';
import { authorizeOrderUpdate } from '../auth/service-authorization.js';
import type { User } from '../auth/tables.js';
import { attachPhotos, detachPhoto } from '../photos/photo-records.js';
import { completeOrder } from './complete-order.js';
import { commitOrderChange } from './order-changes.js';
import { getOrder } from './order-queries.js';
import { addOrderTimelineEntry, type OrderChangeEvent, saveOrder } from './order-records.js';
import { applyUpdate, getNextStatus } from './order-rules.js';
import type { OrderUpdate, UpdateFlag } from './report-schemas.js';
import type { UpdateReceipt } from './schemas.js';
import { type OrderRow, orderUpdates } from './tables.js';

/** Takes one item of a technician's queue, which may arrive late and more than once. */
export function submitOrderUpdate(
  context: ServerContext,
  user: User,
  orderId: string,
  input: OrderUpdate,
): UpdateReceipt {
  const order = authorizeOrderUpdate(context, user, orderId);
  const repeatedUpdate = findRepeatedUpdate(context, user, orderId, input.id);
  const flag = repeatedUpdate ? repeatedUpdate.flag : getUpdateFlag(order, user);
  if (!repeatedUpdate) {
    assertChecklistItem(order, input);
    const update = clampOccurrenceTime(input, order.createdAt, context.clock.now());
    commitOrderChange(context, () => {
      storeUpdate(context, user, orderId, update, flag);
      return flag ? { order, change: 'flagged_work' } : applyToOrder(context, order, update);
    });
  }
  const isReadable = order.technicianId === user.id;
  return { id: input.id, flag, order: isReadable ? getOrder(context, user, orderId) : null };
}

function getUpdateFlag(order: OrderRow, user: User): UpdateFlag | null {
  if (order.technicianId !== user.id) return 'reassigned';
  return order.status === 'cancelled' ? 'cancelled' : null;
}

function findRepeatedUpdate({ database }: ServerContext, user: User, orderId: string, id: string) {
  const update = database.select().from(orderUpdates).where(eq(orderUpdates.clientId, id)).get();
  if (update && (update.orderId !== orderId || update.technicianId !== user.id)) {
    throw new ProblemError('client_id_in_use', `id ${id} belongs to another order update`);
  }
  return update;
}

function assertChecklistItem({ report, type }: OrderRow, update: OrderUpdate): void {
  if (update.type !== 'checklist' || report.checklist.some(({ item }) => item === update.item))
    return;
  const message = `item ${update.item} is not in the checklist of this ${type} order`;
  throw createFieldProblem('item', message);
}

/** A phone's clock can be wrong, which is no reason to refuse the work. */
function clampOccurrenceTime(update: OrderUpdate, earliestTime: number, now: number): OrderUpdate {
  const time = Math.min(Math.max(Date.parse(update.occurredAt), earliestTime), now);
  return { ...update, occurredAt: toIsoTime(time) };
}

function storeUpdate(
  context: ServerContext,
  user: User,
  orderId: string,
  content: OrderUpdate,
  flag: UpdateFlag | null,
): void {
  if (content.type === 'add_photo') {
    attachPhotos(context, user, [content.photoKey], { requestId: null, orderId });
  }
  const receivedAt = context.clock.now();
  context.database
    .insert(orderUpdates)
    .values({ clientId: content.id, orderId, technicianId: user.id, flag, content, receivedAt })
    .run();
}

function applyToOrder(
  context: ServerContext,
  order: OrderRow,
  update: OrderUpdate,
): OrderChangeEvent {
  const status = getNextStatus(order.status, order.report, update);
  const report = applyUpdate(order.report, update);
  const savedOrder = saveOrder(context.database, order.id, { status, report });
  if (update.type === 'remove_photo' && order.report.photoKeys.includes(update.photoKey)) {
    detachPhoto(context, order.id, update.photoKey);
  }
  if (status === order.status) return { order: savedOrder, change: 'progress' };

  const ts = Date.parse(update.occurredAt);
  addOrderTimelineEntry(context, savedOrder, { type: status, ts });
  return {
    order: status === 'completed' ? completeOrder(context, savedOrder, ts) : savedOrder,
    change: status,
  };
}
