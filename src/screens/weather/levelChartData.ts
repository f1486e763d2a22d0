import type { Station } from '../../api/types';
import type { WaterForecast } from '../../api/weather';
import type { IconName } from '../../components/Icon';
import type { LimitLine } from '../../components/charts/ChartAxes';
import type { Series } from '../../components/charts/series';
import { formatNumber, formatQuantity } from '../../format/quantities';
import { DAY_MS, formatCalendarDate, getCalendarDate } from '../../format/times';
import { i18n } from '../../i18n/i18n';

const STEADY_CM_PER_HOUR = 0.5;
/** The lower limit is drawn once the level comes within this share of the range. */
const NEAR_MINIMUM_FRACTION = 0.25;

export function describeLevelTrend(trendMPerHour: number): { label: string; icon: IconName } {
  const cmPerHour = Math.abs(trendMPerHour * 100);
  if (cmPerHour < STEADY_CM_PER_HOUR)
    return { label: i18n.t('weather.level.steady'), icon: 'minus' };
  const rate = formatNumber(cmPerHour);
  return trendMPerHour > 0
    ? { label: i18n.t('weather.level.rising', { rate }), icon: 'arrow-trend-up' }
    : { label: i18n.t('weather.level.falling', { rate }), icon: 'arrow-trend-down' };
}

/** Null when there is nothing to draw. */
export function createLevelChartData(station: Station, forecast: WaterForecast) {
  const now = Date.parse(forecast.computedAt);
  const measured = forecast.levelHistory.map(({ ts, levelM }) => ({
    x: Date.parse(ts),
    y: levelM,
  }));
  const predicted = forecast.levelForecast.map(({ ts, levelM }) => ({
    x: Date.parse(ts),
    y: levelM.expected,
    low: levelM.lower,
    high: levelM.upper,
  }));
  const levelsM = [...measured.flatMap(({ y }) => y ?? []), ...predicted.map(({ low }) => low)];
  if (levelsM.length === 0) return null;

  const series: Series[] = [
    {
      label: i18n.t('weather.level.measured'),
      color: 'water',
      filled: true,
      points: [...measured, ...predicted.slice(0, 1)],
    },
  ];
  if (predicted.length > 0) {
    const label = i18n.t('weather.level.forecast');
    series.push({ label, color: 'water', dashed: true, points: predicted });
  }
  const end = predicted[predicted.length - 1]?.x ?? now;
  const xTicks = (predicted.length > 0 ? [-2, 0, 2, 4, 6] : [-3, -2, -1, 0])
    .map(dayOffset => now + dayOffset * DAY_MS)
    .filter(x => x <= end)
    .map(x => ({
      x,
      label:
        x === now
          ? i18n.t('weather.now')
          : formatCalendarDate(getCalendarDate(x, station), 'weekdayShort'),
    }));
  const marker = predicted.length > 0 ? { x: now } : undefined;
  return { series, xTicks, marker, limits: listLimits(station, Math.min(...levelsM)) };
}

function listLimits({ levelMin, levelMax }: Station, lowestLevelM: number): LimitLine[] {
  const createLimit = (name: 'maximum' | 'minimum', value: number) => ({
    value,
    label: i18n.t(`weather.level.${name}`, { level: formatQuantity('level', value) }),
  });
  const isNearMinimum = lowestLevelM < levelMin + NEAR_MINIMUM_FRACTION * (levelMax - levelMin);
  const maximum = createLimit('maximum', levelMax);
  return isNearMinimum ? [maximum, createLimit('minimum', levelMin)] : [maximum];
}
