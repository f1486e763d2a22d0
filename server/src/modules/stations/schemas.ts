import { z } from '@hono/zod-openapi';
import { createPageSchema } from '../../http/pagination.js';
import { eventLevelSchema } from '../events/schemas.js';
import { exclusionSchema } from '../exclusions/schemas.js';
import { lockoutSchema } from '../lockouts/schemas.js';
import { levelSettingsSchema } from '../modes/status-schemas.js';
import { liveStationSchema, liveStorageSchema, liveUnitSchema } from './live-schemas.js';
import { GENERATION_MODES } from './tables.js';

export const generationModeSchema = z.enum(GENERATION_MODES).openapi('GenerationMode');

const unitSchema = liveUnitSchema
  .extend({
    stationId: z.string(),
    key: z.string(),
    name: z.string(),
    ratedKw: z.number(),
    minKw: z.number(),
    lastOutputPct: z.number().nullable().describe('What Start uses; null means rated power.'),
    exclusion: z.union([exclusionSchema, z.null()]),
    lockouts: z
      .array(lockoutSchema)
      .describe('Oldest first. Any lock refuses Start and Set Output.'),
  })
  .openapi('Unit');

const storageSystemSchema = liveStorageSchema
  .extend({
    id: z.string(),
    stationId: z.string(),
    capacityKwh: z.number(),
    maxChargeKw: z.number(),
    maxDischargeKw: z.number(),
  })
  .openapi('StorageSystem');

export const stationSchema = liveStationSchema
  .extend({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    gatewaySerial: z.string().nullable().describe('Null after the gateway was released.'),
    lat: z.number(),
    lon: z.number(),
    timeZone: z.string(),
    ratedKw: z.number(),
    levelMin: z.number(),
    levelMax: z.number(),
    netHeadM: z.number().nullable(),
    catchmentAreaKm2: z.number().nullable(),
    reservoirAreaM2: z.number().nullable(),
    mode: generationModeSchema,
    targetKw: z.number().nullable(),
    unitPriority: z.array(z.string()),
    levelSettings: levelSettingsSchema,
    serviceOrganizationId: z.string().nullable(),
    serviceOrganizationName: z.string().nullable(),
    worstAlarmLevel: z.union([eventLevelSchema, z.null()]),
    recentOutputKw: z
      .array(z.number().nullable())
      .describe('Mean output in each of the last 24 hours, oldest first.'),
    createdAt: z.iso.datetime(),
    units: z.array(unitSchema),
    storage: z.union([storageSystemSchema, z.null()]),
  })
  .openapi('Station');

export const stationPageSchema = createPageSchema(stationSchema).openapi('StationPage');

export const discoverySchema = z
  .object({
    gatewaySerial: z.string(),
    units: z.array(z.object({ key: z.string(), name: z.string(), ratedKw: z.number() })),
    storage: z.object({ capacityKwh: z.number() }).nullable(),
  })
  .openapi('Discovery');

const dailyGenerationSchema = z
  .object({
    date: z.iso.date(),
    kwh: z.number().nullable().describe('Null for a day without readings.'),
    complete: z.boolean(),
  })
  .openapi('DailyGeneration');

export const dailyGenerationPageSchema =
  createPageSchema(dailyGenerationSchema).openapi('DailyGenerationPage');

export const timeZoneLookupSchema = z.object({ timeZone: z.string() }).openapi('TimeZoneLookup');

export type Station = z.infer<typeof stationSchema>;
export type Discovery = z.infer<typeof discoverySchema>;
export type DailyGeneration = z.infer<typeof dailyGenerationSchema>;
