import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import { ALARM_METRICS, ALARM_OPERATORS, type AlarmMetric } from '../events/event-codes.js';
import { eventLevelSchema } from '../events/schemas.js';

const MAX_DURATION_S = 24 * 60 * 60;
const UNIT_METRICS: AlarmMetric[] = ['temp', 'kw', 'kwh', 'flow'];

/** What a gateway can report. A threshold outside it would fire never or always. */
const THRESHOLD_RANGES: Record<AlarmMetric, [number, number]> = {
  temp: [-60, 200],
  kw: [-1_000_000, 1_000_000],
  kwh: [0, 24_000_000],
  flow: [0, 10_000],
  level: [-500, 9000],
  soc: [0, 100],
  rain_mm: [0, 500],
};

const conditionFields = {
  metric: z
    .enum(ALARM_METRICS)
    .describe(
      '`kwh` is the energy of the last 24 full hours, and `rain_mm` the rainfall of the last hour.',
    ),
  op: z.enum(ALARM_OPERATORS),
  threshold: z.number(),
  durationS: z.int().min(0).max(MAX_DURATION_S),
  level: eventLevelSchema,
};

export const alarmRuleInputSchema = z
  .object({
    ...conditionFields,
    unitId: z
      .string()
      .nullish()
      .describe(
        'Without it, `temp` applies to each unit, and `kw`, `kwh` and `flow` to their sum.',
      ),
    deadband: z.number().min(0).nullish().describe('By default it depends on `metric`.'),
  })
  .superRefine(({ metric, threshold, unitId }, refinement) => {
    const addIssue = (field: string, message: string) =>
      refinement.addIssue({ code: 'custom', path: [field], message });
    const [min, max] = THRESHOLD_RANGES[metric];
    if (threshold < min || threshold > max) {
      addIssue('threshold', `Must be from ${min} to ${max} for metric ${metric}`);
    }
    if (unitId != null && !UNIT_METRICS.includes(metric)) {
      addIssue('unitId', `Metric ${metric} belongs to the station, not to a unit`);
    }
  })
  .openapi('AlarmRuleInput');

export const alarmRuleSchema = z
  .object({
    id: z.string(),
    stationId: z.string(),
    unitId: z.string().nullable(),
    ...conditionFields,
    deadband: z.number().nullable(),
  })
  .openapi('AlarmRule');

export const alarmRulePageSchema = createPageSchema(alarmRuleSchema).openapi('AlarmRulePage');

export type AlarmRule = z.infer<typeof alarmRuleSchema>;
export type AlarmRuleInput = z.infer<typeof alarmRuleInputSchema>;
