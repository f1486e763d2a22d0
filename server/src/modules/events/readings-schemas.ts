import { z } from '@hono/zod-openapi';

const readingSeriesSchema = z
  .object({
    metric: z.enum(['temp', 'kw', 'flow', 'level', 'soc']),
    unitId: z.string().nullable().describe('Null for a value of the whole station.'),
    unitName: z.string().nullable(),
    values: z.array(z.number().nullable()).describe('One for each entry of `times`.'),
  })
  .openapi('ReadingSeries');

export const readingsAroundSchema = z
  .object({
    ts: z.iso.datetime(),
    maxGapS: z.number().describe('Readings are missing between two times that are further apart.'),
    times: z.array(z.iso.datetime()),
    series: z.array(readingSeriesSchema),
  })
  .openapi('ReadingsAround');

export type ReadingSeries = z.infer<typeof readingSeriesSchema>;
export type ReadingsAround = z.infer<typeof readingsAroundSchema>;
