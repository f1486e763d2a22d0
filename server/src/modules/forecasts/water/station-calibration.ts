import { setImmediate } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../../context.js';
import { DAY_MS } from '../../../time/durations.js';
import { addDays, getLocalDate } from '../../../time/time-zones.js';
import { findStation } from '../../stations/station-queries.js';
import type { StationRow } from '../../stations/tables.js';
import type { DayRollup } from '../../telemetry/telemetry-types.js';
import { getCellKey } from '../../weather/weather-cells.js';
import type { CatchmentDay } from '../inflow/catchment-series.js';
import { calibrateInThread } from './calibration-thread.js';
import { fitPlantHydraulics } from './plant-hydraulics.js';
import { listCatchmentDays } from './station-history.js';
import { type CalibrationRow, inflowCalibrations } from '../inflow-tables.js';
import { isUsableDay, MIN_USABLE_DAY_COUNT } from './validated-model.js';

/** Ten years, read in batches so that the event loop is never held for long. */
const BATCH_COUNT = 20;
const BATCH_DAY_COUNT = 183;
const RECALIBRATION_INTERVAL_MS = 30 * DAY_MS;

function getSettingsKey(station: StationRow): string {
  const { catchmentAreaKm2, reservoirAreaM2, levelMax } = station;
  return [getCellKey(station), catchmentAreaKm2, reservoirAreaM2, levelMax].join(';');
}

/** A calibration made with other settings is not returned. */
export function findCalibration(
  { database }: ServerContext,
  station: StationRow,
): CalibrationRow | undefined {
  const { stationId, settingsKey } = inflowCalibrations;
  return database
    .select()
    .from(inflowCalibrations)
    .where(and(eq(stationId, station.id), eq(settingsKey, getSettingsKey(station))))
    .get();
}

/** A station that is still collecting days is counted again daily. */
export function isCalibrationDue(calibration: CalibrationRow | undefined, now: number): boolean {
  if (!calibration) return true;
  const hasEnoughDays = calibration.usableDayCount >= MIN_USABLE_DAY_COUNT;
  return now - calibration.calibratedAt >= (hasEnoughDays ? RECALIBRATION_INTERVAL_MS : DAY_MS);
}

export async function calibrateStation(
  context: ServerContext,
  stationId: string,
  signal: AbortSignal,
): Promise<void> {
  const station = findStation(context.database, stationId);
  if (!station?.catchmentAreaKm2) return;
  const { days, rollups } = await loadHistory(context, station, signal);
  const usableDayCount = days.filter(isUsableDay).length;
  const catchment = { areaKm2: station.catchmentAreaKm2, lat: station.lat };
  const validatedModel =
    usableDayCount < MIN_USABLE_DAY_COUNT
      ? null
      : await calibrateInThread({ days, catchment }, signal);

  if (signal.aborted || !findStation(context.database, stationId)) return;
  const values = {
    settingsKey: getSettingsKey(station),
    calibratedAt: context.clock.now(),
    usableDayCount,
    validatedModel,
    hydraulics: fitPlantHydraulics(rollups),
  };
  context.database
    .insert(inflowCalibrations)
    .values({ stationId, ...values })
    .onConflictDoUpdate({ target: inflowCalibrations.stationId, set: values })
    .run();
}

/** Reads back from yesterday to the first batch without readings, and starts at the first usable day. */
async function loadHistory(context: ServerContext, station: StationRow, signal: AbortSignal) {
  const today = getLocalDate(context.clock.now(), station.timeZone);
  const days: CatchmentDay[] = [];
  const rollups: DayRollup[] = [];
  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
    const from = addDays(today, -(batchIndex + 1) * BATCH_DAY_COUNT);
    const to = addDays(from, BATCH_DAY_COUNT - 1);
    const batch = context.telemetry.getDayRollups(station.id, from, to);
    if (batch.length === 0) break;
    rollups.unshift(...batch);
    days.unshift(...listCatchmentDays(context, station, { from, to }, batch));
    await setImmediate(undefined, { signal });
  }
  return { days: days.slice(Math.max(0, days.findIndex(isUsableDay))), rollups };
}
