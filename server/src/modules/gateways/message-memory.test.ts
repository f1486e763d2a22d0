import { expect, test } from 'vitest';
import { releaseMessageMemory } from './message-memory.js';

test('frees a buffer that holds only a header and the message', () => {
  const buffer = new ArrayBuffer(400);
  releaseMessageMemory(Buffer.from(buffer, 8, 392));
  expect(buffer.byteLength).toBe(0);
});

test.each([
  ['before', 200, 200],
  ['after', 8, 391],
])('keeps a buffer with other data %s the message', (_position, byteOffset, byteLength) => {
  const buffer = new ArrayBuffer(400);
  releaseMessageMemory(Buffer.from(buffer, byteOffset, byteLength));
  expect(buffer.byteLength).toBe(400);
});
