import type { ServerContext } from '../../context.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import { toIsoTime } from '../../time/iso-time.js';
import { listUnits } from '../stations/equipment.js';
import type { RawSample, Rollup, Statistics } from '../telemetry/telemetry-types.js';
import type { ReadingSeries, ReadingsAround } from './readings-schemas.js';

type Sample = Pick<RawSample, 'ts' | 'levelM' | 'socPct' | 'units'>;

/** Finest first. Each window ends half of `beforeMs` after the event. */
const WINDOWS = [
  { resolution: 'raw', beforeMs: 30 * MINUTE_MS, maxGapMs: 90 * SECOND_MS },
  { resolution: '5m', beforeMs: 4 * HOUR_MS, maxGapMs: 5 * MINUTE_MS },
  { resolution: 'hour', beforeMs: DAY_MS, maxGapMs: HOUR_MS },
] as const;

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
  const { telemetry } = context;
  for (const { resolution, beforeMs, maxGapMs } of WINDOWS) {
    const [start, end] = [ts - beforeMs, ts + beforeMs / 2];
    const samples =
      resolution === 'raw'
        ? telemetry.getRawSamples(stationId, start, end)
        : telemetry.getRollups(stationId, resolution, start, end).map(toMeanSample);
    if (samples.length === 0) continue;
    return {
      ts: toIsoTime(ts),
      maxGapS: maxGapMs / SECOND_MS,
      times: samples.map(sample => toIsoTime(sample.ts)),
      series: createSeries(listUnits(context.database, [stationId]), samples),
    };
  }
  return { ts: toIsoTime(ts), maxGapS: 0, times: [], series: [] };
}

function createSeries(units: { id: string; name: string }[], samples: Sample[]): ReadingSeries[] {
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

function toMeanSample({ start, levelM, socPct, units }: Rollup): Sample {
  return {
    ts: start,
    levelM: getMean(levelM),
    socPct: getMean(socPct),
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

function sumValues(values: (number | null)[]): number | null {
  return values.reduce((sum, value) => (value === null ? sum : (sum ?? 0) + value), null);
}

function roundValue(value: number | null): number | null {
  return value === null ? null : Number(value.toFixed(3));
}
