import { z } from '@hono/zod-openapi';
import { CONTROL_MODES, STORAGE_STATES, UNIT_STATES } from '../live/live-station.js';
import { modeStatusSchema } from '../modes/status-schemas.js';

const measurementSchema = z.number().nullable();

export const liveUnitSchema = z
  .object({
    id: z.string(),
    state: z.enum(UNIT_STATES).openapi('UnitState'),
    controlMode: z.enum(CONTROL_MODES).nullable(),
    kw: measurementSchema,
    flowM3s: measurementSchema,
    tempC: measurementSchema,
    todayKwh: measurementSchema,
    updatedAt: z.iso.datetime().nullable(),
  })
  .describe('An offline unit keeps its last values.');

export const liveStorageSchema = z.object({
  state: z.enum(STORAGE_STATES).nullable(),
  socPct: measurementSchema,
  powerKw: measurementSchema.describe('Positive while charging.'),
});

export const liveStationSchema = z.object({
  serverTime: z.iso.datetime().describe('When these values were read. Keep the newest.'),
  online: z.boolean(),
  lastSeenAt: z.iso.datetime().nullable(),
  totalKw: measurementSchema.describe('The sum over the units that are online.'),
  todayKwh: measurementSchema,
  localDate: z.iso.date().describe("Today, in the station's time zone."),
  utcOffsetMinutes: z.int(),
  levelM: measurementSchema,
  spillM3s: measurementSchema,
  modeStatus: z.union([modeStatusSchema, z.null()]),
  units: z.array(z.object(liveUnitSchema.shape).openapi('LiveUnit')),
  storage: z.union([z.object(liveStorageSchema.shape).openapi('LiveStorage'), z.null()]),
});

export type LiveStationValues = z.infer<typeof liveStationSchema>;
