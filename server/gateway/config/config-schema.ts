import { z } from 'zod';
import { MAX_POWER_KW, MAX_UNIT_COUNT } from '../../src/modules/gateways/protocol.js';
import { gatewaySerialSchema } from '../../src/modules/gateways/serial-schemas.js';
import { WORD_ORDERS } from '../modbus/register-codec.js';
import {
  alarmSchema,
  defineStatusPoint,
  faultCodeSchema,
  flagSchema,
  measurementSchema,
  signalSchema,
  storageSetpointSchema,
  unitSetpointSchema,
} from './point-schemas.js';
import {
  defineInteger,
  defineKeyword,
  defineNumber,
  defineText,
  identifierSchema,
  normalizeKeyword,
} from './scalar-schemas.js';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const positiveSchema = defineNumber(z.number().positive());
const powerSchema = defineNumber(z.number().min(0).max(MAX_POWER_KW));
const alarmsSchema = z.array(alarmSchema).default([]);

function isSecureServerUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, username, password, search, hash } = new URL(text);
  if (username || password || search || hash) return false;
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname));
}

const serverSchema = z.strictObject({
  url: defineText(500).refine(
    isSecureServerUrl,
    'Expected an address such as https://hydro.example.com; http:// would expose the secret',
  ),
  serial: gatewaySerialSchema,
  secret: defineText(200).regex(/^[\x21-\x7e]*$/, 'Expected the secret as issued, without spaces'),
});

const deviceShape = {
  wordOrder: defineKeyword(WORD_ORDERS),
  timeoutMs: defineInteger(100, 3000).default(1000),
  maxReadGap: defineInteger(0, 100).default(0),
  maxReadCount: defineInteger(4, 125).default(125),
};

const deviceSchema = z.discriminatedUnion(
  'protocol',
  [
    z.strictObject({
      ...deviceShape,
      protocol: z.literal('tcp'),
      host: z.union([z.hostname(), z.ipv6()], 'Expected an IP address or a name, without a port'),
      port: defineInteger(1, 65_535).default(502),
      unitId: defineInteger(0, 255),
    }),
    z.strictObject({
      ...deviceShape,
      protocol: z.literal('rtu'),
      path: defineText(300),
      baudRate: defineInteger(1200, 921_600),
      parity: defineKeyword(['none', 'even', 'odd']),
      stopBits: defineInteger(1, 2).default(1),
      // 0 is the broadcast address, which would start every unit on the line.
      unitId: defineInteger(1, 247),
    }),
  ],
  'Expected "protocol: tcp" or "protocol: rtu"',
);

function normalizeProtocol(device: unknown): unknown {
  if (typeof device !== 'object' || device === null || !('protocol' in device)) return device;
  return { ...device, protocol: normalizeKeyword(device.protocol, ['tcp', 'rtu']) };
}

const unitSchema = z.strictObject({
  key: identifierSchema,
  name: defineText(80),
  ratedKw: defineNumber(z.number().positive().max(MAX_POWER_KW)),
  minKw: powerSchema.optional(),
  counterStepKwh: positiveSchema.optional(),
  counterModulusKwh: positiveSchema.optional(),
  device: identifierSchema,
  state: defineStatusPoint(['stopped', 'starting', 'running', 'stopping', 'fault']),
  trip: flagSchema.optional(),
  controlMode: defineStatusPoint(['remote', 'local']),
  kw: measurementSchema,
  energyKwh: measurementSchema.optional(),
  flowM3s: measurementSchema.optional(),
  tempC: measurementSchema.optional(),
  faultCode: faultCodeSchema.optional(),
  alarms: alarmsSchema,
  start: signalSchema,
  stop: signalSchema,
  setpoint: unitSetpointSchema,
});

const stationSchema = z.strictObject({
  device: identifierSchema,
  levelM: measurementSchema.optional(),
  rainTotalMm: measurementSchema.optional(),
  spillM3s: measurementSchema.optional(),
  alarms: alarmsSchema,
});

const storageSchema = z.strictObject({
  capacityKwh: positiveSchema,
  maxChargeKw: powerSchema,
  maxDischargeKw: powerSchema,
  device: identifierSchema,
  state: defineStatusPoint(['idle', 'charging', 'discharging', 'fault']),
  socPct: measurementSchema,
  powerKw: measurementSchema,
  setpoint: storageSetpointSchema,
});

export const configSchema = z.strictObject({
  server: serverSchema,
  dataDirectory: defineText(300),
  devices: z.record(identifierSchema, z.preprocess(normalizeProtocol, deviceSchema)),
  units: z.array(unitSchema).min(1).max(MAX_UNIT_COUNT),
  station: stationSchema.optional(),
  storage: storageSchema.optional(),
});

export type GatewayConfig = z.output<typeof configSchema>;
export type DeviceConfig = z.output<typeof deviceSchema>;
export type UnitConfig = z.output<typeof unitSchema>;
