import type { Facts } from '../facts.js';
import { describeChange, describeLevelChange, describeStationOutput } from './evidence.js';
import { createCause, getDelta, getOutputFraction, type Rule } from './rule.js';

/** No reservoir changes this much between two frames. */
const IMPLAUSIBLE_STEP_M = 0.3;
const MIN_TREND_M = 0.05;
export const HEAVY_RAIN_MM = 20;
const IDLE_OUTPUT_FRACTION = 0.5;
const FULL_OUTPUT_FRACTION = 0.85;
const STOPPED_OUTPUT_FRACTION = 0.01;
const LOW_LEVEL_FRACTION = 0.1;

function hasLevelStep({ levelStep }: Facts): boolean {
  return Math.abs(getDelta(levelStep)) >= IMPLAUSIBLE_STEP_M;
}

/** The level's change, without a step of the sensor. */
function getTrendM(facts: Facts): number {
  return getDelta(facts.level) - (hasLevelStep(facts) ? getDelta(facts.levelStep) : 0);
}

const checkLevelSensor: Rule = facts =>
  hasLevelStep(facts)
    ? createCause('level_sensor', 'likely', describeChange('level_step', 'M', facts.levelStep))
    : null;

const checkHeavyRain: Rule = facts => {
  const { rainMm } = facts;
  if (rainMm === null || rainMm < HEAVY_RAIN_MM) return null;
  const isRising = getTrendM(facts) >= MIN_TREND_M;
  return createCause(
    'heavy_rain',
    isRising ? 'likely' : 'possible',
    { code: 'rain', values: { rainMm } },
    describeLevelChange(facts),
  );
};

const checkIdleUnits: Rule = facts => {
  if ((getOutputFraction(facts) ?? 1) >= IDLE_OUTPUT_FRACTION) return null;
  const confidence = getTrendM(facts) >= MIN_TREND_M ? 'likely' : 'possible';
  const evidence = [describeStationOutput(facts), describeLevelChange(facts)];
  return createCause('idle_units', confidence, ...evidence);
};

const checkInflowAboveCapacity: Rule = facts => {
  if ((getOutputFraction(facts) ?? 0) < FULL_OUTPUT_FRACTION) return null;
  if (getTrendM(facts) < MIN_TREND_M) return null;
  const evidence = [describeStationOutput(facts), describeLevelChange(facts)];
  return createCause('inflow_above_capacity', 'likely', ...evidence);
};

const checkFallingLevel: Rule = facts => {
  const { output, station } = facts;
  if (!output || getTrendM(facts) > -MIN_TREND_M) return null;
  const evidence = [describeLevelChange(facts), describeStationOutput(facts)];
  // `output.from` is the recent peak: the units may have been stopped because of this level.
  return output.from / station.ratedKw > STOPPED_OUTPUT_FRACTION
    ? createCause('outflow_above_inflow', 'likely', ...evidence)
    : createCause('water_loss', 'possible', ...evidence);
};

export const checkLowWater: Rule = ({ level, station: { levelMin, levelMax } }) => {
  if (!level || level.to > levelMin + LOW_LEVEL_FRACTION * (levelMax - levelMin)) return null;
  return createCause('low_water', level.to <= levelMin ? 'likely' : 'possible', {
    code: 'level_near_minimum',
    values: { levelM: level.to, minimumM: levelMin },
  });
};

export const HIGH_LEVEL_RULES = [
  checkLevelSensor,
  checkHeavyRain,
  checkIdleUnits,
  checkInflowAboveCapacity,
];
export const LOW_LEVEL_RULES = [checkLevelSensor, checkFallingLevel];
