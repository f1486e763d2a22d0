import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { users } from '../auth/tables.js';
import { notifyRequestChange } from '../repairs/request-changes.js';
import { repairRequests } from '../repairs/tables.js';
import { addTimelineEntry } from '../repairs/timeline.js';
import { findStation } from '../stations/station-queries.js';
import { type StationRow, stations } from '../stations/tables.js';
import { commitOrderChange, notifyOrderChange } from '../work-orders/order-changes.js';
import { markOrderCancelled, replaceTechnician, saveOrder } from '../work-orders/order-records.js';
import { getOverdueTime } from '../work-orders/order-rules.js';
import { type OrderRow, workOrders } from '../work-orders/tables.js';

/** Keeps open work consistent with who serves a station and who works for an organization. */
export function registerReconciliation(context: ServerContext): void {
  context.domainEvents.on('access.changed', ({ userId }) => releaseOrders(context, userId));
  context.domainEvents.on('station.changed', ({ stationId }) =>
    reconcileStation(context, stationId),
  );

  // A crash can separate a change from its listener.
  releaseOrders(context);
  const staleRequests = context.database
    .selectDistinct({ stationId: stations.id })
    .from(repairRequests)
    .innerJoin(stations, eq(stations.id, repairRequests.stationId))
    .where(ne(repairRequests.organizationId, stations.serviceOrganizationId));
  const staleOrders = context.database
    .selectDistinct({ stationId: stations.id })
    .from(workOrders)
    .innerJoin(stations, eq(stations.id, workOrders.stationId))
    .where(
      and(
        isNull(workOrders.closedAt),
        ne(workOrders.organizationId, stations.serviceOrganizationId),
      ),
    );
  for (const { stationId } of staleRequests.union(staleOrders).all())
    reconcileStation(context, stationId);
}

/** The open orders of technicians who left stay on the board, for a dispatcher to reassign. */
function releaseOrders(context: ServerContext, technicianId?: string): void {
  const rows = context.database
    .select({ order: workOrders })
    .from(workOrders)
    .innerJoin(users, eq(users.id, workOrders.technicianId))
    .where(
      and(
        technicianId === undefined ? undefined : eq(workOrders.technicianId, technicianId),
        isNull(workOrders.closedAt),
        sql`${users.orgId} is not ${workOrders.organizationId}`,
      ),
    )
    .all();
  for (const { order } of rows) {
    commitOrderChange(context, () => ({
      order: replaceTechnician(context, order, null),
      change: 'unassigned',
      previousTechnicianId: order.technicianId,
    }));
  }
}

function reconcileStation(context: ServerContext, stationId: string): void {
  const { database, domainEvents } = context;
  const station = findStation(database, stationId);
  if (!station) return;
  const { cancelledOrders, requestIds } = runTransaction(database, () => ({
    cancelledOrders: reconcileOpenOrders(context, station),
    requestIds: transferRequests(context, station),
  }));
  for (const order of cancelledOrders) {
    domainEvents.emit('work-order.changed', { order, change: 'cancelled' });
  }
  for (const requestId of requestIds) {
    domainEvents.emit('repair-request.changed', { requestId, change: 'transferred' });
  }
}

/** Cancels and returns the orders of a previous organization. The others follow the time zone. */
function reconcileOpenOrders(context: ServerContext, station: StationRow): OrderRow[] {
  const openOrders = context.database
    .select()
    .from(workOrders)
    .where(and(eq(workOrders.stationId, station.id), isNull(workOrders.closedAt)))
    .all();
  const cancellation = {
    cancellationCause: 'service_organization_changed',
    cancellationNote: '',
  } as const;
  const cancelledOrders = [];
  for (const { id, organizationId, dueDate } of openOrders) {
    if (organizationId === station.serviceOrganizationId) {
      saveOrder(context.database, id, { overdueAt: getOverdueTime(dueDate, station.timeZone) });
    } else {
      const order = markOrderCancelled(context, id, cancellation, null);
      notifyOrderChange(context, { order, change: 'cancelled' });
      cancelledOrders.push(order);
    }
  }
  return cancelledOrders;
}

/** Requests are the station's history, so all of them move. Returns the ids of the open ones. */
function transferRequests(context: ServerContext, station: StationRow): string[] {
  const organizationId = station.serviceOrganizationId;
  if (organizationId === null) return [];
  const requestIds = context.database
    .update(repairRequests)
    .set({ organizationId })
    .where(
      and(
        eq(repairRequests.stationId, station.id),
        ne(repairRequests.organizationId, organizationId),
      ),
    )
    .returning()
    .all()
    .flatMap(({ id, closedAt }) => (closedAt === null ? id : []));
  for (const requestId of requestIds) {
    addTimelineEntry(context, { requestId, type: 'transferred', personId: station.ownerId });
    notifyRequestChange(context, { requestId, change: 'transferred' });
  }
  return requestIds;
}
