import type { ModeStatus } from '../status-schemas.js';
import { allocateOutput, type Candidate } from './allocation.js';
import {
  DEADBAND_FRACTION,
  isActive,
  isAvailable,
  type ModeSettings,
  type Plant,
  sumAvailableKw,
  sumUncontrolledKw,
} from './plant.js';
import { getChargeLimitKw, getStoragePowerKw } from './storage-rules.js';

export interface Setpoints {
  /** By unit id. An available unit without an entry stops. */
  outputsKw: Map<string, number>;
  status: ModeStatus;
}

type AutomaticMode = Exclude<ModeSettings['mode'], 'manual'>;
type ModeFunction = (settings: ModeSettings, plant: Plant, candidates: Candidate[]) => Setpoints;

export const MODE_FUNCTIONS: Record<AutomaticMode, ModeFunction> = {
  coordinated: computeCoordinated,
  auto_level: computeAutoLevel,
  storage_priority: computeStoragePriority,
};

function computeCoordinated(
  { targetKw }: ModeSettings,
  plant: Plant,
  candidates: Candidate[],
): Setpoints {
  const outputsKw = allocateOutput(targetKw - sumUncontrolledKw(plant.units), candidates);
  const outputKw = sumStationOutputKw(plant, outputsKw);
  const shortfallKw = targetKw - outputKw;
  const status: ModeStatus = isSignificant(shortfallKw, plant)
    ? { code: 'shortfall', parameters: { outputKw, targetKw, shortfallKw } }
    : { code: 'holding_target', parameters: { outputKw, targetKw } };
  return { outputsKw, status };
}

function computeAutoLevel(
  settings: ModeSettings,
  plant: Plant,
  candidates: Candidate[],
): Setpoints {
  const levelOutputKw = getLevelOutputKw(settings, plant, candidates);
  const outputsKw = allocateOutput(levelOutputKw, candidates);
  const outputKw = sumStationOutputKw(plant, outputsKw);
  return { outputsKw, status: getLevelStatus(settings, plant, levelOutputKw, outputKw) };
}

function computeStoragePriority(
  settings: ModeSettings,
  plant: Plant,
  candidates: Candidate[],
): Setpoints {
  const { targetKw } = settings;
  const levelOutputKw = getLevelOutputKw(settings, plant, candidates);
  const usableKw = targetKw + getChargeLimitKw(plant.storage) - sumUncontrolledKw(plant.units);
  const outputsKw = allocateOutput(Math.min(levelOutputKw, usableKw), candidates);
  const outputKw = sumStationOutputKw(plant, outputsKw);
  const storageKw = getStoragePowerKw(plant.storage, outputKw, targetKw);

  const parameters = { outputKw, targetKw, storageKw: Math.abs(storageKw) };
  if (Math.abs(storageKw) >= 1) {
    return { outputsKw, status: { code: storageKw > 0 ? 'charging' : 'discharging', parameters } };
  }
  if (levelOutputKw > usableKw) return { outputsKw, status: { code: 'curtailing', parameters } };
  return { outputsKw, status: getLevelStatus(settings, plant, levelOutputKw, outputKw) };
}

/** The level rule. Between the stop and the start level, the units stay as they are: on or off. */
function getLevelOutputKw(
  { stopLevelM, startLevelM, fullLevelM }: ModeSettings,
  { units, levelM }: Plant,
  candidates: Candidate[],
): number {
  if (levelM === null || levelM <= stopLevelM) return 0;
  const isGenerating = units.some(unit => isAvailable(unit) && isActive(unit));
  if (!isGenerating && levelM < startLevelM) return 0;
  const fraction = Math.min(1, (levelM - stopLevelM) / (fullLevelM - stopLevelM));
  // The first unit holds its minimum down to the stop level.
  return Math.max(fraction * sumAvailableKw(units), candidates[0]?.minKw ?? 0);
}

function getLevelStatus(
  { startLevelM, fullLevelM }: ModeSettings,
  plant: Plant,
  levelOutputKw: number,
  outputKw: number,
): ModeStatus {
  const levelM = plant.levelM ?? undefined;
  if (levelOutputKw === 0) {
    return { code: 'waiting_for_level', parameters: { levelM, thresholdLevelM: startLevelM } };
  }
  const isFull = levelM !== undefined && levelM >= fullLevelM;
  return { code: isFull ? 'full_output' : 'following_level', parameters: { levelM, outputKw } };
}

function sumStationOutputKw(plant: Plant, outputsKw: Map<string, number>): number {
  let totalKw = sumUncontrolledKw(plant.units);
  for (const outputKw of outputsKw.values()) totalKw += outputKw;
  return totalKw;
}

/** True when `differenceKw` is outside the deadband of every unit. */
export function isSignificant(differenceKw: number, { units }: Plant): boolean {
  return units.every(({ ratedKw }) => differenceKw >= ratedKw * DEADBAND_FRACTION);
}
