import { stringify } from 'csv-stringify/sync';
import type { ServerContext } from '../../context.js';
import { getDayBounds } from '../../time/time-zones.js';
import { authorizeStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import type { TimeZoneSpan } from '../telemetry/telemetry-types.js';
import { isUnitMetric } from './columns.js';
import { buildHistory } from './history.js';
import { formatDayStart } from './periods.js';
import type { HistoryMetric, HistoryQuery } from './schemas.js';

const MEASUREMENT_UNITS: Record<HistoryMetric, string> = {
  kwh: 'kWh',
  kw: 'kW',
  flow: 'm³/s',
  temp: '°C',
  level: 'm',
  rain_mm: 'mm',
  soc: '%',
};

const TEXTS = {
  en: { time: 'Time', complete: 'Day complete', yes: 'yes', no: 'no' },
  zh: { time: '时间', complete: '当日数据完整', yes: '是', no: '否' },
};

/** A row per interval up to now. A missing value is an empty cell. */
export function exportHistoryCsv(
  context: ServerContext,
  user: User,
  stationId: string,
  query: HistoryQuery,
): { fileName: string; text: string } {
  const station = authorizeStation(context, user, stationId, 'read');
  const history = buildHistory(context, station, query);
  const { metric, range, from, resolution, times } = history;
  const texts = TEXTS[user.language];
  const columns = isUnitMetric(metric)
    ? history.units
    : [{ name: station.name, series: history.series }];
  const incompleteDates = new Set(history.incompleteDates);
  const timeZoneSpans = context.telemetry.getTimeZoneSpans(station.id);
  const now = context.clock.now();

  const header = columns.map(({ name }) => `${name} (${MEASUREMENT_UNITS[metric]})`);
  const rows = times.flatMap((time, index) => {
    const start = resolution === 'day' ? formatStoredDayStart(time, timeZoneSpans) : time;
    const values = columns.map(({ series }) => series.values[index]);
    if (Date.parse(start) > now && values.every(value => value === null)) return [];
    return [[start, ...values, incompleteDates.has(start.slice(0, 10)) ? texts.no : texts.yes]];
  });
  return {
    fileName: `${metric}-${range}-${from}.csv`,
    text: stringify([[texts.time, ...header, texts.complete], ...rows], {
      bom: true,
      escape_formulas: true,
      record_delimiter: 'windows',
      // With a custom record delimiter, the library does not quote a lone CR or LF by itself. A
      // spreadsheet in a semicolon locale would start a new cell, and so a formula, at a semicolon.
      quoted_match: /[\r\n\t;]/,
    }),
  };
}

/** A day has the offset of the time zone in which it began, which the station may have changed since. */
function formatStoredDayStart(date: string, spans: TimeZoneSpan[]): string {
  const span = spans.find(({ timeZone, end }) => getDayBounds(date, timeZone).start < end);
  if (!span) throw new Error(`No time zone span covers ${date}`);
  return formatDayStart(date, span.timeZone);
}
