import { and, eq, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { HOUR_MS } from '../../time/durations.js';
import { findUser } from '../auth/users.js';
import { findEvent } from '../events/event-queries.js';
import type { Event } from '../events/schemas.js';
import {
  countAttempts,
  findBlockedUntil,
  type RateLimit,
  recordAttempt,
} from '../rate-limits/rate-limits.js';
import { findEscalationChannel } from './escalation-channel.js';
import { createEscalationMessage } from './escalation-message.js';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  CONFIRMATION_TIMEOUT_MS,
  type EscalationChanges,
  getChangesAfterFailure,
  getChangesAfterSuccess,
} from './escalation-rules.js';
import { getPreferences } from './preferences.js';
import { type EscalationRow, escalations } from './tables.js';

const MESSAGE_LIMIT: RateLimit = { name: 'escalation', maxAttempts: 10, windowMs: HOUR_MS };

interface DueAlarm {
  escalation: EscalationRow;
  event: Event;
}

export function createEscalation(context: ServerContext, userId: string, eventId: string): void {
  const createdAt = context.clock.now();
  context.database
    .insert(escalations)
    .values({ eventId, userId, createdAt, dueAt: createdAt + CONFIRMATION_TIMEOUT_MS })
    .run();
}

/** A phone has displayed the alarm, so only a missing acknowledgement can escalate it. */
export function postponeEscalation(context: ServerContext, userId: string, eventId: string): void {
  const { dueAt, createdAt } = escalations;
  context.database
    .update(escalations)
    .set({ dueAt: sql`max(${dueAt}, ${createdAt} + ${ACKNOWLEDGEMENT_TIMEOUT_MS})` })
    .where(and(eq(escalations.eventId, eventId), eq(escalations.userId, userId)))
    .run();
}

/** Sends the user's due alarms in one message. Afterwards none of them is due. */
export async function escalateDueAlarms(context: ServerContext, userId: string): Promise<void> {
  const { clock, database, logger } = context;
  const alarms = collectDueAlarms(context, userId);
  if (alarms.length === 0) return;
  const updateAlarms = (getChanges: (alarm: DueAlarm) => EscalationChanges) =>
    runTransaction(database, () => {
      for (const alarm of alarms) applyChanges(context, alarm.escalation, getChanges(alarm));
    });

  const user = findUser(context, userId);
  const channel = user && findEscalationChannel(context, user);
  if (!channel || !getPreferences(context, userId).escalationEnabled) {
    return updateAlarms(() => null);
  }
  const blockedUntil = findBlockedUntil(context, MESSAGE_LIMIT, userId);
  if (blockedUntil !== undefined) return updateAlarms(() => ({ dueAt: blockedUntil }));

  const messageCount = countAttempts(context, MESSAGE_LIMIT, userId) + 1;
  const events = alarms.map(alarm => alarm.event);
  try {
    await channel.send(
      createEscalationMessage(events, user, messageCount === MESSAGE_LIMIT.maxAttempts),
    );
  } catch (error) {
    logger.warn({ err: error, userId, channel: channel.kind }, 'Escalation message failed');
    return updateAlarms(({ escalation }) => getChangesAfterFailure(escalation, clock.now()));
  }
  // Recorded after the send: a crash between the two repeats a message instead of losing one.
  runTransaction(database, () => {
    recordAttempt(context, MESSAGE_LIMIT, userId);
    updateAlarms(({ escalation, event }) =>
      getChangesAfterSuccess(escalation, event.active, clock.now()),
    );
  });
}

/** Ends the escalations that are no longer needed, and returns the others. */
function collectDueAlarms(context: ServerContext, userId: string): DueAlarm[] {
  const { clock, database } = context;
  const dueEscalations = database
    .select()
    .from(escalations)
    .where(and(eq(escalations.userId, userId), lte(escalations.dueAt, clock.now())))
    .all();
  return runTransaction(database, () =>
    dueEscalations.flatMap(escalation => {
      const event = findEvent(database, escalation.eventId);
      if (event?.ackAt === null && (event.active || escalation.sentCount === 0)) {
        return { escalation, event };
      }
      applyChanges(context, escalation, null);
      return [];
    }),
  );
}

function applyChanges(
  { database }: ServerContext,
  { eventId }: EscalationRow,
  changes: EscalationChanges,
): void {
  const condition = eq(escalations.eventId, eventId);
  if (changes === null) database.delete(escalations).where(condition).run();
  else database.update(escalations).set(changes).where(condition).run();
}
