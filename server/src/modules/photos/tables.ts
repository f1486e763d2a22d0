import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from '../auth/tables.js';
import { repairRequests } from '../repairs/tables.js';
import { workOrders } from '../work-orders/tables.js';

/** A row outlives its request or order, until the cleanup has deleted its files. */
export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    uploaderId: text().references(() => users.id, { onDelete: 'set null' }),
    requestId: text().references(() => repairRequests.id, { onDelete: 'set null' }),
    orderId: text().references(() => workOrders.id, { onDelete: 'set null' }),
    width: integer().notNull(),
    height: integer().notNull(),
    uploadedAt: integer().notNull(),
    attachedAt: integer(),
  },
  table => [
    index('photos_by_uploader').on(table.uploaderId),
    index('photos_by_request').on(table.requestId),
    index('photos_by_order').on(table.orderId),
    index('unattached_photos')
      .on(table.requestId, table.orderId, table.uploadedAt)
      .where(sql`${table.requestId} is null and ${table.orderId} is null`),
  ],
);
