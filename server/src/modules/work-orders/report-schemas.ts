import { z } from '@hono/zod-openapi';
import { clientIdSchema, noteSchema } from '../../http/text-schemas.js';
import { CHECKLIST_ITEM_CODES, ORDER_TYPES, SITE_READING_CODES } from './checklists.js';

export const ORDER_STATUSES = [
  'assigned',
  'en_route',
  'on_site',
  'completed',
  'cancelled',
] as const;
export const UPDATE_FLAGS = ['cancelled', 'reassigned'] as const;

export const orderTypeSchema = z.enum(ORDER_TYPES).openapi('WorkOrderType');
export const orderStatusSchema = z.enum(ORDER_STATUSES).openapi('WorkOrderStatus');
export const checklistItemCodeSchema = z.enum(CHECKLIST_ITEM_CODES).openapi('ChecklistItemCode');
export const updateFlagSchema = z
  .enum(UPDATE_FLAGS)
  .describe('What happened to the order, so that this work does not count towards it.')
  .openapi('WorkOrderUpdateFlag');

const siteReadingCodeSchema = z.enum(SITE_READING_CODES).openapi('SiteReadingCode');

export const personSchema = z.object({ id: z.string(), displayName: z.string() }).openapi('Person');

/** What a technician records for an order. */
export const workReportSchema = z.object({
  tripStartedAt: z.iso.datetime().nullable(),
  arrivedAt: z.iso.datetime().nullable(),
  arriveLat: z.number().nullable(),
  arriveLon: z.number().nullable(),
  arriveAccuracyM: z.number().nullable(),
  checklist: z.array(
    z
      .object({
        item: checklistItemCodeSchema,
        ok: z.boolean().nullable().describe('Null while unanswered.'),
      })
      .openapi('ChecklistEntry'),
  ),
  readings: z.array(
    z.object({ code: siteReadingCodeSchema, value: z.number() }).openapi('SiteReading'),
  ),
  photoKeys: z.array(z.string()),
  notes: z.string(),
  completedAt: z.iso.datetime().nullable(),
});

const updateSchema = z.object({
  id: clientIdSchema.describe('Chosen by the client. A repeated id changes nothing.'),
  occurredAt: z.iso
    .datetime({ offset: true })
    .describe(
      "When the technician did it. Clamped to the time between the order's creation and now.",
    ),
});

export const orderUpdateSchema = z
  .discriminatedUnion('type', [
    updateSchema.extend({ type: z.literal('start_trip') }),
    updateSchema.extend({
      type: z.literal('arrive'),
      location: z
        .object({
          lat: z.number().min(-90).max(90),
          lon: z.number().min(-180).max(180),
          accuracyM: z.number().min(0).nullish(),
        })
        .nullish(),
    }),
    updateSchema.extend({
      type: z.literal('checklist'),
      item: checklistItemCodeSchema,
      ok: z.boolean().nullable(),
    }),
    updateSchema.extend({
      type: z.literal('reading'),
      code: siteReadingCodeSchema,
      value: z.number().nullable().describe('Null removes the reading.'),
    }),
    updateSchema.extend({ type: z.literal('add_photo'), photoKey: clientIdSchema }),
    updateSchema.extend({ type: z.literal('remove_photo'), photoKey: clientIdSchema }),
    updateSchema.extend({ type: z.literal('note'), notes: noteSchema }),
    updateSchema.extend({ type: z.literal('complete'), notes: noteSchema.optional() }),
  ])
  .openapi('WorkOrderUpdate');

export type OrderStatus = z.infer<typeof orderStatusSchema>;
export type OrderUpdate = z.infer<typeof orderUpdateSchema>;
export type UpdateFlag = z.infer<typeof updateFlagSchema>;
export type WorkReport = z.infer<typeof workReportSchema>;
