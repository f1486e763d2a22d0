import { z } from '@hono/zod-openapi';
import { and, asc, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { createPage, type Page, parseCursor } from '../../http/pagination.js';
import { authorizeRequest, whereRequestReadable } from '../auth/service-authorization.js';
import { type User, users } from '../auth/tables.js';
import { stations } from '../stations/tables.js';
import { isOverdue } from '../work-orders/order-rules.js';
import { workOrders } from '../work-orders/tables.js';
import { findRequestReadings } from './request-readings.js';
import { loadRequests } from './request-records.js';
import type { RepairRequest, RequestDetail, RequestQuery } from './schemas.js';
import { repairRequests } from './tables.js';
import { getTimeline } from './timeline.js';

const sortKeySchema = z.tuple([z.number(), z.string()]);

export function getRequest(context: ServerContext, user: User, requestId: string): RequestDetail {
  const { database } = context;
  const { stationId } = authorizeRequest(context, user, requestId);
  const request = loadRequests(database, [requestId]).get(requestId);
  const ownership = database
    .select({
      ownerId: users.id,
      owner: { displayName: users.displayName, phone: users.phone, email: users.email },
    })
    .from(stations)
    .innerJoin(users, eq(users.id, stations.ownerId))
    .where(eq(stations.id, stationId))
    .get();
  if (!request || !ownership)
    throw new Error(`Repair request ${requestId} has no station or owner`);
  return {
    ...request,
    ...ownership,
    readings: findRequestReadings(context, requestId),
    timeline: getTimeline(context, requestId),
    orders: listRequestOrders(context, requestId),
  };
}

/** Newest first. */
export function listRequests(
  { database }: ServerContext,
  user: User,
  query: RequestQuery,
): Page<RepairRequest> {
  const cursor = parseCursor(query.cursor, sortKeySchema);
  const { id, createdAt, status } = repairRequests;
  const rows = database
    .select({ id, createdAt })
    .from(repairRequests)
    .innerJoin(stations, eq(stations.id, repairRequests.stationId))
    .where(
      and(
        whereRequestReadable(user),
        whereInScope(user, query),
        query.status &&
          inArray(status, query.status === 'active' ? ['open', 'assigned'] : [query.status]),
        cursor && sql`(${createdAt}, ${id}) < (${cursor[0]}, ${cursor[1]})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(query.limit + 1)
    .all();
  const page = createPage(rows, query.limit, row => [row.createdAt, row.id]);
  const requestIds = page.items.map(row => row.id);
  const requests = loadRequests(database, requestIds);
  return { ...page, items: requestIds.flatMap(requestId => requests.get(requestId) ?? []) };
}

/** Without a narrower filter, a dispatcher's list is read from the organization's index. */
function whereInScope(user: User, { stationId, eventId }: RequestQuery): SQL | undefined {
  const filter = and(
    stationId === undefined ? undefined : eq(repairRequests.stationId, stationId),
    eventId === undefined ? undefined : eq(repairRequests.eventId, eventId),
  );
  return (
    filter ?? (user.orgId === null ? undefined : eq(repairRequests.organizationId, user.orgId))
  );
}

function listRequestOrders({ database, clock }: ServerContext, requestId: string) {
  return database
    .select({ order: workOrders, technician: { id: users.id, displayName: users.displayName } })
    .from(workOrders)
    .leftJoin(users, eq(users.id, workOrders.technicianId))
    .where(eq(workOrders.requestId, requestId))
    .orderBy(asc(workOrders.createdAt))
    .all()
    .map(({ order, technician }) => ({
      ...order.report,
      id: order.id,
      type: order.type,
      status: order.status,
      technician,
      dueDate: order.dueDate,
      overdue: isOverdue(order, clock.now()),
      followUpRequestId: order.followUpRequestId,
    }));
}
