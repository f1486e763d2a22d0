import { z } from '@hono/zod-openapi';
import {
  and,
  asc,
  count,
  desc,
  eq,
  isNull,
  lte,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { createPage, parseCursor } from '../../http/pagination.js';
import { authorizeOrganization } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { repairRequests } from '../repairs/tables.js';
import { workOrders } from '../work-orders/tables.js';
import { type BoardKey, loadBoardItems } from './board-items.js';
import type { Board, BoardCounts, BoardQuery } from './schemas.js';

const sortKeySchema = z.tuple([z.number(), z.string()]);

const getCountQueries = definePreparedQuery(database => ({
  countRequests: database
    .select({ total: count(), critical: countWhere(eq(repairRequests.severity, 'critical')) })
    .from(repairRequests)
    .where(whereRequestOpen(sql.placeholder('organizationId')))
    .prepare(),
  countOrders: database
    .select({
      orders: count(),
      critical: countWhere(eq(workOrders.severity, 'critical')),
      overdue: countWhere(lte(workOrders.overdueAt, sql.placeholder('now'))),
      unassigned: countWhere(isNull(workOrders.technicianId)),
    })
    .from(workOrders)
    .where(whereOrderOpen(sql.placeholder('organizationId')))
    .prepare(),
}));

/** Requests that await an order or an answer, and open orders, by age. */
export function getBoard(context: ServerContext, user: User, query: BoardQuery): Board {
  const organizationId = authorizeOrganization(user);
  const cursor = parseCursor(query.cursor, sortKeySchema);
  const [sortBy, operator] = query.sort === 'oldest' ? [asc, sql`>`] : [desc, sql`<`];

  function selectSortKeys(table: typeof repairRequests | typeof workOrders, condition?: SQL) {
    const { id, createdAt } = table;
    return context.database
      .select({
        id: sql<string>`${id}`.as('id'),
        createdAt: sql<number>`${createdAt}`.as('created_at'),
        kind: sql<BoardKey['kind']>`${table === workOrders ? 'order' : 'request'}`,
      })
      .from(table)
      .where(
        and(
          condition,
          query.stationId === undefined ? undefined : eq(table.stationId, query.stationId),
          query.filter === 'critical' ? eq(table.severity, 'critical') : undefined,
          cursor && sql`(${createdAt}, ${id}) ${operator} (${cursor[0]}, ${cursor[1]})`,
        ),
      );
  }

  const rows = selectSortKeys(repairRequests, whereRequestListed(organizationId, query))
    .unionAll(
      selectSortKeys(workOrders, whereOrderListed(organizationId, query, context.clock.now())),
    )
    .orderBy(sortBy(sql`created_at`), sortBy(sql`id`))
    .limit(query.limit + 1)
    .all();
  const page = createPage(rows, query.limit, row => [row.createdAt, row.id]);
  return {
    ...page,
    items: loadBoardItems(context, page.items),
    counts: countItems(context, organizationId),
  };
}

function whereOrderOpen(organizationId: string | Placeholder): SQL | undefined {
  return and(eq(workOrders.organizationId, organizationId), isNull(workOrders.closedAt));
}

export function countWhere(condition: SQL): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`;
}

function whereRequestOpen(organizationId: string | Placeholder): SQL | undefined {
  return and(eq(repairRequests.organizationId, organizationId), eq(repairRequests.status, 'open'));
}

function whereRequestListed(organizationId: string, { filter, technicianId }: BoardQuery) {
  const isListed = filter === undefined || filter === 'requests' || filter === 'critical';
  return isListed && technicianId === undefined ? whereRequestOpen(organizationId) : sql`0`;
}

function whereOrderListed(
  organizationId: string,
  { filter, technicianId }: BoardQuery,
  now: number,
) {
  if (filter === 'requests') return sql`0`;
  return and(
    whereOrderOpen(organizationId),
    filter === 'overdue' ? lte(workOrders.overdueAt, now) : undefined,
    filter === 'unassigned' ? isNull(workOrders.technicianId) : undefined,
    technicianId === undefined ? undefined : eq(workOrders.technicianId, technicianId),
  );
}

function countItems({ database, clock }: ServerContext, organizationId: string): BoardCounts {
  const { countRequests, countOrders } = getCountQueries(database);
  const parameters = { organizationId, now: clock.now() };
  const requests = countRequests.get(parameters) ?? { total: 0, critical: 0 };
  const orders = countOrders.get(parameters) ?? {
    orders: 0,
    critical: 0,
    overdue: 0,
    unassigned: 0,
  };
  return { ...orders, requests: requests.total, critical: requests.critical + orders.critical };
}
