import type { UnitAction } from '../../commands/command-rules.js';
import type { LevelSample } from './level-window.js';
import type { ModeSettings, PlantStorage, PlantUnit } from './plant.js';

export interface ControllerConfiguration {
  settings: ModeSettings;
  /** In priority order. */
  units: Pick<PlantUnit, 'id' | 'ratedKw' | 'minKw' | 'exclusionReason'>[];
  storage: Pick<PlantStorage, 'maxChargeKw' | 'maxDischargeKw'> | null;
}

export interface RetryState {
  failureCount: number;
  retryAt: number;
}

export interface DurableUnitState extends RetryState {
  id: string;
  settledState: 'running' | 'stopped' | null;
  settledAt: number | null;
  isExcluded: boolean;
  hasStopFailed: boolean;
}

/** What must survive a restart. It changes with commands and alarms, not with each frame. */
export interface DurableState {
  units: DurableUnitState[];
  storage: RetryState & { isActive: boolean; isFull: boolean; isSuspended: boolean };
  isUserChangePending: boolean;
  isRefilling: boolean;
  /** The time of the last level, while the stale-level alarm is active. */
  staleLevelUpdatedAt: number | null;
  /** The available rated power, while the shortfall warning is active. */
  shortfallCapacityKw: number | null;
}

/** One station's control state. The functions in this directory change it and do no I/O. */
export interface Controller {
  configuration: ControllerConfiguration;
  durable: DurableState;
  levelSamples: LevelSample[];
  /** By unit id; the key null is the storage. */
  setpointsKw: Map<string | null, number>;
  openActionsByUnitId: Map<string, UnitAction>;
  hasOpenStorageCommand: boolean;
}

export function createController(
  configuration: ControllerConfiguration,
  durable: DurableState = createDurableState(),
): Controller {
  const controller: Controller = {
    configuration,
    durable,
    levelSamples: [],
    setpointsKw: new Map(),
    openActionsByUnitId: new Map(),
    hasOpenStorageCommand: false,
  };
  configureController(controller, configuration);
  return controller;
}

function createDurableState(): DurableState {
  return {
    units: [],
    storage: { failureCount: 0, retryAt: 0, isActive: false, isFull: false, isSuspended: false },
    isUserChangePending: true,
    isRefilling: false,
    staleLevelUpdatedAt: null,
    shortfallCapacityKw: null,
  };
}

export function getUnitState({ durable }: Controller, unitId: string): DurableUnitState {
  const knownState = durable.units.find(({ id }) => id === unitId);
  if (knownState) return knownState;
  const unitState: DurableUnitState = {
    id: unitId,
    settledState: null,
    settledAt: null,
    isExcluded: false,
    hasStopFailed: false,
    failureCount: 0,
    retryAt: 0,
  };
  durable.units.push(unitState);
  return unitState;
}

/** The end of an exclusion counts as a user's change, and gives the unit its retries back. */
export function configureController(
  controller: Controller,
  configuration: ControllerConfiguration,
): void {
  controller.configuration = configuration;
  if (!configuration.storage) controller.durable.storage.isActive = false;
  for (const { id, exclusionReason } of configuration.units) {
    const unitState = getUnitState(controller, id);
    if (unitState.isExcluded && exclusionReason === null) {
      Object.assign(unitState, { failureCount: 0, retryAt: 0 });
      controller.durable.isUserChangePending = true;
      controller.setpointsKw.delete(id);
    }
    unitState.isExcluded = exclusionReason !== null;
  }
}

export function recordUserChange({ durable }: Controller): void {
  durable.isUserChangePending = true;
  durable.isRefilling = false;
  Object.assign(durable.storage, { failureCount: 0, retryAt: 0, isSuspended: false });
}

export function recordSettledState(
  unitState: DurableUnitState,
  settledState: 'running' | 'stopped',
  now: number,
): void {
  if (unitState.settledState === settledState) return;
  // The first observation does not tell when the unit reached that state.
  if (unitState.settledState !== null) unitState.settledAt = now;
  unitState.settledState = settledState;
}
