import {
  DEADBAND_FRACTION,
  isActive,
  isStarting,
  type ModeSettings,
  type Plant,
  type PlantStorage,
  type PlantUnit,
  sumMeasuredKw,
} from './plant.js';
import { getStoragePowerKw } from './storage-rules.js';
import { computeUnitOutputs, type UnitOutputs } from './unit-outputs.js';

export type PlannedCommand =
  | { action: 'start' | 'set_output'; unitId: string; valuePct: number }
  | { action: 'stop'; unitId: string; supersede: boolean }
  | { action: 'set_storage_power'; powerKw: number };

export interface Plan extends UnitOutputs {
  commands: PlannedCommand[];
  /** True when no unit remains to be started or stopped. */
  isSettled: boolean;
}

/** The commands to send now. The rest of the plan follows from later frames. */
export function planCommands(settings: ModeSettings, plant: Plant, now: number): Plan {
  const { outputsKw, isProtectiveStop, status } = computeUnitOutputs(settings, plant, now);
  const commands: PlannedCommand[] = [];
  let canStart = !plant.units.some(unit => unit.state !== 'offline' && isStarting(unit));
  let isSettled = true;

  for (const unit of plant.units) {
    const outputKw = outputsKw.get(unit.id);
    if (outputKw === undefined) continue;
    const isInPlannedState = outputKw === null ? !isActive(unit) : unit.state === 'running';
    if (!isInPlannedState) isSettled = false;
    if (now < unit.retryAt && (!isProtectiveStop || unit.hasStopFailed)) continue;
    const command =
      outputKw === null ? planStop(unit, isProtectiveStop) : planOutput(unit, outputKw, canStart);
    if (command) commands.push(command);
    if (command?.action === 'start') canStart = false;
  }

  const storageCommand = plant.storage && planStorage(settings, plant, plant.storage, now);
  if (storageCommand) commands.push(storageCommand);
  return { outputsKw, isProtectiveStop, status, commands, isSettled };
}

function planStop(unit: PlantUnit, isProtectiveStop: boolean): PlannedCommand | null {
  if (!isActive(unit) || unit.openAction === 'stop') return null;
  if (unit.openAction !== null && !isProtectiveStop) return null;
  return { action: 'stop', unitId: unit.id, supersede: isProtectiveStop };
}

function planOutput(unit: PlantUnit, outputKw: number, canStart: boolean): PlannedCommand | null {
  if (unit.openAction !== null) return null;
  const valuePct = Math.min(100, (outputKw * 100) / unit.ratedKw);
  if (unit.state === 'stopped' && canStart) return { action: 'start', unitId: unit.id, valuePct };
  const changeKw = Math.abs(outputKw - (unit.setpointKw ?? unit.kw ?? Infinity));
  if (unit.state !== 'running' || changeKw < unit.ratedKw * DEADBAND_FRACTION) return null;
  return { action: 'set_output', unitId: unit.id, valuePct };
}

/**
 * The storage follows the measured output, so the export limit also holds while units start and stop.
 * Any other mode returns a storage that `storage_priority` left active to 0.
 */
function planStorage(
  { mode, targetKw }: ModeSettings,
  plant: Plant,
  storage: PlantStorage,
  now: number,
): PlannedCommand | null {
  if (storage.socPct === null && !storage.isActive) return null;
  if (storage.hasOpenCommand || now < storage.retryAt) return null;
  if (mode !== 'storage_priority' && !storage.isActive) return null;

  const deadbandKw = Math.max(storage.maxChargeKw, storage.maxDischargeKw) * DEADBAND_FRACTION;
  const balanceKw =
    mode === 'storage_priority'
      ? Math.trunc(getStoragePowerKw(storage, sumMeasuredKw(plant.units), targetKw))
      : 0;
  const powerKw = Math.abs(balanceKw) < deadbandKw ? 0 : balanceKw;
  const { setpointKw } = storage;
  const isNeeded =
    setpointKw === null ||
    (powerKw === 0 ? setpointKw !== 0 : Math.abs(powerKw - setpointKw) >= deadbandKw);
  return isNeeded ? { action: 'set_storage_power', powerKw } : null;
}
