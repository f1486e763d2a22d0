// The server sends times in the station's zone, so every label is a part of one: no zone lookup per point.
import type { AlarmRule } from '../../api/alarmRules';
import type { History, HistorySeries } from '../../api/history';
import type { Station } from '../../api/types';
import type { Bar } from '../../components/charts/bars';
import type { LimitLine } from '../../components/charts/ChartAxes';
import type { ChartPoint } from '../../components/charts/paths';
import type { Series } from '../../components/charts/series';
import { METRICS, UNIT_COLORS } from '../../events/metrics';
import { formatQuantity } from '../../format/quantities';
import { sumReadings } from '../../format/sumReadings';
import { formatCalendarDate } from '../../format/times';
import { i18n } from '../../i18n/i18n';
import { formatUnitName } from './historyDisplay';

const TICK_TIMES = ['00:00', '06:00', '12:00', '18:00'];
const TICK_DAYS = ['01', '08', '15', '22', '29'];
const TICK_MONTHS = ['01', '04', '07', '10'];

export type StationLimits = Pick<Station, 'ratedKw' | 'levelMin' | 'levelMax'>;

/** `21 Dec`, `14:00` or `21 Dec 14:00`. A repeated clock time also gets its UTC offset. */
export function formatInterval({ range, resolution, times }: History, index: number): string {
  const time = times[index] ?? '';
  if (resolution === 'day') return formatCalendarDate(time);
  const wallTime = time.slice(0, 19);
  const isRepeated = times.some(other => other !== time && other.startsWith(wallTime));
  const clockTime = time.slice(11, 16) + (isRepeated ? ` (${time.slice(19)})` : '');
  return range === 'day' ? clockTime : `${formatCalendarDate(time.slice(0, 10))} ${clockTime}`;
}

function getTickLabel(range: History['range'], time: string): string | undefined {
  const clockTime = time.slice(11, 16);
  const day = time.slice(8, 10);
  switch (range) {
    case 'day':
      return TICK_TIMES.includes(clockTime) ? clockTime : undefined;
    case 'week':
      if (clockTime !== '' && clockTime !== '12:00') return undefined;
      return formatCalendarDate(time.slice(0, 10), 'weekdayShort');
    case 'month':
      return TICK_DAYS.includes(day) ? String(Number(day)) : undefined;
    case 'year':
      if (day !== '01' || !TICK_MONTHS.includes(time.slice(5, 7))) return undefined;
      return formatCalendarDate(time, 'monthShort');
  }
}

/** A year has a bar per month: 365 bars would each be thinner than a pixel. */
export function buildBars(history: History): Bar[] {
  const { range, times, series, incompleteDates } = history;
  if (range === 'year') return buildMonthBars(history);
  return times.map((time, index) => ({
    label: formatInterval(history, index),
    tickLabel: getTickLabel(range, time),
    value: series.values[index] ?? null,
    incomplete: incompleteDates.includes(time),
  }));
}

function buildMonthBars({ times, series, incompleteDates }: History): Bar[] {
  const firstDates = times.filter(date => date.endsWith('-01'));
  const startIndexes = firstDates.map(date => times.indexOf(date));
  const incompleteMonths = new Set(incompleteDates.map(date => date.slice(0, 7)));
  return firstDates.map((date, index) => ({
    label: formatCalendarDate(date, 'month'),
    tickLabel: formatCalendarDate(date, 'monthNarrow'),
    value: sumReadings(series.values.slice(startIndexes[index], startIndexes[index + 1])),
    incomplete: incompleteMonths.has(date.slice(0, 7)),
  }));
}

/** `x` is the index in `times`. */
export function buildTicks({ range, times }: History): { x: number; label: string }[] {
  return times.flatMap((time, x) => {
    const label = getTickLabel(range, time);
    return label === undefined ? [] : [{ x, label }];
  });
}

/** One line for the chosen units together, or one each where their differences are what matters. */
export function buildLines({ metric, range, series, units }: History): Series[] {
  // A year has over one point per pixel, and several such lines take most of a frame to build.
  const comparesUnits = range !== 'year' && (metric === 'temp' || series.band === null);
  if (comparesUnits && units.length > 1 && units.length <= UNIT_COLORS.length) {
    return units.map((unit, index) => ({
      label: formatUnitName(unit),
      color: UNIT_COLORS[index] ?? 'neutral',
      points: buildPoints(unit.series),
    }));
  }
  const label = i18n.t(`history.metrics.${metric}`);
  const color = METRICS[metric].tone;
  return [{ label, color, points: buildPoints(series), filled: range === 'day' }];
}

function buildPoints({ values, band }: HistorySeries): ChartPoint[] {
  return values.map((y, x) => ({ x, y, low: band?.min[x], high: band?.max[x] }));
}

export function buildLimits(
  history: History,
  station: StationLimits,
  rules: AlarmRule[],
): LimitLine[] {
  const { metric, units, availableUnits } = history;
  const createLimit = (name: 'rated' | 'maximum' | 'minimum' | 'limit', value: number) => ({
    value,
    label: i18n.t(`history.chart.${name}`, {
      value: formatQuantity(METRICS[metric].kind, value),
    }),
  });
  if (metric === 'level') {
    return [createLimit('maximum', station.levelMax), createLimit('minimum', station.levelMin)];
  }
  if (metric === 'kw' && units.length === availableUnits.length) {
    return [{ ...createLimit('rated', station.ratedKw), color: 'secondary' }];
  }
  if (metric !== 'temp') return [];
  const thresholds = rules
    .filter(rule => rule.metric === 'temp' && rule.op === 'gt')
    .filter(rule => rule.unitId === null || units.some(unit => unit.id === rule.unitId))
    .map(rule => rule.threshold);
  return thresholds.length === 0 ? [] : [createLimit('limit', Math.min(...thresholds))];
}
