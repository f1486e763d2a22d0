import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { users } from '../auth/tables.js';
import { gateways } from '../gateways/tables.js';
import { organizations } from '../organizations/tables.js';
import type { LevelSettings } from './level-settings.js';

export const GENERATION_MODES = [
  'manual',
  'auto_level',
  'coordinated',
  'storage_priority',
] as const;

export const stations = sqliteTable(
  'stations',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id),
    serviceOrganizationId: text().references(() => organizations.id, { onDelete: 'set null' }),
    /** Null after an administrator has released the gateway. */
    gatewaySerial: text()
      .unique()
      .references(() => gateways.serial),
    name: text().notNull(),
    /** `name` without case, width or accents, for sorting and search. */
    searchName: text().notNull().default(''),
    lat: real().notNull(),
    lon: real().notNull(),
    timeZone: text().notNull(),
    ratedKw: real().notNull(),
    levelMin: real().notNull(),
    levelMax: real().notNull(),
    netHeadM: real(),
    catchmentAreaKm2: real(),
    reservoirAreaM2: real(),
    mode: text({ enum: GENERATION_MODES }).notNull().default('manual'),
    targetKw: real(),
    unitPriority: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** Null means the defaults. Read it with `resolveLevelSettings`. */
    levelSettings: text({ mode: 'json' }).$type<LevelSettings>(),
    createdAt: integer().notNull(),
  },
  table => [
    index('stations_by_owner').on(table.ownerId, table.searchName, table.id),
    index('stations_by_customer').on(table.serviceOrganizationId, table.ownerId, table.searchName),
    index('stations_by_organization').on(table.serviceOrganizationId, table.searchName, table.id),
  ],
);

export const units = sqliteTable(
  'units',
  {
    id: text().primaryKey(),
    stationId: text()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    name: text().notNull(),
    /** The position in the gateway's declaration. */
    sortIndex: integer().notNull().default(0),
    ratedKw: real().notNull(),
    minKw: real().notNull().default(0),
    counterStepKwh: real().notNull().default(1),
    counterModulusKwh: real(),
    /** The output that the next Start uses; null means rated power. */
    lastOutputPct: real(),
    /** Set while the gateway does not declare this key. The row stays, to keep the unit's history. */
    retiredAt: integer(),
  },
  table => [uniqueIndex('units_by_station_and_key').on(table.stationId, table.key)],
);

export const storageSystems = sqliteTable('storage_systems', {
  id: text().primaryKey(),
  stationId: text()
    .notNull()
    .unique()
    .references(() => stations.id, { onDelete: 'cascade' }),
  capacityKwh: real().notNull(),
  maxChargeKw: real().notNull(),
  maxDischargeKw: real().notNull(),
});

/** No transaction spans both database files, so a row stays here until the telemetry is deleted too. */
export const pendingStationDeletions = sqliteTable('pending_station_deletions', {
  stationId: text().primaryKey(),
});

export type StationRow = typeof stations.$inferSelect;
export type UnitRow = typeof units.$inferSelect;
export type StorageSystemRow = typeof storageSystems.$inferSelect;
