import type { Diagnosis } from '../../api/diagnosis';
import type { Schemas } from '../../api/types';
import type { LimitLine } from '../../components/charts/ChartAxes';
import type { Series } from '../../components/charts/series';
import { describeEvent } from '../../events/describeEvent';
import { formatMetricValue, isUnitMetric, METRICS, type ReadingMetric } from '../../events/metrics';
import { createPoints, createTimeTicks, MAX_TICK_COUNT } from '../../events/readingsChartData';
import {
  DAY_MS,
  formatCalendarDate,
  formatTime,
  getCalendarDate,
  type Zone,
} from '../../format/times';
import { i18n } from '../../i18n/i18n';

export interface Panel {
  metric: ReadingMetric;
  series: Series[];
  limits: LimitLine[];
}

const UNIT_METRICS: ReadingMetric[] = ['temp', 'kw', 'flow', 'level'];
const STATION_METRICS: ReadingMetric[] = ['kw', 'flow', 'level', 'soc'];

/** The alarm's own measurement comes first. A measurement without readings has no panel. */
export function createPanels(diagnosis: Diagnosis): Panel[] {
  const { chart } = describeEvent(diagnosis.event);
  const metrics = diagnosis.event.unitId === null ? STATION_METRICS : UNIT_METRICS;
  return [...new Set(chart ? [chart.metric, ...metrics] : metrics)].flatMap(metric => {
    const series = createSeries(diagnosis, metric);
    const value = metric === chart?.metric ? chart.limit : undefined;
    const label = i18n.t('events.chart.limit', { value: formatMetricValue(metric, value) });
    const limits = value === undefined ? [] : [{ value, label }];
    return series.length === 0 ? [] : [{ metric, series, limits }];
  });
}

function createSeries(
  { readings, event, normalTempC }: Diagnosis,
  metric: ReadingMetric,
): Series[] {
  const candidates = readings.series.filter(item => item.metric === metric);
  const own = candidates.find(({ unitId }) => !isUnitMetric(metric) || unitId === event.unitId);
  if (!own) return [];
  const series: Series[] = [
    {
      label: own.unitName ?? i18n.t('events.chart.total'),
      color: METRICS[metric].tone,
      points: createPoints(readings, own.values),
      filled: metric !== 'temp',
    },
  ];
  if (metric !== 'temp') return series;

  if (normalTempC.some(value => value !== null)) {
    const points = createPoints(readings, normalTempC);
    series.push({
      label: i18n.t('diagnosis.charts.usual'),
      color: 'success',
      points,
      dashed: true,
    });
  }
  const sisters = candidates
    .filter(item => item !== own)
    .map(item => ({ ...item, values: maskStoppedTimes(readings, item) }))
    .filter(({ values }) => values.some(value => value !== null));
  if (sisters.length > 0) {
    const maxima = readings.times.map((_, index) => {
      const values = sisters.flatMap(sister => sister.values[index] ?? []);
      return values.length === 0 ? null : Math.max(...values);
    });
    const label =
      (sisters.length === 1 && sisters[0]?.unitName) || i18n.t('diagnosis.charts.sisters');
    series.push({ label, color: 'neutral', points: createPoints(readings, maxima) });
  }
  return series;
}

/** A stopped unit is no comparison, and its cold readings would flatten the chart. */
function maskStoppedTimes(
  { series }: Diagnosis['readings'],
  { unitId, values }: Schemas['ReadingSeries'],
) {
  const output = series.find(item => item.metric === 'kw' && item.unitId === unitId);
  return values.map((value, index) => ((output?.values[index] ?? 0) > 0 ? value : null));
}

/** Dates over several days, else times of day. */
export function createAxisLabels([start, end]: readonly [number, number], zone: Zone) {
  const ticks = createTimeTicks(start, end, zone.utcOffsetMinutes);
  const step = Math.ceil(ticks.length / MAX_TICK_COUNT);
  const formatTick = (x: number) =>
    end - start >= 2 * DAY_MS
      ? // Noon, so that a change to winter time does not name the day before.
        formatCalendarDate(getCalendarDate(x + DAY_MS / 2, zone))
      : formatTime(x, zone);
  return ticks.filter((_, index) => index % step === 0).map(x => ({ x, label: formatTick(x) }));
}
