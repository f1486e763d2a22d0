import type { PlannedCommand } from '../../src/modules/modes/control/planner.js';
import { MIN_OFF_TIME_MS, MIN_RUN_TIME_MS } from '../../src/modules/modes/control/unit-outputs.js';
import { DAY_MS, SECOND_MS } from '../../src/time/durations.js';
import { stepPlant } from '../plant/physics.js';
import {
  createInitialState,
  type PlantDesign,
  type PlantState,
  startUnit,
  stopUnit,
  sumUnits,
  type UnitState,
  updateUnit,
} from '../plant/plant-model.js';
import { createEnvironmentSource, type RiverDay } from '../plant/river.js';

const FRAME_INTERVAL_S = 5;

/** Returns the commands for one frame. A unit's id is its key. */
export type ControlPolicy = (state: PlantState) => PlannedCommand[];

export interface SimulationResult {
  energyKwh: number;
  spillM3: number;
  startCount: number;
  lowestLevelM: number;
  /** Seconds in which a unit ran below `levelMin`. */
  belowMinimumS: number;
  /** Starts and stops that came before the minimum off or run time had passed. */
  minimumTimeViolationCount: number;
  /** Seconds of spill while a unit was stopped past its minimum off time and none was starting. */
  idleSpillS: number;
}

/** Measures only the plant's own state, so the result does not depend on what `policy` believes. */
export function simulateClosedLoop(
  design: PlantDesign,
  days: RiverDay[],
  policy: ControlPolicy,
): SimulationResult {
  const getEnvironment = createEnvironmentSource({ kind: 'recorded', startTime: 0, days });
  const initialState = createInitialState(design, 0);
  const settledAtByKey = new Map<string, number>();
  const result: SimulationResult = {
    energyKwh: 0,
    spillM3: 0,
    startCount: 0,
    lowestLevelM: initialState.levelM,
    belowMinimumS: 0,
    minimumTimeViolationCount: 0,
    idleSpillS: 0,
  };
  let state = initialState;
  const getSettledMs = ({ declaration }: UnitState) =>
    state.time - (settledAtByKey.get(declaration.key) ?? -Infinity);

  function recordTransition(previous: UnitState, unit: UnitState): void {
    if (unit.state === previous.state) return;
    if (unit.state === 'starting') result.startCount += 1;
    const isEarlyStart = unit.state === 'starting' && getSettledMs(unit) < MIN_OFF_TIME_MS;
    const isEarlyStop =
      unit.state === 'stopping' &&
      getSettledMs(unit) < MIN_RUN_TIME_MS &&
      state.levelM > design.levelMin;
    if (isEarlyStart || isEarlyStop) result.minimumTimeViolationCount += 1;
    settledAtByKey.set(unit.declaration.key, state.time);
  }

  function advanceTo(nextState: PlantState): void {
    const previousUnits = state.units;
    state = nextState;
    state.units.forEach((unit, index) => recordTransition(previousUnits[index] ?? unit, unit));
  }

  function recordFrame(): void {
    const { units, levelM, spillM3s } = state;
    result.spillM3 += spillM3s * FRAME_INTERVAL_S;
    result.lowestLevelM = Math.min(result.lowestLevelM, levelM);
    if (levelM < design.levelMin && units.some(unit => unit.state === 'running')) {
      result.belowMinimumS += FRAME_INTERVAL_S;
    }
    const hasIdleUnit =
      units.some(unit => unit.state === 'stopped' && getSettledMs(unit) > MIN_OFF_TIME_MS) &&
      !units.some(unit => unit.state === 'starting');
    if (spillM3s > 0 && hasIdleUnit) result.idleSpillS += FRAME_INTERVAL_S;
  }

  while (state.time < days.length * DAY_MS) {
    const time = state.time + FRAME_INTERVAL_S * SECOND_MS;
    advanceTo(stepPlant(design, state, getEnvironment(time), time));
    advanceTo(policy(state).reduce(applyCommand, state));
    recordFrame();
  }
  result.energyKwh = sumUnits(state, 'meterKwh') - sumUnits(initialState, 'meterKwh');
  return result;
}

function applyCommand(state: PlantState, command: PlannedCommand): PlantState {
  if (command.action === 'set_storage_power') return state;
  return updateUnit(state, command.unitId, unit =>
    command.action === 'stop'
      ? stopUnit(unit)
      : startUnit(unit, (unit.declaration.ratedKw * command.valuePct) / 100),
  );
}
