import { and, desc, eq, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { SECOND_MS } from '../../time/durations.js';
import { isBackfilledEvent } from '../events/event-codes.js';
import { backdateEvent, recordEvent } from '../events/event-log.js';
import { type EventRow, events } from '../events/tables.js';
import {
  type Condition,
  CONDITION_PREFIX,
  createEventInput,
  getConditionKey,
} from './conditions.js';

/** Frames older than an hour arrive one a minute. */
export const MAX_BACKFILL_GAP_MS = 90 * SECOND_MS;

/** A period in backfilled readings during which a condition was active. */
export interface Excursion {
  condition: Condition;
  value: number;
  /** A backfilled event of the same condition that lasted until this time is the same excursion. */
  earliestStart: number;
  raisedAt: number;
  /** The reading that cleared it, or the latest one while it lasts. */
  endedAt: number;
  isOpen: boolean;
}

/** Idempotent: an excursion that overlaps a stored event of its condition adds no second one. */
export function logExcursion(
  context: ServerContext,
  stationId: string,
  excursion: Excursion,
): void {
  const { database } = context;
  const { condition, value, earliestStart, raisedAt, endedAt, isOpen } = excursion;
  // Live frames run beside the backfill, and raise an open excursion's alarm up to one duration later.
  const toleranceMs = isOpen ? condition.definition.threshold.durationMs + MAX_BACKFILL_GAP_MS : 0;
  const conditionKey = getConditionKey(condition);
  const latestEvent = findLatestEvent(database, stationId, conditionKey, endedAt + toleranceMs);
  const start = latestEvent && isBackfilledEvent(latestEvent) ? earliestStart : raisedAt;
  if (!latestEvent || (latestEvent.clearedAt ?? Infinity) < start) {
    const input = createEventInput(stationId, condition, value, true);
    const event = recordEvent(context, { ...input, ts: raisedAt, clearedAt: endedAt });
    if (event) saveExcursionEnd(database, event, excursion);
  } else if (isBackfilledEvent(latestEvent)) {
    saveExcursionEnd(database, latestEvent, excursion);
  } else {
    absorbOpenExcursion(context, latestEvent, earliestStart);
    backdateEvent(context, latestEvent.id, raisedAt);
  }
}

/** Merges a logged excursion into the new live alarm that continues it. Ignores any other event. */
export function mergeOpenExcursion(context: ServerContext, event: EventRow): void {
  if (!event.conditionKey?.startsWith(CONDITION_PREFIX) || isBackfilledEvent(event)) return;
  const durationMs = Number(event.parameters.durationS ?? 0) * SECOND_MS;
  absorbOpenExcursion(context, event, event.ts - durationMs - MAX_BACKFILL_GAP_MS);
}

/** Gives `alarm` the start of the open excursion before it, if that lasted until `earliestEnd`. */
function absorbOpenExcursion(context: ServerContext, alarm: EventRow, earliestEnd: number): void {
  const { database } = context;
  const { id, stationId, conditionKey, ts } = alarm;
  const earlierEvent = conditionKey
    ? findLatestEvent(database, stationId, conditionKey, ts - 1)
    : undefined;
  if (earlierEvent?.parameters.open !== true || (earlierEvent.clearedAt ?? 0) < earliestEnd) return;
  database.delete(events).where(eq(events.id, earlierEvent.id)).run();
  backdateEvent(context, id, earlierEvent.ts);
}

/** The parameter `open` is true while no backfilled reading has cleared the excursion. */
function saveExcursionEnd(
  database: Database,
  event: EventRow,
  { endedAt, isOpen }: Excursion,
): void {
  database
    .update(events)
    .set({ clearedAt: endedAt, parameters: { ...event.parameters, open: isOpen } })
    .where(eq(events.id, event.id))
    .run();
}

function findLatestEvent(
  database: Database,
  stationId: string,
  conditionKey: string,
  maxTs: number,
): EventRow | undefined {
  return database
    .select()
    .from(events)
    .where(
      and(
        eq(events.stationId, stationId),
        eq(events.conditionKey, conditionKey),
        lte(events.ts, maxTs),
      ),
    )
    .orderBy(desc(events.ts))
    .get();
}
