import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { stations, units } from '../stations/tables.js';
import { weatherForecasts } from '../weather/tables.js';
import { type TemperatureCursor, temperatureCursors, temperatureMonitors } from './tables.js';
import { createUnitMonitor, type UnitMonitor } from './unit-monitor.js';

export interface MonitoredUnit {
  id: string;
  stationId: string;
  ratedKw: number;
  retiredAt: number | null;
  monitor: UnitMonitor;
}

const getQueries = definePreparedQuery(database => ({
  selectStation: database
    .select({
      timeZone: stations.timeZone,
      gatewaySerial: stations.gatewaySerial,
      createdAt: stations.createdAt,
      weatherFetchedAt: weatherForecasts.fetchedAt,
      cursor: temperatureCursors,
    })
    .from(stations)
    .leftJoin(temperatureCursors, eq(temperatureCursors.stationId, stations.id))
    .leftJoin(weatherForecasts, eq(weatherForecasts.stationId, stations.id))
    .where(eq(stations.id, sql.placeholder('stationId')))
    .prepare(),
  selectUnits: database
    .select({
      id: units.id,
      ratedKw: units.ratedKw,
      retiredAt: units.retiredAt,
      state: temperatureMonitors.state,
    })
    .from(units)
    .leftJoin(temperatureMonitors, eq(temperatureMonitors.unitId, units.id))
    .where(eq(units.stationId, sql.placeholder('stationId')))
    .prepare(),
  upsertMonitor: database
    .insert(temperatureMonitors)
    .values({ unitId: sql.placeholder('unitId'), state: sql.placeholder('state') })
    .onConflictDoUpdate({ target: temperatureMonitors.unitId, set: { state: sql`excluded.state` } })
    .prepare(),
  upsertCursor: database
    .insert(temperatureCursors)
    .values({
      stationId: sql.placeholder('stationId'),
      nextHourStart: sql.placeholder('nextHourStart'),
      gatewaySerial: sql.placeholder('gatewaySerial'),
      airTempC: sql.placeholder('airTempC'),
    })
    .onConflictDoUpdate({
      target: temperatureCursors.stationId,
      set: {
        nextHourStart: sql`excluded.next_hour_start`,
        gatewaySerial: sql`excluded.gateway_serial`,
        airTempC: sql`excluded.air_temp_c`,
      },
    })
    .prepare(),
}));

export type MonitoredStation = NonNullable<ReturnType<typeof findMonitoredStation>>;

export function findMonitoredStation(database: Database, stationId: string) {
  return getQueries(database).selectStation.get({ stationId });
}

/** Retired units included. A unit without a stored monitor gets a new one. */
export function listMonitoredUnits(database: Database, stationId: string): MonitoredUnit[] {
  return getQueries(database)
    .selectUnits.all({ stationId })
    .map(({ state, ...unit }) => ({ ...unit, stationId, monitor: state ?? createUnitMonitor() }));
}

export function saveMonitor(database: Database, unitId: string, state: UnitMonitor): void {
  getQueries(database).upsertMonitor.run({ unitId, state });
}

export function saveCursor(database: Database, cursor: TemperatureCursor): void {
  getQueries(database).upsertCursor.run(cursor);
}
