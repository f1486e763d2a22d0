import { MINUTE_MS } from '../../src/time/durations.js';
import type { GatewayContext } from '../gateway-context.js';
import type { PlantCondition } from '../plant-driver.js';

const LEVEL_TIMEOUT_MS = 15 * MINUTE_MS;
/** Consecutive samples, so that one wave or faulty reading neither stops nor releases the units. */
const CONFIRMATION_SAMPLE_COUNT = 3;

const LOW_LEVEL: PlantCondition = {
  level: 'warning',
  code: 'gateway_low_level_stop',
  text: 'The water is at the stop level, so the gateway keeps the units stopped.',
};

const LEVEL_UNKNOWN: PlantCondition = {
  level: 'critical',
  code: 'gateway_level_unknown_stop',
  text: 'There has been no water level for 15 minutes, so the gateway keeps the units stopped.',
};

export function isLevelCondition({ code }: PlantCondition): boolean {
  return code === LOW_LEVEL.code || code === LEVEL_UNKNOWN.code;
}

export type LevelProtection = ReturnType<typeof createLevelProtection>;

export function createLevelProtection({ clock, driver, store }: GatewayContext) {
  const wasActive = (condition: PlantCondition) =>
    store.state.get('activeConditions').some(({ code }) => code === condition.code);
  let lastLevelAt = wasActive(LEVEL_UNKNOWN) ? -Infinity : clock.monotonicNow();
  let recentLevels: number[] = [];
  let isLow = wasActive(LOW_LEVEL);

  return {
    recordLevel(levelM: number | null): void {
      if (levelM === null) return;
      lastLevelAt = clock.monotonicNow();
      recentLevels = [...recentLevels, levelM].slice(-CONFIRMATION_SAMPLE_COUNT);
      if (recentLevels.length < CONFIRMATION_SAMPLE_COUNT) return;
      const stopLevelM = store.state.get('configuration').stopLevelM ?? -Infinity;
      if (recentLevels.every(level => level <= stopLevelM)) isLow = true;
      if (recentLevels.every(level => level > stopLevelM)) isLow = false;
    },

    /** Returns why the units must be stopped, or null. */
    findStopCondition(): PlantCondition | null {
      if (store.state.get('configuration').stopLevelM === null) return null;
      if (isLow) return LOW_LEVEL;
      const isOverdue = clock.monotonicNow() - lastLevelAt >= LEVEL_TIMEOUT_MS;
      return driver.hasLevelSensor && isOverdue ? LEVEL_UNKNOWN : null;
    },
  };
}
