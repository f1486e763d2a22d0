import type { UnitAction } from '../../commands/command-rules.js';
import type { ExclusionReason } from '../../exclusions/tables.js';
import type { ControlMode, UnitState } from '../../live/live-station.js';
import type { LevelSettings } from '../../stations/level-settings.js';
import type { StationRow } from '../../stations/tables.js';

/** Smaller changes, as a fraction of rated power, are ignored. */
export const DEADBAND_FRACTION = 0.02;

export interface ModeSettings extends LevelSettings {
  mode: StationRow['mode'];
  targetKw: number;
  levelMin: number;
}

export interface PlantUnit {
  id: string;
  ratedKw: number;
  minKw: number;
  exclusionReason: ExclusionReason | null;
  state: UnitState;
  controlMode: ControlMode | null;
  kw: number | null;
  /** The output of the last command that was done. Null when only `kw` is known. */
  setpointKw: number | null;
  openAction: UnitAction | null;
  /** When the unit last reached `running` or `stopped`; null when that was not observed. */
  settledAt: number | null;
  /** No command is sent before this time, except the first attempt of a protective stop. */
  retryAt: number;
  /** True when the attempt that set `retryAt` was a stop. */
  hasStopFailed: boolean;
}

export interface PlantStorage {
  maxChargeKw: number;
  maxDischargeKw: number;
  /** Null while it is not reported; the storage is then neither charged nor discharged. */
  socPct: number | null;
  /** False in fault and after repeated command failures. */
  isUsable: boolean;
  /** True from reaching the charge limit until the charge falls to the resume limit. */
  isFull: boolean;
  /** True until a power of 0 is confirmed after the mode has set another. */
  isActive: boolean;
  setpointKw: number | null;
  hasOpenCommand: boolean;
  retryAt: number;
}

/** Everything that the modes and the planner know about a station at one moment. */
export interface Plant {
  /** In priority order. */
  units: PlantUnit[];
  /** Null while the storage is absent or offline. */
  storage: PlantStorage | null;
  /** The median of the last 60 s. */
  levelM: number | null;
  /** Null for a station that has never reported a level. */
  levelUpdatedAt: number | null;
  isAtMinimumLevel: boolean;
  /** True from a stop at `levelMin` until the level is back at `stopLevelM`. */
  isRefilling: boolean;
  /** Waives the minimum run and off times until a user's change has been carried out. */
  isUserChangePending: boolean;
}

export function isAvailable({ state, controlMode, exclusionReason }: PlantUnit): boolean {
  return (
    state !== 'offline' && state !== 'fault' && controlMode === 'remote' && exclusionReason === null
  );
}

export function isStarting({ state, openAction }: PlantUnit): boolean {
  return state === 'starting' || openAction === 'start';
}

/** True for a unit that generates or is about to. */
export function isActive(unit: PlantUnit): boolean {
  return isStarting(unit) || (unit.state === 'running' && unit.openAction !== 'stop');
}

export function sumAvailableKw(units: PlantUnit[]): number {
  return units.reduce((sum, unit) => sum + (isAvailable(unit) ? unit.ratedKw : 0), 0);
}

export function sumMeasuredKw(units: PlantUnit[]): number {
  return units.reduce((sum, { state, kw }) => sum + (state === 'offline' ? 0 : (kw ?? 0)), 0);
}

/** The output of units that run outside the mode. It counts towards a target or export limit. */
export function sumUncontrolledKw(units: PlantUnit[]): number {
  return Math.max(0, sumMeasuredKw(units.filter(unit => !isAvailable(unit))));
}
