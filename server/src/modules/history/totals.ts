import { HOUR_MS, SECOND_MS } from '../../time/durations.js';
import { getEfficiency, getWaterUseM3PerKwh } from '../telemetry/energy.js';
import { getUnitOffset, UNIT_CELL } from '../telemetry/rollup-cells.js';
import { toNullable } from './columns.js';
import type { Days } from './intervals.js';
import type { HistoryTotals } from './schemas.js';

const SECONDS_PER_HOUR = HOUR_MS / SECOND_MS;
/** Below this ratio of flow readings to power readings, a day's water and energy do not match. */
const MIN_FLOW_COVERAGE = 0.98;

/** One unit over a period. NaN means no data. */
export interface UnitSums {
  kwh: number;
  waterM3: number;
  runningS: number;
  /** The energy and water that were measured over the same time. */
  matchedKwh: number;
  matchedWaterM3: number;
}

const addAmount = (sum: number, amount = NaN) => (Number.isNaN(amount) ? sum : (sum || 0) + amount);

export function sumUnitDays({ rows, completeFlags }: Days, unitIndex: number): UnitSums {
  const offset = getUnitOffset(unitIndex);
  const sums = { kwh: NaN, waterM3: NaN, runningS: NaN, matchedKwh: NaN, matchedWaterM3: NaN };
  rows.forEach((cells, dayIndex) => {
    if (!cells) return;
    const waterM3 = cells[offset + UNIT_CELL.waterM3];
    sums.kwh = addAmount(sums.kwh, cells[offset + UNIT_CELL.kwh]);
    sums.waterM3 = addAmount(sums.waterM3, waterM3);
    sums.runningS = addAmount(sums.runningS, cells[offset + UNIT_CELL.runningS]);
    const matchedKwh = readMatchedKwh(cells, offset, completeFlags[dayIndex] === true);
    if (Number.isNaN(matchedKwh)) return;
    sums.matchedKwh = addAmount(sums.matchedKwh, matchedKwh);
    sums.matchedWaterM3 = addAmount(sums.matchedWaterM3, waterM3);
  });
  return sums;
}

export function buildTotals(unitSums: UnitSums[], netHeadM: number | null): HistoryTotals {
  const sumUnits = (name: keyof UnitSums) =>
    unitSums.reduce((sum, sums) => addAmount(sum, sums[name]), NaN);
  const matchedKwh = sumUnits('matchedKwh') || 0;
  const matchedWaterM3 = sumUnits('matchedWaterM3') || 0;
  const efficiency = getEfficiency(matchedKwh, matchedWaterM3, netHeadM);
  return {
    kwh: toNullable(sumUnits('kwh')),
    waterM3: toNullable(sumUnits('waterM3')),
    runningHours: toNullable(sumUnits('runningS') / SECONDS_PER_HOUR),
    efficiencyPct: efficiency === null ? null : 100 * efficiency,
    waterUseM3PerKwh: getWaterUseM3PerKwh(matchedKwh, matchedWaterM3),
  };
}

/**
 * A counter counts across a gap and water does not, which would overstate the efficiency. So an
 * incomplete day takes its energy from the ratio of mean power to mean flow. NaN excludes the day.
 */
function readMatchedKwh(cells: Float64Array, offset: number, isComplete: boolean): number {
  const waterM3 = cells[offset + UNIT_CELL.waterM3] ?? NaN;
  const flowCount = cells[offset + UNIT_CELL.flowM3s] ?? NaN;
  const powerCount = cells[offset + UNIT_CELL.kw] ?? NaN;
  if (!(waterM3 > 0) || flowCount < MIN_FLOW_COVERAGE * powerCount) return NaN;
  if (isComplete) return cells[offset + UNIT_CELL.kwh] ?? NaN;
  const meanKw = (cells[offset + UNIT_CELL.kw + 1] ?? NaN) / powerCount;
  const meanFlowM3s = (cells[offset + UNIT_CELL.flowM3s + 1] ?? NaN) / flowCount;
  if (!(meanFlowM3s > 0)) return NaN;
  return (Math.max(0, meanKw) * waterM3) / meanFlowM3s / SECONDS_PER_HOUR;
}
