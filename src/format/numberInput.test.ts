import fc from 'fast-check';
import { createNumberField } from './numberField';
import { parseNumberInput } from './numberInput';
import { formatNumber } from './quantities';

test.each([
  ['102,5', 102.5],
  [' 102.5 ', 102.5],
  ['　１０２．５', 102.5],
  ['１０２，５', 102.5],
  ['102。5', 102.5],
  ['1,250', 1250],
  ['1,250.75', 1250.75],
  ['0,250', 0.25],
  ['−3,5', -3.5],
  ['.5', 0.5],
])('parses %j as %d', (text, expected) => {
  expect(parseNumberInput(text)).toBe(expected);
});

test.each(['1,2.3', '1.2.3', '1,2,3', '', '-', '.', '1e3', '0x10', '12 m', '1 2', '10²'])(
  'rejects %j',
  text => expect(parseNumberInput(text)).toBeNull(),
);

test('parses every number that the app displays', () => {
  fc.assert(
    fc.property(fc.integer(), hundredths => {
      expect(parseNumberInput(formatNumber(hundredths / 100, 2))).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});

describe('createNumberField', () => {
  test('converts the level 102,5', () => {
    expect(createNumberField().validate('102,5')).toEqual({ value: 102.5 });
  });

  test('converts an empty optional field to null', () => {
    expect(createNumberField({ optional: true }).validate(' ')).toEqual({ value: null });
  });

  test.each([
    ['1,2.3', {}, 'Enter a number, such as 102.5.'],
    ['', {}, 'Fill in this field.'],
    ['101', { max: 100 }, 'Enter 100 or less.'],
    ['-1', { min: 0 }, 'Enter 0 or more.'],
    ['0', { greaterThan: 0 }, 'Enter more than 0.'],
    ['1.5', { integer: true }, 'Enter a whole number.'],
  ])('reports a field error for %j with %j', (text, options, message) => {
    expect(createNumberField(options).validate(text).error.message).toBe(message);
  });
});
