import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { definePreparedQuery, inJsonArray } from '../../database/prepared-query.js';
import { toIsoTime } from '../../time/iso-time.js';
import { users } from '../auth/tables.js';
import { loadRequests } from '../repairs/request-records.js';
import type { RepairRequest } from '../repairs/schemas.js';
import { stations, units } from '../stations/tables.js';
import { isOverdue } from '../work-orders/order-rules.js';
import { workOrders } from '../work-orders/tables.js';
import type { BoardItem } from './schemas.js';

export interface BoardKey {
  kind: 'request' | 'order';
  id: string;
}

const getOrdersQuery = definePreparedQuery(prepareOrdersQuery);

export function loadBoardItems(context: ServerContext, keys: BoardKey[]): BoardItem[] {
  const getIds = (kind: BoardKey['kind']) => keys.flatMap(key => (key.kind === kind ? key.id : []));
  const orderRows = getOrdersQuery(context.database).all({
    orderIds: JSON.stringify(getIds('order')),
  });
  const requests = loadRequests(context.database, [
    ...getIds('request'),
    ...orderRows.flatMap(row => row.requestId ?? []),
  ]);
  const orderItems = new Map<string, BoardItem>(
    orderRows.map(({ order, technician, requestId, createdAt, overdueAt, ...item }) => [
      order.id,
      {
        ...item,
        id: order.id,
        createdAt: toIsoTime(createdAt),
        request: (requestId && requests.get(requestId)) || null,
        order: {
          ...order,
          technician,
          overdue: isOverdue({ overdueAt, closedAt: null }, context.clock.now()),
        },
      },
    ]),
  );
  return keys.flatMap(({ kind, id }) => {
    const request = requests.get(id);
    return (kind === 'order' ? orderItems.get(id) : request && toRequestItem(request)) ?? [];
  });
}

function toRequestItem(request: RepairRequest): BoardItem {
  const { id, stationId, stationName, stationTimeZone, unitName, severity, createdAt } = request;
  return {
    id,
    stationId,
    stationName,
    stationTimeZone,
    unitName,
    severity,
    createdAt,
    request,
    order: null,
  };
}

function prepareOrdersQuery(database: Database) {
  const { id, type, status, dueDate, stationId, requestId, severity, createdAt, overdueAt } =
    workOrders;
  return database
    .select({
      order: { id, type, status, dueDate },
      technician: { id: users.id, displayName: users.displayName },
      stationId,
      stationName: stations.name,
      stationTimeZone: stations.timeZone,
      unitName: units.name,
      requestId,
      severity,
      createdAt,
      overdueAt,
    })
    .from(workOrders)
    .innerJoin(stations, eq(stations.id, stationId))
    .leftJoin(units, eq(units.id, workOrders.unitId))
    .leftJoin(users, eq(users.id, workOrders.technicianId))
    .where(inJsonArray(id, 'orderIds'))
    .prepare();
}
