import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { type Database, runTransaction } from '../../database/database.js';
import { HOUR_MS } from '../../time/durations.js';
import { getLocalDate } from '../../time/time-zones.js';
import { recordRainWarnings } from './rain-warning.js';
import { type WeatherForecastRow, weatherForecasts } from './tables.js';
import { archiveWeather } from './weather-archive.js';
import type { WeatherCell } from './weather-cells.js';
import type { WeatherReport } from './weather-source.js';

export const CACHE_DURATION_MS = HOUR_MS;
export const FORECAST_DAY_COUNT = 7;

/** A forecast for the place that the station has moved from is not returned. */
export function findForecast(
  database: Database,
  stationId: string,
  cellKey: string,
): WeatherForecastRow | undefined {
  return database
    .select()
    .from(weatherForecasts)
    .where(and(eq(weatherForecasts.stationId, stationId), eq(weatherForecasts.cellKey, cellKey)))
    .get();
}

/** Throws, and saves nothing, when `report` ends before today. */
export function saveReport(context: ServerContext, cell: WeatherCell, report: WeatherReport): void {
  const fetchedAt = context.clock.now();
  const today = getLocalDate(fetchedAt, cell.location.timeZone);
  const days = report.days.filter(({ date }) => date >= today).slice(0, FORECAST_DAY_COUNT);
  if (days.length === 0) throw new Error(`The weather report has no day on or after ${today}`);
  const pastDays = report.days.filter(({ date }) => date < today);
  const values = { cellKey: cell.key, fetchedAt, report: { current: report.current, days } };

  runTransaction(context.database, () => {
    for (const stationId of cell.stationIds) {
      context.database
        .insert(weatherForecasts)
        .values({ stationId, ...values })
        .onConflictDoUpdate({ target: weatherForecasts.stationId, set: values })
        .run();
      archiveWeather(context, stationId, pastDays);
      recordRainWarnings(context, stationId, days);
    }
  });
}
