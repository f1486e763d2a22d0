import { inArray, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { DAY_MS, MINUTE_MS } from '../../time/durations.js';
import { isBackfilledEvent, isFleetOutageEvent } from '../events/event-codes.js';
import { findStation } from '../stations/station-queries.js';
import { startEscalationRunner } from './escalation-runner.js';
import { createEscalation, postponeEscalation } from './escalations.js';
import { notifyOwner } from './event-notifications.js';
import { connectPushClient, recordReceipt } from './push-clients.js';
import { notifications } from './tables.js';

const RETENTION_MS = 7 * DAY_MS;
const PRUNE_INTERVAL_MS = 5 * MINUTE_MS;
const PRUNE_BATCH_SIZE = 5000;

export function startNotifications(context: ServerContext): () => Promise<void> {
  const { clock, database, domainEvents } = context;
  const runner = startEscalationRunner(context);

  // This listener runs in the event's transaction, so a crash stores all of it or none.
  domainEvents.on('event.created', event => {
    if (event.level === 'info' || isBackfilledEvent(event)) return;
    const ownerId = findStation(database, event.stationId)?.ownerId;
    if (ownerId === undefined) return;
    if (event.level === 'critical' && !isFleetOutageEvent(event)) {
      createEscalation(context, ownerId, event.id);
      runner.reschedule();
    }
    notifyOwner(context, ownerId, event.id);
  });

  domainEvents.on('push-client.connected', ({ session, pushClientId }) =>
    connectPushClient(context, session, pushClientId),
  );
  domainEvents.on('notification.confirmed', ({ session, id, displayed }) =>
    runTransaction(database, () => {
      recordReceipt(context, session, id);
      if (displayed) postponeEscalation(context, session.user.id, id);
    }),
  );

  const cancelPruning = clock.setInterval(() => pruneNotifications(context), PRUNE_INTERVAL_MS);
  return () => {
    cancelPruning();
    return runner.stop();
  };
}

function pruneNotifications({ clock, database }: ServerContext): void {
  const expired = database
    .select({ sequence: notifications.sequence })
    .from(notifications)
    .where(lte(notifications.createdAt, clock.now() - RETENTION_MS))
    .limit(PRUNE_BATCH_SIZE);
  database.delete(notifications).where(inArray(notifications.sequence, expired)).run();
}
