import { z } from '@hono/zod-openapi';

const bandSchema = z
  .object({ expected: z.number(), lower: z.number(), upper: z.number() })
  .openapi('ForecastBand');

const forecastDaySchema = z
  .object({
    date: z.iso.date(),
    inflowM3s: bandSchema,
    method: z
      .enum(['model', 'persistence'])
      .describe('Persistence repeats the last measured day, where the model did not beat it.'),
    highInflow: z.boolean(),
    kwh: z.union([bandSchema, z.null()]).describe("Today's includes what is already generated."),
  })
  .openapi('WaterForecastDay');

const improvementSchema = z
  .enum([
    'weather',
    'catchment_area',
    'reservoir_area',
    'level_sensor',
    'flow_sensor',
    'spill_sensor',
    'history',
    'calibration',
    'model_skill',
    'recent_readings',
  ])
  .openapi('ForecastImprovement');

export const waterForecastSchema = z
  .object({
    computedAt: z.iso.datetime(),
    levelHistory: z
      .array(z.object({ ts: z.iso.datetime(), levelM: z.number().nullable() }))
      .describe('Hourly means of the last 3 days.'),
    levelTrendMPerHour: z.number().nullable(),
    levelForecast: z
      .array(z.object({ ts: z.iso.datetime(), levelM: bandSchema }))
      .describe('Begins with the present level. Empty without a forecast.'),
    levelLimit: z
      .object({ limit: z.enum(['maximum', 'minimum']), ts: z.iso.datetime() })
      .nullable()
      .describe('When the expected level first reaches a limit.'),
    days: z.array(forecastDaySchema).describe('From today on. Empty without a forecast.'),
    turbineCapacityM3s: z.number().nullable().describe('What the usable units pass at full load.'),
    usableDayCount: z.number().int().nullable().describe('At the last calibration.'),
    requiredDayCount: z.number().int(),
    improvements: z.array(improvementSchema).describe('What the forecast lacks.'),
  })
  .openapi('WaterForecast');

export type ForecastBand = z.infer<typeof bandSchema>;
export type ForecastImprovement = z.infer<typeof improvementSchema>;
export type WaterForecast = z.infer<typeof waterForecastSchema>;
