import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import { eventLevelSchema } from '../events/schemas.js';
import { requestSchema, servicePageQuerySchema } from '../repairs/schemas.js';
import { orderStatusSchema, orderTypeSchema, personSchema } from '../work-orders/report-schemas.js';

const boardOrderSchema = z
  .object({
    id: z.string(),
    type: orderTypeSchema,
    status: orderStatusSchema,
    technician: z.union([personSchema, z.null()]).describe('Null when it needs reassigning.'),
    dueDate: z.iso.date(),
    overdue: z.boolean(),
  })
  .openapi('BoardOrder');

const boardItemSchema = z
  .object({
    id: z.string().describe("The order's id, or the request's when `order` is null."),
    stationId: z.string(),
    stationName: z.string(),
    stationTimeZone: z.string(),
    unitName: z.string().nullable(),
    severity: z.union([eventLevelSchema, z.null()]),
    createdAt: z.iso.datetime(),
    request: z.union([requestSchema, z.null()]).describe('Null for an order without a request.'),
    order: z
      .union([boardOrderSchema, z.null()])
      .describe('Null for a request that awaits an order.'),
  })
  .openapi('BoardItem');

const boardCountsSchema = z
  .object({
    requests: z.int().describe('Requests that await an order or an answer.'),
    orders: z.int(),
    overdue: z.int(),
    critical: z.int(),
    unassigned: z.int().describe('Open orders whose technician has left.'),
  })
  .describe('For the whole board, whatever the filters.')
  .openapi('BoardCounts');

export const boardSchema = createPageSchema(boardItemSchema)
  .extend({ counts: boardCountsSchema })
  .openapi('DispatchBoard');

export const boardQuerySchema = servicePageQuerySchema.extend({
  filter: z.enum(['requests', 'orders', 'overdue', 'critical', 'unassigned']).optional(),
  stationId: z.string().optional(),
  technicianId: z.string().optional(),
  sort: z.enum(['oldest', 'newest']).default('oldest'),
});

const workloadSchema = personSchema
  .extend({
    phone: z.string().nullable(),
    openOrderCount: z.int(),
    overdueOrderCount: z.int(),
    nextDueDate: z.iso.date().nullable(),
  })
  .openapi('TechnicianWorkload');

export const workloadPageSchema =
  createPageSchema(workloadSchema).openapi('TechnicianWorkloadPage');

export type Board = z.infer<typeof boardSchema>;
export type BoardCounts = z.infer<typeof boardCountsSchema>;
export type BoardItem = z.infer<typeof boardItemSchema>;
export type BoardQuery = z.infer<typeof boardQuerySchema>;
export type Workload = z.infer<typeof workloadSchema>;
