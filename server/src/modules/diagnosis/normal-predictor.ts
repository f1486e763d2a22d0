import type { ServerContext } from '../../context.js';
import { DAY_MS } from '../../time/durations.js';
import { loadAirTemperatures } from '../early-warning/air-temperature.js';
import { findMonitoredStation, listMonitoredUnits } from '../early-warning/monitor-store.js';
import { predictNormalTemperatures } from '../early-warning/normal-temperature.js';
import type { Event } from '../events/schemas.js';
import type { RawSample } from '../telemetry/telemetry-types.js';

/** Covers the longest chart span. */
const RANGE_MS = 8 * DAY_MS;

export type NormalPredictor = ReturnType<typeof loadNormalPredictor>;

/** Applies each unit's present normal to the load and air temperature around `event`. */
export function loadNormalPredictor(context: ServerContext, event: Event) {
  const { database } = context;
  const eventTs = Date.parse(event.ts);
  const units = listMonitoredUnits(database, event.stationId);
  const lastAirTempC = findMonitoredStation(database, event.stationId)?.cursor?.airTempC ?? null;
  const range = { start: eventTs - RANGE_MS, end: eventTs + RANGE_MS };
  const isRecent = context.clock.now() < range.end;
  const getAirTempC = loadAirTemperatures(context, event, range, isRecent ? lastAirTempC : null);
  return {
    getAirTempC,
    predictNormals: (unitId: string | null, samples: RawSample[]): (number | null)[] => {
      const unit = units.find(({ id }) => id === unitId);
      if (!unit) return samples.map(() => null);
      const loadSamples = samples.map(({ ts, units: values }) => {
        const kw = values[unit.id]?.kw ?? null;
        return { ts, load: kw === null ? null : kw / unit.ratedKw, ambientC: getAirTempC(ts) };
      });
      return predictNormalTemperatures(unit.monitor.model, loadSamples);
    },
  };
}
