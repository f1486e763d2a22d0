// Pure summaries of the samples before an alarm. Every list is oldest first.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations.js';
import type { UnitRow } from '../stations/tables.js';
import { MIN_RUNNING_LOAD } from '../forecasts/temperature/temperature-baseline.js';
import { CLEARING_EXCESS_C } from '../forecasts/temperature/temperature-monitor.js';
import { computeMean } from '../forecasts/statistics/summary.js';
import type { RawSample } from '../telemetry/telemetry-types.js';
import type { Change, UnitFacts } from './facts.js';

export type ReadValue = (sample: RawSample) => number | null | undefined;
type Unit = Pick<UnitRow, 'id' | 'name' | 'ratedKw'>;

const MAX_STEP_INTERVAL_MS = 90_000;
const RECENT_STOP_MS = 2 * MINUTE_MS;
/** Efficiency depends on the load, so only hours at a similar load are compared. */
const SIMILAR_LOAD_FRACTION = 0.1;
const MIN_REFERENCE_HOURS = 6;

function listPoints(samples: RawSample[], readValue: ReadValue) {
  return samples.flatMap(sample => {
    const value = readValue(sample);
    return value == null ? [] : [{ ts: sample.ts, value }];
  });
}

type Point = ReturnType<typeof listPoints>[number];

function toChange(first: Point | undefined, last: Point | undefined): Change | null {
  if (!first || !last) return null;
  return { from: first.value, to: last.value, durationMs: last.ts - first.ts };
}

export function measureChange(samples: RawSample[], readValue: ReadValue): Change | null {
  const points = listPoints(samples, readValue);
  return toChange(points[0], points.at(-1));
}

export function measureDropFromPeak(samples: RawSample[], readValue: ReadValue): Change | null {
  const points = listPoints(samples, readValue);
  const peakValue = Math.max(...points.map(({ value }) => value));
  return toChange(
    points.findLast(({ value }) => value === peakValue),
    points.at(-1),
  );
}

/** Null for rollups, which are too far apart to show a step. */
export function measureLargestStep(samples: RawSample[], readValue: ReadValue): Change | null {
  const points = listPoints(samples, readValue);
  const getSize = (step: Change) => Math.abs(step.to - step.from);
  return points
    .flatMap((point, index) => toChange(points[index - 1], point) ?? [])
    .filter(step => step.durationMs <= MAX_STEP_INTERVAL_MS)
    .reduce<Change | null>(
      (largest, step) => (largest && getSize(largest) > getSize(step) ? largest : step),
      null,
    );
}

export function measureUnit(
  unit: Unit,
  { recent, hourly }: { recent: RawSample[]; hourly: RawSample[] },
  predictNormals: (samples: RawSample[]) => (number | null)[],
): UnitFacts {
  const { id, name, ratedKw } = unit;
  const lastTs = recent.at(-1)?.ts ?? 0;
  const sample =
    recent.findLast(
      ({ ts, units }) =>
        lastTs - ts <= RECENT_STOP_MS && (units[id]?.kw ?? 0) / ratedKw >= MIN_RUNNING_LOAD,
    ) ?? recent.at(-1);
  const { kw = null, tempC = null } = sample?.units[id] ?? {};
  const precedingHours = hourly.filter(({ ts }) => ts + HOUR_MS <= (recent[0]?.ts ?? 0));
  const lead = [...precedingHours, ...recent];
  return {
    id,
    name,
    loadPct: kw === null ? null : Math.round((100 * kw) / ratedKw),
    tempC,
    normalTempC: (sample && predictNormals(lead)[lead.indexOf(sample)]) ?? null,
    waterUseChangePct: sample ? measureWaterUseChangePct(unit, sample, hourly) : null,
    warmDurationMs: measureWarmDuration(id, hourly, predictNormals(hourly)),
    temperatureStep: measureLargestStep(recent, ({ units }) => units[id]?.tempC),
  };
}

/** Uses a mean of three running hours, so that a single cool hour does not end the period. */
function measureWarmDuration(unitId: string, hourly: RawSample[], normals: (number | null)[]) {
  const excesses = hourly.flatMap(({ ts, units }, index) => {
    const [tempC, normalC] = [units[unitId]?.tempC, normals[index]];
    return tempC == null || normalC == null ? [] : [{ ts, value: tempC - normalC }];
  });
  const lastNormalIndex = excesses.findLastIndex((_, index) => {
    const values = excesses.slice(Math.max(0, index - 2), index + 1).map(({ value }) => value);
    return computeMean(values) <= CLEARING_EXCESS_C;
  });
  const change = toChange(excesses[lastNormalIndex + 1], excesses.at(-1));
  return change ? change.durationMs + HOUR_MS : 0;
}

function measureWaterUseChangePct({ id, ratedKw }: Unit, sample: RawSample, hourly: RawSample[]) {
  const { kw, flowM3s } = sample.units[id] ?? {};
  if (!kw || !flowM3s || kw / ratedKw < 2 * SIMILAR_LOAD_FRACTION) return null;
  const referenceRatios = hourly.flatMap(({ ts, units }) => {
    const hour = units[id];
    if (sample.ts - ts < 2 * DAY_MS || !hour?.kw || !hour.flowM3s) return [];
    return Math.abs(hour.kw - kw) <= SIMILAR_LOAD_FRACTION * ratedKw ? hour.flowM3s / hour.kw : [];
  });
  if (referenceRatios.length < MIN_REFERENCE_HOURS) return null;
  return Math.round(100 * (flowM3s / kw / computeMean(referenceRatios) - 1));
}
