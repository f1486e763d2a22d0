import { failRequests } from '../harness/network';
import { reloadWithoutCache } from '../harness/queryStates';
import { defineScene } from '../harness/scenes';
import { getButton } from '../harness/unitDetail';
import { LONG_STATION_NAME } from '../longNames';

defineScene('sixteen units', async ({ backend, operator, openPhone, t, capture }) => {
  const units = Array.from({ length: 16 }, (_, index) => ({ running: index % 5 !== 4 }));
  const station = await backend.createStation(operator, {
    plant: { units, storage: true },
    settings: { name: LONG_STATION_NAME },
  });
  await backend.setSwitches(station.gatewaySerial, {
    units: { u2: { tripped: true }, u3: { controlMode: 'local' } },
  });
  const page = await openPhone({ account: operator, height: 2400 });
  await page.getByText(station.name, { exact: true }).click();
  await page.getByText(t('dashboard.localControl')).waitFor();
  await capture(page, '16-units', { largeText: true });
});

defineScene('one unit, offline', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator, { plant: { units: [{ running: true }] } });
  const page = await openPhone({ account: operator, height: 1200 });
  await page.getByText(station.name, { exact: true }).click();
  await page.getByText(t('dashboard.week.firstDay')).waitFor();
  await capture(page, '1-unit', { largeText: true });
  await backend.setSwitches(station.gatewaySerial, { linkUp: false });
  await page.getByText(t('dashboard.stationOffline.title')).waitFor({ timeout: 80_000 });
  await capture(page, 'station-offline');
  await page.setViewportSize({ ...page.viewportSize(), height: 844 });
  await getButton(page, t('shortcuts.mode')).click();
  await capture(page, 'station-offline-mode');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();
  await capture(page, 'station-offline-list');
});

defineScene('flood', async ({ backend, operator, openPhone, t, capture }) => {
  const plant = { units: [{ name: 'Unit 1', running: true }, { name: 'Unit 2' }], storage: true };
  // A weather switch applies to a whole cell, so this station has its own coordinates.
  const station = await backend.createStation(operator, { plant, settings: { lon: 116.4 } });
  const rule = { metric: 'temp', op: 'gt', threshold: 70, durationS: 0, level: 'warning' };
  await operator.api.post(`/stations/${station.id}/alarm-rules`, rule);
  await backend.setWeather(station.gatewaySerial, 'heavy_rain');
  await backend.setSwitches(station.gatewaySerial, {
    inflowM3s: 40,
    levelM: station.levelMax + 0.1,
    socPct: 8,
    units: { u1: { tempC: 75 } },
  });
  const page = await openPhone({ account: operator });
  await page.getByText(t('components.alarmLevels.critical'), { exact: true }).waitFor();
  await capture(page, 'flood-list', { largeText: true });

  await page.getByRole('button', { name: station.name }).click();
  const hotUnit = page.getByRole('button', { name: t('temperature.spokenAlarm') });
  await hotUnit.waitFor();
  await page.setViewportSize({ ...page.viewportSize(), height: 1300 });
  await capture(page, 'flood');
  await hotUnit.click();
  await capture(page, 'flood-unit');
});

defineScene('dispatcher', async ({ backend, operator, openPhone, t, capture }) => {
  const dispatcher = await backend.createAccount({ role: null });
  const { orgId: organizationId } = await dispatcher.api.post('/me/registration', {
    role: 'dispatcher',
    displayName: 'Dispatcher',
    organizationName: 'Valley Service',
  });
  const page = await openPhone({ account: dispatcher });
  await page.getByRole('tab', { name: t('common.tabs.Stations') }).click();
  await page.getByText(t('stations.emptyServed.title')).waitFor();
  await capture(page, 'dispatcher-empty');

  const plant = { units: [{ name: 'Unit 1', running: true }, {}], organizationId };
  const station = await backend.createStation(operator, { plant });
  await reloadWithoutCache(page);
  await page.getByRole('tab', { name: t('common.tabs.Stations') }).click();
  await page.getByRole('button', { name: station.name }).click();
  await capture(page, 'dispatcher');
  await page.getByRole('button', { name: 'Unit 1' }).click();
  await capture(page, 'dispatcher-unit');
});

// The list's copy normally fills these screens at once, so they are opened from an alarm instead.
defineScene('states', async ({ backend, operator, openPhone, t, captureStates }) => {
  const plant = { units: [{ name: 'Unit 1', running: true }, { running: true }] };
  const station = await backend.createStation(operator, { plant });
  await backend.setSwitches(station.gatewaySerial, { units: { u1: { tripped: true } } });
  const page = await openPhone({
    account: operator,
    beforeLoad: page => failRequests(page, '/stations'),
  });
  const path = `/stations/${station.id}`;

  async function openFromAlarm(linkName) {
    await page.getByRole('tab', { name: t('common.tabs.Alarms') }).click();
    await page.getByLabel(new RegExp(`^${t('components.alarmLevels.critical')}.+Unit 1`)).click();
    await page.getByRole('button', { name: linkName }).click();
  }

  await captureStates(page, 'fault', {
    path,
    open: () => openFromAlarm(t('alarms.detail.openStation')),
  });
  await captureStates(page, 'unit', {
    path,
    open: async () => {
      await reloadWithoutCache(page);
      await openFromAlarm(t('alarms.detail.openUnit', { name: 'Unit 1' }));
    },
  });
});
