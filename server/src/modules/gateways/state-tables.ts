import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { stations } from '../stations/tables.js';
import { gateways } from './tables.js';

/** What the protocol remembers between connections. A gateway has no row until a value changes. */
export const gatewayStates = sqliteTable('gateway_states', {
  serial: text()
    .primaryKey()
    .references(() => gateways.serial, { onDelete: 'cascade' }),
  /** Identifies the pairing window that the last claim closed. */
  closedPairingExpiresAt: integer(),
  configurationVersion: integer().notNull(),
  ackedConfigurationVersion: integer().notNull(),
  stopLevelM: real(),
  lockedOutUnitKeys: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** The `device.event` messages that have been applied, so that a re-sent one changes nothing. */
export const deviceEventReceipts = sqliteTable(
  'device_event_receipts',
  {
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    serial: text().notNull(),
    id: text().notNull(),
    active: integer({ mode: 'boolean' }).notNull(),
    receivedAt: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.stationId, table.serial, table.id, table.active] }),
    index('device_event_receipts_by_age').on(table.receivedAt),
  ],
);

export type GatewayState = typeof gatewayStates.$inferSelect;
