import type { PlantCondition, PlantDriver, PlantSample } from '../../gateway/plant-driver.js';
import type { Clock } from '../../src/time/clock.js';
import type { PlantSwitchesInput, UnitSwitches } from '../control/schemas.js';
import { stepPlant } from './physics.js';
import {
  type PlantDesign,
  type PlantState,
  setUnitTripped,
  startUnit,
  stopUnit,
  updateUnit,
} from './plant-model.js';
import { measurePlant } from './plant-values.js';
import { createEnvironmentSource, type River } from './river.js';

export interface PlantSwitches {
  commandResponse: 'ack' | 'silent' | 'fail';
  linkUp: boolean;
  inflowM3s: number | null;
  units: Record<string, Partial<UnitSwitches>>;
}

/** The whole simulation as JSON data. `state` and `switches` are replaced as it runs. */
export interface Simulation {
  design: PlantDesign;
  river: River;
  state: PlantState;
  switches: PlantSwitches;
}

export const DEFAULT_SWITCHES: PlantSwitches = {
  commandResponse: 'ack',
  linkUp: true,
  inflowM3s: null,
  units: {},
};

const DEFAULT_UNIT_SWITCHES: Omit<UnitSwitches, 'overheatingCPerDay'> = {
  tripped: false,
  controlMode: 'remote',
  tempC: null,
  reporting: true,
};

const TRIP_CONDITION: PlantCondition = {
  level: 'warning',
  code: 'overcurrent_trip',
  text: 'The overcurrent relay tripped the generator breaker.',
};

/** Runs `simulation` in real time, behind the same interface as a real controller. */
export function createSimulatedPlant(simulation: Simulation, clock: Clock) {
  const { design } = simulation;
  const getRiverEnvironment = createEnvironmentSource(simulation.river);

  function getEnvironment() {
    const environment = getRiverEnvironment(clock.now());
    return { ...environment, inflowM3s: simulation.switches.inflowM3s ?? environment.inflowM3s };
  }

  function advanceState(): PlantState {
    simulation.state = stepPlant(design, simulation.state, getEnvironment(), clock.now());
    return simulation.state;
  }

  function getUnitSwitches(unitKey: string): UnitSwitches {
    const unit = simulation.state.units.find(({ declaration }) => declaration.key === unitKey);
    const overheatingCPerDay = unit?.overheating?.cPerDay ?? null;
    return { ...DEFAULT_UNIT_SWITCHES, ...simulation.switches.units[unitKey], overheatingCPerDay };
  }

  function readSample(): PlantSample {
    const values = measurePlant(advanceState());
    const units = values.units.flatMap(unit => {
      const { reporting, controlMode, tempC } = getUnitSwitches(unit.key);
      return reporting ? [{ ...unit, controlMode, tempC: tempC ?? unit.tempC }] : [];
    });
    const conditions = values.units
      .filter(unit => unit.state === 'fault')
      .map(unit => ({ ...TRIP_CONDITION, unitKey: unit.key }));
    return { values: { ...values, units }, conditions };
  }

  function writeState(update: (state: PlantState) => PlantState): Promise<void> {
    if (simulation.switches.commandResponse === 'fail') {
      return Promise.reject(new Error('The commandResponse switch is "fail"'));
    }
    simulation.state = update(advanceState());
    return Promise.resolve();
  }

  function applySwitches({ levelM, socPct, units = {}, ...switches }: PlantSwitchesInput): void {
    let state = advanceState();
    const unitSwitches = { ...simulation.switches.units };
    for (const [unitKey, changes] of Object.entries(units)) {
      unitSwitches[unitKey] = { ...unitSwitches[unitKey], ...changes };
      const { tripped, overheatingCPerDay: cPerDay } = changes;
      if (cPerDay !== undefined) {
        const overheating = cPerDay === null ? undefined : { startedAt: clock.now(), cPerDay };
        state = updateUnit(state, unitKey, unit => ({ ...unit, overheating }));
      }
      if (tripped === undefined) continue;
      state = updateUnit(state, unitKey, unit => setUnitTripped(unit, tripped));
    }
    simulation.switches = { ...simulation.switches, ...switches, units: unitSwitches };
    simulation.state = {
      ...state,
      levelM: levelM ?? state.levelM,
      storage: state.storage && { ...state.storage, socPct: socPct ?? state.storage.socPct },
    };
  }

  const driver: PlantDriver = {
    units: design.units,
    storage: design.storage,
    hasLevelSensor: true,
    readSample: () => Promise.resolve(readSample()),
    startUnit: (unitKey, outputKw) =>
      writeState(state => updateUnit(state, unitKey, unit => startUnit(unit, outputKw))),
    stopUnit: unitKey => writeState(state => updateUnit(state, unitKey, stopUnit)),
    setUnitOutput: (unitKey, setpointKw) =>
      writeState(state => updateUnit(state, unitKey, unit => ({ ...unit, setpointKw }))),
    setStoragePower: setpointKw =>
      writeState(state => ({
        ...state,
        storage: state.storage && { ...state.storage, setpointKw },
      })),
  };

  return { driver, applySwitches, getUnitSwitches, getEnvironment };
}
