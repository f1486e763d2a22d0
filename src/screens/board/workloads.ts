import type { Workload } from '../../api/dispatch';
import { joinLabels } from '../../format/joinLabels';
import { formatCalendarDate } from '../../format/times';
import { i18n } from '../../i18n/i18n';

export const MAX_INLINE_OPTION_COUNT = 3;

export function describeWorkload({ openOrderCount, overdueOrderCount, nextDueDate }: Workload) {
  if (openOrderCount === 0) return i18n.t('board.workload.none');
  return joinLabels(
    i18n.t('board.workload.open', { count: openOrderCount }),
    overdueOrderCount > 0
      ? i18n.t('board.summary.overdue', { count: overdueOrderCount })
      : nextDueDate && i18n.t('board.workload.nextDue', { date: formatCalendarDate(nextDueDate) }),
  );
}

export function listTechnicianOptions(workloads: readonly Workload[]) {
  return workloads.map(workload => ({
    value: workload.id,
    label: workload.displayName,
    description: describeWorkload(workload),
  }));
}

export function sortByWorkload(workloads: readonly Workload[]): Workload[] {
  return [...workloads].sort(
    (a, b) => a.openOrderCount - b.openOrderCount || a.overdueOrderCount - b.overdueOrderCount,
  );
}

/** The first options. A selected option from further down replaces the last of them. */
export function listInlineOptions<Option extends { value: string }>(
  options: Option[],
  selectedValue: string,
) {
  const selectedIndex = options.findIndex(option => option.value === selectedValue);
  const lastIndex = Math.max(selectedIndex, MAX_INLINE_OPTION_COUNT - 1);
  return options.filter((_, index) => index < MAX_INLINE_OPTION_COUNT - 1 || index === lastIndex);
}
