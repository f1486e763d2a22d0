import type { ServerContext } from '../../context.js';
import { SECOND_MS } from '../../time/durations.js';
import { toIsoTime } from '../../time/iso-time.js';
import { getLocalDate } from '../../time/time-zones.js';
import { authorizeStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import type { StationRow } from '../stations/tables.js';
import { toConditions } from './conditions.js';
import { isHeavyRain } from './rain-warning.js';
import type { Weather } from './schemas.js';
import type { WeatherForecastRow } from './tables.js';
import { CACHE_DURATION_MS, findForecast } from './weather-cache.js';
import { getCellKey } from './weather-cells.js';
import { refreshCell } from './weather-refresh.js';

/** How long a request waits for a refresh before it answers from the cache. */
const REFRESH_TIMEOUT_MS = 3 * SECOND_MS;

export async function getStationWeather(
  context: ServerContext,
  user: User,
  stationId: string,
): Promise<Weather> {
  await refreshIfExpired(context, authorizeStation(context, user, stationId, 'read'));
  // The station can have been moved or deleted meanwhile.
  return serializeWeather(context, authorizeStation(context, user, stationId, 'read'));
}

export function findStationForecast(context: ServerContext, station: StationRow) {
  return findForecast(context.database, station.id, getCellKey(station));
}

function isExpired({ clock }: ServerContext, forecast: WeatherForecastRow | undefined): boolean {
  return !forecast || clock.now() - forecast.fetchedAt >= CACHE_DURATION_MS;
}

/** A cell whose last fetch failed is left to its backoff. */
async function refreshIfExpired(context: ServerContext, station: StationRow): Promise<void> {
  const cell = context.weatherCells.findCell(station.id);
  if (cell?.failureCount !== 0 || !isExpired(context, findStationForecast(context, station)))
    return;
  await new Promise<void>(resolve => {
    const cancelTimer = context.clock.setTimeout(resolve, REFRESH_TIMEOUT_MS);
    void refreshCell(context, cell).then(cancelTimer).then(resolve);
  });
}

function serializeWeather(context: ServerContext, station: StationRow): Weather {
  const forecast = findStationForecast(context, station);
  const current = forecast?.report.current;
  const today = getLocalDate(context.clock.now(), station.timeZone);
  const hasFailed = Boolean(context.weatherCells.findCell(station.id)?.failureCount);
  return {
    configured: context.weatherSource !== undefined,
    fetchedAt: toIsoTime(forecast?.fetchedAt ?? null),
    stale: hasFailed || isExpired(context, forecast),
    current: current
      ? { tempC: current.tempC, conditions: toConditions(current.weatherCode) }
      : null,
    rainTodayMm: context.telemetry.getDayRollups(station.id, today, today)[0]?.rainMm ?? null,
    days: forecast ? serializeDays(forecast).filter(({ date }) => date >= today) : [],
  };
}

function serializeDays({ stationId, fetchedAt, report }: WeatherForecastRow): Weather['days'] {
  return report.days.map(day => {
    const { weatherCode, ...values } = day;
    return {
      stationId,
      ...values,
      conditions: toConditions(weatherCode),
      heavyRain: isHeavyRain(day),
      fetchedAt: toIsoTime(fetchedAt),
    };
  });
}
