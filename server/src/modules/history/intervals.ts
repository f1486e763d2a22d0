import type { ServerContext } from '../../context.js';
import type { StationRow } from '../stations/tables.js';
import { createCells, mergeCells } from '../telemetry/rollup-cells.js';
import type { RollupCells, TimeZoneSpan } from '../telemetry/telemetry-types.js';
import { listIntervals, type Period } from './periods.js';

/** The rollup cells of consecutive intervals. Undefined is an interval without data. */
export type Rows = (Float64Array | undefined)[];

export interface Days {
  rows: Rows;
  completeFlags: boolean[];
  /** A unit's index here is its index in the cells. */
  unitIds: string[];
}

export function loadDays({ telemetry }: ServerContext, station: StationRow, period: Period): Days {
  const { firstDay, endDay } = period;
  const stored = telemetry.getRollupCells(station.id, 'day', firstDay, endDay);
  const days: Days = { rows: [], completeFlags: [], unitIds: stored.unitIds };
  for (let dayNumber = firstDay; dayNumber < endDay; dayNumber++) {
    const cells = stored.cellsByPeriod.get(dayNumber);
    days.rows.push(cells);
    days.completeFlags.push(cells !== undefined && stored.isDayComplete(dayNumber, cells));
  }
  return days;
}

/** Each interval is in the time zone that it was stored under, so hours add up to their day. */
export function loadIntervals(
  { telemetry }: ServerContext,
  station: StationRow,
  period: Period,
  resolution: '5m' | 'hour',
): { rows: Rows; intervals: TimeZoneSpan[] } {
  const result: { rows: Rows; intervals: TimeZoneSpan[] } = { rows: [], intervals: [] };
  for (const span of telemetry.getTimeZoneSpans(station.id)) {
    const intervals = listIntervals(period, resolution, span);
    const [first, last] = [intervals[0], intervals.at(-1)];
    if (!first || !last) continue;
    const stored = telemetry.getRollupCells(station.id, resolution, first.start, last.end);
    result.rows.push(...groupByInterval(stored, intervals));
    result.intervals.push(...intervals);
  }
  return result;
}

function groupByInterval({ unitIds, cellsByPeriod }: RollupCells, intervals: TimeZoneSpan[]): Rows {
  const rows: Rows = intervals.map(() => undefined);
  let index = 0;
  // Where daylight saving shifts by half an hour, a stored hour starts inside an interval.
  for (const [time, cells] of [...cellsByPeriod].sort(([left], [right]) => left - right)) {
    while (time >= (intervals[index]?.end ?? Infinity)) index++;
    const earlierCells = rows[index];
    rows[index] = earlierCells ? combineCells(unitIds.length, earlierCells, cells) : cells;
  }
  return rows;
}

function combineCells(unitCount: number, ...parts: Float64Array[]): Float64Array {
  const cells = createCells(unitCount);
  for (const part of parts) mergeCells(cells, part);
  return cells;
}
