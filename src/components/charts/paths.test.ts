import { buildAreaPath, buildBandPath, buildBarPath, buildDotPath, buildLinePath } from './paths';

const scales = { scaleX: x => x, scaleY: y => y };
const createPoints = (...values) => values.map((y, x) => ({ x, y }));

test('a line breaks at a gap', () => {
  expect(buildLinePath(createPoints(1, 0, null, 4), scales)).toBe('M0 1L1 0');
});

test.each([
  ['an isolated point', 10, 'M30 4h0.1'],
  ['every run narrower than a dot', 1, 'M1 0h0.1M3 4h0.1'],
])('a dot marks %s', (_, pixelsPerStep, expected) => {
  const scaleX = x => x * pixelsPerStep;
  expect(buildDotPath(createPoints(1, 0, null, 4), { ...scales, scaleX })).toBe(expected);
});

test('a series without values has no path', () => {
  expect(buildLinePath(createPoints(null, null), scales)).toBe('');
});

test('an area closes on the baseline before a gap', () => {
  expect(buildAreaPath(createPoints(2, 3, null), 1, scales)).toBe('M0 2L1 3L1 1L0 1Z');
});

test('a band skips points without a range', () => {
  const points = [
    { x: 0, y: 2 },
    { x: 1, y: 2, low: 1, high: 3 },
    { x: 2, y: 2, low: 0, high: 4 },
  ];
  expect(buildBandPath(points, scales)).toBe('M1 3L2 4L2 0L1 1Z');
});

test.each([
  [
    'a value',
    20,
    'M0 22A2 2 0 0 1 2 20L4 20A2 2 0 0 1 6 22L6 48A2 2 0 0 1 4 50L2 50A2 2 0 0 1 0 48Z',
  ],
  ['zero', 50, 'M0 49A1 1 0 0 1 1 48L5 48A1 1 0 0 1 6 49L6 49A1 1 0 0 1 5 50L1 50A1 1 0 0 1 0 49Z'],
])('the bar of %s stands on the baseline', (_, valueY, expected) => {
  expect(buildBarPath({ width: 6, baselineY: 50, bars: [{ centerX: 3, valueY }] })).toBe(expected);
});
