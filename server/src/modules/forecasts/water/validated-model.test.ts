import { expect, test } from 'vitest';
import { addDays } from '../../../time/time-zones.js';
import { calibrateValidatedModel, forecastDailyInflow } from './validated-model.js';

const CATCHMENT = { areaKm2: 100, lat: 46 };

/** A linear reservoir that rain fills every 9 and every 13 days. */
function createRiverDays(dayCount: number) {
  let flowM3s = 2;
  return Array.from({ length: dayCount }, (_, index) => {
    const precipMm = (index % 9 === 0 ? 20 : 0) + (index % 13 === 0 ? 15 : 0);
    flowM3s = 0.8 * flowM3s + 0.15 * precipMm;
    return { date: addDays('2025-01-01', index), precipMm, meanTempC: 12, flowM3s };
  });
}

test('there is no model when persistence is better on the held-back days', () => {
  const days = createRiverDays(240).map((day, index) =>
    index < 170 ? day : { ...day, flowM3s: 2 + index / 1000 },
  );
  expect(calibrateValidatedModel(days, CATCHMENT)).toBeNull();
});

test('180 days give a model, which is used only at the leads where it won', () => {
  const days = createRiverDays(187);
  const validatedModel = calibrateValidatedModel(days.slice(0, 180), CATCHMENT);
  expect(validatedModel.leads.map(lead => lead.beatsPersistence)).not.toContain(false);

  validatedModel.leads[0].beatsPersistence = false;
  const knownDays = days.map((day, index) => (index < 180 ? day : { ...day, flowM3s: null }));
  const [first, second] = forecastDailyInflow(validatedModel, knownDays);
  expect(first).toMatchObject({ method: 'persistence', flowM3s: days[179].flowM3s });
  expect(second.method).toBe('model');
  expect(second.flowM3s / days[181].flowM3s).toBeCloseTo(1, 0);
});
