import type { ServerContext } from '../../context.js';
import type { StationRow } from '../stations/tables.js';
import { createCells, mergeCells } from '../telemetry/rollup-cells.js';
import { listBoundaries, type Period } from './periods.js';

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

/** `boundaries` has one more item than `rows`: the end of the last interval. */
export function loadIntervals(
  { telemetry }: ServerContext,
  station: StationRow,
  period: Period,
  resolution: '5m' | 'hour',
): { rows: Rows; boundaries: number[] } {
  const boundaries = listBoundaries(period, resolution, station.timeZone);
  const [start, end] = [Math.min(...boundaries), Math.max(...boundaries)];
  const stored = telemetry.getRollupCells(station.id, resolution, start, end);
  const rows: Rows = boundaries.slice(1).map(() => undefined);
  let index = 0;
  // Hours that were stored under an earlier time zone may start between two boundaries.
  for (const [time, cells] of [...stored.cellsByPeriod].sort(([left], [right]) => left - right)) {
    while (time >= (boundaries[index + 1] ?? Infinity)) index++;
    const earlierCells = rows[index];
    rows[index] = earlierCells ? combineCells(stored.unitIds.length, earlierCells, cells) : cells;
  }
  return { rows, boundaries };
}

function combineCells(unitCount: number, ...parts: Float64Array[]): Float64Array {
  const cells = createCells(unitCount);
  for (const part of parts) mergeCells(cells, part);
  return cells;
}
