import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { EVENT_LEVELS, EVENT_SOURCES } from './tables.js';

export const eventLevelSchema = z.enum(EVENT_LEVELS).openapi('EventLevel');

export const eventSchema = z
  .object({
    id: z.string(),
    stationId: z.string(),
    stationName: z.string(),
    timeZone: z.string(),
    utcOffsetMinutes: z.number().describe("The station's offset at `ts`."),
    unitId: z.string().nullable(),
    unitName: z.string().nullable(),
    level: eventLevelSchema,
    source: z.enum(EVENT_SOURCES),
    code: z.string(),
    parameters: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
    text: z.string().describe('Shown when the client has no translation for `code`.'),
    ts: z.iso.datetime(),
    active: z.boolean(),
    clearedAt: z.iso.datetime().nullable(),
    ackBy: z.string().nullable(),
    ackByName: z.string().nullable(),
    ackAt: z.iso.datetime().nullable(),
  })
  .openapi('Event');

export const eventPageSchema = createPageSchema(eventSchema).openapi('EventPage');

export const eventQuerySchema = pageQuerySchema
  .extend({
    level: eventLevelSchema.optional(),
    unitId: z.string().optional(),
    state: z.enum(['active', 'cleared', 'unacknowledged']).optional(),
    order: z
      .enum(['time', 'severity'])
      .default('time')
      .describe('`time` is newest first. `severity` is worst level first, then newest first.'),
  })
  // No index has this order, and only the active events are few enough to sort per request.
  .refine(({ order, state }) => order !== 'severity' || state === 'active', {
    path: ['order'],
    message: 'order=severity requires state=active',
  });

export const alarmSummaryQuerySchema = z.object({
  stationId: z.string().optional().describe('By default, every station that the user can read.'),
});

export const alarmSummarySchema = z
  .object({
    stationCount: z.int(),
    criticalCount: z.int(),
    warningCount: z.int(),
    infoCount: z.int(),
  })
  .openapi('AlarmSummary');

export type AlarmSummary = z.infer<typeof alarmSummarySchema>;
export type Event = z.infer<typeof eventSchema>;
export type EventQuery = z.infer<typeof eventQuerySchema>;
