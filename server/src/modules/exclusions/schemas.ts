import { z } from '@hono/zod-openapi';
import { EXCLUSION_REASONS } from './tables.js';

export const exclusionSchema = z
  .object({
    reason: z.enum(EXCLUSION_REASONS).openapi('ExclusionReason'),
    excludedAt: z.iso.datetime(),
  })
  .describe('Why the generation modes and scheduled starts do not use the unit.')
  .openapi('Exclusion');
