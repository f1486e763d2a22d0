import type { ServerContext } from '../../../context.js';
import type { CancelTimer } from '../../../time/clock.js';
import { DAY_MS, SECOND_MS } from '../../../time/durations.js';
import { findStation } from '../../stations/station-queries.js';
import { findStationForecast } from '../../weather/station-weather.js';
import { createCalibrationQueue } from './calibration-queue.js';
import { updateOutlookWarnings } from './outlook-warnings.js';
import { findCalibration, isCalibrationDue } from './station-calibration.js';
import { computeOutlook } from './station-outlook.js';

/** A backfill that reaches this far back adds enough days for a new calibration. */
const LONG_BACKFILL_MS = 7 * DAY_MS;
const BACKFILL_DEBOUNCE_MS = 5 * SECOND_MS;
/** After a change of mode, the units need this long to follow it. */
const CHANGE_DEBOUNCE_MS = 60 * SECOND_MS;

/** Calibrates the stations and checks their forecasts for warnings, after each weather refresh. */
export function startWaterForecasts(context: ServerContext): () => Promise<void> {
  const { clock, database, domainEvents } = context;
  const queue = createCalibrationQueue(context, checkWarnings);
  const timersByKey = new Map<string, CancelTimer>();

  function checkWarnings(stationId: string): void {
    const station = findStation(database, stationId);
    if (!station) return;
    const outlook = computeOutlook(context, station, findCalibration(context, station));
    updateOutlookWarnings(context, station, outlook);
  }

  function requestCalibration(stationId: string, { isForced = false } = {}): void {
    const station = findStation(database, stationId);
    if (!station?.catchmentAreaKm2 || !findStationForecast(context, station)) return;
    if (isForced || isCalibrationDue(findCalibration(context, station), clock.now())) {
      queue.add(stationId);
    }
  }

  function debounceTask(key: string, delayMs: number, task: () => void): void {
    timersByKey.get(key)?.();
    const cancelTimer = clock.setTimeout(() => {
      timersByKey.delete(key);
      task();
    }, delayMs);
    timersByKey.set(key, cancelTimer);
  }

  if (context.weatherSource) {
    domainEvents.on('weather.updated', ({ stationId }) => {
      requestCalibration(stationId);
      checkWarnings(stationId);
    });
    domainEvents.on('station.changed', ({ stationId }) => {
      requestCalibration(stationId);
      debounceTask(`change:${stationId}`, CHANGE_DEBOUNCE_MS, () => checkWarnings(stationId));
    });
    domainEvents.on('telemetry.backfill', ({ stationId, frames }) => {
      const key = `backfill:${stationId}`;
      const ageMs = clock.now() - (frames[0]?.ts ?? Infinity);
      if (ageMs < LONG_BACKFILL_MS && !timersByKey.has(key)) return;
      debounceTask(key, BACKFILL_DEBOUNCE_MS, () =>
        requestCalibration(stationId, { isForced: true }),
      );
    });
  }

  return () => {
    for (const cancelTimer of timersByKey.values()) cancelTimer();
    return queue.stop();
  };
}
