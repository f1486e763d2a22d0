import { DAY_MS, SECOND_MS } from '../../src/time/durations.js';
import { type Coordinates, getSyntheticWeather } from './synthetic-weather.js';

const RESPONSE_DAY_COUNT = 180;

/** Two linear reservoirs in parallel: storm runoff and groundwater. */
const RESERVOIRS = [
  { share: 0.4, recession: 0.6 },
  { share: 0.6, recession: 0.97 },
];

const UNIT_HYDROGRAPH = Array.from({ length: RESPONSE_DAY_COUNT }, (_, lagDays) =>
  RESERVOIRS.reduce(
    (sum, { share, recession }) => sum + share * (1 - recession) * recession ** lagDays,
    0,
  ),
);

/** The mean flow of one day, from the synthetic weather of that day and the days before it. */
export function getSyntheticFlowM3s(
  coordinates: Coordinates,
  catchmentAreaKm2: number,
  dayIndex: number,
): number {
  const runoffMm = UNIT_HYDROGRAPH.reduce((sum, weight, lagDays) => {
    const { precipMm, tempMeanC } = getSyntheticWeather(coordinates, dayIndex - lagDays);
    const evaporatedFraction = 0.15 + 0.012 * Math.max(0, tempMeanC);
    return sum + weight * precipMm * (1 - evaporatedFraction);
  }, 0);
  return (runoffMm * catchmentAreaKm2 * 1000) / (DAY_MS / SECOND_MS);
}
