import type { ServerContext } from '../../../context.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../time/durations.js';
import { addDays, getLocalDate } from '../../../time/time-zones.js';
import { listExclusions } from '../../exclusions/exclusions.js';
import type { LiveStation } from '../../live/live-station.js';
import {
  isAvailable,
  type PlantUnit,
  sumMeasuredKw,
  sumAvailableKw,
  sumUncontrolledKw,
} from '../../modes/control/plant.js';
import { listUnits } from '../../stations/equipment.js';
import { resolveLevelSettings } from '../../stations/level-settings.js';
import type { StationRow } from '../../stations/tables.js';
import { findStationForecast } from '../../weather/station-weather.js';
import { toArchivedWeather } from '../../weather/weather-archive.js';
import { FORECAST_DAY_COUNT } from '../../weather/weather-cache.js';
import { forecastLevel, type LevelForecast } from './level-forecast.js';
import { listCatchmentDays } from './station-history.js';
import type { CalibrationRow } from '../inflow-tables.js';
import { type DailyInflow, forecastDailyInflow, type ValidatedModel } from './validated-model.js';

export interface Outlook {
  /** From today on; empty without a model, recent inflow or a rain forecast. */
  inflows: DailyInflow[];
  level: LevelForecast | null;
  turbineCapacityM3s: number | null;
}

/** The weather of a year fills the model's stores; its correction reads the flow of a month. */
const WARM_UP_DAY_COUNT = 365;
const RECENT_DAY_COUNT = 38;
const MAX_LEVEL_AGE_MS = 15 * MINUTE_MS;

export function computeOutlook(
  context: ServerContext,
  station: StationRow,
  calibration: CalibrationRow | undefined,
): Outlook {
  if (!calibration?.validatedModel) return { inflows: [], level: null, turbineCapacityM3s: null };
  const inflows = forecastStationInflow(context, station, calibration.validatedModel);
  const live = context.liveStations.get(station.id);
  const { waterM3PerKwh, weir } = calibration.hydraulics;
  if (!live?.online || !waterM3PerKwh) return { inflows, level: null, turbineCapacityM3s: null };

  const units = listPlantUnits(context, live);
  const usableKw = units.reduce(
    (sum, unit) => sum + (isAvailable(unit) || unit.state === 'running' ? unit.ratedKw : 0),
    0,
  );
  const turbineCapacityM3s = (usableKw * waterM3PerKwh) / (HOUR_MS / SECOND_MS);
  const { mode, levelMin, levelMax, reservoirAreaM2, timeZone } = station;
  const ts = context.clock.now();
  const levelM = ts - (live.levelUpdatedAt ?? 0) <= MAX_LEVEL_AGE_MS ? live.levelM : null;
  if (inflows.length === 0 || !reservoirAreaM2 || levelM === null) {
    return { inflows, level: null, turbineCapacityM3s };
  }
  const plant = {
    settings: { mode, levelMin, targetKw: station.targetKw ?? 0, ...resolveLevelSettings(station) },
    levelMax,
    reservoirAreaM2,
    waterM3PerKwh,
    weir,
    availableKw: sumAvailableKw(units),
    fixedKw: mode === 'manual' ? Math.max(0, sumMeasuredKw(units)) : sumUncontrolledKw(units),
  };
  const level = forecastLevel(plant, { ts, levelM, timeZone }, inflows);
  return { inflows, level, turbineCapacityM3s };
}

function forecastStationInflow(
  context: ServerContext,
  station: StationRow,
  validatedModel: ValidatedModel,
): DailyInflow[] {
  const today = getLocalDate(context.clock.now(), station.timeZone);
  const yesterday = addDays(today, -1);
  const rollups = context.telemetry.getDayRollups(
    station.id,
    addDays(today, -RECENT_DAY_COUNT),
    yesterday,
  );
  const range = { from: addDays(today, -WARM_UP_DAY_COUNT), to: yesterday };
  const pastDays = listCatchmentDays(context, station, range, rollups);
  const comingDays = Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => ({
    date: addDays(today, index),
    precipMm: null,
    meanTempC: null,
    flowM3s: null,
  }));
  // The forecast also covers the days that have ended since it was fetched.
  const forecastDays = findStationForecast(context, station)?.report.days ?? [];
  const weatherByDate = new Map(forecastDays.map(day => [day.date, toArchivedWeather(day)]));
  const days = [...pastDays, ...comingDays].map(day => ({
    ...day,
    ...weatherByDate.get(day.date),
  }));
  // Days of unknown rain at the start would drain the stores.
  const firstIndex = Math.max(
    0,
    days.findIndex(day => day.precipMm !== null),
  );
  return forecastDailyInflow(validatedModel, days.slice(firstIndex)).filter(
    ({ date }) => date >= today,
  );
}

function listPlantUnits({ database }: ServerContext, live: LiveStation): PlantUnit[] {
  const exclusions = listExclusions(database, [live.id]);
  return listUnits(database, [live.id]).map(({ id, ratedKw, minKw }) => {
    const liveUnit = live.units.find(unit => unit.id === id);
    return {
      id,
      ratedKw,
      minKw,
      exclusionReason: exclusions.find(({ unitId }) => unitId === id)?.reason ?? null,
      state: liveUnit?.state ?? 'offline',
      controlMode: liveUnit?.controlMode ?? 'remote',
      kw: liveUnit?.kw ?? null,
      setpointKw: null,
      openAction: null,
      settledAt: null,
      retryAt: 0,
      hasStopFailed: false,
    };
  });
}
