import { buildAreaPath, buildBandPath, buildDotPath, buildLinePath } from './paths';

const scales = { scaleX: x => x, scaleY: y => y };
const createPoints = (...values) => values.map((y, x) => ({ x, y }));

test('a line breaks at a gap', () => {
  expect(buildLinePath(createPoints(1, 0, null, 4), scales)).toBe('M0.0 1.0L1.0 0.0');
});

test.each([
  ['an isolated point', 10, 'M30.0 4.0h0.1'],
  ['every run narrower than a dot', 1, 'M1.0 0.0h0.1M3.0 4.0h0.1'],
])('a dot marks %s', (_, pixelsPerStep, expected) => {
  const scaleX = x => x * pixelsPerStep;
  expect(buildDotPath(createPoints(1, 0, null, 4), { ...scales, scaleX })).toBe(expected);
});

test('a series without values has no path', () => {
  expect(buildLinePath(createPoints(null, null), scales)).toBe('');
});

test('an area closes on the baseline before a gap', () => {
  expect(buildAreaPath(createPoints(2, 3, null), 1, scales)).toBe(
    'M0.0 2.0L1.0 3.0L1.0 1.0L0.0 1.0Z',
  );
});

test('a band skips points without a range', () => {
  const points = [
    { x: 0, y: 2 },
    { x: 1, y: 2, low: 1, high: 3 },
    { x: 2, y: 2, low: 0, high: 4 },
  ];
  expect(buildBandPath(points, scales)).toBe('M1.0 3.0L2.0 4.0L2.0 0.0L1.0 1.0Z');
});
