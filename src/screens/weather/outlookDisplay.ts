import type { ForecastBand, WaterForecast } from '../../api/weather';
import { i18n } from '../../i18n/i18n';
import { formatRelativeDay } from './weatherDisplay';

export type OutlookMetric = 'inflow' | 'generation';
type ForecastDay = WaterForecast['days'][number];

export function listBands(days: ForecastDay[], metric: OutlookMetric): ForecastBand[] {
  return days.flatMap(day => (metric === 'inflow' ? day.inflowM3s : (day.kwh ?? [])));
}

/** The highest inflow, or the total generation. `days` is not empty. */
export function getHeadline(days: ForecastDay[], metric: OutlookMetric, today: string) {
  if (metric === 'inflow') {
    const peakDay = days.reduce((peak, day) =>
      day.inflowM3s.expected > peak.inflowM3s.expected ? day : peak,
    );
    const label = i18n.t('weather.outlook.peak', { day: formatRelativeDay(peakDay.date, today) });
    return { label, band: peakDay.inflowM3s };
  }
  const bands = listBands(days, metric);
  const sumBands = (name: keyof ForecastBand) => bands.reduce((sum, band) => sum + band[name], 0);
  return {
    label: i18n.t('weather.outlook.total', { count: bands.length }),
    band: { expected: sumBands('expected'), lower: sumBands('lower'), upper: sumBands('upper') },
  };
}
