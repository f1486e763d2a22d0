import { goOffline, holdRequests } from '../harness/network';
import { defineScene } from '../harness/scenes';
import {
  fillStationForm,
  getField,
  openAddStation,
  openEditStation,
  pressButton,
} from '../stationFormSteps';

const FULL_HEIGHT = 1950;

defineScene('add', async ({ backend, operator, openPhone, t, capture }) => {
  const plant = await backend.createPlant({ storage: true });
  const page = await openPhone({ account: operator, position: { lat: 27.99, lon: 119.64 } });
  await openAddStation(page, t);
  await page.frameLocator('iframe').locator('.land').first().waitFor();
  await capture(page, 'empty');

  const releaseRequests = await holdRequests(page, '/stations/discovery');
  await getField(page, t('stationForm.gateway.serial')).fill(plant.serial);
  await capture(page, 'checking');
  releaseRequests();

  await page.setViewportSize({ ...page.viewportSize(), height: FULL_HEIGHT });
  await fillStationForm(page, t, plant.serial);
  await pressButton(page, t('stationForm.location.useGps'));
  await capture(page, 'filled', { largeText: true });

  await page.setViewportSize({ ...page.viewportSize(), height: 844 });
  await page.getByRole('button', { name: t('stationForm.timeZone.label') }).click();
  await capture(page, 'time-zone');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await capture(page, 'discard');
});

defineScene('errors', async ({ operator, openPhone, t, capture }) => {
  const page = await openPhone({ account: operator, height: FULL_HEIGHT });
  await openAddStation(page, t);
  await getField(page, t('stationForm.gateway.serial')).fill('HR12AB34CD5');
  await getField(page, t('stationForm.plant.levelMin')).fill('103');
  await getField(page, t('stationForm.plant.levelMax')).fill('100');
  await pressButton(page, t('stationForm.location.useGps'));
  await pressButton(page, t('stationForm.save'));
  await capture(page, 'invalid');

  await page.setViewportSize({ ...page.viewportSize(), height: 740 });
  await getField(page, t('stationForm.gateway.serial')).fill('ZZZZZZZZZZZZ');
  await page.getByText(t('stationForm.gateway.checkAgain')).waitFor();
  await capture(page, 'refused');
});

defineScene('edit', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator);
  const plant = await backend.createPlant({ units: [{}, {}, {}] });
  const page = await openPhone({ account: operator });
  await openEditStation(page, t, station.name);
  await page.frameLocator('iframe').locator('.pin').waitFor();
  await capture(page, 'edit');

  await pressButton(page, t('stationForm.delete.action'));
  await capture(page, 'delete');
  await pressButton(page, t('common.cancel'));

  await getField(page, t('stationForm.gateway.serial')).fill(plant.serial);
  await page.getByText(t('stationForm.gateway.found')).waitFor();
  await pressButton(page, t('stationForm.save'));
  await capture(page, 'replace');
  await pressButton(page, t('common.cancel'));

  await getField(page, t('stationForm.gateway.serial')).fill(station.gatewaySerial);
  await getField(page, t('stationForm.plant.ratedKw')).fill('900');
  await goOffline(page);
  await pressButton(page, t('stationForm.save'));
  await getField(page, t('stationForm.name.label')).scrollIntoViewIfNeeded();
  await capture(page, 'offline');
});

// The form opens on the dashboard's copy of the station, so it has no reachable loading state.
defineScene('deleted elsewhere', async ({ backend, operator, openPhone, t, capture }) => {
  const station = await backend.createStation(operator);
  const page = await openPhone({ account: operator });
  await openEditStation(page, t, station.name);
  await getField(page, t('stationForm.name.label')).waitFor();
  await operator.api.delete(`/stations/${station.id}?name=${encodeURIComponent(station.name)}`);
  await page.getByText(t('problems.not_found')).filter({ visible: true }).first().waitFor();
  await capture(page, 'error');
});
