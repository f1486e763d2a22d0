import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import { timeOfDaySchema } from '../../http/text-schemas.js';
import { createUpdateSchema } from '../../http/update-schema.js';
import { UNIT_ACTIONS } from '../commands/tables.js';
import { RUN_FAILURE_REASONS, RUN_STATUSES } from './tables.js';

const MAX_DAY_LIST_LENGTH = 50;

const runResultSchema = z
  .object({
    status: z.enum(RUN_STATUSES),
    failureReason: z.enum(RUN_FAILURE_REASONS).nullable(),
    commandId: z.string().nullable(),
  })
  .openapi('ScheduleRunResult');

export const scheduleSchema = z
  .object({
    id: z.string(),
    stationId: z.string(),
    unitId: z.string(),
    unitName: z.string(),
    action: z.enum(UNIT_ACTIONS),
    valuePct: z.number().nullable(),
    time: z.string().describe("`HH:mm` in the station's time zone."),
    days: z.array(z.int()).describe('Ascending. 1 is Monday.'),
    enabled: z.boolean(),
    nextRunAt: z.iso.datetime().nullable(),
    lastRunAt: z.iso.datetime().nullable().describe('When the last run was due.'),
    lastResult: z.union([runResultSchema, z.null()]),
  })
  .openapi('Schedule');

export const schedulePageSchema = createPageSchema(scheduleSchema).openapi('SchedulePage');

const settingsSchema = z.object({
  action: z.enum(UNIT_ACTIONS),
  valuePct: z
    .number()
    .min(0)
    .max(100)
    .nullish()
    .describe('Required for `set_output`, optional for `start`, ignored for `stop`.'),
  time: timeOfDaySchema,
  days: z
    .array(z.int().min(1).max(7))
    .min(1)
    .max(MAX_DAY_LIST_LENGTH)
    .overwrite(days => [...new Set(days)].sort((left, right) => left - right)),
  enabled: z.boolean(),
});

export const scheduleCreationSchema = settingsSchema
  .extend({ enabled: z.boolean().default(true) })
  .openapi('ScheduleCreation');

export const scheduleUpdateSchema = createUpdateSchema(
  settingsSchema.extend({ unitId: z.string().describe('A unit of the same station.') }).partial(),
  scheduleSchema,
).openapi('ScheduleUpdate');

export type Schedule = z.infer<typeof scheduleSchema>;
export type ScheduleCreation = z.infer<typeof scheduleCreationSchema>;
export type ScheduleUpdate = z.infer<typeof scheduleUpdateSchema>;
