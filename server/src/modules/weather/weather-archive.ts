import { and, between, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { weatherArchive } from './tables.js';
import type { DailyWeather } from './weather-source.js';

interface ArchivedWeather {
  date: string;
  precipMm: number | null;
  meanTempC: number | null;
}

const getArchiveQuery = definePreparedQuery(database => {
  const { stationId, date, precipMm, meanTempC } = weatherArchive;
  return database
    .select({ date, precipMm, meanTempC })
    .from(weatherArchive)
    .where(
      and(
        eq(stationId, sql.placeholder('stationId')),
        between(date, sql.placeholder('from'), sql.placeholder('to')),
      ),
    )
    .orderBy(date)
    .prepare();
});

/** `from` and `to` are inclusive local dates. Oldest first; today and unknown days have no entry. */
export function getArchivedWeather(
  context: ServerContext,
  stationId: string,
  from: string,
  to: string,
): ArchivedWeather[] {
  return getArchiveQuery(context.database).all({ stationId, from, to });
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
