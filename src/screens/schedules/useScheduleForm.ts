import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm } from 'react-hook-form';
import type { Schedule, ScheduleInput } from '../../api/schedules';
import type { Unit } from '../../api/types';
import { i18n } from '../../i18n/i18n';
import { parseOutput } from '../unit/outputInput';
import { ALL_DAYS } from './scheduleDisplay';

export type ScheduleFormValues = Omit<ScheduleInput, 'valuePct'> & { output: string };

const DEFAULT_TIME = '06:00';
const DEFAULT_OUTPUT_PCT = 100;

function createScheduleSchema(units: Unit[]) {
  const outputSchema = Joi.any().custom((text: string, helpers) => {
    const { unitId } = helpers.state.ancestors[0] as ScheduleFormValues;
    const unit = units.find(({ id }) => id === unitId);
    const error = unit && parseOutput(text, unit).error;
    return error ? helpers.message({ custom: error }) : text;
  });
  return Joi.object<ScheduleFormValues>({
    unitId: Joi.any().custom((unitId: string, helpers) =>
      units.some(({ id }) => id === unitId)
        ? unitId
        : helpers.message({ custom: i18n.t('schedules.form.unitRequired') }),
    ),
    action: Joi.string(),
    output: Joi.when('action', { is: 'set_output', then: outputSchema }),
    time: Joi.string(),
    days: Joi.array().min(1).message(i18n.t('schedules.form.daysRequired')),
    enabled: Joi.boolean(),
  });
}

export function useScheduleForm(units: Unit[], schedule: Schedule | undefined) {
  return useForm<ScheduleFormValues>({
    defaultValues: {
      unitId: schedule?.unitId ?? units[0]?.id ?? '',
      action: schedule?.action ?? 'start',
      output: String(schedule?.valuePct ?? DEFAULT_OUTPUT_PCT),
      time: schedule?.time ?? DEFAULT_TIME,
      days: schedule?.days ?? ALL_DAYS,
      enabled: schedule?.enabled ?? true,
    },
    resolver: joiResolver(createScheduleSchema(units)),
  });
}

/** The editor has no output for `start`, so one that was set through the API is kept. */
export function toScheduleInput(
  { output, ...values }: ScheduleFormValues,
  unit: Unit,
  schedule: Schedule | undefined,
): ScheduleInput {
  const keptPct = values.action === schedule?.action ? schedule.valuePct : null;
  const valuePct = values.action === 'set_output' ? parseOutput(output, unit).outputPct : keptPct;
  return { ...values, valuePct };
}
