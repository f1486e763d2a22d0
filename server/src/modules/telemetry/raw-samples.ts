// A raw sample is a run of 32-bit floats: the time in two halves, STATION_FIELDS, then UNIT_FIELDS per unit.
import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import { FIELD, getUnitFieldOffset, readHeader, UNIT_FIELD } from './log-records.js';
import { readNumber } from './rollup-cells.js';
import type { Source } from './source.js';
import type { RawSample } from './telemetry-types.js';

const STATION_FIELDS = [FIELD.levelM, FIELD.spillM3s, FIELD.socPct, FIELD.storageKw];
const UNIT_FIELDS = [UNIT_FIELD.kw, UNIT_FIELD.flowM3s, UNIT_FIELD.tempC];
const TIME_FIELD_COUNT = 2;
/** A 32-bit float holds integers below this exactly. */
const TIME_RADIX = 2 ** 24;
const FLOAT_DIGIT_COUNT = 7;
/** Five minutes of frames, 5 s apart, with room for state changes. */
const INITIAL_SAMPLE_CAPACITY = 64;

export interface RawChunk {
  firstTs: number;
  lastTs: number;
  unitCount: number;
  samples: Buffer;
}

function getSampleLength(unitCount: number): number {
  return TIME_FIELD_COUNT + STATION_FIELDS.length + unitCount * UNIT_FIELDS.length;
}

export function appendRawSample(source: Source, record: Float64Array): void {
  const unitCount = source.state.units.length;
  const raw = (source.raw ??= {
    samples: new Float32Array(INITIAL_SAMPLE_CAPACITY * getSampleLength(unitCount)),
    length: 0,
  });
  if (raw.length === raw.samples.length) {
    const grownSamples = new Float32Array(2 * raw.length);
    grownSamples.set(raw.samples);
    raw.samples = grownSamples;
  }
  const ts = readHeader(record, FIELD.ts);
  raw.samples[raw.length++] = Math.floor(ts / TIME_RADIX);
  raw.samples[raw.length++] = ts % TIME_RADIX;
  for (const field of STATION_FIELDS) raw.samples[raw.length++] = record[field] ?? NaN;
  for (let unitIndex = 0; unitIndex < unitCount; unitIndex++) {
    const offset = getUnitFieldOffset(unitIndex);
    for (const field of UNIT_FIELDS) raw.samples[raw.length++] = record[offset + field] ?? NaN;
  }
}

export function encodeRawChunk({ raw, state }: Source): RawChunk | null {
  if (!raw) return null;
  const unitCount = state.units.length;
  return {
    firstTs: readTime(raw.samples, 0),
    lastTs: readTime(raw.samples, raw.length - getSampleLength(unitCount)),
    unitCount,
    samples: deflateRawSync(raw.samples.subarray(0, raw.length), { level: constants.Z_BEST_SPEED }),
  };
}

export function decodeRawChunk(chunk: RawChunk, units: { id: string }[]): RawSample[] {
  const samples = new Float32Array(new Uint8Array(inflateRawSync(chunk.samples)).buffer);
  return decodeSamples(samples, units.slice(0, chunk.unitCount));
}

export function decodeOpenSamples({ raw, state }: Source): RawSample[] {
  return raw ? decodeSamples(raw.samples.subarray(0, raw.length), state.units) : [];
}

function decodeSamples(samples: Float32Array, units: { id: string }[]): RawSample[] {
  const sampleLength = getSampleLength(units.length);
  return Array.from({ length: samples.length / sampleLength }, (_, sampleIndex) => {
    const start = sampleIndex * sampleLength;
    let index = start + TIME_FIELD_COUNT;
    const readNext = () => roundToFloatPrecision(readNumber(samples, index++));
    return {
      ts: readTime(samples, start),
      levelM: readNext(),
      spillM3s: readNext(),
      socPct: readNext(),
      storageKw: readNext(),
      units: Object.fromEntries(
        units.map(({ id }) => [id, { kw: readNext(), flowM3s: readNext(), tempC: readNext() }]),
      ),
    };
  });
}

function readTime(samples: Float32Array, start: number): number {
  return (samples[start] ?? NaN) * TIME_RADIX + (samples[start + 1] ?? NaN);
}

/** Turns 102.41000366 back into the 102.41 that was stored. */
function roundToFloatPrecision(value: number | null): number | null {
  return value === null ? null : Number(value.toPrecision(FLOAT_DIGIT_COUNT));
}
