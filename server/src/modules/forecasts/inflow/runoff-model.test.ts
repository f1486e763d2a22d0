import { expect, test } from 'vitest';
import { computeEvapotranspiration } from './evapotranspiration.js';
import { simulateRunoff } from './runoff-model.js';

const parameters = {
  precipFactor: 1,
  tempOffsetC: 0,
  tempSpreadC: 2,
  meltMmPerDegreeDay: 4,
  thermalInertia: 0,
  soilCapacityMm: 300,
  exchangeMm: 0,
  routingCapacityMm: 80,
  timeBaseDays: 1.7,
  directFraction: 0.1,
  evapotranspirationFactor: 1,
  stormRunoffPerMm: 0.01,
  groundwaterFraction: 0.3,
  groundwaterResidenceDays: 40,
};

function createSeries(precipMm, tempC) {
  return {
    precipMm,
    tempC,
    evapotranspirationMm: precipMm.map(() => 0),
    flowMm: [],
    hasPrecip: [],
  };
}

test('evapotranspiration follows the radiation of FAO-56 example 8', () => {
  // 20° S on 3 September receives 32.2 MJ/m².
  expect(computeEvapotranspiration(15, -20, 246)).toBeCloseTo(((32.2 / 2.45) * 20) / 100, 2);
});

test('evapotranspiration is 0 in the polar night', () => {
  expect(computeEvapotranspiration(2, 80, 355)).toBe(0);
});

test('steady rain without losses leaves the catchment as the same flow', () => {
  const { flowMm } = simulateRunoff(
    createSeries(Array(2000).fill(5), Array(2000).fill(15)),
    parameters,
  );
  expect(flowMm.at(-1)).toBeCloseTo(5, 3);
});

test('precipitation in frost is stored as snow until the thaw', () => {
  const { liquidWaterMm } = simulateRunoff(createSeries([100, 0, 0], [-10, -10, 10]), parameters);
  expect([...liquidWaterMm]).toEqual([0, 0, expect.closeTo(28)]);
});
