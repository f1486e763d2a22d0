export const DATA_TYPES = [
  'uint16',
  'int16',
  'uint32',
  'int32',
  'float32',
  'uint64',
  'int64',
  'float64',
] as const;
export const WORD_ORDERS = ['highFirst', 'lowFirst'] as const;

export type DataType = (typeof DATA_TYPES)[number];

/** value = raw * scale + offset */
export interface Encoding {
  type: DataType;
  wordOrder: (typeof WORD_ORDERS)[number];
  scale: number;
  offset: number;
}

interface Codec {
  wordCount: number;
  read(buffer: Buffer): number;
  /** Throws a RangeError when an integer type cannot hold `raw`. */
  write(buffer: Buffer, raw: number): void;
}

const CODECS: Record<DataType, Codec> = {
  uint16: {
    wordCount: 1,
    read: buffer => buffer.readUInt16BE(),
    write: (buffer, raw) => buffer.writeUInt16BE(Math.round(raw)),
  },
  int16: {
    wordCount: 1,
    read: buffer => buffer.readInt16BE(),
    write: (buffer, raw) => buffer.writeInt16BE(Math.round(raw)),
  },
  uint32: {
    wordCount: 2,
    read: buffer => buffer.readUInt32BE(),
    write: (buffer, raw) => buffer.writeUInt32BE(Math.round(raw)),
  },
  int32: {
    wordCount: 2,
    read: buffer => buffer.readInt32BE(),
    write: (buffer, raw) => buffer.writeInt32BE(Math.round(raw)),
  },
  float32: {
    wordCount: 2,
    read: buffer => buffer.readFloatBE(),
    write: (buffer, raw) => buffer.writeFloatBE(raw),
  },
  uint64: {
    wordCount: 4,
    read: buffer => Number(buffer.readBigUInt64BE()),
    write: (buffer, raw) => buffer.writeBigUInt64BE(BigInt(Math.round(raw))),
  },
  int64: {
    wordCount: 4,
    read: buffer => Number(buffer.readBigInt64BE()),
    write: (buffer, raw) => buffer.writeBigInt64BE(BigInt(Math.round(raw))),
  },
  float64: {
    wordCount: 4,
    read: buffer => buffer.readDoubleBE(),
    write: (buffer, raw) => buffer.writeDoubleBE(raw),
  },
};

/** Controllers fill every register of an unavailable value with this. */
const UNAVAILABLE_WORD = 0xffff;
const DECIMAL_COUNT = 4;

export function getWordCount(type: DataType): number {
  return CODECS[type].wordCount;
}

/** Returns null for all-ones registers, NaN and infinity. */
export function decodeWords(words: number[], encoding: Encoding): number | null {
  if (words.every(word => word === UNAVAILABLE_WORD)) return null;
  const buffer = Buffer.alloc(words.length * 2);
  orderWords(words, encoding).forEach((word, index) => buffer.writeUInt16BE(word, index * 2));
  const value = CODECS[encoding.type].read(buffer) * encoding.scale + encoding.offset;
  return Number.isFinite(value) ? Number(value.toFixed(DECIMAL_COUNT)) : null;
}

/** Throws a RangeError when `value` does not fit the data type. */
export function encodeWords(value: number, encoding: Encoding): number[] {
  const codec = CODECS[encoding.type];
  const buffer = Buffer.alloc(codec.wordCount * 2);
  // Adding 0 turns the -0 of a negative scale into 0.
  codec.write(buffer, (value - encoding.offset) / encoding.scale + 0);
  const words = Array.from({ length: codec.wordCount }, (_, index) =>
    buffer.readUInt16BE(index * 2),
  );
  return orderWords(words, encoding);
}

function orderWords(words: number[], { wordOrder }: Encoding): number[] {
  return wordOrder === 'lowFirst' ? words.toReversed() : words;
}
