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

export function addTotal(cells: Float64Array, index: number, amount: number | null): void {
  if (amount !== null) cells[index] = (readNumber(cells, index) ?? 0) + amount;
}

export function addSample(cells: Float64Array, index: number, value: number | null): void {
  if (value !== null) addStatistics(cells, index, { count: 1, sum: value, min: value, max: value });
}

function addStatistics(cells: Float64Array, index: number, statistics: Statistics): void {
  addTotal(cells, index, statistics.count);
  addTotal(cells, index + 1, statistics.sum);
  cells[index + 2] = Math.min(readNumber(cells, index + 2) ?? Infinity, statistics.min);
  cells[index + 3] = Math.max(readNumber(cells, index + 3) ?? -Infinity, statistics.max);
}

export function readStatistics(cells: Float64Array, index: number): Statistics | null {
  const count = readNumber(cells, index);
  if (count === null) return null;
  return {
    count,
    sum: cells[index + 1] ?? NaN,
    min: cells[index + 2] ?? NaN,
    max: cells[index + 3] ?? NaN,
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
    const statistics = readStatistics(cells, index);
    if (statistics) addStatistics(target, index, statistics);
  }
  for (let index = totalsStart; index < end; index++) {
    addTotal(target, index, readNumber(cells, index));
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
