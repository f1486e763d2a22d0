import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import { clientIdSchema, noteSchema } from '../../http/text-schemas.js';
import { createUpdateSchema } from '../../http/update-schema.js';
import { readingsAroundSchema } from '../events/readings-schemas.js';
import { eventLevelSchema } from '../events/schemas.js';
import { contactSchema, requestSchema, servicePageQuerySchema } from '../repairs/schemas.js';
import {
  orderStatusSchema,
  orderTypeSchema,
  personSchema,
  updateFlagSchema,
  workReportSchema,
} from './report-schemas.js';
import { CANCELLATION_CAUSES } from './tables.js';

const dueDateSchema = z.iso.date().describe('A calendar date at the station. It has no time zone.');

const dueDateInputSchema = dueDateSchema.refine(
  date => date >= '2000-01-01' && date < '2200-01-01',
  'The year must be from 2000 to 2199',
);

const flaggedWorkSchema = workReportSchema
  .extend({ flag: updateFlagSchema, technician: z.union([personSchema, z.null()]) })
  .openapi('FlaggedWork');

export const orderSchema = workReportSchema
  .extend({
    id: z.string(),
    type: orderTypeSchema,
    status: orderStatusSchema,
    severity: z.union([eventLevelSchema, z.null()]),
    stationId: z.string(),
    station: z.object({
      name: z.string(),
      lat: z.number(),
      lon: z.number(),
      timeZone: z.string(),
    }),
    owner: z.union([contactSchema, z.null()]).describe('Null once the order is closed.'),
    unitId: z.string().nullable(),
    unitName: z.string().nullable(),
    requestId: z.string().nullable(),
    request: z
      .union([requestSchema, z.null()])
      .describe('Also null once the station has changed its service organization.'),
    diagnosis: z.string().nullable().describe("The dispatcher's diagnosis or instructions."),
    technicianId: z.string().nullable(),
    technician: z
      .union([personSchema, z.null()])
      .describe('Null after the technician left. An open order then needs reassigning.'),
    dueDate: dueDateSchema,
    overdueAt: z.iso.datetime().describe("The end of `dueDate` in the station's time zone."),
    overdue: z.boolean(),
    createdAt: z.iso.datetime(),
    closedAt: z.iso.datetime().nullable().describe('When it was completed or cancelled.'),
    cancellation: z.object({ cause: z.enum(CANCELLATION_CAUSES), note: z.string() }).nullable(),
    followUpRequestId: z.string().nullable(),
    flaggedWork: z
      .array(flaggedWorkSchema)
      .describe('Work that arrived after a cancellation, or that an earlier technician did.'),
  })
  .openapi('WorkOrder');

export const orderPageSchema = createPageSchema(orderSchema).openapi('WorkOrderPage');

export const orderReadingsSchema = z.object({
  readings: z
    .union([readingsAroundSchema, z.null()])
    .describe('Null without a request, or for a follow-up.'),
});

export const orderQuerySchema = servicePageQuerySchema.extend({
  state: z.enum(['open', 'closed']).optional(),
  stationId: z.string().optional(),
  technicianId: z.string().optional(),
});

export const orderCreationSchema = z
  .object({
    id: clientIdSchema.optional().describe('Makes a retry or a double tap harmless.'),
    stationId: z.string(),
    requestId: z.string().toLowerCase().nullish(),
    unitId: z.string().nullish().describe("Defaults to the request's unit."),
    type: orderTypeSchema,
    technicianId: z.string(),
    dueDate: dueDateInputSchema,
    diagnosis: noteSchema.optional().describe("With a request, it becomes that request's note."),
  })
  .openapi('WorkOrderCreation');

export const orderChangeSchema = createUpdateSchema(
  z.object({
    technicianId: z.string().optional().describe('Another technician starts from `assigned`.'),
    dueDate: dueDateInputSchema.optional(),
    diagnosis: noteSchema.optional(),
  }),
  orderSchema,
).openapi('WorkOrderChange');

export const orderCancellationSchema = z
  .object({ note: noteSchema.optional() })
  .openapi('WorkOrderCancellation');

export const updateReceiptSchema = z
  .object({
    id: z.string(),
    flag: z.union([updateFlagSchema, z.null()]).describe('Null when the update was applied.'),
    order: z.union([orderSchema, z.null()]).describe('Null when it now belongs to someone else.'),
  })
  .openapi('WorkOrderUpdateReceipt');

export type FlaggedWork = z.infer<typeof flaggedWorkSchema>;
export type OrderChange = z.infer<typeof orderChangeSchema>;
export type OrderCreation = z.infer<typeof orderCreationSchema>;
export type OrderQuery = z.infer<typeof orderQuerySchema>;
export type UpdateReceipt = z.infer<typeof updateReceiptSchema>;
export type WorkOrder = z.infer<typeof orderSchema>;
