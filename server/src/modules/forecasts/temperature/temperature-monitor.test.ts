import { expect, test } from 'vitest';
import { HOUR_MS } from '../../../time/durations.js';
import {
  createTemperatureMonitor,
  restartLearning,
  updateTemperatureMonitor,
} from './temperature-monitor.js';

const getCyclingLoad = hour => 0.6 + 0.35 * Math.sin(hour / 4);
const getHealthyTempC = load => 25 + 35 * load * load;

function runHours(monitor, hourCount, getTempC = getHealthyTempC, getLoad = getCyclingLoad) {
  for (let index = 0; index < hourCount; index++) {
    const ts = (monitor.lastSampleAt ?? 0) + HOUR_MS;
    const load = getLoad(ts / HOUR_MS);
    monitor = updateTemperatureMonitor(monitor, {
      ts,
      load,
      tempC: getTempC(load),
      ambientC: null,
    });
  }
  return monitor;
}

const addExcess = excessC => load => getHealthyTempC(load) + excessC;
const trainedMonitor = runHours(createTemperatureMonitor(), 500);

test('gives no normal temperature before a week of running', () => {
  expect(runHours(createTemperatureMonitor(), 100).normalTempC).toBeNull();
});

test('a healthy unit stays at its normal through load changes', () => {
  expect(runHours(trainedMonitor, 200).excessC).toBeCloseTo(0, 0);
});

test('warns when the unit stays 8 °C above its normal', () => {
  expect(runHours(trainedMonitor, 12, addExcess(8)).warningSince).not.toBeNull();
});

test('ignores one warm hour', () => {
  expect(runHours(trainedMonitor, 1, addExcess(15)).warningSince).toBeNull();
});

test('clears the warning when the temperature is normal again', () => {
  expect(runHours(runHours(trainedMonitor, 24, addExcess(8)), 24).warningSince).toBeNull();
});

test('never learns a lasting excess as normal', () => {
  expect(runHours(trainedMonitor, 2000, addExcess(8)).excessC).toBeGreaterThan(7);
});

test('learns a new normal after a repair', () => {
  expect(runHours(restartLearning(trainedMonitor), 200, addExcess(8)).excessC).toBeCloseTo(0, 0);
});

test('keeps the old normal when a repair leaves the unit overheating', () => {
  expect(runHours(restartLearning(trainedMonitor), 400, addExcess(20)).warningSince).not.toBeNull();
});

test('does not assess a load that it has never seen', () => {
  const monitor = runHours(
    createTemperatureMonitor(),
    300,
    getHealthyTempC,
    hour => 0.3 + 0.01 * Math.sin(hour),
  );
  expect(runHours(monitor, 1, getHealthyTempC, () => 1).normalTempC).toBeNull();
});

test('an impossible reading is a sensor fault and no overheating', () => {
  expect(runHours(trainedMonitor, 12, () => 205)).toMatchObject({
    sensor: { fault: 'impossible' },
    warningSince: null,
  });
});

test('an impossible reading never trains the baseline', () => {
  expect(runHours(trainedMonitor, 12, () => 205).baseline).toEqual(trainedMonitor.baseline);
});

test('a reading that ignores the load is a stuck sensor', () => {
  expect(runHours(trainedMonitor, 24, () => 40).sensor.fault).toBe('stuck');
});

test('a stuck reading never trains the baseline', () => {
  const monitor = runHours(trainedMonitor, 1, () => 40);
  expect(runHours(monitor, 48, () => 40).baseline).toEqual(monitor.baseline);
});

test('a constant reading at constant load is not a stuck sensor', () => {
  const monitor = runHours(trainedMonitor, 5, getHealthyTempC, () => 0.8);
  expect(runHours(monitor, 48, getHealthyTempC, () => 0.8).sensor.fault).toBeNull();
});

test('ignores a sample with a repeated timestamp', () => {
  const sample = { ts: trainedMonitor.lastSampleAt, load: 1, tempC: 99, ambientC: null };
  expect(updateTemperatureMonitor(trainedMonitor, sample)).toBe(trainedMonitor);
});
