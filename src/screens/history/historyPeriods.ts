import type { HistoryRange } from '../../api/history';
import { addCalendarDays, formatCalendarDate } from '../../format/times';
import { i18n } from '../../i18n/i18n';

/** Days to add to a period's first date to reach a date in the next period. */
const MAX_DAY_COUNTS = { day: 1, week: 7, month: 31, year: 366 };

/** The first date of the day, week (from Monday), month or year that contains `date`. */
export function getPeriodStart(range: HistoryRange, date: string): string {
  switch (range) {
    case 'day':
      return date;
    case 'week':
      return addCalendarDays(date, 1 - (new Date(date).getUTCDay() || 7));
    case 'month':
      return `${date.slice(0, 7)}-01`;
    case 'year':
      return `${date.slice(0, 4)}-01-01`;
  }
}

export function getAdjacentPeriodStart(range: HistoryRange, start: string, step: 1 | -1): string {
  return getPeriodStart(range, addCalendarDays(start, step === 1 ? MAX_DAY_COUNTS[range] : -1));
}

export function formatPeriod(range: HistoryRange, start: string, today: string): string {
  const style = start.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';
  switch (range) {
    case 'day':
      if (start === today) return i18n.t('history.today');
      return `${formatCalendarDate(start, 'weekdayShort')} ${formatCalendarDate(start, style)}`;
    case 'week':
      return i18n.t('history.dateSpan', {
        from: formatCalendarDate(start),
        to: formatCalendarDate(addCalendarDays(start, 6), style),
      });
    case 'month':
      return formatCalendarDate(start, 'monthYear');
    case 'year':
      return formatCalendarDate(start, 'year');
  }
}
