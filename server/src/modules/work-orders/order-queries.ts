import { z } from '@hono/zod-openapi';
import { and, asc, desc, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { createPage, type Page, parseCursor } from '../../http/pagination.js';
import { authorizeOrder, whereOrderReadable } from '../auth/service-authorization.js';
import type { User } from '../auth/tables.js';
import type { ReadingsAround } from '../events/readings-schemas.js';
import { findRequestReadings } from '../repairs/request-readings.js';
import { stations } from '../stations/tables.js';
import { loadOrders } from './order-serializer.js';
import type { OrderQuery, WorkOrder } from './schemas.js';
import { workOrders } from './tables.js';

/** An open order sorts by its `dueDate`, a string; a closed one by its `closedAt`, a number. */
const sortKeySchema = z.tuple([z.union([z.string(), z.number()]), z.string()]);

export function getOrder(context: ServerContext, user: User, orderId: string): WorkOrder {
  authorizeOrder(context, user, orderId);
  const [order] = loadOrders(context, [orderId]);
  if (!order) throw new Error(`Work order ${orderId} has no station or owner`);
  return order;
}

/** The readings of the order's request, for as long as the order shows that request. */
export function findOrderReadings(
  context: ServerContext,
  user: User,
  orderId: string,
): ReadingsAround | null {
  const { request } = getOrder(context, user, orderId);
  return request && findRequestReadings(context, request.id);
}

/** Open orders by due date, then closed ones, most recent first. */
export function listOrders(context: ServerContext, user: User, query: OrderQuery): Page<WorkOrder> {
  const cursor = parseCursor(query.cursor, sortKeySchema);
  const isPastOpenOrders = typeof cursor?.[0] === 'number';
  const { id, dueDate, closedAt } = workOrders;

  function selectSortKeys(condition: SQL | undefined, sortOrder: SQL[], limit: number) {
    return context.database
      .select({ id, sortValue: sql<string | number>`coalesce(${closedAt}, ${dueDate})` })
      .from(workOrders)
      .innerJoin(stations, eq(stations.id, workOrders.stationId))
      .where(and(whereOrderReadable(user), whereInScope(user, query), condition))
      .orderBy(...sortOrder)
      .limit(limit)
      .all();
  }

  const rows = [];
  if (query.state !== 'closed' && !isPastOpenOrders) {
    const afterCursor = cursor && sql`(${dueDate}, ${id}) > (${cursor[0]}, ${cursor[1]})`;
    const condition = and(isNull(closedAt), afterCursor);
    rows.push(...selectSortKeys(condition, [asc(dueDate), asc(id)], query.limit + 1));
  }
  if (query.state !== 'open') {
    const condition = isPastOpenOrders
      ? sql`(${closedAt}, ${id}) < (${cursor[0]}, ${cursor[1]})`
      : isNotNull(closedAt);
    rows.push(
      ...selectSortKeys(condition, [desc(closedAt), desc(id)], query.limit + 1 - rows.length),
    );
  }
  const page = createPage(rows, query.limit, row => [row.sortValue, row.id]);
  const orderIds = page.items.map(row => row.id);
  return { ...page, items: loadOrders(context, orderIds) };
}

/** Without a narrower filter, a dispatcher's list is read from the organization's index. */
function whereInScope(user: User, { stationId, technicianId }: OrderQuery): SQL | undefined {
  const filter = and(
    stationId === undefined ? undefined : eq(workOrders.stationId, stationId),
    technicianId === undefined ? undefined : eq(workOrders.technicianId, technicianId),
  );
  if (filter || user.role !== 'dispatcher' || user.orgId === null) return filter;
  return eq(workOrders.organizationId, user.orgId);
}
