import type { ServerContext } from '../../../context.js';
import { DAY_MS } from '../../../time/durations.js';
import { getLocalDate } from '../../../time/time-zones.js';
import type { CodedEvent } from '../../events/event-codes.js';
import { clearCondition, recordEvent } from '../../events/event-log.js';
import { findActiveEvent } from '../../events/event-queries.js';
import type { StationRow } from '../../stations/tables.js';
import type { Outlook } from './station-outlook.js';

declare module '../../events/event-codes.js' {
  interface EventParametersByCode {
    high_inflow_forecast: { date: string; inflowM3s: number; turbineCapacityM3s: number | null };
    /** `threshold` is `levelMax` or `levelMin`. */
    level_maximum_forecast: { date: string; threshold: number };
    level_minimum_forecast: { date: string; threshold: number };
  }
}

const WARNING_CODES = [
  'high_inflow_forecast',
  'level_maximum_forecast',
  'level_minimum_forecast',
] as const;

type WarningCode = (typeof WARNING_CODES)[number];
type Warning = Extract<CodedEvent, { code: WarningCode }> & { text: string };

/** What lies further ahead is too uncertain for a notification, and shows only in the forecast. */
const INFLOW_WARNING_DAY_COUNT = 3;
const LEVEL_WARNING_HORIZON_MS = 2 * DAY_MS;

/** A warning lasts while it is forecast. It is raised once per date, so a wavering forecast stays quiet. */
export function updateOutlookWarnings(
  context: ServerContext,
  station: StationRow,
  outlook: Outlook,
): void {
  const warnings = [
    findInflowWarning(outlook),
    findLevelWarning(station, outlook, context.clock.now()),
  ];
  for (const code of WARNING_CODES) {
    const warning = warnings.find(candidate => candidate?.code === code);
    // A lost link or a missing rain forecast does not show that the danger is over.
    const isRuledOut = !warning && hasForecast(outlook, code);
    if (isRuledOut || hasDatePassed(context, station, code))
      clearCondition(context, station.id, code);
    if (!warning) continue;
    recordEvent(context, {
      ...warning,
      stationId: station.id,
      level: 'warning',
      source: 'forecast',
      conditionKey: code,
      deduplicationKey: `${code}:${warning.parameters.date}`,
    });
  }
}

function hasForecast({ inflows, level }: Outlook, code: WarningCode): boolean {
  return code === 'high_inflow_forecast' ? inflows.length > 0 : level !== null;
}

function hasDatePassed({ database, clock }: ServerContext, station: StationRow, code: WarningCode) {
  const date = findActiveEvent(database, station.id, code)?.parameters.date;
  return typeof date === 'string' && date < getLocalDate(clock.now(), station.timeZone);
}

function findInflowWarning({ inflows, turbineCapacityM3s }: Outlook): Warning | undefined {
  const day = inflows.slice(0, INFLOW_WARNING_DAY_COUNT).find(inflow => inflow.isFloodLikely);
  if (!day) return undefined;
  return {
    code: 'high_inflow_forecast',
    parameters: { date: day.date, inflowM3s: day.flowM3s, turbineCapacityM3s },
    text: `An inflow of about ${day.flowM3s.toFixed(1)} m³/s is forecast for ${day.date}`,
  };
}

function findLevelWarning(station: StationRow, outlook: Outlook, now: number): Warning | undefined {
  const levelLimit = outlook.level?.levelLimit;
  if (!levelLimit || levelLimit.ts - now > LEVEL_WARNING_HORIZON_MS) return undefined;
  const { limit, ts } = levelLimit;
  const date = getLocalDate(ts, station.timeZone);
  const threshold = limit === 'maximum' ? station.levelMax : station.levelMin;
  return {
    code: `level_${limit}_forecast`,
    parameters: { date, threshold },
    text: `The level is forecast to reach its ${limit} of ${threshold} m on ${date}`,
  };
}
