import { z } from 'zod';
import { DATA_TYPES, getWordCount, WORD_ORDERS } from '../modbus/register-codec.js';
import {
  defineCodeTable,
  defineInteger,
  defineKeyword,
  defineNumber,
  defineText,
  identifierSchema,
} from './scalar-schemas.js';

const TABLES = ['holding', 'input', 'coil', 'discrete'] as const;
const MAX_ADDRESS = 65_535;

export type Table = (typeof TABLES)[number];

function isBitTable(table: Table): boolean {
  return table === 'coil' || table === 'discrete';
}

const addressSchema = defineInteger(0, MAX_ADDRESS).optional();
const levelSchema = defineKeyword(['info', 'warning', 'critical']);

const locationShape = { device: identifierSchema.optional(), holding: addressSchema };
const formatShape = {
  type: defineKeyword(DATA_TYPES).optional(),
  wordOrder: defineKeyword(WORD_ORDERS).optional(),
};
const scalingShape = {
  scale: defineNumber(z.number().refine(scale => scale !== 0, 'Must not be 0')).optional(),
  offset: defineNumber().optional(),
};
const statusShape = {
  ...locationShape,
  ...formatShape,
  input: addressSchema,
  coil: addressSchema,
  discrete: addressSchema,
  bit: defineInteger(0, 15).optional(),
};
const flagShape = { ...statusShape, activeValue: defineInteger(0, MAX_ADDRESS).default(1) };

type PointFields = z.output<z.ZodObject<typeof statusShape & typeof scalingShape>>;

/** The location and format of one value. An absent `device` or `wordOrder` is inherited. */
export type Point = ReturnType<typeof resolveAddress<PointFields>>;

/** Turns a key such as `input: 100` into `table` and `address`. */
function resolveAddress<Fields extends PointFields>(fields: Fields, context: z.RefinementCtx) {
  const reportIssue = (message: string) => context.addIssue({ code: 'custom', message });
  const tables = TABLES.filter(name => fields[name] !== undefined);
  const table = tables[0] ?? 'holding';
  const address = fields[table] ?? 0;
  const type = fields.type ?? 'uint16';
  if (tables.length !== 1) reportIssue('Expected exactly one address, such as "holding: 100"');
  if (isBitTable(table) && (fields.type ?? fields.bit) !== undefined) {
    reportIssue(`"type" and "bit" apply to registers, not to "${table}"`);
  }
  if (fields.bit !== undefined && type !== 'uint16') reportIssue('"bit" requires type uint16');
  if (address + getWordCount(type) - 1 > MAX_ADDRESS) {
    reportIssue(`A ${type} at address ${address} ends after address ${MAX_ADDRESS}`);
  }
  return { ...fields, table, address, type };
}

export const measurementSchema = z
  .strictObject({
    ...locationShape,
    ...formatShape,
    ...scalingShape,
    input: addressSchema,
    min: defineNumber().default(-Infinity),
    max: defineNumber().default(Infinity),
  })
  .refine(({ min, max }) => min < max, '"min" must be below "max"')
  .transform(resolveAddress);

export function defineStatusPoint<const Name extends string>(names: readonly [Name, ...Name[]]) {
  return z
    .strictObject({ ...statusShape, values: defineCodeTable(defineKeyword(names)) })
    .transform(resolveAddress);
}

export const flagSchema = z.strictObject(flagShape).transform(resolveAddress);

export const alarmSchema = z
  .strictObject({
    ...flagShape,
    code: identifierSchema,
    text: defineText(200),
    level: levelSchema.default('warning'),
  })
  .transform(resolveAddress);

export const faultCodeSchema = z
  .strictObject({
    ...locationShape,
    ...formatShape,
    input: addressSchema,
    level: levelSchema.default('critical'),
    texts: defineCodeTable(defineText(200)).optional(),
  })
  .transform(resolveAddress);

/** With `pulseMs`, `value` is written and then 0; without it, `value` stays. */
export const signalSchema = z
  .strictObject({
    ...locationShape,
    coil: addressSchema,
    value: defineInteger(0, 65_534).optional(),
    pulseMs: defineInteger(50, 5000).optional(),
  })
  .refine(
    ({ value, pulseMs }) => (value ?? pulseMs) !== undefined,
    'Expected "pulseMs" for a pulse, or "value" for a level',
  )
  .refine(({ value, pulseMs }) => !(pulseMs && value === 0), 'A pulse needs a "value" above 0')
  .refine(({ coil, value }) => coil === undefined || (value ?? 1) <= 1, 'A coil takes 0 or 1')
  .transform((fields, context) => ({
    ...resolveAddress(fields, context),
    value: fields.value ?? 1,
  }));

const setpointShape = { ...locationShape, ...formatShape, ...scalingShape };

export const storageSetpointSchema = z.strictObject(setpointShape).transform(resolveAddress);

export const unitSetpointSchema = z
  .strictObject({ ...setpointShape, unit: defineKeyword(['kw', 'percent']) })
  .transform(resolveAddress);

export type Measurement = z.output<typeof measurementSchema>;
export type Flag = z.output<typeof flagSchema>;
export type Alarm = z.output<typeof alarmSchema>;
export type Signal = z.output<typeof signalSchema>;
