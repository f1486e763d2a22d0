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

/** The start of each interval of `period`, followed by the end of the last, in Unix milliseconds. */
export function listBoundaries(
  { firstDay, endDay }: Period,
  resolution: Exclude<Resolution, 'day'>,
  timeZone: string,
): number[] {
  const end = getDayStart(endDay, timeZone);
  const boundaries = [];
  for (let time = getDayStart(firstDay, timeZone); time < end;) {
    boundaries.push(time);
    time = resolution === '5m' ? time + BUCKET_MS : getLocalHourStart(time + HOUR_MS, timeZone);
  }
  return [...boundaries, end];
}

export function formatDayStart(date: string, timeZone: string): string {
  return formatStationTime(getDayStart(toDayNumber(date), timeZone), timeZone);
}
