import { z } from '@hono/zod-openapi';

export const temperatureStatusSchema = z
  .object({
    state: z.enum(['learning', 'normal', 'above_normal', 'sensor_fault']),
    learnedHours: z.int().describe('Running hours in the normal that is being learned or in use.'),
    requiredHours: z.int(),
    relearning: z.boolean().describe('A new normal is being learned, and the old one is in use.'),
    normalTempC: z.number().nullable().describe('At the present load; null while stopped.'),
    excessC: z.number().describe('The smoothed temperature above normal.'),
    warmSince: z.iso.datetime().nullable(),
  })
  .openapi('TemperatureStatus');

export type TemperatureStatus = z.infer<typeof temperatureStatusSchema>;
