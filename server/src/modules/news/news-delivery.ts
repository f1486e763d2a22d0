import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { union } from 'drizzle-orm/sqlite-core';
import type { ServerContext } from '../../context.js';
import { runTransaction, runWithoutSync } from '../../database/database.js';
import type { CancelTimer } from '../../time/clock.js';
import { MINUTE_MS } from '../../time/durations.js';
import { users } from '../auth/tables.js';
import { notifyUser } from '../notifications/notify-user.js';
import { recallNotification } from '../notifications/recall-notifications.js';
import { type Organization, organizations } from '../organizations/tables.js';
import { stations } from '../stations/tables.js';
import { newsDeliveries, newsItems, type NewsRow } from './tables.js';

export const NOTIFICATION_BATCH_SIZE = 10;
const BATCH_INTERVAL_MS = 10;
const REFRESH_BATCH_SIZE = 200;
const RETRY_DELAY_MS = MINUTE_MS;

/** Announces changes in small batches, so that a large audience never blocks the event loop. */
export function startNewsDelivery(context: ServerContext): CancelTimer {
  let cancelTimer: CancelTimer | undefined;

  function scheduleBatch(delayMs: number): void {
    cancelTimer ??= context.clock.setTimeout(runBatch, delayMs);
  }

  function runBatch(): void {
    cancelTimer = undefined;
    try {
      if (deliverBatch(context)) scheduleBatch(BATCH_INTERVAL_MS);
    } catch (error) {
      context.logger.error({ err: error }, 'News delivery batch failed');
      scheduleBatch(RETRY_DELAY_MS);
    }
  }

  context.domainEvents.on('news.changed', () => scheduleBatch(0));
  runBatch();
  return () => cancelTimer?.();
}

/** Returns false when no delivery is pending. */
function deliverBatch(context: ServerContext): boolean {
  const { database, realtime } = context;
  const pending = database
    .select({ delivery: newsDeliveries, item: newsItems, organization: organizations })
    .from(newsDeliveries)
    .innerJoin(newsItems, eq(newsItems.id, newsDeliveries.newsId))
    .innerJoin(organizations, eq(organizations.id, newsItems.organizationId))
    // Refreshes are quick, so they do not wait behind a long notification run.
    .orderBy(newsDeliveries.shouldNotify, newsDeliveries.sequence)
    .limit(1)
    .get();
  if (!pending) return false;

  const { delivery, item, organization } = pending;
  const shouldNotify = delivery.shouldNotify && item.withdrawnAt === null;
  const batchSize = shouldNotify ? NOTIFICATION_BATCH_SIZE : REFRESH_BATCH_SIZE;
  const userIds = listReaderIds(context, organization, delivery.lastUserId, batchSize);
  // A batch that a power loss undoes is repeated, so it does not wait for an fsync.
  runWithoutSync(database, () =>
    runTransaction(database, () => {
      if (shouldNotify) notifyReaders(context, item, userIds);
      if (item.withdrawnAt !== null) recallNotification(context, getNotificationId(item), userIds);
      saveProgress(context, delivery.sequence, userIds[batchSize - 1]);
    }),
  );
  for (const userId of userIds) {
    realtime.publishToUser(userId, { type: 'resource.changed', resource: 'news', id: item.id });
  }
  return true;
}

/** `lastUserId` is undefined after the last batch. */
function saveProgress({ database }: ServerContext, sequence: number, lastUserId?: string): void {
  const isDelivery = eq(newsDeliveries.sequence, sequence);
  if (lastUserId) database.update(newsDeliveries).set({ lastUserId }).where(isDelivery).run();
  else database.delete(newsDeliveries).where(isDelivery).run();
}

function getNotificationId({ id }: NewsRow): string {
  return `news:${id}`;
}

function notifyReaders(context: ServerContext, item: NewsRow, userIds: string[]): void {
  for (const userId of userIds.filter(id => id !== item.authorId)) {
    notifyUser(context, {
      userId,
      id: getNotificationId(item),
      level: 'info',
      category: 'news',
      target: { screen: 'news', newsId: item.id },
      title: item.title,
      body: item.body,
    });
  }
}

/** The inverse of `whereNewsReadable`: the next `limit` readers after `lastUserId`. */
function listReaderIds(
  { database }: ServerContext,
  organization: Organization,
  lastUserId: string,
  limit: number,
): string[] {
  const selectUsers = database.select({ id: users.id }).from(users);
  const isRemaining = gt(users.id, lastUserId);
  if (organization.isDefault) {
    const everyone = selectUsers.where(and(isNotNull(users.role), isRemaining));
    return everyone
      .orderBy(users.id)
      .limit(limit)
      .all()
      .map(user => user.id);
  }
  const staff = selectUsers.where(and(eq(users.orgId, organization.id), isRemaining));
  const customers = database
    .select({ id: stations.ownerId })
    .from(stations)
    .where(
      and(eq(stations.serviceOrganizationId, organization.id), gt(stations.ownerId, lastUserId)),
    );
  return union(staff, customers)
    .orderBy(users.id)
    .limit(limit)
    .all()
    .map(user => user.id);
}
