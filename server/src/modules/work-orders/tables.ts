import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from '../auth/tables.js';
import { EVENT_LEVELS } from '../events/tables.js';
import { organizations } from '../organizations/tables.js';
import { repairRequests } from '../repairs/tables.js';
import { stations, units } from '../stations/tables.js';
import { ORDER_TYPES } from './checklists.js';
import {
  ORDER_STATUSES,
  type OrderUpdate,
  UPDATE_FLAGS,
  type WorkReport,
} from './report-schemas.js';

export const CANCELLATION_CAUSES = ['dispatcher', 'service_organization_changed'] as const;

export const workOrders = sqliteTable(
  'work_orders',
  {
    id: text().primaryKey(),
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    /** The organization that created the order. It stays when the station changes its own. */
    organizationId: text()
      .notNull()
      .references(() => organizations.id),
    requestId: text().references(() => repairRequests.id, { onDelete: 'cascade' }),
    unitId: text().references(() => units.id, { onDelete: 'set null' }),
    /** Null after the technician left the organization with the order open, or deleted the account. */
    technicianId: text().references(() => users.id, { onDelete: 'set null' }),
    type: text({ enum: ORDER_TYPES }).notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    severity: text({ enum: EVENT_LEVELS }),
    dueDate: text().notNull(),
    /** The end of `dueDate` in the station's time zone. */
    overdueAt: integer().notNull(),
    createdAt: integer().notNull(),
    /** Null while the order is open; set when it is completed or cancelled. */
    closedAt: integer(),
    /** Only for an order without a request. Otherwise the request holds the diagnosis. */
    diagnosis: text(),
    cancellationCause: text({ enum: CANCELLATION_CAUSES }),
    cancellationNote: text().notNull().default(''),
    followUpRequestId: text(),
    report: text({ mode: 'json' }).$type<WorkReport>().notNull(),
  },
  table => [
    index('work_orders_by_station').on(table.stationId, table.closedAt, table.id),
    index('work_orders_by_technician').on(table.technicianId, table.closedAt, table.id),
    index('work_orders_by_organization').on(
      table.organizationId,
      table.closedAt,
      table.dueDate,
      table.id,
      table.stationId,
    ),
    // Covers the board's filters and counts and the technicians' workload.
    index('open_work_orders')
      .on(
        table.organizationId,
        table.closedAt,
        table.createdAt,
        table.id,
        table.overdueAt,
        table.severity,
        table.technicianId,
        table.dueDate,
      )
      .where(sql`${table.closedAt} is null`),
    index('work_orders_by_request').on(table.requestId),
    index('work_orders_by_unit').on(table.unitId),
  ],
);

/** Every technician who has held an order, and whose queued updates are therefore still accepted. */
export const orderAssignments = sqliteTable(
  'work_order_assignments',
  {
    technicianId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    orderId: text()
      .notNull()
      .references(() => workOrders.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.technicianId, table.orderId] }),
    index('work_order_assignments_by_order').on(table.orderId),
  ],
);

export const orderUpdates = sqliteTable(
  'work_order_updates',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    clientId: text().notNull().unique(),
    orderId: text()
      .notNull()
      .references(() => workOrders.id, { onDelete: 'cascade' }),
    technicianId: text().references(() => users.id, { onDelete: 'set null' }),
    /** Null when the update is part of the order's report. */
    flag: text({ enum: UPDATE_FLAGS }),
    content: text({ mode: 'json' }).$type<OrderUpdate>().notNull(),
    receivedAt: integer().notNull(),
  },
  table => [
    index('work_order_updates_by_order').on(table.orderId, table.flag),
    index('work_order_updates_by_technician').on(table.technicianId),
  ],
);

export type OrderRow = typeof workOrders.$inferSelect;
