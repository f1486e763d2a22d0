import type { StationRow } from '../../stations/tables.js';
import type { Rollup } from '../../telemetry/telemetry-types.js';
import type { ForecastImprovement } from './schemas.js';
import type { Outlook } from './station-outlook.js';
import type { CalibrationRow } from '../inflow-tables.js';
import { MIN_USABLE_DAY_COUNT } from './validated-model.js';

interface ForecastState {
  station: Pick<StationRow, 'catchmentAreaKm2' | 'reservoirAreaM2'>;
  hasRainForecast: boolean;
  /** The last days' hours, which show the sensors that the station has. */
  recentRollups: Rollup[];
  calibration: CalibrationRow | undefined;
  outlook: Outlook;
}

/** What the station's forecast lacks, with what the owner can fix at once first. */
export function listImprovements(state: ForecastState): ForecastImprovement[] {
  const { station, hasRainForecast, recentRollups, calibration, outlook } = state;
  const lacksSensor = (hasValue: (rollup: Rollup) => unknown) =>
    recentRollups.length > 0 && !recentRollups.some(hasValue);
  const hasEnoughDays = (calibration?.usableDayCount ?? 0) >= MIN_USABLE_DAY_COUNT;
  const hasModel = Boolean(calibration?.validatedModel);
  const canCalibrate = hasRainForecast && station.catchmentAreaKm2 !== null;
  const lacksLevel = station.reservoirAreaM2 !== null && outlook.level === null;

  const appliesByName: Record<ForecastImprovement, boolean> = {
    catchment_area: station.catchmentAreaKm2 === null,
    reservoir_area: station.reservoirAreaM2 === null,
    weather: !hasRainForecast,
    level_sensor: lacksSensor(rollup => rollup.levelM),
    flow_sensor: lacksSensor(rollup => Object.values(rollup.units).some(unit => unit.flowM3s)),
    spill_sensor: lacksSensor(rollup => rollup.spillM3s),
    calibration: canCalibrate && !calibration,
    history: calibration !== undefined && !hasEnoughDays,
    model_skill: hasEnoughDays && !hasModel,
    recent_readings: hasModel && hasRainForecast && (outlook.inflows.length === 0 || lacksLevel),
  };
  return (Object.keys(appliesByName) as ForecastImprovement[]).filter(name => appliesByName[name]);
}
