import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { photos } from '../photos/tables.js';
import { repairRequests, type RequestRow } from '../repairs/tables.js';
import { type StationRow, stations } from '../stations/tables.js';
import { orderAssignments, type OrderRow, workOrders } from '../work-orders/tables.js';
import { requireRole, whereOrderAssigned, whereStationReadable } from './authorization.js';
import type { User } from './tables.js';

/** A condition on `stations`. A technician sees a request only as part of an order. */
export function whereRequestReadable(user: User): SQL {
  return user.role === 'technician' ? sql`0` : whereStationReadable(user);
}

/** A condition on `work_orders` joined with `stations`. */
export function whereOrderReadable(user: User): SQL {
  return user.role === 'technician' ? whereOrderAssigned(user) : whereStationReadable(user);
}

export function authorizeRequest(
  context: ServerContext,
  user: User,
  requestId: string,
): RequestRow {
  const request = findReadableRequest(context, user, requestId);
  if (!request) throw new ProblemError('not_found', `Repair request ${requestId} does not exist`);
  return request;
}

export function authorizeOrder(
  context: ServerContext,
  user: User,
  orderId: string,
): { order: OrderRow; station: StationRow } {
  const row = findReadableOrder(context, user, eq(workOrders.id, orderId));
  if (!row) throw new ProblemError('not_found', `Work order ${orderId} does not exist`);
  return row;
}

/** An earlier technician may still deliver queued work, although the order is no longer readable. */
export function authorizeOrderUpdate(
  context: ServerContext,
  user: User,
  orderId: string,
): OrderRow {
  const row = context.database
    .select({ order: workOrders })
    .from(orderAssignments)
    .innerJoin(workOrders, eq(workOrders.id, orderAssignments.orderId))
    .where(and(eq(orderAssignments.technicianId, user.id), eq(orderAssignments.orderId, orderId)))
    .get();
  if (row?.order.organizationId === user.orgId) return row.order;
  const { order } = authorizeOrder(context, user, orderId);
  requireRole(user, 'technician');
  return order;
}

/** A photo is as readable as its request or order. Until it has one, only its uploader reads it. */
export function authorizePhoto(context: ServerContext, user: User, photoId: string): void {
  const photo = context.database.select().from(photos).where(eq(photos.id, photoId)).get();
  const orderCondition =
    photo &&
    or(
      photo.orderId === null ? undefined : eq(workOrders.id, photo.orderId),
      photo.requestId === null
        ? undefined
        : and(
            eq(workOrders.requestId, photo.requestId),
            eq(workOrders.organizationId, stations.serviceOrganizationId),
          ),
    );
  const isReadable =
    (photo?.attachedAt === null && photo.uploaderId === user.id) ||
    (photo?.requestId && findReadableRequest(context, user, photo.requestId)) ||
    (orderCondition && findReadableOrder(context, user, orderCondition));
  if (!isReadable) throw new ProblemError('not_found', `Photo ${photoId} does not exist`);
}

function findReadableRequest({ database }: ServerContext, user: User, requestId: string) {
  return database
    .select({ request: repairRequests })
    .from(repairRequests)
    .innerJoin(stations, eq(stations.id, repairRequests.stationId))
    .where(and(eq(repairRequests.id, requestId), whereRequestReadable(user)))
    .get()?.request;
}

function findReadableOrder({ database }: ServerContext, user: User, condition: SQL) {
  return database
    .select({ order: workOrders, station: stations })
    .from(workOrders)
    .innerJoin(stations, eq(stations.id, workOrders.stationId))
    .where(and(condition, whereOrderReadable(user)))
    .get();
}
