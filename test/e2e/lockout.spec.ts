import type { Page } from '@playwright/test';
import { expect, test } from './harness/fixtures';
import { goOffline, goOnline } from './harness/network';
import { getButton, openUnitDetail } from './harness/unitDetail';
import { createServiceTeam } from './orderSteps';

const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test('a lock is active once the unit has stopped, and its release starts nothing', async ({
  backend,
  operator,
  openPhone,
}) => {
  const plant = { units: [{ name: 'Unit 1', running: true }] };
  const station = await backend.createStation(operator, { plant });
  const page = await openPhone({ account: operator });
  await openUnitDetail(page, station.name, 'Unit 1');
  await getButton(page, 'Lock out').click();
  await getButton(page, 'Lock out unit').click();
  await expect(getVisibleText(page, /^The unit hasn’t stopped/)).toBeVisible();
  await expect(getVisibleText(page, 'Not active')).toBeVisible();
  await expect(getButton(page, 'Set output')).toBeDisabled();

  await getButton(page, 'Stop').click();
  await getButton(page, 'Stop unit').click();
  await expect(page.getByText('Unit 1 has stopped')).toBeVisible({ timeout: 30_000 });
  await getButton(page, 'Close').last().click();
  await expect(getVisibleText(page, 'Active')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();

  await getButton(page, 'Release, Your lock').click();
  await getButton(page, 'Release lock').click();
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await expect(getButton(page, 'Start')).toBeEnabled();
});

test("the owner sees a technician's lock and overrides it with a reason", async ({
  backend,
  operator,
  openPhone,
}) => {
  const { station, technician, createOrder } = await createServiceTeam(backend, operator);
  const [unit] = station.units;
  await createOrder();
  const page = await openPhone({ account: operator });
  await page.getByRole('button', { name: station.name }).click();
  await technician.api.post(`/units/${unit.id}/lockouts`, { note: 'Bearing change' });
  await getVisibleText(page, 'Locked out').click();
  await expect(getVisibleText(page, /· Bearing change$/)).toBeVisible();

  await page.getByRole('button', { name: 'Override, Locked by' }).click();
  await expect(getButton(page, 'Override lock')).toBeDisabled();
  await page.getByLabel('Reason').fill('Confirmed by phone that the site is empty');
  await getButton(page, 'Override lock').click();
  await expect(getButton(page, 'Lock out')).toBeVisible();
  expect((await technician.api.get('/me/lockouts')).items).toEqual([]);
});

test('a lock confirmed without a connection is never sent later', async ({
  backend,
  operator,
  openPhone,
}) => {
  const station = await backend.createStation(operator);
  const page = await openPhone({ account: operator });
  await openUnitDetail(page, station.name, station.units[0].name);
  await goOffline(page);
  await getButton(page, 'Lock out').click();
  await getButton(page, 'Lock out unit').click();
  await expect(page.getByText('treat the unit as not locked')).toBeVisible();

  await goOnline(page);
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Start')).toBeEnabled();
  expect((await operator.api.get('/me/lockouts')).items).toEqual([]);
});
