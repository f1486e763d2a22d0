import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { stations, type UnitRow, units } from '../stations/tables.js';
import { EMPTY_METER, getEnergyLimits } from './energy.js';
import type { SourceState, UnitState } from './source.js';

export interface StationSettings {
  timeZone: string;
  gatewaySerial: string | null;
  units: UnitRow[];
}

export function createSettingsLoader(database: Database) {
  const stationId = sql.placeholder('stationId');
  const stationQuery = database
    .select({ timeZone: stations.timeZone, gatewaySerial: stations.gatewaySerial })
    .from(stations)
    .where(eq(stations.id, stationId))
    .prepare();
  const unitsQuery = database.select().from(units).where(eq(units.stationId, stationId)).prepare();

  return (id: string): StationSettings => {
    const station = stationQuery.get({ stationId: id });
    if (!station) throw new Error(`Station ${id} does not exist`);
    return { ...station, units: unitsQuery.all({ stationId: id }) };
  };
}

export function createState({ timeZone, gatewaySerial, units }: StationSettings): SourceState {
  return {
    timeZone,
    earlierTimeZones: [],
    gatewaySerial,
    streamId: null,
    sequence: 0,
    logId: 0,
    lastFrameAt: null,
    spill: null,
    rain: null,
    units: units.map(createUnitState),
  };
}

export function applySettings(state: SourceState, settings: StationSettings): SourceState {
  const knownUnits = state.units.map(unit => {
    const row = settings.units.find(({ id }) => id === unit.id);
    if (!row || row.retiredAt !== null) return { ...unit, isRetired: true };
    return unit.isRetired ? createUnitState(row) : { ...unit, limits: getEnergyLimits(row) };
  });
  const newRows = settings.units.filter(row => !state.units.some(({ id }) => id === row.id));
  const next = {
    ...state,
    timeZone: settings.timeZone,
    earlierTimeZones: listEarlierTimeZones(state, settings.timeZone),
    gatewaySerial: settings.gatewaySerial,
    units: [...knownUnits, ...newRows.map(createUnitState)],
  };
  return settings.gatewaySerial === state.gatewaySerial ? next : rebaseCounters(next);
}

function listEarlierTimeZones(state: SourceState, newTimeZone: string) {
  const { timeZone, earlierTimeZones, lastFrameAt } = state;
  if (timeZone === newTimeZone || lastFrameAt === null) return earlierTimeZones;
  return [...earlierTimeZones, { timeZone, end: lastFrameAt + 1 }];
}

/** Another gateway's counters and sequence have nothing to do with the previous one's. */
function rebaseCounters(state: SourceState): SourceState {
  return {
    ...state,
    streamId: null,
    sequence: 0,
    rain: null,
    units: state.units.map(unit => ({
      ...unit,
      meter: { ...EMPTY_METER, power: unit.meter.power },
    })),
  };
}

function createUnitState(row: UnitRow): UnitState {
  return {
    id: row.id,
    key: row.key,
    isRetired: row.retiredAt !== null,
    limits: getEnergyLimits(row),
    meter: { ...EMPTY_METER },
    flow: null,
    running: null,
    readAt: null,
  };
}
