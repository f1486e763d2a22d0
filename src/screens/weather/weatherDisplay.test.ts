import { describeLevelTrend } from './levelChartData';
import { describeComingRain, formatRain } from './weatherDisplay';

const TODAY = '2026-10-23';
const createDays = amounts =>
  amounts.map((precipMm, index) => ({ date: `2026-10-${22 + index}`, precipMm }));

test.each([
  [null, '–'],
  [0, '0 mm'],
  [0.3, '0.3 mm'],
  [62.4, '62 mm'],
])('formats a rainfall of %s as %s', (precipMm, expected) => {
  expect(formatRain(precipMm)).toBe(expected);
});

test.each([
  [[90, 2, 0, 0, 62], '62 mm expected on Monday'],
  [[0, null, 5], '5 mm expected tomorrow'],
  [[0, 0, 0], 'No rain expected'],
  [[0, 0, null], null],
  [[0, null, null], null],
])('describes the rain %j from yesterday on as %s', (amounts, expected) => {
  expect(describeComingRain(createDays(amounts), TODAY)).toBe(expected);
});

test.each([
  [0.04, 'Rising 4 cm/h'],
  [-0.012, 'Falling 1 cm/h'],
  [0.002, 'Steady'],
])('describes a trend of %s m/h as %s', (trendMPerHour, expected) => {
  expect(describeLevelTrend(trendMPerHour).label).toBe(expected);
});
