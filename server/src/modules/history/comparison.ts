import type { ServerContext } from '../../context.js';
import { DAY_MS } from '../../time/durations.js';
import { getDayStart, getLocalDayNumber, getSameWallTime, toDate } from '../../time/time-zones.js';
import type { StationRow } from '../stations/tables.js';
import { type Column, readValues, summarizeValues, toNullable } from './columns.js';
import { loadDays, loadIntervals } from './intervals.js';
import { getPeriod, type Period } from './periods.js';
import type { History, HistoryRange } from './schemas.js';

/** With less, a station's first weeks would show as a rise of several hundred percent. */
const MIN_COVERAGE = 0.9;

interface CurrentPeriod {
  range: HistoryRange;
  period: Period;
  column: Column;
  value: number | null;
}

/** A running period is compared with the previous one up to the same day and clock time. */
export function compareWithPrevious(
  context: ServerContext,
  station: StationRow,
  { range, period, column, value }: CurrentPeriod,
): History['previous'] {
  const { timeZone } = station;
  const now = context.clock.now();
  const today = getLocalDayNumber(now, timeZone);
  const { firstDay, endDay } = getPeriod(range, period.firstDay - 1);
  const partial = today >= period.firstDay && today < period.endDay;
  const cutoffDay = partial ? Math.min(endDay, firstDay + today - period.firstDay) : endDay;
  const cutoff =
    cutoffDay < endDay ? getSameWallTime(now, cutoffDay, timeZone) : getDayStart(endDay, timeZone);

  // The means of a day or week come from hours, as in its chart.
  const usesHours = column.aggregation !== 'total' && (range === 'day' || range === 'week');
  const firstHourDay = usesHours ? firstDay : cutoffDay;
  const days = loadDays(context, station, { firstDay, endDay: firstHourDay });
  const dayValues = readValues(days.rows, column).filter(Number.isFinite);
  const hourPeriod = { firstDay: firstHourDay, endDay: Math.min(endDay, cutoffDay + 1) };
  const hours = summarizeHours(loadIntervals(context, station, hourPeriod, 'hour'), column, cutoff);

  const coveredMs = dayValues.length * DAY_MS + hours.coveredMs;
  const isCovered = coveredMs >= MIN_COVERAGE * (cutoff - getDayStart(firstDay, timeZone));
  const previousValue = isCovered ? summarizeValues([...dayValues, hours.value], column) : NaN;
  return {
    from: toDate(firstDay),
    to: toDate(endDay - 1),
    value: toNullable(previousValue),
    changePct: toNullable((100 * ((value ?? NaN) - previousValue)) / Math.abs(previousValue)),
    partial,
  };
}

/** The total of the hour that contains `cutoff` counts in proportion. */
function summarizeHours(
  { rows, intervals }: ReturnType<typeof loadIntervals>,
  column: Column,
  cutoff: number,
) {
  const values: number[] = [];
  let coveredMs = 0;
  const hourValues = readValues(rows, column);
  intervals.forEach(({ start, end }, index) => {
    const value = hourValues[index] ?? NaN;
    if (Number.isNaN(value) || start >= cutoff) return;
    const durationMs = Math.min(end, cutoff) - start;
    values.push(column.aggregation === 'total' ? (value * durationMs) / (end - start) : value);
    coveredMs += durationMs;
  });
  return { value: summarizeValues(values, column), coveredMs };
}
