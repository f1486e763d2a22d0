import { formatQuantity, formatSpokenQuantity } from './quantities';

test.each([
  ['power', 1168.4, '1,168 kW'],
  ['power', -0.2, '0 kW'],
  ['power', null, '–'],
  ['energy', 11_940, '11,940 kWh'],
  ['energy', 169_240, '169.2 MWh'],
  ['energy', 250_000_000, '250.0 GWh'],
  ['flow', 2, '2.0 m³/s'],
  ['flow', 0.042, '0.04 m³/s'],
  ['level', 1102.4, '1,102.40 m'],
])('formats %s %s as %s', (kind, value, expected) => {
  expect(formatQuantity(kind, value)).toBe(expected);
});

test.each([
  [1.3, '1.3 cubic metres per second'],
  [null, 'no value'],
])('formats the flow %s for a screen reader', (value, expected) => {
  expect(formatSpokenQuantity('flow', value)).toBe(expected);
});
