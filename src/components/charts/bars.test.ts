import { i18n } from '../../i18n/i18n';
import { createBarLayout, describeBar } from './bars';

test.each([
  [-50, 0],
  [29, 0],
  [31, 1],
  [500, 6],
])('a touch at x = %d selects bar %d', (x, expected) => {
  expect(createBarLayout(7, 20, 90).getIndex(x)).toBe(expected);
});

test.each([
  [{ value: 0 }, '3 Jan · 0 kWh'],
  [{ value: null, incomplete: true }, '3 Jan · No readings'],
  [{ value: 5, incomplete: true }, '3 Jan · 5 kWh · incomplete'],
])('describes the bar %j', (bar, expected) => {
  expect(describeBar(i18n.t, { label: '3 Jan', ...bar }, value => `${value} kWh`)).toBe(expected);
});
