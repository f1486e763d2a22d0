import { expect, test } from 'vitest';
import { fitRegression } from './regression.js';

test('recovers the coefficients of an exact linear relation', () => {
  const rows = [0, 1, 2, 3].map(x => ({ features: [1, x], target: 2 + 3 * x, weight: 1 }));
  expect(fitRegression(rows, 0)).toEqual([expect.closeTo(2), expect.closeTo(3)]);
});

test('gives a feature that is always 0 the coefficient 0', () => {
  const rows = [1, 2].map(x => ({ features: [x, 0], target: 4 * x, weight: 1 }));
  expect(fitRegression(rows, 0)).toEqual([expect.closeTo(4), 0]);
});

test('counts each row by its weight', () => {
  const rows = [
    { features: [1], target: 0, weight: 3 },
    { features: [1], target: 8, weight: 1 },
  ];
  expect(fitRegression(rows, 0)).toEqual([expect.closeTo(2)]);
});
