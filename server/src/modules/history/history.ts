import type { ServerContext } from '../../context.js';
import {
  formatStationTime,
  getDayStart,
  getLocalDayNumber,
  toDate,
  toDayNumber,
} from '../../time/time-zones.js';
import { authorizeStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import type { StationRow } from '../stations/tables.js';
import type { Resolution } from '../telemetry/buckets.js';
import { BUCKET_RETENTION_MS } from '../telemetry/limits.js';
import {
  buildSeries,
  getColumn,
  getStationColumn,
  isTotalMetric,
  isUnitMetric,
} from './columns.js';
import { compareWithPrevious } from './comparison.js';
import { loadDays, loadIntervals } from './intervals.js';
import { getPeriod, listDates } from './periods.js';
import type { History, HistoryQuery } from './schemas.js';
import { buildTotals, sumUnitDays } from './totals.js';
import { selectUnits } from './unit-selection.js';

export function getHistory(
  context: ServerContext,
  user: User,
  stationId: string,
  query: HistoryQuery,
): History {
  return buildHistory(context, authorizeStation(context, user, stationId, 'read'), query);
}

export function buildHistory(
  context: ServerContext,
  station: StationRow,
  query: HistoryQuery,
): History {
  const { metric, range, date } = query;
  const { timeZone, netHeadM } = station;
  const now = context.clock.now();
  const today = getLocalDayNumber(now, timeZone);
  const period = getPeriod(range, date === undefined ? today : toDayNumber(date));
  const dates = listDates(period);
  const days = loadDays(context, station, period);
  const resolution = selectResolution(query, now - getDayStart(period.firstDay, timeZone));
  const subDay = resolution === 'day' ? null : loadIntervals(context, station, period, resolution);
  const rows = subDay?.rows ?? days.rows;

  const { availableUnits, chosenUnits } = selectUnits(context, station.id, days, query.unitIds);
  const unitIndexes = chosenUnits.map(({ id }) => days.unitIds.indexOf(id));
  const column =
    chosenUnits.length === availableUnits.length
      ? getStationColumn(metric, days.unitIds.length)
      : getColumn(metric, unitIndexes);
  const series = buildSeries(rows, days.rows, column);
  const unitSums = unitIndexes.map(unitIndex => sumUnitDays(days, unitIndex));
  const units = (isUnitMetric(metric) ? chosenUnits : []).map((unit, index) => ({
    ...unit,
    series: buildSeries(rows, days.rows, getColumn(metric, unitIndexes.slice(index, index + 1))),
    totals: buildTotals(unitSums.slice(index, index + 1), netHeadM),
  }));

  return {
    metric,
    range,
    from: toDate(period.firstDay),
    to: toDate(period.endDay - 1),
    resolution,
    times:
      subDay?.intervals.map(({ start, timeZone: zone }) => formatStationTime(start, zone)) ?? dates,
    series,
    units,
    availableUnits,
    totals: buildTotals(unitSums, netHeadM),
    previous: compareWithPrevious(context, station, { range, period, column, value: series.value }),
    incompleteDates: dates.filter(
      (_, index) => period.firstDay + index <= today && !days.completeFlags[index],
    ),
  };
}

function selectResolution({ metric, range }: HistoryQuery, ageMs: number): Resolution {
  if (isTotalMetric(metric)) return range === 'day' ? 'hour' : 'day';
  if (range === 'day') return ageMs < BUCKET_RETENTION_MS ? '5m' : 'hour';
  return range === 'week' ? 'hour' : 'day';
}
