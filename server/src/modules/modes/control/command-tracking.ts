import { SECOND_MS } from '../../../time/durations.js';
import type { Command } from '../../commands/schemas.js';
import {
  type Controller,
  getUnitState,
  recordSettledState,
  type RetryState,
} from './controller-state.js';
import type { PlannedCommand } from './planner.js';

const RETRY_DELAYS_MS = [10 * SECOND_MS, 30 * SECOND_MS, 90 * SECOND_MS];
/** Stops and the storage's return to 0 are repeated for as long as they are needed. */
const FINAL_RETRY_DELAY_MS = 300 * SECOND_MS;
const REFUSAL_DELAY_MS = 10 * SECOND_MS;

export type TrackedCommand = Pick<
  Command,
  'unitId' | 'origin' | 'action' | 'valuePct' | 'powerKw' | 'status' | 'failureCode'
>;

/** Follows a command of any origin. Returns true when its failure has used up the mode's retries. */
export function trackCommand(
  controller: Controller,
  command: TrackedCommand,
  now: number,
): boolean {
  const { unitId, action, status } = command;
  if (action === 'set_mode') return false;
  const isOpen = status === 'pending' || status === 'sent' || status === 'acked';
  if (action === 'set_storage_power') {
    controller.hasOpenStorageCommand = isOpen;
    if (isOpen && command.powerKw !== 0) controller.durable.storage.isActive = true;
  } else if (unitId !== null) {
    if (isOpen) controller.openActionsByUnitId.set(unitId, action);
    else controller.openActionsByUnitId.delete(unitId);
  }
  if (isOpen) return false;
  if (status !== 'done') return recordFailure(controller, command, now);
  recordSuccess(controller, command, now);
  return false;
}

/** Delays the next attempt after the server itself refused a command, which is not a failure. */
export function recordRefusal(controller: Controller, command: PlannedCommand, now: number): void {
  const unitId = 'unitId' in command ? command.unitId : null;
  delayRetry(controller, { unitId, action: command.action }, now + REFUSAL_DELAY_MS);
}

function delayRetry(
  controller: Controller,
  { unitId, action }: Pick<TrackedCommand, 'unitId' | 'action'>,
  retryAt: number,
): void {
  getRetryState(controller, unitId).retryAt = retryAt;
  if (unitId !== null) getUnitState(controller, unitId).hasStopFailed = action === 'stop';
}

function recordSuccess(controller: Controller, command: TrackedCommand, now: number): void {
  const { unitId, action, valuePct, powerKw } = command;
  Object.assign(getRetryState(controller, unitId), { failureCount: 0, retryAt: 0 });
  if (unitId === null) {
    controller.setpointsKw.set(null, powerKw ?? 0);
    controller.durable.storage.isActive = powerKw !== 0;
    return;
  }
  const settledState = action === 'stop' ? 'stopped' : 'running';
  recordSettledState(getUnitState(controller, unitId), settledState, now);
  const unit = controller.configuration.units.find(({ id }) => id === unitId);
  if (unit && valuePct !== null)
    controller.setpointsKw.set(unitId, (unit.ratedKw * valuePct) / 100);
}

function recordFailure(controller: Controller, command: TrackedCommand, now: number): boolean {
  const { unitId, origin, failureCode } = command;
  controller.setpointsKw.delete(unitId);
  if (origin !== 'mode' || failureCode === 'superseded') return false;
  const retryState = getRetryState(controller, unitId);
  const delayMs = RETRY_DELAYS_MS[retryState.failureCount] ?? FINAL_RETRY_DELAY_MS;
  delayRetry(controller, command, now + delayMs);
  retryState.failureCount += 1;
  if (retryState.failureCount !== RETRY_DELAYS_MS.length + 1) return false;
  if (unitId === null) controller.durable.storage.isSuspended = true;
  return true;
}

function getRetryState(controller: Controller, unitId: string | null): RetryState {
  return unitId === null ? controller.durable.storage : getUnitState(controller, unitId);
}
