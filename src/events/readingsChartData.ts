import type { Schemas } from '../api/types';
import { getExtent, getFiniteValues } from '../components/charts/scales';
import type { Series } from '../components/charts/series';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../format/times';
import { i18n } from '../i18n/i18n';
import { isUnitMetric, METRICS, UNIT_COLORS, type ReadingMetric } from './metrics';

type Readings = Schemas['ReadingsAround'];

export const MAX_TICK_COUNT = 4;
const TICK_INTERVALS_MS = [
  ...[1, 2, 5, 10, 15, 30].map(minutes => minutes * MINUTE_MS),
  ...[1, 2, 3, 6, 12].map(hours => hours * HOUR_MS),
];

/** The series of the unit or of the station. Temperature has no station value, so each unit's is shown. */
export function selectSeries({ series }: Readings, metric: ReadingMetric, unitId: string | null) {
  const candidates = series.filter(item => item.metric === metric);
  const match = candidates.find(item => item.unitId === unitId);
  if (match) return [match];
  if (unitId === null) return candidates;
  // A station total is no substitute for a unit's own value.
  return isUnitMetric(metric) ? [] : candidates;
}

/** Inserts a null point wherever readings are missing, so that the line breaks there. */
export function createPoints({ times, maxGapS }: Readings, values: (number | null)[]) {
  const positions = times.map(time => Date.parse(time));
  return positions.flatMap((x, index) => {
    const previousX = positions[index - 1] ?? x;
    const point = { x, y: values[index] ?? null };
    return x - previousX > maxGapS * SECOND_MS
      ? [{ x: (x + previousX) / 2, y: null }, point]
      : [point];
  });
}

/** A line for each selected series. More than `UNIT_COLORS` become their mean and their range. */
export function createLines(
  readings: Readings,
  metric: ReadingMetric,
  unitId: string | null,
): Series[] {
  const series = selectSeries(readings, metric, unitId);
  const { tone } = METRICS[metric];
  if (series.length <= UNIT_COLORS.length) {
    return series.map(({ unitName, values }, index) => ({
      label: unitName ?? i18n.t('events.chart.total'),
      color: series.length > 1 ? (UNIT_COLORS[index] ?? tone) : tone,
      points: createPoints(readings, values),
      filled: series.length === 1,
    }));
  }
  const unitPoints = series.map(({ values }) => createPoints(readings, values));
  const points = (unitPoints[0] ?? []).map(({ x }, index) => {
    const values = getFiniteValues(unitPoints.map(line => line[index]?.y));
    if (values.length === 0) return { x, y: null };
    const [low, high] = getExtent(values);
    return { x, y: values.reduce((sum, value) => sum + value) / values.length, low, high };
  });
  return [{ label: i18n.t('events.chart.unitMean'), color: tone, points }];
}

/** Round local times from `start` to `end`; `start` alone when there is none. */
export function createTimeTicks(start: number, end: number, utcOffsetMinutes: number): number[] {
  const intervalMs = TICK_INTERVALS_MS.find(ms => (end - start) / ms < MAX_TICK_COUNT) ?? DAY_MS;
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const ticks = [];
  const firstTick = Math.ceil((start + offsetMs) / intervalMs) * intervalMs - offsetMs;
  for (let tick = firstTick; tick <= end; tick += intervalMs) ticks.push(tick);
  return ticks.length > 0 ? ticks : [start];
}
