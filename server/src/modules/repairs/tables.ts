import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { ReadingsAround } from '../events/readings-schemas.js';
import { users } from '../auth/tables.js';
import { EVENT_LEVELS, events } from '../events/tables.js';
import { organizations } from '../organizations/tables.js';
import { stations, units } from '../stations/tables.js';
import type { ChecklistItemCode } from '../work-orders/checklists.js';

export const REQUEST_KINDS = ['repair', 'diagnosis'] as const;
export const REQUEST_STATUSES = ['open', 'assigned', 'closed'] as const;
export const REQUEST_OUTCOMES = ['completed', 'answered', 'withdrawn', 'dismissed'] as const;
export const TIMELINE_ENTRY_TYPES = [
  'created',
  'amended',
  'diagnosed',
  'assigned',
  'reassigned',
  'unassigned',
  'en_route',
  'on_site',
  'completed',
  'cancelled',
  'transferred',
  'closed',
] as const;

export const repairRequests = sqliteTable(
  'repair_requests',
  {
    id: text().primaryKey(),
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    /** A copy of the station's service organization, for the indexes. It decides no access. */
    organizationId: text()
      .notNull()
      .references(() => organizations.id),
    unitId: text().references(() => units.id, { onDelete: 'set null' }),
    eventId: text().references(() => events.id, { onDelete: 'set null' }),
    kind: text({ enum: REQUEST_KINDS }).notNull(),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    /** Null until the request is closed. */
    outcome: text({ enum: REQUEST_OUTCOMES }),
    severity: text({ enum: EVENT_LEVELS }),
    note: text().notNull(),
    photoKeys: text({ mode: 'json' }).$type<string[]>().notNull(),
    diagnosis: text(),
    /** The checks that failed, when a completed order opened this request. */
    failedItems: text({ mode: 'json' }).$type<ChecklistItemCode[]>().notNull().default([]),
    createdAt: integer().notNull(),
    closedAt: integer(),
  },
  table => [
    index('repair_requests_by_station').on(table.stationId, table.createdAt, table.id),
    index('repair_requests_by_organization').on(table.organizationId, table.createdAt, table.id),
    index('repair_requests_by_status').on(
      table.organizationId,
      table.status,
      table.createdAt,
      table.id,
      table.severity,
    ),
    index('repair_requests_by_unit').on(table.unitId),
    index('repair_requests_by_event').on(table.eventId),
    uniqueIndex('open_repair_request_by_event')
      .on(table.eventId)
      .where(sql`${table.closedAt} is null`),
  ],
);

/** A table of its own, so that lists do not read these large values. */
export const requestReadings = sqliteTable(
  'request_readings',
  {
    requestId: text()
      .primaryKey()
      .references(() => repairRequests.id, { onDelete: 'cascade' }),
    /** When to copy the readings again, because their window had not ended. Null for a final copy. */
    finalizeAt: integer(),
    readings: text({ mode: 'json' }).$type<ReadingsAround>().notNull(),
  },
  table => [
    index('pending_request_readings')
      .on(table.finalizeAt)
      .where(sql`${table.finalizeAt} is not null`),
  ],
);

/** People are referenced and never copied, so a deleted account leaves no name. */
export const timelineEntries = sqliteTable(
  'request_timeline_entries',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    requestId: text()
      .notNull()
      .references(() => repairRequests.id, { onDelete: 'cascade' }),
    /** The id of the submission that made this entry, which makes a retry harmless. */
    clientId: text().unique(),
    type: text({ enum: TIMELINE_ENTRY_TYPES }).notNull(),
    orderId: text(),
    personId: text().references(() => users.id, { onDelete: 'set null' }),
    ts: integer().notNull(),
  },
  table => [
    index('timeline_entries_by_request').on(table.requestId),
    index('timeline_entries_by_person').on(table.personId),
  ],
);

export type RequestRow = typeof repairRequests.$inferSelect;
