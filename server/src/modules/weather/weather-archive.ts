import { and, between, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { weatherArchive } from './tables.js';
import type { DailyWeather } from './weather-source.js';

export interface ArchivedWeather {
  date: string;
  precipMm: number | null;
  meanTempC: number | null;
}

/** `from` and `to` are inclusive local dates. Oldest first; today and unknown days have no entry. */
export function getArchivedWeather(
  context: ServerContext,
  stationId: string,
  from: string,
  to: string,
): ArchivedWeather[] {
  const { date, precipMm, meanTempC } = weatherArchive;
  return context.database
    .select({ date, precipMm, meanTempC })
    .from(weatherArchive)
    .where(and(eq(weatherArchive.stationId, stationId), between(date, from, to)))
    .orderBy(date)
    .all();
}

export function toArchivedWeather(day: DailyWeather): ArchivedWeather {
  const { date, precipMm, tempMax, tempMin } = day;
  const meanTempC = tempMax === null || tempMin === null ? null : (tempMax + tempMin) / 2;
  return { date, precipMm, meanTempC };
}

/** A null value never replaces an archived one. */
export function archiveWeather(
  context: ServerContext,
  stationId: string,
  days: DailyWeather[],
): void {
  if (days.length === 0) return;
  context.database
    .insert(weatherArchive)
    .values(days.map(day => ({ stationId, ...toArchivedWeather(day) })))
    .onConflictDoUpdate({
      target: [weatherArchive.stationId, weatherArchive.date],
      set: {
        precipMm: sql`coalesce(excluded.precip_mm, ${weatherArchive.precipMm})`,
        meanTempC: sql`coalesce(excluded.mean_temp_c, ${weatherArchive.meanTempC})`,
      },
    })
    .run();
}
