import type { Clock } from '../src/time/clock.js';

interface Timer {
  dueAt: number;
  intervalMs: number | null;
  callback: () => void;
}

interface FakeClock extends Clock {
  /** Moves the time forward and runs every timer that becomes due, in order. */
  advance(durationMs: number): void;
}

export function createFakeClock(startTime: string | number = '2026-06-01T04:00:00Z'): FakeClock {
  let currentTime = new Date(startTime).getTime();
  const timers = new Set<Timer>();

  function addTimer(callback: () => void, delayMs: number, intervalMs: number | null) {
    const timer = { dueAt: currentTime + Math.max(0, delayMs), intervalMs, callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function findNextTimer(endTime: number): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueAt <= endTime && (!nextTimer || timer.dueAt < nextTimer.dueAt))
        nextTimer = timer;
    }
    return nextTimer;
  }

  return {
    now: () => currentTime,
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) => addTimer(callback, intervalMs, intervalMs),
    advance(durationMs) {
      const endTime = currentTime + durationMs;
      for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
        currentTime = timer.dueAt;
        if (timer.intervalMs === null) timers.delete(timer);
        else timer.dueAt += timer.intervalMs;
        timer.callback();
      }
      currentTime = endTime;
    },
  };
}
