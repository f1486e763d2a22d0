import type { ServerContext } from '../../context.js';
import { recordEvent } from '../events/event-log.js';
import type { DailyWeather } from './weather-source.js';

declare module '../events/event-codes.js' {
  interface EventParametersByCode {
    heavy_rain_forecast: { date: string; precipMm: number };
  }
}

const HEAVY_RAIN_MM = 50;

export function isHeavyRain(day: DailyWeather): day is DailyWeather & { precipMm: number } {
  return day.precipMm !== null && day.precipMm >= HEAVY_RAIN_MM;
}

/** One warning for each forecast day, however often it is forecast. */
export function recordRainWarnings(
  context: ServerContext,
  stationId: string,
  days: DailyWeather[],
): void {
  for (const { date, precipMm } of days.filter(isHeavyRain)) {
    recordEvent(context, {
      stationId,
      level: 'warning',
      source: 'forecast',
      code: 'heavy_rain_forecast',
      parameters: { date, precipMm },
      text: `${Math.round(precipMm)} mm of rain is forecast for ${date}`,
      deduplicationKey: `heavy_rain_forecast:${date}`,
    });
  }
}
