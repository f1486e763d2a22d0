import { MINUTE_MS } from '../../../time/durations.js';
import { toIsoTime } from '../../../time/iso-time.js';
import type { ModeStatus } from '../status-schemas.js';
import type { Candidate } from './allocation.js';
import { MODE_FUNCTIONS, type Setpoints } from './mode-functions.js';
import {
  isActive,
  isAvailable,
  isStarting,
  type ModeSettings,
  type Plant,
  type PlantUnit,
} from './plant.js';

export const MIN_RUN_TIME_MS = 15 * MINUTE_MS;
export const MIN_OFF_TIME_MS = 10 * MINUTE_MS;
export const LEVEL_STALE_AFTER_MS = MINUTE_MS;
const LEVEL_LOST_AFTER_MS = 15 * MINUTE_MS;

export interface UnitOutputs {
  /** By unit id. Null stops the unit; a unit without an entry is left as it is. */
  outputsKw: Map<string, number | null>;
  /** The stops override exclusions, minimum run times and open commands. */
  isProtectiveStop: boolean;
  status: ModeStatus | null;
}

export function isLevelStale({ levelUpdatedAt }: Plant, now: number): boolean {
  return levelUpdatedAt !== null && now - levelUpdatedAt > LEVEL_STALE_AFTER_MS;
}

/** Applies the level protections and the minimum times to the mode's setpoints. */
export function computeUnitOutputs(settings: ModeSettings, plant: Plant, now: number): UnitOutputs {
  const { mode, stopLevelM } = settings;
  if (mode === 'manual') return keepOutputs(null);

  const lossAt = (plant.levelUpdatedAt ?? Infinity) + LEVEL_LOST_AFTER_MS;
  if (now >= lossAt) return stopAllUnits(plant, { code: 'level_lost', parameters: {} });
  const lowLevelStatus: ModeStatus = {
    code: 'low_level',
    parameters: { levelM: plant.levelM ?? undefined, thresholdLevelM: stopLevelM },
  };
  if (plant.isAtMinimumLevel) return stopAllUnits(plant, lowLevelStatus);
  if (isLevelStale(plant, now) || (mode !== 'coordinated' && plant.levelM === null)) {
    const until = Number.isFinite(lossAt) ? toIsoTime(lossAt) : undefined;
    return keepOutputs({ code: 'level_stale', parameters: { until } });
  }

  const availableUnits = plant.units.filter(isAvailable);
  if (availableUnits.length === 0) return keepOutputs({ code: 'no_units', parameters: {} });
  const { outputsKw, status } = plant.isRefilling
    ? { outputsKw: new Map<string, number>(), status: lowLevelStatus }
    : applyMinimumTimes(availableUnits, plant, now, candidates =>
        MODE_FUNCTIONS[mode](settings, plant, candidates),
      );
  return {
    outputsKw: new Map(availableUnits.map(({ id }) => [id, outputsKw.get(id) ?? null])),
    isProtectiveStop: false,
    status,
  };
}

function keepOutputs(status: ModeStatus | null): UnitOutputs {
  return { outputsKw: new Map(), isProtectiveStop: false, status };
}

/** An unknown `controlMode` keeps a unit out of the mode, but does not exempt it from the stop. */
function stopAllUnits({ units }: Plant, status: ModeStatus): UnitOutputs {
  const reachableUnits = units.filter(
    unit => unit.controlMode !== 'local' && unit.state !== 'offline',
  );
  const outputsKw = new Map(reachableUnits.map(({ id }) => [id, null]));
  return { outputsKw, isProtectiveStop: true, status };
}

function applyMinimumTimes(
  units: PlantUnit[],
  plant: Plant,
  now: number,
  computeSetpoints: (candidates: Candidate[]) => Setpoints,
): Setpoints {
  const unconstrained = computeSetpoints(units.map(unit => toCandidate(unit, false)));
  const isHeld = (unit: PlantUnit) => !plant.isUserChangePending && getHoldEnd(unit, now) > now;
  const delayedUnit = units.find(
    unit => isHeld(unit) && isActive(unit) !== unconstrained.outputsKw.has(unit.id),
  );
  if (!delayedUnit) return unconstrained;

  const candidates = units
    .filter(unit => isActive(unit) || !isHeld(unit))
    .map(unit => toCandidate(unit, isHeld(unit)));
  const status: ModeStatus = {
    code: isActive(delayedUnit) ? 'minimum_run_time' : 'minimum_off_time',
    parameters: { unitId: delayedUnit.id, until: toIsoTime(getHoldEnd(delayedUnit, now)) },
  };
  return { outputsKw: computeSetpoints(candidates).outputsKw, status };
}

/** When the unit's minimum run or off time ends. It has not begun while the unit starts or stops. */
function getHoldEnd(unit: PlantUnit, now: number): number {
  const isInTransition =
    isStarting(unit) || unit.state === 'stopping' || unit.openAction === 'stop';
  const startedAt = isInTransition ? now : (unit.settledAt ?? -Infinity);
  return startedAt + (isActive(unit) ? MIN_RUN_TIME_MS : MIN_OFF_TIME_MS);
}

function toCandidate(unit: PlantUnit, mustRun: boolean): Candidate {
  const { id, ratedKw, minKw } = unit;
  return { id, ratedKw, minKw, isActive: isActive(unit), mustRun };
}
