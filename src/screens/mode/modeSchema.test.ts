import { createStation, createUnit } from '../../../test/factories';
import { createFormValues, createModeSchema, parseModeForm } from './modeSchema';

const station = createStation({
  units: [createUnit(), createUnit({ id: 'unit-2', state: 'fault' })],
  unitPriority: ['unit-2', 'retired', 'unit-1'],
});

const createValues = overrides => ({ ...createFormValues(station), ...overrides });
const getError = overrides =>
  createModeSchema(overrides.mode, station).validate(createValues(overrides)).error?.message;

test('names the maximum, which leaves out units in fault', () => {
  expect(getError({ mode: 'coordinated', targetKw: '800' })).toContain('500 kW');
});

test('sends only the fields of the selected mode and the current units', () => {
  const values = createValues({ mode: 'coordinated', targetKw: ' ４２０,5 ', stopLevelM: 'x' });
  expect(parseModeForm(values, station)).toEqual({
    mode: 'coordinated',
    targetKw: 420.5,
    unitPriority: ['unit-2', 'unit-1'],
  });
});

test('sends the levels only after an edit', () => {
  const getLevels = overrides =>
    parseModeForm(createValues({ mode: 'auto_level', ...overrides }), station)?.levelSettings;
  expect(getLevels({})).toBeUndefined();
  expect(getLevels({ fullLevelM: '102,5' })).toEqual({
    ...station.levelSettings,
    fullLevelM: 102.5,
  });
});

test.each([
  [{ startLevelM: '100.6' }, 'above the stop level'],
  [{ fullLevelM: '101' }, 'at or above the start level'],
  [{ fullLevelM: '104' }, '103 or less'],
])('refuses the levels %j', (levels, message) => {
  expect(getError({ mode: 'auto_level', ...levels })).toContain(message);
});
