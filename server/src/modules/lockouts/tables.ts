import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { users } from '../auth/tables.js';
import { stations, units } from '../stations/tables.js';

/** One row per person and unit. The unit is locked out while it has any. */
export const lockouts = sqliteTable(
  'lockouts',
  {
    id: text().primaryKey(),
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    unitId: text()
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    /** Null after the account's deletion; only an override then removes the lock. */
    userId: text().references(() => users.id, { onDelete: 'set null' }),
    note: text(),
    createdAt: integer().notNull(),
  },
  table => [
    uniqueIndex('lockouts_by_unit_and_user').on(table.unitId, table.userId),
    index('lockouts_by_station').on(table.stationId),
    index('lockouts_by_user').on(table.userId, table.id),
  ],
);
