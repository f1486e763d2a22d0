import { expect, test } from 'vitest';
import { mergeRanges } from './read-plan.js';

const createRange = (address, count, table = 'input') => ({ table, address, count });
const RANGES = [createRange(6, 1), createRange(0, 2), createRange(2, 2), createRange(2, 1)];

test.each([
  [0, 125, [createRange(0, 4), createRange(6, 1)]],
  [2, 125, [createRange(0, 7)]],
  [0, 3, [createRange(0, 2), createRange(2, 2), createRange(6, 1)]],
])('merges with maxReadGap %i and maxReadCount %i', (maxReadGap, maxReadCount, expected) => {
  expect(mergeRanges(RANGES, { maxReadGap, maxReadCount })).toEqual(expected);
});

test('does not merge across tables', () => {
  const ranges = [createRange(0, 1, 'holding'), createRange(1, 1)];
  expect(mergeRanges(ranges, { maxReadGap: 10, maxReadCount: 125 })).toEqual(ranges);
});
