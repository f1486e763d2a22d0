import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import type { DomainEventPayloads } from '../../domain-events.js';
import type { LocalizedText } from '../notifications/localized-text.js';
import { listDispatcherIds } from '../organizations/dispatchers.js';
import { findStation } from '../stations/station-queries.js';
import type { StationRow } from '../stations/tables.js';
import { findRequest, listOpenOrders } from './request-records.js';
import { sendServiceNotifications, type ServiceNotification } from './service-notifications.js';
import { repairRequests, type RequestRow } from './tables.js';

type RequestChangeEvent = DomainEventPayloads['repair-request.changed'];

/** They name no person, because a stored notification can outlive an account. */
const REQUEST_TEXTS = {
  amended: { en: 'The owner added to a request.', zh: '业主补充了申请内容。' },
  diagnosed: { en: 'A remote diagnosis is ready to read.', zh: '远程诊断已出，请查看。' },
  closed: { en: 'The request was closed without a visit.', zh: '申请已关闭，无需上门。' },
} satisfies Record<string, LocalizedText>;

const KIND_NAMES = {
  repair: { en: 'repair request', zh: '报修' },
  diagnosis: { en: 'diagnosis request', zh: '诊断申请' },
} satisfies Record<RequestRow['kind'], LocalizedText>;

const SEVERITY_PREFIXES = {
  critical: { en: 'Critical: new', zh: '严重：' },
  warning: { en: 'Warning: new', zh: '警告：' },
  info: { en: 'New', zh: '' },
} satisfies Record<NonNullable<RequestRow['severity']>, LocalizedText>;

function describeNewRequest({ kind, severity }: RequestRow): LocalizedText {
  const prefix = SEVERITY_PREFIXES[severity ?? 'info'];
  const name = KIND_NAMES[kind];
  return { en: `${prefix.en} ${name.en}.`, zh: `${prefix.zh}有新的${name.zh}。` };
}

/** Commits `work` together with its notifications, then emits `event`. */
export function commitRequestChange(
  context: ServerContext,
  event: RequestChangeEvent,
  work: () => void,
): void {
  runTransaction(context.database, () => {
    work();
    notifyRequestChange(context, event);
  });
  context.domainEvents.emit('repair-request.changed', event);
}

/** Call it in the transaction that makes the change. */
export function notifyRequestChange(context: ServerContext, event: RequestChangeEvent): void {
  const request = findRequest(context.database, eq(repairRequests.id, event.requestId));
  const station = request && findStation(context.database, request.stationId);
  if (!station) return;
  const notifications = getRequestNotifications(context, station, request, event);
  sendServiceNotifications(context, station, notifications);
}

function getRequestNotifications(
  context: ServerContext,
  station: StationRow,
  request: RequestRow,
  { requestId, change, actorId }: RequestChangeEvent,
): ServiceNotification[] {
  const target = { screen: 'request', requestId } as const;
  const dispatcherIds = listDispatcherIds(context, station.serviceOrganizationId);
  switch (change) {
    case 'created':
    case 'transferred':
      return [{ userIds: dispatcherIds, body: describeNewRequest(request), target }];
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
