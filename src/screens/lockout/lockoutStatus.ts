import type { Unit } from '../../api/types';

/** Every value but `active` is the reason why the lockout is not active. */
export type LockoutStatus = 'active' | 'notLive' | 'awaitingAck' | 'unitOffline' | 'unitNotStopped';

type LockableUnit = Pick<Unit, 'lockouts' | 'state' | 'kw' | 'ratedKw'>;

/** The measurement noise of a unit at rest, as a fraction of rated power. */
const IDLE_POWER_FRACTION = 0.01;

/** Null for a unit without a lock. Values that are not live never prove that it is stopped. */
export function getLockoutStatus(unit: LockableUnit, isLive: boolean): LockoutStatus | null {
  if (unit.lockouts.length === 0) return null;
  if (!isLive) return 'notLive';
  if (!unit.lockouts.every(({ acked }) => acked)) return 'awaitingAck';
  if (unit.state === 'offline') return 'unitOffline';
  return isStopped(unit) ? 'active' : 'unitNotStopped';
}

/** A tripped unit keeps state `fault` after it has stopped. */
function isStopped({ state, kw, ratedKw }: LockableUnit): boolean {
  if (state !== 'fault') return state === 'stopped';
  return kw !== null && Math.abs(kw) <= ratedKw * IDLE_POWER_FRACTION;
}
