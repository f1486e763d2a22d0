import Joi from 'joi';
import type { AlarmRuleInput } from '../../api/alarmRules';
import { isUnitMetric, type AlarmMetric } from '../../events/metrics';
import { createNumberField } from '../../format/numberField';
import { parseNumberInput } from '../../format/numberInput';

/** The `unitId` of a rule for the whole station. */
export const NO_UNIT = '';

const MAX_DURATION_S = 24 * 60 * 60;

export const THRESHOLD_RANGES: Record<AlarmMetric, { min: number; max: number }> = {
  temp: { min: -60, max: 200 },
  kw: { min: -1_000_000, max: 1_000_000 },
  kwh: { min: 0, max: 24_000_000 },
  flow: { min: 0, max: 10_000 },
  level: { min: -500, max: 9000 },
  soc: { min: 0, max: 100 },
  rain_mm: { min: 0, max: 500 },
};

export interface RuleFormValues extends Pick<AlarmRuleInput, 'metric' | 'op' | 'level'> {
  unitId: string;
  threshold: string;
  durationS: string;
}

export function createFormValues(rule: AlarmRuleInput | undefined): RuleFormValues {
  return {
    metric: rule?.metric ?? 'temp',
    unitId: rule?.unitId ?? NO_UNIT,
    op: rule?.op ?? 'gt',
    threshold: String(rule?.threshold ?? ''),
    durationS: String(rule?.durationS ?? 10),
    level: rule?.level ?? 'warning',
  };
}

export function createRuleSchema(metric: AlarmMetric) {
  return Joi.object({
    threshold: createNumberField(THRESHOLD_RANGES[metric]),
    durationS: createNumberField({ min: 0, max: MAX_DURATION_S, integer: true }),
    unitId: isUnitMetric(metric) ? Joi.string().empty(NO_UNIT) : Joi.any().strip(),
  }).unknown();
}

/** The rule as far as it has been typed, for its sentence. */
export function createRuleDraft(values: RuleFormValues) {
  return {
    ...values,
    threshold: parseNumberInput(values.threshold) ?? undefined,
    durationS: parseNumberInput(values.durationS) ?? 0,
  };
}
