import { createFormValues, createStationSchema, pickEditedFields } from './stationSchema';

const VALID_VALUES = {
  ...createFormValues(),
  name: 'Stone Creek',
  gatewaySerial: 'HR12AB34CD56',
  lat: '27.99',
  lon: '119.64',
  levelMin: '100',
  levelMax: '103',
  ratedKw: '1000',
};

const validateValues = (overrides, station) =>
  createStationSchema(station).validate({ ...VALID_VALUES, ...overrides }, { abortEarly: false });

test('converts input as people type it to the request body', () => {
  const result = validateValues({
    name: ' Stone Creek ',
    gatewaySerial: ' ｈｒ12-ab34 cd56',
    lat: '27,990',
    levelMax: '１０２,５',
    ratedKw: '1,250',
  });
  expect(result).toEqual({
    value: {
      name: 'Stone Creek',
      gatewaySerial: 'HR12AB34CD56',
      lat: 27.99,
      lon: 119.64,
      levelMin: 100,
      levelMax: 102.5,
      ratedKw: 1250,
      netHeadM: null,
      catchmentAreaKm2: null,
      reservoirAreaM2: null,
    },
  });
});

test('counts the name in characters', () => {
  expect(validateValues({ name: '𠮷'.repeat(40) }).error).toBeUndefined();
});

test.each([
  ['name', ' ', 'Fill in this field.'],
  ['name', '站'.repeat(41), 'Use at most 40 characters.'],
  ['name', 'Stone\nCreek', 'Keep the name on one line.'],
  ['gatewaySerial', '', 'Fill in this field.'],
  ['gatewaySerial', 'HR12AB34CD5', 'A serial has 12 characters. This one has 11.'],
  ['gatewaySerial', 'HR12AB34CD5#', 'Use only the letters A to Z and digits.'],
  ['lat', '', 'Tap the map or type it.'],
  ['lon', '181', 'Enter degrees from -180 to 180.'],
  ['levelMin', '1,2.3', 'Enter a number, such as 102.5.'],
  ['levelMax', '100', 'Must be above the minimum level.'],
  ['ratedKw', '0', 'Enter more than 0.'],
  ['netHeadM', '-4', 'Enter more than 0.'],
])('reports only %s for %j', (field, text, message) => {
  expect(validateValues({ [field]: text }).error.details).toMatchObject([
    { path: [field], message },
  ]);
});

test('a station without a gateway can be saved without a serial', () => {
  const { error, value } = validateValues({ gatewaySerial: '' }, { gatewaySerial: null });
  expect(error).toBeUndefined();
  expect(value).not.toHaveProperty('gatewaySerial');
});

test('an update holds only the edited fields, including a cleared one', () => {
  const { value } = validateValues({});
  expect(pickEditedFields(value, { name: true, netHeadM: true })).toEqual({
    name: 'Stone Creek',
    netHeadM: null,
  });
});
