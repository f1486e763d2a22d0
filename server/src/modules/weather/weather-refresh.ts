import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import { findStation } from '../stations/station-queries.js';
import { stations } from '../stations/tables.js';
import { weatherForecasts } from './tables.js';
import {
  CACHE_DURATION_MS,
  findForecast,
  FORECAST_DAY_COUNT,
  saveReport,
} from './weather-cache.js';
import { getCellKey, type WeatherCell } from './weather-cells.js';

/** As far back as a gateway can backfill. */
const MAX_PAST_DAY_COUNT = 400;
/** The values of the last days are still revised. */
const REVISED_DAY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

/** Keeps every station's forecast current, with one timer per cell. */
export function startWeatherRefresh(context: ServerContext): () => void {
  const { weatherCells, domainEvents } = context;
  if (context.weatherSource) {
    scheduleStoredStations(context);
    domainEvents.on('station.changed', ({ stationId }) => trackStation(context, stationId));
    domainEvents.on('station.deleted', ({ stationId }) => weatherCells.removeStation(stationId));
  }
  return () => weatherCells.close();
}

/** Joins a refresh that is under way. Never rejects: a failure keeps the cache and is retried. */
export function refreshCell(context: ServerContext, cell: WeatherCell): Promise<void> {
  cell.cancelTimer?.();
  cell.pendingRefresh ??= context.weatherCells
    .limitFetch(() => fetchAndSave(context, cell))
    .then(() => void (cell.failureCount = 0))
    .catch((error: unknown) => {
      if (context.weatherCells.signal.aborted) return;
      cell.failureCount++;
      context.logger.warn({ err: error, failureCount: cell.failureCount }, 'Weather fetch failed');
    })
    .finally(() => {
      cell.pendingRefresh = undefined;
      scheduleRefresh(context, cell, getRefreshDelayMs(cell));
    });
  return cell.pendingRefresh;
}

function trackStation(context: ServerContext, stationId: string): void {
  const station = findStation(context.database, stationId);
  if (!station || context.weatherCells.findCell(stationId)?.key === getCellKey(station)) return;
  void refreshCell(context, context.weatherCells.addStation(station));
}

function scheduleStoredStations(context: ServerContext): void {
  const { id, lat, lon, timeZone } = stations;
  const { cellKey, fetchedAt } = weatherForecasts;
  const rows = context.database
    .select({ id, lat, lon, timeZone, cellKey, fetchedAt })
    .from(stations)
    .leftJoin(weatherForecasts, eq(weatherForecasts.stationId, id))
    .all();
  const dueTimesByCell = new Map<WeatherCell, number>();
  for (const row of rows) {
    const cell = context.weatherCells.addStation(row);
    const dueAt = row.cellKey === cell.key ? (row.fetchedAt ?? 0) + CACHE_DURATION_MS : 0;
    dueTimesByCell.set(cell, Math.min(dueAt, dueTimesByCell.get(cell) ?? Infinity));
  }
  // Cells that expired during a downtime are spread out, over the whole hour in a large fleet.
  const spacingMs = Math.min(SECOND_MS, CACHE_DURATION_MS / dueTimesByCell.size);
  let overdueCount = 0;
  for (const [cell, dueAt] of dueTimesByCell) {
    const delayMs = Math.min(CACHE_DURATION_MS, dueAt - context.clock.now());
    scheduleRefresh(context, cell, delayMs > 0 ? delayMs : overdueCount++ * spacingMs);
  }
}

function scheduleRefresh(context: ServerContext, cell: WeatherCell, delayMs: number): void {
  if (!isCellActive(context, cell)) return;
  cell.cancelTimer = context.clock.setTimeout(() => void refreshCell(context, cell), delayMs);
}

/** The jitter keeps the cells spread out after an outage. */
function getRefreshDelayMs({ failureCount }: WeatherCell): number {
  if (failureCount === 0) return CACHE_DURATION_MS;
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}

function isCellActive({ weatherCells }: ServerContext, cell: WeatherCell): boolean {
  return !weatherCells.signal.aborted && cell.stationIds.size > 0;
}

async function fetchAndSave(context: ServerContext, cell: WeatherCell): Promise<void> {
  if (!context.weatherSource || !isCellActive(context, cell)) return;
  const pastDayCount = countMissingDays(context, cell);
  const report = await context.weatherSource.fetchReport(
    { ...cell.location, pastDayCount, forecastDayCount: FORECAST_DAY_COUNT },
    context.weatherCells.signal,
  );
  if (!isCellActive(context, cell)) return;
  // A station that joined the cell during the request needs its past days too.
  if (countMissingDays(context, cell) > pastDayCount) return fetchAndSave(context, cell);
  saveReport(context, cell, report);
  for (const stationId of cell.stationIds)
    context.domainEvents.emit('weather.updated', { stationId });
}

function countMissingDays({ database, clock }: ServerContext, cell: WeatherCell): number {
  const oldestFetchedAt = [...cell.stationIds].reduce(
    (oldest, id) => Math.min(oldest, findForecast(database, id, cell.key)?.fetchedAt ?? 0),
    clock.now(),
  );
  const dayCount = Math.floor((clock.now() - oldestFetchedAt) / DAY_MS);
  return Math.min(MAX_PAST_DAY_COUNT, dayCount + REVISED_DAY_COUNT);
}
