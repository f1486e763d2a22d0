import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { notifications } from './tables.js';

/** A phone that has not received the notification `id` yet no longer gets it. */
export function recallNotification(
  { database }: ServerContext,
  id: string,
  userIds: string[],
): void {
  database
    .delete(notifications)
    .where(and(inArray(notifications.userId, userIds), eq(notifications.id, id)))
    .run();
}

/** A member's notifications quote the organization's orders, chats and news. A lock override stays. */
export function recallMemberNotifications({ database }: ServerContext, userId: string): void {
  database
    .delete(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.level, 'info'),
        inArray(notifications.category, ['order', 'chat', 'news']),
      ),
    )
    .run();
}
