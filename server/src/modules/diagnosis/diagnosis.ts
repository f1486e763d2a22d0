import type { ServerContext } from '../../context.js';
import type { RangeQuery } from '../../database/range-query.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations.js';
import { authorizeStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { listCommandsBetween } from '../commands/command-records.js';
import { listEventsBetween } from '../events/event-queries.js';
import {
  CLOSE_WINDOWS,
  findSamplesAround,
  type ReadingWindow,
  toReadingsAround,
} from '../events/readings-around.js';
import { getUserEvent } from '../events/user-events.js';
import { collectFacts } from './collect-facts.js';
import { loadNormalPredictor } from './normal-predictor.js';
import { rankCauses } from './rules/rank-causes.js';
import type { Diagnosis, DiagnosisSpan } from './schemas.js';

const WINDOWS_BY_SPAN: Record<DiagnosisSpan, readonly ReadingWindow[]> = {
  close: CLOSE_WINDOWS,
  day: [
    { resolution: '5m', beforeMs: DAY_MS, maxGapMs: 5 * MINUTE_MS },
    { resolution: 'hour', beforeMs: DAY_MS, maxGapMs: HOUR_MS },
  ],
  week: [{ resolution: 'hour', beforeMs: 7 * DAY_MS, maxGapMs: HOUR_MS }],
};
/** These develop over days. */
const WEEK_SPAN_CODES = ['temperature_above_normal', 'temperature_sensor_fault'];
const ITEM_LIMIT_BEFORE = 10;
const ITEM_LIMIT_AFTER = 5;

export function getDiagnosis(
  context: ServerContext,
  user: User,
  eventId: string,
  requestedSpan: DiagnosisSpan | undefined,
): Diagnosis {
  const { database } = context;
  const event = getUserEvent(context, user, eventId);
  const { stationId } = event;
  const station = authorizeStation(context, user, stationId, 'read');
  const ts = Date.parse(event.ts);
  const span = requestedSpan ?? (WEEK_SPAN_CODES.includes(event.code) ? 'week' : 'close');
  const nearby = findSamplesAround(context, stationId, ts, WINDOWS_BY_SPAN[span]);
  const predictor = loadNormalPredictor(context, event);
  const facts = collectFacts(context, event, station, predictor);
  const causes = rankCauses(facts);

  const beforeMs = nearby?.beforeMs ?? DAY_MS;
  /** The items nearest to the event, oldest first. */
  const listNearest = <Item>(listItems: (query: RangeQuery) => Item[]) => [
    ...listItems({
      start: ts - beforeMs,
      end: ts,
      limit: ITEM_LIMIT_BEFORE,
      order: 'desc',
    }).reverse(),
    ...listItems({ start: ts + 1, end: ts + beforeMs / 2, limit: ITEM_LIMIT_AFTER, order: 'asc' }),
  ];
  return {
    event,
    span,
    resolution: nearby?.resolution ?? null,
    readings: toReadingsAround(context, stationId, ts, nearby),
    normalTempC: predictor.predictNormals(event.unitId, nearby?.samples ?? []),
    commands: listNearest(query => listCommandsBetween(database, stationId, query)),
    events: listNearest(query => listEventsBetween(database, stationId, query)).filter(
      ({ id }) => id !== eventId,
    ),
    units: facts.units.map(({ warmDurationMs, temperatureStep, ...comparison }) => comparison),
    assessed: causes !== null,
    causes: causes ?? [],
  };
}
