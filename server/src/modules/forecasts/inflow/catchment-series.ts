import { DAY_MS } from '../../../time/durations.js';
import { computeEvapotranspiration } from './evapotranspiration.js';

export interface Catchment {
  areaKm2: number;
  lat: number;
}

export interface CatchmentDay {
  /** YYYY-MM-DD */
  date: string;
  precipMm: number | null;
  meanTempC: number | null;
  flowM3s: number | null;
}

/** One entry per consecutive day. Depths are mm/day over the catchment. */
export interface CatchmentSeries {
  precipMm: number[];
  tempC: number[];
  evapotranspirationMm: number[];
  flowMm: (number | null)[];
  /** False where the precipitation is unknown, and 0 only stands in to keep the simulation running. */
  hasPrecip: boolean[];
}

/** 1 m³/s for a day covers 1 km² this deep. */
const MM_KM2_PER_M3S = 86.4;
/** Assumed until the first known temperature. */
const INITIAL_TEMP_C = 10;

export function toFlowM3s(flowMm: number, { areaKm2 }: Catchment): number {
  return (flowMm * areaKm2) / MM_KM2_PER_M3S;
}

/** `days` must be consecutive, oldest first. An unknown temperature repeats the one before it. */
export function createCatchmentSeries(
  days: CatchmentDay[],
  { areaKm2, lat }: Catchment,
): CatchmentSeries {
  let lastTempC = INITIAL_TEMP_C;
  const tempC = days.map(day => (lastTempC = day.meanTempC ?? lastTempC));
  return {
    precipMm: days.map(day => day.precipMm ?? 0),
    tempC,
    evapotranspirationMm: days.map((day, index) =>
      computeEvapotranspiration(tempC[index]!, lat, getDayOfYear(day.date)),
    ),
    flowMm: days.map(({ flowM3s }) =>
      flowM3s === null ? null : (flowM3s * MM_KM2_PER_M3S) / areaKm2,
    ),
    hasPrecip: days.map(day => day.precipMm !== null),
  };
}

function getDayOfYear(date: string): number {
  return (Date.parse(date) - Date.parse(`${date.slice(0, 4)}-01-01`)) / DAY_MS + 1;
}
