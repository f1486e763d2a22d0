import { expect } from '../harness/fixtures';
import { defineScene } from '../harness/scenes';
import { LONG_STATION_NAME } from '../longNames';

const MIN_CALIBRATION_DAY_COUNT = 190;

async function openWeather(page, stationName, t) {
  await page.getByRole('button', { name: stationName }).first().click();
  await page.getByRole('button', { name: t('weather.title') }).click();
}

defineScene('demo forecast', async ({ backend, openPhone, t, capture }) => {
  const { serial, stationId, stationName } = await backend.getPlant('DEMO00000002');
  const { logins } = await backend.getState();
  const account = await backend.signIn(logins.find(login => login.role === 'operator').identifier);
  if (Number(process.env.DEMO_HISTORY_DAYS) >= MIN_CALIBRATION_DAY_COUNT) {
    const dispatcher = await backend.createAccount({ role: 'dispatcher' });
    const getForecast = () => dispatcher.api.get(`/stations/${stationId}/water-forecast`);
    await expect.poll(getForecast, { timeout: 240_000 }).toMatchObject({ improvements: [] });
  }
  await backend.setWeather(serial, 'heavy_rain');
  const page = await openPhone({ account, height: 1600 });
  await page.getByRole('button', { name: stationName }).first().click();
  const strip = page.getByRole('button', { name: t('weather.title') });
  await strip.getByText('°C').waitFor();
  await strip.click();
  await page.getByText(t('weather.level.title'), { exact: true }).waitFor();
  await capture(page, 'forecast', { largeText: true });
  await backend.setWeather(serial, 'normal');
  if (Number(process.env.DEMO_HISTORY_DAYS) < MIN_CALIBRATION_DAY_COUNT) return;
  await page.getByRole('radio', { name: t('weather.outlook.generation') }).click();
  await capture(page, 'generation');
});

defineScene('states', async ({ backend, operator, openPhone, t, captureStates }) => {
  const station = await backend.createStation(operator, {
    plant: { units: [{ running: true }] },
    settings: { name: LONG_STATION_NAME },
  });
  const page = await openPhone({ account: operator, height: 1300 });
  await captureStates(page, 'new-station', {
    path: /weather$/,
    largeText: true,
    open: () => openWeather(page, station.name, t),
  });
});

defineScene('flood', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator, {
    settings: { lat: 26.71, levelMax: 102.5 },
  });
  await backend.setWeather(station.gatewaySerial, 'heavy_rain');
  await backend.setSwitches(station.gatewaySerial, {
    levelM: station.levelMax + 0.1,
    inflowM3s: 200,
  });
  const page = await openPhone({ account: operator, height: 1000 });
  await openWeather(page, station.name, t);
  await page.getByRole('button', { name: t('events.levelAtMaximum.title') }).waitFor();
  await capture(page, 'flood');
  await backend.setWeather(station.gatewaySerial, 'normal');
});

defineScene('new station in an outage', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator, { settings: { lat: 26.51 } });
  await backend.setWeather(station.gatewaySerial, 'outage');
  const page = await openPhone({ account: operator, height: 1000 });
  await openWeather(page, station.name, t);
  await page.getByText(t('weather.improvements.title')).waitFor();
  await capture(page, 'outage');
  await backend.setWeather(station.gatewaySerial, 'normal');
});
