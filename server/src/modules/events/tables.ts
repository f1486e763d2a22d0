import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { users } from '../auth/tables.js';
import { stations, units } from '../stations/tables.js';

/** In rising order of severity. */
export const EVENT_LEVELS = ['info', 'warning', 'critical'] as const;
export const EVENT_SOURCES = ['device', 'rule', 'forecast', 'system'] as const;

export type EventLevel = (typeof EVENT_LEVELS)[number];
export type EventParameters = Record<string, string | number | boolean | null>;

export const events = sqliteTable(
  'events',
  {
    id: text().primaryKey(),
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    unitId: text().references(() => units.id, { onDelete: 'cascade' }),
    level: text({ enum: EVENT_LEVELS }).notNull(),
    source: text({ enum: EVENT_SOURCES }).notNull(),
    code: text().notNull(),
    parameters: text({ mode: 'json' }).$type<EventParameters>().notNull(),
    text: text().notNull(),
    ts: integer().notNull(),
    /** Names the lasting condition behind an alarm. Null for a one-off event. */
    conditionKey: text(),
    deduplicationKey: text(),
    /** Null while the event is active. */
    clearedAt: integer(),
    ackBy: text().references(() => users.id, { onDelete: 'set null' }),
    ackAt: integer(),
  },
  table => [
    index('events_by_station').on(table.stationId, table.ts, table.id),
    index('events_by_station_and_level').on(table.stationId, table.level, table.ts, table.id),
    index('events_by_condition').on(table.stationId, table.conditionKey, table.ts),
    index('events_by_unit').on(table.unitId, table.ts, table.id),
    index('events_by_acknowledger')
      .on(table.ackBy)
      .where(sql`${table.ackBy} is not null`),
    index('active_events_by_station')
      .on(table.stationId, table.ts, table.id)
      .where(sql`${table.clearedAt} is null`),
    uniqueIndex('active_events_by_condition')
      .on(table.stationId, table.conditionKey)
      .where(sql`${table.clearedAt} is null`),
    uniqueIndex('events_by_deduplication_key')
      .on(table.stationId, table.deduplicationKey)
      .where(sql`${table.deduplicationKey} is not null`),
  ],
);

export type EventRow = typeof events.$inferSelect;
