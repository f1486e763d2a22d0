import type { StorageDeclaration, UnitDeclaration } from '../../src/modules/gateways/protocol.js';

export interface PlantDesign {
  units: UnitDeclaration[];
  storage: StorageDeclaration | null;
  netHeadM: number;
  reservoirAreaM2: number;
  levelMin: number;
  levelMax: number;
}

export interface UnitState {
  declaration: UnitDeclaration;
  state: 'stopped' | 'starting' | 'running' | 'stopping' | 'fault';
  /** Seconds until a starting or stopping sequence completes. */
  remainingS: number;
  setpointKw: number;
  kw: number;
  flowM3s: number;
  tempC: number;
  meterKwh: number;
  /** A cooler that fouls: from `startedAt`, the running unit is warmer each day. */
  overheating?: { startedAt: number; cPerDay: number };
}

export interface StorageState {
  setpointKw: number;
  powerKw: number;
  socPct: number;
}

export interface PlantState {
  time: number;
  levelM: number;
  spillM3s: number;
  rainTotalMm: number;
  units: UnitState[];
  storage: StorageState | null;
}

const START_SEQUENCE_S = 4;
const STOP_SEQUENCE_S = 3;

export function createInitialState(design: PlantDesign, time: number): PlantState {
  return {
    time,
    levelM: design.levelMin + 0.6 * (design.levelMax - design.levelMin),
    spillM3s: 0,
    rainTotalMm: 0,
    units: design.units.map(declaration => ({
      declaration,
      state: 'stopped',
      remainingS: 0,
      setpointKw: 0,
      kw: 0,
      flowM3s: 0,
      tempC: 24,
      meterKwh: declaration.ratedKw * 2400,
    })),
    storage: design.storage && { setpointKw: 0, powerKw: 0, socPct: 62 },
  };
}

export function startUnit(unit: UnitState, setpointKw: number): UnitState {
  if (unit.state === 'fault') return unit;
  if (unit.state === 'running' || unit.state === 'starting') return { ...unit, setpointKw };
  return { ...unit, state: 'starting', remainingS: START_SEQUENCE_S, setpointKw };
}

export function stopUnit(unit: UnitState): UnitState {
  if (unit.state !== 'running' && unit.state !== 'starting') return unit;
  return { ...unit, state: 'stopping', remainingS: STOP_SEQUENCE_S, setpointKw: 0 };
}

export function setUnitTripped(unit: UnitState, isTripped: boolean): UnitState {
  if (isTripped) return { ...unit, state: 'fault', setpointKw: 0, kw: 0, flowM3s: 0 };
  return unit.state === 'fault' ? { ...unit, state: 'stopped' } : unit;
}

export function updateUnit(
  state: PlantState,
  unitKey: string,
  update: (unit: UnitState) => UnitState,
): PlantState {
  const units = state.units.map(unit => (unit.declaration.key === unitKey ? update(unit) : unit));
  return { ...state, units };
}

export function sumUnits(state: Pick<PlantState, 'units'>, field: 'kw' | 'flowM3s' | 'meterKwh') {
  return state.units.reduce((sum, unit) => sum + unit[field], 0);
}
