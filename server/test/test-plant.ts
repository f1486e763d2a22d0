import type {
  ModeSettings,
  Plant,
  PlantStorage,
  PlantUnit,
} from '../src/modules/modes/control/plant.js';

export const PLANT_TIME = 100_000_000;

export function createModeSettings(overrides: Partial<ModeSettings> = {}): ModeSettings {
  return {
    mode: 'coordinated',
    targetKw: 0,
    levelMin: 100,
    stopLevelM: 101,
    startLevelM: 102,
    fullLevelM: 104,
    ...overrides,
  };
}

export function createPlantUnit(id: string, overrides: Partial<PlantUnit> = {}): PlantUnit {
  return {
    id,
    ratedKw: 500,
    minKw: 0,
    exclusionReason: null,
    state: 'stopped',
    controlMode: 'remote',
    kw: 0,
    setpointKw: null,
    openAction: null,
    settledAt: null,
    retryAt: 0,
    hasStopFailed: false,
    ...overrides,
  };
}

export function createPlantStorage(overrides: Partial<PlantStorage> = {}): PlantStorage {
  return {
    maxChargeKw: 200,
    maxDischargeKw: 200,
    socPct: 50,
    isUsable: true,
    isFull: false,
    isActive: false,
    setpointKw: 0,
    hasOpenCommand: false,
    retryAt: 0,
    ...overrides,
  };
}

export function createPlant(overrides: Partial<Plant> = {}): Plant {
  return {
    units: [createPlantUnit('u1'), createPlantUnit('u2')],
    storage: null,
    levelM: 103,
    levelUpdatedAt: PLANT_TIME,
    isAtMinimumLevel: false,
    isRefilling: false,
    isUserChangePending: false,
    ...overrides,
  };
}
