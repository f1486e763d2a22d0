import fc from 'fast-check';
import { createAxis, createLinearScale, findNearest, getExtent, widenInterval } from './scales';

test.each([
  [
    [0, 20.6],
    [0, 10, 20, 30],
  ],
  [
    [0, 800],
    [0, 200, 400, 600, 800],
  ],
  [
    [102.31, 103],
    [102.2, 102.4, 102.6, 102.8, 103],
  ],
  [
    [-60, 90],
    [-100, -50, 0, 50, 100],
  ],
  [
    [0, 0],
    [0, 0.5, 1],
  ],
  [
    [54, 54],
    [53, 53.5, 54, 54.5, 55],
  ],
])('creates round ticks for %j', (interval, expected) => {
  expect(createAxis(interval).ticks).toEqual(expected);
});

test('an axis covers its interval with 2 to 6 distinct ticks', () => {
  const value = fc.integer({ min: -1e9, max: 1e9 }).map(integer => integer / 1000);
  fc.assert(
    fc.property(value, value, (first, second) => {
      const [minimum, maximum] = getExtent([first, second]);
      const { domain, ticks } = createAxis([minimum, maximum]);
      expect(domain[0]).toBeLessThanOrEqual(minimum);
      expect(domain[1]).toBeGreaterThanOrEqual(maximum);
      expect(new Set(ticks).size).toBe(ticks.length);
      expect([2, 3, 4, 5, 6]).toContain(ticks.length);
    }),
    { seed: 1 },
  );
});

test('the extent ignores missing values', () => {
  expect(getExtent([null, 7, undefined, 3, NaN])).toEqual([3, 7]);
});

test('a scale maps onto an inverted range', () => {
  expect(createLinearScale([0, 10], [100, 0])(2.5)).toBe(75);
});

test('a zero-width domain maps to the middle of the range', () => {
  expect(createLinearScale([5, 5], [0, 100])(5)).toBe(50);
});

test('finds the nearest item', () => {
  expect(findNearest([0, 10, 20], item => Math.abs(item - 13))).toBe(10);
});

test.each([
  { interval: [64, 65], expected: [61.5, 67.5] },
  { interval: [0, 1], expected: [0, 6] },
  { interval: [-3, -3], expected: [-6, 0] },
  { interval: [40, 70], expected: [40, 70] },
])('a minimum span of 6 turns $interval into $expected', ({ interval, expected }) => {
  expect(widenInterval(interval, 6)).toEqual(expected);
});
