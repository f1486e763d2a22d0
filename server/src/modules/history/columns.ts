// Reads a metric straight from rollup cells. An object per interval would dominate a year's request.
import { getUnitOffset, STATION_CELL, UNIT_CELL } from '../telemetry/rollup-cells.js';
import type { Rows } from './intervals.js';
import type { HistoryMetric, HistorySeries } from './schemas.js';

const ROUNDING_FACTOR = 10_000;

/** The cells that make up one series. */
export interface Column {
  cellIndexes: number[];
  /**
   * `total` adds totals. `sum` adds the means of statistics, as for power. `mean` averages them,
   * as for temperature.
   */
  aggregation: 'total' | 'sum' | 'mean';
}

const METRIC_CELLS = {
  kwh: { cell: UNIT_CELL.kwh, aggregation: 'total', isPerUnit: true },
  kw: { cell: UNIT_CELL.kw, aggregation: 'sum', isPerUnit: true },
  flow: { cell: UNIT_CELL.flowM3s, aggregation: 'sum', isPerUnit: true },
  temp: { cell: UNIT_CELL.tempC, aggregation: 'mean', isPerUnit: true },
  level: { cell: STATION_CELL.levelM, aggregation: 'mean', isPerUnit: false },
  rain_mm: { cell: STATION_CELL.rainMm, aggregation: 'total', isPerUnit: false },
  soc: { cell: STATION_CELL.socPct, aggregation: 'mean', isPerUnit: false },
} as const;

export const isUnitMetric = (metric: HistoryMetric) => METRIC_CELLS[metric].isPerUnit;
export const isTotalMetric = (metric: HistoryMetric) =>
  METRIC_CELLS[metric].aggregation === 'total';

export function getColumn(metric: HistoryMetric, unitIndexes: number[]): Column {
  const { cell, aggregation, isPerUnit } = METRIC_CELLS[metric];
  const cellIndexes = isPerUnit ? unitIndexes.map(index => getUnitOffset(index) + cell) : [cell];
  return { cellIndexes, aggregation };
}

/** Includes every retired unit, because one may have run in the previous period. */
export function getStationColumn(metric: HistoryMetric, unitCount: number): Column {
  // Unlike a sum of the units' cells, the station's cell has the true minimum and maximum.
  if (metric === 'kw') return { cellIndexes: [STATION_CELL.totalKw], aggregation: 'sum' };
  return getColumn(metric, [...Array(unitCount).keys()]);
}

/** One value per row. NaN means no data, here as in the cells. */
export function readValues(rows: Rows, column: Column): number[] {
  return rows.map(cells => (cells ? readValue(cells, column) : NaN));
}

function readValue(cells: Float64Array, { cellIndexes, aggregation }: Column): number {
  let sum = 0;
  let count = 0;
  for (const index of cellIndexes) {
    const first = cells[index] ?? NaN;
    if (Number.isNaN(first)) continue;
    sum += aggregation === 'total' ? first : (cells[index + 1] ?? NaN) / first;
    count++;
  }
  if (count === 0) return NaN;
  return aggregation === 'mean' ? sum / count : sum;
}

/** The sum of totals, or the mean of means. Equal weights keep a sparse backfill from counting less. */
export function summarizeValues(values: number[], { aggregation }: Column): number {
  let sum = 0;
  let count = 0;
  for (const value of values) {
    if (Number.isNaN(value)) continue;
    sum += value;
    count++;
  }
  if (count === 0) return NaN;
  return aggregation === 'total' ? sum : sum / count;
}

export const toNullable = (value: number) => (Number.isFinite(value) ? value : null);

const roundValue = (value: number) =>
  toNullable(Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR);

/** A total comes from `dayRows`, so that it equals the dashboard's. */
export function buildSeries(rows: Rows, dayRows: Rows, column: Column): HistorySeries {
  const values = readValues(rows, column);
  const needsDays = column.aggregation === 'total' && rows !== dayRows;
  return {
    values: values.map(roundValue),
    band: buildBand(rows, column),
    value: toNullable(summarizeValues(needsDays ? readValues(dayRows, column) : values, column)),
  };
}

function buildBand(rows: Rows, { cellIndexes, aggregation }: Column): HistorySeries['band'] {
  // Units reach their extremes at different times, so the extremes of their sum are unknown.
  if (aggregation === 'total' || (aggregation === 'sum' && cellIndexes.length > 1)) return null;
  const band: NonNullable<HistorySeries['band']> = { min: [], max: [] };
  for (const cells of rows) {
    let min = Infinity;
    let max = -Infinity;
    for (const index of cellIndexes) {
      const cellMin = cells?.[index + 2] ?? NaN;
      const cellMax = cells?.[index + 3] ?? NaN;
      if (cellMin < min) min = cellMin;
      if (cellMax > max) max = cellMax;
    }
    band.min.push(roundValue(min));
    band.max.push(roundValue(max));
  }
  return band;
}
