import { HOUR_MS } from '../../../time/durations.js';
import { isPossibleTemperature } from '../../forecasts/temperature/sensor-check.js';
import { CLEARING_EXCESS_C } from '../../forecasts/temperature/temperature-monitor.js';
import type { Facts, UnitFacts } from '../facts.js';
import type { Evidence } from '../schemas.js';
import { describeChange, describeLoad, describeTemperature, describeWaterUse } from './evidence.js';
import { createCause, findAlarmUnit, getDelta, getExcessC, type Rule } from './rule.js';

/** Below the warning's 5 °C, which is a mean, whereas these rules see one reading. */
const WARM_EXCESS_C = 4;
/** No generator or bearing changes this much between two frames. */
const IMPLAUSIBLE_STEP_C = 10;
const GRADUAL_DURATION_MS = 12 * HOUR_MS;
const SIMILAR_LOAD_PCT = 15;
const SISTER_DIFFERENCE_C = 8;
const FRICTION_WATER_USE_PCT = 5;
const HIGH_LOAD_PCT = 90;
const HOT_AIR_C = 28;
const LIMIT_MARGIN_C = 2;

function listSisters({ units, event }: Facts): UnitFacts[] {
  return units.filter(({ id, loadPct }) => id !== event.unitId && (loadPct ?? 0) > 0);
}

function listSisterExcesses(facts: Facts) {
  return listSisters(facts).flatMap(sister => {
    const excessC = getExcessC(sister);
    return excessC === null ? [] : [{ unitName: sister.name, excessC }];
  });
}

function describeSisters(facts: Facts): Evidence[] {
  return listSisterExcesses(facts).map(values => ({ code: 'sister_excess', values }));
}

function areSistersWarm(facts: Facts): boolean {
  const sisters = listSisterExcesses(facts);
  return sisters.length > 0 && sisters.every(({ excessC }) => excessC >= WARM_EXCESS_C);
}

function findSensorEvidence(facts: Facts): Evidence | null {
  const { fault, tempC, value } = facts.event.parameters;
  const unit = findAlarmUnit(facts);
  const reading = [tempC, value, unit?.tempC].find(item => typeof item === 'number');
  if (reading !== undefined && (fault === 'stuck' || !isPossibleTemperature(reading))) {
    const code = fault === 'stuck' ? 'stuck_temperature' : 'impossible_temperature';
    return { code, values: { tempC: reading } };
  }
  const step = unit?.temperatureStep ?? null;
  if (Math.abs(getDelta(step)) < IMPLAUSIBLE_STEP_C) return null;
  return describeChange('temperature_step', 'C', step);
}

/** Heat is only possible, never likely, while the sensor is in doubt. */
function getHeatConfidence(facts: Facts) {
  return findSensorEvidence(facts) ? 'possible' : 'likely';
}

export const checkTemperatureSensor: Rule = facts => {
  const evidence = findSensorEvidence(facts);
  return evidence && createCause('temperature_sensor', 'likely', evidence);
};

const checkSharedCooling: Rule = facts => {
  const unit = findAlarmUnit(facts);
  if ((getExcessC(unit) ?? 0) < WARM_EXCESS_C || !areSistersWarm(facts)) return null;
  const evidence = [describeTemperature('above_normal', unit), ...describeSisters(facts)];
  return createCause('shared_cooling', getHeatConfidence(facts), ...evidence);
};

const checkOwnCooling: Rule = facts => {
  const unit = findAlarmUnit(facts);
  if (!unit || areSistersWarm(facts)) return null;
  const excessC = getExcessC(unit);
  // A unit that has been warm for long may be stopped, or cool for a moment, at the alarm.
  const isGradual = unit.warmDurationMs >= GRADUAL_DURATION_MS;
  if (!isGradual && (excessC ?? 0) < WARM_EXCESS_C) return null;
  return createCause(
    isGradual ? 'gradual_cooling_loss' : 'sudden_cooling_loss',
    getHeatConfidence(facts),
    (excessC ?? 0) > CLEARING_EXCESS_C ? describeTemperature('above_normal', unit) : null,
    unit.warmDurationMs > 0
      ? { code: 'warm_duration', values: { durationMs: unit.warmDurationMs } }
      : null,
    ...describeSisters(facts),
  );
};

/** For a unit that has no normal yet. */
const checkAgainstSisters: Rule = facts => {
  const { tempC, loadPct, normalTempC } = findAlarmUnit(facts) ?? {};
  if (tempC == null || loadPct == null || normalTempC !== null) return null;
  const evidence = listSisters(facts).flatMap((sister): Evidence[] => {
    if (sister.tempC === null || (sister.loadPct ?? 0) < loadPct - SIMILAR_LOAD_PCT) return [];
    const values = { unitName: sister.name, tempC, sisterTempC: sister.tempC };
    return tempC - sister.tempC >= SISTER_DIFFERENCE_C
      ? [{ code: 'warmer_than_sister', values }]
      : [];
  });
  return evidence.length > 0 ? createCause('unit_cooling', 'possible', ...evidence) : null;
};

const checkFriction: Rule = facts => {
  const unit = findAlarmUnit(facts);
  if (!unit || (getExcessC(unit) ?? 0) < WARM_EXCESS_C) return null;
  if ((unit.waterUseChangePct ?? 0) < FRICTION_WATER_USE_PCT) return null;
  const evidence = [describeWaterUse(unit), describeTemperature('above_normal', unit)];
  return createCause('friction', 'possible', ...evidence);
};

const checkLimit: Rule = facts => {
  const unit = findAlarmUnit(facts);
  const { threshold } = facts.event.parameters;
  if (typeof threshold !== 'number' || unit?.normalTempC == null) return null;
  const { normalTempC } = unit;
  if (normalTempC < threshold - LIMIT_MARGIN_C || (getExcessC(unit) ?? 0) >= WARM_EXCESS_C)
    return null;
  const values = { limitC: threshold, normalTempC };
  return createCause('limit_too_low', 'likely', { code: 'limit_near_normal', values });
};

const checkHighLoad: Rule = facts => {
  const unit = findAlarmUnit(facts);
  if ((unit?.loadPct ?? 0) < HIGH_LOAD_PCT || (getExcessC(unit) ?? 0) >= WARM_EXCESS_C) return null;
  const normalEvidence = describeTemperature('near_normal', unit);
  const confidence = normalEvidence ? getHeatConfidence(facts) : 'possible';
  return createCause('high_load', confidence, describeLoad(unit), normalEvidence);
};

const checkHotWeather: Rule = ({ airTempC }) =>
  airTempC !== null && airTempC >= HOT_AIR_C
    ? createCause('hot_weather', 'possible', { code: 'air_temperature', values: { airTempC } })
    : null;

export const HIGH_TEMPERATURE_RULES = [
  checkTemperatureSensor,
  checkSharedCooling,
  checkOwnCooling,
  checkAgainstSisters,
  checkFriction,
  checkLimit,
  checkHighLoad,
  checkHotWeather,
];
