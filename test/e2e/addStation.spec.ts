import { randomUUID } from 'node:crypto';
import type { Account } from './harness/backend';
import type { Schemas } from '../../src/api/types';
import { expect, test } from './harness/fixtures';
import { failRequests } from './harness/network';
import { getTranslator } from './harness/translator';
import { fillStationForm, getField, openAddStation, pressButton } from './stationFormSteps';

const t = getTranslator();

const listStations = async (owner: Account) =>
  (await owner.api.get<Schemas['StationPage']>('/stations')).items;

test('check 1: a new operator signs in to an empty list with an Add button', async ({
  backend,
  openPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openPhone();
  await page.getByText(t('signIn.email.tab'), { exact: true }).click();
  await getField(page, t('signIn.email.label')).fill(email);
  await pressButton(page, t('signIn.sendCode'));
  await getField(page, t('signIn.code.label')).fill(await backend.getSignInCode(email));
  await page.getByRole('radio', { name: 'Station owner' }).click();
  await getField(page, t('registration.displayName')).fill('New owner');
  await pressButton(page, 'Continue');

  await expect(page.getByText('Add your first station')).toBeVisible();
  await openAddStation(page, t);
  await expect(getField(page, 'Gateway serial')).toBeVisible();
});

test('check 2: a valid serial adds the station with its discovered units', async ({
  backend,
  operator,
  openPhone,
}) => {
  const plant = await backend.createPlant({
    units: [
      { name: 'Francis A', ratedKw: 400 },
      { name: 'Pelton B', ratedKw: 230 },
    ],
  });
  const page = await openPhone({ account: operator });
  await openAddStation(page, t);
  await fillStationForm(page, t, ` ${plant.serial.toLowerCase()} `);
  await expect(page.getByText('2 units · 630 kW')).toBeVisible();
  await expect(page.getByText('Pelton B')).toBeVisible();
  await expect(page.getByRole('button', { name: /Asia\/Shanghai/ })).toBeVisible();
  await pressButton(page, 'Save station');

  await expect(page.getByRole('button', { name: /Francis A/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Pelton B/ })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Stone Creek/ })).toBeVisible();
  expect(await listStations(operator)).toMatchObject([
    {
      gatewaySerial: plant.serial,
      lon: 119.64,
      levelMax: 103.5,
      ratedKw: 630,
      timeZone: 'Asia/Shanghai',
    },
  ]);
});

test('check 3: an 11-character serial shows an error and saves nothing', async ({
  backend,
  operator,
  openPhone,
}) => {
  const plant = await backend.createPlant();
  const page = await openPhone({ account: operator });
  await openAddStation(page, t);
  await fillStationForm(page, t, plant.serial.slice(0, 11));
  await getField(page, 'Rated capacity').fill('1000');
  await pressButton(page, 'Save station');

  await expect(page.getByRole('alert')).toHaveText('A serial has 12 characters. This one has 11.');
  await expect(getField(page, 'Gateway serial')).toBeFocused();
  expect(await listStations(operator)).toEqual([]);
});

test('an unknown serial shows the refusal and saves nothing', async ({ operator, openPhone }) => {
  const page = await openPhone({ account: operator });
  await openAddStation(page, t);
  await fillStationForm(page, t, 'ZZZZZZZZZZZZ');
  await getField(page, 'Rated capacity').fill('1000');
  await pressButton(page, 'Save station');

  await expect(page.getByText(t('problems.gateway_not_pairable'))).toBeVisible();
  expect(await listStations(operator)).toEqual([]);
});

test('a failed save keeps the input, and a retry saves the typed capacity and picked zone', async ({
  backend,
  operator,
  openPhone,
}) => {
  const plant = await backend.createPlant();
  const page = await openPhone({ account: operator });
  await openAddStation(page, t);
  await getField(page, 'Rated capacity').fill('900');
  await fillStationForm(page, t, plant.serial);
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByPlaceholder('Search').fill('nepal');
  await page.getByRole('radio', { name: /Kathmandu/ }).click();
  const restoreRequests = await failRequests(page, '/stations');
  await pressButton(page, 'Save station');
  await expect(page.getByText(t('problems.unreachable')).last()).toBeVisible();
  await restoreRequests();
  await pressButton(page, 'Save station');

  await expect
    .poll(() => listStations(operator))
    .toMatchObject([{ ratedKw: 900, timeZone: 'Asia/Kathmandu' }]);
});

test('GPS sets the coordinates and the time zone', async ({ operator, openPhone }) => {
  const page = await openPhone({ account: operator, position: { lat: 43.84, lon: 7.01 } });
  await openAddStation(page, t);
  await pressButton(page, 'Use my location');

  await expect(getField(page, 'Latitude')).toHaveValue('43.84');
  await expect(getField(page, 'Longitude')).toHaveValue('7.01');
  await expect(page.getByRole('button', { name: /Europe\/Paris/ })).toBeVisible();
});

test('with location denied, the map pin sets the coordinates', async ({ operator, openPhone }) => {
  const page = await openPhone({ account: operator });
  await openAddStation(page, t);
  await pressButton(page, 'Use my location');
  await expect(page.getByText(t('stationForm.location.denied'))).toBeVisible();
  await page.frameLocator('iframe').locator('#map').click();

  await expect(getField(page, 'Latitude')).toHaveValue(/^\d+(\.\d+)?$/);
  await expect(getField(page, 'Longitude')).toHaveValue(/^\d+(\.\d+)?$/);
});

test('a pasted coordinate pair fills both fields', async ({ operator, openPhone }) => {
  const page = await openPhone({ account: operator });
  await openAddStation(page, t);
  await getField(page, 'Latitude').fill('-33.9, 151.2');

  await expect(getField(page, 'Latitude')).toHaveValue('-33.9');
  await expect(getField(page, 'Longitude')).toHaveValue('151.2');
});

test('asks before typed text is discarded', async ({ operator, openPhone }) => {
  const page = await openPhone({ account: operator });
  await openAddStation(page, t);
  await getField(page, 'Station name').fill('Stone Creek');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(getField(page, 'Station name')).toHaveValue('Stone Creek');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByText('Add your first station')).toBeVisible();
});
