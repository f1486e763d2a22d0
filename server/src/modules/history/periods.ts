import { DAY_MS, HOUR_MS } from '../../time/durations.js';
import {
  formatStationTime,
  getDayStart,
  getLocalHourStart,
  getWeekday,
  toDate,
  toDayNumber,
} from '../../time/time-zones.js';
import type { Resolution } from '../telemetry/buckets.js';
import { BUCKET_MS } from '../telemetry/limits.js';
import type { TimeZoneSpan } from '../telemetry/telemetry-types.js';
import type { HistoryRange } from './schemas.js';

const DAYS_PER_WEEK = 7;
const DAY_SUFFIXES = Array.from(
  { length: 31 },
  (_, index) => `-${`${index + 1}`.padStart(2, '0')}`,
);

/** Local day numbers. `endDay` is exclusive. */
export interface Period {
  firstDay: number;
  endDay: number;
}

/** The calendar day, week (from Monday), month or year that contains `dayNumber`. */
export function getPeriod(range: HistoryRange, dayNumber: number): Period {
  const date = new Date(dayNumber * DAY_MS);
  const getMonthStart = (monthIndex: number) =>
    Date.UTC(date.getUTCFullYear(), monthIndex) / DAY_MS;
  switch (range) {
    case 'day':
      return { firstDay: dayNumber, endDay: dayNumber + 1 };
    case 'week': {
      const firstDay = dayNumber - getWeekday(toDate(dayNumber)) + 1;
      return { firstDay, endDay: firstDay + DAYS_PER_WEEK };
    }
    case 'month':
      return {
        firstDay: getMonthStart(date.getUTCMonth()),
        endDay: getMonthStart(date.getUTCMonth() + 1),
      };
    case 'year':
      return { firstDay: getMonthStart(0), endDay: getMonthStart(12) };
  }
}

/** Formats one date per month, because a `Date` per day is a large part of a year's request. */
export function listDates({ firstDay, endDay }: Period): string[] {
  const dates: string[] = [];
  while (firstDay + dates.length < endDay) {
    const dayNumber = firstDay + dates.length;
    const month = getPeriod('month', dayNumber);
    const prefix = toDate(dayNumber).slice(0, 7);
    for (let day = dayNumber; day < Math.min(endDay, month.endDay); day++) {
      dates.push(prefix + DAY_SUFFIXES[day - month.firstDay]);
    }
  }
  return dates;
}

/** The intervals of `period` that lie in `span`, which is all of them unless the zone has changed. */
export function listIntervals(
  { firstDay, endDay }: Period,
  resolution: Exclude<Resolution, 'day'>,
  span: TimeZoneSpan,
): TimeZoneSpan[] {
  const { timeZone } = span;
  // A change of time zone splits an hour, but not a 5-minute bucket.
  const alignTime = (time: number) =>
    resolution === '5m' ? Math.ceil(time / BUCKET_MS) * BUCKET_MS : time;
  const lastEnd = Math.min(getDayStart(endDay, timeZone), alignTime(span.end));
  const intervals = [];
  let start = Math.max(getDayStart(firstDay, timeZone), alignTime(span.start));
  while (start < lastEnd) {
    const end =
      resolution === '5m' ? start + BUCKET_MS : getLocalHourStart(start + HOUR_MS, timeZone);
    intervals.push({ timeZone, start, end: Math.min(end, lastEnd) });
    start = end;
  }
  return intervals;
}

export function formatDayStart(date: string, timeZone: string): string {
  return formatStationTime(getDayStart(toDayNumber(date), timeZone), timeZone);
}
