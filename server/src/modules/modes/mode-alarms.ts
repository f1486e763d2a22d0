import type { ServerContext } from '../../context.js';
import type { Command } from '../commands/schemas.js';
import { clearCondition, recordEvent } from '../events/event-log.js';
import { excludeUnit } from '../exclusions/exclusions.js';
import { isSignificant } from './control/mode-functions.js';
import {
  isAvailable,
  type Plant,
  type PlantUnit,
  sumAvailableKw,
  sumUncontrolledKw,
} from './control/plant.js';
import { isLevelStale } from './control/unit-outputs.js';
import type { StoredController } from './controller-store.js';

declare module '../events/event-codes.js' {
  interface EventParametersByCode {
    mode_level_stale: Record<string, never>;
    mode_shortfall: { targetKw: number; shortfallKw: number };
    mode_command_failed: { resultText: string | null };
    mode_storage_failed: { resultText: string | null };
  }
}

const STALE_LEVEL_CONDITION = 'mode_level_stale';
const SHORTFALL_CONDITION = 'mode_shortfall';

/**
 * Uses the database only when an alarm begins or ends. The state changes after the write, so that
 * the next frame repeats one that has failed.
 */
export function updateModeAlarms(
  context: ServerContext,
  controller: StoredController,
  plant: Plant,
): void {
  updateStaleLevelAlarm(context, controller, plant);
  updateShortfallWarning(context, controller, plant);
}

export function clearModeAlarms(context: ServerContext, controller: StoredController): void {
  clearCondition(context, controller.stationId, STALE_LEVEL_CONDITION);
  clearCondition(context, controller.stationId, SHORTFALL_CONDITION);
  Object.assign(controller.durable, { staleLevelUpdatedAt: null, shortfallCapacityKw: null });
}

/** For the command whose failure has used up the retries. */
export function reportCommandFailures(context: ServerContext, command: Command): void {
  const { id, stationId, unitId, action, resultText } = command;
  if (unitId !== null) excludeUnit(context, { id: unitId, stationId }, 'command_failures');
  recordEvent(context, {
    stationId,
    unitId,
    level: 'warning',
    source: 'system',
    code: unitId === null ? 'mode_storage_failed' : 'mode_command_failed',
    parameters: { resultText },
    text: `Command "${action}" failed four times, so the mode no longer uses this equipment`,
    deduplicationKey: `mode_command_failed:${id}`,
  });
}

function updateStaleLevelAlarm(
  context: ServerContext,
  { stationId, durable, configuration }: StoredController,
  plant: Plant,
): void {
  const isStale =
    configuration.settings.mode !== 'manual' && isLevelStale(plant, context.clock.now());
  if (isStale === (durable.staleLevelUpdatedAt !== null)) return;
  if (isStale) {
    recordEvent(context, {
      stationId,
      level: 'critical',
      source: 'system',
      code: 'mode_level_stale',
      parameters: {},
      text: 'There is no water level. Outputs are held, and the units stop after 15 minutes without one',
      conditionKey: STALE_LEVEL_CONDITION,
    });
  } else clearCondition(context, stationId, STALE_LEVEL_CONDITION);
  durable.staleLevelUpdatedAt = isStale ? plant.levelUpdatedAt : null;
}

/** A further trip or a recovery replaces the warning, so that it names the current shortfall. */
function updateShortfallWarning(
  context: ServerContext,
  { stationId, durable, configuration }: StoredController,
  plant: Plant,
): void {
  const { mode, targetKw } = configuration.settings;
  const capacityKw = sumAvailableKw(plant.units);
  const shortfallKw = targetKw - capacityKw - sumUncontrolledKw(plant.units);
  const isActive = durable.shortfallCapacityKw !== null;
  const hasShortfall =
    mode === 'coordinated' &&
    plant.units.some(isUnexpectedlyUnavailable) &&
    (isActive ? shortfallKw > 0 : isSignificant(shortfallKw, plant));
  const shortfallCapacityKw = hasShortfall ? capacityKw : null;
  if (shortfallCapacityKw === durable.shortfallCapacityKw) return;
  if (isActive) clearCondition(context, stationId, SHORTFALL_CONDITION);
  if (hasShortfall) {
    recordEvent(context, {
      stationId,
      level: 'warning',
      source: 'system',
      code: 'mode_shortfall',
      parameters: { targetKw, shortfallKw: Math.round(shortfallKw) },
      text: `The available units are ${Math.round(shortfallKw)} kW short of the ${targetKw} kW target`,
      conditionKey: SHORTFALL_CONDITION,
    });
  }
  durable.shortfallCapacityKw = shortfallCapacityKw;
}

/** A stop that the owner sent or scheduled is no cause for a warning. */
function isUnexpectedlyUnavailable(unit: PlantUnit): boolean {
  const { exclusionReason } = unit;
  return !isAvailable(unit) && exclusionReason !== 'schedule' && exclusionReason !== 'user_command';
}
