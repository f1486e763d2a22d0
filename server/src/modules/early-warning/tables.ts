import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { stations, units } from '../stations/tables.js';
import type { UnitMonitor } from './unit-monitor.js';

export const temperatureMonitors = sqliteTable('temperature_monitors', {
  unitId: text()
    .primaryKey()
    .references(() => units.id, { onDelete: 'cascade' }),
  state: text({ mode: 'json' }).$type<UnitMonitor>().notNull(),
});

/** How far a station's monitors have read its hourly rollups. */
export const temperatureCursors = sqliteTable('temperature_cursors', {
  stationId: text()
    .primaryKey()
    .references(() => stations.id, { onDelete: 'cascade' }),
  /** The earliest start of a rollup that has not been read. */
  nextHourStart: integer().notNull(),
  /** The gateway whose sensors the monitors have learned. */
  gatewaySerial: text(),
  /** The last known air temperature, which stays in use while the archive has a gap. */
  airTempC: real(),
});

export type TemperatureCursor = typeof temperatureCursors.$inferSelect;
