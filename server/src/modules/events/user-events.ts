import { and, count, countDistinct, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Page } from '../../http/pagination.js';
import { ProblemError } from '../../http/problem.js';
import { authorizeStation, canReadStation, whereStationReadable } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { stations } from '../stations/tables.js';
import { acknowledgeEvent } from './event-log.js';
import { findEvent, listEvents } from './event-queries.js';
import { getReadingsAround } from './readings-around.js';
import type { ReadingsAround } from './readings-schemas.js';
import type { AlarmSummary, Event, EventQuery } from './schemas.js';
import { type EventLevel, type EventRow, events } from './tables.js';

/** The events of one station or, without `stationId`, of every station that the user can read. */
export function listUserEvents(
  context: ServerContext,
  user: User,
  stationId: string | undefined,
  query: EventQuery,
): Page<Event> {
  return listEvents(context.database, authorizeScope(context, user, stationId), query);
}

export function getAlarmSummary(
  context: ServerContext,
  user: User,
  stationId: string | undefined,
): AlarmSummary {
  const countLevel = (level: EventLevel) =>
    count(sql`case ${events.level} when ${level} then 1 end`);
  const summary = context.database
    .select({
      stationCount: countDistinct(events.stationId),
      criticalCount: countLevel('critical'),
      warningCount: countLevel('warning'),
      infoCount: countLevel('info'),
    })
    .from(events)
    .innerJoin(stations, eq(stations.id, events.stationId))
    .where(and(authorizeScope(context, user, stationId), isNull(events.clearedAt)))
    .get();
  return summary ?? { stationCount: 0, criticalCount: 0, warningCount: 0, infoCount: 0 };
}

export function getUserEvent(context: ServerContext, user: User, eventId: string): Event {
  const event = findEvent(context.database, eventId);
  return requireReadable(context, user, eventId, event);
}

export function getEventReadings(
  context: ServerContext,
  user: User,
  eventId: string,
): ReadingsAround {
  const { stationId, ts } = getEventRow(context, user, eventId);
  return getReadingsAround(context, stationId, ts);
}

/** Only the owner acknowledges, because it ends the escalation to the owner. */
export function acknowledgeUserEvent(context: ServerContext, user: User, eventId: string): Event {
  const event = getEventRow(context, user, eventId);
  authorizeStation(context, user, event.stationId, 'manage');
  acknowledgeEvent(context, event, user.id);
  return getUserEvent(context, user, eventId);
}

function getEventRow(context: ServerContext, user: User, eventId: string): EventRow {
  const event = context.database.select().from(events).where(eq(events.id, eventId)).get();
  return requireReadable(context, user, eventId, event);
}

function requireReadable<Row extends { stationId: string }>(
  context: ServerContext,
  user: User,
  eventId: string,
  event: Row | undefined,
): Row {
  if (event && canReadStation(context, user, event.stationId)) return event;
  throw new ProblemError('not_found', `Event ${eventId} does not exist`);
}

function authorizeScope(context: ServerContext, user: User, stationId: string | undefined): SQL {
  if (stationId === undefined) return whereStationReadable(user);
  authorizeStation(context, user, stationId, 'read');
  return eq(events.stationId, stationId);
}
