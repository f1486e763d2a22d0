import type { Logger } from 'pino';
import type { Clock } from './clock.js';

/** Logs an error thrown by a timer callback, which would otherwise end the process for every station. */
export function createGuardedClock(clock: Clock, logger: Logger): Clock {
  const guardCallback = (callback: () => void) => () => {
    try {
      callback();
    } catch (error) {
      logger.error({ err: error }, 'Timer callback failed');
    }
  };
  return {
    now: () => clock.now(),
    setTimeout: (callback, delayMs) => clock.setTimeout(guardCallback(callback), delayMs),
    setInterval: (callback, intervalMs) => clock.setInterval(guardCallback(callback), intervalMs),
  };
}
