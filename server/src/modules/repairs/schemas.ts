import { z } from '@hono/zod-openapi';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { clientIdSchema, noteSchema, requiredNoteSchema } from '../../http/text-schemas.js';
import { readingsAroundSchema } from '../events/readings-schemas.js';
import { eventLevelSchema, eventSchema } from '../events/schemas.js';
import {
  checklistItemCodeSchema,
  orderStatusSchema,
  orderTypeSchema,
  personSchema,
  workReportSchema,
} from '../work-orders/report-schemas.js';
import {
  REQUEST_KINDS,
  REQUEST_OUTCOMES,
  REQUEST_STATUSES,
  TIMELINE_ENTRY_TYPES,
} from './tables.js';

const MAX_PHOTOS_PER_SUBMISSION = 4;

/** Requests and orders are large, so a page defaults to a few screens of them. */
export const servicePageQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(30),
});

const requestKindSchema = z.enum(REQUEST_KINDS).openapi('RepairRequestKind');
const requestStatusSchema = z.enum(REQUEST_STATUSES).openapi('RepairRequestStatus');
const requestOutcomeSchema = z.enum(REQUEST_OUTCOMES).openapi('RepairRequestOutcome');

export const contactSchema = z
  .object({ displayName: z.string(), phone: z.string().nullable(), email: z.string().nullable() })
  .openapi('Contact');

export const requestSchema = z
  .object({
    id: z.string(),
    stationId: z.string(),
    stationName: z.string(),
    stationTimeZone: z.string(),
    utcOffsetMinutes: z.int().describe("The station's offset at `createdAt`."),
    unitId: z.string().nullable(),
    unitName: z.string().nullable(),
    eventId: z.string().nullable(),
    event: z.union([eventSchema, z.null()]),
    kind: requestKindSchema,
    status: requestStatusSchema,
    outcome: z
      .union([requestOutcomeSchema, z.null()])
      .describe(
        'Null until it is closed. A dispatcher closes it as `answered` when it has a diagnosis, otherwise as `dismissed`.',
      ),
    severity: z
      .union([eventLevelSchema, z.null()])
      .describe('Null without an alarm or failed check.'),
    note: z.string(),
    photoKeys: z.array(z.string()),
    diagnosis: z.string().nullable(),
    failedItems: z
      .array(checklistItemCodeSchema)
      .describe('Not empty for a follow-up, which a completed order opened for its failed checks.'),
    createdAt: z.iso.datetime(),
    closedAt: z.iso.datetime().nullable(),
  })
  .openapi('RepairRequest');

const timelineEntrySchema = z
  .object({
    sequence: z.int(),
    type: z.enum(TIMELINE_ENTRY_TYPES).openapi('TimelineEntryType'),
    ts: z.iso.datetime(),
    orderId: z.string().nullable(),
    personName: z
      .string()
      .nullable()
      .describe(
        "The order's technician from `assigned` to `completed`, otherwise who acted. Null for the server or a deleted account.",
      ),
  })
  .openapi('TimelineEntry');

const requestOrderSchema = workReportSchema
  .extend({
    id: z.string(),
    type: orderTypeSchema,
    status: orderStatusSchema,
    technician: z.union([personSchema, z.null()]),
    dueDate: z.iso.date(),
    overdue: z.boolean(),
    followUpRequestId: z.string().nullable(),
  })
  .openapi('RequestOrder');

export const requestDetailSchema = requestSchema
  .extend({
    owner: contactSchema,
    ownerId: z.string(),
    readings: z.union([readingsAroundSchema, z.null()]).describe('Null for a follow-up.'),
    timeline: z.array(timelineEntrySchema).describe('Oldest first.'),
    orders: z
      .array(requestOrderSchema)
      .describe("Oldest first, each with the technician's report."),
  })
  .openapi('RepairRequestDetail');

export const requestPageSchema = createPageSchema(requestSchema).openapi('RepairRequestPage');

export const requestCreationSchema = z
  .object({
    id: clientIdSchema.describe('Chosen by the client. A repeated id changes nothing.'),
    stationId: z.string(),
    unitId: z.string().nullish().describe("Defaults to the alarm's unit."),
    eventId: z.string().nullish(),
    kind: requestKindSchema.optional().describe('Defaults to `repair`.'),
    note: noteSchema.nullish(),
    photoKeys: z.array(clientIdSchema).max(MAX_PHOTOS_PER_SUBMISSION).nullish(),
    occurredAt: z.iso
      .datetime({ offset: true })
      .optional()
      .describe('When the user submitted it. Without an alarm, the readings are copied around it.'),
  })
  .openapi('RepairRequestCreation');

export const requestQuerySchema = servicePageQuerySchema.extend({
  stationId: z.string().optional(),
  eventId: z.string().optional(),
  status: z
    .enum([...REQUEST_STATUSES, 'active'])
    .optional()
    .describe('`active` is `open` or `assigned`.'),
});

export const diagnosisSchema = z
  .object({
    diagnosis: requiredNoteSchema,
    close: z.boolean().optional().describe('The note answers the request, without an order.'),
  })
  .openapi('DiagnosisNote');

export type DiagnosisNote = z.infer<typeof diagnosisSchema>;
export type RepairRequest = z.infer<typeof requestSchema>;
export type RequestCreation = z.infer<typeof requestCreationSchema>;
export type RequestDetail = z.infer<typeof requestDetailSchema>;
export type RequestQuery = z.infer<typeof requestQuerySchema>;
