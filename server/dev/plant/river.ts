import { DAY_MS } from '../../src/time/durations.js';
import { getSyntheticFlowM3s } from '../weather/runoff.js';
import { type Coordinates, getSyntheticWeather } from '../weather/synthetic-weather.js';
import type { Environment } from './physics.js';

export interface RiverDay {
  flowM3s: number;
  precipMm: number;
  tempC: number;
}

export type River =
  | { kind: 'synthetic'; coordinates: Coordinates; catchmentAreaKm2: number }
  /** `days` are consecutive from `startTime`. The last one continues indefinitely. */
  | { kind: 'recorded'; startTime: number; days: RiverDay[] };

const DAILY_TEMPERATURE_AMPLITUDE_C = 4;
const WARMEST_DAY_FRACTION = 15 / 24;

/** Returns the inflow, rain and air temperature as a function of time. */
export function createEnvironmentSource(river: River): (time: number) => Environment {
  // A synthetic day starts at solar midnight.
  const origin =
    river.kind === 'recorded' ? river.startTime : (-river.coordinates.lon / 360) * DAY_MS;
  const daysByIndex = new Map<number, RiverDay>();

  function getDay(dayIndex: number): RiverDay {
    const day = daysByIndex.get(dayIndex) ?? computeRiverDay(river, dayIndex);
    daysByIndex.set(dayIndex, day);
    return day;
  }

  return time => {
    const position = (time - origin) / DAY_MS;
    const { precipMm, tempC } = getDay(Math.floor(position));
    // A daily mean applies at noon, and the flow is linear between noons.
    const earlierIndex = Math.floor(position - 0.5);
    const weight = position - 0.5 - earlierIndex;
    const dailyCycle = Math.cos(2 * Math.PI * (position - WARMEST_DAY_FRACTION));
    return {
      inflowM3s:
        getDay(earlierIndex).flowM3s * (1 - weight) + getDay(earlierIndex + 1).flowM3s * weight,
      rainMmPerHour: precipMm / 24,
      airTempC: tempC + DAILY_TEMPERATURE_AMPLITUDE_C * dailyCycle,
    };
  };
}

function computeRiverDay(river: River, dayIndex: number): RiverDay {
  if (river.kind === 'recorded') {
    const day = river.days[Math.min(Math.max(dayIndex, 0), river.days.length - 1)];
    if (!day) throw new Error('A recorded river needs at least one day');
    return day;
  }
  const { precipMm, tempMeanC } = getSyntheticWeather(river.coordinates, dayIndex);
  const flowM3s = getSyntheticFlowM3s(river.coordinates, river.catchmentAreaKm2, dayIndex);
  return { flowM3s, precipMm, tempC: tempMeanC };
}
