import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import { clientIdSchema } from '../../http/text-schemas.js';
import { GENERATION_MODES } from '../stations/tables.js';
import {
  COMMAND_ACTIONS,
  COMMAND_FAILURE_CODES,
  COMMAND_ORIGINS,
  COMMAND_STATUSES,
  UNIT_ACTIONS,
} from './tables.js';

export const commandSchema = z
  .object({
    id: z.string(),
    stationId: z.string(),
    unitId: z.string().nullable().describe('Null for `set_mode` and `set_storage_power`.'),
    userId: z.string().nullable(),
    userName: z.string().nullable(),
    origin: z.enum(COMMAND_ORIGINS).openapi('CommandOrigin'),
    action: z.enum(COMMAND_ACTIONS).openapi('CommandAction'),
    valuePct: z.number().nullable().describe('The output of `start` and `set_output`.'),
    powerKw: z.number().nullable().describe('For `set_storage_power`; positive charges.'),
    mode: z.enum(GENERATION_MODES).nullable().describe('For `set_mode`.'),
    status: z.enum(COMMAND_STATUSES).openapi('CommandStatus'),
    failureCode: z.enum(COMMAND_FAILURE_CODES).nullable().describe('Why the status is `failed`.'),
    resultCode: z.string().nullable().describe("The gateway's code for `resultText`."),
    resultText: z.string().nullable().describe("The gateway's own text."),
    createdAt: z.iso.datetime(),
    expiresAt: z.iso.datetime(),
    sentAt: z.iso.datetime().nullable(),
    ackedAt: z.iso.datetime().nullable(),
    finishedAt: z.iso.datetime().nullable().describe('When it became done, failed or timeout.'),
  })
  .openapi('Command');

export const commandPageSchema = createPageSchema(commandSchema).openapi('CommandPage');

export const commandRequestSchema = z
  .object({
    id: clientIdSchema.describe(
      'Chosen by the client. A repeated request returns the same command.',
    ),
    action: z.enum(UNIT_ACTIONS).openapi('UnitAction'),
    valuePct: z.number().min(0).max(100).nullish(),
    supersede: z.boolean().nullish().describe("With `stop`: fails the unit's open command first."),
  })
  .refine(({ action, valuePct }) => action !== 'set_output' || valuePct != null, {
    path: ['valuePct'],
    message: 'valuePct is required for action "set_output"',
  })
  .refine(({ action, supersede }) => action === 'stop' || !supersede, {
    path: ['supersede'],
    message: 'supersede is allowed only for action "stop"',
  })
  .openapi('CommandRequest');

export type Command = z.infer<typeof commandSchema>;
export type CommandRequest = z.infer<typeof commandRequestSchema>;
