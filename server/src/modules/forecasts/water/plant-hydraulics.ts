import type { DayRollup } from '../../telemetry/telemetry-types.js';
import { computeNse } from '../statistics/summary.js';
import { sumTurbineVolumeM3 } from './daily-inflow.js';
import { fitLine } from './line-fit.js';

/** Spill in m³/s = coefficient x (level - crestLevelM)^1.5. */
export interface Weir {
  crestLevelM: number;
  coefficient: number;
}

export interface PlantHydraulics {
  /** Null when the record has no generation. */
  waterM3PerKwh: number | null;
  weir: Weir | null;
}

const MIN_SPILL_DAY_COUNT = 5;
const MIN_WEIR_NSE = 0.8;

export function fitPlantHydraulics(rollups: DayRollup[]): PlantHydraulics {
  const measuredDays = rollups.filter(rollup => sumTurbineVolumeM3(rollup));
  const waterM3 = measuredDays.reduce((sum, day) => sum + (sumTurbineVolumeM3(day) ?? 0), 0);
  const kwh = measuredDays.reduce((sum, day) => sum + (day.kwh ?? 0), 0);
  return { waterM3PerKwh: kwh > 0 ? waterM3 / kwh : null, weir: fitWeir(rollups) };
}

/** Pairs each day's highest level with its highest spill. Null when they follow no weir equation, as with gates. */
function fitWeir(rollups: DayRollup[]): Weir | null {
  const points = rollups.flatMap(({ levelM, spillM3s }) =>
    levelM && spillM3s && spillM3s.max > 0 ? { x: spillM3s.max ** (2 / 3), y: levelM.max } : [],
  );
  const line = points.length < MIN_SPILL_DAY_COUNT ? null : fitLine(points);
  if (!line || line.slope <= 0) return null;
  const nse = computeNse(
    points.map(({ x, y }) => ({ predicted: line.intercept + line.slope * x, observed: y })),
  );
  if (nse === null || nse < MIN_WEIR_NSE) return null;
  return { crestLevelM: line.intercept, coefficient: line.slope ** -1.5 };
}
