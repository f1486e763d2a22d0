import { HOUR_MS } from '../../time/durations.js';
import { getDayStart, getLocalDayNumber, getLocalHourStart } from '../../time/time-zones.js';
import { BUCKET_MS } from './limits.js';
import { addTotal, createCells, mergeCells, STATION_CELL } from './rollup-cells.js';
import type { Source, SourceState } from './source.js';

export type Resolution = '5m' | 'hour' | 'day';

/** A longer interval is split by the hour, so that a month's outage does not create 9,000 buckets. */
const MAX_FINE_SPLIT_MS = 6 * HOUR_MS;

export function getBucket(source: Source, ts: number): Float64Array {
  const bucketIndex = Math.floor(ts / BUCKET_MS);
  let cells = source.buckets.get(bucketIndex);
  if (!cells) {
    cells = createCells(source.state.units.length);
    source.buckets.set(bucketIndex, cells);
  }
  return cells;
}

/** Splits `amount` by time over the buckets from `start` to `end`. */
export function spreadAmount(
  source: Source,
  cellIndex: number,
  amount: number,
  start: number,
  end: number,
): void {
  const durationMs = end - start;
  for (let partStart = start; partStart < end;) {
    const boundary =
      durationMs > MAX_FINE_SPLIT_MS
        ? getLocalHourStart(partStart, source.state.timeZone) + HOUR_MS
        : (Math.floor(partStart / BUCKET_MS) + 1) * BUCKET_MS;
    const partEnd = Math.min(end, boundary);
    addTotal(
      getBucket(source, partStart),
      cellIndex,
      amount * ((partEnd - partStart) / durationMs),
    );
    partStart = partEnd;
  }
}

export function markIncomplete(source: Source, ts: number): void {
  addTotal(getBucket(source, ts), STATION_CELL.incompleteCount, 1);
}

/** Marks every local day that overlaps [`start`, `end`). */
export function markGap(source: Source, start: number, end: number): void {
  const { timeZone } = source.state;
  let dayNumber = getLocalDayNumber(start, timeZone);
  for (let ts = start; ts < end; ts = getDayStart(++dayNumber, timeZone)) {
    markIncomplete(source, ts);
  }
}

/** Merges the open buckets into new arrays, by the `period` of the rollups table from `firstPeriod` on. */
export function groupBuckets(
  source: Source,
  resolution: Resolution,
  firstPeriod: number,
): Map<number, Float64Array> {
  const { state } = source;
  const cellsByPeriod = new Map<number, Float64Array>();
  for (const [bucketIndex, cells] of source.buckets) {
    const period = getPeriod(bucketIndex * BUCKET_MS, resolution, state);
    if (period < firstPeriod) continue;
    const target = cellsByPeriod.get(period) ?? createCells(state.units.length);
    mergeCells(target, cells);
    cellsByPeriod.set(period, target);
  }
  return cellsByPeriod;
}

function getPeriod(bucketStart: number, resolution: Resolution, state: SourceState): number {
  if (resolution === '5m') return bucketStart;
  // A change of time zone starts a new hour, so that each stored hour belongs to exactly one day.
  const timeZoneStart = state.earlierTimeZones.at(-1)?.end ?? -Infinity;
  const time = Math.max(bucketStart, timeZoneStart);
  return resolution === 'hour'
    ? Math.max(getLocalHourStart(time, state.timeZone), timeZoneStart)
    : getLocalDayNumber(time, state.timeZone);
}
