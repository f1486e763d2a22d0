import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context.js';
import type { LocalizedText } from '../notifications/localized-text.js';
import { notifyUser } from '../notifications/notify-user.js';
import type { NotificationTarget } from '../notifications/schemas.js';
import type { StationRow } from '../stations/tables.js';

export interface ServiceNotification {
  userIds: (string | null | undefined)[];
  body: LocalizedText;
  target: NotificationTarget;
  /** Defaults to a new id. */
  id?: string;
}

export function sendServiceNotifications(
  context: ServerContext,
  station: StationRow,
  notifications: ServiceNotification[],
): void {
  for (const { userIds, id = randomUUID(), body, target } of notifications) {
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
}
