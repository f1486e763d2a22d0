// Every query merges the stored rollups with the source's open buckets.
import { HOUR_MS } from '../../time/durations.js';
import {
  getDayStart,
  getLocalDayNumber,
  getLocalHourStart,
  getUtcOffsetMinutes,
  toDate,
  toDayNumber,
} from '../../time/time-zones.js';
import { groupBuckets, type Resolution } from './buckets.js';
import { MAX_READING_INTERVAL_MS } from './limits.js';
import { decodeOpenSamples, decodeRawChunk } from './raw-samples.js';
import {
  createCells,
  mergeCells,
  readNumber,
  readStationKwh,
  readStatistics,
  readUnitKwh,
  STATION_CELL,
  toRollup,
} from './rollup-cells.js';
import type { Source } from './source.js';
import type { TelemetryDatabase } from './telemetry-database.js';
import type {
  DayGeneration,
  DayRollup,
  RawSample,
  Rollup,
  RollupCells,
  TodayGeneration,
} from './telemetry-types.js';

const RECENT_HOUR_COUNT = 24;

export function queryToday(
  database: TelemetryDatabase,
  source: Source,
  now: number,
): TodayGeneration {
  const { timeZone, units } = source.state;
  const dayNumber = getLocalDayNumber(now, timeZone);
  if (source.cachedDay?.dayNumber !== dayNumber) {
    const cells = database.getRollups(source.id, 'day', dayNumber, dayNumber + 1).get(dayNumber);
    source.cachedDay = { dayNumber, cells };
  }
  const cells = groupBuckets(source, 'day', dayNumber).get(dayNumber) ?? createCells(units.length);
  if (source.cachedDay.cells) mergeCells(cells, source.cachedDay.cells);
  return {
    date: toDate(dayNumber),
    utcOffsetMinutes: getUtcOffsetMinutes(now, timeZone),
    kwh: readStationKwh(cells),
    kwhByUnitId: new Map(units.map(({ id }, index) => [id, readUnitKwh(cells, index)])),
  };
}

export function queryDailyGeneration(
  database: TelemetryDatabase,
  source: Source,
  { from, to }: { from: string; to: string },
  now: number,
): DayGeneration[] {
  const firstDay = toDayNumber(from);
  const endDay = toDayNumber(to) + 1;
  const cellsByDay = loadCells(database, source, 'day', firstDay, endDay);
  const isComplete = createCompletenessCheck(source, now);
  return Array.from({ length: endDay - firstDay }, (_, index) => {
    const dayNumber = firstDay + index;
    const cells = cellsByDay.get(dayNumber);
    return {
      date: toDate(dayNumber),
      kwh: cells ? readStationKwh(cells) : null,
      complete: cells !== undefined && isComplete(dayNumber, cells),
    };
  });
}

export function queryDayRollups(
  database: TelemetryDatabase,
  source: Source,
  { from, to }: { from: string; to: string },
  now: number,
): DayRollup[] {
  const { timeZone, units } = source.state;
  const cellsByDay = loadCells(database, source, 'day', toDayNumber(from), toDayNumber(to) + 1);
  const isComplete = createCompletenessCheck(source, now);
  return sortByPeriod(cellsByDay).map(([dayNumber, cells]) => ({
    ...toRollup(getDayStart(dayNumber, timeZone), cells, units),
    date: toDate(dayNumber),
    complete: isComplete(dayNumber, cells),
  }));
}

export function queryRollups(
  database: TelemetryDatabase,
  source: Source,
  resolution: '5m' | 'hour',
  { start, end }: { start: number; end: number },
): Rollup[] {
  return sortByPeriod(loadCells(database, source, resolution, start, end)).map(([period, cells]) =>
    toRollup(period, cells, source.state.units),
  );
}

export function queryRollupCells(
  database: TelemetryDatabase,
  source: Source,
  resolution: Resolution,
  { start, end }: { start: number; end: number },
  now: number,
): RollupCells {
  return {
    unitIds: source.state.units.map(({ id }) => id),
    cellsByPeriod: loadCells(database, source, resolution, start, end),
    isDayComplete: createCompletenessCheck(source, now),
  };
}

export function queryRecentOutputKw(
  database: TelemetryDatabase,
  source: Source,
  now: number,
): (number | null)[] {
  const end = getLocalHourStart(now, source.state.timeZone) + HOUR_MS;
  const start = end - RECENT_HOUR_COUNT * HOUR_MS;
  const outputKw = new Array<number | null>(RECENT_HOUR_COUNT).fill(null);
  for (const [period, cells] of loadCells(database, source, 'hour', start, end)) {
    const totalKw = readStatistics(cells, STATION_CELL.totalKw);
    if (totalKw) outputKw[Math.floor((period - start) / HOUR_MS)] = totalKw.sum / totalKw.count;
  }
  return outputKw;
}

export function queryRawSamples(
  database: TelemetryDatabase,
  source: Source,
  { start, end }: { start: number; end: number },
): RawSample[] {
  const chunks: RawSample[][] = [];
  for (const chunk of database.iterateRawChunks(source.id, start)) {
    if (chunk.firstTs >= end) break;
    chunks.push(decodeRawChunk(chunk, source.state.units));
  }
  chunks.push(decodeOpenSamples(source));
  return chunks.flat().filter(({ ts }) => ts >= start && ts < end);
}

function loadCells(
  database: TelemetryDatabase,
  source: Source,
  resolution: Resolution,
  start: number,
  end: number,
): Map<number, Float64Array> {
  const cellsByPeriod = database.getPackedRollups(source.id, resolution, start, end);
  for (const [period, cells] of groupBuckets(source, resolution, start)) {
    if (period >= end) continue;
    const storedCells = cellsByPeriod.get(period);
    if (storedCells) mergeCells(cells, storedCells);
    cellsByPeriod.set(period, cells);
  }
  return cellsByPeriod;
}

function sortByPeriod(cellsByPeriod: Map<number, Float64Array>): [number, Float64Array][] {
  return [...cellsByPeriod].sort(([left], [right]) => left - right);
}

/** A gap is marked in the cells only by a later frame, so one that is still open is checked here. */
function createCompletenessCheck({ state }: Source, now: number) {
  const activeUnits = state.units.filter(unit => !unit.isRetired);
  const oldestReadAt = Math.min(now, ...activeUnits.map(unit => unit.readAt ?? now));
  const firstGapDay =
    now - oldestReadAt > MAX_READING_INTERVAL_MS
      ? getLocalDayNumber(oldestReadAt, state.timeZone)
      : Infinity;
  return (dayNumber: number, cells: Float64Array) =>
    dayNumber < firstGapDay &&
    readStationKwh(cells) !== null &&
    readNumber(cells, STATION_CELL.incompleteCount) === null;
}
