import { expect, test } from 'vitest';
import { getSyntheticFlowM3s } from '../../../../dev/weather/runoff.js';
import { getDayIndex, getSyntheticWeather } from '../../../../dev/weather/synthetic-weather.js';
import { DAY_MS } from '../../../time/durations.js';
import { scoreLead } from './forecast-skill.js';
import { calibrateInflowModel, createInflowForecaster } from './inflow-model.js';

const coordinates = { lat: 28, lon: 119 };
const catchment = { areaKm2: 80, lat: coordinates.lat };
const days = Array.from({ length: 730 }, (_, index) => {
  const dayIndex = getDayIndex('2024-01-01') + index;
  const { precipMm, tempMeanC } = getSyntheticWeather(coordinates, dayIndex);
  const date = new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
  return {
    date,
    precipMm,
    meanTempC: tempMeanC,
    flowM3s: getSyntheticFlowM3s(coordinates, catchment.areaKm2, dayIndex),
  };
});
const model = calibrateInflowModel(days.slice(0, 365), catchment);

function forecastWithChanges(firstChangedDay, changes, issueDay, leadDays) {
  const changedDays = days.map((day, index) =>
    index >= firstChangedDay ? { ...day, ...changes } : day,
  );
  return createInflowForecaster(model, changedDays)(issueDay, leadDays);
}

test.each([1, 3, 7])('beats persistence %i days ahead in a year that it has not seen', leadDays => {
  const { nse, persistenceNse } = scoreLead(
    days,
    365,
    createInflowForecaster(model, days),
    leadDays,
  );
  expect(nse).toBeGreaterThan(persistenceNse);
});

test('reads no flow after the issue day', () => {
  expect(forecastWithChanges(501, { flowM3s: 999 }, 500, 3)).toEqual(
    forecastWithChanges(0, {}, 500, 3),
  );
});

test('reads no weather after the target day', () => {
  expect(forecastWithChanges(504, { precipMm: 200, meanTempC: -20 }, 500, 3)).toEqual(
    forecastWithChanges(0, {}, 500, 3),
  );
});

test('makes no forecast across a day of unknown rain', () => {
  expect(forecastWithChanges(502, { precipMm: null }, 500, 3)).toBeNull();
});

test('flags a flood when 150 mm of rain a day is forecast', () => {
  expect(forecastWithChanges(501, { precipMm: 150 }, 500, 2).isFloodLikely).toBe(true);
});

test('gives no model for two months of history', () => {
  expect(calibrateInflowModel(days.slice(0, 60), catchment)).toBeNull();
});

test('gives no model for a river that never flowed', () => {
  expect(
    calibrateInflowModel(
      days.map(day => ({ ...day, flowM3s: 0 })),
      catchment,
    ),
  ).toBeNull();
});
