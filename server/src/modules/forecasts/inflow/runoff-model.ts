import { findMinimum } from '../statistics/nelder-mead.js';
import type { CatchmentSeries } from './catchment-series.js';
import { type Gr4jParameters, simulateGr4j } from './gr4j.js';
import { simulateLiquidWater, type SnowParameters } from './snow.js';

export type RunoffParameters = SnowParameters & Gr4jParameters;

export interface RunoffSimulation {
  liquidWaterMm: Float64Array;
  flowMm: Float64Array;
}

export interface CalibrationObjective {
  transformFlow(flowMm: number): number;
  /** The share of yesterday's error that is not counted again, since the forecast corrects for it. */
  errorPersistence: number;
}

interface ParameterRange {
  min: number;
  max: number;
  logarithmic?: boolean;
}

const PARAMETER_RANGES: Record<keyof RunoffParameters, ParameterRange> = {
  soilCapacityMm: { min: 20, max: 3000, logarithmic: true },
  exchangeMm: { min: -6, max: 6 },
  routingCapacityMm: { min: 5, max: 1000, logarithmic: true },
  timeBaseDays: { min: 0.5, max: 5, logarithmic: true },
  meltMmPerDegreeDay: { min: 0.5, max: 8 },
  tempSpreadC: { min: 0, max: 8 },
  tempOffsetC: { min: -3, max: 3 },
  precipFactor: { min: 0.6, max: 1.6 },
  thermalInertia: { min: 0, max: 0.95 },
  directFraction: { min: 0.02, max: 0.6 },
  groundwaterFraction: { min: 0, max: 0.8 },
  groundwaterResidenceDays: { min: 10, max: 500, logarithmic: true },
  stormRunoffPerMm: { min: 0, max: 0.02 },
  evapotranspirationFactor: { min: 0.5, max: 1.6 },
};

const SEARCH_COUNT = 3;
const ITERATIONS_PER_SEARCH = 300;
/** Holds a parameter that the record does not constrain near the middle of its range. */
const DISTANCE_PENALTY = 0.001;

export function simulateRunoff(
  series: CatchmentSeries,
  parameters: RunoffParameters,
): RunoffSimulation {
  const liquidWaterMm = simulateLiquidWater(series, parameters);
  return {
    liquidWaterMm,
    flowMm: simulateGr4j(liquidWaterMm, series.evapotranspirationMm, parameters),
  };
}

export function calibrateRunoff(
  series: CatchmentSeries,
  warmUpDayCount: number,
  objective: CalibrationObjective,
): RunoffParameters {
  const computeCost = (position: number[]) => {
    const { flowMm } = simulateRunoff(series, toParameters(position));
    const squaredDistance = position.reduce((sum, value) => sum + value * value, 0);
    return (
      sumSquaredErrors(series, flowMm, warmUpDayCount, objective) *
      (1 + DISTANCE_PENALTY * squaredDistance)
    );
  };
  let position = Object.keys(PARAMETER_RANGES).map(() => 0);
  // A simplex collapses before it converges in this many dimensions, so the search restarts.
  for (let search = 0; search < SEARCH_COUNT; search++) {
    position = findMinimum(computeCost, position, ITERATIONS_PER_SEARCH);
  }
  return toParameters(position);
}

function sumSquaredErrors(
  series: CatchmentSeries,
  simulatedFlowMm: Float64Array,
  warmUpDayCount: number,
  objective: CalibrationObjective,
): number {
  let sum = 0;
  let previousError = 0;
  for (let day = warmUpDayCount; day < simulatedFlowMm.length; day++) {
    const observedFlowMm = series.flowMm[day];
    if (observedFlowMm == null || !series.hasPrecip[day]) {
      previousError = 0;
      continue;
    }
    const error =
      objective.transformFlow(simulatedFlowMm[day]!) - objective.transformFlow(observedFlowMm);
    const newError = error - objective.errorPersistence * previousError;
    sum += newError * newError;
    previousError = error;
  }
  return sum;
}

/** Maps the search's unbounded coordinates into the parameter ranges. */
function toParameters(position: number[]): RunoffParameters {
  const entries = Object.entries(PARAMETER_RANGES).map(
    ([name, { min, max, logarithmic }], axis) => {
      const fraction = 1 / (1 + Math.exp(-position[axis]!));
      return [name, logarithmic ? min * (max / min) ** fraction : min + (max - min) * fraction];
    },
  );
  return Object.fromEntries(entries) as RunoffParameters;
}
