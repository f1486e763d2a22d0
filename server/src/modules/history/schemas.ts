import { z } from '@hono/zod-openapi';

const HISTORY_METRICS = ['kwh', 'kw', 'flow', 'temp', 'level', 'rain_mm', 'soc'] as const;
const HISTORY_RANGES = ['day', 'week', 'month', 'year'] as const;

export const historyQuerySchema = z.object({
  metric: z.enum(HISTORY_METRICS),
  range: z.enum(HISTORY_RANGES),
  date: z.iso
    .date()
    .refine(date => date.startsWith('2'), 'The year must be from 2000 to 2999')
    .optional()
    .describe('Any date of the period, in station time. The default is today.'),
  unitIds: z
    .union([z.string(), z.array(z.string())])
    .optional()
    .describe('Repeated or comma-separated. The default is all units.'),
});

const measurementSchema = z.number().nullable();
const measurementsSchema = z.array(measurementSchema);

const seriesSchema = z
  .object({
    values: measurementsSchema.describe('For each of `times`: a total (kwh, rain_mm) or a mean.'),
    band: z
      .object({ min: measurementsSchema, max: measurementsSchema })
      .nullable()
      .describe('Null for a total, and for a sum of units whose extremes are not stored.'),
    value: measurementSchema.describe('The total or mean of the whole period.'),
  })
  .openapi('HistorySeries');

const unitSchema = z.object({ id: z.string(), name: z.string(), retired: z.boolean() });

const totalsSchema = z.object({
  kwh: measurementSchema,
  waterM3: measurementSchema,
  runningHours: measurementSchema,
  efficiencyPct: measurementSchema.describe('Null without `netHeadM` or flow readings.'),
  waterUseM3PerKwh: measurementSchema,
});

const comparisonSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  value: measurementSchema.describe('Null when readings cover under 90 % of the compared time.'),
  changePct: measurementSchema,
  partial: z.boolean().describe('The period is running, so the same part of both is compared.'),
});

export const historySchema = z
  .object({
    metric: z.enum(HISTORY_METRICS),
    range: z.enum(HISTORY_RANGES),
    from: z.iso.date(),
    to: z.iso.date(),
    resolution: z.enum(['5m', 'hour', 'day']),
    times: z
      .array(z.string())
      .describe('Interval starts: dates for days, else station times with their UTC offset.'),
    series: seriesSchema.describe('The station, or the chosen units together.'),
    units: z
      .array(unitSchema.extend({ series: seriesSchema, totals: totalsSchema }))
      .describe('The chosen units. Empty for level, rain_mm and soc.'),
    availableUnits: z.array(unitSchema).describe('A retired unit is listed where it has data.'),
    totals: totalsSchema,
    previous: comparisonSchema,
    incompleteDates: z.array(z.iso.date()),
  })
  .openapi('History');

export type HistoryQuery = z.infer<typeof historyQuerySchema>;
export type HistoryMetric = HistoryQuery['metric'];
export type HistoryRange = HistoryQuery['range'];
export type History = z.infer<typeof historySchema>;
export type HistorySeries = z.infer<typeof seriesSchema>;
export type HistoryTotals = z.infer<typeof totalsSchema>;
