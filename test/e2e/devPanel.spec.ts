import { expect, test } from './harness/fixtures';

test('the dev panel drives a simulated plant', async ({ backend, openPhone }) => {
  const { serial } = await backend.createPlant();
  const page = await openPhone({ width: 1440, height: 900 });
  await page.goto('/');
  await expect(page.getByRole('button', { name: serial })).toBeVisible();
  await page.getByRole('combobox', { name: 'Station' }).selectOption(serial);
  await page.getByRole('button', { name: 'Stay silent' }).click();
  await page.getByRole('switch', { name: 'Trip' }).first().click();

  await expect
    .poll(() => backend.getPlant(serial))
    .toMatchObject({
      commandResponse: 'silent',
      units: [{ state: 'fault' }, { state: 'stopped' }],
    });
});
