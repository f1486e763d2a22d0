import { expect, test } from 'vitest';
import { scoreFloodWarnings } from './forecast-skill.js';

test('days at most 3 apart are one flood', () => {
  expect(scoreFloodWarnings([10, 13, 17], []).floodCount).toBe(2);
});

test.each([
  [7, 0],
  [8, 1],
  [10, 1],
  [11, 0],
])('a flag on day %i detects a flood from day 10 %i times', (flaggedDay, expectedCount) => {
  expect(scoreFloodWarnings([10, 11], [flaggedDay]).detectedFloodCount).toBe(expectedCount);
});

test.each([
  [7, 1],
  [8, 0],
  [11, 0],
  [12, 1],
])(
  'a flag on day %i beside a flood on day 10 counts %i false warnings',
  (flaggedDay, expectedCount) => {
    expect(scoreFloodWarnings([10], [flaggedDay]).falseWarningCount).toBe(expectedCount);
  },
);
