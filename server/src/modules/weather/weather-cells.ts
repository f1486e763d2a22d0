import pLimit from 'p-limit';
import type { CancelTimer } from '../../time/clock.js';
import type { WeatherLocation } from './weather-source.js';

/** About 5 km, the resolution of a regional weather model. */
const CELL_SIZE_DEGREES = 0.05;
const MAX_CONCURRENT_FETCHES = 4;

/** The stations that share one fetch. */
export interface WeatherCell {
  key: string;
  /** That of its first station. The cell's centre could be a summit, with other temperatures. */
  location: WeatherLocation;
  stationIds: Set<string>;
  /** Consecutive failed fetches. */
  failureCount: number;
  pendingRefresh?: Promise<void>;
  cancelTimer?: CancelTimer;
}

export type WeatherCells = ReturnType<typeof createWeatherCells>;

export function getCellKey({ lat, lon, timeZone }: WeatherLocation): string {
  return `${Math.floor(lat / CELL_SIZE_DEGREES)},${Math.floor(lon / CELL_SIZE_DEGREES)},${timeZone}`;
}

export function createWeatherCells() {
  const cellsByKey = new Map<string, WeatherCell>();
  const cellsByStationId = new Map<string, WeatherCell>();
  const controller = new AbortController();

  function removeStation(stationId: string): void {
    const cell = cellsByStationId.get(stationId);
    cellsByStationId.delete(stationId);
    cell?.stationIds.delete(stationId);
    if (cell?.stationIds.size !== 0) return;
    cell.cancelTimer?.();
    cellsByKey.delete(cell.key);
  }

  function addStation(station: WeatherLocation & { id: string }): WeatherCell {
    const { id, lat, lon, timeZone } = station;
    removeStation(id);
    const key = getCellKey(station);
    const location = { lat, lon, timeZone };
    const cell = cellsByKey.get(key) ?? { key, location, stationIds: new Set(), failureCount: 0 };
    cell.stationIds.add(id);
    cellsByKey.set(key, cell);
    cellsByStationId.set(id, cell);
    return cell;
  }

  return {
    addStation,
    removeStation,
    findCell: (stationId: string) => cellsByStationId.get(stationId),
    limitFetch: pLimit(MAX_CONCURRENT_FETCHES),
    /** Aborted by `close`. */
    signal: controller.signal,
    close(): void {
      controller.abort();
      for (const cell of cellsByKey.values()) cell.cancelTimer?.();
    },
  };
}
