import type { CatchmentSeries } from './catchment-series.js';

export interface SnowParameters {
  /** Catchment precipitation over the precipitation at the weather point. */
  precipFactor: number;
  /** The middle elevation band's temperature minus that of the weather point. */
  tempOffsetC: number;
  /** The lowest band's temperature minus the middle band's. */
  tempSpreadC: number;
  meltMmPerDegreeDay: number;
  /** The weight of yesterday's snowpack temperature, 0 to 1. */
  thermalInertia: number;
}

/** Five bands of equal area, as fractions of `tempSpreadC`. */
const BAND_POSITIONS = [-1, -0.5, 0, 0.5, 1];
const ALL_SNOW_TEMP_C = -1;
const ALL_RAIN_TEMP_C = 3;
/** A thinner snowpack covers only part of its band and melts more slowly. */
const FULL_COVER_MM = 150;

/** Returns each day's rain plus snowmelt in mm: a degree-day model after CemaNeige (Valéry et al., 2014). */
export function simulateLiquidWater(
  series: CatchmentSeries,
  parameters: SnowParameters,
): Float64Array {
  const { precipFactor, tempOffsetC, tempSpreadC, meltMmPerDegreeDay, thermalInertia } = parameters;
  const liquidWaterMm = new Float64Array(series.precipMm.length);
  for (const bandPosition of BAND_POSITIONS) {
    let snowpackMm = 0;
    let snowpackTempC = 0;
    for (let day = 0; day < liquidWaterMm.length; day++) {
      const tempC = series.tempC[day]! + tempOffsetC + bandPosition * tempSpreadC;
      const precipMm = series.precipMm[day]! * precipFactor;
      const snowfallMm = precipMm * computeSnowFraction(tempC);
      snowpackMm += snowfallMm;
      snowpackTempC = Math.min(0, thermalInertia * snowpackTempC + (1 - thermalInertia) * tempC);
      const potentialMeltMm =
        tempC > 0 && snowpackTempC === 0 ? Math.min(snowpackMm, meltMmPerDegreeDay * tempC) : 0;
      const meltMm = potentialMeltMm * (0.1 + 0.9 * Math.min(1, snowpackMm / FULL_COVER_MM));
      snowpackMm -= meltMm;
      liquidWaterMm[day]! += (precipMm - snowfallMm + meltMm) / BAND_POSITIONS.length;
    }
  }
  return liquidWaterMm;
}

function computeSnowFraction(tempC: number): number {
  return Math.max(0, Math.min(1, (ALL_RAIN_TEMP_C - tempC) / (ALL_RAIN_TEMP_C - ALL_SNOW_TEMP_C)));
}
