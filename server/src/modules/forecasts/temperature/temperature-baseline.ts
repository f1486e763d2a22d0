// A unit's normal temperature: a regression on its recent load and the air temperature.
import {
  addRegressionRow,
  createNormalEquations,
  evaluateRegression,
  type NormalEquations,
  solveRegression,
} from '../statistics/regression.js';

/** Lagged forms of the load, a fraction of rated power. Copper losses follow its square. */
export interface ThermalLoad {
  fastLoad: number;
  fastSquaredLoad: number;
  slowSquaredLoad: number;
  /** Friction and iron losses, which a turning unit has at any load. */
  runningFraction: number;
}

export interface OperatingPoint {
  thermalLoad: ThermalLoad;
  ambientC: number | null;
}

export interface Baseline {
  equations: NormalEquations;
  runningHours: number;
  minLoad: number;
  maxLoad: number;
}

export const MIN_RUNNING_LOAD = 0.01;
export const COLD_THERMAL_LOAD: ThermalLoad = {
  fastLoad: 0,
  fastSquaredLoad: 0,
  slowSquaredLoad: 0,
  runningFraction: 0,
};

const FAST_HALF_LIFE_HOURS = 0.35;
const RUNNING_HALF_LIFE_HOURS = 1.4;
const SLOW_HALF_LIFE_HOURS = 2;
/** Also assumed when the air temperature is unknown. */
const REFERENCE_AMBIENT_C = 15;
const LOAD_RANGE_MARGIN = 0.05;
const PENALTY = 0.0001;

export function smoothValue(
  average: number,
  value: number,
  elapsedHours: number,
  halfLifeHours: number,
): number {
  return value + (average - value) * 0.5 ** (elapsedHours / halfLifeHours);
}

export function updateThermalLoad(
  previous: ThermalLoad,
  load: number,
  elapsedHours: number,
): ThermalLoad {
  return {
    fastLoad: smoothValue(previous.fastLoad, load, elapsedHours, FAST_HALF_LIFE_HOURS),
    fastSquaredLoad: smoothValue(
      previous.fastSquaredLoad,
      load * load,
      elapsedHours,
      FAST_HALF_LIFE_HOURS,
    ),
    slowSquaredLoad: smoothValue(
      previous.slowSquaredLoad,
      load * load,
      elapsedHours,
      SLOW_HALF_LIFE_HOURS,
    ),
    runningFraction: smoothValue(
      previous.runningFraction,
      Number(load >= MIN_RUNNING_LOAD),
      elapsedHours,
      RUNNING_HALF_LIFE_HOURS,
    ),
  };
}

export function createBaseline(): Baseline {
  const featureCount = createFeatures({ thermalLoad: COLD_THERMAL_LOAD, ambientC: null }).length;
  return {
    equations: createNormalEquations(featureCount),
    runningHours: 0,
    minLoad: 1,
    maxLoad: 0,
  };
}

export function trainBaseline(
  baseline: Baseline,
  point: OperatingPoint,
  tempC: number,
  durationHours: number,
): Baseline {
  return {
    equations: addRegressionRow(baseline.equations, {
      features: createFeatures(point),
      target: tempC,
      weight: durationHours,
    }),
    runningHours: baseline.runningHours + durationHours,
    minLoad: Math.min(baseline.minLoad, point.thermalLoad.fastLoad),
    maxLoad: Math.max(baseline.maxLoad, point.thermalLoad.fastLoad),
  };
}

/** Null outside the range of loads that the baseline has seen, where it would extrapolate. */
export function predictTemperature(baseline: Baseline, point: OperatingPoint): number | null {
  const { fastLoad } = point.thermalLoad;
  if (
    fastLoad < baseline.minLoad - LOAD_RANGE_MARGIN ||
    fastLoad > baseline.maxLoad + LOAD_RANGE_MARGIN
  )
    return null;
  return evaluateRegression(solveRegression(baseline.equations, PENALTY), createFeatures(point));
}

function createFeatures({ thermalLoad, ambientC }: OperatingPoint): number[] {
  const { fastLoad, fastSquaredLoad, slowSquaredLoad, runningFraction } = thermalLoad;
  return [
    1,
    (ambientC ?? REFERENCE_AMBIENT_C) - REFERENCE_AMBIENT_C,
    fastLoad,
    fastSquaredLoad,
    slowSquaredLoad,
    runningFraction,
  ];
}
