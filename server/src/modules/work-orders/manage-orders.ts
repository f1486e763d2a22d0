import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { authorizeOrganization, authorizeStation, requireRole } from '../auth/authorization.js';
import { authorizeOrder, authorizeRequest } from '../auth/service-authorization.js';
import type { User } from '../auth/tables.js';
import { findUser } from '../auth/users.js';
import { saveDiagnosis } from '../repairs/answer-request.js';
import { assertUnitOfStation } from '../repairs/create-request.js';
import { notifyRequestChange } from '../repairs/request-changes.js';
import { saveRequest } from '../repairs/request-records.js';
import type { RequestRow } from '../repairs/tables.js';
import { commitOrderChange } from './order-changes.js';
import { getOrder } from './order-queries.js';
import {
  addOrderTimelineEntry,
  markOrderCancelled,
  recordAssignment,
  replaceTechnician,
  saveOrder,
} from './order-records.js';
import { createEmptyReport, getOverdueTime } from './order-rules.js';
import type { OrderChange, OrderCreation, WorkOrder } from './schemas.js';
import { type OrderRow, workOrders } from './tables.js';

export function createOrder(context: ServerContext, user: User, input: OrderCreation): WorkOrder {
  const { database } = context;
  const { id = randomUUID(), stationId, type, technicianId, dueDate, diagnosis = '' } = input;
  const station = authorizeStation(context, user, stationId, 'read');
  requireRole(user, 'dispatcher');
  if (isRepeatedOrder(context, id, stationId)) return getOrder(context, user, id);
  const request = input.requestId
    ? getOpenRequest(context, user, input.requestId, stationId)
    : null;
  assertUnitOfStation(context, stationId, input.unitId);
  assertOwnTechnician(context, user, technicianId);

  commitOrderChange(context, () => {
    const order = database
      .insert(workOrders)
      .values({
        id,
        stationId,
        organizationId: authorizeOrganization(user),
        requestId: request?.id,
        unitId: input.unitId ?? request?.unitId,
        technicianId,
        type,
        status: 'assigned',
        severity: request?.severity,
        dueDate,
        overdueAt: getOverdueTime(dueDate, station.timeZone),
        createdAt: context.clock.now(),
        diagnosis: request ? null : diagnosis || null,
        report: createEmptyReport(type),
      })
      .returning()
      .get();
    recordAssignment(database, id, technicianId);
    if (request) {
      saveDiagnosis(context, user, request, diagnosis);
      saveRequest(database, request.id, { status: 'assigned' });
    }
    addOrderTimelineEntry(context, order, { type: 'assigned' });
    return { order, change: 'assigned' };
  });
  return getOrder(context, user, id);
}

export function changeOrder(
  context: ServerContext,
  user: User,
  orderId: string,
  { technicianId, diagnosis, ...input }: OrderChange,
): WorkOrder {
  const { order, station } = authorizeOrder(context, user, orderId);
  requireRole(user, 'dispatcher');
  assertOrderOpen(order);
  const isReassignment = technicianId !== undefined && technicianId !== order.technicianId;
  if (isReassignment) assertOwnTechnician(context, user, technicianId);
  const dueDate = input.dueDate ?? order.dueDate;

  commitOrderChange(context, () => {
    if (isReassignment) replaceTechnician(context, order, technicianId);
    if (diagnosis !== undefined) saveOrderDiagnosis(context, user, order, diagnosis);
    const overdueAt = getOverdueTime(dueDate, station.timeZone);
    const savedOrder = saveOrder(context.database, orderId, { dueDate, overdueAt });
    return isReassignment
      ? { order: savedOrder, change: 'reassigned', previousTechnicianId: order.technicianId }
      : { order: savedOrder, change: 'edited' };
  });
  return getOrder(context, user, orderId);
}

export function cancelOrder(
  context: ServerContext,
  user: User,
  orderId: string,
  note = '',
): WorkOrder {
  const { order } = authorizeOrder(context, user, orderId);
  requireRole(user, 'dispatcher');
  if (order.status !== 'cancelled') {
    assertOrderOpen(order);
    const cancellation = { cancellationCause: 'dispatcher', cancellationNote: note } as const;
    commitOrderChange(context, () => ({
      order: markOrderCancelled(context, orderId, cancellation, user.id),
      change: 'cancelled',
    }));
  }
  return getOrder(context, user, orderId);
}

function saveOrderDiagnosis(
  context: ServerContext,
  user: User,
  order: OrderRow,
  diagnosis: string,
) {
  const { id, requestId } = order;
  if (requestId === null) {
    saveOrder(context.database, id, { diagnosis: diagnosis || null });
  } else if (saveDiagnosis(context, user, authorizeRequest(context, user, requestId), diagnosis)) {
    notifyRequestChange(context, { requestId, change: 'diagnosed', actorId: user.id });
  }
}

function isRepeatedOrder({ database }: ServerContext, orderId: string, stationId: string): boolean {
  const order = database.select().from(workOrders).where(eq(workOrders.id, orderId)).get();
  if (order && order.stationId !== stationId) {
    throw new ProblemError('client_id_in_use', `id ${orderId} belongs to another work order`);
  }
  return order !== undefined;
}

function getOpenRequest(
  context: ServerContext,
  user: User,
  requestId: string,
  stationId: string,
): RequestRow {
  const request = authorizeRequest(context, user, requestId);
  if (request.stationId !== stationId) {
    throw new ProblemError('not_found', `Station ${stationId} has no repair request ${requestId}`);
  }
  if (request.status === 'closed') {
    throw new ProblemError('request_closed', `Repair request ${requestId} is closed`);
  }
  return request;
}

/** An unknown id and another organization's technician get the same answer. */
function assertOwnTechnician(context: ServerContext, dispatcher: User, technicianId: string): void {
  const technician = findUser(context, technicianId);
  if (technician?.role !== 'technician' || technician.orgId !== dispatcher.orgId) {
    throw new ProblemError(
      'technician_not_in_organization',
      `technicianId ${technicianId} is not a technician of the dispatcher's organization`,
    );
  }
}

function assertOrderOpen({ id, status, closedAt }: OrderRow): void {
  if (closedAt === null) return;
  throw new ProblemError('order_closed', `Work order ${id} is ${status}`, { orderStatus: status });
}
