import { z } from '@hono/zod-openapi';
import { createUpdateSchema } from '../../http/update-schema.js';
import { generationModeSchema, stationSchema } from '../stations/schemas.js';
import { levelSettingsSchema, modeStatusSchema } from './status-schemas.js';

const MAX_UNIT_COUNT = 16;

const modeSettingsSchema = z.object({
  mode: generationModeSchema,
  targetKw: z
    .number()
    .min(0)
    .nullish()
    .describe('The target of `coordinated`, or the export limit of `storage_priority`.'),
  unitPriority: z
    .array(z.string())
    .max(MAX_UNIT_COUNT)
    .optional()
    .describe('Unit ids. Units that are left out follow in their current order.'),
  levelSettings: z
    .union([levelSettingsSchema, z.null()])
    .optional()
    .describe('Null restores the defaults.'),
});

export const modeRequestSchema = createUpdateSchema(modeSettingsSchema, stationSchema)
  .describe('Absent fields keep their values.')
  .openapi('ModeRequest');

export const modePreviewSchema = z
  .object({
    status: z.union([modeStatusSchema, z.null()]),
    units: z.array(
      z.object({
        id: z.string(),
        outcome: z.enum(['run', 'stop', 'unchanged']),
        outputKw: z.number().nullable().describe('For `unchanged`, the measured output.'),
      }),
    ),
    storageKw: z.number().nullable().describe('Positive charges. Null when it is not used.'),
  })
  .openapi('ModePreview');

export type ModeRequest = z.infer<typeof modeRequestSchema>;
export type ModePreview = z.infer<typeof modePreviewSchema>;
