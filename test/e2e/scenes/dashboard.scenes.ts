import { failRequests } from '../harness/network';
import { reloadWithoutCache } from '../harness/queryStates';
import { defineScene } from '../harness/scenes';

defineScene('sixteen units', async ({ backend, operator, openPhone, t, capture }) => {
  const units = Array.from({ length: 16 }, (_, index) => ({ running: index % 5 !== 4 }));
  const name = 'Upper Whitewater Gorge Cascade Station 2';
  const station = await backend.createStation(operator, {
    plant: { units, storage: true },
    settings: { name },
  });
  await backend.setSwitches(station.gatewaySerial, {
    units: { u2: { tripped: true }, u3: { controlMode: 'local' } },
  });
  const page = await openPhone({ account: operator, height: 2400 });
  await page.getByText(name, { exact: true }).click();
  await page.getByText(t('dashboard.localControl')).waitFor();
  await capture(page, '16-units', { largeText: true });
});

defineScene('one unit, offline', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator, { plant: { units: [{ running: true }] } });
  const page = await openPhone({ account: operator, height: 1200 });
  await page.getByText(station.name, { exact: true }).click();
  await capture(page, '1-unit');
  await backend.setSwitches(station.gatewaySerial, { linkUp: false });
  await page.getByText(t('dashboard.stationOffline.title')).waitFor({ timeout: 80_000 });
  await capture(page, 'station-offline');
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
