import { i18n } from '../../i18n/i18n';
import { describeReadings, listExtremes, listReadings } from './series';

const MEASURED = {
  label: 'Measured',
  points: [
    { x: 0, y: 5, low: 4, high: 7 },
    { x: 1, y: 6, low: 6, high: 6 },
    { x: 2, y: null },
  ],
};
const FORECAST = { label: 'Forecast', points: [{ x: 1, y: 8 }] };

test.each([
  ['a value with its band', [MEASURED], 0, ['Mon · 5 m', '4 m – 7 m']],
  ['a value whose band has no width', [MEASURED], 1, ['Mon · 6 m']],
  ['a gap', [MEASURED, FORECAST], 2, ['Mon · No readings']],
  ['several series', [MEASURED, FORECAST], 1, ['Mon', 'Measured · 6 m', 'Forecast · 8 m']],
])('the tooltip describes %s', (_, series, x, expected) => {
  const readings = listReadings(series, x);
  expect(describeReadings(i18n.t, 'Mon', readings, value => `${value} m`)).toEqual(expected);
});

test('a series without a band adds only its own extremes to the axis', () => {
  expect(listExtremes([FORECAST])).toEqual([8, 8]);
});
