import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { toIsoTime } from '../../time/iso-time.js';
import { listEvents } from '../events/event-queries.js';
import type { Event } from '../events/schemas.js';
import { events } from '../events/tables.js';
import { stations, units } from '../stations/tables.js';
import { workOrders } from '../work-orders/tables.js';
import type { RepairRequest } from './schemas.js';
import { repairRequests, type RequestRow } from './tables.js';

/** Reads the requests in two queries, however many they are. The caller has authorized them. */
export function loadRequests(database: Database, requestIds: string[]): Map<string, RepairRequest> {
  if (requestIds.length === 0) return new Map();
  const rows = database
    .select({
      request: repairRequests,
      stationName: stations.name,
      stationTimeZone: stations.timeZone,
      unitName: units.name,
    })
    .from(repairRequests)
    .innerJoin(stations, eq(stations.id, repairRequests.stationId))
    .leftJoin(units, eq(units.id, repairRequests.unitId))
    .where(inArray(repairRequests.id, requestIds))
    .all();
  const eventIds = rows.flatMap(({ request }) => request.eventId ?? []);
  const alarms = listEvents(database, inArray(events.id, eventIds), {
    limit: eventIds.length,
  }).items;
  const alarmsById = new Map<string | null, Event>(alarms.map(alarm => [alarm.id, alarm]));
  return new Map(
    rows.map(row => [row.request.id, toRequest(row, alarmsById.get(row.request.eventId) ?? null)]),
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

export function hasOpenOrder({ database }: ServerContext, requestId: string): boolean {
  const order = database
    .select({ id: workOrders.id })
    .from(workOrders)
    .where(and(eq(workOrders.requestId, requestId), isNull(workOrders.closedAt)))
    .get();
  return order !== undefined;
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
    unitId: request.unitId,
    unitName,
    eventId: request.eventId,
    event,
    kind: request.kind,
    status: request.status,
    severity: request.severity,
    note: request.note,
    photoKeys: request.photoKeys,
    diagnosis: request.diagnosis,
    failedItems: request.failedItems,
    createdAt: toIsoTime(request.createdAt),
    closedAt: toIsoTime(request.closedAt),
  };
}
