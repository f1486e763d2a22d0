// Version 1 of the gateway protocol, shared by the server and the on-site gateway program.
import { z } from 'zod';

export const PROTOCOL_VERSION = 1;
export const GATEWAY_PATH = '/gateway';
/** The close reason is the time in milliseconds over which the gateways spread their reconnects. */
export const SERVICE_RESTART_CLOSE_CODE = 1012;
export const MAX_MESSAGE_BYTES = 1024 * 1024;
export const MAX_BACKFILL_BYTES = 512 * 1024;
export const MAX_BACKFILL_FRAMES = 500;
export const MAX_UNIT_COUNT = 16;
const MAX_TEXT_LENGTH = 1000;
export const PAIRING_WINDOW_MS = 30 * 60 * 1000;

export const MAX_POWER_KW = 1_000_000;

const idSchema = z.string().min(1).max(100);
const unitKeySchema = z.string().min(1).max(64);
const timeSchema = z.number().overwrite(Math.round);
const sequenceSchema = z.int().positive();
const powerLimitSchema = z.number().min(0).max(MAX_POWER_KW);
const textSchema = z.string().overwrite(text => text.slice(0, MAX_TEXT_LENGTH));

/** An absent, mistyped or out-of-range value parses as null, so it never discards its frame. */
function defineMeasurement(min: number, max: number) {
  return z.number().min(min).max(max).nullable().default(null).catch(null);
}

function defineStatus<const Values extends readonly string[]>(values: Values) {
  return z.enum(values).nullable().default(null).catch(null);
}

const unitFrameSchema = z.object({
  key: unitKeySchema,
  state: defineStatus(['stopped', 'starting', 'running', 'stopping', 'fault', 'offline']),
  controlMode: defineStatus(['remote', 'local']),
  kw: defineMeasurement(-MAX_POWER_KW, MAX_POWER_KW),
  energyKwh: defineMeasurement(0, 1e12),
  flowM3s: defineMeasurement(0, 10_000),
  tempC: defineMeasurement(-60, 200),
});

const storageFrameSchema = z.object({
  socPct: defineMeasurement(0, 100),
  powerKw: defineMeasurement(-MAX_POWER_KW, MAX_POWER_KW),
  state: defineStatus(['idle', 'charging', 'discharging', 'fault']),
});

export const plantValuesSchema = z.object({
  units: z
    .array(unitFrameSchema)
    .max(MAX_UNIT_COUNT)
    .default(() => []),
  levelM: defineMeasurement(-500, 9000),
  rainTotalMm: defineMeasurement(0, 1e9),
  spillM3s: defineMeasurement(0, 100_000),
  storage: storageFrameSchema.nullable().default(null).catch(null),
});

const frameSchema = plantValuesSchema.extend({ sequence: sequenceSchema, ts: timeSchema });

export const unitDeclarationSchema = z
  .object({
    key: unitKeySchema,
    name: z.string().trim().min(1).max(80),
    ratedKw: z.number().positive().max(MAX_POWER_KW),
    minKw: powerLimitSchema.nullish(),
    counterStepKwh: z.number().positive().nullish(),
    counterModulusKwh: z.number().positive().nullish(),
  })
  .refine(unit => (unit.minKw ?? 0) <= unit.ratedKw, {
    path: ['minKw'],
    error: 'minKw exceeds ratedKw',
  });

export const storageDeclarationSchema = z.object({
  capacityKwh: z.number().positive(),
  maxChargeKw: powerLimitSchema,
  maxDischargeKw: powerLimitSchema,
});

export const gatewayMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('connection.start'),
    protocolVersion: z.literal(PROTOCOL_VERSION),
    streamId: idSchema,
    pairingExpiresAt: timeSchema.nullish(),
    units: z
      .array(unitDeclarationSchema)
      .max(MAX_UNIT_COUNT)
      .refine(units => new Set(units.map(unit => unit.key)).size === units.length, {
        error: 'Unit keys must be unique',
      }),
    storage: storageDeclarationSchema.nullish(),
  }),
  z.object({ type: z.literal('pairing.status'), pairingExpiresAt: timeSchema.nullable() }),
  // Without a `sequence`, the frame drives live values and is not stored.
  frameSchema.extend({ type: z.literal('telemetry'), sequence: sequenceSchema.nullish() }),
  z.object({
    type: z.literal('telemetry.backfill'),
    frames: z.array(frameSchema).max(MAX_BACKFILL_FRAMES),
  }),
  z.object({ type: z.literal('command.ack'), commandId: idSchema }),
  z.object({
    type: z.literal('command.result'),
    commandId: idSchema,
    status: z.enum(['done', 'failed']),
    resultCode: idSchema.nullish(),
    resultText: textSchema.nullish(),
  }),
  z.object({
    type: z.literal('device.event'),
    id: idSchema,
    ts: timeSchema,
    unitKey: unitKeySchema.nullish(),
    level: z.enum(['info', 'warning', 'critical']),
    code: idSchema,
    text: textSchema,
    active: z.boolean(),
  }),
  z.object({ type: z.literal('configuration.ack'), version: z.int() }),
]);

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('connection.accepted'),
    serverTime: timeSchema,
    lastSequence: z.int().min(0),
  }),
  z.object({
    type: z.literal('configuration'),
    version: z.int(),
    stopLevelM: z.number().nullable(),
    lockedOutUnitKeys: z.array(unitKeySchema),
  }),
  z.object({ type: z.literal('telemetry.ack'), sequence: z.int().min(0), serverTime: timeSchema }),
  z.object({
    type: z.literal('message.ack'),
    id: idSchema.optional(),
    commandId: idSchema.optional(),
  }),
  z.object({
    type: z.literal('command'),
    commandId: idSchema,
    action: z.enum(['start', 'stop', 'set_output', 'set_storage_power']),
    unitKey: unitKeySchema.nullish(),
    valuePct: z.number().nullish(),
    powerKw: z.number().nullish(),
    expiresAt: timeSchema,
  }),
  z.object({
    type: z.literal('error'),
    code: z.string(),
    message: z.string(),
    firstSequence: z.number().optional(),
    lastSequence: z.number().optional(),
  }),
]);

export type UnitFrame = z.infer<typeof unitFrameSchema>;
export type StorageFrame = z.infer<typeof storageFrameSchema>;
/** A frame's measurements, without its sequence and time. */
export type PlantValues = z.infer<typeof plantValuesSchema>;
export type Frame = z.infer<typeof frameSchema>;
export type UnitDeclaration = z.infer<typeof unitDeclarationSchema>;
export type StorageDeclaration = z.infer<typeof storageDeclarationSchema>;

export type GatewayMessage = z.infer<typeof gatewayMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
export type GatewayMessageOf<Type extends GatewayMessage['type']> = Extract<
  GatewayMessage,
  { type: Type }
>;
export type ServerMessageOf<Type extends ServerMessage['type']> = Extract<
  ServerMessage,
  { type: Type }
>;
