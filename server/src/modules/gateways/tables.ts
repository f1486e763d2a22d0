import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { organizations } from '../organizations/tables.js';

/** A gateway is claimed while a station has its serial as `gatewaySerial`. */
export const gateways = sqliteTable('gateways', {
  serial: text().primaryKey(),
  secretHash: text().notNull(),
  supplierOrganizationId: text().references(() => organizations.id, { onDelete: 'set null' }),
  createdAt: integer().notNull(),
});

export type GatewayRow = typeof gateways.$inferSelect;

/** Admin commands run in another process. Each leaves a row here for the server to apply and delete. */
export const gatewayChanges = sqliteTable('gateway_changes', {
  id: integer().primaryKey(),
  serial: text().notNull(),
  /** Set by a release; null for a rotated secret. */
  releasedStationId: text(),
});
