import { z } from '@hono/zod-openapi';
import { and, asc, between, desc, eq, isNotNull, isNull, ne, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery, inJsonArray } from '../../database/prepared-query.js';
import type { RangeQuery } from '../../database/range-query.js';
import { createPage, type Page, parseCursor } from '../../http/pagination.js';
import { toIsoTime } from '../../time/iso-time.js';
import { getUtcOffsetMinutes } from '../../time/time-zones.js';
import { users } from '../auth/tables.js';
import { stations, units } from '../stations/tables.js';
import type { Event, EventQuery } from './schemas.js';
import { EVENT_LEVELS, type EventLevel, type EventRow, events } from './tables.js';

/** The level's index in `EVENT_LEVELS`, `ts` and `id`. */
const sortKeySchema = z.tuple([z.number(), z.number(), z.string()]);

const LEVEL_INDEX = sql`case ${events.level} when 'critical' then 2 when 'warning' then 1 else 0 end`;

const STATE_CONDITIONS = {
  active: isNull(events.clearedAt),
  cleared: isNotNull(events.clearedAt),
  unacknowledged: and(isNull(events.ackAt), ne(events.level, 'info')),
};

const getQueries = definePreparedQuery(database => ({
  selectById: selectEvents(database)
    .where(eq(events.id, sql.placeholder('eventId')))
    .prepare(),
  selectActive: database
    .select()
    .from(events)
    .where(
      and(
        eq(events.stationId, sql.placeholder('stationId')),
        eq(events.conditionKey, sql.placeholder('conditionKey')),
        isNull(events.clearedAt),
      ),
    )
    .prepare(),
  selectActiveLevels: database
    .select({ stationId: events.stationId, level: events.level })
    .from(events)
    .where(and(inJsonArray(events.stationId, 'stationIds'), isNull(events.clearedAt)))
    .prepare(),
}));

/** `scope` is a condition on `events` or `stations` that the caller has authorized. */
export function listEvents(database: Database, scope: SQL, query: EventQuery): Page<Event> {
  const sortColumns = [...(query.order === 'severity' ? [LEVEL_INDEX] : []), events.ts, events.id];
  const cursor = parseCursor(query.cursor, sortKeySchema)?.slice(-sortColumns.length);
  const rows = selectEvents(database)
    .where(
      and(
        scope,
        query.level && eq(events.level, query.level),
        query.state && STATE_CONDITIONS[query.state],
        query.unitId === undefined ? undefined : eq(events.unitId, query.unitId),
        // Drizzle writes an array as a row value: (a, b) < (?, ?).
        cursor && sql`${sortColumns} < ${cursor}`,
      ),
    )
    .orderBy(...sortColumns.map(column => desc(column)))
    .limit(query.limit + 1)
    .all();
  const page = createPage(rows, query.limit, ({ event }) => [
    EVENT_LEVELS.indexOf(event.level),
    event.ts,
    event.id,
  ]);
  return { ...page, items: page.items.map(toEvent) };
}

/** The caller authorizes. */
export function listEventsBetween(
  database: Database,
  stationId: string,
  { start, end, limit, order }: RangeQuery,
): Event[] {
  return selectEvents(database)
    .where(and(eq(events.stationId, stationId), between(events.ts, start, end)))
    .orderBy(order === 'asc' ? asc(events.ts) : desc(events.ts))
    .limit(limit)
    .all()
    .map(toEvent);
}

export function findEvent(database: Database, eventId: string): Event | undefined {
  const row = getQueries(database).selectById.get({ eventId });
  return row && toEvent(row);
}

export function findActiveEvent(database: Database, stationId: string, conditionKey: string) {
  return getQueries(database).selectActive.get({ stationId, conditionKey });
}

/** A station without an active event has no entry. */
export function getWorstActiveLevels(
  database: Database,
  stationIds: string[],
): Map<string, EventLevel> {
  const rows = getQueries(database).selectActiveLevels.all({
    stationIds: JSON.stringify(stationIds),
  });
  rows.sort((a, b) => EVENT_LEVELS.indexOf(a.level) - EVENT_LEVELS.indexOf(b.level));
  return new Map(rows.map(row => [row.stationId, row.level]));
}

function selectEvents(database: Database) {
  return database
    .select({
      event: events,
      stationName: stations.name,
      timeZone: stations.timeZone,
      unitName: units.name,
      ackByName: users.displayName,
    })
    .from(events)
    .innerJoin(stations, eq(stations.id, events.stationId))
    .leftJoin(units, eq(units.id, events.unitId))
    .leftJoin(users, eq(users.id, events.ackBy));
}

type JoinedEventRow = { event: EventRow } & Pick<
  Event,
  'stationName' | 'timeZone' | 'unitName' | 'ackByName'
>;

function toEvent({ event, stationName, timeZone, unitName, ackByName }: JoinedEventRow): Event {
  return {
    id: event.id,
    stationId: event.stationId,
    stationName,
    timeZone,
    utcOffsetMinutes: getUtcOffsetMinutes(event.ts, timeZone),
    unitId: event.unitId,
    unitName,
    level: event.level,
    source: event.source,
    code: event.code,
    parameters: event.parameters,
    text: event.text,
    ts: toIsoTime(event.ts),
    active: event.clearedAt === null,
    clearedAt: toIsoTime(event.clearedAt),
    ackBy: event.ackBy,
    ackByName,
    ackAt: toIsoTime(event.ackAt),
  };
}
