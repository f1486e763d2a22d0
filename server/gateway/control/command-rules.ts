import type {
  PlantValues,
  ServerMessageOf,
  UnitDeclaration,
} from '../../src/modules/gateways/protocol.js';
import type { PlantDriver } from '../plant-driver.js';
import { type CommandResult, createFailure } from './command-results.js';

export type Command = ServerMessageOf<'command'>;
type PlantDeclaration = Pick<PlantDriver, 'units' | 'storage'>;

interface CommandConditions {
  now: number;
  plant: PlantDeclaration;
  values: PlantValues;
  lockedOutUnitKeys: string[];
  isProtectiveStopActive: boolean;
}

/** How far measured power may differ from its setpoint, as a fraction of rated power. */
const POWER_TOLERANCE = 0.03;
const DONE: CommandResult = { status: 'done' };

function findUnit(plant: PlantDeclaration, command: Command): UnitDeclaration | undefined {
  return plant.units.find(unit => unit.key === command.unitKey);
}

export function getOutputKw(plant: PlantDeclaration, command: Command): number {
  return ((findUnit(plant, command)?.ratedKw ?? 0) * (command.valuePct ?? 0)) / 100;
}

/** Returns why `command` must not run, as its result, or null when it may. */
export function findRefusal(command: Command, conditions: CommandConditions): CommandResult | null {
  if (conditions.now >= command.expiresAt) return createFailure('expired');
  if (command.action === 'set_storage_power') return findStorageRefusal(command, conditions);

  const unit = findUnit(conditions.plant, command);
  if (!unit) return createFailure('unknown_unit');
  const measured = conditions.values.units.find(({ key }) => key === unit.key);
  if (measured?.controlMode === 'local') return createFailure('local_control');
  if (command.action === 'stop') return null;

  if (conditions.lockedOutUnitKeys.includes(unit.key)) return createFailure('locked_out');
  if (!measured?.state || !measured.controlMode || measured.state === 'offline') {
    return createFailure('not_reporting');
  }
  if (measured.state === 'fault') return createFailure('unit_fault');
  if (conditions.isProtectiveStopActive) return createFailure('level_protection');
  if (command.action === 'set_output' && measured.state !== 'running') {
    return createFailure('not_running');
  }
  const { valuePct } = command;
  if (valuePct == null || valuePct < 0 || valuePct > 100) {
    return createFailure('output_out_of_range');
  }
  // The margin absorbs the rounding of a percentage that was computed from minKw.
  if (getOutputKw(conditions.plant, command) < (unit.minKw ?? 0) - unit.ratedKw * 1e-4) {
    return createFailure('below_minimum_output', `The unit's minimum output is ${unit.minKw} kW.`);
  }
  return null;
}

function findStorageRefusal({ powerKw }: Command, { plant, values }: CommandConditions) {
  if (!plant.storage) return createFailure('no_storage');
  const { maxChargeKw, maxDischargeKw } = plant.storage;
  if (powerKw == null || powerKw > maxChargeKw || powerKw < -maxDischargeKw) {
    const text = `The storage power must be between ${-maxDischargeKw} and ${maxChargeKw} kW.`;
    return createFailure('storage_power_out_of_range', text);
  }
  return powerKw !== 0 && values.storage?.state === 'fault' ? createFailure('storage_fault') : null;
}

/** Returns the result that the measured `values` prove, or null while they prove none. */
export function evaluateCommand(
  command: Command,
  plant: PlantDeclaration,
  values: PlantValues,
): CommandResult | null {
  if (command.action === 'set_storage_power') {
    const ratedKw = Math.max(plant.storage?.maxChargeKw ?? 0, plant.storage?.maxDischargeKw ?? 0);
    return isWithinTolerance(values.storage?.powerKw, command.powerKw ?? 0, ratedKw) ? DONE : null;
  }

  const ratedKw = findUnit(plant, command)?.ratedKw ?? 0;
  const measured = values.units.find(({ key }) => key === command.unitKey);
  if (!measured) return null;
  if (command.action === 'stop') {
    const isTrippedAndIdle =
      measured.state === 'fault' && isWithinTolerance(measured.kw, 0, ratedKw);
    return measured.state === 'stopped' || isTrippedAndIdle ? DONE : null;
  }
  if (measured.state === 'fault') return createFailure('unit_tripped');
  if (command.action === 'start') return measured.state === 'running' ? DONE : null;
  if (measured.state === 'stopped') return createFailure('unit_stopped');
  const isAtOutput = isWithinTolerance(measured.kw, getOutputKw(plant, command), ratedKw);
  return measured.state === 'running' && isAtOutput ? DONE : null;
}

function isWithinTolerance(
  measuredKw: number | null | undefined,
  targetKw: number,
  ratedKw: number,
) {
  return measuredKw != null && Math.abs(measuredKw - targetKw) <= ratedKw * POWER_TOLERANCE;
}
