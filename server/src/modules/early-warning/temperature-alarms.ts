import type { ServerContext } from '../../context.js';
import { clearCondition, type EventInput, recordEvent } from '../events/event-log.js';
import type { MonitoredUnit } from './monitor-store.js';
import { type Episode, TEMPERATURE_CODES, type UnitMonitor } from './unit-monitor.js';

/** Clears the alarm of each episode that `next` ends, or logs the episode if it never had one. */
export function closeEndedEpisodes(
  context: ServerContext,
  unit: MonitoredUnit,
  next: UnitMonitor,
  endedAt: number,
): void {
  for (const code of TEMPERATURE_CODES) {
    const episode = unit.monitor.episodes[code];
    if (!episode || next.episodes[code]) continue;
    if (clearCondition(context, unit.stationId, getConditionKey(unit, episode), endedAt)) continue;
    const input = createEventInput(unit, episode, episode.startedAt);
    const parameters = { ...episode.event.parameters, backfilled: true };
    recordEvent(context, { ...input, parameters, clearedAt: endedAt } as EventInput);
  }
}

/** Idempotent. Call it only when the monitor has reached the present, because an alarm is pushed. */
export function raiseOpenEpisodes(context: ServerContext, unit: MonitoredUnit, ts: number): void {
  for (const episode of Object.values(unit.monitor.episodes)) {
    recordEvent(context, createEventInput(unit, episode, ts));
  }
}

function getConditionKey(unit: MonitoredUnit, { event }: Episode): string {
  return `${event.code}:${unit.id}`;
}

function createEventInput(unit: MonitoredUnit, episode: Episode, ts: number): EventInput {
  return {
    ...episode.event,
    stationId: unit.stationId,
    unitId: unit.id,
    level: 'warning',
    source: 'forecast',
    conditionKey: getConditionKey(unit, episode),
    ts,
  };
}
