import { addDays, getInstant, getLocalDate, getWeekday } from '../../time/time-zones.js';
import type { ScheduleRow } from './tables.js';

/** A week, plus a second one for a weekday that a zone skipped when it crossed the date line. */
const MAX_DAY_OFFSET = 14;

/** The first run strictly after `afterMs`. Each local date has one run, whatever daylight saving does. */
export function getNextRunAt(
  { time, days, timeZone }: Pick<ScheduleRow, 'time' | 'days' | 'timeZone'>,
  afterMs: number,
): number {
  const today = getLocalDate(afterMs, timeZone);
  // Daylight saving can move yesterday's run past midnight.
  for (let dayOffset = -1; dayOffset <= MAX_DAY_OFFSET; dayOffset++) {
    const date = addDays(today, dayOffset);
    if (!days.includes(getWeekday(date))) continue;
    const runAt = getInstant(date, time, timeZone);
    if (runAt > afterMs) return runAt;
  }
  throw new Error(`days [${days.join()}] contains no weekday from 1 to 7`);
}

/** `lastRunAt` keeps a system clock that was set back from repeating a run. */
export function planNextRun(
  schedule: Pick<ScheduleRow, 'time' | 'days' | 'timeZone' | 'enabled' | 'lastRunAt'>,
  now: number,
): number | null {
  return schedule.enabled ? getNextRunAt(schedule, Math.max(now, schedule.lastRunAt ?? 0)) : null;
}
