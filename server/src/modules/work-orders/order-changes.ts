import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import type { LocalizedText } from '../notifications/localized-text.js';
import { listDispatcherIds } from '../organizations/dispatchers.js';
import {
  sendServiceNotifications,
  type ServiceNotification,
} from '../repairs/service-notifications.js';
import { findStation } from '../stations/station-queries.js';
import type { StationRow } from '../stations/tables.js';
import { getOrderTexts } from './notification-texts.js';
import type { OrderChangeEvent } from './order-records.js';

/** Commits `work` together with its notifications, then emits the event that it returns. */
export function commitOrderChange(context: ServerContext, work: () => OrderChangeEvent): void {
  const committedEvent = runTransaction(context.database, () => {
    const event = work();
    notifyOrderChange(context, event);
    return event;
  });
  context.domainEvents.emit('work-order.changed', committedEvent);
}

/** Call it in the transaction that makes the change. */
export function notifyOrderChange(context: ServerContext, event: OrderChangeEvent): void {
  const station = findStation(context.database, event.order.stationId);
  if (!station) return;
  sendServiceNotifications(context, station, getOrderNotifications(context, station, event));
}

function getOrderNotifications(
  context: ServerContext,
  station: StationRow,
  { order, change, previousTechnicianId }: OrderChangeEvent,
): ServiceNotification[] {
  const { id: orderId, requestId, followUpRequestId, technicianId } = order;
  const texts = getOrderTexts(order);
  const target = { screen: 'order', orderId } as const;
  const toOwner = (body: LocalizedText): ServiceNotification => ({
    userIds: [station.ownerId],
    body,
    target: requestId ? { screen: 'request', requestId } : target,
  });
  const toTechnician = (body: LocalizedText) => ({ userIds: [technicianId], body, target });
  const toDispatchers = (body: LocalizedText) => ({
    userIds: listDispatcherIds(context, station.serviceOrganizationId),
    body,
    target,
  });

  switch (change) {
    case 'assigned':
      return [toTechnician(texts.received), toOwner(texts.planned)];
    case 'reassigned':
      return [
        toTechnician(texts.received),
        { userIds: [previousTechnicianId], body: texts.removed, target },
      ];
    case 'edited':
      return [toTechnician(texts.edited)];
    case 'unassigned':
      return [toDispatchers(texts.unassigned)];
    case 'en_route':
    case 'on_site':
      return [toOwner(texts[change])];
    case 'cancelled':
      return [toTechnician(texts.cancelled), toOwner(texts.cancelled)];
    case 'completed':
      return [
        toOwner(texts.completed),
        followUpRequestId
          ? {
              ...toDispatchers(texts.followUp),
              target: { screen: 'request', requestId: followUpRequestId },
            }
          : toDispatchers(texts.completed),
      ];
    case 'flagged_work':
      // A queue delivers many updates at once, and one notification covers them.
      return [{ ...toDispatchers(texts.flagged), id: `flagged-work:${orderId}` }];
    case 'progress':
      return [];
  }
}
