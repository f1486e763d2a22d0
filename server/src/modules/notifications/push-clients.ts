import { and, desc, eq, gte, notExists, or, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import type { Session } from '../auth/tokens.js';
import { findUser, updateUser } from '../auth/users.js';
import { isDeliveryAllowed } from './delivery-rules.js';
import { getPreferences } from './preferences.js';
import { publishNotification } from './stored-push-sender.js';
import { notificationReceipts, notifications, type PushClientRow, pushClients } from './tables.js';

/** Android shows about this many notifications per app, and drops the rest. */
const MAX_REPLAY_COUNT = 40;

/** Registers the phone, and sends it what it has not confirmed, oldest first. */
export function connectPushClient(
  context: ServerContext,
  session: Session,
  pushClientId: string,
): void {
  const client = registerPushClient(context, session, pushClientId);
  const preferences = getPreferences(context, client.userId);
  const timeZone = findUser(context, client.userId)?.timeZone ?? session.user.timeZone;
  const pending = listPendingNotifications(context, client)
    // A phone that reconnects during quiet hours must not ring for an earlier warning.
    .filter(row => isDeliveryAllowed(row, preferences, timeZone, context.clock.now()))
    .sort((a, b) => Number(b.level === 'critical') - Number(a.level === 'critical'))
    .slice(0, MAX_REPLAY_COUNT)
    .sort((a, b) => a.sequence - b.sequence);
  for (const row of pending) publishNotification(context.realtime, client.tokenHash, row);
}

export function recordReceipt({ database }: ServerContext, session: Session, id: string): void {
  const notification = database
    .select({ sequence: notifications.sequence })
    .from(notifications)
    .where(and(eq(notifications.userId, session.user.id), eq(notifications.id, id)))
    .get();
  if (!notification) return;
  database
    .insert(notificationReceipts)
    .values({ sequence: notification.sequence, tokenHash: session.tokenHash })
    .onConflictDoNothing()
    .run();
}

/** A reconnect writes nothing. The user's `pushClientId` names the phone that registered last. */
function registerPushClient(
  context: ServerContext,
  { user, tokenHash }: Session,
  pushClientId: string,
): PushClientRow {
  const { database, clock } = context;
  const known = database
    .select()
    .from(pushClients)
    .where(eq(pushClients.tokenHash, tokenHash))
    .get();
  if (known?.pushClientId === pushClientId) return known;
  return runTransaction(database, () => {
    updateUser(context, user.id, { pushClientId });
    return database
      .insert(pushClients)
      .values({ tokenHash, userId: user.id, pushClientId, createdAt: clock.now() })
      .onConflictDoUpdate({ target: pushClients.tokenHash, set: { pushClientId } })
      .returning()
      .get();
  });
}

/** Newest first. From before its registration, a phone gets only what no phone has confirmed. */
function listPendingNotifications({ database }: ServerContext, client: PushClientRow) {
  const hasNoReceipt = (condition?: SQL) =>
    notExists(
      database
        .select()
        .from(notificationReceipts)
        .where(and(eq(notificationReceipts.sequence, notifications.sequence), condition)),
    );
  return database
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, client.userId),
        hasNoReceipt(eq(notificationReceipts.tokenHash, client.tokenHash)),
        or(gte(notifications.createdAt, client.createdAt), hasNoReceipt()),
      ),
    )
    .orderBy(desc(notifications.sequence))
    .all();
}
