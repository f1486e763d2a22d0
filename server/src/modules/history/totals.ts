import { HOUR_MS, SECOND_MS } from '../../time/durations.js';
import { getEfficiency, getWaterUseM3PerKwh } from '../telemetry/energy.js';
import { getUnitOffset, UNIT_CELL } from '../telemetry/rollup-cells.js';
import { type Column, readValues, summarizeValues, toNullable } from './columns.js';
import type { Days } from './intervals.js';
import type { HistoryTotals } from './schemas.js';

const SECONDS_PER_HOUR = HOUR_MS / SECOND_MS;
/** Below this ratio of flow readings to power readings, a day's water and energy do not match. */
const MIN_FLOW_COVERAGE = 0.98;

export function buildTotals(
  days: Days,
  unitIndexes: number[],
  netHeadM: number | null,
): HistoryTotals {
  const offsets = unitIndexes.map(getUnitOffset);
  const sumCell = (cell: number) => {
    const column: Column = {
      cellIndexes: offsets.map(offset => offset + cell),
      aggregation: 'total',
    };
    return summarizeValues(readValues(days.rows, column), column);
  };
  const matched = sumMatchedReadings(days, offsets);
  const efficiency = getEfficiency(matched.kwh, matched.waterM3, netHeadM);
  return {
    kwh: toNullable(sumCell(UNIT_CELL.kwh)),
    waterM3: toNullable(sumCell(UNIT_CELL.waterM3)),
    runningHours: toNullable(sumCell(UNIT_CELL.runningS) / SECONDS_PER_HOUR),
    efficiencyPct: efficiency === null ? null : 100 * efficiency,
    waterUseM3PerKwh: getWaterUseM3PerKwh(matched.kwh, matched.waterM3),
  };
}

/** The energy and water that were measured over the same time. */
function sumMatchedReadings({ rows, completeFlags }: Days, offsets: number[]) {
  const sums = { kwh: 0, waterM3: 0 };
  rows.forEach((cells, dayIndex) => {
    if (!cells) return;
    for (const offset of offsets) {
      const kwh = readMatchedKwh(cells, offset, completeFlags[dayIndex] === true);
      if (Number.isNaN(kwh)) continue;
      sums.kwh += kwh;
      sums.waterM3 += cells[offset + UNIT_CELL.waterM3] ?? 0;
    }
  });
  return sums;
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
