import { SECOND_MS } from '../../time/durations.js';
import { getDayStart, getLocalDayNumber } from '../../time/time-zones.js';
import { getBucket, markGap, markIncomplete, spreadAmount } from './buckets.js';
import { advanceCounter, type CounterLimits } from './counter.js';
import { getMeanRate, measureEnergy, type RateSample } from './energy.js';
import { MAX_READING_INTERVAL_MS, RAW_RETENTION_MS } from './limits.js';
import { FIELD, getUnitFieldOffset, readHeader, UNIT_FIELD } from './log-records.js';
import { appendRawSample } from './raw-samples.js';
import {
  addSample,
  addTotal,
  getUnitOffset,
  readNumber,
  STATION_CELL,
  UNIT_CELL,
} from './rollup-cells.js';
import type { Source, UnitState } from './source.js';
import { storeCounter, storeMeter, storeSample } from './stored-readings.js';

/** Above the heaviest rain on record. */
export const RAIN_LIMITS: CounterLimits = { maxRatePerHour: 500, step: 5, modulus: null };

/** Adds one log record to its source. A commit and a replay both go through here. */
export function accumulateRecord(source: Source, record: Float64Array, now: number): void {
  const { state } = source;
  const ts = readHeader(record, FIELD.ts);
  state.sequence = readHeader(record, FIELD.sequence);
  if (record[FIELD.isSkipped]) {
    markIncomplete(source, ts);
    return;
  }
  accumulateSamples(source, record, ts);
  accumulateWater(source, record, ts);
  state.units.forEach((unit, unitIndex) => {
    if (!unit.isRetired) accumulateUnit(source, unit, unitIndex, record, ts);
  });
  if (ts >= now - RAW_RETENTION_MS) appendRawSample(source, record);
  state.lastFrameAt = ts;
}

function accumulateSamples(source: Source, record: Float64Array, ts: number): void {
  const cells = getBucket(source, ts);
  let totalKw: number | null = null;
  for (let unitIndex = 0; unitIndex < source.state.units.length; unitIndex++) {
    const fields = getUnitFieldOffset(unitIndex);
    const offset = getUnitOffset(unitIndex);
    const kw = readNumber(record, fields + UNIT_FIELD.kw);
    if (kw !== null) totalKw = (totalKw ?? 0) + kw;
    addSample(cells, offset + UNIT_CELL.kw, kw);
    addSample(cells, offset + UNIT_CELL.flowM3s, readNumber(record, fields + UNIT_FIELD.flowM3s));
    addSample(cells, offset + UNIT_CELL.tempC, readNumber(record, fields + UNIT_FIELD.tempC));
  }
  addSample(cells, STATION_CELL.totalKw, totalKw);
  addSample(cells, STATION_CELL.levelM, readNumber(record, FIELD.levelM));
  addSample(cells, STATION_CELL.spillM3s, readNumber(record, FIELD.spillM3s));
  addSample(cells, STATION_CELL.socPct, readNumber(record, FIELD.socPct));
  addSample(cells, STATION_CELL.storageKw, readNumber(record, FIELD.storageKw));
}

function accumulateWater(source: Source, record: Float64Array, ts: number): void {
  const { state } = source;
  const spillM3s = readNumber(record, FIELD.spillM3s);
  state.spill = integrateRate(source, STATION_CELL.spillM3, state.spill, spillM3s, ts);

  const rainTotalMm = readNumber(record, FIELD.rainTotalMm);
  if (rainTotalMm === null) return;
  const { counter, amount, since } = advanceCounter(state.rain, rainTotalMm, ts, RAIN_LIMITS);
  state.rain = storeCounter(state.rain, counter);
  if (amount !== null) spreadAmount(source, STATION_CELL.rainMm, amount, since, ts);
}

function accumulateUnit(
  source: Source,
  unit: UnitState,
  unitIndex: number,
  record: Float64Array,
  ts: number,
): void {
  const fields = getUnitFieldOffset(unitIndex);
  const offset = getUnitOffset(unitIndex);
  const flowM3s = readNumber(record, fields + UNIT_FIELD.flowM3s);
  const isRunning = readNumber(record, fields + UNIT_FIELD.isRunning);
  unit.flow = integrateRate(source, offset + UNIT_CELL.waterM3, unit.flow, flowM3s, ts);
  unit.running = integrateRate(source, offset + UNIT_CELL.runningS, unit.running, isRunning, ts);

  markUnitGap(source, unit, ts);
  const kw = readNumber(record, fields + UNIT_FIELD.kw);
  const energyKwh = readNumber(record, fields + UNIT_FIELD.energyKwh);
  if (kw === null && energyKwh === null) return;
  const step = measureEnergy(unit.meter, { ts, kw, energyKwh }, unit.limits);
  storeMeter(unit.meter, step.meter);
  unit.readAt = ts;
  // A reading makes the total 0 rather than unknown, even before any energy can be measured.
  addTotal(getBucket(source, ts), offset + UNIT_CELL.kwh, 0);
  if (step.kwh !== null) spreadAmount(source, offset + UNIT_CELL.kwh, step.kwh, step.since, ts);
  if (step.isIncomplete) markIncomplete(source, ts);
}

function markUnitGap(source: Source, unit: UnitState, ts: number): void {
  const { lastFrameAt, timeZone } = source.state;
  // A station's first day lacks the time before its first frame. A unit added later lacks nothing.
  unit.readAt ??=
    lastFrameAt === null ? getDayStart(getLocalDayNumber(ts, timeZone), timeZone) : ts;
  if (ts - unit.readAt <= MAX_READING_INTERVAL_MS) return;
  const isMarkedUpToLastFrame =
    lastFrameAt !== null && lastFrameAt - unit.readAt > MAX_READING_INTERVAL_MS;
  markGap(source, isMarkedUpToLastFrame ? lastFrameAt : unit.readAt, ts);
}

/** Adds the integral of a per-second rate since `previous`, and returns the sample to keep. */
function integrateRate(
  source: Source,
  cellIndex: number,
  previous: RateSample | null,
  value: number | null,
  ts: number,
): RateSample | null {
  if (value === null) return previous;
  const meanRate = previous && getMeanRate(previous, value, ts);
  if (previous && meanRate !== null) {
    spreadAmount(source, cellIndex, (meanRate * (ts - previous.ts)) / SECOND_MS, previous.ts, ts);
  }
  return storeSample(previous, ts, value);
}
