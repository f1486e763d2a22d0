import type { ServerContext } from '../../context.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import { toIsoTime } from '../../time/iso-time.js';
import { listUnits } from '../stations/equipment.js';
import { MAX_READING_INTERVAL_MS } from '../telemetry/limits.js';
import type { RawSample, Rollup, Statistics } from '../telemetry/telemetry-types.js';
import type { ReadingSeries, ReadingsAround } from './readings-schemas.js';

/** It ends half of `beforeMs` after the event. */
export interface ReadingWindow {
  resolution: 'raw' | '5m' | 'hour';
  beforeMs: number;
  maxGapMs: number;
}

type SampledWindow = ReadingWindow & { samples: RawSample[] };

/** Finest first. */
export const CLOSE_WINDOWS: readonly ReadingWindow[] = [
  { resolution: 'raw', beforeMs: 30 * MINUTE_MS, maxGapMs: MAX_READING_INTERVAL_MS },
  { resolution: '5m', beforeMs: 4 * HOUR_MS, maxGapMs: 5 * MINUTE_MS },
  { resolution: 'hour', beforeMs: DAY_MS, maxGapMs: HOUR_MS },
];

const UNIT_FIELDS = [
  { metric: 'temp', field: 'tempC', hasTotal: false },
  { metric: 'kw', field: 'kw', hasTotal: true },
  { metric: 'flow', field: 'flowM3s', hasTotal: true },
] as const;

/** Every measurement around `ts`, at the finest resolution that is still stored. The caller authorizes. */
export function getReadingsAround(
  context: ServerContext,
  stationId: string,
  ts: number,
): ReadingsAround {
  return toReadingsAround(context, stationId, ts, findSamplesAround(context, stationId, ts));
}

/** The first of `windows` that has samples. A rollup's sample has its start time and its means. */
export function findSamplesAround(
  { telemetry }: ServerContext,
  stationId: string,
  ts: number,
  windows = CLOSE_WINDOWS,
): SampledWindow | null {
  for (const window of windows) {
    const [start, end] = [ts - window.beforeMs, ts + window.beforeMs / 2];
    const samples =
      window.resolution === 'raw'
        ? telemetry.getRawSamples(stationId, start, end)
        : telemetry.getRollups(stationId, window.resolution, start, end).map(toMeanSample);
    if (samples.length > 0) return { ...window, samples };
  }
  return null;
}

export function toReadingsAround(
  context: ServerContext,
  stationId: string,
  ts: number,
  window: SampledWindow | null,
): ReadingsAround {
  const { samples = [], maxGapMs = 0 } = window ?? {};
  return {
    ts: toIsoTime(ts),
    maxGapS: maxGapMs / SECOND_MS,
    times: samples.map(sample => toIsoTime(sample.ts)),
    series: createSeries(listUnits(context.database, [stationId]), samples),
  };
}

function createSeries(
  units: { id: string; name: string }[],
  samples: RawSample[],
): ReadingSeries[] {
  const station = { unitId: null, unitName: null };
  const series: ReadingSeries[] = [];
  for (const { metric, field, hasTotal } of UNIT_FIELDS) {
    for (const { id, name } of units) {
      const values = samples.map(sample => sample.units[id]?.[field] ?? null);
      series.push({ metric, unitId: id, unitName: name, values });
    }
    if (!hasTotal) continue;
    const values = samples.map(sample => sumValues(Object.values(sample.units).map(u => u[field])));
    series.push({ ...station, metric, values });
  }
  series.push(
    { ...station, metric: 'level', values: samples.map(sample => sample.levelM) },
    { ...station, metric: 'soc', values: samples.map(sample => sample.socPct) },
  );
  return series
    .filter(({ values }) => values.some(value => value !== null))
    .map(item => ({ ...item, values: item.values.map(roundValue) }));
}

export function toMeanSample({
  start,
  levelM,
  spillM3s,
  socPct,
  storageKw,
  units,
}: Rollup): RawSample {
  return {
    ts: start,
    levelM: getMean(levelM),
    spillM3s: getMean(spillM3s),
    socPct: getMean(socPct),
    storageKw: getMean(storageKw),
    units: Object.fromEntries(
      Object.entries(units).map(([id, { kw, flowM3s, tempC }]) => [
        id,
        { kw: getMean(kw), flowM3s: getMean(flowM3s), tempC: getMean(tempC) },
      ]),
    ),
  };
}

function getMean(statistics: Statistics | null): number | null {
  return statistics && statistics.sum / statistics.count;
}

export function sumValues(values: (number | null)[]): number | null {
  return values.reduce((sum, value) => (value === null ? sum : (sum ?? 0) + value), null);
}

function roundValue(value: number | null): number | null {
  return value === null ? null : Number(value.toFixed(3));
}
