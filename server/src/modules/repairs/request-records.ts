import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { definePreparedQuery, inJsonArray } from '../../database/prepared-query.js';
import { toIsoTime } from '../../time/iso-time.js';
import { getUtcOffsetMinutes } from '../../time/time-zones.js';
import { findEvent } from '../events/event-queries.js';
import type { Event } from '../events/schemas.js';
import { stations, units } from '../stations/tables.js';
import { workOrders } from '../work-orders/tables.js';
import type { RepairRequest } from './schemas.js';
import { repairRequests, type RequestRow } from './tables.js';

const getRequestsQuery = definePreparedQuery(database =>
  database
    .select({
      request: repairRequests,
      stationName: stations.name,
      stationTimeZone: stations.timeZone,
      unitName: units.name,
    })
    .from(repairRequests)
    .innerJoin(stations, eq(stations.id, repairRequests.stationId))
    .leftJoin(units, eq(units.id, repairRequests.unitId))
    .where(inJsonArray(repairRequests.id, 'requestIds'))
    .prepare(),
);

/** The caller has authorized the requests. */
export function loadRequests(database: Database, requestIds: string[]): Map<string, RepairRequest> {
  const rows = getRequestsQuery(database).all({ requestIds: JSON.stringify(requestIds) });
  return new Map(
    rows.map(row => {
      const { id, eventId } = row.request;
      return [id, toRequest(row, (eventId && findEvent(database, eventId)) || null)];
    }),
  );
}

export function findRequest(
  database: Database,
  condition: SQL | undefined,
): RequestRow | undefined {
  return database.select().from(repairRequests).where(condition).get();
}

export function saveRequest(
  database: Database,
  requestId: string,
  changes: Partial<RequestRow>,
): void {
  database.update(repairRequests).set(changes).where(eq(repairRequests.id, requestId)).run();
}

export function listOpenOrders({ database }: ServerContext, requestId: string) {
  const { id, stationId, technicianId } = workOrders;
  return database
    .select({ id, stationId, technicianId })
    .from(workOrders)
    .where(and(eq(workOrders.requestId, requestId), isNull(workOrders.closedAt)))
    .all();
}

export function hasOpenOrder(context: ServerContext, requestId: string): boolean {
  return listOpenOrders(context, requestId).length > 0;
}

function toRequest(
  row: { request: RequestRow } & Pick<
    RepairRequest,
    'stationName' | 'stationTimeZone' | 'unitName'
  >,
  event: Event | null,
): RepairRequest {
  const { request, stationName, stationTimeZone, unitName } = row;
  return {
    id: request.id,
    stationId: request.stationId,
    stationName,
    stationTimeZone,
    utcOffsetMinutes: getUtcOffsetMinutes(request.createdAt, stationTimeZone),
    unitId: request.unitId,
    unitName,
    eventId: request.eventId,
    event,
    kind: request.kind,
    status: request.status,
    outcome: request.outcome,
    severity: request.severity,
    note: request.note,
    photoKeys: request.photoKeys,
    diagnosis: request.diagnosis,
    failedItems: request.failedItems,
    createdAt: toIsoTime(request.createdAt),
    closedAt: toIsoTime(request.closedAt),
  };
}
