import { tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { en } from '../i18n/en';
import { getLanguage, i18n } from '../i18n/i18n';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const LOCALES = { en: enUS, zh: zhCN };

/** An ISO 8601 time or Unix milliseconds. */
export type Instant = string | number;
export type DateStyle = keyof typeof en.format.patterns;

/** A station satisfies this type. `utcOffsetMinutes` applies when the phone rejects `timeZone`. */
export interface Zone {
  timeZone: string;
  utcOffsetMinutes: number;
}

/** Zones change their offset only on a quarter hour of UTC. */
const OFFSET_PERIOD_MS = 15 * MINUTE_MS;
/** The last lookup of each zone. `tzOffset` calls `Intl`, which is slow on Hermes. */
const offsetCache = new Map<string, { periodIndex: number; offsetMinutes: number }>();

function getOffsetMinutes(date: Date, { timeZone, utcOffsetMinutes }: Zone): number {
  const periodIndex = Math.floor(date.getTime() / OFFSET_PERIOD_MS);
  let entry = offsetCache.get(timeZone);
  if (entry?.periodIndex !== periodIndex) {
    entry = { periodIndex, offsetMinutes: tzOffset(timeZone, date) };
    offsetCache.set(timeZone, entry);
  }
  return Number.isNaN(entry.offsetMinutes) ? utcOffsetMinutes : entry.offsetMinutes;
}

/** The wall-clock time in `zone`, as `YYYY-MM-DDTHH:mm:ss`. */
function formatLocalIsoTime(instant: Instant, zone: Zone): string {
  const date = new Date(instant);
  const offsetMinutes = getOffsetMinutes(date, zone);
  return new Date(date.getTime() + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19);
}

/** `09:12` in `zone`. */
export function formatTime(instant: Instant, zone: Zone): string {
  return formatLocalIsoTime(instant, zone).slice(11, 16);
}

/** `09:12:07` in `zone`. */
export function formatTimeWithSeconds(instant: Instant, zone: Zone): string {
  return formatLocalIsoTime(instant, zone).slice(11);
}

/** The `YYYY-MM-DD` date of `instant` in `zone`. */
export function getCalendarDate(instant: Instant, zone: Zone): string {
  return formatLocalIsoTime(instant, zone).slice(0, 10);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Formats a `YYYY-MM-DD` date, which is the same day in every phone zone. */
export function formatCalendarDate(date: string, style: DateStyle = 'dayMonth'): string {
  const localNoon = new Date(`${date}T12:00:00`);
  return format(localNoon, i18n.t(`format.patterns.${style}`), { locale: LOCALES[getLanguage()] });
}

/** `09:12` on the day of `now`, `3 Jan 09:12` in its year, else `3 Jan 2025 09:12`. */
export function formatDateTime(instant: Instant, zone: Zone, now: number): string {
  const date = getCalendarDate(instant, zone);
  const today = getCalendarDate(now, zone);
  const time = formatTime(instant, zone);
  if (date === today) return time;
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return `${formatCalendarDate(date, isSameYear ? 'dayMonth' : 'dayMonthYear')} ${time}`;
}

/** The phone's own zone, for times that belong to no station. */
export function getDeviceZone(): Zone {
  return {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
  };
}

/** `6 s`, `3 min`, `2 h` or `4 days`, rounded down. */
export function formatDuration(durationMs: number): string {
  const countUnits = (unitMs: number) => Math.max(0, Math.floor(durationMs / unitMs));
  // Only days have a plural. A `count` runs the plural polyfill, which is slow for an age that ticks.
  const formatUnits = (name: 'seconds' | 'minutes' | 'hours', unitMs: number) =>
    i18n.t(`format.duration.${name}`, { value: countUnits(unitMs) });
  if (durationMs < MINUTE_MS) return formatUnits('seconds', SECOND_MS);
  if (durationMs < HOUR_MS) return formatUnits('minutes', MINUTE_MS);
  if (durationMs < DAY_MS) return formatUnits('hours', HOUR_MS);
  return i18n.t('format.duration.days', { count: countUnits(DAY_MS) });
}

/** `2 s ago`. `now` is server time. */
export function formatAge(instant: Instant, now: number): string {
  const ageMs = now - new Date(instant).getTime();
  if (ageMs < SECOND_MS) return i18n.t('format.justNow');
  return i18n.t('format.ago', { duration: formatDuration(ageMs) });
}
