import { randomUUID } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import { type Database, runAfterCommit, runTransaction } from '../../database/database.js';
import type { Clock } from '../../time/clock.js';
import { toIsoTime } from '../../time/iso-time.js';
import type { RealtimeHub } from '../realtime/realtime-hub.js';
import type { PushSender } from './push-sender.js';
import { type NotificationRow, notifications, pushClients } from './tables.js';

/** Stores each notification, and sends it to those of the user's phones that are connected. */
export function createStoredPushSender(
  database: Database,
  clock: Clock,
  realtime: RealtimeHub,
): PushSender {
  return {
    send(userId, level, title, body, options = {}) {
      const { id = randomUUID(), category = 'alarm', target, groupId, authorId } = options;
      const notification = storeNotification(database, {
        userId,
        id,
        groupId,
        authorId,
        stationId: target && 'stationId' in target ? target.stationId : null,
        level,
        category,
        title,
        body,
        target,
        createdAt: clock.now(),
      });
      if (!notification) return;
      const clients = database.select().from(pushClients).where(eq(pushClients.userId, userId));
      for (const { tokenHash } of clients.all()) {
        runAfterCommit(database, () => publishNotification(realtime, tokenHash, notification));
      }
    },
  };
}

export function publishNotification(
  realtime: RealtimeHub,
  tokenHash: string,
  { id, groupId, level, category, title, body, target, createdAt }: NotificationRow,
): void {
  const notification = { id, groupId, level, category, title, body, target };
  realtime.publish(
    { tokenHash },
    {
      type: 'notification.new',
      notification: { ...notification, createdAt: toIsoTime(createdAt) },
    },
  );
}

/** Returns undefined when the user already has a notification with this id. */
function storeNotification(database: Database, values: typeof notifications.$inferInsert) {
  return runTransaction(database, () => {
    const [row] = database
      .insert(notifications)
      .values(values)
      .onConflictDoNothing()
      .returning()
      .all();
    if (row?.groupId) {
      const { userId, groupId, id } = notifications;
      database
        .delete(notifications)
        .where(and(eq(userId, row.userId), eq(groupId, row.groupId), ne(id, row.id)))
        .run();
    }
    return row;
  });
}
