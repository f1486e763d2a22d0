import Joi from 'joi';
import type { Workload } from '../../api/dispatch';
import type { RepairRequest } from '../../api/repairRequests';
import type { Schemas } from '../../api/types';
import { joinLabels } from '../../format/joinLabels';
import { createNoteField } from '../../format/noteField';
import { addCalendarDays, formatCalendarDate } from '../../format/times';
import { i18n } from '../../i18n/i18n';

const DAYS_UNTIL_DUE = { critical: 0, warning: 1, routine: 7 };
export const MAX_INLINE_OPTION_COUNT = 3;

export interface AssignmentValues {
  technicianId: string;
  dueDate: string;
  diagnosis: string;
}

export interface OrderValues extends AssignmentValues {
  type: Schemas['WorkOrderType'];
  unitId: string | null;
}

export function createAssignmentSchema() {
  return Joi.object({
    technicianId: Joi.string().messages({ 'string.empty': i18n.t('board.form.chooseTechnician') }),
    diagnosis: createNoteField(),
  }).unknown();
}

/** `today` is the station's date. A critical request is due today, any other tomorrow. */
export function createOrderValues(today: string, request?: RepairRequest): OrderValues {
  const requestUrgency = request?.severity === 'critical' ? 'critical' : 'warning';
  return {
    type: request ? 'repair' : 'patrol',
    unitId: request?.unitId ?? null,
    technicianId: '',
    dueDate: addCalendarDays(today, DAYS_UNTIL_DUE[request ? requestUrgency : 'routine']),
    diagnosis: request?.diagnosis ?? '',
  };
}

/** Omits unchanged values, so that they do not overwrite another dispatcher's change. */
export function selectChangedValues(initial: AssignmentValues, values: AssignmentValues) {
  const names = ['technicianId', 'dueDate', 'diagnosis'] as const;
  const changes: Partial<AssignmentValues> = {};
  for (const name of names) {
    if (values[name] !== initial[name]) changes[name] = values[name];
  }
  return changes;
}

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
