import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let offsetMs = 0;
let tickTimer: ReturnType<typeof setInterval> | undefined;
/** Constant between ticks, as `useSyncExternalStore` requires. */
let tickTime = Date.now();

/** The phone's clock corrected by the last `serverTime` received, in Unix milliseconds. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

function emitTick(): void {
  tickTime = getServerTime();
  listeners.forEach(listener => listener());
}

export function setServerTime(serverTime: number): void {
  offsetMs = serverTime - Date.now();
  emitTick();
}

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    tickTime = getServerTime();
    tickTimer = setInterval(emitTick, TICK_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(tickTimer);
  };
}

/** Evaluates `select` on server time every second and re-renders when its result changes. */
export function useServerClock<Result extends string | number | boolean | null>(
  select: (now: number) => Result,
): Result {
  // React reads the snapshot several times for each render, and `select` often formats text.
  let last: { time: number; result: Result } | undefined;
  return useSyncExternalStore(subscribeToTicks, () => {
    if (last?.time !== tickTime) last = { time: tickTime, result: select(tickTime) };
    return last.result;
  });
}
