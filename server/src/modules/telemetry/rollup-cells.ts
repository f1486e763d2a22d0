// A rollup is an array of doubles: the station's cells, then each unit's in the order of
// `SourceState.units`. NaN means no data. Stored rows use this layout, so changing it needs a migration.
import type { Rollup, Statistics, UnitRollup } from './telemetry-types.js';

/** Statistics take four cells (count, sum, min, max) and come first; totals take one. */
export const STATION_CELL = {
  totalKw: 0,
  levelM: 4,
  spillM3s: 8,
  socPct: 12,
  storageKw: 16,
  spillM3: 20,
  rainMm: 21,
  incompleteCount: 22,
} as const;
export const UNIT_CELL = {
  kw: 0,
  flowM3s: 4,
  tempC: 8,
  kwh: 12,
  waterM3: 13,
  runningS: 14,
} as const;

const STATISTICS_CELL_COUNT = 4;
const STATION_CELL_COUNT = 23;
const UNIT_CELL_COUNT = 15;

export function getUnitOffset(unitIndex: number): number {
  return STATION_CELL_COUNT + unitIndex * UNIT_CELL_COUNT;
}

export function createCells(unitCount: number): Float64Array {
  return new Float64Array(getUnitOffset(unitCount)).fill(NaN);
}

/** Null for NaN, and for an index past the end of a row that was stored with fewer units. */
export function readNumber(values: Float64Array | Float32Array, index: number): number | null {
  const value = values[index];
  return value === undefined || Number.isNaN(value) ? null : value;
}

export function addTotal(cells: Float64Array, index: number, amount: number): void {
  cells[index] = (cells[index] || 0) + amount;
}

export function addSample(cells: Float64Array, index: number, value: number | null): void {
  if (value !== null) addStatistics(cells, index, 1, value, value, value);
}

function addStatistics(
  cells: Float64Array,
  index: number,
  count: number,
  sum: number,
  min: number,
  max: number,
): void {
  addTotal(cells, index, count);
  addTotal(cells, index + 1, sum);
  // Negated, so that the comparison also replaces the NaN of an empty cell.
  if (!(readCell(cells, index + 2) <= min)) cells[index + 2] = min;
  if (!(readCell(cells, index + 3) >= max)) cells[index + 3] = max;
}

/** Unlike `readNumber`, this allocates nothing, which the merge loops depend on. */
function readCell(cells: Float64Array, index: number): number {
  return cells[index] ?? NaN;
}

export function readStatistics(cells: Float64Array, index: number): Statistics | null {
  const count = readNumber(cells, index);
  if (count === null) return null;
  return {
    count,
    sum: readCell(cells, index + 1),
    min: readCell(cells, index + 2),
    max: readCell(cells, index + 3),
  };
}

/** `target` must have at least as many units as `cells`. */
export function mergeCells(target: Float64Array, cells: Float64Array): void {
  mergeSection(target, cells, 0, STATION_CELL.spillM3, STATION_CELL_COUNT);
  for (let offset = STATION_CELL_COUNT; offset < cells.length; offset += UNIT_CELL_COUNT) {
    mergeSection(target, cells, offset, offset + UNIT_CELL.kwh, offset + UNIT_CELL_COUNT);
  }
}

function mergeSection(
  target: Float64Array,
  cells: Float64Array,
  start: number,
  totalsStart: number,
  end: number,
): void {
  for (let index = start; index < totalsStart; index += STATISTICS_CELL_COUNT) {
    const count = readCell(cells, index);
    if (Number.isNaN(count)) continue;
    const sum = readCell(cells, index + 1);
    addStatistics(
      target,
      index,
      count,
      sum,
      readCell(cells, index + 2),
      readCell(cells, index + 3),
    );
  }
  for (let index = totalsStart; index < end; index++) {
    const amount = readCell(cells, index);
    if (!Number.isNaN(amount)) addTotal(target, index, amount);
  }
}

export function readUnitKwh(cells: Float64Array, unitIndex: number): number | null {
  return readNumber(cells, getUnitOffset(unitIndex) + UNIT_CELL.kwh);
}

export function readStationKwh(cells: Float64Array): number | null {
  let totalKwh: number | null = null;
  for (let unitIndex = 0; getUnitOffset(unitIndex) < cells.length; unitIndex++) {
    const kwh = readUnitKwh(cells, unitIndex);
    if (kwh !== null) totalKwh = (totalKwh ?? 0) + kwh;
  }
  return totalKwh;
}

export function toRollup(start: number, cells: Float64Array, units: { id: string }[]): Rollup {
  return {
    start,
    totalKw: readStatistics(cells, STATION_CELL.totalKw),
    levelM: readStatistics(cells, STATION_CELL.levelM),
    spillM3s: readStatistics(cells, STATION_CELL.spillM3s),
    socPct: readStatistics(cells, STATION_CELL.socPct),
    storageKw: readStatistics(cells, STATION_CELL.storageKw),
    kwh: readStationKwh(cells),
    spillM3: readNumber(cells, STATION_CELL.spillM3),
    rainMm: readNumber(cells, STATION_CELL.rainMm),
    units: Object.fromEntries(units.map(({ id }, index) => [id, toUnitRollup(cells, index)])),
  };
}

function toUnitRollup(cells: Float64Array, unitIndex: number): UnitRollup {
  const offset = getUnitOffset(unitIndex);
  return {
    kw: readStatistics(cells, offset + UNIT_CELL.kw),
    flowM3s: readStatistics(cells, offset + UNIT_CELL.flowM3s),
    tempC: readStatistics(cells, offset + UNIT_CELL.tempC),
    kwh: readUnitKwh(cells, unitIndex),
    waterM3: readNumber(cells, offset + UNIT_CELL.waterM3),
    runningS: readNumber(cells, offset + UNIT_CELL.runningS),
  };
}
