import Joi from 'joi';
import type { RepairRequest } from '../../api/repairRequests';
import type { Schemas } from '../../api/types';
import { createNoteField } from '../../format/noteField';
import { addCalendarDays } from '../../format/times';
import { i18n } from '../../i18n/i18n';

const DAYS_UNTIL_DUE = { critical: 0, warning: 1, routine: 7 };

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
