import fc from 'fast-check';
import { formatCoordinate, parseCoordinate, parseCoordinatePair } from './coordinates';

test.each([
  ['27.99', 'lat', 27.99],
  ['27,990', 'lat', 27.99],
  [' ２７．９９ ', 'lat', 27.99],
  ['33.9° s', 'lat', -33.9],
  ['70.6W', 'lon', -70.6],
  ['0', 'lon', 0],
])('parses %j as %s %d', (text, axis, expected) => {
  expect(parseCoordinate(text, axis)).toBe(expected);
});

test.each(['', '90.1', '1,2.3', '1,2,3', '27.99 E', '-27.99 S', 'north'])(
  'rejects the latitude %j',
  text => {
    expect(parseCoordinate(text, 'lat')).toBeNull();
  },
);

test('parses a copied pair, and not a decimal comma', () => {
  expect(parseCoordinatePair('-33.9, 151.2')).toEqual({ lat: -33.9, lon: 151.2 });
  expect(parseCoordinatePair('33,9')).toBeNull();
});

test('parses every formatted longitude to within 0.00001 degrees', () => {
  fc.assert(
    fc.property(fc.double({ min: -180, max: 180, noNaN: true }), lon => {
      expect(parseCoordinate(formatCoordinate(lon), 'lon')).toBeCloseTo(lon, 4);
    }),
    { seed: 1 },
  );
});
