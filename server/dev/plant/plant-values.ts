import type { PlantValues, StorageFrame } from '../../src/modules/gateways/protocol.js';
import type { PlantState, StorageState } from './plant-model.js';

/** What the plant's instruments show, at their resolution. */
export function measurePlant(state: PlantState): PlantValues {
  return {
    units: state.units.map(unit => ({
      key: unit.declaration.key,
      state: unit.state,
      controlMode: 'remote',
      kw: roundValue(unit.kw, 10),
      energyKwh: roundValue(unit.meterKwh, 100),
      flowM3s: roundValue(unit.flowM3s, 1000),
      tempC: roundValue(unit.tempC, 10),
    })),
    levelM: roundValue(state.levelM, 1000),
    rainTotalMm: roundValue(state.rainTotalMm, 10),
    spillM3s: roundValue(state.spillM3s, 100),
    storage: state.storage && measureStorage(state.storage),
  };
}

function measureStorage(storage: StorageState): StorageFrame {
  const powerKw = roundValue(storage.powerKw, 10);
  const activeState = powerKw > 0 ? 'charging' : 'discharging';
  return {
    socPct: roundValue(storage.socPct, 10),
    powerKw,
    state: powerKw === 0 ? 'idle' : activeState,
  };
}

function roundValue(value: number, stepsPerUnit: number): number {
  return Math.round(value * stepsPerUnit) / stepsPerUnit;
}
