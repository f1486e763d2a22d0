import { tzOffset } from '@date-fns/tz';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';

const MAX_CACHED_DAY_COUNT = 2048;

/** Per zone, the offset at the start of each UTC day. An Intl lookup costs more than a whole frame. */
const offsetCache = new Map<string, Map<number, number>>();

/** Accepts IANA names only. A fixed offset such as `+08:00` would ignore daylight saving. */
export function isValidTimeZone(timeZone: string): boolean {
  try {
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

/** Corrects the letter case of a valid zone, and keeps an alias that ICU would rename. */
export function normalizeTimeZone(timeZone: string): string {
  const canonicalName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  return canonicalName.toLowerCase() === timeZone.toLowerCase() ? canonicalName : timeZone;
}

export function getUtcOffsetMinutes(timeMs: number, timeZone: string): number {
  const dayIndex = Math.floor(timeMs / DAY_MS);
  const offset = getCachedOffset(dayIndex, timeZone);
  const hasTransition = offset !== getCachedOffset(dayIndex + 1, timeZone);
  return hasTransition ? tzOffset(timeZone, new Date(timeMs)) : offset;
}

function getCachedOffset(dayIndex: number, timeZone: string): number {
  let offsets = offsetCache.get(timeZone);
  if (!offsets || offsets.size > MAX_CACHED_DAY_COUNT) {
    offsets = new Map();
    offsetCache.set(timeZone, offsets);
  }
  let offset = offsets.get(dayIndex);
  if (offset === undefined) {
    offset = tzOffset(timeZone, new Date(dayIndex * DAY_MS));
    offsets.set(dayIndex, offset);
  }
  return offset;
}

function getOffsetMs(timeMs: number, timeZone: string): number {
  return getUtcOffsetMinutes(timeMs, timeZone) * MINUTE_MS;
}

/** The calendar date at `timeMs`, as a count of days since 1970-01-01. */
export function getLocalDayNumber(timeMs: number, timeZone: string): number {
  return Math.floor((timeMs + getOffsetMs(timeMs, timeZone)) / DAY_MS);
}

export function toDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function toDate(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

/** The calendar date at `timeMs`, as `YYYY-MM-DD`. */
export function getLocalDate(timeMs: number, timeZone: string): string {
  return toDate(getLocalDayNumber(timeMs, timeZone));
}

/** The clock time at `timeMs`, as `HH:mm`. */
export function getLocalTime(timeMs: number, timeZone: string): string {
  return new Date(timeMs + getOffsetMs(timeMs, timeZone)).toISOString().slice(11, 16);
}

/** ISO 8601 with the zone's offset, such as `2026-06-01T08:00:00+08:00`. */
export function formatStationTime(timeMs: number, timeZone: string): string {
  const offsetMs = getOffsetMs(timeMs, timeZone);
  const wallTime = new Date(timeMs + offsetMs).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${wallTime}${offsetMs < 0 ? '-' : '+'}${offset}`;
}

/** The instant on the local day `dayNumber` at which the clock shows the same time as at `timeMs`. */
export function getSameWallTime(timeMs: number, dayNumber: number, timeZone: string): number {
  const timeOfDayMs = (timeMs + getOffsetMs(timeMs, timeZone)) % DAY_MS;
  return resolveWallTime(dayNumber * DAY_MS + timeOfDayMs, timeZone);
}

export function addDays(date: string, dayCount: number): string {
  return toDate(toDayNumber(date) + dayCount);
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** The start of the local clock hour, which is not a UTC hour at an offset such as +05:45. */
export function getLocalHourStart(timeMs: number, timeZone: string): number {
  const offsetMs = getOffsetMs(timeMs, timeZone);
  return Math.floor((timeMs + offsetMs) / HOUR_MS) * HOUR_MS - offsetMs;
}

export function getDayStart(dayNumber: number, timeZone: string): number {
  return resolveWallTime(dayNumber * DAY_MS, timeZone);
}

/** The instants of a local date. `end` is exclusive. */
export function getDayBounds(date: string, timeZone: string): { start: number; end: number } {
  const dayNumber = toDayNumber(date);
  return { start: getDayStart(dayNumber, timeZone), end: getDayStart(dayNumber + 1, timeZone) };
}

/**
 * The instant of `time` (`HH:mm`) on a local date. A time that daylight saving skips moves forward
 * by the skipped duration; a repeated time resolves to its first occurrence.
 */
export function getInstant(date: string, time: string, timeZone: string): number {
  return resolveWallTime(Date.parse(`${date}T${time}Z`), timeZone);
}

function resolveWallTime(wallTimeMs: number, timeZone: string): number {
  const withOldOffset = wallTimeMs - getOffsetMs(wallTimeMs - DAY_MS, timeZone);
  const withNewOffset = wallTimeMs - getOffsetMs(wallTimeMs + DAY_MS, timeZone);
  const showsWallTime = (timeMs: number) => timeMs + getOffsetMs(timeMs, timeZone) === wallTimeMs;
  return !showsWallTime(withOldOffset) && showsWallTime(withNewOffset)
    ? withNewOffset
    : withOldOffset;
}
