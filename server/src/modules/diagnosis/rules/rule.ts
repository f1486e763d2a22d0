import { MINUTE_MS } from '../../../time/durations.js';
import type { Command } from '../../commands/schemas.js';
import type { Event } from '../../events/schemas.js';
import type { Change, Facts, UnitFacts } from '../facts.js';
import type { Cause, Evidence } from '../schemas.js';

/** Returns null when the facts do not support its cause. */
export type Rule = (facts: Facts) => Cause | null;

const SIMULTANEOUS_MS = 2 * MINUTE_MS;

export function createCause(
  code: Cause['code'],
  confidence: Cause['confidence'],
  ...evidence: (Evidence | null)[]
): Cause {
  return { code, confidence, evidence: evidence.filter(item => item !== null) };
}

export function findAlarmUnit({ units, event }: Facts): UnitFacts | undefined {
  return units.find(({ id }) => id === event.unitId);
}

export function getExcessC(unit: UnitFacts | undefined): number | null {
  return unit?.tempC == null || unit.normalTempC === null ? null : unit.tempC - unit.normalTempC;
}

export function getOutputFraction({ output, station }: Facts): number | null {
  return output && output.to / station.ratedKw;
}

/** Signed; 0 without readings. */
export function getDelta(change: Change | null): number {
  return change ? change.to - change.from : 0;
}

export function listSimultaneousEvents({ events, ts }: Facts): Event[] {
  return events.filter(event => Math.abs(Date.parse(event.ts) - ts) <= SIMULTANEOUS_MS);
}

export function isUnitFault({ code, source }: Event): boolean {
  return code === 'unit_fault' && source !== 'device';
}

/** The latest command of the last `windowMs` for the alarm's unit or, without one, for any unit. */
export function findRecentCommand(
  { commands, event, ts }: Facts,
  windowMs: number,
): Command | undefined {
  return commands.find(
    ({ unitId, createdAt }) =>
      unitId !== null &&
      (event.unitId === null || unitId === event.unitId) &&
      ts - Date.parse(createdAt) <= windowMs,
  );
}
