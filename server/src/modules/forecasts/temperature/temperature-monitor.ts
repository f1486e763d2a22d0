import { HOUR_MS } from '../../../time/durations.js';
import { checkSensor, INITIAL_SENSOR_STATE, type SensorState } from './sensor-check.js';
import {
  type Baseline,
  COLD_THERMAL_LOAD,
  createBaseline,
  MIN_RUNNING_LOAD,
  type OperatingPoint,
  predictTemperature,
  smoothValue,
  type ThermalLoad,
  trainBaseline,
  updateThermalLoad,
} from './temperature-baseline.js';

/** Means over an interval of 5 minutes to an hour. */
export interface TemperatureSample {
  ts: number;
  /** Output as a fraction of rated power. */
  load: number;
  tempC: number;
  ambientC: number | null;
}

/** One unit's state. It is plain data of constant size, stored as JSON. */
export interface TemperatureMonitor {
  lastSampleAt: number | null;
  thermalLoad: ThermalLoad;
  sensor: SensorState;
  baseline: Baseline;
  /** Learned after a repair, while `baseline` stays in use. */
  nextBaseline: Baseline | null;
  /** The normal temperature for the last sample, or null where it was not assessed. */
  normalTempC: number | null;
  /** The smoothed temperature above normal. */
  excessC: number;
  warningSince: number | null;
}

/** Hours of running before a baseline is used. */
export const LEARNING_HOURS = 168;
/** A baseline keeps learning healthy samples until it has seen every season. */
const MAX_LEARNING_HOURS = 8760;
const EXCESS_HALF_LIFE_HOURS = 6;
const WARNING_EXCESS_C = 5;
export const CLEARING_EXCESS_C = 2.5;
/** A repaired unit may have a warmer normal than before, but not by more than this. */
const MAX_RELEARNED_EXCESS_C = 12;
/** After a longer gap, a sample stands for this long only. */
const MAX_SAMPLE_HOURS = 1;

export function createTemperatureMonitor(): TemperatureMonitor {
  return {
    lastSampleAt: null,
    thermalLoad: COLD_THERMAL_LOAD,
    sensor: INITIAL_SENSOR_STATE,
    baseline: createBaseline(),
    nextBaseline: null,
    normalTempC: null,
    excessC: 0,
    warningSince: null,
  };
}

/** Call when a repair of the unit is completed. */
export function restartLearning(monitor: TemperatureMonitor): TemperatureMonitor {
  return { ...monitor, nextBaseline: createBaseline(), excessC: 0, warningSince: null };
}

/** A sample that is not newer than the last one is ignored. */
export function updateTemperatureMonitor(
  previous: TemperatureMonitor,
  sample: TemperatureSample,
): TemperatureMonitor {
  const { ts, tempC, ambientC } = sample;
  const elapsedHours = (ts - (previous.lastSampleAt ?? -Infinity)) / HOUR_MS;
  if (elapsedHours <= 0) return previous;

  const load = Math.max(0, sample.load);
  const thermalLoad = updateThermalLoad(previous.thermalLoad, load, elapsedHours);
  const sensor = checkSensor(previous.sensor, ts, tempC, thermalLoad.fastLoad);
  const monitor = { ...previous, lastSampleAt: ts, thermalLoad, sensor, normalTempC: null };
  // A sensor that works again may be a new one, with another offset.
  if (previous.sensor.fault && !sensor.fault) return restartLearning(monitor);
  if (sensor.fault || load < MIN_RUNNING_LOAD) return monitor;

  const point = { thermalLoad, ambientC };
  const durationHours = Math.min(elapsedHours, MAX_SAMPLE_HOURS);
  const assessedMonitor = assessSample(monitor, point, sample, durationHours);
  // A reading that has not moved may be the start of a stuck sensor, so only a changed one trains.
  return sensor.constantSince === ts
    ? learnSample(assessedMonitor, point, tempC, durationHours)
    : assessedMonitor;
}

function assessSample(
  monitor: TemperatureMonitor,
  point: OperatingPoint,
  { ts, tempC }: TemperatureSample,
  durationHours: number,
): TemperatureMonitor {
  if (monitor.baseline.runningHours < LEARNING_HOURS) return monitor;
  const normalTempC = predictTemperature(monitor.baseline, point);
  if (normalTempC === null) return monitor;
  const excessC = smoothValue(
    monitor.excessC,
    tempC - normalTempC,
    durationHours,
    EXCESS_HALF_LIFE_HOURS,
  );
  const isWarning =
    excessC > (monitor.warningSince === null ? WARNING_EXCESS_C : CLEARING_EXCESS_C);
  return {
    ...monitor,
    normalTempC,
    excessC,
    warningSince: isWarning ? (monitor.warningSince ?? ts) : null,
  };
}

function learnSample(
  monitor: TemperatureMonitor,
  point: OperatingPoint,
  tempC: number,
  durationHours: number,
): TemperatureMonitor {
  const { baseline, nextBaseline, excessC } = monitor;
  if (nextBaseline) {
    // The repair did not cure the unit, so what it does now must not become its normal.
    if (excessC > MAX_RELEARNED_EXCESS_C) return { ...monitor, nextBaseline: null };
    const trainedBaseline = trainBaseline(nextBaseline, point, tempC, durationHours);
    if (trainedBaseline.runningHours < LEARNING_HOURS)
      return { ...monitor, nextBaseline: trainedBaseline };
    return {
      ...monitor,
      baseline: trainedBaseline,
      nextBaseline: null,
      excessC: 0,
      warningSince: null,
    };
  }
  if (baseline.runningHours >= MAX_LEARNING_HOURS || excessC > CLEARING_EXCESS_C) return monitor;
  return { ...monitor, baseline: trainBaseline(baseline, point, tempC, durationHours) };
}
