import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const organizations = sqliteTable(
  'organizations',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    isDefault: integer({ mode: 'boolean' }).notNull().default(false),
    dispatcherInvitationCode: text().notNull().unique('organizations_dispatcher_code'),
    technicianInvitationCode: text().notNull().unique('organizations_technician_code'),
    serviceCode: text().notNull().unique('organizations_service_code'),
    createdAt: integer().notNull(),
  },
  table => [
    uniqueIndex('organizations_default')
      .on(table.isDefault)
      .where(sql`is_default = 1`),
  ],
);

export type Organization = typeof organizations.$inferSelect;
