import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.js';
import { createNameSchema, timeZoneSchema } from '../../http/text-schemas.js';
import { createUpdateSchema } from '../../http/update-schema.js';
import { gatewaySerialSchema } from '../gateways/serial-schemas.js';
import { stationSchema } from './schemas.js';

const MAX_NAME_LENGTH = 40;

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const levelSchema = z.number().min(-500).max(9000);

const stationSettingsSchema = z.object({
  name: createNameSchema(MAX_NAME_LENGTH),
  gatewaySerial: gatewaySerialSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  timeZone: timeZoneSchema
    .optional()
    .describe('On creation, defaults to the zone at `lat` and `lon`.'),
  ratedKw: z.number().positive().max(1_000_000),
  levelMin: levelSchema,
  levelMax: levelSchema,
  netHeadM: z.number().positive().max(2000).nullable().optional(),
  catchmentAreaKm2: z.number().positive().max(1_000_000).nullable().optional(),
  reservoirAreaM2: z.number().positive().max(10_000_000_000).nullable().optional(),
});

export const stationCreationSchema = stationSettingsSchema.openapi('StationCreation');

export const stationUpdateSchema = createUpdateSchema(
  stationSettingsSchema.partial(),
  stationSchema,
)
  .describe('Absent fields keep their values. A new `gatewaySerial` replaces the gateway.')
  .openapi('StationUpdate');

export const stationDeletionSchema = z.object({
  name: z.string().max(500).describe("The station's name, typed back as confirmation."),
});

export const discoveryRequestSchema = z.object({ gatewaySerial: gatewaySerialSchema });

export const serviceCodeSchema = z.object({ serviceCode: z.string().trim().min(1).max(100) });

export const stationQuerySchema = pageQuerySchema.extend({
  search: z.string().max(100).optional().describe('Part of a name, or a whole gateway serial.'),
});

export const dateRangeSchema = z.object({ from: z.iso.date(), to: z.iso.date() });

/** Unlike `z.coerce`, refuses an empty parameter instead of reading it as 0. */
function parseQueryNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export const coordinatesQuerySchema = z.object({
  lat: z.preprocess(parseQueryNumber, latitudeSchema),
  lon: z.preprocess(parseQueryNumber, longitudeSchema),
});

export type StationCreation = z.infer<typeof stationCreationSchema>;
export type StationUpdate = z.infer<typeof stationUpdateSchema>;
export type StationQuery = z.infer<typeof stationQuerySchema>;
export type DateRange = z.infer<typeof dateRangeSchema>;
