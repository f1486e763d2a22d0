import { z } from '@hono/zod-openapi';
import { WEATHER_CONDITIONS } from './conditions.js';

const conditionsSchema = z.union([
  z.enum(WEATHER_CONDITIONS).openapi('WeatherConditions'),
  z.null(),
]);

const weatherDaySchema = z
  .object({
    stationId: z.string(),
    date: z.iso.date(),
    tempMax: z.number().nullable(),
    tempMin: z.number().nullable(),
    precipMm: z.number().nullable(),
    precipProb: z.number().nullable().describe('0 to 100.'),
    conditions: conditionsSchema,
    heavyRain: z.boolean().describe('At least 50 mm.'),
    fetchedAt: z.iso.datetime(),
  })
  .openapi('WeatherDay');

export const weatherSchema = z
  .object({
    configured: z.boolean().describe('False when the server has no weather source.'),
    fetchedAt: z.iso.datetime().nullable().describe('Null before the first successful fetch.'),
    stale: z.boolean().describe('The values are missing or an hour old, or the last fetch failed.'),
    current: z.object({ tempC: z.number().nullable(), conditions: conditionsSchema }).nullable(),
    rainTodayMm: z.number().nullable().describe("From the station's own rain gauge."),
    days: z.array(weatherDaySchema).describe("From the station's today on."),
  })
  .openapi('Weather');

export type Weather = z.infer<typeof weatherSchema>;
