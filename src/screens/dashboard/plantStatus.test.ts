import { createStation, createUnit } from '../../../test/factories';
import {
  getGridPowerKw,
  getLevelFraction,
  getStorageTone,
  getTotalFlowM3s,
  isGenerating,
  isPassingWater,
} from './plantStatus';

test.each([
  [842, null, 842],
  [842, { powerKw: 60 }, 782],
  [842, { powerKw: -60 }, 902],
  [0, { powerKw: 60 }, -60],
  [842, { powerKw: null }, null],
  [null, { powerKw: 60 }, null],
])('grid power for %s kW and storage %j is %s', (totalKw, storage, expected) => {
  expect(getGridPowerKw(createStation({ totalKw, storage }))).toBe(expected);
});

test('total flow leaves out an offline unit', () => {
  const units = [createUnit({ flowM3s: 2 }), createUnit({ flowM3s: 5, state: 'offline' })];
  expect(getTotalFlowM3s(createStation({ units }))).toBe(2);
});

test('total flow is null without a flow sensor', () => {
  expect(getTotalFlowM3s(createStation({ units: [createUnit({ flowM3s: null })] }))).toBeNull();
});

test.each([
  [{ kw: 0, flowM3s: 0.2 }, true, false],
  [{ kw: 300, flowM3s: null }, true, true],
  [{ kw: 300, state: 'offline' }, false, false],
])('unit %j passes water: %s, generates: %s', (values, passesWater, generates) => {
  const unit = createUnit(values);
  expect([isPassingWater(unit), isGenerating(unit)]).toEqual([passesWater, generates]);
});

test.each([
  [101.5, 0.5],
  [106, 2],
  [null, null],
])('level %s m between 100 and 103 m is fraction %s', (levelM, expected) => {
  expect(getLevelFraction(createStation({ levelM }))).toBe(expected);
});

test.each([
  [{ state: 'idle', socPct: 10 }, true, 'storage'],
  [{ state: 'idle', socPct: 9 }, true, 'warning'],
  [{ state: 'fault', socPct: 50 }, true, 'critical'],
  [{ state: 'charging', socPct: 50 }, false, 'neutral'],
])('storage %j with isLive %s has tone %s', (storage, isLive, expected) => {
  expect(getStorageTone(storage, isLive)).toBe(expected);
});
