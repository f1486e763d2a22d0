import { parseArgs } from 'node:util';
import { computeQuantile } from '../modules/forecasts/statistics/summary.js';
import {
  createTemperatureMonitor,
  LEARNING_HOURS,
  restartLearning,
  type TemperatureMonitor,
  type TemperatureSample,
  updateTemperatureMonitor,
} from '../modules/forecasts/temperature/temperature-monitor.js';
import { toIsoTime } from '../time/iso-time.js';
import { readNumber, readTime } from './csv-cells.js';
import { normalizeColumnName, readCsvFile } from './csv-file.js';
import { parseDateOption } from './time-text.js';

const USAGE =
  'Usage: backtest:temperature FILE --column NAME --split-date DATE [--repair-dates DATE,DATE]';

interface Period {
  startedAt: string;
  endedAt: string;
}

export function runTemperatureBacktest(args: string[]) {
  const { filePath, column, splitTime, repairTimes } = parseOptions(args);
  const samples = readSamples(filePath, column, splitTime);
  const calibrationSamples = samples.filter(sample => sample.ts < splitTime);
  let monitor = calibrationSamples.reduce(updateTemperatureMonitor, createTemperatureMonitor());
  if (monitor.baseline.runningHours < LEARNING_HOURS) {
    const runningHours = Math.floor(monitor.baseline.runningHours);
    throw new Error(
      `${filePath} has ${runningHours} running hours before --split-date; the model needs ${LEARNING_HOURS}`,
    );
  }

  const states = samples.slice(calibrationSamples.length).map(sample => {
    const lastSampleAt = monitor.lastSampleAt ?? -Infinity;
    if (repairTimes.some(time => lastSampleAt < time && time <= sample.ts))
      monitor = restartLearning(monitor);
    monitor = updateTemperatureMonitor(monitor, sample);
    return monitor;
  });
  return {
    warnings: findPeriods(states, state => state.warningSince !== null),
    sensorWarnings: findPeriods(states, state => state.sensor.fault !== null),
  };
}

function parseOptions(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      column: { type: 'string' },
      'split-date': { type: 'string' },
      'repair-dates': { type: 'string' },
    },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1 || !values.column || !values['split-date'])
    throw new Error(USAGE);
  return {
    filePath,
    column: normalizeColumnName(values.column),
    splitTime: parseDateOption(values['split-date'], '--split-date'),
    repairTimes:
      values['repair-dates']
        ?.split(',')
        .map(date => parseDateOption(date.trim(), '--repair-dates')) ?? [],
  };
}

/** The file has no rating, so the highest output before the split stands for it. */
function readSamples(filePath: string, column: string, splitTime: number): TemperatureSample[] {
  const readings = readCsvFile(filePath, ['timestamp', 'power_kw', column])
    .flatMap(row => {
      const kw = readNumber(row, 'power_kw');
      const tempC = readNumber(row, column);
      return kw === null || tempC === null
        ? []
        : {
            ts: readTime(row, 'timestamp'),
            kw,
            tempC,
            ambientC: readNumber(row, 'ambient_temp_c'),
          };
    })
    .sort((first, second) => first.ts - second.ts);
  const ratedKw = computeQuantile(
    readings.filter(({ ts }) => ts < splitTime).map(({ kw }) => kw),
    0.999,
  );
  return readings.map(({ kw, ...reading }) => ({
    ...reading,
    load: ratedKw > 0 ? kw / ratedKw : 0,
  }));
}

/** A period ends at its last active sample. */
function findPeriods(
  states: TemperatureMonitor[],
  isActive: (state: TemperatureMonitor) => boolean,
): Period[] {
  const periods: Period[] = [];
  let openPeriod: Period | null = null;
  for (const state of states) {
    const time = toIsoTime(state.lastSampleAt);
    if (time === null || !isActive(state)) openPeriod = null;
    else if (openPeriod) openPeriod.endedAt = time;
    else periods.push((openPeriod = { startedAt: time, endedAt: time }));
  }
  return periods;
}
