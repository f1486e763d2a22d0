import type { StationEvent } from '../api/events';
import { formatQuantity } from '../format/quantities';
import { formatCalendarDate } from '../format/times';
import { i18n } from '../i18n/i18n';
import {
  getNumberParameter,
  getTextParameter,
  type EventDescribers,
  type EventDescription,
} from './eventDescription';

const FORECAST = { relatedScreen: 'Weather', isForecast: true } as const;

/** With the date, because an event stays in the list for longer than a week. */
function formatForecastDay(event: StationEvent): string {
  const date = getTextParameter(event, 'date');
  if (date === undefined) return '';
  return i18n.t('weather.weekdayAndDate', {
    weekday: formatCalendarDate(date, 'weekdayShort'),
    date: formatCalendarDate(date),
  });
}

export function describeHighInflow(inflowM3s?: number, capacityM3s?: number | null): string {
  const inflow = formatQuantity('flow', inflowM3s);
  return capacityM3s
    ? i18n.t('weather.inflowAndCapacity', { inflow, capacity: formatQuantity('flow', capacityM3s) })
    : i18n.t('weather.inflowOnly', { inflow });
}

function describeLevelLimit(limit: 'maximum' | 'minimum', event: StationEvent): EventDescription {
  const threshold = getNumberParameter(event, 'threshold');
  return {
    ...i18n.t(`weather.warnings.${limit}`, {
      returnObjects: true,
      day: formatForecastDay(event),
      level: formatQuantity('level', threshold),
    }),
    ...FORECAST,
    icon: 'water',
    chart: { metric: 'level', limit: threshold },
  };
}

export const WEATHER_EVENTS: EventDescribers = {
  heavy_rain_forecast: event => ({
    ...i18n.t('weather.warnings.rain', {
      returnObjects: true,
      day: formatForecastDay(event),
      rain: formatQuantity('rain', getNumberParameter(event, 'precipMm')),
    }),
    ...FORECAST,
    icon: 'cloud-showers-heavy',
    chart: { metric: 'level' },
  }),
  high_inflow_forecast: event => ({
    ...i18n.t('weather.warnings.inflow', { returnObjects: true, day: formatForecastDay(event) }),
    message: describeHighInflow(
      getNumberParameter(event, 'inflowM3s'),
      getNumberParameter(event, 'turbineCapacityM3s'),
    ),
    ...FORECAST,
    icon: 'triangle-exclamation',
    chart: { metric: 'level' },
  }),
  level_maximum_forecast: event => describeLevelLimit('maximum', event),
  level_minimum_forecast: event => describeLevelLimit('minimum', event),
};
