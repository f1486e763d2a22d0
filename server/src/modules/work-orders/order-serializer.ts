import { and, asc, eq, isNotNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { definePreparedQuery, inJsonArray } from '../../database/prepared-query.js';
import { toIsoTime } from '../../time/iso-time.js';
import { users } from '../auth/tables.js';
import { loadRequests } from '../repairs/request-records.js';
import type { RepairRequest } from '../repairs/schemas.js';
import { stations, units } from '../stations/tables.js';
import { applyUpdate, createEmptyReport, isOverdue } from './order-rules.js';
import type { FlaggedWork, WorkOrder } from './schemas.js';
import { type OrderRow, orderUpdates, workOrders } from './tables.js';

const owners = alias(users, 'owners');

const getOrdersQuery = definePreparedQuery(prepareOrdersQuery);
const getFlaggedUpdatesQuery = definePreparedQuery(prepareFlaggedUpdatesQuery);

type JoinedOrderRow = ReturnType<ReturnType<typeof prepareOrdersQuery>['all']>[number];
type FlaggedUpdateRows = ReturnType<ReturnType<typeof prepareFlaggedUpdatesQuery>['all']>;

/** The result is sorted like `orderIds`. The caller has authorized them. */
export function loadOrders({ database, clock }: ServerContext, orderIds: string[]): WorkOrder[] {
  const parameters = { orderIds: JSON.stringify(orderIds) };
  const rows = getOrdersQuery(database)
    .all(parameters)
    .sort((a, b) => orderIds.indexOf(a.order.id) - orderIds.indexOf(b.order.id));
  const requests = loadRequests(
    database,
    rows.flatMap(({ order }) => order.requestId ?? []),
  );
  const flaggedUpdates = getFlaggedUpdatesQuery(database).all(parameters);

  return rows.map(row => {
    const { id, requestId, organizationId } = row.order;
    // A previous organization's technician must not follow what becomes of the request.
    const isServed = organizationId === row.serviceOrganizationId;
    const request = (isServed && requestId && requests.get(requestId)) || null;
    const updates = flaggedUpdates.filter(update => update.orderId === id);
    return toWorkOrder(row, request, groupFlaggedWork(row.order, updates), clock.now());
  });
}

function prepareOrdersQuery(database: Database) {
  const { name, lat, lon, timeZone } = stations;
  return database
    .select({
      order: workOrders,
      station: { name, lat, lon, timeZone },
      owner: { displayName: owners.displayName, phone: owners.phone, email: owners.email },
      serviceOrganizationId: stations.serviceOrganizationId,
      unitName: units.name,
      technician: { id: users.id, displayName: users.displayName },
    })
    .from(workOrders)
    .innerJoin(stations, eq(stations.id, workOrders.stationId))
    .innerJoin(owners, eq(owners.id, stations.ownerId))
    .leftJoin(units, eq(units.id, workOrders.unitId))
    .leftJoin(users, eq(users.id, workOrders.technicianId))
    .where(inJsonArray(workOrders.id, 'orderIds'))
    .prepare();
}

function prepareFlaggedUpdatesQuery(database: Database) {
  const { orderId, flag, content } = orderUpdates;
  return database
    .select({
      orderId,
      flag,
      content,
      technician: { id: users.id, displayName: users.displayName },
    })
    .from(orderUpdates)
    .leftJoin(users, eq(users.id, orderUpdates.technicianId))
    .where(and(inJsonArray(orderId, 'orderIds'), isNotNull(flag)))
    .orderBy(asc(orderUpdates.sequence))
    .prepare();
}

/** One report for each technician and flag. */
function groupFlaggedWork(order: OrderRow, updates: FlaggedUpdateRows): FlaggedWork[] {
  const workByKey = new Map<string, FlaggedWork>();
  for (const { flag, technician, content } of updates) {
    if (flag === null) continue;
    const key = `${flag}:${technician?.id}`;
    const report = workByKey.get(key) ?? createEmptyReport(order.type);
    workByKey.set(key, { ...applyUpdate(report, content), flag, technician });
  }
  return [...workByKey.values()];
}

function toWorkOrder(
  { order, station, owner, unitName, technician }: JoinedOrderRow,
  request: RepairRequest | null,
  flaggedWork: FlaggedWork[],
  now: number,
): WorkOrder {
  return {
    id: order.id,
    type: order.type,
    status: order.status,
    severity: order.severity,
    stationId: order.stationId,
    station,
    owner: order.closedAt === null ? owner : null,
    unitId: order.unitId,
    unitName,
    requestId: order.requestId,
    request,
    diagnosis: request ? request.diagnosis : order.diagnosis,
    technicianId: order.technicianId,
    technician,
    dueDate: order.dueDate,
    overdueAt: toIsoTime(order.overdueAt),
    overdue: isOverdue(order, now),
    createdAt: toIsoTime(order.createdAt),
    closedAt: toIsoTime(order.closedAt),
    cancellation: order.cancellationCause && {
      cause: order.cancellationCause,
      note: order.cancellationNote,
    },
    followUpRequestId: order.followUpRequestId,
    flaggedWork,
    ...order.report,
  };
}
