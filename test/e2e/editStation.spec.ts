import type { Station } from '../../src/api/types';
import { expect, test } from './harness/fixtures';
import { getTranslator } from './harness/translator';
import { getField, openEditStation, pressButton } from './stationFormSteps';

const t = getTranslator();

test('saves the edited fields and keeps a change made elsewhere', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { id, name } = await backend.createStation(operator);
  const page = await openPhone({ account: operator });
  await openEditStation(page, t, name);
  await getField(page, 'Station name').fill('Maple Falls');
  await getField(page, 'Net head').fill('28,5');
  await operator.api.patch(`/stations/${id}`, { ratedKw: 750 });
  await pressButton(page, 'Save station');

  await expect(page.getByRole('heading', { name: 'Maple Falls' })).toBeVisible();
  expect(await operator.api.get(`/stations/${id}`)).toMatchObject({ netHeadM: 28.5, ratedKw: 750 });
});

test('replaces the gateway after naming the consequences', async ({
  backend,
  operator,
  openPhone,
}) => {
  const station = await backend.createStation(operator);
  const plant = await backend.createPlant({ units: [{}] });
  const getStation = () => operator.api.get<Station>(`/stations/${station.id}`);
  const page = await openPhone({ account: operator });
  await openEditStation(page, t, station.name);
  await getField(page, 'Gateway serial').fill(plant.serial);
  await expect(page.getByText('Gateway found')).toBeVisible();
  await pressButton(page, 'Save station');
  await expect(page.getByText('Not on the new gateway')).toBeVisible();
  expect((await getStation()).gatewaySerial).toBe(station.gatewaySerial);
  await pressButton(page, 'Replace gateway');

  await expect(page.getByRole('heading', { name: station.name })).toBeVisible();
  expect((await getStation()).gatewaySerial).toBe(plant.serial);
});

test('deletes a station only after its name is typed', async ({ backend, operator, openPhone }) => {
  const { name } = await backend.createStation(operator);
  const page = await openPhone({ account: operator });
  await openEditStation(page, t, name);
  await pressButton(page, 'Delete station');
  await expect(page.getByText('The units keep running')).toBeVisible();
  const nameField = page.getByRole('textbox', { name: 'to confirm' });
  await nameField.fill('Stone');
  await expect(page.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  await nameField.fill(name);
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('Add your first station')).toBeVisible();
  expect(await operator.api.get('/stations')).toMatchObject({ items: [] });
});
