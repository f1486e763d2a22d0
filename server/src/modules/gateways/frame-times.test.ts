import { expect, it } from 'vitest';
import { DAY_MS } from '../../time/durations.js';
import { classifyLiveFrame, isBackfillTimeValid } from './frame-times.js';

const NOW = Date.parse('2026-06-01T04:00:00Z');

it.each([
  [60_001, 'wrong_date'],
  [60_000, 'current'],
  [-59_999, 'current'],
  [-60_000, 'delayed'],
  [-DAY_MS, 'delayed'],
  [-DAY_MS - 1, 'wrong_date'],
])('classifies a live frame at an offset of %i ms as %s', (offsetMs, expectedTiming) => {
  expect(classifyLiveFrame(NOW + offsetMs, null, NOW)).toBe(expectedTiming);
});

it.each([
  [200, 'current'],
  [5000, 'wrong_date'],
])('classifies a live frame %i ms before the previous one as %s', (stepMs, expectedTiming) => {
  expect(classifyLiveFrame(NOW - stepMs, NOW, NOW)).toBe(expectedTiming);
});

it.each([
  [60_001, false],
  [0, true],
  [-400 * DAY_MS, true],
  [-400 * DAY_MS - 1, false],
])('judges a backfill frame at an offset of %i ms as valid: %s', (offsetMs, expected) => {
  expect(isBackfillTimeValid(NOW + offsetMs, null, NOW)).toBe(expected);
});
