import { randomUUID } from 'node:crypto';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import type { CodedEvent } from './event-codes.js';
import { type EventLevel, type EventRow, events } from './tables.js';

interface EventAttributes {
  stationId: string;
  unitId?: string | null;
  level: EventLevel;
  source: EventRow['source'];
  /** English, for clients that have no translation for `code`. */
  text: string;
  /** Defaults to now. */
  ts?: number;
  /**
   * Makes the event an alarm, active until `clearCondition`. Without it the event is a one-off:
   * active until acknowledged, or never active at level `info`.
   */
  conditionKey?: string;
  /** The station records one event with this key, ever. */
  deduplicationKey?: string;
  /** For a condition that had already ended when the server learned of it. */
  clearedAt?: number;
}

/** A device chooses its own codes, and describes them only in `text`. */
type DeviceEvent = { source: 'device'; code: string; parameters?: never };

export type EventInput = EventAttributes & (CodedEvent | DeviceEvent);

/**
 * Returns undefined, and records nothing, for a known `deduplicationKey` or an active `conditionKey`.
 * The listeners of `event.created` run in its transaction, so that a crash cannot store the event
 * without its notification.
 */
export function recordEvent(context: ServerContext, input: EventInput): EventRow | undefined {
  return runTransaction(context.database, () => {
    const event = insertEvent(context, input);
    if (event) context.domainEvents.emit('event.created', event);
    return event;
  });
}

function insertEvent(context: ServerContext, input: EventInput): EventRow | undefined {
  const ts = input.ts ?? context.clock.now();
  const isNeverActive = input.level === 'info' && input.conditionKey === undefined;
  const [event] = context.database
    .insert(events)
    .values({
      ...input,
      id: randomUUID(),
      ts,
      parameters: input.parameters ?? {},
      clearedAt: input.clearedAt ?? (isNeverActive ? ts : null),
    })
    .onConflictDoNothing()
    .returning()
    .all();
  return event;
}

/** Returns undefined when the event is not active. */
export function clearEvent(
  context: ServerContext,
  eventId: string,
  clearedAt = context.clock.now(),
) {
  return updateEvent(context, { clearedAt }, [eq(events.id, eventId), isNull(events.clearedAt)]);
}

/** Returns undefined when the condition has no active event. */
export function clearCondition(
  context: ServerContext,
  stationId: string,
  conditionKey: string,
  clearedAt = context.clock.now(),
) {
  return updateEvent(context, { clearedAt }, [
    eq(events.stationId, stationId),
    eq(events.conditionKey, conditionKey),
    isNull(events.clearedAt),
  ]);
}

/** Moves an alarm's start back, when backfilled readings show that it began earlier. */
export function backdateEvent(context: ServerContext, eventId: string, ts: number): void {
  updateEvent(context, { ts }, [eq(events.id, eventId), gt(events.ts, ts)]);
}

/** Keeps the first acknowledgement. It clears a one-off event, but never an alarm. */
export function acknowledgeEvent(
  context: ServerContext,
  event: EventRow,
  userId: string,
): EventRow {
  const ackAt = context.clock.now();
  const clearsEvent = event.conditionKey === null && event.clearedAt === null;
  const changes = { ackBy: userId, ackAt, ...(clearsEvent && { clearedAt: ackAt }) };
  return updateEvent(context, changes, [eq(events.id, event.id), isNull(events.ackAt)]) ?? event;
}

function updateEvent(
  context: ServerContext,
  changes: Partial<EventRow>,
  conditions: SQL[],
): EventRow | undefined {
  const [event] = context.database
    .update(events)
    .set(changes)
    .where(and(...conditions))
    .returning()
    .all();
  if (event) context.domainEvents.emit('event.changed', event);
  return event;
}
