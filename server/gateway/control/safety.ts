import type { PlantValues, ServerMessageOf } from '../../src/modules/gateways/protocol.js';
import { SECOND_MS } from '../../src/time/durations.js';
import type { GatewayContext } from '../gateway-context.js';
import type { CommandExecutor } from './command-executor.js';
import type { LevelProtection } from './level-protection.js';

const WRITE_RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** The writes that the gateway makes without a command. Each repeats until its effect is measured. */
export function createSafety(
  { clock, logger, driver, store }: GatewayContext,
  executor: CommandExecutor,
  levelProtection: LevelProtection,
) {
  const lastWriteTimes = new Map<string, number>();
  let isStorageResetPending = true;

  function writeThrottled(target: string, write: () => Promise<void>): void {
    const now = clock.monotonicNow();
    if (now - (lastWriteTimes.get(target) ?? -Infinity) < WRITE_RETRY_INTERVAL_MS) return;
    lastWriteTimes.set(target, now);
    write().catch(error => logger.error({ err: error, target }, 'Safety write failed'));
  }

  function stopUnit(unitKey: string, resultText: string): void {
    writeThrottled(`unit ${unitKey}`, () => driver.stopUnit(unitKey));
    if (executor.findOpenAction(unitKey) !== 'stop') executor.abortCommand(unitKey, resultText);
  }

  function resetStorage(values: PlantValues): void {
    if (!isStorageResetPending && !values.storage?.powerKw) return;
    writeThrottled('storage', async () => {
      await driver.setStoragePower(0);
      isStorageResetPending = false;
    });
    executor.abortCommand(null, 'The link to the server was lost.');
  }

  return {
    enforce(values: PlantValues, isConnected: boolean): void {
      levelProtection.recordLevel(values.levelM);
      const stopCondition = levelProtection.findStopCondition();
      for (const { key, state, controlMode } of values.units) {
        const isAtRest = state === 'stopped' || state === 'stopping' || state === 'fault';
        if (stopCondition && !isAtRest && controlMode !== 'local')
          stopUnit(key, stopCondition.text);
      }
      if (isConnected) isStorageResetPending = true;
      else if (driver.storage) resetStorage(values);
    },

    applyConfiguration({ stopLevelM, lockedOutUnitKeys }: ServerMessageOf<'configuration'>): void {
      store.state.set('configuration', { stopLevelM, lockedOutUnitKeys });
      for (const unitKey of lockedOutUnitKeys) {
        if (executor.findOpenAction(unitKey) === 'start')
          stopUnit(unitKey, 'The unit is locked out.');
      }
    },
  };
}
