import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import type { DomainEventPayloads } from '../../domain-events.js';
import { users } from '../auth/tables.js';
import type { LocalizedText } from '../notifications/localized-text.js';
import { notifyUser } from '../notifications/notify-user.js';
import type { NotificationTarget } from '../notifications/schemas.js';
import { findRequest } from '../repairs/request-records.js';
import { repairRequests } from '../repairs/tables.js';
import { findStation } from '../stations/station-queries.js';
import type { StationRow } from '../stations/tables.js';
import type { OrderChangeEvent } from '../work-orders/order-records.js';
import { workOrders } from '../work-orders/tables.js';
import { getOrderTexts, REQUEST_TEXTS } from './notification-texts.js';

interface Message {
  userIds: (string | null | undefined)[];
  body: LocalizedText;
  target: NotificationTarget;
  /** Defaults to a new id. */
  id?: string;
}

export function registerServiceNotifications(context: ServerContext): void {
  const { database, domainEvents } = context;

  domainEvents.on('work-order.changed', event => {
    const station = findStation(database, event.order.stationId);
    if (station) sendMessages(context, station, getOrderMessages(context, station, event));
  });
  domainEvents.on('repair-request.changed', event => {
    const request = findRequest(database, eq(repairRequests.id, event.requestId));
    const station = request && findStation(database, request.stationId);
    if (!station) return;
    sendMessages(context, station, getRequestMessages(context, station, request.kind, event));
  });
}

function getRequestMessages(
  context: ServerContext,
  station: StationRow,
  kind: 'repair' | 'diagnosis',
  { requestId, change, actorId }: DomainEventPayloads['repair-request.changed'],
): Message[] {
  const target = { screen: 'request', requestId } as const;
  const dispatcherIds = listDispatcherIds(context, station);
  switch (change) {
    case 'created':
    case 'transferred':
      return [{ userIds: dispatcherIds, body: REQUEST_TEXTS[kind], target }];
    case 'amended':
      return [{ userIds: dispatcherIds, body: REQUEST_TEXTS.amended, target }];
    case 'closed': {
      const userIds = actorId === station.ownerId ? dispatcherIds : [station.ownerId];
      return [{ userIds, body: REQUEST_TEXTS.closed, target }];
    }
    case 'diagnosed':
      return [
        { userIds: [station.ownerId], body: REQUEST_TEXTS.diagnosed, target },
        ...listOpenOrders(context, requestId).map(({ id, technicianId }) => ({
          userIds: [technicianId],
          body: REQUEST_TEXTS.diagnosed,
          target: { screen: 'order', orderId: id } as const,
        })),
      ];
  }
}

function getOrderMessages(
  context: ServerContext,
  station: StationRow,
  { order, change, previousTechnicianId }: OrderChangeEvent,
): Message[] {
  const { id: orderId, requestId, followUpRequestId, technicianId } = order;
  const texts = getOrderTexts(order);
  const target = { screen: 'order', orderId } as const;
  const toOwner = (body: LocalizedText): Message => ({
    userIds: [station.ownerId],
    body,
    target: requestId ? { screen: 'request', requestId } : target,
  });
  const toTechnician = (body: LocalizedText) => ({ userIds: [technicianId], body, target });
  const toDispatchers = (body: LocalizedText) => ({
    userIds: listDispatcherIds(context, station),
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
              ...toDispatchers(REQUEST_TEXTS.followUp),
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

function sendMessages(context: ServerContext, station: StationRow, messages: Message[]): void {
  if (messages.length === 0) return;
  runTransaction(context.database, () => {
    for (const { userIds, id = randomUUID(), body, target } of messages) {
      for (const userId of userIds.flatMap(value => value ?? [])) {
        notifyUser(context, {
          userId,
          id,
          groupId: Object.values(target).join(':'),
          level: 'info',
          category: 'order',
          target,
          title: station.name,
          body,
        });
      }
    }
  });
}

function listDispatcherIds({ database }: ServerContext, { serviceOrganizationId }: StationRow) {
  if (serviceOrganizationId === null) return [];
  return database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.orgId, serviceOrganizationId), eq(users.role, 'dispatcher')))
    .all()
    .map(user => user.id);
}

function listOpenOrders({ database }: ServerContext, requestId: string) {
  return database
    .select({ id: workOrders.id, technicianId: workOrders.technicianId })
    .from(workOrders)
    .where(and(eq(workOrders.requestId, requestId), isNull(workOrders.closedAt)))
    .all();
}
