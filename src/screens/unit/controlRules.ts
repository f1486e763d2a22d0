import type { Schemas, Station, Unit } from '../../api/types';
import type { Freshness } from '../../format/freshness';

export type UnitAction = Schemas['UnitAction'];
export type Restriction =
  Exclude<Freshness, 'live'> | 'unitOffline' | 'local' | 'fault' | 'lockedOut';

/** The first reason why some or all controls are unavailable. */
export function getRestriction(unit: Unit, freshness: Freshness): Restriction | null {
  if (freshness !== 'live') return freshness;
  if (unit.state === 'offline') return 'unitOffline';
  if (unit.state === 'fault') return 'fault';
  if (unit.controlMode === 'local') return 'local';
  return unit.lockouts.length > 0 ? 'lockedOut' : null;
}

/** True when the unit's values are current and a command can reach it. */
export function isUnitReachable(restriction: Restriction | null): boolean {
  return restriction === null || ['local', 'fault', 'lockedOut'].includes(restriction);
}

/** Stop is withheld only from a unit that it cannot reach. */
export function isBlockedBy(action: UnitAction, restriction: Restriction): boolean {
  return action !== 'stop' || !isUnitReachable(restriction);
}

interface ControlState {
  unit: Unit;
  mode: Station['mode'];
  restriction: Restriction | null;
  hasOpenCommand: boolean;
}

export function isActionEnabled(action: UnitAction, state: ControlState): boolean {
  const { unit, mode, restriction, hasOpenCommand } = state;
  if (restriction !== null && isBlockedBy(action, restriction)) return false;
  if (action === 'stop') {
    // A stopped unit may be about to start, by an open command or by an automatic mode.
    return unit.state !== 'stopped' || hasOpenCommand || mode !== 'manual';
  }
  return !hasOpenCommand && unit.state === (action === 'start' ? 'stopped' : 'running');
}

/** The lowest whole percentage that satisfies the unit's `minKw`. */
export function getMinOutputPct(unit: Unit): number {
  return Math.ceil((unit.minKw * 100) / unit.ratedKw);
}

/** The output at which the server starts the unit. */
export function getStartOutputPct(unit: Unit): number {
  return Math.max(unit.lastOutputPct ?? 100, (unit.minKw * 100) / unit.ratedKw);
}

export function getPowerKw(unit: Unit, outputPct: number): number {
  return (unit.ratedKw * outputPct) / 100;
}
