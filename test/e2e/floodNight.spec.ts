import { expect, test } from './harness/fixtures';
import { getButton, openUnitDetail } from './harness/unitDetail';

test('the water level on the dashboard opens the forecast', async ({
  backend,
  operator,
  openPhone,
}) => {
  const station = await backend.createStation(operator);
  const page = await openPhone({ account: operator });
  await page.getByRole('button', { name: station.name }).click();
  await page.getByRole('button', { name: 'Water level:' }).click();

  await expect(page.getByRole('heading', { name: 'Weather & water' })).toBeVisible();
});

test('a unit in fault leads to its alarm and to a repair request', async ({
  backend,
  operator,
  openPhone,
}) => {
  const plant = { units: [{ name: 'Unit 1', running: true }] };
  const station = await backend.createStation(operator, { plant });
  const page = await openPhone({ account: operator });
  await openUnitDetail(page, station.name, 'Unit 1');
  await backend.setSwitches(station.gatewaySerial, { units: { u1: { tripped: true } } });
  await page.getByRole('button', { name: 'Unit in fault' }).click();

  await expect(getButton(page, 'Report for repair')).toBeVisible();
});
