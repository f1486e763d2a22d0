import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  DATA_TYPES,
  decodeWords,
  encodeWords,
  getWordCount,
  WORD_ORDERS,
} from './register-codec.js';

const createEncoding = changes => ({ wordOrder: 'highFirst', scale: 1, offset: 0, ...changes });

test.each([
  [[0x0000, 0x43fa], { type: 'float32', wordOrder: 'lowFirst' }, 500],
  [[0x43fa, 0x0000], { type: 'float32' }, 500],
  [[0xff9c], { type: 'int16', scale: 0.1 }, -10],
  [[0x0001, 0xd4c5], { type: 'uint32', scale: 0.1 }, 12_000.5],
  [[0, 0, 1, 0], { type: 'uint64', wordOrder: 'lowFirst' }, 2 ** 32],
  [[4410], { type: 'uint16', scale: 0.001, offset: 98 }, 102.41],
  [[0x7fc0, 0x0000], { type: 'float32' }, null],
])('decodes %j with %j as %s', (words, encoding, expected) => {
  expect(decodeWords(words, createEncoding(encoding))).toBe(expected);
});

test.each(DATA_TYPES)('decodes an all-ones %s as null', type => {
  expect(decodeWords(Array(getWordCount(type)).fill(0xffff), createEncoding({ type }))).toBeNull();
});

test('decodes what it encoded', () => {
  const property = fc.property(
    fc.constantFrom(...DATA_TYPES),
    fc.constantFrom(...WORD_ORDERS),
    fc.integer({ min: 0, max: 3000 }),
    (type, wordOrder, value) => {
      const encoding = createEncoding({ type, wordOrder, scale: 0.1 });
      expect(decodeWords(encodeWords(value, encoding), encoding)).toBeCloseTo(value, 2);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([-1, 65_536])('refuses to encode %i as uint16', value => {
  expect(() => encodeWords(value, createEncoding({ type: 'uint16' }))).toThrow(RangeError);
});
