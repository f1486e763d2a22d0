import { describeError, getProblem } from '../../api/errors';
import type { Schedule } from '../../api/schedules';
import { formatQuantity } from '../../format/quantities';
import {
  addCalendarDays,
  formatCalendarDate,
  formatTime,
  getCalendarDate,
  type DateStyle,
  type Zone,
} from '../../format/times';
import { getLanguage, i18n } from '../../i18n/i18n';
import { formatTimeZoneName } from '../stationForm/timeZoneOptions';

export const ALL_DAYS = [1, 2, 3, 4, 5, 6, 7];

const REFERENCE_MONDAY = '2024-01-01';
const DAY_SET_NAMES: Partial<Record<string, 'everyDay' | 'weekdays' | 'weekends'>> = {
  '1234567': 'everyDay',
  '12345': 'weekdays',
  '67': 'weekends',
};

/** Day 1 is Monday. */
export function formatWeekday(day: number, style: DateStyle): string {
  return formatCalendarDate(addCalendarDays(REFERENCE_MONDAY, day - 1), style);
}

/** `Every day`, `Monday` or `Mon, Wed`. `days` is ascending. */
export function formatDays(days: number[]): string {
  const setName = DAY_SET_NAMES[days.join('')];
  if (setName) return i18n.t(`schedules.daySets.${setName}`);
  const style = days.length === 1 ? 'weekday' : 'weekdayShort';
  return days.map(day => formatWeekday(day, style)).join(i18n.t('schedules.daySeparator'));
}

/** `Start Unit 1` or `Set Unit 1 to 80 %`. */
export function formatTask({
  action,
  unitName,
  valuePct,
}: Pick<Schedule, 'action' | 'unitName' | 'valuePct'>): string {
  const taskName = action === 'start' && valuePct !== null ? 'startAtOutput' : action;
  const percent = formatQuantity('percent', valuePct);
  return i18n.t(`schedules.tasks.${taskName}`, { unit: unitName, percent });
}

/** `Today`, `Tomorrow`, `Yesterday` or `Mon 1 Jun`, in `zone`. */
export function formatRunDay(runAt: string, zone: Zone, now: number): string {
  const date = getCalendarDate(runAt, zone);
  const today = getCalendarDate(now, zone);
  if (date === today) return i18n.t('schedules.today');
  if (date === addCalendarDays(today, 1)) return i18n.t('schedules.tomorrow');
  if (date === addCalendarDays(today, -1)) return i18n.t('schedules.yesterday');
  const weekday = formatCalendarDate(date, 'weekdayShort');
  return i18n.t('schedules.weekdayAndDate', { weekday, date: formatCalendarDate(date) });
}

export function formatRunTime(runAt: string, zone: Zone, now: number): string {
  return `${formatRunDay(runAt, zone, now)} ${formatTime(runAt, zone)}`;
}

export function formatRunResult({ status, failureReason }: NonNullable<Schedule['lastResult']>) {
  if (status !== 'failed') return i18n.t(`schedules.results.${status}`);
  return i18n.t(`schedules.failures.${failureReason ?? 'internal_error'}.summary`);
}

export function findNextSchedule(schedules: Schedule[]) {
  return schedules
    .filter((schedule): schedule is Schedule & { nextRunAt: string } => schedule.nextRunAt !== null)
    .sort((left, right) => Date.parse(left.nextRunAt) - Date.parse(right.nextRunAt))
    .at(0);
}

/** Like `describeError`, but a conflict names the other schedule. */
export function describeScheduleError(error: unknown): string {
  const problem = getProblem(error);
  if (problem?.code !== 'schedule_conflict') return describeError(error);
  const other = problem.schedule as Schedule;
  const days = formatDays(problem.sharedDays as number[]);
  return i18n.t('schedules.conflict', { task: formatTask(other), time: other.time, days });
}

export function formatZoneName({ timeZone }: Zone): string {
  return i18n.t('schedules.stationTime', { zone: formatTimeZoneName(getLanguage(), timeZone) });
}
