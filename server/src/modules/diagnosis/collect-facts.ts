import type { ServerContext } from '../../context.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import { listCommandsBetween } from '../commands/command-records.js';
import { listEventsBetween } from '../events/event-queries.js';
import { findSamplesAround, sumValues, toMeanSample } from '../events/readings-around.js';
import type { Event } from '../events/schemas.js';
import { listUnits } from '../stations/equipment.js';
import type { RawSample } from '../telemetry/telemetry-types.js';
import type { Facts } from './facts.js';
import {
  measureChange,
  measureDropFromPeak,
  measureLargestStep,
  measureUnit,
  type ReadValue,
} from './measurements.js';
import type { NormalPredictor } from './normal-predictor.js';

const HISTORY_MS = 7 * DAY_MS;
const TREND_MS = 6 * HOUR_MS;
/** A controller's own event may arrive after the alarm. */
const LATE_EVENT_MS = 2 * MINUTE_MS;
/** A gateway's clock may be ahead, which dates the frame that raised an alarm after that alarm. */
const ALARM_FRAME_DELAY_MS = 10 * SECOND_MS;
const ITEM_LIMIT = 100;

export function collectFacts(
  context: ServerContext,
  event: Event,
  station: Facts['station'],
  { getAirTempC, predictNormals }: NormalPredictor,
): Facts {
  const { database, telemetry } = context;
  const { stationId, unitId } = event;
  const { lastSeenAt } = event.parameters;
  const eventTs = Date.parse(event.ts);
  const ts = typeof lastSeenAt === 'string' ? Date.parse(lastSeenAt) : eventTs;

  const nearby = findSamplesAround(context, stationId, ts);
  // A rollup that spans the alarm would mix the readings before and after it.
  const lastTs =
    nearby?.resolution === 'raw' ? ts + ALARM_FRAME_DELAY_MS : ts - (nearby?.maxGapMs ?? 0);
  const recent = nearby?.samples.filter(sample => sample.ts <= lastTs) ?? [];
  const hourRollups = telemetry.getRollups(stationId, 'hour', ts - HISTORY_MS, ts - HOUR_MS + 1);
  const hourly = hourRollups.map(toMeanSample);
  const trend = [...hourly, ...recent]
    .filter(sample => sample.ts >= ts - TREND_MS)
    .sort((left, right) => left.ts - right.ts);
  const readTotal =
    (field: 'kw' | 'flowM3s'): ReadValue =>
    ({ units }) =>
      unitId === null
        ? sumValues(Object.values(units).map(unit => unit[field]))
        : units[unitId]?.[field];
  const isBuffered = (sample: RawSample) => sample.ts > ts + MINUTE_MS && sample.ts < eventTs;

  return {
    event,
    ts,
    station,
    units: listUnits(database, [stationId]).map(unit =>
      measureUnit(unit, { recent, hourly }, samples => predictNormals(unit.id, samples)),
    ),
    airTempC: getAirTempC(ts),
    rainMm: sumValues(
      hourRollups.filter(({ start }) => start >= ts - DAY_MS).map(({ rainMm }) => rainMm),
    ),
    level: measureChange(trend, sample => sample.levelM),
    charge: measureChange(trend, sample => sample.socPct),
    levelStep: measureLargestStep(recent, sample => sample.levelM),
    chargeStep: measureLargestStep(recent, sample => sample.socPct),
    output: measureDropFromPeak(recent, readTotal('kw')),
    flow: measureDropFromPeak(recent, readTotal('flowM3s')),
    bufferedSampleCount: nearby?.samples.filter(isBuffered).length ?? 0,
    events: listEventsBetween(database, stationId, {
      start: ts - HISTORY_MS,
      end: ts + LATE_EVENT_MS,
      limit: ITEM_LIMIT,
      order: 'desc',
    }).filter(({ id }) => id !== event.id),
    commands: listCommandsBetween(database, stationId, {
      start: ts - TREND_MS,
      end: ts,
      limit: ITEM_LIMIT,
      order: 'desc',
    }),
  };
}
