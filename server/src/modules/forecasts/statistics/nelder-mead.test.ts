import { expect, test } from 'vitest';
import { findMinimum } from './nelder-mead.js';

test('finds the minimum of the Rosenbrock function', () => {
  const computeCost = ([x, y]) => (1 - x) ** 2 + 100 * (y - x * x) ** 2;
  expect(findMinimum(computeCost, [-1.2, 1], 200)).toEqual([expect.closeTo(1), expect.closeTo(1)]);
});
