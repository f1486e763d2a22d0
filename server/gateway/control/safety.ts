import type {
  PlantValues,
  ServerMessageOf,
  UnitFrame,
} from '../../src/modules/gateways/protocol.js';
import { SECOND_MS } from '../../src/time/durations.js';
import type { GatewayContext } from '../gateway-context.js';
import type { PlantSample } from '../plant-driver.js';
import type { CommandExecutor } from './command-executor.js';
import type { FailureCode } from './command-results.js';
import type { LevelProtection } from './level-protection.js';

const WRITE_RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** The writes that the gateway makes without a command. Each repeats until its effect is measured. */
export function createSafety(
  { clock, logger, driver, store }: GatewayContext,
  executor: CommandExecutor,
  levelProtection: LevelProtection,
) {
  const lastWriteTimes = new Map<string, number>();
  /** Units whose Start was aborted, until the controller has accepted the stop. */
  const pendingStopUnitKeys = new Set<string>();
  let isStorageResetPending = true;

  function writeThrottled(target: string, write: () => Promise<void>): void {
    const now = clock.monotonicNow();
    if (now - (lastWriteTimes.get(target) ?? -Infinity) < WRITE_RETRY_INTERVAL_MS) return;
    lastWriteTimes.set(target, now);
    write().catch(error => logger.error({ err: error, target }, 'Safety write failed'));
  }

  function stopUnit(unitKey: string): void {
    writeThrottled(`unit ${unitKey}`, async () => {
      await driver.stopUnit(unitKey);
      pendingStopUnitKeys.delete(unitKey);
    });
  }

  function abortStart(unitKey: string, code: FailureCode): void {
    if (executor.findOpenAction(unitKey) !== 'start') return;
    pendingStopUnitKeys.add(unitKey);
    lastWriteTimes.delete(`unit ${unitKey}`);
    stopUnit(unitKey);
    executor.abortCommand(unitKey, code);
  }

  function enforceStop({ key, state, controlMode }: UnitFrame): void {
    if (controlMode === 'local') return void pendingStopUnitKeys.delete(key);
    if (levelProtection.findStopCondition()) {
      abortStart(key, 'level_protection');
      if (executor.findOpenAction(key) === 'set_output') {
        executor.abortCommand(key, 'level_protection');
      }
      if (state !== 'stopped' && state !== 'stopping' && state !== 'fault') stopUnit(key);
    }
    if (pendingStopUnitKeys.has(key)) stopUnit(key);
  }

  /** A start signal that stays on would restart the unit after a fault reset or a switch to remote. */
  function withdrawStartSignal({ key, state }: UnitFrame): void {
    const isAtRest = state === 'stopped' || state === 'fault';
    if (isAtRest && executor.findOpenAction(key) !== 'start') stopUnit(key);
  }

  function resetStorage(values: PlantValues): void {
    if (!isStorageResetPending && !values.storage?.powerKw) return;
    writeThrottled('storage', async () => {
      await driver.setStoragePower(0);
      isStorageResetPending = false;
    });
    executor.abortCommand(null, 'link_lost');
  }

  return {
    enforce({ values, latchedStartUnitKeys }: PlantSample, isConnected: boolean): void {
      levelProtection.recordLevel(values.levelM);
      for (const unit of values.units) {
        // A later Start, which passed every check, overrides the stop of an aborted one.
        if (executor.findOpenAction(unit.key) === 'start') pendingStopUnitKeys.delete(unit.key);
        enforceStop(unit);
        if (latchedStartUnitKeys?.includes(unit.key)) withdrawStartSignal(unit);
      }
      if (isConnected) isStorageResetPending = true;
      else if (driver.storage) resetStorage(values);
    },

    /** Enforces the configuration in any case, and returns whether it is on disk. */
    applyConfiguration({
      stopLevelM,
      lockedOutUnitKeys,
    }: ServerMessageOf<'configuration'>): boolean {
      for (const unitKey of lockedOutUnitKeys) abortStart(unitKey, 'locked_out');
      try {
        store.state.set('configuration', { stopLevelM, lockedOutUnitKeys });
        return true;
      } catch (error) {
        logger.error({ err: error }, 'Saving the configuration failed');
        return false;
      }
    },
  };
}
