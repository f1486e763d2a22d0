import { DAY_MS } from '../../src/time/durations.js';

export interface Coordinates {
  lat: number;
  lon: number;
}

interface DailyWeather {
  precipMm: number;
  tempMeanC: number;
  tempMinC: number;
  tempMaxC: number;
}

const DAYS_PER_YEAR = 365.2425;
/** 20 July, as days after 1 January. */
const NORTHERN_MIDSUMMER_DAY = 200;
const WET_THRESHOLD = 0.48;

/** Days since 1970-01-01 of a `YYYY-MM-DD` date. */
export function getDayIndex(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/**
 * The weather of one calendar day: a pure function of the day and the whole-degree cell of
 * `coordinates`, so that the simulated rivers and a forecast agree without shared state.
 */
export function getSyntheticWeather({ lat, lon }: Coordinates, dayIndex: number): DailyWeather {
  const seed = Math.floor(lat) * 1000 + Math.floor(lon);
  const absoluteLat = Math.abs(Math.floor(lat));
  const yearAngle = (2 * Math.PI * (dayIndex - NORTHERN_MIDSUMMER_DAY)) / DAYS_PER_YEAR;
  const season = Math.cos(yearAngle) * (lat < 0 ? -1 : 1);

  // Wet spells last a few days, and summer is the wetter season.
  const wetness = 0.65 * getSmoothNoise(seed, dayIndex / 3) + 0.35 * getNoise(seed + 1e6, dayIndex);
  const intensity = Math.max(0, wetness - WET_THRESHOLD + 0.04 * season) / (1 - WET_THRESHOLD);
  const precipMm = 62 * (1 + 0.25 * season) * intensity ** 1.9;

  const anomalyC = 7 * (getSmoothNoise(seed + 2e6, dayIndex / 4) - 0.5);
  const tempMeanC = 29 - 0.4 * absoluteLat + 0.22 * absoluteLat * season + anomalyC;
  const halfRangeC = 5.5 - 3 * Math.min(1, intensity);
  return {
    precipMm: roundToTenth(precipMm),
    tempMeanC: roundToTenth(tempMeanC),
    tempMinC: roundToTenth(tempMeanC - halfRangeC),
    tempMaxC: roundToTenth(tempMeanC + halfRangeC),
  };
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** A hash of two integers, uniform in [0, 1). */
function getNoise(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ Math.imul(index, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x846ca68b);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function getSmoothNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const fraction = position - index;
  return getNoise(seed, index) * (1 - fraction) + getNoise(seed, index + 1) * fraction;
}
