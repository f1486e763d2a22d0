import type { History, HistoryMetric, HistorySeries } from '../../api/history';
import { getFiniteValues } from '../../components/charts/scales';
import type { IconName } from '../../components/Icon';
import { METRICS } from '../../events/metrics';
import { formatNumber, formatQuantity } from '../../format/quantities';
import { formatCalendarDate } from '../../format/times';
import { i18n } from '../../i18n/i18n';

const MAX_NAMED_DATE_COUNT = 3;

export const isGenerationMetric = (metric: HistoryMetric) => ['kwh', 'kw', 'flow'].includes(metric);

export function formatUnitName({ name, retired }: History['availableUnits'][number]): string {
  return retired ? i18n.t('history.retiredUnit', { name }) : name;
}

export function findExtreme(series: HistorySeries, edge: 'min' | 'max'): number | null {
  const values = getFiniteValues(series.band?.[edge] ?? series.values);
  return values.length === 0 ? null : Math[edge](...values);
}

/** Null when the previous period cannot be compared. */
export function describeChange(
  history: History,
): { icon: IconName; amount: string; reference: string } | null {
  const change = measureChange(history);
  if (change === null) return null;
  const reference = describePreviousPeriod(history);
  if (!/[1-9]/.test(change.text)) {
    return { icon: 'equals', amount: i18n.t('history.change.level'), reference };
  }
  const direction = change.value > 0 ? 'up' : 'down';
  const amount = i18n.t(`history.change.${direction}`, { amount: change.text });
  return { icon: `arrow-${direction}`, amount, reference };
}

/** A percentage means nothing for a level or a temperature, and does not exist after a zero. */
function measureChange({ metric, series, previous }: History) {
  if (series.value === null || previous.value === null) return null;
  if (isGenerationMetric(metric) && previous.changePct !== null) {
    const value = previous.changePct;
    return { value, text: formatQuantity('percent', Math.abs(value)) };
  }
  const value = series.value - previous.value;
  const text =
    metric === 'soc'
      ? i18n.t('history.change.points', { value: formatNumber(Math.abs(value), 1) })
      : formatQuantity(METRICS[metric].kind, Math.abs(value));
  return { value, text };
}

function describePreviousPeriod({ range, previous: { from, partial } }: History): string {
  if (range === 'day') return i18n.t(`history.change.${partial ? 'partialDay' : 'day'}`);
  if (range === 'week') return i18n.t(`history.change.${partial ? 'partialWeek' : 'week'}`);
  const period = formatCalendarDate(from, range);
  return i18n.t(`history.change.${partial ? 'partial' : 'whole'}`, { period });
}

export function describeIncompleteDays(history: History, hasOutlines: boolean): string | null {
  const { range, incompleteDates: dates } = history;
  if (dates.length === 0) return null;
  if (range === 'day') return i18n.t('history.chart.missingInDay');
  const days =
    dates.length > MAX_NAMED_DATE_COUNT
      ? i18n.t('history.chart.dayCount', { count: dates.length })
      : dates.map(date => formatCalendarDate(date)).join(', ');
  return i18n.t(`history.chart.${hasOutlines ? 'outlined' : 'missing'}`, { days });
}

export function formatRunningHours(hours: number | null): string {
  return formatNumber(hours, hours !== null && hours < 100 ? 1 : 0);
}

/** Readings are not missing before a station exists. Imported history may predate `createdDate`. */
export function excludeDaysBeforeStart(history: History, createdDate: string): History {
  const firstReadingTime = history.times[history.series.values.findIndex(value => value !== null)];
  const firstReadingDate = firstReadingTime?.slice(0, 10) ?? createdDate;
  const incompleteDates = history.incompleteDates.filter(
    date => date >= createdDate || date >= firstReadingDate,
  );
  return { ...history, incompleteDates };
}
