import { tzOffset } from '@date-fns/tz';
import { MINUTE_MS } from './durations.js';

/** Accepts IANA names only. A fixed offset such as `+08:00` would ignore daylight saving. */
export function isValidTimeZone(timeZone: string): boolean {
  try {
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export function getUtcOffsetMinutes(timeMs: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(timeMs));
}

/** The calendar date at `timeMs`, as `YYYY-MM-DD`. */
export function getLocalDate(timeMs: number, timeZone: string): string {
  const localTimeMs = timeMs + getUtcOffsetMinutes(timeMs, timeZone) * MINUTE_MS;
  return new Date(localTimeMs).toISOString().slice(0, 10);
}
