import { HOUR_MS } from '../../time/durations.js';
import {
  COLD_THERMAL_LOAD,
  MIN_RUNNING_LOAD,
  predictTemperature,
  updateThermalLoad,
} from '../forecasts/temperature/temperature-baseline.js';
import {
  LEARNING_HOURS,
  type TemperatureMonitor,
} from '../forecasts/temperature/temperature-monitor.js';

export interface LoadSample {
  ts: number;
  /** A fraction of rated power. */
  load: number | null;
  ambientC: number | null;
}

/**
 * The normal temperature at each sample, assuming that the first load had been steady. Null while
 * the unit is learning, stopped, or at a load that it has not learned.
 */
export function predictNormalTemperatures(
  { baseline }: TemperatureMonitor,
  samples: LoadSample[],
): (number | null)[] {
  let thermalLoad = COLD_THERMAL_LOAD;
  let previousTs = -Infinity;
  return samples.map(({ ts, load, ambientC }) => {
    if (load === null || baseline.runningHours < LEARNING_HOURS) return null;
    thermalLoad = updateThermalLoad(thermalLoad, Math.max(0, load), (ts - previousTs) / HOUR_MS);
    previousTs = ts;
    if (load < MIN_RUNNING_LOAD) return null;
    const normalC = predictTemperature(baseline, { thermalLoad, ambientC });
    return normalC === null ? null : Number(normalC.toFixed(1));
  });
}
