import type { LiveStation } from '../../live/live-station.js';
import { OFFLINE_AFTER_MS } from '../../live/live-values.js';
import { type Controller, getUnitState, recordSettledState } from './controller-state.js';
import { addLevelSample, getMedianLevelM, hasReachedLevel } from './level-window.js';
import { type Plan, planCommands } from './planner.js';
import type { Plant, PlantStorage, PlantUnit } from './plant.js';
import { isStorageFull } from './storage-rules.js';

export type LiveValues = Pick<LiveStation, 'units' | 'storage' | 'levelM' | 'levelUpdatedAt'>;

/** Call it once for each live frame. */
export function observeFrame(controller: Controller, live: LiveValues, now: number): void {
  const { durable, setpointsKw } = controller;
  addLevelSample(controller.levelSamples, live.levelM, now);
  for (const { id, state } of live.units) {
    if (state === 'starting' || state === 'stopping') continue;
    if (state !== 'running') setpointsKw.delete(id);
    if (state === 'offline') continue;
    const settledState = state === 'running' ? 'running' : 'stopped';
    recordSettledState(getUnitState(controller, id), settledState, now);
  }
  const socPct = live.storage?.socPct ?? null;
  if (socPct !== null) durable.storage.isFull = isStorageFull(socPct, durable.storage.isFull);
}

export function stepController(
  controller: Controller,
  live: LiveValues,
  now: number,
): { plant: Plant; plan: Plan } {
  const { durable, levelSamples, configuration } = controller;
  const { settings } = configuration;
  const levelM = getMedianLevelM(levelSamples);
  const isAtMinimumLevel = hasReachedLevel(levelSamples, settings.levelMin);
  // The level-driven modes wait for their start level anyway.
  if (settings.mode !== 'coordinated') durable.isRefilling = false;
  else if (isAtMinimumLevel) durable.isRefilling = true;
  else if (levelM !== null && levelM >= settings.stopLevelM) durable.isRefilling = false;

  const plant: Plant = {
    units: configuration.units.map(unit => toPlantUnit(controller, unit, live)),
    storage: toPlantStorage(controller, live, now),
    levelM,
    // After a crash the live snapshot can be older than the saved time.
    levelUpdatedAt: Math.max(live.levelUpdatedAt ?? 0, durable.staleLevelUpdatedAt ?? 0) || null,
    isAtMinimumLevel,
    isRefilling: durable.isRefilling,
    isUserChangePending: durable.isUserChangePending,
  };
  const plan = planCommands(settings, plant, now);
  if (plan.isSettled) durable.isUserChangePending = false;
  return { plant, plan };
}

function toPlantUnit(
  controller: Controller,
  { id, ratedKw, minKw, exclusionReason }: Controller['configuration']['units'][number],
  live: LiveValues,
): PlantUnit {
  const liveUnit = live.units.find(unit => unit.id === id);
  const { settledAt, retryAt, hasStopFailed } = getUnitState(controller, id);
  return {
    id,
    ratedKw,
    minKw,
    exclusionReason,
    state: liveUnit?.state ?? 'offline',
    controlMode: liveUnit?.controlMode ?? null,
    kw: liveUnit?.kw ?? null,
    setpointKw: controller.setpointsKw.get(id) ?? null,
    openAction: controller.openActionsByUnitId.get(id) ?? null,
    settledAt,
    retryAt,
    hasStopFailed,
  };
}

function toPlantStorage(
  controller: Controller,
  { storage: liveStorage }: LiveValues,
  now: number,
): PlantStorage | null {
  const { storage } = controller.configuration;
  if (!storage || now - (liveStorage?.updatedAt ?? -Infinity) >= OFFLINE_AFTER_MS) return null;
  const { isFull, isActive, isSuspended, retryAt } = controller.durable.storage;
  return {
    maxChargeKw: storage.maxChargeKw,
    maxDischargeKw: storage.maxDischargeKw,
    socPct: liveStorage?.socPct ?? null,
    isUsable: liveStorage?.state !== 'fault' && !isSuspended,
    isFull,
    isActive,
    setpointKw: controller.setpointsKw.get(null) ?? null,
    hasOpenCommand: controller.hasOpenStorageCommand,
    retryAt,
  };
}
