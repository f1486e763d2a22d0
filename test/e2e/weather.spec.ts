import { expect, test } from './harness/fixtures';

// A weather switch applies to a whole cell, so each test and repetition has its own latitude.

async function openWeather(page, station) {
  await page.getByRole('button', { name: `${station.name}.` }).click();
  await page.getByRole('button', { name: /Weather & water/ }).click();
}

test('acceptance check 11: in a weather outage the cached forecast shows with its fetch time', async ({
  backend,
  operator,
  openPhone,
}) => {
  const lat = 26.11 - test.info().repeatEachIndex;
  const station = await backend.createStation(operator, { settings: { lat } });
  await backend.setWeather(station.gatewaySerial, 'outage');
  const { fetchedAt, days } = await operator.api.get(`/stations/${station.id}/weather`);
  const fetchTime = new Date(fetchedAt).toLocaleTimeString('en-GB', {
    timeZone: station.timeZone,
    timeStyle: 'short',
  });

  const page = await openPhone({ account: operator });
  await openWeather(page, station);
  await expect(page.getByText(/^Can’t update the weather/)).toContainText(fetchTime);
  await expect(page.getByRole('listitem')).toHaveCount(7);
  await expect(page.getByRole('listitem').first()).toContainText(`${Math.round(days[0].tempMax)}°`);
});

test('heavy rain shows together with the level warning', async ({
  backend,
  operator,
  openPhone,
}) => {
  const station = await backend.createStation(operator, {
    settings: { lat: 26.31, levelMax: 102 },
  });
  await backend.setWeather(station.gatewaySerial, 'heavy_rain');
  await backend.setSwitches(station.gatewaySerial, { levelM: 101.8, inflowM3s: 0 });

  const page = await openPhone({ account: operator });
  await openWeather(page, station);
  await expect(page.getByText('120 mm forecast', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /102\.00 m/ })).toBeVisible();
});

test('a missing field links to the station form, and leaves the list once saved', async ({
  backend,
  operator,
  openPhone,
}) => {
  const station = await backend.createStation(operator);
  const page = await openPhone({ account: operator });
  await openWeather(page, station);
  await page.getByRole('button', { name: /Add the catchment area/ }).click();
  await page.getByRole('textbox', { name: /Catchment area/ }).fill('120');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByText(/0 of 180 full days so far/)).toBeVisible();
  await expect(page.getByText('Add the catchment area')).toBeHidden();
});
