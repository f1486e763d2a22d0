import type { DayRollup, UnitRollup } from '../../telemetry/telemetry-types.js';

interface WaterBalanceDay {
  rollup: DayRollup;
  durationS: number;
  startLevelM: number | null;
  endLevelM: number | null;
}

interface Reservoir {
  reservoirAreaM2: number | null;
  levelMax: number;
}

/** Without a spill measurement, water may have passed the weir once the level was this near `levelMax`. */
const SPILL_MARGIN_M = 0.3;
/** Without the reservoir's area, only a level change this small can be neglected. */
const NEGLIGIBLE_LEVEL_CHANGE_M = 0.1;
const MIN_FLOW_COVERAGE = 0.9;

/** Turbine flow + spill + storage change. Null when one of the three is not known for the whole day. */
export function computeDailyInflowM3s(day: WaterBalanceDay, reservoir: Reservoir): number | null {
  const turbineM3 = sumTurbineVolumeM3(day.rollup);
  const spillM3 = getSpillVolumeM3(day.rollup, reservoir);
  const storageChangeM3 = getStorageChangeM3(day, reservoir);
  if (turbineM3 === null || spillM3 === null || storageChangeM3 === null) return null;
  const inflowM3 = turbineM3 + spillM3 + storageChangeM3;
  // A negative balance means that water left unmeasured, such as through a bottom outlet.
  return inflowM3 < 0 ? null : inflowM3 / day.durationS;
}

/** Null for an incomplete day, and when a unit generated without a flow measurement. */
export function sumTurbineVolumeM3({ complete, units }: DayRollup): number | null {
  const generatingUnits = Object.values(units).filter(unit => unit.kwh || unit.waterM3);
  if (!complete || !generatingUnits.every(hasFlowMeasurement)) return null;
  return generatingUnits.reduce((sum, unit) => sum + (unit.waterM3 ?? 0), 0);
}

function hasFlowMeasurement({ flowM3s, kw, waterM3 }: UnitRollup): boolean {
  return Boolean(waterM3) && (flowM3s?.count ?? 0) >= MIN_FLOW_COVERAGE * (kw?.count ?? 0);
}

function getSpillVolumeM3({ spillM3, levelM }: DayRollup, { levelMax }: Reservoir): number | null {
  if (spillM3 !== null) return spillM3;
  return levelM && levelM.max < levelMax - SPILL_MARGIN_M ? 0 : null;
}

function getStorageChangeM3(
  { startLevelM, endLevelM }: WaterBalanceDay,
  { reservoirAreaM2 }: Reservoir,
): number | null {
  if (startLevelM === null || endLevelM === null) return null;
  const changeM = endLevelM - startLevelM;
  if (reservoirAreaM2 !== null) return changeM * reservoirAreaM2;
  return Math.abs(changeM) <= NEGLIGIBLE_LEVEL_CHANGE_M ? 0 : null;
}
