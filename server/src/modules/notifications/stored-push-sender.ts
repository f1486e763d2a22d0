import { randomUUID } from 'node:crypto';
import { and, eq, ne, sql } from 'drizzle-orm';
import { type Database, runAfterCommit, runTransaction } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import type { Clock } from '../../time/clock.js';
import { toIsoTime } from '../../time/iso-time.js';
import type { RealtimeHub } from '../realtime/realtime-hub.js';
import type { PushSender } from './push-sender.js';
import { type NotificationRow, notifications, pushClients } from './tables.js';

const getQueries = definePreparedQuery(database => ({
  insertNotification: database
    .insert(notifications)
    .values({
      userId: sql.placeholder('userId'),
      id: sql.placeholder('id'),
      groupId: sql.placeholder('groupId'),
      authorId: sql.placeholder('authorId'),
      stationId: sql.placeholder('stationId'),
      level: sql.placeholder('level'),
      category: sql.placeholder('category'),
      title: sql.placeholder('title'),
      body: sql.placeholder('body'),
      target: sql.placeholder('target'),
      createdAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing()
    .returning()
    .prepare(),
  selectClients: database
    .select()
    .from(pushClients)
    .where(eq(pushClients.userId, sql.placeholder('userId')))
    .prepare(),
}));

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
      for (const { tokenHash } of getQueries(database).selectClients.all({ userId })) {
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
    const [row] = getQueries(database).insertNotification.all(values);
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
