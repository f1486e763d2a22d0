import { HOUR_MS, MINUTE_MS } from '../../time/durations.js';
import type { Rollup, TelemetryStore } from '../telemetry/telemetry-types.js';

const WINDOW_HOUR_COUNT = 24;
const RELOAD_INTERVAL_MS = 5 * MINUTE_MS;

/** A total is null unless every hour of the window has an energy reading. */
export interface EnergyTotals {
  stationKwh: number | null;
  kwhByUnitId: Map<string, number | null>;
}

export type EnergyWindow = ReturnType<typeof createEnergyWindow>;

/** The energy of the last 24 full hours. It reads the database once per `RELOAD_INTERVAL_MS`. */
export function createEnergyWindow(telemetry: TelemetryStore, stationId: string) {
  let cache: { loadedAt: number; totals: EnergyTotals } | null = null;

  function loadTotals(now: number): EnergyTotals {
    // The bounds apply to each hour's start, so this leaves out the hour in progress.
    const end = now - HOUR_MS;
    const start = end - (WINDOW_HOUR_COUNT + 1) * HOUR_MS;
    const hours = telemetry.getRollups(stationId, 'hour', start, end);
    const unitIds = Object.keys(hours[0]?.units ?? {});
    return {
      stationKwh: sumEnergy(hours),
      kwhByUnitId: new Map(unitIds.map(id => [id, sumEnergy(hours.map(hour => hour.units[id]))])),
    };
  }

  return {
    getTotals(now: number): EnergyTotals {
      if (!cache || now - cache.loadedAt >= RELOAD_INTERVAL_MS) {
        cache = { loadedAt: now, totals: loadTotals(now) };
      }
      return cache.totals;
    },
  };
}

/** `hours[0]` precedes the window: without it, the readings may have begun inside the first hour. */
function sumEnergy(hours: (Pick<Rollup, 'kwh'> | undefined)[]): number | null {
  const values = hours.flatMap(hour => hour?.kwh ?? []);
  if (values.length <= WINDOW_HOUR_COUNT) return null;
  return values.slice(1).reduce((sum, kwh) => sum + kwh, 0);
}
