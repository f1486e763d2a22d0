import type { StorageDeclaration } from '../../src/modules/gateways/protocol.js';
import { DAY_MS, SECOND_MS } from '../../src/time/durations.js';
import {
  type PlantDesign,
  type PlantState,
  type StorageState,
  sumUnits,
  type UnitState,
} from './plant-model.js';

export interface Environment {
  inflowM3s: number;
  rainMmPerHour: number;
  airTempC: number;
}

const SECONDS_PER_HOUR = 3600;
const GRAVITY_M_S2 = 9.81;
const PEAK_EFFICIENCY = 0.88;
const RAMP_FRACTION_PER_S = 0.25;
const THERMAL_TIME_CONSTANT_S = 600;
const MAX_OVERHEATING_C = 40;
const STORAGE_EFFICIENCY = 0.96;
/** The weir's crest below `levelMax`, and the intake's sill below `levelMin`. */
const CREST_DEPTH_M = 0.6;
const INTAKE_DEPTH_M = 0.3;
/** The weir passes 14 times the design flow at `levelMax`. */
const WEIR_CAPACITY_FACTOR = 14 / CREST_DEPTH_M ** 1.5;

/** The flow through all turbines at rated power. */
export function getDesignFlowM3s({ units, netHeadM }: PlantDesign): number {
  return units.reduce((sum, { ratedKw }) => sum + getFlowM3s(ratedKw, ratedKw, netHeadM), 0);
}

/** Advances the plant to `time`. Water is conserved and the result is stable for any step length. */
export function stepPlant(
  design: PlantDesign,
  state: PlantState,
  environment: Environment,
  time: number,
): PlantState {
  const stepS = (time - state.time) / SECOND_MS;
  if (stepS <= 0) return state;
  const { reservoirAreaM2, levelMin } = design;

  const demandedUnits = state.units.map(unit => stepGovernor(unit, design.netHeadM, stepS));
  const demandM3s = sumUnits({ units: demandedUnits }, 'flowM3s');
  const usableVolumeM3 = Math.max(0, state.levelM - levelMin + INTAKE_DEPTH_M) * reservoirAreaM2;
  const availableM3s = usableVolumeM3 / stepS + environment.inflowM3s;
  const waterFraction = demandM3s > availableM3s ? availableM3s / demandM3s : 1;

  const netInflowM3s = environment.inflowM3s - demandM3s * waterFraction;
  const levelBeforeSpillM = state.levelM + (netInflowM3s * stepS) / reservoirAreaM2;
  const spilledDepthM = getSpilledDepthM(design, levelBeforeSpillM, stepS);
  return {
    time,
    levelM: levelBeforeSpillM - spilledDepthM,
    spillM3s: (spilledDepthM * reservoirAreaM2) / stepS,
    rainTotalMm: state.rainTotalMm + (environment.rainMmPerHour * stepS) / SECONDS_PER_HOUR,
    units: demandedUnits.map(unit => stepGenerator(unit, waterFraction, environment, time, stepS)),
    storage: design.storage && state.storage && stepStorage(design.storage, state.storage, stepS),
  };
}

function getFlowM3s(kw: number, ratedKw: number, netHeadM: number): number {
  const efficiency = PEAK_EFFICIENCY - 0.35 * (kw / ratedKw - 0.85) ** 2;
  return kw / (GRAVITY_M_S2 * netHeadM * efficiency);
}

/** Runs the start and stop sequences and the power ramp, assuming enough water. */
function stepGovernor(unit: UnitState, netHeadM: number, stepS: number): UnitState {
  const { declaration, setpointKw, tempC, meterKwh, overheating } = unit;
  const { ratedKw } = declaration;
  const remainingS = Math.max(0, unit.remainingS - stepS);
  let { state } = unit;
  if (state === 'starting' && remainingS === 0) state = 'running';

  const targetKw = state === 'running' ? setpointKw : 0;
  const maxChangeKw = ratedKw * RAMP_FRACTION_PER_S * stepS;
  const kw = clamp(targetKw, unit.kw - maxChangeKw, unit.kw + maxChangeKw);
  if (state === 'stopping' && remainingS === 0 && kw === 0) state = 'stopped';
  const flowM3s = getFlowM3s(kw, ratedKw, netHeadM);
  // Object spread in the step functions would dominate the time to simulate a year.
  return { declaration, state, remainingS, setpointKw, kw, flowM3s, tempC, meterKwh, overheating };
}

function stepGenerator(
  unit: UnitState,
  waterFraction: number,
  { airTempC }: Environment,
  time: number,
  stepS: number,
): UnitState {
  const kw = unit.kw * waterFraction;
  const hallTempC = 14 + 0.4 * airTempC;
  const lossesC = 12 + 27 * (kw / unit.declaration.ratedKw) ** 2;
  const heatingC = unit.state === 'running' ? lossesC + getOverheatingC(unit, time) : 0;
  const approach = 1 - Math.exp(-stepS / THERMAL_TIME_CONSTANT_S);
  return {
    declaration: unit.declaration,
    state: unit.state,
    remainingS: unit.remainingS,
    setpointKw: unit.setpointKw,
    kw,
    flowM3s: unit.flowM3s * waterFraction,
    tempC: unit.tempC + (hallTempC + heatingC - unit.tempC) * approach,
    meterKwh: unit.meterKwh + (kw * stepS) / SECONDS_PER_HOUR,
    overheating: unit.overheating,
  };
}

function getOverheatingC({ overheating }: UnitState, time: number): number {
  if (!overheating) return 0;
  const { startedAt, cPerDay } = overheating;
  return clamp((cPerDay * (time - startedAt)) / DAY_MS, 0, MAX_OVERHEATING_C);
}

/** Solves the weir equation Q = C x head^1.5 implicitly with Newton's method. */
function getSpilledDepthM(design: PlantDesign, levelM: number, stepS: number): number {
  const excessM = levelM - (design.levelMax - CREST_DEPTH_M);
  if (excessM <= 0) return 0;
  const factor = (WEIR_CAPACITY_FACTOR * getDesignFlowM3s(design) * stepS) / design.reservoirAreaM2;
  let headM = excessM;
  for (let iteration = 0; iteration < 8; iteration++) {
    const root = Math.sqrt(headM);
    headM -= (headM + factor * headM * root - excessM) / (1 + 1.5 * factor * root);
  }
  return excessM - headM;
}

function stepStorage(
  { capacityKwh }: StorageDeclaration,
  { setpointKw, socPct }: StorageState,
  stepS: number,
): StorageState {
  const efficiency = setpointKw > 0 ? STORAGE_EFFICIENCY : 1 / STORAGE_EFFICIENCY;
  const pctPerKw = (100 * efficiency * stepS) / SECONDS_PER_HOUR / capacityKwh;
  const powerKw = clamp(setpointKw, -socPct / pctPerKw, (100 - socPct) / pctPerKw);
  return { setpointKw, powerKw, socPct: clamp(socPct + powerKw * pctPerKw, 0, 100) };
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
