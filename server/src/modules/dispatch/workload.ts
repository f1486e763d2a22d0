import { z } from '@hono/zod-openapi';
import { and, count, eq, isNull, lte, min, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { createPage, type Page, type PageQuery, parseCursor } from '../../http/pagination.js';
import { authorizeOrganization } from '../auth/authorization.js';
import { type User, users } from '../auth/tables.js';
import { workOrders } from '../work-orders/tables.js';
import { countWhere } from './board.js';
import type { Workload } from './schemas.js';

const sortKeySchema = z.tuple([z.string(), z.string()]);

/** The organization's technicians by name, each with their open orders counted. */
export function listWorkloads(
  { database, clock }: ServerContext,
  user: User,
  query: PageQuery,
): Page<Workload> {
  const organizationId = authorizeOrganization(user);
  const cursor = parseCursor(query.cursor, sortKeySchema);
  const { id, displayName, phone } = users;
  const rows = database
    .select({
      id,
      displayName,
      phone,
      openOrderCount: count(workOrders.id),
      overdueOrderCount: countWhere(lte(workOrders.overdueAt, clock.now())),
      nextDueDate: min(workOrders.dueDate),
    })
    .from(users)
    .leftJoin(workOrders, and(eq(workOrders.technicianId, id), isNull(workOrders.closedAt)))
    .where(
      and(
        eq(users.orgId, organizationId),
        eq(users.role, 'technician'),
        cursor && sql`(${displayName}, ${id}) > (${cursor[0]}, ${cursor[1]})`,
      ),
    )
    .groupBy(displayName, id)
    .orderBy(displayName, id)
    .limit(query.limit + 1)
    .all();
  return createPage(rows, query.limit, row => [row.displayName, row.id]);
}
