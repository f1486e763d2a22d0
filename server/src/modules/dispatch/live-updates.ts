import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { findRequest, listOpenOrders } from '../repairs/request-records.js';
import { repairRequests } from '../repairs/tables.js';
import { findStation } from '../stations/station-queries.js';
import type { OrderChangeEvent } from '../work-orders/order-records.js';

/** The changes that start or end a technician's access to the station. */
const ACCESS_CHANGES = ['assigned', 'reassigned', 'unassigned', 'completed', 'cancelled'];

/** Messages go to people, not to a station's subscribers, who include other orders' technicians. */
export function registerLiveUpdates(context: ServerContext): void {
  const { database, domainEvents, realtime } = context;

  function publishChange(
    resource: 'repair-request' | 'work-order',
    { id, stationId }: { id: string; stationId: string },
    technicianIds: string[] = [],
  ): void {
    const station = findStation(database, stationId);
    const message = { type: 'resource.changed', resource, stationId, id } as const;
    realtime.publish(
      { userId: station?.ownerId, organizationId: station?.serviceOrganizationId },
      message,
    );
    for (const technicianId of technicianIds) realtime.publishToUser(technicianId, message);
  }

  function publishOrderChange({ order, change, previousTechnicianId }: OrderChangeEvent): void {
    const technicianIds = [order.technicianId, previousTechnicianId].flatMap(id => id ?? []);
    if (ACCESS_CHANGES.includes(change)) {
      for (const userId of technicianIds) domainEvents.emit('access.changed', { userId });
    }
    publishChange('work-order', order, technicianIds);
    for (const id of [order.requestId, order.followUpRequestId]) {
      if (id !== null) publishChange('repair-request', { id, stationId: order.stationId });
    }
  }

  function publishRequestChange({ requestId }: { requestId: string }): void {
    const request = findRequest(database, eq(repairRequests.id, requestId));
    if (request) publishChange('repair-request', request);
    // An order carries its request's note, photos and diagnosis.
    for (const order of listOpenOrders(context, requestId)) {
      publishChange('work-order', order, order.technicianId === null ? [] : [order.technicianId]);
    }
  }

  domainEvents.on('work-order.changed', publishOrderChange);
  domainEvents.on('repair-request.changed', publishRequestChange);
}
